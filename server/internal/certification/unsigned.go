package certification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

// pastDayCount is the number of days before today that a driver must be able to show (49 CFR 395.8(k)).
const pastDayCount = 7

type eventRow struct {
	DriverID, ID uuid.UUID
	StartAt      time.Time
	EndAt        *time.Time
}

type datedRow struct {
	DriverID, ID uuid.UUID
	Kind, Date   string
	EventIDs     []uuid.UUID `gorm:"column:event_ids;serializer:json"`
}

// CountUnsignedDays returns, for each driver, how many of the 7 log days before now have a record
// and no certification that holds. It runs two queries.
func CountUnsignedDays(db *gorm.DB, drivers []auth.Principal, now time.Time) (map[uuid.UUID]int, error) {
	counts := make(map[uuid.UUID]int, len(drivers))
	if len(drivers) == 0 {
		return counts, nil
	}
	driverIDs := lo.Map(drivers, func(driver auth.Principal, _ int) uuid.UUID { return driver.UserID })
	// Two further days cover the first log day in every time zone.
	since := now.UTC().AddDate(0, 0, -pastDayCount-2)
	eventsByDriver, err := loadEventRows(db, driverIDs, since)
	if err != nil {
		return nil, err
	}
	rowsByDriver, err := loadDatedRows(db, driverIDs, since.Format(time.DateOnly))
	if err != nil {
		return nil, err
	}
	for _, driver := range drivers {
		counts[driver.UserID] = lo.CountBy(lo.RangeFrom(-pastDayCount, pastDayCount), func(dayOffset int) bool {
			start, end := hos.GetDayStart(now, driver.Location, dayOffset), hos.GetDayStart(now, driver.Location, dayOffset+1)
			eventIDs := listDayEventIDs(eventsByDriver[driver.UserID], start, end)
			return len(eventIDs) > 0 && !isCertified(hos.FormatLogDate(start, driver.Location), eventIDs, rowsByDriver[driver.UserID])
		})
	}
	return counts, nil
}

// loadEventRows returns the events that affect each driver's log from since onward, ordered by start.
func loadEventRows(db *gorm.DB, driverIDs []uuid.UUID, since time.Time) (map[uuid.UUID][]eventRow, error) {
	var rows []eventRow
	err := db.Raw(`
		SELECT events.driver_id, events.id, start_at, end_at
		FROM users, LATERAL (`+logbook.BuildEventsSinceSQL("users.id")+`) events
		WHERE users.id IN @drivers
		ORDER BY start_at, events.id`,
		map[string]any{"drivers": driverIDs, "since": since}).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load duty events since %s: %w", since, err)
	}
	return lo.GroupBy(rows, func(row eventRow) uuid.UUID { return row.DriverID }), nil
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
func listDayEventIDs(events []eventRow, start, end time.Time) []uuid.UUID {
	var previousChangeIDs, eventIDs []uuid.UUID
	for _, event := range events {
		switch {
		case event.EndAt == nil && event.StartAt.Before(start):
			previousChangeIDs = []uuid.UUID{event.ID}
		case event.StartAt.Before(end) && (event.EndAt == nil || event.EndAt.Unix() > start.Unix()):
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
