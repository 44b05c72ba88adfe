package certification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

// pastDayCount is the number of days before today that a driver must be able to show (49 CFR 395.8(k)).
const pastDayCount = 7

type datedRow struct {
	DriverID, ID uuid.UUID
	Kind, Date   string
	EventIDs     []uuid.UUID `gorm:"column:event_ids;serializer:json"`
}

// CountUnsignedDays returns, for each driver in histories, how many of the 7 log days before now
// have a record and no certification that holds. histories must cover those days.
func CountUnsignedDays(db *gorm.DB, histories map[uuid.UUID][]logbook.HistoryEvent, now time.Time, location *time.Location) (map[uuid.UUID]int, error) {
	rowsByDriver, err := loadDatedRows(db, lo.Keys(histories), hos.FormatLogDate(hos.GetDayStart(now, location, -pastDayCount), location))
	if err != nil {
		return nil, err
	}
	return lo.MapValues(histories, func(events []logbook.HistoryEvent, driverID uuid.UUID) int {
		return lo.CountBy(lo.RangeFrom(-pastDayCount, pastDayCount), func(dayOffset int) bool {
			start, end := hos.GetDayStart(now, location, dayOffset), hos.GetDayStart(now, location, dayOffset+1)
			eventIDs := listDayEventIDs(events, start, end)
			return len(eventIDs) > 0 && !isCertified(hos.FormatLogDate(start, location), eventIDs, rowsByDriver[driverID])
		})
	}), nil
}

func loadDatedRows(db *gorm.DB, driverIDs []uuid.UUID, firstDate string) (map[uuid.UUID][]datedRow, error) {
	var rows []datedRow
	err := db.Raw(`
		SELECT driver_id, id, kind, payload ->> 'date' AS date, payload -> 'eventIds' AS event_ids FROM logbook_records
		WHERE driver_id IN ? AND payload ->> 'date' >= ? AND kind IN ?`,
		driverIDs, firstDate, []string{certificationKind, detailsKind, noteKind}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load log day records since %s: %w", firstDate, err)
	}
	return lo.GroupBy(rows, func(row datedRow) uuid.UUID { return row.DriverID }), nil
}

// listDayEventIDs returns the status change in force at start, and the status changes and edits before end.
// It mirrors listDayEvents in src/domain/logbook/logRecords.ts.
func listDayEventIDs(events []logbook.HistoryEvent, start, end time.Time) []uuid.UUID {
	var previousChangeIDs, eventIDs []uuid.UUID
	for _, event := range events {
		switch {
		case event.End == nil && event.Start.Before(start):
			previousChangeIDs = append(previousChangeIDs[:0], event.ID)
		case event.Start.Before(end) && (event.End == nil || event.End.Unix() > start.Unix()):
			eventIDs = append(eventIDs, event.ID)
		}
	}
	return append(previousChangeIDs, eventIDs...)
}

func isCertified(date string, eventIDs []uuid.UUID, rows []datedRow) bool {
	dayRows := lo.Filter(rows, func(row datedRow, _ int) bool { return row.Date == date })
	certifications, amendments := lo.FilterReject(dayRows, func(row datedRow, _ int) bool { return row.Kind == certificationKind })
	amendmentIDs := lo.Map(amendments, func(row datedRow, _ int) uuid.UUID { return row.ID })
	return lo.SomeBy(certifications, func(certification datedRow) bool {
		return lo.Every(certification.EventIDs, eventIDs) && lo.Every(certification.EventIDs, amendmentIDs)
	})
}
