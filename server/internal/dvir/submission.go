package dvir

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/vehicle"
)

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{logbook.NewRecordHandler("dvir", service.storeReport)}
}

func (service Service) storeReport(batch *datasync.Batch, item datasync.Item, report contract.DvirReport) error {
	tx, caller := batch.Tx, batch.Caller
	if err := validateItems(report.Items); err != nil {
		return err
	}
	if err := vehicle.RequireInFleet(tx, caller.FleetID, report.VehicleID); err != nil {
		return err
	}
	dvir := Dvir{
		ID: item.ID, FleetID: caller.FleetID, DriverID: caller.UserID, DriverName: caller.DisplayName, VehicleID: report.VehicleID,
		Version: batch.Version, Type: report.Type, OdometerKm: report.OdometerKm, SignatureFileID: report.SignatureFileID,
		AcknowledgedDefectIDs: report.AcknowledgedDefectIds, SignedAt: item.OccurredAt,
	}
	defects := buildDefects(dvir, report.Items)
	dvir.Unsafe = slices.ContainsFunc(defects, func(defect Defect) bool { return defect.Unsafe })
	if err := insertReport(tx, dvir, defects); err != nil {
		return err
	}
	if err := markDefectsReviewed(tx, dvir, lo.FromPtr(report.OpenDefectIds)); err != nil {
		return err
	}
	inspectedVehicle, err := vehicle.UpdateServiceState(tx, dvir.VehicleID)
	if err != nil {
		return err
	}
	batch.AfterCommit(func(ctx context.Context) { service.publishReport(ctx, dvir, defects, inspectedVehicle) })
	return nil
}

// validateItems checks what the schema cannot: that no code repeats, and that exactly the failed items have a defect.
func validateItems(items []contract.DvirItem) error {
	seenCodes := map[contract.DvirItemCode]bool{}
	for index, item := range items {
		if seenCodes[item.Code] {
			return apperror.NewInvalidField(fmt.Sprintf("payload.items.%d.code", index), "uniqueItems", "code %s is repeated", item.Code)
		}
		seenCodes[item.Code] = true
		if item.Passed == (item.Defect != nil) {
			return apperror.NewInvalidField(fmt.Sprintf("payload.items.%d.defect", index), "required",
				"item %s must have a defect if and only if passed is false", item.Code)
		}
	}
	return nil
}

func buildDefects(dvir Dvir, items []contract.DvirItem) []Defect {
	var defects []Defect
	for _, item := range items {
		if item.Defect != nil {
			defects = append(defects, Defect{
				ID: item.Defect.ID, FleetID: dvir.FleetID, VehicleID: dvir.VehicleID, DvirID: &dvir.ID, ReportedBy: &dvir.DriverID,
				ReportedAt: dvir.SignedAt, Code: item.Code, Note: strings.TrimSpace(item.Defect.Note),
				PhotoFileIDs: item.Defect.PhotoFileIds, Unsafe: item.Defect.Unsafe,
			})
		}
	}
	return defects
}

func insertReport(tx *gorm.DB, dvir Dvir, defects []Defect) error {
	if err := tx.Create(&dvir).Error; err != nil {
		return fmt.Errorf("insert dvir %s: %w", dvir.ID, err)
	}
	if len(defects) > 0 {
		if err := tx.Create(&defects).Error; err != nil {
			return fmt.Errorf("insert defects of dvir %s: %w", dvir.ID, err)
		}
	}
	photoFileIDs := lo.FlatMap(defects, func(defect Defect, _ int) []uuid.UUID { return defect.PhotoFileIDs })
	return file.Attach(tx, file.Attachment{
		FleetID: dvir.FleetID, AttachedBy: dvir.DriverID, DriverID: &dvir.DriverID,
		FileIDs: append(photoFileIDs, dvir.SignatureFileID), IsLegalRecord: true,
	})
}

// markDefectsReviewed hides acknowledged resolutions from later pre-trip inspections.
// A defect that was open at signing, or that a phone with stale data listed in openDefectIDs, is shown again.
func markDefectsReviewed(tx *gorm.DB, dvir Dvir, openDefectIDs []uuid.UUID) error {
	reviewedIDs := lo.Without(dvir.AcknowledgedDefectIDs, openDefectIDs...)
	if dvir.Type != contract.DvirTypePre || len(reviewedIDs) == 0 {
		return nil
	}
	err := tx.Model(&Defect{}).
		Where("id IN ? AND vehicle_id = ? AND resolved_at <= ? AND reviewed_at IS NULL", reviewedIDs, dvir.VehicleID, dvir.SignedAt).
		Update("reviewed_at", dvir.SignedAt).Error
	if err != nil {
		return fmt.Errorf("mark defects reviewed by dvir %s: %w", dvir.ID, err)
	}
	return nil
}
