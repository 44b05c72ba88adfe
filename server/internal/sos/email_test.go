package sos_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/mail"
	"dutyline/server/internal/testutil"
)

func listSubjects(server *testutil.Server) []string {
	return lo.Map(server.DeliverMail(), func(message mail.Message, _ int) string { return message.Subject })
}

func TestFlagIsEmailedAtOnceWithAMapLink(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()

	raiseFlag(driver)

	messages := server.DeliverMail()
	require.Len(t, messages, 1)
	assert.Equal(t, manager.User.Email, messages[0].Recipient)
	assert.Contains(t, messages[0].Body, "query=35.41200,-99.47500")
}

func TestEmailRepeatsEveryFiveMinutesForAnHour(t *testing.T) {
	server := testutil.NewServer(t)
	raiseFlag(server.CreateManager().CreateDriver())

	for elapsedMinutes := 0; elapsedMinutes <= 70; elapsedMinutes += 2 {
		require.Len(t, server.DeliverMail(), 1+min(elapsedMinutes, 60)/5, "after %d minutes", elapsedMinutes)
		server.AdvanceClock(2 * time.Minute)
	}
}

func TestAcknowledgementStopsTheEmails(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	acknowledgeFlag(manager, raiseFlag(driver))

	server.AdvanceClock(5 * time.Minute)

	assert.Len(t, server.DeliverMail(), 1)
}

func TestCancellationReplacesTheRemindersWithOneEmail(t *testing.T) {
	server := testutil.NewServer(t)
	driver := server.CreateManager().CreateDriver()
	driver.RequireSync(buildCancellation(driver, raiseFlag(driver)))

	server.AdvanceClock(5 * time.Minute)

	assert.ElementsMatch(t, []string{"SOS from Maya Reyes", "Maya Reyes canceled their SOS"}, listSubjects(server))
}
