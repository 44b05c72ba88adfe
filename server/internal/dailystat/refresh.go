package dailystat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

const insertBatchSize = 500

type syncState struct {
	Version       int64
	LastContactAt time.Time
}

// Refresh brings the driver's Stats up to date and returns the running totals.
// The row lock on State makes concurrent calls take turns, and the later one finds nothing to do.
func Refresh(db *gorm.DB, driver auth.Principal, now time.Time) (State, error) {
	state := State{DriverID: driver.UserID, RefreshFrom: now}
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&state).Error; err != nil {
			return err
		}
		if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&state).Error; err != nil {
			return err
		}
		// The version is read before the records, so an upload in between is processed again, never skipped.
		var sync syncState
		if err := tx.Limit(1).Find(&sync, "user_id = ?", driver.UserID).Error; err != nil {
			return err
		}
		if sync.Version == state.Version && now.Before(state.ExpiresAt) {
			return nil
		}
		return recalculate(tx, driver, &state, sync, now)
	})
	if err != nil {
		return State{}, fmt.Errorf("refresh daily stats of driver %s: %w", driver.UserID, err)
	}
	return state, nil
}

func recalculate(tx *gorm.DB, driver auth.Principal, state *State, sync syncState, now time.Time) error {
	since, err := findEarliestChange(tx, *state, now)
	if err != nil {
		return err
	}
	firstDayStart := hos.GetDayStart(since, driver.Location, 0)
	input, err := logbook.LoadHoursInput(tx, driver, firstDayStart, now)
	if err != nil {
		return err
	}
	status := logbook.GetCurrentStatus(input)
	state.RefreshFrom = now
	if status == hos.Driving {
		// A phone that went silent while Driving must not earn safe days after its last contact.
		input.Segments[len(input.Segments)-1].End = min(sync.LastContactAt.Unix(), now.Unix()) + 1
		state.RefreshFrom = sync.LastContactAt
	}
	distances, err := LoadDistances(tx, []uuid.UUID{driver.UserID}, firstDayStart, driver.Location)
	if err != nil {
		return err
	}
	hasEvent, err := loadEventDates(tx, driver, firstDayStart)
	if err != nil {
		return err
	}

	firstDate := hos.FormatLogDate(firstDayStart, driver.Location)
	latest := Stat{DriverID: driver.UserID}
	if err := tx.Order("date DESC").Limit(1).Find(&latest, "driver_id = ? AND date < ?", driver.UserID, firstDate).Error; err != nil {
		return err
	}
	stats := calculateStats(latest, activity{
		firstDayStart: firstDayStart, now: now, location: driver.Location, isOffDuty: status == hos.OffDuty,
		driveSeconds: sumDriveSeconds(input.Segments, driver.Location), distances: distances[driver.UserID], hasEvent: hasEvent,
	})
	if err := tx.Delete(&Stat{}, "driver_id = ? AND date >= ?", driver.UserID, firstDate).Error; err != nil {
		return err
	}
	if err := tx.CreateInBatches(stats, insertBatchSize).Error; err != nil {
		return err
	}

	for _, stat := range stats {
		latest, state.BestStreak = stat, max(state.BestStreak, stat.Streak)
	}
	state.Streak, state.TotalDistanceKm = latest.Streak, latest.TotalDistanceKm
	state.Version, state.ExpiresAt = sync.Version, getExpiry(now, driver.Location)
	return tx.Save(state).Error
}

// findEarliestChange returns an instant in or before the first log day whose Stat may be out of date.
func findEarliestChange(tx *gorm.DB, state State, now time.Time) (time.Time, error) {
	var since time.Time
	// MATERIALIZED makes PostgreSQL use the version indexes, not scan the history in time order.
	// A log date begins less than one day before its midnight in UTC, whatever the fleet's time zone.
	err := tx.Raw(`WITH
		changed_events AS MATERIALIZED (SELECT start_at FROM duty_events WHERE driver_id = @driver AND version > @version),
		changed_dvirs AS MATERIALIZED (SELECT signed_at FROM dvirs WHERE driver_id = @driver AND version > @version)
	SELECT least(CAST(@from AS timestamptz), CAST(@now AS timestamptz),
		(SELECT min(start_at) FROM changed_events),
		(SELECT min(signed_at) FROM changed_dvirs),
		(SELECT (min((payload->>'date')::date) - 1)::timestamp AT TIME ZONE 'UTC' FROM logbook_records
			WHERE driver_id = @driver AND version > @version AND kind = 'distance'))`,
		map[string]any{"driver": state.DriverID, "version": state.Version, "from": state.RefreshFrom, "now": now}).Scan(&since).Error
	return since, err
}

// loadEventDates returns the log dates, from since onward, on which the driver had a safety event.
func loadEventDates(tx *gorm.DB, driver auth.Principal, since time.Time) (map[string]bool, error) {
	var eventTimes []time.Time
	err := tx.Table("safety_events").Where("driver_id = ? AND occurred_at >= ? AND voided_at IS NULL", driver.UserID, since).
		Pluck("occurred_at", &eventTimes).Error
	return lo.SliceToMap(eventTimes, func(occurredAt time.Time) (string, bool) {
		return hos.FormatLogDate(occurredAt, driver.Location), true
	}), err
}
