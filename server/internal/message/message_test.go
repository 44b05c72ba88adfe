package message_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/testutil"
)

func buildMessage(sender, driver testutil.Client, text string) apiclient.SyncItem {
	return sender.BuildItem("message", contract.MessagePayload{DriverID: driver.User.ID, Text: &text})
}

func sendMessage(sender, driver testutil.Client, text string) apiclient.SyncItem {
	item := buildMessage(sender, driver, text)
	sender.RequireSync(item)
	return item
}

func buildPath(driver testutil.Client) string { return "/conversations/" + driver.User.ID.String() }

func loadPage(driver testutil.Client, query string) contract.MessagePage {
	return testutil.Decode[contract.MessagePage](driver.Call(http.MethodGet, buildPath(driver)+"/messages"+query, nil))
}

func markRead(reader, driver testutil.Client, message apiclient.SyncItem) {
	reader.Call(http.MethodPost, buildPath(driver)+"/read", contract.ReadReceiptRequest{MessageID: message.ID}).RequireSuccess()
}

func getUnreadCounts(client testutil.Client) contract.UnreadCounts {
	return testutil.Decode[contract.UnreadCounts](client.Call(http.MethodGet, "/unread-counts", nil))
}

func TestRetriedMessageIsStoredOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	manager.RequireSync(sendMessage(manager, driver, "Door 14"))

	messages := loadPage(driver, "").Items
	require.Len(t, messages, 1)
	assert.Equal(t, new("Dana Cole"), messages[0].SenderName)
}

func TestMessageNeedsTextOrAPhoto(t *testing.T) {
	driver := testutil.NewServer(t).CreateManager().CreateDriver()

	response := driver.Sync(driver.BuildItem("message", contract.MessagePayload{DriverID: driver.User.ID}),
		buildMessage(driver, driver, "  "), buildMessage(driver, driver, strings.Repeat("a", 2001)))

	for _, result := range response.Results {
		assert.Equal(t, "payload.text", result.Error.FieldErrors[0].Field)
	}
}

func TestConversationRefusesAMessageFromAnOutsider(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()

	for _, outsider := range []testutil.Client{manager.CreateDriver(), server.CreateManager()} {
		assert.Equal(t, "not_found", outsider.Sync(buildMessage(outsider, driver, "Hello")).Results[0].Error.Code)
	}
}

func TestDriverCannotReadAnotherDriversConversation(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	otherDriver := manager.CreateDriver()

	for _, suffix := range []string{"", "/messages"} {
		otherDriver.Call(http.MethodGet, buildPath(driver)+suffix, nil).RequireError(http.StatusNotFound)
	}
}

func TestDriverCanDownloadAManagersPhoto(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	photoID := manager.CreateFile(testutil.PNGContent)

	manager.RequireSync(manager.BuildItem("message", contract.MessagePayload{DriverID: driver.User.ID, PhotoID: &photoID}))

	driver.DownloadFile(photoID).RequireSuccess()
}

func TestPagesHaveNoGapAndNoDuplicateWhenAMessageArrivesBetweenThem(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	items := lo.Times(database.PageSize+5, func(int) apiclient.SyncItem { return buildMessage(manager, driver, "Hello") })
	manager.RequireSync(items...)
	firstPage := loadPage(driver, "")
	sendMessage(manager, driver, "Newer")

	secondPage := loadPage(driver, "?cursor="+url.QueryEscape(*firstPage.NextCursor))

	slices.Reverse(items)
	expectedIDs := lo.Map(items, func(item apiclient.SyncItem, _ int) uuid.UUID { return item.ID })
	assert.Equal(t, expectedIDs, lo.Map(slices.Concat(firstPage.Items, secondPage.Items), func(message contract.Message, _ int) uuid.UUID { return message.ID }))
}

func TestReadReceiptReachesTheSender(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	message, socket := sendMessage(manager, driver, "Door 14"), manager.OpenSocket()

	markRead(driver, driver, message)

	assert.Equal(t, message.ID, testutil.WaitForPayload[contract.ReadReceipt](socket, "message:read").MessageID)
}

func TestReadReceiptLeavesLaterMessagesUnread(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	firstMessage := sendMessage(manager, driver, "First")
	sendMessage(manager, driver, "Second")

	markRead(driver, driver, firstMessage)

	assert.Equal(t, contract.UnreadCounts{MessageCount: 1, NotificationCount: 1}, getUnreadCounts(driver))
}

func TestSenderCannotMarkTheirOwnMessageRead(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	markRead(driver, driver, sendMessage(driver, driver, "Hello"))

	assert.Equal(t, 1, getUnreadCounts(manager).MessageCount)
}

func TestManagersShareOneReadState(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	secondManager := manager.CreateDriver()
	manager.UpdateMembership(secondManager.User, contract.MembershipRequest{Role: new(contract.RoleManager)}).RequireSuccess()

	markRead(manager, driver, sendMessage(driver, driver, "Hello"))

	assert.Zero(t, getUnreadCounts(secondManager))
}

func TestConversationWithTheLatestMessageIsListedFirst(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	otherDriver := manager.CreateDriver()
	sendMessage(otherDriver, otherDriver, "Earlier")
	manager.Server.AdvanceClock(time.Minute)
	sendMessage(driver, driver, "Later")

	conversations := testutil.Decode[[]contract.Conversation](manager.Call(http.MethodGet, "/conversations", nil))

	require.Len(t, conversations, 2)
	assert.Equal(t, "Later", conversations[0].LastMessage.Text)
	assert.Equal(t, 1, conversations[0].UnreadCount)
}

func TestConversationHasTheDriversCurrentStatus(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, -time.Hour), driver.BuildStatusChange(contract.DutyStatusD, -time.Minute))

	conversation := testutil.Decode[contract.Conversation](manager.Call(http.MethodGet, buildPath(driver), nil))

	assert.Equal(t, contract.DutyStatusD, conversation.DutyStatus)
}
