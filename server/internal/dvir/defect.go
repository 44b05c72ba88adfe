package dvir

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/vehicle"
)

// Defect is one failed item of a report. It is open until a manager resolves it.
type Defect struct {
	ID             uuid.UUID
	FleetID        uuid.UUID
	VehicleID      uuid.UUID
	DvirID         *uuid.UUID
	ReportedBy     *uuid.UUID
	ReportedAt     time.Time
	Code           contract.DvirItemCode
	Note           string
	PhotoFileIDs   []uuid.UUID `gorm:"column:photo_file_ids;serializer:json"`
	Unsafe         bool
	Outcome        *contract.DefectOutcome
	ResolutionNote *string
	ResolvedBy     *uuid.UUID
	ResolvedAt     *time.Time

	UnitNo       string  `gorm:"->"`
	ReporterName *string `gorm:"->"`
	ResolverName *string `gorm:"->"`
}

// ListDefects returns a page of open defects by the time of report, or of resolved ones by the time of resolution.
func (service Service) ListDefects(ctx context.Context, fleetID uuid.UUID, params contract.ListDefectsParams) (contract.DefectPage, error) {
	condition, timeColumn := "defects.resolved_at IS NULL", "defects.reported_at"
	if params.Resolved {
		condition, timeColumn = "defects.resolved_at IS NOT NULL", "defects.resolved_at"
	}
	query := selectDefects(service.DB.WithContext(ctx)).Where("defects.fleet_id = ?", fleetID).Where(condition)
	defects, nextCursor, err := database.FindPage(query, timeColumn, "defects.id", params.Cursor, func(defect Defect) database.SortKey {
		return database.SortKey{Time: lo.FromPtrOr(defect.ResolvedAt, defect.ReportedAt), ID: defect.ID}
	})
	return contract.DefectPage{Items: convertDefects(defects), NextCursor: nextCursor}, err
}

// ResolveDefect closes a defect. Its vehicle returns to service once it has no open unsafe defect.
func (service Service) ResolveDefect(ctx context.Context, caller auth.Principal, defectID uuid.UUID, request contract.DefectResolutionRequest) error {
	if request.Outcome == contract.DefectOutcomeNoRepairNeeded && request.Note == nil {
		return apperror.NewInvalidField("note", "required", "outcome %s requires a note", request.Outcome)
	}
	var defect Defect
	var affectedVehicle vehicle.Vehicle
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
			Take(&defect, "id = ? AND fleet_id = ?", defectID, caller.FleetID).Error
		if err != nil {
			return database.MapNotFound(err, "defect", defectID)
		}
		if defect.ResolvedAt != nil {
			return apperror.New(http.StatusConflict, "defect_resolved", "defect %s is already resolved", defectID)
		}
		resolution := Defect{Outcome: &request.Outcome, ResolutionNote: request.Note, ResolvedBy: &caller.UserID, ResolvedAt: new(service.Now())}
		if err := tx.Model(&defect).Updates(resolution).Error; err != nil {
			return fmt.Errorf("resolve defect %s: %w", defectID, err)
		}
		affectedVehicle, err = vehicle.UpdateServiceState(tx, defect.VehicleID)
		return err
	})
	if err != nil {
		return err
	}
	service.publishResolution(ctx, defect, affectedVehicle)
	return nil
}

func selectDefects(db *gorm.DB) *gorm.DB {
	return db.Model(&Defect{}).
		Select("defects.*, vehicles.unit_no, reporters.display_name AS reporter_name, resolvers.display_name AS resolver_name").
		Joins("JOIN vehicles ON vehicles.id = defects.vehicle_id").
		Joins("LEFT JOIN users reporters ON reporters.id = defects.reported_by").
		Joins("LEFT JOIN users resolvers ON resolvers.id = defects.resolved_by")
}

func convertDefects(defects []Defect) []contract.Defect {
	return lo.Map(defects, func(defect Defect, _ int) contract.Defect {
		result := contract.Defect{
			ID: defect.ID, DvirID: defect.DvirID, VehicleID: defect.VehicleID, UnitNo: defect.UnitNo, Code: defect.Code, Note: defect.Note,
			Unsafe: defect.Unsafe, PhotoFileIds: defect.PhotoFileIDs, ReportedAt: defect.ReportedAt, ReporterName: defect.ReporterName,
		}
		if defect.ResolvedAt != nil {
			result.Resolution = &contract.DefectResolution{
				Outcome: *defect.Outcome, Note: defect.ResolutionNote, ResolvedAt: *defect.ResolvedAt, ResolverName: defect.ResolverName,
			}
		}
		return result
	})
}
