package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

var (
	tulsa     = contract.StopRequest{Name: "Tulsa", Lat: 36.154, Lon: -95.993, DwellMinutes: 15}
	elkCity   = contract.StopRequest{Name: "Elk City", Lat: 35.412, Lon: -99.404, DwellMinutes: 15}
	amarillo  = contract.StopRequest{Name: "Amarillo", Lat: 35.222, Lon: -101.831, DwellMinutes: 15}
	tucumcari = contract.StopRequest{Name: "Tucumcari", Lat: 35.172, Lon: -103.725, DwellMinutes: 15}
)

type fixture struct {
	t               *testing.T
	server          *testutil.Server
	manager, driver testutil.Client
}

func createFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	return fixture{t, server, manager, manager.CreateDriver()}
}

func (fleet fixture) buildRequest(stops ...contract.StopRequest) contract.RouteRequest {
	return contract.RouteRequest{DriverID: fleet.driver.User.ID, Name: "Load 4471", StartsAt: fleet.server.Now(), Stops: stops}
}

func (fleet fixture) assignRoute(stops ...contract.StopRequest) contract.Route {
	return testutil.Decode[contract.Route](fleet.manager.Call(http.MethodPost, "/routes", fleet.buildRequest(stops...)))
}

func (fleet fixture) previewRoute(request contract.RouteRequest) contract.RouteSchedule {
	return testutil.Decode[contract.RouteSchedule](fleet.manager.Call(http.MethodPost, "/route-previews", request))
}

func (fleet fixture) getRoute(route contract.Route) contract.Route {
	return testutil.Decode[contract.Route](fleet.manager.Call(http.MethodGet, "/routes/"+route.ID.String(), nil))
}

// buildArrival advances the clock first, so that each item is later than the one before.
func (fleet fixture) buildArrival(route contract.Route, sequence int, arrived bool) apiclient.SyncItem {
	fleet.server.AdvanceClock(time.Second)
	return fleet.driver.BuildItem("stopArrival", contract.StopArrival{RouteID: route.ID, Sequence: sequence, Arrived: arrived})
}

func listOwnRoutes(driver testutil.Client) []contract.Route {
	return testutil.Decode[[]contract.Route](driver.Call(http.MethodGet, "/me/routes", nil))
}

func listKinds(schedule contract.RouteSchedule) []contract.ScheduleEntryKind {
	return lo.Map(schedule.Entries, func(entry contract.ScheduleEntry, _ int) contract.ScheduleEntryKind { return entry.Kind })
}

func TestDriverListsAnAssignedRouteWithItsSchedule(t *testing.T) {
	fleet := createFixture(t)
	fleet.assignRoute(elkCity, amarillo)

	routes := listOwnRoutes(fleet.driver)

	require.Len(t, routes, 1)
	assert.Equal(t, contract.RouteStatusAssigned, routes[0].Status)
	// The great-circle distance is 221 km; times 1.2, at 88.5 km/h, it takes 180 minutes.
	entries := routes[0].Schedule.Entries
	assert.Equal(t, 180*time.Minute, entries[1].Start.Sub(entries[0].End))
}

func TestDriverDoesNotListAnotherDriversRoute(t *testing.T) {
	fleet := createFixture(t)
	fleet.assignRoute(amarillo)

	assert.Empty(t, listOwnRoutes(fleet.manager.CreateDriver()))
}

func TestPreviewIncludesTheBreakThatTheDriversLogRequires(t *testing.T) {
	fleet := createFixture(t)
	fleet.driver.RequireSync(fleet.driver.BuildStatusChange(contract.DutyStatusD, -7*time.Hour))

	schedule := fleet.previewRoute(fleet.buildRequest(elkCity, amarillo))

	assert.Equal(t, []contract.ScheduleEntryKind{"stop", "break", "stop"}, listKinds(schedule))
}

func TestPreviewStoresNothing(t *testing.T) {
	fleet := createFixture(t)

	fleet.previewRoute(fleet.buildRequest(amarillo))

	assert.Empty(t, listOwnRoutes(fleet.driver))
}

func TestScheduleWaitsForAFutureStart(t *testing.T) {
	fleet := createFixture(t)
	request := fleet.buildRequest(amarillo)
	request.StartsAt = request.StartsAt.Add(48 * time.Hour)

	schedule := fleet.previewRoute(request)

	assert.WithinDuration(t, request.StartsAt, schedule.Entries[0].Start, time.Second)
}

