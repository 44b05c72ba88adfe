package route

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

// These limits bound the work of calculating one driver's schedules.
const (
	maximumRouteKm        = 16_000
	maximumOpenRouteCount = 30
	maximumStartDelay     = 60 * 24 * time.Hour
	maximumStartAge       = 24 * time.Hour
)

// draft is a validated route that is not stored yet.
type draft struct {
	route      Route
	driver     auth.Principal
	openRoutes []Route
}

// Preview returns the schedule that Assign would give the route.
func (service Service) Preview(ctx context.Context, manager auth.Principal, request contract.RouteRequest) (contract.RouteSchedule, error) {
	db, now := service.DB.WithContext(ctx), service.Now()
	candidate, err := loadDraft(db, manager, request, now)
	if err != nil {
		return contract.RouteSchedule{}, err
	}
	schedules, err := loadSchedules(db, candidate.driver, append(candidate.openRoutes, candidate.route), now)
	if err != nil {
		return contract.RouteSchedule{}, err
	}
	return *schedules[candidate.route.ID], nil
}

// Assign stores a route and tells its driver.
func (service Service) Assign(ctx context.Context, manager auth.Principal, request contract.RouteRequest) (contract.Route, error) {
	db := service.DB.WithContext(ctx)
	candidate, err := loadDraft(db, manager, request, service.Now())
	if err != nil {
		return contract.Route{}, err
	}
	route := candidate.route
	if err := db.Transaction(func(tx *gorm.DB) error { return tx.Create(&route).Error }); err != nil {
		return contract.Route{}, fmt.Errorf("create route: %w", err)
	}
	service.publishChange(ctx, route)
	notice := buildNotice(notification.Text{En: "New route", Es: "Nueva ruta"}, route)
	notice.Screen, notice.Params = "RouteDetail", map[string]string{"routeId": route.ID.String()}
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notice, route.DriverID)
	return route.toContract(manager.Location, nil), nil
}

// Cancel withdraws an unfinished route and tells its driver.
func (service Service) Cancel(ctx context.Context, fleetID, routeID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	var route Route
	if err := db.Take(&route, "fleet_id = ? AND id = ? AND cancelled_at IS NULL", fleetID, routeID).Error; err != nil {
		return database.MapNotFound(err, "route", routeID)
	}
	update := db.Model(&route).Where("status <> 'done'").Update("cancelled_at", service.Now())
	if update.Error != nil {
		return fmt.Errorf("cancel route %s: %w", routeID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.New(http.StatusConflict, "route_done", "route %s is done and cannot be cancelled", routeID)
	}
	service.publishChange(ctx, route)
	notice := buildNotice(notification.Text{En: "Route canceled", Es: "Ruta cancelada"}, route)
	notice.Screen = "Routes"
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notice, route.DriverID)
	return nil
}

func loadDraft(db *gorm.DB, manager auth.Principal, request contract.RouteRequest, now time.Time) (draft, error) {
	stops := buildStops(request.Stops)
	if distanceKm := estimateRouteKm(stops); distanceKm > maximumRouteKm {
		return draft{}, apperror.New(http.StatusBadRequest, "route_too_long", "stops span %.0f km; the maximum is %d km", distanceKm, maximumRouteKm).
			WithField("stops", "maximum")
	}
	if request.StartsAt.Before(now.Add(-maximumStartAge)) || request.StartsAt.After(now.Add(maximumStartDelay)) {
		return draft{}, apperror.New(http.StatusBadRequest, "route_start_out_of_range", "startsAt %s is more than %s ago or %s ahead",
			request.StartsAt, maximumStartAge, maximumStartDelay).WithField("startsAt", "range")
	}
	if err := account.RequireActiveDrivers(db, manager.FleetID, request.DriverID); err != nil {
		return draft{}, err
	}
	driver, err := auth.LoadVisibleUser(db, manager, request.DriverID)
	if err != nil {
		return draft{}, err
	}
	openRoutes, err := loadOpenRoutes(db, driver)
	if err != nil {
		return draft{}, err
	}
	if len(openRoutes) >= maximumOpenRouteCount {
		return draft{}, apperror.New(http.StatusConflict, "too_many_routes", "driver %s has %d unfinished routes", driver.UserID, len(openRoutes))
	}
	route := Route{
		ID: uuid.New(), FleetID: manager.FleetID, DriverID: driver.UserID, DriverName: driver.DisplayName,
		Name: strings.TrimSpace(request.Name), StartsAt: request.StartsAt, Status: contract.RouteStatusAssigned, CreatedAt: now, Stops: stops,
	}
	return draft{route, driver, openRoutes}, nil
}

func (service Service) publishChange(ctx context.Context, route Route) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(route.FleetID, route.DriverID), "Routes")
}

func buildNotice(title notification.Text, route Route) notification.Notice {
	return notification.Notice{Category: "work", Title: title, Body: notification.Text{En: route.Name, Es: route.Name}}
}
