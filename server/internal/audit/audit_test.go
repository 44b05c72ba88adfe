package audit_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const todayQuery = "from=2026-06-10&to=2026-06-10"

var byteOrderMark = []byte{0xEF, 0xBB, 0xBF}

func createFleet(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	return manager, manager.CreateDriver()
}

func requestExport(manager testutil.Client, dataset, query string) testutil.Response {
	return manager.Call(http.MethodGet, "/fleet/audit-export?dataset="+dataset+"&"+query, nil)
}

// readColumns returns the named columns of each row of an export.
func readColumns(t *testing.T, response testutil.Response, columnNames ...string) [][]string {
	response.RequireSuccess()
	rows, err := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(response.Body, byteOrderMark))).ReadAll()
	require.NoError(t, err)
	return lo.Map(rows[1:], func(row []string, _ int) []string {
		return lo.Map(columnNames, func(name string, _ int) string { return row[lo.IndexOf(rows[0], name)] })
	})
}

func TestExportIsUTF8WithAByteOrderMark(t *testing.T) {
	manager, driver := createFleet(t)
	driver.Call(http.MethodPut, "/me", contract.ProfileRequest{DisplayName: "José Muñoz", Locale: contract.LocaleEs}).RequireSuccess()
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, 0))

	response := requestExport(manager, "dutyEvents", todayQuery)

	assert.Equal(t, byteOrderMark, response.Body[:3])
	assert.Equal(t, [][]string{{"José Muñoz"}}, readColumns(t, response, "Driver"))
}

func TestExportIsStreamed(t *testing.T) {
	manager, _ := createFleet(t)

	response := requestExport(manager, "dutyEvents", todayQuery)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Empty(t, response.Header.Get("Content-Length"))
}

func TestANoteStaysText(t *testing.T) {
	manager, driver := createFleet(t)
	for _, note := range []string{"=SUM(A1)", "+1", "-2", "@name", " =1", "a=b, \"c\"\nd"} {
		manager.Server.AdvanceClock(time.Minute)
		driver.RequireSync(driver.BuildItem("dutyEvent", contract.DutyEvent{Status: "ON", Origin: "driver", Start: manager.Server.Now(), Note: &note}))
	}

	rows := readColumns(t, requestExport(manager, "dutyEvents", todayQuery), "Note")

	assert.Equal(t, []string{"'=SUM(A1)", "'+1", "'-2", "'@name", "' =1", "a=b, \"c\"\nd"}, lo.Flatten(rows))
}

func TestANegativeLongitudeStaysANumber(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildItem("dutyEvent", contract.DutyEvent{Status: "ON", Origin: "driver", Start: testutil.StartTime, Lat: new(35.2), Lon: new(-101.8312974)}))

	assert.Equal(t, [][]string{{"-101.8312974"}}, readColumns(t, requestExport(manager, "dutyEvents", todayQuery), "Longitude"))
}

func TestDutyEventsCoverThePeriodInFleetTime(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(
		driver.BuildStatusChange(contract.DutyStatusON, -40*time.Hour),
		driver.BuildStatusChange(contract.DutyStatusSB, -36*time.Hour),
		driver.BuildStatusChange(contract.DutyStatusD, -11*time.Hour),
		driver.BuildStatusChange(contract.DutyStatusOFF, -9*time.Hour),
	)

	response := requestExport(manager, "dutyEvents", "from=2026-06-09&to=2026-06-09")

	assert.Equal(t, [][]string{
		{"Sleeper", "2026-06-08 22:00:00", "2026-06-09 23:00:00", "CDT"},
		{"Driving", "2026-06-09 23:00:00", "2026-06-10 01:00:00", "CDT"},
	}, readColumns(t, response, "Status", "Start", "End", "Time zone"))
}

func TestAStatusThatEndsAsThePeriodStartsIsLeftOut(t *testing.T) {
	manager, driver := createFleet(t)
	midnightOffset := time.Date(2026, time.June, 10, 5, 0, 0, 0, time.UTC).Sub(testutil.StartTime)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusSB, midnightOffset-time.Hour), driver.BuildStatusChange(contract.DutyStatusON, midnightOffset))

	assert.Equal(t, [][]string{{"On Duty"}}, readColumns(t, requestExport(manager, "dutyEvents", todayQuery), "Status"))
}

