package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/testutil"
)

var taskNotice = notification.Notice{
	Category: "work", Title: notification.Text{En: "New task", Es: "Nueva tarea"}, Screen: "Tasks",
}

func createDriver(t *testing.T) testutil.Client {
	return testutil.NewServer(t).CreateManager().CreateDriver()
}

func sendNotice(t *testing.T, client testutil.Client, notice notification.Notice) {
	notification.Service{Dependencies: client.Server.Dependencies}.SendToUsers(t.Context(), notice, client.User.ID)
}

func listInbox(client testutil.Client) []contract.InboxEntry {
	return testutil.Decode[contract.InboxPage](client.Call(http.MethodGet, "/notifications", nil)).Items
}

func listMissedPushes(client testutil.Client, since time.Time) []contract.PushMessage {
	return testutil.Decode[[]contract.PushMessage](client.Call(http.MethodGet, "/missed-pushes?since="+since.Format(time.RFC3339), nil))
}

func muteCategory(client testutil.Client, category contract.OptionalNotificationCategory) testutil.Response {
	preferences := contract.NotificationPreferences{MutedCategories: []contract.OptionalNotificationCategory{category}}
	return client.Call(http.MethodPut, "/notification-preferences", preferences)
}

func TestPushIsInTheRecipientsLanguage(t *testing.T) {
	server := testutil.NewServer(t)
	request := testutil.BuildCreateFleetRequest()
	request.Locale = contract.LocaleEs
	manager := testutil.Client{Session: testutil.Decode[contract.Session](server.NewAnonymousClient().Call(http.MethodPost, "/fleets", request)), Server: server}
	socket := manager.OpenSocket()

	sendNotice(t, manager, taskNotice)

	assert.Equal(t, "Nueva tarea", testutil.WaitForPayload[contract.PushMessage](socket, "push").Title)
}

func TestMutedCategoryReachesTheInboxWithoutAPush(t *testing.T) {
	driver := createDriver(t)
	muteCategory(driver, "reward").RequireSuccess()
	muteCategory(driver, "work").RequireSuccess()
	socket := driver.OpenSocket()

	sendNotice(t, driver, taskNotice)

	assert.Len(t, listInbox(driver), 1)
	assert.NotContains(t, socket.ListEventTypes(), "push")
	assert.Empty(t, listMissedPushes(driver, testutil.StartTime.Add(-time.Hour)))
}

func TestSosCannotBeMuted(t *testing.T) {
	assert.Equal(t, "enum", muteCategory(createDriver(t), "sos").RequireError(http.StatusBadRequest).FieldErrors[0].Code)
}

func TestMissedPushesStartAfterTheGivenTime(t *testing.T) {
	driver := createDriver(t)
	sendNotice(t, driver, taskNotice)
	driver.Server.AdvanceClock(time.Minute)
	sendNotice(t, driver, taskNotice)

	pushes := listMissedPushes(driver, testutil.StartTime)

	require.Len(t, pushes, 1)
	assert.WithinDuration(t, driver.Server.Now(), pushes[0].Data.CreatedAt, 0)
}

func TestNoticeReplacesTheReadEntryOfItsGroup(t *testing.T) {
	driver, notice := createDriver(t), taskNotice
	notice.GroupKey = "tasks"
	sendNotice(t, driver, notice)
	driver.Call(http.MethodPost, "/inbox/read", nil).RequireSuccess()
	notice.Title.En = "Another task"

	sendNotice(t, driver, notice)

	entries := listInbox(driver)
	require.Len(t, entries, 1)
	assert.Equal(t, "Another task", entries[0].Title)
	assert.Nil(t, entries[0].ReadAt)
}

func TestReadingOneEntryLeavesTheOthersUnread(t *testing.T) {
	driver := createDriver(t)
	sendNotice(t, driver, taskNotice)
	sendNotice(t, driver, taskNotice)

	driver.Call(http.MethodPost, "/notifications/"+listInbox(driver)[0].ID.String()+"/read", nil).RequireSuccess()

	assert.Equal(t, 1, testutil.Decode[contract.UnreadCounts](driver.Call(http.MethodGet, "/unread-counts", nil)).NotificationCount)
}

func TestNoticeForManagersSkipsDrivers(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()

	notification.Service{Dependencies: server.Dependencies}.SendToManagers(t.Context(), taskNotice, manager.Fleet.ID)

	assert.Len(t, listInbox(manager), 1)
	assert.Empty(t, listInbox(driver))
}

func TestEntryExpiresAfterNinetyDays(t *testing.T) {
	driver := createDriver(t)
	sendNotice(t, driver, taskNotice)
	driver.Server.AdvanceClock(91 * 24 * time.Hour)

	driver.Server.RunJobs()

	var entryCount int64
	require.NoError(t, driver.Server.DB.Model(&notification.Notification{}).Count(&entryCount).Error)
	assert.Zero(t, entryCount)
}

func TestMutingWorkLeavesDefectsOn(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	muteCategory(manager, "work").RequireSuccess()

	manager.CreateDriver().SubmitDvir(manager.CreateVehicle("214").ID, map[contract.DvirItemCode]contract.DefectReport{
		contract.DvirItemCodeBrakes: apiclient.BuildDefectReport("Air leak", true),
	})

	assert.Len(t, listMissedPushes(manager, testutil.StartTime.Add(-time.Hour)), 1)
}
