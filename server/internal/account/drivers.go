package account

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
)

// RequireActiveDrivers fails unless each of driverIDs is an active driver of the fleet.
func RequireActiveDrivers(db *gorm.DB, fleetID uuid.UUID, driverIDs ...uuid.UUID) error {
	var foundIDs []uuid.UUID
	err := db.Model(&User{}).Where("fleet_id = ? AND role = 'driver' AND deactivated_at IS NULL AND id IN ?", fleetID, driverIDs).
		Pluck("id", &foundIDs).Error
	if err != nil {
		return fmt.Errorf("find drivers of fleet %s: %w", fleetID, err)
	}
	if missingIDs := lo.Without(driverIDs, foundIDs...); len(missingIDs) > 0 {
		return apperror.NewNotFound("driver", missingIDs[0])
	}
	return nil
}
