// Package task manages forms, assigned tasks and their answers.
package task

import (
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/platform"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service implements the task operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return nil // UNIMPLEMENTED
}

// CreateStarterContent is an account.FleetCreationHook.
func (service Service) CreateStarterContent(_ *gorm.DB, _ uuid.UUID, _ contract.Locale) error {
	return nil // UNIMPLEMENTED
}
