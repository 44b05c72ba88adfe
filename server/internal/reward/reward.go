// Package reward derives points, streaks and badges, and stores kudos.
package reward

import (
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/platform"
)

// Service implements the reward operations.
type Service struct {
	*platform.Dependencies
}

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return nil // UNIMPLEMENTED
}
