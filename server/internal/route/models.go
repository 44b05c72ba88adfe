package route

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// Route is an ordered list of stops assigned to one driver.
type Route struct {
	ID          uuid.UUID
	FleetID     uuid.UUID
	DriverID    uuid.UUID
	Name        string
	StartsAt    time.Time
	Status      contract.RouteStatus
	CancelledAt *time.Time
	CreatedAt   time.Time
	Stops       []Stop
	DriverName  string `gorm:"->"`
}

// Stop is one stop of a route. Sequence starts at 1.
type Stop struct {
	RouteID  uuid.UUID `gorm:"primaryKey"`
	Sequence int       `gorm:"primaryKey;autoIncrement:false"`
	Name     string
	Position
	DwellMinutes int
	ArrivedAt    *time.Time
}

// TableName implements gorm's Tabler.
func (Stop) TableName() string { return "route_stops" }

// selectRoutes selects a fleet's routes that are not cancelled, with their stops and driver names.
func selectRoutes(db *gorm.DB, fleetID uuid.UUID) *gorm.DB {
	return db.Model(&Route{}).
		Select("routes.*, (SELECT display_name FROM users WHERE users.id = routes.driver_id) AS driver_name").
		Preload("Stops", func(stops *gorm.DB) *gorm.DB { return stops.Order("sequence") }).
		Where("fleet_id = ? AND cancelled_at IS NULL", fleetID)
}

func buildStops(requests []contract.StopRequest) []Stop {
	return lo.Map(requests, func(request contract.StopRequest, index int) Stop {
		return Stop{
			Sequence:     index + 1,
			Name:         strings.TrimSpace(request.Name),
			Position:     Position{request.Lat, request.Lon},
			DwellMinutes: request.DwellMinutes,
		}
	})
}

func (route Route) toContract(location *time.Location, schedule *contract.RouteSchedule) contract.Route {
	return contract.Route{
		ID:         route.ID,
		DriverID:   route.DriverID,
		DriverName: route.DriverName,
		Name:       route.Name,
		Date:       hos.FormatLogDate(route.StartsAt, location),
		StartsAt:   route.StartsAt,
		Status:     route.Status,
		DistanceKm: estimateRouteKm(route.Stops),
		Schedule:   schedule,
		Stops: lo.Map(route.Stops, func(stop Stop, _ int) contract.RouteStop {
			return contract.RouteStop{
				Sequence: stop.Sequence, Name: stop.Name, Lat: stop.Lat, Lon: stop.Lon, DwellMinutes: stop.DwellMinutes, ArrivedAt: stop.ArrivedAt,
			}
		}),
	}
}
