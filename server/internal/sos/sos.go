// Package sos stores emergency flags and alerts managers.
package sos

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

// Service implements the SOS operations.
type Service struct {
	*platform.Dependencies
}

// Flag is an emergency that a driver raised. selectFlags fills the read-only fields.
type Flag struct {
	ID             uuid.UUID
	FleetID        uuid.UUID
	DriverID       uuid.UUID
	VehicleID      *uuid.UUID
	Lat            *float64
	Lon            *float64
	LocationName   *string
	Status         contract.SosStatus
	OccurredAt     time.Time
	ReceivedAt     time.Time
	AcknowledgedBy *uuid.UUID
	AcknowledgedAt *time.Time
	// NextEmailAt is nil once the flag is closed or its reminders are over.
	NextEmailAt *time.Time

	DriverName         string  `gorm:"->"`
	UnitNo             *string `gorm:"->"`
	AcknowledgedByName *string `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Flag) TableName() string { return "sos_flags" }

func (flag Flag) toContract() contract.SosFlag {
	return contract.SosFlag{
		ID: flag.ID, DriverID: flag.DriverID, DriverName: flag.DriverName, UnitNo: flag.UnitNo,
		Lat: flag.Lat, Lon: flag.Lon, LocationName: flag.LocationName, Status: flag.Status,
		OccurredAt: flag.OccurredAt, ReceivedAt: flag.ReceivedAt,
		AcknowledgedBy: flag.AcknowledgedBy, AcknowledgedByName: flag.AcknowledgedByName, AcknowledgedAt: flag.AcknowledgedAt,
	}
}

func convertFlags(flags []Flag) []contract.SosFlag {
	return lo.Map(flags, func(flag Flag, _ int) contract.SosFlag { return flag.toContract() })
}

func selectFlags(db *gorm.DB, fleetID uuid.UUID) *gorm.DB {
	return db.Model(&Flag{}).
		Select("sos_flags.*, drivers.display_name AS driver_name, unit_no, managers.display_name AS acknowledged_by_name").
		Joins("JOIN users drivers ON drivers.id = driver_id").
		Joins("LEFT JOIN vehicles ON vehicles.id = vehicle_id").
		Joins("LEFT JOIN users managers ON managers.id = acknowledged_by").
		Where("sos_flags.fleet_id = ?", fleetID)
}

func loadFlag(db *gorm.DB, fleetID, sosID uuid.UUID) (Flag, error) {
	var flag Flag
	err := selectFlags(db, fleetID).Where("sos_flags.id = ?", sosID).Take(&flag).Error
	return flag, database.MapNotFound(err, "SOS flag", sosID)
}

// List returns a page of the fleet's flags or, for a driver, of their own.
func (service Service) List(ctx context.Context, caller auth.Principal, cursor *string) (contract.SosFlagPage, error) {
	query := selectFlags(service.DB.WithContext(ctx), caller.FleetID)
	if !caller.IsManager() {
		query = query.Where("driver_id = ?", caller.UserID)
	}
	flags, nextCursor, err := database.FindPage(query, "occurred_at", "sos_flags.id", cursor,
		func(flag Flag) database.SortKey { return database.SortKey{Time: flag.OccurredAt, ID: flag.ID} })
	return contract.SosFlagPage{Items: convertFlags(flags), NextCursor: nextCursor}, err
}

// ListOpen returns the flags that wait for a manager, oldest first.
func (service Service) ListOpen(ctx context.Context, fleetID uuid.UUID) ([]contract.SosFlag, error) {
	var flags []Flag
	err := selectFlags(service.DB.WithContext(ctx), fleetID).Where("status = 'sent'").Order("occurred_at, sos_flags.id").Find(&flags).Error
	return convertFlags(flags), err
}

// Acknowledge closes an open flag. A flag that is already closed is returned unchanged.
func (service Service) Acknowledge(ctx context.Context, manager auth.Principal, sosID uuid.UUID) (contract.SosFlag, error) {
	db := service.DB.WithContext(ctx)
	result := db.Model(&Flag{}).Where("fleet_id = ? AND id = ? AND status = 'sent'", manager.FleetID, sosID).Updates(map[string]any{
		"status": contract.SosStatusAcknowledged, "acknowledged_by": manager.UserID, "acknowledged_at": service.Now(), "next_email_at": nil,
	})
	if result.Error != nil {
		return contract.SosFlag{}, fmt.Errorf("acknowledge SOS flag %s: %w", sosID, result.Error)
	}
	flag, err := loadFlag(db, manager.FleetID, sosID)
	if err == nil && result.RowsAffected > 0 {
		service.announceAcknowledgement(ctx, flag, manager)
	}
	return flag.toContract(), err
}
