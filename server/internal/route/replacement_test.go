package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func (fleet fixture) sendReplacement(route contract.Route, request contract.RouteRequest) testutil.Response {
	return fleet.manager.Call(http.MethodPost, "/routes/"+route.ID.String()+"/replacement", request)
}

func getLatestNoticeTitle(driver testutil.Client) string {
	return testutil.Decode[contract.InboxPage](driver.Call(http.MethodGet, "/notifications", nil)).Items[0].Title
}

func TestReplacementIsTheDriversOnlyRoute(t *testing.T) {
	fleet := createFixture(t)

	fleet.sendReplacement(fleet.assignRoute(tulsa), fleet.buildRequest(amarillo)).RequireSuccess()

	routes := listOwnRoutes(fleet.driver)
	require.Len(t, routes, 1)
	assert.Equal(t, "Amarillo", routes[0].Stops[0].Name)
}

func TestReplacementTellsTheDriverOfTheChange(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(tulsa)
	fleet.server.AdvanceClock(time.Minute)

	fleet.sendReplacement(route, fleet.buildRequest(amarillo)).RequireSuccess()

	assert.Equal(t, "Route changed", getLatestNoticeTitle(fleet.driver))
}

func TestReplacementForAnotherDriverTellsBoth(t *testing.T) {
	fleet := createFixture(t)
	route, otherDriver := fleet.assignRoute(tulsa), fleet.manager.CreateDriver()
	request := fleet.buildRequest(tulsa)
	request.DriverID = otherDriver.User.ID
	fleet.server.AdvanceClock(time.Minute)

	fleet.sendReplacement(route, request).RequireSuccess()

	assert.Equal(t, "Route canceled", getLatestNoticeTitle(fleet.driver))
	assert.Equal(t, "New route", getLatestNoticeTitle(otherDriver))
}

func TestReplacementRefusesAStartedRoute(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(tulsa, elkCity)
	fleet.driver.RequireSync(fleet.buildArrival(route, 1, true))

	response := fleet.sendReplacement(route, fleet.buildRequest(amarillo))

	assert.Equal(t, "route_started", response.RequireError(http.StatusConflict).Code)
	assert.Equal(t, contract.RouteStatusActive, fleet.getRoute(route).Status)
}

func TestInvalidReplacementKeepsTheOriginal(t *testing.T) {
	fleet := createFixture(t)
	route, request := fleet.assignRoute(tulsa), fleet.buildRequest(amarillo)
	request.StartsAt = request.StartsAt.AddDate(1, 0, 0)

	fleet.sendReplacement(route, request).RequireError(http.StatusBadRequest)

	assert.Equal(t, contract.RouteStatusAssigned, fleet.getRoute(route).Status)
}

func TestLateArrivalAtTheOriginalDoesNotMarkTheReplacement(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(tulsa)
	arrival := fleet.buildArrival(route, 1, true)
	replacement := testutil.Decode[contract.Route](fleet.sendReplacement(route, fleet.buildRequest(amarillo)))

	fleet.driver.RequireSync(arrival)

	assert.Nil(t, fleet.getRoute(replacement).Stops[0].ArrivedAt)
}

func TestRouteLimitRefusesAnAssignmentButNotAReplacement(t *testing.T) {
	fleet := createFixture(t)
	var route contract.Route
	for range 30 {
		route = fleet.assignRoute(tulsa)
	}

	assignment := fleet.manager.Call(http.MethodPost, "/routes", fleet.buildRequest(amarillo))
	replacement := fleet.sendReplacement(route, fleet.buildRequest(amarillo))

	assert.Equal(t, "too_many_routes", assignment.RequireError(http.StatusConflict).Code)
	assert.Equal(t, http.StatusOK, replacement.Status)
}
