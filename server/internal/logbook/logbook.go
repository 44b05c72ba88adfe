// Package logbook stores drivers' duty records and the violations that follow from them.
package logbook

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/platform"
)

// historyDayCount is the number of log days, today included, that the hours calculation reads.
const historyDayCount = 14

// ownerRoles includes managers, so that a promoted driver can still upload what their phone had queued.
var ownerRoles = []contract.Role{contract.RoleDriver, contract.RoleManager}

// Service implements the logbook operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of the logbook's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{
		{Kind: dutyEventKind, Roles: ownerRoles, Store: service.storeDutyEvents, IsSelfLocking: true},
		NewRecordHandler(VehicleSelectionKind, checkVehicleSelection),
		NewRecordHandler(priorHoursKind, applyPriorHours),
	}
}

// GetHistoryStart returns the start of the oldest log day that the hours calculation reads at instant.
func GetHistoryStart(instant time.Time, location *time.Location) time.Time {
	return hos.GetDayStart(instant, location, 1-historyDayCount)
}

// ListSyncRecords is the logbook's datasync.RecordSource.
func (service Service) ListSyncRecords(db *gorm.DB, caller auth.Principal, afterVersion, untilVersion int64) ([]datasync.Item, error) {
	eventQuery, recordQuery := selectVersions(db, caller.UserID, afterVersion, untilVersion), selectVersions(db, caller.UserID, afterVersion, untilVersion)
	if afterVersion == 0 {
		since := GetHistoryStart(service.Now(), caller.Location)
		eventQuery, recordQuery = selectEventsSince(db, caller.UserID, since), selectRecordsSince(db, caller.UserID, since)
	}
	var events []DutyEvent
	if err := eventQuery.Find(&events).Error; err != nil {
		return nil, err
	}
	var records []Record
	if err := recordQuery.Find(&records).Error; err != nil {
		return nil, err
	}
	return ConvertToItems(events, records)
}

// ConvertToItems returns stored rows in the form that the app reads.
func ConvertToItems(events []DutyEvent, records []Record) ([]datasync.Item, error) {
	items := make([]datasync.Item, 0, len(events)+len(records))
	for _, event := range events {
		item, err := event.toItem()
		if err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	for _, record := range records {
		items = append(items, record.toItem())
	}
	return items, nil
}

func selectVersions(db *gorm.DB, driverID uuid.UUID, afterVersion, untilVersion int64) *gorm.DB {
	return db.Where("driver_id = ? AND version > ? AND version <= ?", driverID, afterVersion, untilVersion)
}
