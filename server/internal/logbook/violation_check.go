package logbook

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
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
		failures = append(failures, db.Transaction(func(tx *gorm.DB) error { return service.runCheck(tx, check) }))
	}
	return errors.Join(failures...)
}

func (service Service) runCheck(tx *gorm.DB, check violationCheck) error {
	// A new version locks the driver's log, and makes a sync that has already read it start again.
	if err := tx.Exec("UPDATE sync_states SET version = version + 1 WHERE user_id = ?", check.DriverID).Error; err != nil {
		return fmt.Errorf("advance sync version of driver %s: %w", check.DriverID, err)
	}
	if err := tx.Delete(&check).Error; err != nil {
		return fmt.Errorf("delete violation check of driver %s: %w", check.DriverID, err)
	}
	driver, err := auth.LoadPrincipal(tx, check.DriverID)
	if err != nil {
		return err
	}
	if driver.DeactivatedAt != nil {
		// A former driver's log ends at deactivation, and needs no further check.
		return errors.Join(updateViolations(tx, driver, check.DueAt, *driver.DeactivatedAt), tx.Delete(&check).Error)
	}
	return updateViolations(tx, driver, check.DueAt, service.Now())
}
