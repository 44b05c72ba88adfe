package route

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

// SavedStop is a location that a fleet reuses. A route holds a copy of it.
type SavedStop struct {
	ID      uuid.UUID
	FleetID uuid.UUID
	Name    string
	Position
	DwellMinutes int
}

func (stop SavedStop) toContract() contract.SavedStop {
	return contract.SavedStop{ID: stop.ID, Name: stop.Name, Lat: stop.Lat, Lon: stop.Lon, DwellMinutes: stop.DwellMinutes}
}

// ListSavedStops returns the fleet's saved stops by name.
func (service Service) ListSavedStops(ctx context.Context, fleetID uuid.UUID) ([]contract.SavedStop, error) {
	var stops []SavedStop
	err := service.DB.WithContext(ctx).Order("lower(name)").Find(&stops, "fleet_id = ?", fleetID).Error
	return lo.Map(stops, func(stop SavedStop, _ int) contract.SavedStop { return stop.toContract() }), err
}

// CreateSavedStop saves a stop under a name that is unique in the fleet.
func (service Service) CreateSavedStop(ctx context.Context, fleetID uuid.UUID, request contract.StopRequest) (contract.SavedStop, error) {
	stop := SavedStop{
		ID: uuid.New(), FleetID: fleetID, Name: strings.TrimSpace(request.Name),
		Position: Position{request.Lat, request.Lon}, DwellMinutes: request.DwellMinutes,
	}
	err := service.DB.WithContext(ctx).Create(&stop).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return contract.SavedStop{}, apperror.New(http.StatusConflict, "stop_name_taken", "name %q is in use", stop.Name).WithField("name", "stopNameTaken")
	}
	if err != nil {
		return contract.SavedStop{}, fmt.Errorf("create saved stop: %w", err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Routes")
	return stop.toContract(), nil
}

// DeleteSavedStop deletes one of the fleet's saved stops.
func (service Service) DeleteSavedStop(ctx context.Context, fleetID, savedStopID uuid.UUID) error {
	deletion := service.DB.WithContext(ctx).Delete(&SavedStop{}, "fleet_id = ? AND id = ?", fleetID, savedStopID)
	if deletion.Error != nil {
		return fmt.Errorf("delete saved stop %s: %w", savedStopID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return apperror.NewNotFound("saved stop", savedStopID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Routes")
	return nil
}
