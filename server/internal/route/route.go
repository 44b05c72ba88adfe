// Package route manages routes, arrivals and ETAs.
package route

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

const recentRouteCount = 20

// Service implements the route operations.
type Service struct {
	*platform.Dependencies
}

// ListOwn returns the driver's unfinished routes with their schedules, then the latest finished ones.
func (service Service) ListOwn(ctx context.Context, driver auth.Principal) ([]contract.Route, error) {
	db := service.DB.WithContext(ctx)
	openRoutes, err := loadOpenRoutes(db, driver)
	if err != nil {
		return nil, err
	}
	schedules, err := loadSchedules(db, driver, openRoutes, service.Now())
	if err != nil {
		return nil, err
	}
	var doneRoutes []Route
	err = selectRoutes(db, driver.FleetID).Where("driver_id = ? AND status = 'done'", driver.UserID).
		Order("starts_at DESC, id DESC").Limit(recentRouteCount).Find(&doneRoutes).Error
	if err != nil {
		return nil, fmt.Errorf("load finished routes of driver %s: %w", driver.UserID, err)
	}
	return lo.Map(append(openRoutes, doneRoutes...), func(route Route, _ int) contract.Route {
		return route.toContract(driver.Location, schedules[route.ID])
	}), nil
}

// List returns a page of the fleet's routes, without schedules.
func (service Service) List(ctx context.Context, manager auth.Principal, params contract.ListRoutesParams) (contract.RoutePage, error) {
	db := service.DB.WithContext(ctx)
	query := selectRoutes(db, manager.FleetID)
	if params.Done != nil {
		query = query.Where("(status = 'done') = ?", *params.Done)
	}
	if params.DriverID != nil {
		if _, err := auth.LoadVisibleUser(db, manager, *params.DriverID); err != nil {
			return contract.RoutePage{}, err
		}
		query = query.Where("driver_id = ?", *params.DriverID)
	}
	routes, nextCursor, err := database.FindPage(query, "starts_at", "id", params.Cursor,
		func(route Route) database.SortKey { return database.SortKey{Time: route.StartsAt, ID: route.ID} })
	items := lo.Map(routes, func(route Route, _ int) contract.Route { return route.toContract(manager.Location, nil) })
	return contract.RoutePage{Items: items, NextCursor: nextCursor}, err
}

// Get returns one of the fleet's routes, with its schedule unless it is done.
func (service Service) Get(ctx context.Context, manager auth.Principal, routeID uuid.UUID) (contract.Route, error) {
	db := service.DB.WithContext(ctx)
	var route Route
	if err := selectRoutes(db, manager.FleetID).Take(&route, "id = ?", routeID).Error; err != nil {
		return contract.Route{}, database.MapNotFound(err, "route", routeID)
	}
	driver, err := auth.LoadVisibleUser(db, manager, route.DriverID)
	if err != nil {
		return contract.Route{}, err
	}
	openRoutes, err := loadOpenRoutes(db, driver)
	if err != nil {
		return contract.Route{}, err
	}
	schedules, err := loadSchedules(db, driver, openRoutes, service.Now())
	return route.toContract(manager.Location, schedules[route.ID]), err
}
