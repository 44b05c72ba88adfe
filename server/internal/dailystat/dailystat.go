// Package dailystat derives each driver's distance, safe days and streak from their records.
//
// The result is a function of the records and the time alone, so the order in which
// records arrive does not matter. Only the days from the earliest change are recalculated.
package dailystat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Stat is one log day of a driver. Streak and TotalDistanceKm include all earlier days.
type Stat struct {
	DriverID        uuid.UUID
	Date            string
	DistanceKm      float64
	DriveSeconds    int64
	SafeDay         bool
	Streak          int
	TotalDistanceKm float64
}

// TableName implements gorm's Tabler.
func (Stat) TableName() string { return "daily_stats" }

// State holds a driver's running totals, and records how far their Stats are calculated.
type State struct {
	DriverID uuid.UUID `gorm:"primaryKey"`
	// Version is the last sync version that the Stats include.
	Version int64
	// RefreshFrom lies in the first log day that may change without a new upload.
	RefreshFrom time.Time
	// ExpiresAt is when the passage of time can next change a Stat.
	ExpiresAt time.Time
	Streak    int
	// BestStreak never decreases, because a badge is never withdrawn.
	BestStreak      int
	TotalDistanceKm float64
}

// TableName implements gorm's Tabler.
func (State) TableName() string { return "stat_states" }

// Invalidate makes the next Refresh recalculate the driver's log days from the one that contains since.
func Invalidate(tx *gorm.DB, driverID uuid.UUID, since time.Time) error {
	err := tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "driver_id"}},
		DoUpdates: clause.Assignments(map[string]any{
			"refresh_from": gorm.Expr("least(stat_states.refresh_from, excluded.refresh_from)"),
			"expires_at":   gorm.Expr("excluded.expires_at"),
		}),
	}).Create(&State{DriverID: driverID, RefreshFrom: since}).Error
	if err != nil {
		return fmt.Errorf("invalidate daily stats of driver %s: %w", driverID, err)
	}
	return nil
}

// ListStaleDriverIDs returns the active drivers whose safe days may be out of date.
// db may carry further conditions on users.
func ListStaleDriverIDs(db *gorm.DB, now time.Time) ([]uuid.UUID, error) {
	var driverIDs []uuid.UUID
	err := db.Table("users").Joins("LEFT JOIN stat_states ON stat_states.driver_id = users.id").
		Where("users.role = 'driver' AND users.deactivated_at IS NULL").
		Where(`stat_states.driver_id IS NULL OR stat_states.expires_at <= ? OR
			stat_states.version < (SELECT max(version) FROM duty_events WHERE driver_id = users.id)`, now).
		Pluck("users.id", &driverIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list drivers with stale daily stats: %w", err)
	}
	return driverIDs, nil
}

// LoadStat returns the driver's Stat of date, or the zero value for a day without driving or distance.
func LoadStat(db *gorm.DB, driverID uuid.UUID, date string) (Stat, error) {
	var stat Stat
	if err := db.Limit(1).Find(&stat, "driver_id = ? AND date = ?", driverID, date).Error; err != nil {
		return stat, fmt.Errorf("load daily stat %s of driver %s: %w", date, driverID, err)
	}
	return stat, nil
}
