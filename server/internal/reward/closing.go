package reward

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/jobs"
)

// ListJobs returns the job that closes each fleet's day. Every UTC offset is a multiple of its 15 minutes.
func (service Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "reward:close-days", Schedule: "*/15 * * * *", Run: service.closeDays}}
}

// closeDays refreshes each driver whose day has ended since the last refresh, however long ago that was.
func (service Service) closeDays(ctx context.Context) error {
	driverIDs, err := dailystat.ListStaleDriverIDs(service.DB.WithContext(ctx), service.Now())
	if err != nil {
		return err
	}
	return service.refreshDrivers(ctx, driverIDs)
}

func (service Service) refreshDrivers(ctx context.Context, driverIDs []uuid.UUID) error {
	var failures []error
	for _, driverID := range driverIDs {
		driver, err := auth.LoadPrincipal(service.DB.WithContext(ctx), driverID)
		if err == nil {
			_, _, err = service.refreshDriver(ctx, driver)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// refreshDriver updates the driver's daily stats and awards the badges that are due.
func (service Service) refreshDriver(ctx context.Context, driver auth.Principal) (dailystat.State, []contract.Badge, error) {
	state, err := dailystat.Refresh(service.DB.WithContext(ctx), driver, service.Now())
	if err != nil {
		return state, nil, err
	}
	badges, err := service.awardBadges(ctx, state)
	return state, badges, err
}
