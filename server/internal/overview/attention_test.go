package overview_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func getToday(manager testutil.Client) contract.FleetToday {
	return testutil.Decode[contract.FleetToday](manager.Call(http.MethodGet, "/fleet/today", nil))
}

func listKinds(manager testutil.Client) []contract.AttentionKind {
	return lo.Map(getToday(manager).AttentionItems, func(item contract.AttentionItem, _ int) contract.AttentionKind { return item.Kind })
}

func buildRecordedDriving(driver testutil.Client, offset time.Duration) apiclient.SyncItem {
	return driver.BuildItem("dutyEvent", contract.DutyEvent{Status: contract.DutyStatusD, Start: driver.Server.Now().Add(offset), Origin: contract.DutyOriginAuto})
}

func buildOffDutyEdit(driver testutil.Client, startOffset, endOffset time.Duration) apiclient.SyncItem {
	now := driver.Server.Now()
	return driver.BuildItem("dutyEvent", contract.DutyEvent{
		Status: contract.DutyStatusOFF, Start: now.Add(startOffset), End: new(now.Add(endOffset)), Origin: contract.DutyOriginEdit, EditReason: new("Passenger"),
	})
}

func assignTask(manager, driver testutil.Client, dueAt time.Time) {
	form := manager.CreateForm(contract.FormTile{ID: "seal", Kind: "check", Label: "Seal"})
	request := contract.TaskAssignmentRequest{FormID: form.ID, Title: "Deliver load", DriverIds: []uuid.UUID{driver.User.ID}, DueAt: &dueAt}
	manager.Call(http.MethodPost, "/tasks", request).RequireSuccess()
}

func TestAttentionItemsAreOrderedByUrgency(t *testing.T) {
	manager, driver := createFleet(t)
	assignTask(manager, driver, testutil.StartTime.Add(time.Hour))
	manager.Call(http.MethodPost, "/coaching-tasks", map[string]any{"id": uuid.New(), "driverId": driver.User.ID, "note": "Slow down", "dueDate": "2026-06-10"}).RequireSuccess()
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusOFF, 0))
	manager.Server.AdvanceClock(24 * time.Hour)
	driver.RequireSync(buildRecordedDriving(driver, -9*time.Hour), buildOffDutyEdit(driver, -9*time.Hour, -8*time.Hour-50*time.Minute))
	driver.ReportDefect(manager.CreateVehicle("214").ID, true)
	driver.RequireSync(driver.BuildItem("sosFlag", contract.SosFlagPayload{}))

	assert.Equal(t, []contract.AttentionKind{
		"sos", "violation", "nearLimit", "unsafeVehicle", "drivingEdit", "unsignedLogs", "overdueTask", "overdueCoaching",
	}, listKinds(manager))
}

func TestADriverIsNearALimitFromOneHourBeforeIt(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -7*time.Hour+time.Second))
	assert.Empty(t, listKinds(manager))

	manager.Server.AdvanceClock(time.Second)

	assert.Equal(t, []contract.AttentionItem{{
		Kind: contract.AttentionKindNearLimit, RecordID: driver.User.ID, Name: "Maya Reyes",
		Clock: new(contract.HoursClockNameBreak), RemainingSeconds: new(int64(3600)),
	}}, getToday(manager).AttentionItems)
}

func TestARestingDriverIsNotNearALimit(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -7*time.Hour-30*time.Minute), driver.BuildStatusChange(contract.DutyStatusOFF, 0))

	assert.Empty(t, listKinds(manager))
}

func TestAViolationItemNamesItsDayAndLimit(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -9*time.Hour), driver.BuildStatusChange(contract.DutyStatusOFF, 0))

	assert.Equal(t, []contract.AttentionItem{{
		Kind: contract.AttentionKindViolation, RecordID: driver.User.ID, Name: "Maya Reyes",
		Date: new("2026-06-10"), Violations: &[]contract.ViolationType{contract.ViolationTypeBreak30},
	}}, getToday(manager).AttentionItems)
}

func TestAViolationNeedsNoAttentionAfterEightDays(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -9*time.Hour), driver.BuildStatusChange(contract.DutyStatusOFF, 0))

	manager.Server.AdvanceClock(8 * 24 * time.Hour)

	assert.NotContains(t, listKinds(manager), contract.AttentionKindViolation)
}

func TestAnEditAfterRecordedDrivingNeedsNoAttention(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(buildRecordedDriving(driver, -3*time.Hour), driver.BuildStatusChange(contract.DutyStatusON, -2*time.Hour), buildOffDutyEdit(driver, -2*time.Hour, -time.Hour))

	assert.Empty(t, listKinds(manager))
}

func TestAnEditOverManualDrivingNeedsNoAttention(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -3*time.Hour), buildOffDutyEdit(driver, -2*time.Hour, -time.Hour))

	assert.Empty(t, listKinds(manager))
}

func TestATaskNeedsNoAttentionBeforeItIsDue(t *testing.T) {
	manager, driver := createFleet(t)

	assignTask(manager, driver, testutil.StartTime.Add(time.Hour))

	assert.Empty(t, listKinds(manager))
}

func TestANewFleetHasNoSetupStepDone(t *testing.T) {
	assert.Equal(t, contract.FleetSetup{}, getToday(testutil.NewServer(t).CreateManager()).Setup)
}

func TestSetupStepsFollowTheFleetsRecords(t *testing.T) {
	manager, driver := createFleet(t)

	manager.CreateVehicle("214")
	assignTask(manager, driver, testutil.StartTime.Add(time.Hour))

	assert.Equal(t, contract.FleetSetup{HasVehicles: true, HasDrivers: true, HasAssignments: true}, getToday(manager).Setup)
}
