// Package dvir stores vehicle inspections and their defects.
package dvir

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
)

// Service implements the dvir operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}
