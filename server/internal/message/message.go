// Package message stores the conversation of each driver.
package message

import (
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
)

// Service implements the message operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}
