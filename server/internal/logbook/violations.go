package logbook

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// retroactiveDayCount is how many earlier log days a change can alter, by completing a split sleeper pair.
// The remaining days of the history only feed the cycle.
const retroactiveDayCount = 5

// LogDay holds the violations of one log day. A day without any has no row.
type LogDay struct {
	DriverID   uuid.UUID                `gorm:"primaryKey"`
	Date       time.Time                `gorm:"primaryKey"`
	Violations []contract.ViolationType `gorm:"serializer:json"`
}

type violationsByDate map[string][]contract.ViolationType

// ListViolationDays returns the driver's log days in the range that have violations.
func (service Service) ListViolationDays(ctx context.Context, caller auth.Principal, driverID uuid.UUID, dates contract.ListViolationDaysParams) ([]contract.ViolationDay, error) {
	db := service.DB.WithContext(ctx)
	if _, err := auth.LoadVisibleUser(db, caller, driverID); err != nil {
		return nil, err
	}
	for field, date := range map[string]string{"from": dates.From, "to": dates.To} {
		if _, err := ParseLogDate(field, date, time.UTC); err != nil {
			return nil, err
		}
	}
	var days []LogDay
	err := db.Order("date").Find(&days, "driver_id = ? AND date BETWEEN ? AND ?", driverID, dates.From, dates.To).Error
	return lo.Map(days, func(day LogDay, _ int) contract.ViolationDay {
		return contract.ViolationDay{Date: day.Date.Format(time.DateOnly), Violations: day.Violations}
	}), err
}

// ParseLogDate returns the start of a log day, or an error that names field.
func ParseLogDate(field, date string, location *time.Location) (time.Time, error) {
	dayStart, err := time.ParseInLocation(time.DateOnly, date, location)
	if err != nil {
		return dayStart, apperror.NewInvalidField(field, "pattern", "%s %q is not a calendar date", field, date)
	}
	return dayStart, nil
}

// violationUpdate is the difference between the stored violations of a driver and the calculated ones.
type violationUpdate struct {
	driverID  uuid.UUID
	firstDate string
	// calculated replaces the log days from firstDate onward. It is nil when they are already right.
	calculated violationsByDate
	// checkDueAt is when a driver who is Driving can first pass a limit, unless an earlier check is stored.
	checkDueAt *time.Time
}

// planViolationUpdate recalculates every log day that a change at changedAt can affect.
// current was loaded from GetHistoryStart(changedAt).
func planViolationUpdate(driver auth.Principal, current snapshot, changedAt, now time.Time) violationUpdate {
	input := buildInput(driver, current.events, current.PriorHours, GetHistoryStart(changedAt, driver.Location), now)
	result := hos.Calculate(input)
	since := hos.GetDayStart(changedAt, driver.Location, -retroactiveDayCount)
	update := violationUpdate{driverID: driver.UserID, firstDate: hos.FormatLogDate(since, driver.Location)}

	stored := lo.PickBy(current.Violations, func(date string, _ []contract.ViolationType) bool { return date >= update.firstDate })
	if calculated := groupViolations(result.Violations, since, driver.Location); !maps.EqualFunc(stored, calculated, slices.Equal) {
		update.calculated = calculated
	}
	if GetCurrentStatus(input) == hos.Driving {
		dueAt := time.Unix(input.Now+cmp.Or(result.Remaining.GetDrivableSeconds(), recheckSeconds)+1, 0)
		if current.CheckDueAt == nil || dueAt.Before(*current.CheckDueAt) {
			update.checkDueAt = &dueAt
		}
	}
	return update
}

func (update violationUpdate) isEmpty() bool {
	return update.calculated == nil && update.checkDueAt == nil
}

func (update violationUpdate) apply(tx *gorm.DB) error {
	if update.checkDueAt != nil {
		check := violationCheck{DriverID: update.driverID, DueAt: *update.checkDueAt}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&check).Error; err != nil {
			return fmt.Errorf("schedule violation check of driver %s: %w", update.driverID, err)
		}
	}
	if update.calculated == nil {
		return nil
	}
	return replaceViolations(tx, update.driverID, update.firstDate, update.calculated)
}

// updateViolations plans and applies an update. The caller has advanced the driver's sync version in tx.
func updateViolations(tx *gorm.DB, driver auth.Principal, changedAt, now time.Time) error {
	current, err := loadSnapshot(tx, driver, GetHistoryStart(changedAt, driver.Location), nil)
	if err != nil {
		return err
	}
	return planViolationUpdate(driver, current, changedAt, now).apply(tx)
}

func groupViolations(violations []hos.Violation, since time.Time, location *time.Location) violationsByDate {
	grouped := violationsByDate{}
	for _, violation := range violations {
		violationType := contract.ViolationType(violation.Type)
		start := time.Unix(max(violation.Start, since.Unix()), 0)
		for instant := start; instant.Unix() < violation.End; instant = hos.GetDayStart(instant, location, 1) {
			if date := hos.FormatLogDate(instant, location); !slices.Contains(grouped[date], violationType) {
				grouped[date] = append(grouped[date], violationType)
			}
		}
	}
	return grouped
}

func replaceViolations(tx *gorm.DB, driverID uuid.UUID, firstDate string, calculated violationsByDate) error {
	if err := tx.Delete(&LogDay{}, "driver_id = ? AND date >= ?", driverID, firstDate).Error; err != nil {
		return fmt.Errorf("delete log days of driver %s: %w", driverID, err)
	}
	var days []LogDay
	for date, violations := range calculated {
		dayStart, err := ParseLogDate("date", date, time.UTC)
		if err != nil {
			return err
		}
		days = append(days, LogDay{DriverID: driverID, Date: dayStart, Violations: violations})
	}
	return tx.CreateInBatches(days, 1000).Error
}
