package certification_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/certification"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/testutil"
)

// The server's clock starts on June 10 at 10:00 in the fleet's time zone.
const (
	yesterday = "2026-06-09"
	day       = 24 * time.Hour
)

func createFleet(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	return manager, manager.CreateDriver()
}

func buildCertification(driver testutil.Client, date string, records ...apiclient.SyncItem) apiclient.SyncItem {
	eventIDs := lo.Map(records, func(record apiclient.SyncItem, _ int) uuid.UUID { return record.ID })
	return driver.BuildItem("certification", contract.Certification{Date: date, EventIds: eventIDs, SignatureFileID: uuid.New()})
}

func countUnsignedDays(t *testing.T, drivers ...testutil.Client) []int {
	server := drivers[0].Server
	location, err := time.LoadLocation(drivers[0].Fleet.Timezone)
	require.NoError(t, err)
	driverIDs := lo.Map(drivers, func(driver testutil.Client, _ int) uuid.UUID { return driver.User.ID })
	histories, err := logbook.LoadHistories(server.DB, driverIDs, logbook.GetHistoryStart(server.Now(), location))
	require.NoError(t, err)
	counts, err := certification.CountUnsignedDays(server.DB, histories, server.Now(), location)
	require.NoError(t, err)
	return lo.Map(drivers, func(driver testutil.Client, _ int) int { return counts[driver.User.ID] })
}

func requestLog(caller, driver testutil.Client, from, to string) testutil.Response {
	return caller.Call(http.MethodGet, fmt.Sprintf("/drivers/%s/log?from=%s&to=%s", driver.User.ID, from, to), nil)
}

func listItemIDs(t *testing.T, response testutil.Response) []uuid.UUID {
	return lo.Map(testutil.Decode[contract.DriverLog](response).Items, func(encoded contract.SyncItem, _ int) uuid.UUID {
		var item datasync.Item
		require.NoError(t, json.Unmarshal(encoded, &item))
		return item.ID
	})
}

func TestUnsignedDaysAreCountedForEachDriver(t *testing.T) {
	manager, driver := createFleet(t)
	newDriver, absentDriver := manager.CreateDriver(), manager.CreateDriver()
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, -2*day))
	absentDriver.RequireSync(absentDriver.BuildStatusChange(contract.DutyStatusOFF, -40*day))

	assert.Equal(t, []int{2, 0, 7}, countUnsignedDays(t, driver, newDriver, absentDriver))
}

func TestRecordWithAnImpossibleDateIsRejected(t *testing.T) {
	_, driver := createFleet(t)

	results := driver.Sync(driver.BuildItem("logDayDetails", contract.LogDayDetails{Date: "2026-02-30"})).Results

	require.NotNil(t, results[0].Error)
	assert.Equal(t, "payload.date", results[0].Error.FieldErrors[0].Field)
}

func TestLogIncludesACertificationMadeMonthsLater(t *testing.T) {
	manager, driver := createFleet(t)
	event := driver.BuildStatusChange(contract.DutyStatusON, -100*day)
	lateCertification := buildCertification(driver, "2026-03-02", event)
	driver.RequireSync(event, lateCertification)

	itemIDs := listItemIDs(t, requestLog(manager, driver, "2026-03-01", "2026-03-03"))

	assert.ElementsMatch(t, []uuid.UUID{event.ID, lateCertification.ID}, itemIDs)
}

func TestLogIncludesTheFieldsThatCarryOverIntoTheRange(t *testing.T) {
	manager, driver := createFleet(t)
	details := driver.BuildItem("logDayDetails", contract.LogDayDetails{Date: "2026-02-01", Trailer: new("T-88")})
	driver.RequireSync(details)

	assert.Equal(t, []uuid.UUID{details.ID}, listItemIDs(t, requestLog(manager, driver, "2026-03-01", "2026-03-03")))
}

func TestManagerReadsTheLogOfAFormerDriver(t *testing.T) {
	manager, driver := createFleet(t)
	event := driver.BuildStatusChange(contract.DutyStatusON, -day)
	driver.RequireSync(event)
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	assert.Equal(t, []uuid.UUID{event.ID}, listItemIDs(t, requestLog(manager, driver, yesterday, yesterday)))
}

func TestDriverCannotReadAnotherDriversLog(t *testing.T) {
	manager, driver := createFleet(t)

	requestLog(manager.CreateDriver(), driver, yesterday, yesterday).RequireError(http.StatusNotFound)
}

func TestInvalidLogRangeNamesItsField(t *testing.T) {
	manager, driver := createFleet(t)
	cases := map[string]struct{ from, to, expectedField string }{
		"impossible date": {"2026-02-30", yesterday, "from"},
		"reversed":        {yesterday, "2026-06-01", "to"},
		"367 days":        {"2025-01-01", "2026-01-02", "to"},
	}
	for name, dates := range cases {
		body := requestLog(manager, driver, dates.from, dates.to).RequireError(http.StatusBadRequest)

		assert.Equal(t, dates.expectedField, body.FieldErrors[0].Field, name)
	}
}
