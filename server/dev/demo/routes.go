package demo

import (
	"net/http"
	"time"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

var (
	tulsaYard       = contract.StopRequest{Name: "Tulsa yard", Lat: 36.1063, Lon: -96.0301, DwellMinutes: 30}
	elkCityFuel     = contract.StopRequest{Name: "Elk City fuel stop", Lat: 35.3908, Lon: -99.4043, DwellMinutes: 40}
	amarilloDepot   = contract.StopRequest{Name: "Amarillo DC", Lat: 35.1921, Lon: -101.7429, DwellMinutes: 20}
	tucumcariFeed   = contract.StopRequest{Name: "Tucumcari Feed & Supply", Lat: 35.1717, Lon: -103.7012, DwellMinutes: 20}
	albuquerqueDock = contract.StopRequest{Name: "Albuquerque cross-dock", Lat: 35.0844, Lon: -106.7205, DwellMinutes: 60}
	lubbockMill     = contract.StopRequest{Name: "Lubbock cotton mill", Lat: 33.5592, Lon: -101.8213, DwellMinutes: 45}
	oklahomaStorage = contract.StopRequest{Name: "Oklahoma City cold storage", Lat: 35.4521, Lon: -97.6012, DwellMinutes: 45}
	wichitaPlant    = contract.StopRequest{Name: "Wichita parts plant", Lat: 37.6298, Lon: -97.2861, DwellMinutes: 45}
)

func (seed *seeder) seedRoutes() {
	for _, stop := range []contract.StopRequest{
		tulsaYard, elkCityFuel, amarilloDepot, tucumcariFeed, albuquerqueDock, lubbockMill, oklahomaStorage, wichitaPlant,
	} {
		seed.call(seed.manager, http.MethodPost, "/saved-stops", stop, nil)
	}
	if seed.err != nil {
		return
	}
	maya, dev, luis := seed.drivers[0], seed.drivers[1], seed.drivers[2]
	const day = 24 * time.Hour
	seed.seedRoute(maya, "Load 4409 to Amarillo", -2*day-maya.shiftElapsed,
		[]contract.StopRequest{tulsaYard, oklahomaStorage, amarilloDepot}, 0, 140*time.Minute, 465*time.Minute)
	seed.seedRoute(maya, "Load 4471 to Albuquerque", -maya.shiftElapsed,
		[]contract.StopRequest{tulsaYard, elkCityFuel, amarilloDepot, tucumcariFeed, albuquerqueDock}, 0, 270*time.Minute)
	seed.seedRoute(maya, "Backhaul to Tulsa", 2*day, []contract.StopRequest{albuquerqueDock, lubbockMill, oklahomaStorage, tulsaYard})
	seed.seedRoute(dev, "Load 4468 to Tucumcari", -dev.shiftElapsed,
		[]contract.StopRequest{tulsaYard, elkCityFuel, amarilloDepot, tucumcariFeed}, 0, 270*time.Minute, 462*time.Minute)
	seed.seedRoute(luis, "Wichita loop", -luis.shiftElapsed, []contract.StopRequest{tulsaYard, wichitaPlant, oklahomaStorage, tulsaYard}, 0)
}

// seedRoute assigns a route that starts at startOffset from now. arrivalOffsets are from that start, one for each reached stop.
func (seed *seeder) seedRoute(member *driver, name string, startOffset time.Duration, stops []contract.StopRequest, arrivalOffsets ...time.Duration) {
	start := seed.now.Truncate(time.Minute).Add(startOffset)
	var route contract.Route
	seed.runAt(seed.now.Add(min(0, startOffset)-time.Hour), func() {
		request := contract.RouteRequest{DriverID: member.session.User.ID, Name: name, StartsAt: start, Stops: stops}
		seed.call(seed.manager, http.MethodPost, "/routes", request, &route)
	})
	for index, offset := range arrivalOffsets {
		seed.runAt(start.Add(offset), func() {
			arrival := contract.StopArrival{RouteID: route.ID, Sequence: index + 1, Arrived: true}
			seed.sync(member.session, apiclient.BuildSyncItem(member.session.User, "stopArrival", seed.clock.Now(), arrival))
		})
	}
}
