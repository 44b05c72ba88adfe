// Package training manages modules, assignments and quiz grading.
package training

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

// Service implements the training operations.
type Service struct {
	*platform.Dependencies
}

// Module is a lesson. It is archived rather than deleted, because points and coaching refer to it.
type Module struct {
	ID           uuid.UUID
	FleetID      uuid.UUID
	Title        string
	Cards        []contract.TrainingCard `gorm:"serializer:json"`
	Quiz         []contract.QuizQuestion `gorm:"serializer:json"`
	QuizVersion  int
	Translations map[contract.Locale]contract.TrainingContent `gorm:"serializer:json"`
	Archived     bool
	CreatedAt    time.Time
}

// TableName implements GORM's Tabler.
func (Module) TableName() string { return "training_modules" }

func (module Module) getContent(locale contract.Locale) contract.TrainingContent {
	if translation, found := module.Translations[locale]; found {
		return translation
	}
	return contract.TrainingContent{Title: module.Title, Cards: module.Cards, Quiz: module.Quiz}
}

// Assignment is one driver's progress in one module.
type Assignment struct {
	ID           uuid.UUID
	ModuleID     uuid.UUID
	Module       Module
	DriverID     uuid.UUID
	AssignedAt   time.Time
	ViewedAt     *time.Time
	AttemptCount int
	ScorePct     *int
	PassedAt     *time.Time
}

// TableName implements GORM's Tabler.
func (Assignment) TableName() string { return "training_assignments" }

func (assignment Assignment) getProgress() contract.TrainingProgress {
	return contract.TrainingProgress{
		AssignedAt: assignment.AssignedAt, ViewedAt: assignment.ViewedAt, AttemptCount: assignment.AttemptCount,
		ScorePct: assignment.ScorePct, PassedAt: assignment.PassedAt,
	}
}

func loadModule(db *gorm.DB, fleetID, moduleID uuid.UUID) (Module, error) {
	var module Module
	err := db.Take(&module, "id = ? AND fleet_id = ?", moduleID, fleetID).Error
	return module, database.MapNotFound(err, "module", moduleID)
}
