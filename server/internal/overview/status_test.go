package overview_test

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func createFleet(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	return manager, manager.CreateDriver()
}

func listStatuses(manager testutil.Client) []contract.DriverStatus {
	return testutil.Decode[[]contract.DriverStatus](manager.Call(http.MethodGet, "/fleet/driver-statuses", nil))
}

func TestANewDriverIsOffDutyWithFullClocks(t *testing.T) {
	manager, driver := createFleet(t)

	assert.Equal(t, []contract.DriverStatus{{
		DriverID: driver.User.ID, DisplayName: "Maya Reyes", Status: contract.DutyStatusOFF, LimitingClock: contract.HoursClockNameBreak,
		Remaining: contract.RemainingClocks{Break: 8 * 3600, Drive: 11 * 3600, Window: 14 * 3600, Cycle: 70 * 3600},
	}}, listStatuses(manager))
}

func TestClocksRunWhileThePhoneIsSilent(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, 0))

	manager.Server.AdvanceClock(7*time.Hour + 30*time.Minute)

	status := listStatuses(manager)[0]
	assert.Equal(t, contract.DutyStatusD, status.Status)
	assert.EqualValues(t, 30*60, status.Remaining.Break)
	assert.WithinDuration(t, testutil.StartTime, *status.LastContactAt, 0)
}

func TestAStatusOlderThanTheHistoryStaysInForce(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusSB, -20*24*time.Hour))

	assert.Equal(t, contract.DutyStatusSB, listStatuses(manager)[0].Status)
}

func TestStatusNamesTheLatestSelectedVehicle(t *testing.T) {
	manager, driver := createFleet(t)
	for _, unitNo := range []string{"108", "214"} {
		manager.Server.AdvanceClock(time.Minute)
		driver.RequireSync(driver.BuildItem("vehicleSelection", contract.VehicleSelection{VehicleID: new(manager.CreateVehicle(unitNo).ID)}))
	}

	assert.Equal(t, new("214"), listStatuses(manager)[0].UnitNo)
}

func TestPriorHoursCountTowardTheCycle(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildItem("priorHours", contract.PriorHours{Days: []contract.PriorDay{{Date: "2026-06-09", OnDutyMinutes: 600}}}))

	assert.EqualValues(t, 60*3600, listStatuses(manager)[0].Remaining.Cycle)
}

func TestARestingDriverWithNoTimeLeftIsReadyAfterTenHours(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -13*time.Hour), driver.BuildStatusChange(contract.DutyStatusOFF, -2*time.Hour))

	assert.WithinDuration(t, testutil.StartTime.Add(8*time.Hour), *listStatuses(manager)[0].ReadyAt, 0)
}

func TestReadyTimeIncludesAWindowThatClosesDuringTheBreak(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(
		driver.BuildStatusChange(contract.DutyStatusON, -13*time.Hour-50*time.Minute),
		driver.BuildStatusChange(contract.DutyStatusD, -8*time.Hour),
		driver.BuildStatusChange(contract.DutyStatusOFF, 0),
	)

	assert.WithinDuration(t, testutil.StartTime.Add(10*time.Hour), *listStatuses(manager)[0].ReadyAt, 0)
}

func TestStatusesOmitADeactivatedDriver(t *testing.T) {
	manager, driver := createFleet(t)

	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	assert.Empty(t, listStatuses(manager))
}

func insertDrivingDrivers(t *testing.T, manager testutil.Client, driverCount int) {
	require.NoError(t, manager.Server.DB.Exec(`
		WITH drivers AS (
			INSERT INTO users (id, fleet_id, role, display_name, email, password_hash, licence_no, locale, token_version, created_at)
			SELECT gen_random_uuid(), @fleet, 'driver', 'Driver ' || number, gen_random_uuid() || '.example', '', '', 'en', 0, @start
			FROM generate_series(1, @count) number RETURNING id)
		INSERT INTO duty_events (driver_id, id, version, device_id, occurred_at, status, start_at, origin)
		SELECT id, gen_random_uuid(), 1, 'device-1', @start, 'D', @start, 'driver' FROM drivers`,
		map[string]any{"fleet": manager.Fleet.ID, "count": driverCount, "start": testutil.StartTime.Add(-12 * time.Hour)}).Error)
}

func TestQueryCountIsTheSameFor50And500Drivers(t *testing.T) {
	for _, path := range []string{"/fleet/driver-statuses", "/fleet/today"} {
		t.Run(path, func(t *testing.T) {
			manager := testutil.NewServer(t).CreateManager()
			var queryCount atomic.Int64
			countQuery := func(*gorm.DB) { queryCount.Add(1) }
			require.NoError(t, manager.Server.DB.Callback().Query().Register("test:count", countQuery))
			require.NoError(t, manager.Server.DB.Callback().Row().Register("test:count", countQuery))
			insertDrivingDrivers(t, manager, 50)
			manager.Call(http.MethodGet, path, nil).RequireSuccess()
			smallFleetQueryCount := queryCount.Swap(0)
			insertDrivingDrivers(t, manager, 450)

			manager.Call(http.MethodGet, path, nil).RequireSuccess()

			assert.Positive(t, smallFleetQueryCount)
			assert.Equal(t, smallFleetQueryCount, queryCount.Load())
			assert.Len(t, listStatuses(manager), 500)
		})
	}
}
