// Package training manages modules, assignments and quiz grading.
package training

import (
	"dutyline/server/internal/contract"
	"dutyline/server/internal/platform"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Service implements the training operations.
type Service struct {
	*platform.Dependencies
}

// CreateStarterContent is an account.FleetCreationHook.
func (service Service) CreateStarterContent(_ *gorm.DB, _ uuid.UUID, _ contract.Locale) error {
	return nil // UNIMPLEMENTED
}