func TestScheduleStartsAtTheDriversLatestPosition(t *testing.T) {
	fleet := createFixture(t)
	require.NoError(t, fleet.server.DB.Exec("INSERT INTO driver_positions (driver_id, lat, lon, occurred_at) VALUES (?, ?, ?, ?)",
		fleet.driver.User.ID, elkCity.Lat, elkCity.Lon, fleet.server.Now()).Error)

	schedule := fleet.previewRoute(fleet.buildRequest(amarillo))

	assert.InDelta(t, 265, schedule.Entries[0].DistanceKm, 1)
}

func TestScheduleContinuesAfterTheWorkAtTheLatestArrival(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(elkCity, amarillo)
	arrival := fleet.buildArrival(route, 1, true)

	fleet.driver.RequireSync(arrival)

	entries := fleet.getRoute(route).Schedule.Entries
	require.Len(t, entries, 1)
	assert.WithinDuration(t, arrival.OccurredAt.Add((15+180)*time.Minute), entries[0].Start, time.Second)
}

func TestAssignRefusesInvalidRequests(t *testing.T) {
	fleet := createFixture(t)
	farFuture := fleet.buildRequest(amarillo)
	farFuture.StartsAt = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
	missingMinusSign := contract.StopRequest{Name: "Amarillo", Lat: 35.2, Lon: 101.8}
	requestsByField := map[string]contract.RouteRequest{
		"startsAt":    farFuture,
		"stops":       fleet.buildRequest(tulsa, missingMinusSign, tulsa),
		"stops.0.lat": fleet.buildRequest(contract.StopRequest{Name: "Amarillo", Lat: 91}),
	}

	for field, request := range requestsByField {
		body := fleet.manager.Call(http.MethodPost, "/routes", request).RequireError(http.StatusBadRequest)

		assert.Equal(t, field, body.FieldErrors[0].Field)
	}
}

func TestAssignHidesAnotherFleetsDriver(t *testing.T) {
	fleet := createFixture(t)

	response := fleet.server.CreateManager().Call(http.MethodPost, "/routes", fleet.buildRequest(amarillo))

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestCancelRemovesTheRouteFromTheDriversList(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)

	fleet.manager.Call(http.MethodDelete, "/routes/"+route.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listOwnRoutes(fleet.driver))
}

func TestCancelRefusesAFinishedRoute(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	fleet.driver.RequireSync(fleet.buildArrival(route, 1, true))

	response := fleet.manager.Call(http.MethodDelete, "/routes/"+route.ID.String(), nil)

	assert.Equal(t, "route_done", response.RequireError(http.StatusConflict).Code)
}

func TestListFiltersFinishedRoutes(t *testing.T) {
	fleet := createFixture(t)
	fleet.assignRoute(tulsa)
	finished := fleet.assignRoute(amarillo)
	fleet.driver.RequireSync(fleet.buildArrival(finished, 1, true))

	page := testutil.Decode[contract.RoutePage](fleet.manager.Call(http.MethodGet, "/routes?done=true", nil))

	require.Len(t, page.Items, 1)
	assert.Equal(t, finished.ID, page.Items[0].ID)
}

func TestSavedStopNamesAreUniqueInAnyCase(t *testing.T) {
	fleet := createFixture(t)
	fleet.manager.Call(http.MethodPost, "/saved-stops", tulsa).RequireSuccess()

	response := fleet.manager.Call(http.MethodPost, "/saved-stops", contract.StopRequest{Name: " TULSA"})

	assert.Equal(t, "stop_name_taken", response.RequireError(http.StatusConflict).Code)
}

func TestDeletedSavedStopLeavesTheList(t *testing.T) {
	fleet := createFixture(t)
	stop := testutil.Decode[contract.SavedStop](fleet.manager.Call(http.MethodPost, "/saved-stops", tulsa))

	fleet.manager.Call(http.MethodDelete, "/saved-stops/"+stop.ID.String(), nil).RequireSuccess()

	assert.Empty(t, testutil.Decode[[]contract.SavedStop](fleet.manager.Call(http.MethodGet, "/saved-stops", nil)))
}
