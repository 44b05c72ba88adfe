package retention_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func createDeletedDriver(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	driver = manager.CreateDriver()
	requestDeletion(driver).RequireSuccess()
	return manager, driver
}

func TestDeletionNeedsThePassword(t *testing.T) {
	driver := testutil.NewServer(t).CreateManager().CreateDriver()

	response := driver.Call(http.MethodPost, "/me/deletion", contract.DeletionRequest{Password: "incorrect"})

	assert.Equal(t, []contract.FieldError{{Field: "password", Code: "incorrectPassword"}}, response.RequireError(http.StatusBadRequest).FieldErrors)
}

func TestDeletionDeactivatesTheAccount(t *testing.T) {
	_, driver := createDeletedDriver(t)

	assert.Equal(t, "account_deactivated", driver.Call(http.MethodGet, "/vehicles", nil).RequireError(http.StatusForbidden).Code)
}

func TestDeletionEmailsThePurgeDate(t *testing.T) {
	_, driver := createDeletedDriver(t)

	messages := driver.Server.DeliverMail()

	require.Len(t, messages, 1)
	assert.Equal(t, driver.User.Email, messages[0].Recipient)
	assert.Contains(t, messages[0].Body, "Kept until 2026-12-10")
}

func TestDeletionFreesTheEmailAddress(t *testing.T) {
	manager, driver := createDeletedDriver(t)
	request := testutil.BuildJoinFleetRequest(manager.GetInviteCode())
	request.Email = driver.User.Email

	session := testutil.Decode[contract.Session](manager.Call(http.MethodPost, "/fleets/join", request))

	assert.NotEqual(t, driver.User.ID, session.User.ID)
}

func TestADeletedDriverCannotBeReactivated(t *testing.T) {
	manager, driver := createDeletedDriver(t)

	response := manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(true)})

	assert.Equal(t, "deletion_requested", response.RequireError(http.StatusConflict).Code)
}

func TestADeletedDriverStaysListedForAudits(t *testing.T) {
	manager, _ := createDeletedDriver(t)

	listed := testutil.Decode[[]contract.User](manager.Call(http.MethodGet, "/users", nil))[1]

	assert.Equal(t, "Maya Reyes", listed.DisplayName)
	assert.NotNil(t, listed.DeletionRequestedAt)
}

func TestTheLastManagerCannotLeaveActiveDrivers(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	manager.CreateDriver()

	response := requestDeletion(manager)

	assert.Equal(t, "last_manager", response.RequireError(http.StatusConflict).Code)
	manager.Call(http.MethodGet, "/users", nil).RequireSuccess()
}