func TestCorrectionsFollowTheOriginalEvent(t *testing.T) {
	manager, driver := createFleet(t)
	original := driver.BuildStatusChange(contract.DutyStatusON, -2*time.Hour)
	driver.RequireSync(original,
		driver.BuildItem("dutyNote", contract.DutyNote{Date: "2026-06-10", EventID: original.ID, Note: new("Loading"), EditReason: new("Forgot")}),
		driver.BuildItem("dutyEvent", contract.DutyEvent{
			Status: "OFF", Origin: "edit", Start: testutil.StartTime.Add(-time.Hour), End: &testutil.StartTime, EditReason: new("Lunch"),
		}))

	response := requestExport(manager, "dutyEvents", todayQuery)

	assert.Equal(t, [][]string{{"Status change", "", ""}, {"Note correction", "Loading", "Forgot"}, {"Edit", "", "Lunch"}},
		readColumns(t, response, "Record", "Note", "Edit reason"))
}

func TestExportCoversOnlyTheChosenDriversFormerOnesIncluded(t *testing.T) {
	manager, formerDriver := createFleet(t)
	activeDriver, omittedDriver := manager.CreateDriver(), manager.CreateDriver()
	formerDriver.RequireSync(formerDriver.BuildStatusChange(contract.DutyStatusSB, 0))
	activeDriver.RequireSync(activeDriver.BuildStatusChange(contract.DutyStatusON, 0))
	omittedDriver.RequireSync(omittedDriver.BuildStatusChange(contract.DutyStatusD, 0))
	manager.UpdateMembership(formerDriver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	response := requestExport(manager, "dutyEvents", fmt.Sprintf("%s&driverIds=%s,%s", todayQuery, formerDriver.User.ID, activeDriver.User.ID))

	assert.ElementsMatch(t, [][]string{{"Sleeper"}, {"On Duty"}}, readColumns(t, response, "Status"))
}

func TestViolationsHaveOneRowPerLimit(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -12*time.Hour))

	assert.Equal(t, [][]string{{"2026-06-10", "30-minute break"}, {"2026-06-10", "11-hour driving limit"}},
		readColumns(t, requestExport(manager, "violations", todayQuery), "Date", "Violation"))
}

func TestDvirsShowDefectsAndTheirResolution(t *testing.T) {
	manager, driver := createFleet(t)
	vehicle := manager.CreateVehicle("214")
	driver.SubmitDvir(vehicle.ID, nil)
	manager.Server.AdvanceClock(time.Hour)
	defectID := driver.ReportDefect(vehicle.ID, true)
	manager.Call(http.MethodPost, "/defects/"+defectID.String()+"/resolution", map[string]any{"outcome": "repaired"}).RequireSuccess()

	response := requestExport(manager, "dvirs", todayQuery)

	assert.Equal(t, [][]string{{"214", "None", "No", "", ""}, {"214", "Brakes", "Yes", "Repaired", "Dana Cole"}},
		readColumns(t, response, "Unit", "Defect", "Unsafe", "Resolution", "Resolved by"))
}

func TestAnotherFleetsDriverIsNotFound(t *testing.T) {
	manager, driver := createFleet(t)

	response := requestExport(manager.Server.CreateManager(), "dvirs", todayQuery+"&driverIds="+driver.User.ID.String())

	response.RequireError(http.StatusNotFound)
}

func TestAnInvalidRangeNamesItsField(t *testing.T) {
	manager, _ := createFleet(t)

	for query, expectedError := range map[string]contract.FieldError{
		"from=2026-02-30&to=2026-06-10": {Field: "from", Code: "pattern"},
		"from=2026-06-11&to=2026-06-10": {Field: "to", Code: "minimum"},
		"from=2025-06-09&to=2026-06-10": {Field: "to", Code: "maximum"},
	} {
		assert.Equal(t, []contract.FieldError{expectedError}, requestExport(manager, "dvirs", query).RequireError(http.StatusBadRequest).FieldErrors, query)
	}
}
