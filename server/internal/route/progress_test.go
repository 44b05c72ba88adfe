package route_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
)

func TestStartMakesARouteActive(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)

	fleet.driver.RequireSync(fleet.driver.BuildItem("routeStart", contract.RouteStart{RouteID: route.ID}))

	assert.Equal(t, contract.RouteStatusActive, fleet.getRoute(route).Status)
}

func TestLastArrivalMakesARouteDone(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(elkCity, amarillo)

	fleet.driver.RequireSync(fleet.buildArrival(route, 2, true), fleet.buildArrival(route, 1, true))

	assert.Equal(t, contract.RouteStatusDone, fleet.getRoute(route).Status)
}

func TestUndoReopensAFinishedRoute(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	fleet.driver.RequireSync(fleet.buildArrival(route, 1, true))

	fleet.driver.RequireSync(fleet.buildArrival(route, 1, false))

	assert.Equal(t, contract.RouteStatusActive, fleet.getRoute(route).Status)
}

func TestOlderArrivalDoesNotOverwriteAnUndo(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	arrival := fleet.buildArrival(route, 1, true)
	fleet.driver.RequireSync(fleet.buildArrival(route, 1, false))

	fleet.driver.RequireSync(arrival)

	assert.Nil(t, fleet.getRoute(route).Stops[0].ArrivedAt)
}

func TestLateArrivalKeepsItsOwnTime(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	arrival := fleet.buildArrival(route, 1, true)
	fleet.server.AdvanceClock(5 * time.Hour)

	fleet.driver.RequireSync(arrival)

	assert.WithinDuration(t, arrival.OccurredAt, *fleet.getRoute(route).Stops[0].ArrivedAt, time.Millisecond)
}

func TestArrivalOnACancelledRouteIsAccepted(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	fleet.manager.Call(http.MethodDelete, "/routes/"+route.ID.String(), nil).RequireSuccess()

	response := fleet.driver.Sync(fleet.buildArrival(route, 1, true))

	assert.Nil(t, response.Results[0].Error)
}

func TestArrivalOnAnotherDriversRouteIsRejected(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)
	otherDriver := fleet.manager.CreateDriver()

	response := otherDriver.Sync(otherDriver.BuildItem("stopArrival", contract.StopArrival{RouteID: route.ID, Sequence: 1, Arrived: true}))

	require.NotNil(t, response.Results[0].Error)
	assert.Equal(t, "not_found", response.Results[0].Error.Code)
}

func TestArrivalPastTheLastStopIsRejected(t *testing.T) {
	fleet := createFixture(t)
	route := fleet.assignRoute(amarillo)

	response := fleet.driver.Sync(fleet.buildArrival(route, 2, true))

	require.NotNil(t, response.Results[0].Error)
	assert.Equal(t, "sequence", response.Results[0].Error.FieldErrors[0].Field)
}
