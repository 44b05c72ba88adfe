package tracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const logDate = "2026-06-10"

func createDriver(t *testing.T) testutil.Client {
	return testutil.NewServer(t).CreateManager().CreateDriver()
}

func buildDistance(driver testutil.Client, deviceID string, distanceKm float64) apiclient.SyncItem {
	item := driver.BuildItem("distance", contract.DailyDistance{Date: logDate, DistanceKm: distanceKm})
	item.DeviceID = deviceID
	return item
}

func sumDistanceKm(t *testing.T, driver testutil.Client) float64 {
	var distanceKm float64
	query := "SELECT sum(distance_km) FROM daily_distances WHERE driver_id = ? AND date = ?"
	require.NoError(t, driver.Server.DB.Raw(query, driver.User.ID, logDate).Scan(&distanceKm).Error)
	return distanceKm
}

func reportLatitude(driver testutil.Client, lat float64, offset time.Duration) testutil.Response {
	report := contract.PositionReport{Lat: lat, Lon: -99.475, OccurredAt: driver.Server.Now().Add(offset)}
	return driver.Call(http.MethodPut, "/me/position", report)
}

func listStoredLatitudes(t *testing.T, driver testutil.Client) []float64 {
	var latitudes []float64
	query := "SELECT lat FROM driver_positions WHERE driver_id = ?"
	require.NoError(t, driver.Server.DB.Raw(query, driver.User.ID).Scan(&latitudes).Error)
	return latitudes
}

func TestGreatestTotalOfOnePhoneHolds(t *testing.T) {
	driver := createDriver(t)

	driver.RequireSync(buildDistance(driver, "phone-1", 120.5))
	driver.RequireSync(buildDistance(driver, "phone-1", 80))

	assert.InDelta(t, 120.5, sumDistanceKm(t, driver), 0.001)
}

func TestTotalsOfTwoPhonesAddUp(t *testing.T) {
	driver := createDriver(t)

	driver.RequireSync(buildDistance(driver, "phone-1", 120), buildDistance(driver, "phone-2", 30))

	assert.InDelta(t, 150, sumDistanceKm(t, driver), 0.001)
}

func TestDistanceReachesAnotherPhone(t *testing.T) {
	driver := createDriver(t)
	driver.RequireSync(buildDistance(driver, "phone-1", 120))

	assert.Len(t, driver.Sync().Records, 1)
}

func TestDistanceOnAnImpossibleDateIsRejected(t *testing.T) {
	driver := createDriver(t)

	results := driver.Sync(driver.BuildItem("distance", contract.DailyDistance{Date: "2026-02-31", DistanceKm: 1})).Results

	require.NotNil(t, results[0].Error)
	assert.Equal(t, "payload.date", results[0].Error.FieldErrors[0].Field)
}

func TestNewerPositionReplacesTheStoredOne(t *testing.T) {
	driver := createDriver(t)
	reportLatitude(driver, 35, -time.Hour).RequireSuccess()

	reportLatitude(driver, 36, 0).RequireSuccess()

	assert.Equal(t, []float64{36}, listStoredLatitudes(t, driver))
}

func TestOlderPositionIsIgnored(t *testing.T) {
	driver := createDriver(t)
	reportLatitude(driver, 36, 0).RequireSuccess()

	reportLatitude(driver, 35, -time.Hour).RequireSuccess()

	assert.Equal(t, []float64{36}, listStoredLatitudes(t, driver))
}

func TestFuturePositionDoesNotBlockLaterOnes(t *testing.T) {
	driver := createDriver(t)
	reportLatitude(driver, 35, 48*time.Hour).RequireSuccess()

	reportLatitude(driver, 36, 0).RequireSuccess()

	assert.Equal(t, []float64{36}, listStoredLatitudes(t, driver))
}

func TestLatitudeOutOfRangeIsRefused(t *testing.T) {
	response := reportLatitude(createDriver(t), 91, 0)

	assert.Equal(t, "lat", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}
