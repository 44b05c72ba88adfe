package dvir

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// ownResolutionLimit exceeds the number of defects in the 30 days of reports that a phone keeps.
const ownResolutionLimit = 500

// GetFleetCondition returns the defects and odometer readings that caller's phone keeps for offline inspections.
func (service Service) GetFleetCondition(ctx context.Context, caller auth.Principal) (contract.FleetCondition, error) {
	db := service.DB.WithContext(ctx)
	condition := contract.FleetCondition{OwnResolutions: map[string]contract.DefectResolution{}, OdometerReadings: []contract.OdometerReading{}}

	var ownDefects []Defect
	err := selectDefects(db).Order("defects.reported_at DESC").Limit(ownResolutionLimit).
		Find(&ownDefects, "defects.reported_by = ? AND defects.resolved_at IS NOT NULL", caller.UserID).Error
	if err != nil {
		return condition, fmt.Errorf("list resolved defects of user %s: %w", caller.UserID, err)
	}
	for _, defect := range convertDefects(ownDefects) {
		condition.OwnResolutions[defect.ID.String()] = *defect.Resolution
	}

	var defects []Defect
	err = selectDefects(db).Order("defects.reported_at DESC, defects.id").
		Find(&defects, "defects.fleet_id = ? AND defects.reviewed_at IS NULL", caller.FleetID).Error
	if err != nil {
		return condition, fmt.Errorf("list unreviewed defects of fleet %s: %w", caller.FleetID, err)
	}
	for index := range defects {
		if defect := &defects[index]; !caller.IsManager() && lo.FromPtr(defect.ReportedBy) != caller.UserID {
			defect.DvirID, defect.ReporterName, defect.PhotoFileIDs = nil, nil, []uuid.UUID{}
		}
	}
	condition.Defects = convertDefects(defects)

	err = db.Raw(`SELECT latest.* FROM vehicles, LATERAL (
			SELECT vehicle_id, odometer_km, signed_at FROM dvirs WHERE vehicle_id = vehicles.id ORDER BY signed_at DESC, id DESC LIMIT 1
		) latest WHERE vehicles.fleet_id = ?`, caller.FleetID).Scan(&condition.OdometerReadings).Error
	if err != nil {
		return condition, fmt.Errorf("list odometer readings of fleet %s: %w", caller.FleetID, err)
	}
	return condition, nil
}
