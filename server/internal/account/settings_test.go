package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func changePassword(client testutil.Client, currentPassword string) testutil.Response {
	return client.Call(http.MethodPut, "/me/password", contract.ChangePasswordRequest{CurrentPassword: currentPassword, Password: newPassword})
}

func buildFleetDetailsRequest(fleet contract.Fleet) contract.FleetDetailsRequest {
	return contract.FleetDetailsRequest{FleetName: fleet.Name, OfficeAddress: fleet.OfficeAddress, Timezone: fleet.Timezone, CycleRule: fleet.CycleRule}
}

func createManagerWithLogs(t *testing.T) testutil.Client {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, 0))
	return manager
}

func TestChangePasswordSetsThePassword(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	changePassword(manager, testutil.Password).RequireSuccess()

	signIn(manager, manager.User.Email, newPassword).RequireSuccess()
}

func TestChangePasswordRevokesOnlyEarlierTokens(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	renewed := testutil.Client{Session: testutil.Decode[contract.Session](changePassword(manager, testutil.Password)), Server: manager.Server}

	manager.Call(http.MethodGet, "/users", nil).RequireError(http.StatusUnauthorized)
	renewed.Call(http.MethodGet, "/users", nil).RequireSuccess()
}

func TestChangePasswordNamesAnIncorrectCurrentPassword(t *testing.T) {
	body := changePassword(testutil.NewServer(t).CreateManager(), "incorrect").RequireError(http.StatusBadRequest)

	assert.Equal(t, []contract.FieldError{{Field: "currentPassword", Code: "incorrectPassword"}}, body.FieldErrors)
}

func TestLogRulesChangeWhileTheFleetHasNoLogs(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	request := buildFleetDetailsRequest(manager.Fleet)
	request.Timezone, request.CycleRule = "America/Denver", contract.CycleRuleUS607

	manager.Call(http.MethodPut, "/fleet", request).RequireSuccess()

	fleet := testutil.Decode[contract.FleetDetails](manager.Call(http.MethodGet, "/fleet", nil)).Fleet
	assert.Equal(t, "America/Denver", fleet.Timezone)
	assert.Equal(t, contract.CycleRuleUS607, fleet.CycleRule)
}

func TestLogRulesAreFixedOnceLogsExist(t *testing.T) {
	manager := createManagerWithLogs(t)
	request := buildFleetDetailsRequest(manager.Fleet)
	request.CycleRule = contract.CycleRuleUS607

	response := manager.Call(http.MethodPut, "/fleet", request)

	assert.Equal(t, "log_rules_fixed", response.RequireError(http.StatusConflict).Code)
}

func TestFleetNameChangesOnceLogsExist(t *testing.T) {
	manager := createManagerWithLogs(t)
	request := buildFleetDetailsRequest(manager.Fleet)
	request.FleetName = " Blue Mesa "

	manager.Call(http.MethodPut, "/fleet", request).RequireSuccess()

	assert.Equal(t, "Blue Mesa", testutil.Decode[contract.FleetDetails](manager.Call(http.MethodGet, "/fleet", nil)).Fleet.Name)
}

func TestManagersAreToldOfAChangedProfile(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	socket := manager.OpenSocket()

	driver.Call(http.MethodPut, "/me", contract.ProfileRequest{DisplayName: "Maya Ortiz", Locale: contract.LocaleEn}).RequireSuccess()

	assert.Contains(t, testutil.WaitForPayload[contract.DataChange](socket, "data:changed").Tags, "Users")
}

func TestManagersAreToldOfAReplacedInviteCode(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	socket := manager.OpenSocket()

	manager.Call(http.MethodPost, "/fleet/invite-code", nil).RequireSuccess()

	assert.Contains(t, testutil.WaitForPayload[contract.DataChange](socket, "data:changed").Tags, "InviteCode")
}
