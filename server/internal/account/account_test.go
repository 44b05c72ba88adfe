package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func signIn(client testutil.Client, email, password string) testutil.Response {
	return client.Call(http.MethodPost, "/auth/login", contract.SignInRequest{Email: email, Password: password})
}

func joinFleet(client testutil.Client, inviteCode string) testutil.Response {
	return client.Call(http.MethodPost, "/fleets/join", testutil.BuildJoinFleetRequest(inviteCode))
}

func TestSignInIgnoresEmailCaseAndSpaces(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := signIn(manager, " "+strings.ToUpper(manager.User.Email)+" ", testutil.Password)

	assert.Equal(t, manager.User.ID, testutil.Decode[contract.Session](response).User.ID)
}

func TestSignInRefusesAnIncorrectPassword(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := signIn(manager, manager.User.Email, "incorrect")

	assert.Equal(t, "invalid_credentials", response.RequireError(http.StatusUnauthorized).Code)
}

func TestCreateFleetNamesTheInvalidField(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	changesByField := map[string]func(*contract.CreateFleetRequest){
		"timezone":  func(request *contract.CreateFleetRequest) { request.Timezone = "Tulsa" },
		"password":  func(request *contract.CreateFleetRequest) { request.Password = strings.Repeat("ñ", 40) },
		"fleetName": func(request *contract.CreateFleetRequest) { request.FleetName = "Red\x00Mesa" },
	}

	for field, change := range changesByField {
		request := testutil.BuildCreateFleetRequest()
		change(&request)

		body := manager.Call(http.MethodPost, "/fleets", request).RequireError(http.StatusBadRequest)

		assert.Equal(t, field, body.FieldErrors[0].Field)
	}
}

func TestCreateFleetRefusesAnEmailInUse(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	request := testutil.BuildCreateFleetRequest()
	request.Email = strings.ToUpper(manager.User.Email)

	response := manager.Call(http.MethodPost, "/fleets", request)

	assert.Equal(t, "email_taken", response.RequireError(http.StatusConflict).Code)
}

func TestJoinIgnoresCodeCaseAndSpaces(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	code := strings.ToLower(manager.GetInviteCode())

	response := joinFleet(manager, " "+code[:3]+" "+code[3:])

	assert.Equal(t, manager.Fleet, testutil.Decode[contract.Session](response).Fleet)
}

func TestReplacedInviteCodeStopsWorking(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	oldCode := manager.GetInviteCode()
	manager.Call(http.MethodPost, "/fleet/invite-code", nil).RequireSuccess()

	assert.Equal(t, "invite_code_not_found", joinFleet(manager, oldCode).RequireError(http.StatusNotFound).Code)
}

func TestFleetWithoutAnActiveManagerCannotBeJoined(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	code := manager.GetInviteCode()
	manager.UpdateMembership(manager.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	assert.Equal(t, http.StatusNotFound, joinFleet(manager, code).Status)
}

func TestInvitationEmailContainsTheCode(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	manager.Call(http.MethodPost, "/fleet/invitations", contract.EmailRequest{Email: "maya@example.com"}).RequireSuccess()

	messages := manager.Server.DeliverMail()
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, manager.GetInviteCode())
}

func TestLastManagerCannotLeaveActiveDrivers(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	manager.CreateDriver()

	response := manager.UpdateMembership(manager.User, contract.MembershipRequest{Active: new(false)})

	assert.Equal(t, "last_manager", response.RequireError(http.StatusConflict).Code)
}

func TestPromotedDriverCanManageAtOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	manager.UpdateMembership(driver.User, contract.MembershipRequest{Role: new(contract.RoleManager)}).RequireSuccess()

	assert.Equal(t, http.StatusOK, driver.Call(http.MethodGet, "/users", nil).Status)
}

func TestDeactivatedDriverReadsNothing(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	assert.Equal(t, "account_deactivated", driver.Call(http.MethodGet, "/vehicles", nil).RequireError(http.StatusForbidden).Code)
}

func TestReactivatedDriverSignsIn(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(true)}).RequireSuccess()

	assert.Equal(t, http.StatusOK, signIn(driver, driver.User.Email, testutil.Password).Status)
}

func TestTokenExpiresAfter30Days(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	manager.Server.AdvanceClock(30*24*time.Hour + time.Second)

	assert.Equal(t, http.StatusUnauthorized, manager.Call(http.MethodGet, "/vehicles", nil).Status)
}

func TestRefreshedTokenOutlivesTheFirst(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	manager.Server.AdvanceClock(20 * 24 * time.Hour)

	manager.Session = testutil.Decode[contract.Session](manager.Call(http.MethodPost, "/auth/refresh", nil))
	manager.Server.AdvanceClock(20 * 24 * time.Hour)

	assert.Equal(t, http.StatusOK, manager.Call(http.MethodGet, "/vehicles", nil).Status)
}
