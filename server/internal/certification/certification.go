// Package certification stores log day fields, notes and signatures.
package certification

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
)

// Service implements the certification operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}
