package logbook

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/jobs"
)

// recheckSeconds is the interval between checks of a driver who is already past a limit.
const recheckSeconds = 5 * 60

type violationCheck struct {
	DriverID uuid.UUID `gorm:"primaryKey"`
	DueAt    time.Time
}

// ListJobs returns the job that finds the violations of a phone that went silent while Driving.
func (service Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "logbook:check-violations", Schedule: jobs.EveryMinute, Run: service.runDueChecks}}
}

func (service Service) runDueChecks(ctx context.Context) error {
	db := service.DB.WithContext(ctx)
	var checks []violationCheck
	if err := db.Find(&checks, "due_at < ?", service.Now()).Error; err != nil {
		return fmt.Errorf("list due violation checks: %w", err)
	}
	var failures []error
	for _, check := range checks {
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error {
			if err := datasync.LockUser(tx, check.DriverID); err != nil {
				return err
			}
			driver, err := auth.LoadPrincipal(tx, check.DriverID)
			if err != nil {
				return err
			}
			if driver.DeactivatedAt != nil {
				// A former driver's log ends at deactivation.
				return errors.Join(updateViolations(tx, driver, check.DueAt, *driver.DeactivatedAt), tx.Delete(&check).Error)
			}
			return updateViolations(tx, driver, check.DueAt, service.Now())
		}))
	}
	return errors.Join(failures...)
}

func scheduleViolationCheck(tx *gorm.DB, driverID uuid.UUID, input hos.Input, result hos.Result) error {
	check := violationCheck{DriverID: driverID}
	if GetCurrentStatus(input) != hos.Driving {
		return tx.Delete(&check).Error
	}
	delaySeconds := result.Remaining.GetDrivableSeconds()
	if delaySeconds == 0 {
		delaySeconds = recheckSeconds
	}
	check.DueAt = time.Unix(input.Now+delaySeconds+1, 0)
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&check).Error
}
