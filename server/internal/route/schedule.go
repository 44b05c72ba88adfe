package route

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

// maximumPositionAge covers a weekend off duty, during which a phone reports no position.
const maximumPositionAge = 72 * time.Hour

// sighting is a position of the driver at a known time.
type sighting struct {
	Position
	OccurredAt time.Time
}

// loadOpenRoutes returns a driver's unfinished routes in driving order: active ones first, then by start time.
func loadOpenRoutes(db *gorm.DB, driver auth.Principal) ([]Route, error) {
	var routes []Route
	err := selectRoutes(db, driver.FleetID).Where("driver_id = ? AND status <> 'done'", driver.UserID).
		Order("status <> 'active', starts_at, id").Find(&routes).Error
	if err != nil {
		return nil, fmt.Errorf("load open routes of driver %s: %w", driver.UserID, err)
	}
	return routes, nil
}

// loadSchedules returns the schedule of each of routes by ID. routes is in driving order.
func loadSchedules(db *gorm.DB, driver auth.Principal, routes []Route, now time.Time) (map[uuid.UUID]*contract.RouteSchedule, error) {
	if len(routes) == 0 {
		return map[uuid.UUID]*contract.RouteSchedule{}, nil
	}
	hours, err := logbook.LoadHoursInput(db, driver, logbook.GetHistoryStart(now, driver.Location), now)
	if err != nil {
		return nil, err
	}
	var sightings []sighting
	err = db.Table("driver_positions").Select("lat, lon, occurred_at").
		Where("driver_id = ? AND occurred_at > ?", driver.UserID, now.Add(-maximumPositionAge)).
		Order("occurred_at DESC").Limit(1).Scan(&sightings).Error
	if err != nil {
		return nil, fmt.Errorf("load position of driver %s: %w", driver.UserID, err)
	}
	var latest *sighting
	if len(sightings) > 0 {
		latest = &sightings[0]
	}
	return buildSchedules(startPlan(hours, latest, routes), routes, now), nil
}

// startPlan starts from the later of the reported position and the latest arrival.
// A driver who is still at that stop first finishes the work there.
func startPlan(hours hos.Input, reported *sighting, routes []Route) *planner {
	plan := newPlanner(hours, nil)
	if reported != nil {
		plan.position = &reported.Position
	}
	stop := findLatestArrival(routes)
	if stop == nil {
		return plan
	}
	if reported == nil || reported.OccurredAt.Before(*stop.ArrivedAt) {
		plan.position = &stop.Position
	}
	if estimateRoadKm(*plan.position, stop.Position) < sameSiteKm {
		plan.addSegmentUntil(hos.OnDuty, stop.ArrivedAt.Unix()+int64(stop.DwellMinutes)*60)
	}
	return plan
}

func findLatestArrival(routes []Route) *Stop {
	var latest *Stop
	for _, route := range routes {
		for _, stop := range route.Stops {
			if stop.ArrivedAt != nil && (latest == nil || !stop.ArrivedAt.Before(*latest.ArrivedAt)) {
				latest = &stop
			}
		}
	}
	return latest
}

// buildSchedules plans the active routes one after another. Each assigned route follows them,
// independently of the other assigned routes, because the driver chooses which to start.
func buildSchedules(plan *planner, routes []Route, now time.Time) map[uuid.UUID]*contract.RouteSchedule {
	schedules := make(map[uuid.UUID]*contract.RouteSchedule, len(routes))
	for _, route := range routes {
		routePlan := plan
		if route.Status == contract.RouteStatusAssigned {
			routePlan = plan.clone()
			routePlan.addSegmentUntil(hos.OffDuty, route.StartsAt.Unix())
		}
		schedule := &contract.RouteSchedule{
			CalculatedAt: now, DepartsAt: routePlan.getTime(), HasOrigin: routePlan.position != nil, RoadFactor: roadFactor, SpeedKmh: speedKmh,
		}
		schedule.Entries = routePlan.planStops(route.Stops)
		schedules[route.ID] = schedule
	}
	return schedules
}
