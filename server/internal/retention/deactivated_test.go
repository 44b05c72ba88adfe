package retention_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func createDeactivatedDriver(t *testing.T) testutil.Client {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	driver.RequireSync(driver.BuildItem("message", object{"driverId": driver.User.ID, "text": personalText}))
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()
	return driver
}

func requestDeletionWithCredentials(client testutil.Client, password string) testutil.Response {
	request := contract.SignInRequest{Email: client.User.Email, Password: password}
	return client.Server.NewAnonymousClient().Call(http.MethodPost, "/deletion-requests", request)
}

func TestADeactivatedDriverRequestsDeletionWithoutAToken(t *testing.T) {
	driver := createDeactivatedDriver(t)

	receipt := testutil.Decode[contract.DeletionReceipt](requestDeletionWithCredentials(driver, testutil.Password))

	assert.Equal(t, driver.User.ID, receipt.UserID)
	assert.Empty(t, findTables(t, driver.Server, personalText))
}

func TestDeletionWithoutATokenNeedsThePassword(t *testing.T) {
	driver := createDeactivatedDriver(t)

	response := requestDeletionWithCredentials(driver, "incorrect")

	assert.Equal(t, "invalid_credentials", response.RequireError(http.StatusUnauthorized).Code)
}

func TestDeletionKeepsTheTimeOfAnEarlierDeactivation(t *testing.T) {
	driver := createDeactivatedDriver(t)
	driver.Server.AdvanceClock(time.Hour)
	lateEvent := driver.BuildStatusChange(contract.DutyStatusON, -time.Minute)
	requestDeletionWithCredentials(driver, testutil.Password).RequireSuccess()

	result := driver.Sync(lateEvent).Results[0]

	require.NotNil(t, result.Error)
	assert.Equal(t, "account_deactivated", result.Error.Code)
}

func TestADeletedUsersTokenReportsTheDeletion(t *testing.T) {
	_, driver := createDeletedDriver(t)

	body := driver.Call(http.MethodPost, "/auth/refresh", nil).RequireError(http.StatusForbidden)

	assert.Equal(t, []contract.FieldError{{Field: "user", Code: "deletionRequested"}}, body.FieldErrors)
}

func TestADeactivatedUsersTokenReportsNoDeletion(t *testing.T) {
	driver := createDeactivatedDriver(t)

	body := driver.Call(http.MethodPost, "/auth/refresh", nil).RequireError(http.StatusForbidden)

	assert.Empty(t, body.FieldErrors)
}
