package safety_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const day = 24 * time.Hour

func createFleet(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	return manager, manager.CreateDriver()
}

func getSummary(driver testutil.Client) contract.SafetySummary {
	return testutil.Decode[contract.SafetySummary](driver.Call(http.MethodGet, "/drivers/"+driver.User.ID.String()+"/safety", nil))
}

func TestSpeedingOfSeverity2In500KmScores88(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildDistance(0, 500))

	manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0))

	summary := getSummary(driver)
	assert.Equal(t, new(88), summary.Score)
	assert.Equal(t, new(12), summary.Events[0].ScoreCost)
	assert.Equal(t, new("2026-06-24"), summary.RecoveryDate)
}

func TestEachEventTypeHasItsWeight(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildDistance(0, 1000))
	expectedCosts := map[contract.SafetyEventType]int{
		"collision": 20, "phoneUse": 10, "speeding": 6, "harshBrake": 4, "harshAccel": 4, "harshTurn": 4, "rollingStop": 4,
	}

	for eventType, expectedCost := range expectedCosts {
		request := driver.BuildSafetyEventRequest(0)
		request.Type = eventType

		assert.Equal(t, &expectedCost, manager.CreateSafetyEvent(request).ScoreCost, eventType)
	}
}

func TestScoreNeeds100Km(t *testing.T) {
	_, driver := createFleet(t)

	driver.RequireSync(driver.BuildDistance(0, 99))
	assert.Nil(t, getSummary(driver).Score)

	driver.RequireSync(driver.BuildDistance(0, 100))
	assert.Equal(t, new(100), getSummary(driver).Score)
}

func TestScoreStopsAtZero(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildDistance(0, 100))
	request := driver.BuildSafetyEventRequest(0)
	request.Type = contract.SafetyEventTypeCollision

	manager.CreateSafetyEvent(request)

	assert.Equal(t, new(0), getSummary(driver).Score)
}

func TestEventDropsOutAfter14LogDays(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildDistance(-1, 500))

	manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(-14 * day))

	history := getSummary(driver).History
	require.Len(t, history, 14)
	assert.Equal(t, []contract.DailySafetyScore{
		{Date: "2026-06-08"}, {Date: "2026-06-09", Score: new(88)}, {Date: "2026-06-10", Score: new(100)},
	}, history[11:])
}

func TestVoidedEventCostsNothing(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildDistance(0, 500))
	event := manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0))

	manager.VoidSafetyEvent(event)

	summary := getSummary(driver)
	assert.Equal(t, new(100), summary.Score)
	assert.Empty(t, summary.Events)
}

func TestRepeatedRequestLogsOneEvent(t *testing.T) {
	manager, driver := createFleet(t)
	request := driver.BuildSafetyEventRequest(0)
	manager.CreateSafetyEvent(request)

	manager.CreateSafetyEvent(request)

	assert.Len(t, testutil.Decode[contract.SafetyEventPage](manager.Call(http.MethodGet, "/safety-events", nil)).Items, 1)
}

func TestEventTimeMustBePlausible(t *testing.T) {
	manager, driver := createFleet(t)

	for _, offset := range []time.Duration{time.Hour, -20 * 365 * day} {
		body := manager.Call(http.MethodPost, "/safety-events", driver.BuildSafetyEventRequest(offset)).RequireError(http.StatusBadRequest)

		assert.Equal(t, "occurredAt", body.FieldErrors[0].Field)
	}
}

func TestEventForAnotherFleetsDriverIsNotFound(t *testing.T) {
	manager, driver := createFleet(t)

	response := manager.Server.CreateManager().Call(http.MethodPost, "/safety-events", driver.BuildSafetyEventRequest(0))

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestDriverCanDownloadAttachedMedia(t *testing.T) {
	manager, driver := createFleet(t)
	event := manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0))
	media := contract.SafetyMedia{FileID: manager.CreateFile(testutil.PNGContent), Kind: contract.SafetyMediaKindImage}

	manager.Call(http.MethodPut, "/safety-events/"+event.ID.String()+"/media", media).RequireSuccess()

	assert.Equal(t, &media, getSummary(driver).Events[0].Media)
	assert.Equal(t, http.StatusOK, driver.DownloadFile(media.FileID).Status)
}

func TestFirstAcknowledgementHolds(t *testing.T) {
	manager, driver := createFleet(t)
	payload := contract.SafetyAcknowledgement{EventID: manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0)).ID}
	driver.RequireSync(driver.BuildItem("safetyAcknowledgement", payload))
	manager.Server.AdvanceClock(time.Hour)

	driver.RequireSync(driver.BuildItem("safetyAcknowledgement", payload))

	assert.WithinDuration(t, testutil.StartTime, lo.FromPtr(getSummary(driver).Events[0].AcknowledgedAt), 0)
}

func TestAnotherDriversEventCannotBeAcknowledged(t *testing.T) {
	manager, driver := createFleet(t)
	event := manager.CreateSafetyEvent(manager.CreateDriver().BuildSafetyEventRequest(0))

	response := driver.Sync(driver.BuildItem("safetyAcknowledgement", contract.SafetyAcknowledgement{EventID: event.ID}))

	assert.Equal(t, contract.SyncOutcomeRejected, response.Results[0].Outcome)
}

func TestLatestCommentHoldsInAnyUploadOrder(t *testing.T) {
	manager, driver := createFleet(t)
	event := manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(0))
	earlier := driver.BuildItem("safetyComment", contract.SafetyComment{EventID: event.ID, Text: "First"})
	manager.Server.AdvanceClock(time.Minute)
	driver.RequireSync(driver.BuildItem("safetyComment", contract.SafetyComment{EventID: event.ID, Text: "Second"}))

	driver.RequireSync(earlier)

	assert.Equal(t, new("Second"), getSummary(driver).Events[0].DriverComment)
}

func TestScoresListLowestFirstAndUnscoredLast(t *testing.T) {
	manager, unscored := createFleet(t)
	perfect, speeder := manager.CreateDriver(), manager.CreateDriver()
	perfect.RequireSync(perfect.BuildDistance(0, 500))
	speeder.RequireSync(speeder.BuildDistance(0, 500))
	manager.CreateSafetyEvent(speeder.BuildSafetyEventRequest(0))

	scores := testutil.Decode[[]contract.DriverSafetyScore](manager.Call(http.MethodGet, "/safety-scores", nil))

	assert.Equal(t, []uuid.UUID{speeder.User.ID, perfect.User.ID, unscored.User.ID},
		lo.Map(scores, func(score contract.DriverSafetyScore, _ int) uuid.UUID { return score.DriverID }))
}
