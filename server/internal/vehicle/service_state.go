package vehicle

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// UpdateServiceState derives out_of_service from the vehicle's open unsafe defects, and returns the vehicle.
// Call it in each transaction that adds or resolves a defect, after that change.
func UpdateServiceState(tx *gorm.DB, vehicleID uuid.UUID) (Vehicle, error) {
	// The lock is a statement of its own, so that the next statement's snapshot includes the defects
	// of the transaction that held it. NO KEY UPDATE does not conflict with foreign key checks.
	var vehicle Vehicle
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&vehicle, "id = ?", vehicleID).Error
	if err != nil {
		return vehicle, fmt.Errorf("lock vehicle %s: %w", vehicleID, err)
	}
	err = tx.Raw(`UPDATE vehicles
		SET out_of_service = EXISTS (SELECT FROM defects WHERE vehicle_id = vehicles.id AND unsafe AND resolved_at IS NULL)
		WHERE id = ? RETURNING out_of_service`, vehicleID).Scan(&vehicle.OutOfService).Error
	if err != nil {
		return vehicle, fmt.Errorf("update out_of_service of vehicle %s: %w", vehicleID, err)
	}
	return vehicle, nil
}
