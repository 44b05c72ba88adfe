package logbook

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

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
	stored, err := loadViolations(db.Where("date <= ?", dates.To), driverID, dates.From)
	days := []contract.ViolationDay{}
	for _, date := range slices.Sorted(maps.Keys(stored)) {
		days = append(days, contract.ViolationDay{Date: date, Violations: stored[date]})
	}
	return days, err
}

// ParseLogDate returns the start of a log day, or an error that names field.
func ParseLogDate(field, date string, location *time.Location) (time.Time, error) {
	dayStart, err := time.ParseInLocation(time.DateOnly, date, location)
	if err != nil {
		return dayStart, apperror.NewInvalidField(field, "pattern", "%s %q is not a calendar date", field, date)
	}
	return dayStart, nil
}

// updateViolations recalculates every log day that a change at changedAt can affect.
// The caller holds the driver's sync lock.
func updateViolations(tx *gorm.DB, driver auth.Principal, changedAt, now time.Time) error {
	input, err := LoadHoursInput(tx, driver, GetHistoryStart(changedAt, driver.Location), now)
	if err != nil {
		return err
	}
	result := hos.Calculate(input)
	since := hos.GetDayStart(changedAt, driver.Location, -retroactiveDayCount)
	firstDate := hos.FormatLogDate(since, driver.Location)
	if err := replaceViolations(tx, driver.UserID, firstDate, groupViolations(result.Violations, since, driver.Location)); err != nil {
		return err
	}
	return scheduleViolationCheck(tx, driver.UserID, input, result)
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

func loadViolations(db *gorm.DB, driverID uuid.UUID, firstDate string) (violationsByDate, error) {
	var days []LogDay
	if err := db.Find(&days, "driver_id = ? AND date >= ?", driverID, firstDate).Error; err != nil {
		return nil, fmt.Errorf("load log days of driver %s: %w", driverID, err)
	}
	stored := violationsByDate{}
	for _, day := range days {
		stored[day.Date.Format(time.DateOnly)] = day.Violations
	}
	return stored, nil
}

func replaceViolations(tx *gorm.DB, driverID uuid.UUID, firstDate string, calculated violationsByDate) error {
	stored, err := loadViolations(tx, driverID, firstDate)
	if err != nil || maps.EqualFunc(stored, calculated, slices.Equal) {
		return err
	}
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
