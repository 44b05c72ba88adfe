// Package overview derives a manager's view of the fleet. Its number of queries does not depend on the fleet's size.
package overview

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/platform"
)

// Service implements the overview operations.
type Service struct {
	*platform.Dependencies
}

// ListDriverStatuses returns the live status of the active drivers in the manager's fleet, by name.
func (service Service) ListDriverStatuses(ctx context.Context, manager auth.Principal) ([]contract.DriverStatus, error) {
	now := service.Now()
	drivers, err := loadDrivers(service.DB.WithContext(ctx), manager, now)
	return lo.Map(drivers, func(driver driverRecords, _ int) contract.DriverStatus { return driver.calculateStatus(now) }), err
}

// GetFleetToday returns the drivers' statuses, and what needs attention in order of urgency.
func (service Service) GetFleetToday(ctx context.Context, manager auth.Principal) (contract.FleetToday, error) {
	db, now := service.DB.WithContext(ctx), service.Now()
	drivers, err := loadDrivers(db, manager, now)
	if err != nil {
		return contract.FleetToday{}, err
	}
	storedItems, err := loadAttentionItems(db, manager, now)
	if err != nil {
		return contract.FleetToday{}, err
	}
	statuses := lo.Map(drivers, func(driver driverRecords, _ int) contract.DriverStatus { return driver.calculateStatus(now) })
	items := slices.Concat(storedItems, listNearLimitItems(statuses), listDrivingEditItems(drivers, now), listUnsignedLogItems(statuses))
	setup, err := loadSetup(db, manager.FleetID)
	return contract.FleetToday{Drivers: statuses, AttentionItems: orderByUrgency(items), Setup: setup}, err
}

func loadSetup(db *gorm.DB, fleetID uuid.UUID) (contract.FleetSetup, error) {
	var setup contract.FleetSetup
	err := db.Raw(`SELECT
		EXISTS (SELECT FROM vehicles WHERE fleet_id = @fleet) AS has_vehicles,
		EXISTS (SELECT FROM users WHERE fleet_id = @fleet AND role = 'driver') AS has_drivers,
		EXISTS (SELECT FROM users WHERE fleet_id = @fleet AND (
			EXISTS (SELECT FROM tasks WHERE driver_id = users.id) OR
			EXISTS (SELECT FROM routes WHERE driver_id = users.id) OR
			EXISTS (SELECT FROM training_assignments WHERE driver_id = users.id))) AS has_assignments`,
		map[string]any{"fleet": fleetID}).Scan(&setup).Error
	if err != nil {
		return setup, fmt.Errorf("load setup of fleet %s: %w", fleetID, err)
	}
	return setup, nil
}
