// Package route manages routes, arrivals and ETAs.
package route

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
)

// Service implements the route operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}
