// Package tracking stores each day's distance and a driver's latest position.
package tracking

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
)

// Service implements the tracking operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}
