// Package sos stores emergency flags and alerts managers.
package sos

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/platform"
)

// Service implements the sos operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return nil // UNIMPLEMENTED
}
