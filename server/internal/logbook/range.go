package logbook

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/datasync"
)

// lateRecordDayCount is how long after a log day its certification, fields and notes can be recorded.
const lateRecordDayCount = 31

// LoadItemsInRange returns what the app needs to show a driver's log from start up to end:
// the duty events that affect the range, the status change that follows it, and the other records.
func LoadItemsInRange(db *gorm.DB, driverID uuid.UUID, start, end time.Time) ([]datasync.Item, error) {
	var events []DutyEvent
	err := db.Raw(`SELECT * FROM (?) AS events WHERE start_at < ?
		UNION ALL (SELECT * FROM duty_events WHERE driver_id = ? AND start_at >= ? AND end_at IS NULL ORDER BY start_at, id LIMIT 1)`,
		selectEventsSince(db, driverID, start), end, driverID, end).Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("load duty events of driver %s: %w", driverID, err)
	}
	var records []Record
	err = db.Raw("SELECT * FROM (?) AS records WHERE occurred_at < ?",
		selectRecordsSince(db, driverID, start), end.AddDate(0, 0, lateRecordDayCount)).Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("load logbook records of driver %s: %w", driverID, err)
	}
	return ConvertToItems(events, records)
}
