package training

import (
	_ "embed" // For the starter modules.
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
)

// starterModulesJSON is a list of modules, each with its content by locale.
//
//go:embed starter_modules.json
var starterModulesJSON []byte

// CreateStarterContent is an account.FleetCreationHook. Managers see the modules in locale, and each driver in their own.
func (service Service) CreateStarterContent(tx *gorm.DB, fleetID uuid.UUID, locale contract.Locale) error {
	var starters []map[contract.Locale]contract.TrainingContent
	if err := json.Unmarshal(starterModulesJSON, &starters); err != nil {
		return fmt.Errorf("parse starter_modules.json: %w", err)
	}
	var modules []Module
	for _, translations := range starters {
		module := service.buildModule(fleetID, translations[locale])
		module.Translations = translations
		modules = append(modules, module)
	}
	return tx.Create(&modules).Error
}
