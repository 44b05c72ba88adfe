package route

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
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
	var route Route
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		route, err = insertRoute(tx, manager, request, service.Now())
		return err
	})
	if err != nil {
		return contract.Route{}, err
	}
	service.announceAssignment(ctx, route, assignedTitle)
	return route.toContract(manager.Location, nil), nil
}

// Replace cancels a route that is not started and assigns request instead. The stops are not updated
// in place, because an offline phone may already hold arrivals that refer to them by sequence.
func (service Service) Replace(ctx context.Context, manager auth.Principal, routeID uuid.UUID, request contract.RouteRequest) (contract.Route, error) {
	var original, replacement Route
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if original, err = cancelRoute(tx, manager.FleetID, routeID, service.Now()); err != nil {
			return err
		}
		if original.Status != contract.RouteStatusAssigned {
			return apperror.New(http.StatusConflict, "route_started", "route %s is %s and cannot be replaced", routeID, original.Status)
		}
		replacement, err = insertRoute(tx, manager, request, service.Now())
		return err
	})
	if err != nil {
		return contract.Route{}, err
	}
	if replacement.DriverID == original.DriverID {
		service.announceAssignment(ctx, replacement, changedTitle)
	} else {
		service.announceCancellation(ctx, original)
		service.announceAssignment(ctx, replacement, assignedTitle)
	}
	return replacement.toContract(manager.Location, nil), nil
}

// Cancel withdraws an unfinished route and tells its driver.
func (service Service) Cancel(ctx context.Context, fleetID, routeID uuid.UUID) error {
	var route Route
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if route, err = cancelRoute(tx, fleetID, routeID, service.Now()); err != nil {
			return err
		}
		if route.Status == contract.RouteStatusDone {
			return apperror.New(http.StatusConflict, "route_done", "route %s is done and cannot be cancelled", routeID)
		}
		return nil
	})
	if err == nil {
		service.announceCancellation(ctx, route)
	}
	return err
}

func insertRoute(tx *gorm.DB, manager auth.Principal, request contract.RouteRequest, now time.Time) (Route, error) {
	candidate, err := loadDraft(tx, manager, request, now)
	if err != nil {
		return Route{}, err
	}
	if openCount := len(candidate.openRoutes); openCount >= maximumOpenRouteCount {
		return Route{}, apperror.New(http.StatusConflict, "too_many_routes", "driver %s has %d unfinished routes", request.DriverID, openCount)
	}
	if err := tx.Create(&candidate.route).Error; err != nil {
		return Route{}, fmt.Errorf("create route: %w", err)
	}
	return candidate.route, nil
}

// cancelRoute returns the locked row, so that the caller can roll tx back if its status forbids the cancellation.
func cancelRoute(tx *gorm.DB, fleetID, routeID uuid.UUID, now time.Time) (Route, error) {
	var route Route
	update := tx.Model(&route).Clauses(clause.Returning{}).
		Where("fleet_id = ? AND id = ? AND cancelled_at IS NULL", fleetID, routeID).Update("cancelled_at", now)
	if update.Error != nil {
		return Route{}, fmt.Errorf("cancel route %s: %w", routeID, update.Error)
	}
	if update.RowsAffected == 0 {
		return Route{}, apperror.NewNotFound("route", routeID)
	}
	return route, nil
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
	route := Route{
		ID: uuid.New(), FleetID: manager.FleetID, DriverID: driver.UserID, DriverName: driver.DisplayName,
		Name: strings.TrimSpace(request.Name), StartsAt: request.StartsAt, Status: contract.RouteStatusAssigned, CreatedAt: now, Stops: stops,
	}
	return draft{route, driver, openRoutes}, nil
}
