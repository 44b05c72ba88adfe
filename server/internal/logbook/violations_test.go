package logbook_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func createDriver(t *testing.T) testutil.Client {
	return testutil.NewServer(t).CreateManager().CreateDriver()
}

func buildViolationsPath(driver testutil.Client) string {
	return "/drivers/" + driver.User.ID.String() + "/violations?from=2026-01-01&to=2026-12-31"
}

func listViolationDays(driver testutil.Client) []contract.ViolationDay {
	return testutil.Decode[[]contract.ViolationDay](driver.Call(http.MethodGet, buildViolationsPath(driver), nil))
}

func buildEdit(driver testutil.Client, status contract.DutyStatus, startOffset, endOffset time.Duration) apiclient.SyncItem {
	now := driver.Server.Now()
	return driver.BuildItem("dutyEvent", contract.DutyEvent{
		Status: status, Start: now.Add(startOffset), End: new(now.Add(endOffset)),
		Origin: contract.DutyOriginEdit, EditReason: new("Forgot to change status"),
	})
}

func TestSyncStoresAViolationOnItsLogDay(t *testing.T) {
	driver := createDriver(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -9*time.Hour))

	expected := []contract.ViolationDay{{Date: "2026-06-10", Violations: []contract.ViolationType{"break30"}}}
	assert.Equal(t, expected, listViolationDays(driver))
}

func TestSilentPhoneIsJudgedByTheJob(t *testing.T) {
	driver := createDriver(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, 0))

	driver.Server.AdvanceClock(12 * time.Hour)
	driver.Server.RunJobs()

	expected := []contract.ViolationDay{{Date: "2026-06-10", Violations: []contract.ViolationType{"break30", "drive11"}}}
	assert.Equal(t, expected, listViolationDays(driver))
}

func TestLateStatusChangeClearsTheViolation(t *testing.T) {
	driver := createDriver(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -30*24*time.Hour))

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusOFF, -30*24*time.Hour+time.Hour))

	assert.Empty(t, listViolationDays(driver))
}

func TestEditClearsTheViolation(t *testing.T) {
	driver := createDriver(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -9*time.Hour))

	driver.RequireSync(buildEdit(driver, contract.DutyStatusOFF, -5*time.Hour, -4*time.Hour))

	assert.Empty(t, listViolationDays(driver))
}

func TestPriorHoursCountTowardTheCycle(t *testing.T) {
	driver := createDriver(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -time.Hour))

	driver.RequireSync(driver.BuildItem("priorHours", contract.PriorHours{Days: []contract.PriorDay{
		{Date: "2026-06-07", OnDutyMinutes: 1400}, {Date: "2026-06-08", OnDutyMinutes: 1400}, {Date: "2026-06-09", OnDutyMinutes: 1400},
	}}))

	assert.Equal(t, []contract.ViolationType{"cycle"}, listViolationDays(driver)[0].Violations)
}

func TestEditThatEndsInTheFutureIsRejected(t *testing.T) {
	driver := createDriver(t)

	response := driver.Sync(buildEdit(driver, contract.DutyStatusOFF, -time.Hour, time.Hour))

	assert.Equal(t, "payload.end", response.Results[0].Error.FieldErrors[0].Field)
}

func TestPastDayAcceptsOnlyOffDuty(t *testing.T) {
	driver := createDriver(t)

	response := driver.Sync(buildEdit(driver, contract.DutyStatusON, -25*time.Hour, -24*time.Hour))

	assert.Equal(t, "payload.status", response.Results[0].Error.FieldErrors[0].Field)
}

func TestDriverCannotReadAColleaguesViolations(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := manager.CreateDriver().Call(http.MethodGet, buildViolationsPath(manager.CreateDriver()), nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
}
