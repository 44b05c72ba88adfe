// Package file stores uploads and authorizes downloads.
package file

import (
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/platform"
)

// Service implements the file operations.
type Service struct {
	*platform.Dependencies
}

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return nil // UNIMPLEMENTED
}
