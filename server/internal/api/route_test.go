package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func init() {
	buildStop := func() contract.StopRequest {
		return contract.StopRequest{Name: uuid.NewString(), Lat: 35.2, Lon: -101.8}
	}
	recordFactories["routeId"] = func(fleet fleetFixture) uuid.UUID {
		return testutil.Decode[contract.Route](fleet.manager.Call(http.MethodPost, "/routes", contract.RouteRequest{
			DriverID: fleet.driver.User.ID, Name: "Amarillo run", StartsAt: fleet.manager.Server.Now(), Stops: []contract.StopRequest{buildStop()},
		})).ID
	}
	recordFactories["savedStopId"] = func(fleet fleetFixture) uuid.UUID {
		return testutil.Decode[contract.SavedStop](fleet.manager.Call(http.MethodPost, "/saved-stops", buildStop())).ID
	}
}
