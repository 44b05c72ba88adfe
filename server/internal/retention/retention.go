// Package retention deletes the data of users who ask for it.
package retention

import (
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/platform"
)

// Service implements the retention operations.
type Service struct {
	*platform.Dependencies
}

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return nil // UNIMPLEMENTED
}
