// Package vehicle manages a fleet's vehicles.
package vehicle

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

// Service implements the vehicle operations.
type Service struct {
	*platform.Dependencies
}

// Vehicle is a truck. It is retired rather than deleted, because logs refer to it.
type Vehicle struct {
	ID           uuid.UUID
	FleetID      uuid.UUID
	UnitNo       string
	Plate        string
	OutOfService bool
	Retired      bool
}

func (vehicle Vehicle) toContract() contract.Vehicle {
	return contract.Vehicle{
		ID:           vehicle.ID,
		UnitNo:       vehicle.UnitNo,
		Plate:        vehicle.Plate,
		OutOfService: vehicle.OutOfService,
		Retired:      vehicle.Retired,
	}
}

// List returns the fleet's vehicles, with unit 99 before unit 100.
func (service Service) List(ctx context.Context, fleetID uuid.UUID) ([]contract.Vehicle, error) {
	var vehicles []Vehicle
	err := service.DB.WithContext(ctx).Order("retired, length(unit_no), lower(unit_no)").Find(&vehicles, "fleet_id = ?", fleetID).Error
	return lo.Map(vehicles, func(vehicle Vehicle, _ int) contract.Vehicle { return vehicle.toContract() }), err
}

// Create adds a vehicle.
func (service Service) Create(ctx context.Context, fleetID uuid.UUID, request contract.VehicleRequest) (contract.Vehicle, error) {
	vehicle := buildVehicle(fleetID, uuid.New(), request)
	err := service.DB.WithContext(ctx).Create(&vehicle).Error
	return service.finishSave(ctx, vehicle, err)
}

// Update edits, retires or restores a vehicle.
func (service Service) Update(ctx context.Context, fleetID, vehicleID uuid.UUID, request contract.VehicleRequest) (contract.Vehicle, error) {
	vehicle := buildVehicle(fleetID, vehicleID, request)
	result := service.DB.WithContext(ctx).Model(&vehicle).Clauses(clause.Returning{}).Where("fleet_id = ?", fleetID).
		Select("unit_no", "plate", "retired").Updates(&vehicle)
	if result.Error == nil && result.RowsAffected == 0 {
		return contract.Vehicle{}, apperror.NewNotFound("vehicle", vehicleID)
	}
	return service.finishSave(ctx, vehicle, result.Error)
}

func (service Service) finishSave(ctx context.Context, vehicle Vehicle, err error) (contract.Vehicle, error) {
	if err != nil {
		return contract.Vehicle{}, mapDuplicateUnit(err, vehicle.UnitNo)
	}
	service.Realtime.PublishChange(ctx, realtime.ToFleet(vehicle.FleetID), "Vehicles")
	return vehicle.toContract(), nil
}

// RequireInFleet fails unless the fleet has every vehicle in vehicleIDs.
func RequireInFleet(db *gorm.DB, fleetID uuid.UUID, vehicleIDs ...uuid.UUID) error {
	vehicleIDs = lo.Uniq(vehicleIDs)
	if len(vehicleIDs) == 0 {
		return nil
	}
	var foundCount int64
	if err := db.Model(&Vehicle{}).Where("fleet_id = ? AND id IN ?", fleetID, vehicleIDs).Count(&foundCount).Error; err != nil {
		return fmt.Errorf("count vehicles: %w", err)
	}
	if int(foundCount) != len(vehicleIDs) {
		return apperror.New(http.StatusNotFound, "unknown_vehicle", "vehicleId %v is not in the fleet", vehicleIDs)
	}
	return nil
}

func buildVehicle(fleetID, vehicleID uuid.UUID, request contract.VehicleRequest) Vehicle {
	return Vehicle{
		ID:      vehicleID,
		FleetID: fleetID,
		UnitNo:  strings.TrimSpace(request.UnitNo),
		Plate:   strings.ToUpper(strings.TrimSpace(request.Plate)),
		Retired: request.Retired,
	}
}

func mapDuplicateUnit(err error, unitNo string) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(http.StatusConflict, "unit_taken", "unitNo %q is in use", unitNo).WithField("unitNo", "unitTaken")
	}
	return err
}
