// Package dvir stores vehicle inspections and their defects.
package dvir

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
	"dutyline/server/internal/vehicle"
)

// Service implements the inspection and defect operations.
type Service struct {
	*platform.Dependencies
}

// Dvir is a signed driver vehicle inspection report. Every item without a Defect has passed.
type Dvir struct {
	ID                    uuid.UUID
	FleetID               uuid.UUID
	DriverID              uuid.UUID
	VehicleID             uuid.UUID
	Version               int64
	Type                  contract.DvirType
	OdometerKm            int
	Unsafe                bool
	SignatureFileID       uuid.UUID
	AcknowledgedDefectIDs []uuid.UUID `gorm:"column:acknowledged_defect_ids;serializer:json"`
	SignedAt              time.Time

	DriverName string `gorm:"->"`
	UnitNo     string `gorm:"->"`
}

// List returns a page of the reports that caller may read, newest first.
func (service Service) List(ctx context.Context, caller auth.Principal, params contract.ListDvirsParams) (contract.DvirPage, error) {
	db := service.DB.WithContext(ctx)
	query := selectVisibleDvirs(db, caller)
	if params.DriverID != nil {
		if _, err := auth.LoadVisibleUser(db, caller, *params.DriverID); err != nil {
			return contract.DvirPage{}, err
		}
		query = query.Where("dvirs.driver_id = ?", *params.DriverID)
	}
	if params.VehicleID != nil {
		if err := vehicle.RequireInFleet(db, caller.FleetID, *params.VehicleID); err != nil {
			return contract.DvirPage{}, err
		}
		query = query.Where("dvirs.vehicle_id = ?", *params.VehicleID)
	}
	dvirs, nextCursor, err := database.FindPage(query, "dvirs.signed_at", "dvirs.id", params.Cursor,
		func(dvir Dvir) database.SortKey { return database.SortKey{Time: dvir.SignedAt, ID: dvir.ID} })
	if err != nil {
		return contract.DvirPage{}, err
	}
	items, err := loadWithDefects(db, dvirs)
	return contract.DvirPage{Items: items, NextCursor: nextCursor}, err
}

// Get returns one report that caller may read.
func (service Service) Get(ctx context.Context, caller auth.Principal, dvirID uuid.UUID) (contract.Dvir, error) {
	db := service.DB.WithContext(ctx)
	var dvir Dvir
	if err := selectVisibleDvirs(db, caller).Take(&dvir, "dvirs.id = ?", dvirID).Error; err != nil {
		return contract.Dvir{}, database.MapNotFound(err, "dvir", dvirID)
	}
	items, err := loadWithDefects(db, []Dvir{dvir})
	return lo.FirstOrEmpty(items), err
}

func selectVisibleDvirs(db *gorm.DB, caller auth.Principal) *gorm.DB {
	query := db.Model(&Dvir{}).Select("dvirs.*, users.display_name AS driver_name, vehicles.unit_no").
		Joins("JOIN users ON users.id = dvirs.driver_id").
		Joins("JOIN vehicles ON vehicles.id = dvirs.vehicle_id").
		Where("dvirs.fleet_id = ?", caller.FleetID)
	if caller.IsManager() {
		return query
	}
	return query.Where("dvirs.driver_id = ?", caller.UserID)
}

func loadWithDefects(db *gorm.DB, dvirs []Dvir) ([]contract.Dvir, error) {
	dvirIDs := lo.Map(dvirs, func(dvir Dvir, _ int) uuid.UUID { return dvir.ID })
	var defects []Defect
	if err := selectDefects(db).Order("defects.unsafe DESC, defects.code").Find(&defects, "defects.dvir_id IN ?", dvirIDs).Error; err != nil {
		return nil, fmt.Errorf("load defects of %d reports: %w", len(dvirs), err)
	}
	defectsByDvirID := lo.GroupBy(defects, func(defect Defect) uuid.UUID { return *defect.DvirID })
	return lo.Map(dvirs, func(dvir Dvir, _ int) contract.Dvir {
		return contract.Dvir{
			ID: dvir.ID, DriverID: dvir.DriverID, DriverName: dvir.DriverName, VehicleID: dvir.VehicleID, UnitNo: dvir.UnitNo,
			Type: dvir.Type, OdometerKm: dvir.OdometerKm, Unsafe: dvir.Unsafe, SignatureFileID: dvir.SignatureFileID,
			SignedAt: dvir.SignedAt, AcknowledgedDefectIds: dvir.AcknowledgedDefectIDs, Defects: convertDefects(defectsByDvirID[dvir.ID]),
		}
	}), nil
}
