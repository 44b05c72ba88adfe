package training

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/file"
	"dutyline/server/internal/realtime"
)

// ListModules returns the fleet's library, with the progress of its active drivers.
func (service Service) ListModules(ctx context.Context, fleetID uuid.UUID) ([]contract.TrainingModuleSummary, error) {
	summaries := []contract.TrainingModuleSummary{}
	err := service.DB.WithContext(ctx).Raw(`
		SELECT id, title, jsonb_array_length(cards) AS card_count, jsonb_array_length(quiz) AS question_count, counts.*
		FROM training_modules, LATERAL (
			SELECT count(*) AS assigned_count, count(passed_at) AS passed_count
			FROM training_assignments JOIN users ON users.id = driver_id
			WHERE module_id = training_modules.id AND `+isActiveDriver+`
		) counts
		WHERE fleet_id = ? AND NOT archived
		ORDER BY lower(title), id`, fleetID).Scan(&summaries).Error
	return summaries, err
}

// GetModule returns a module with its answers and results.
func (service Service) GetModule(ctx context.Context, manager auth.Principal, moduleID uuid.UUID) (contract.TrainingModule, error) {
	db := service.DB.WithContext(ctx)
	module, err := loadModule(db, manager.FleetID, moduleID)
	if err != nil {
		return contract.TrainingModule{}, err
	}
	results, err := listResults(db.Where("module_id = ? AND "+isActiveDriver, moduleID))
	return contract.TrainingModule{
		ID:           module.ID,
		Content:      contract.TrainingContent{Title: module.Title, Cards: module.Cards, Quiz: module.Quiz},
		IsTranslated: len(module.Translations) > 0, Archived: module.Archived, Results: results,
	}, err
}

// CreateModule adds a module to the library.
func (service Service) CreateModule(ctx context.Context, manager auth.Principal, content contract.TrainingContent) (contract.TrainingModule, error) {
	module := service.buildModule(manager.FleetID, trimContent(content))
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := validateAndAttach(tx, manager, content); err != nil {
			return err
		}
		return tx.Create(&module).Error
	})
	if err != nil {
		return contract.TrainingModule{}, err
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(manager.FleetID), "Training")
	return service.GetModule(ctx, manager, module.ID)
}

// UpdateModule replaces a module's content. A change drops its translations, which no longer match.
func (service Service) UpdateModule(ctx context.Context, manager auth.Principal, moduleID uuid.UUID, content contract.TrainingContent) (contract.TrainingModule, error) {
	content = trimContent(content)
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		module, err := loadModule(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), manager.FleetID, moduleID)
		if err != nil {
			return err
		}
		isQuizChanged := !reflect.DeepEqual(module.Quiz, content.Quiz)
		if !isQuizChanged && module.Title == content.Title && reflect.DeepEqual(module.Cards, content.Cards) {
			return nil
		}
		if err := validateAndAttach(tx, manager, content); err != nil {
			return err
		}
		for _, fileID := range lo.Without(listFileIDs(module.Cards), listFileIDs(content.Cards)...) {
			if err := file.Detach(tx, manager.FleetID, fileID, service.Now()); err != nil {
				return err
			}
		}
		if isQuizChanged {
			module.QuizVersion++
		}
		module.Title, module.Cards, module.Quiz, module.Translations = content.Title, content.Cards, content.Quiz, nil
		return tx.Select("title", "cards", "quiz", "quiz_version", "translations").Updates(&module).Error
	})
	if err != nil {
		return contract.TrainingModule{}, err
	}
	service.Realtime.PublishChange(ctx, realtime.ToFleet(manager.FleetID), "Training")
	return service.GetModule(ctx, manager, moduleID)
}

// ArchiveModule removes a module from the library. Its assignments remain.
func (service Service) ArchiveModule(ctx context.Context, fleetID, moduleID uuid.UUID) error {
	result := service.DB.WithContext(ctx).Model(&Module{}).Where("id = ? AND fleet_id = ?", moduleID, fleetID).Update("archived", true)
	if result.Error != nil {
		return fmt.Errorf("archive module %s: %w", moduleID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("module", moduleID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Training")
	return nil
}

func (service Service) buildModule(fleetID uuid.UUID, content contract.TrainingContent) Module {
	return Module{
		ID: uuid.New(), FleetID: fleetID, Title: content.Title, Cards: content.Cards, Quiz: content.Quiz,
		QuizVersion: 1, CreatedAt: service.Now(),
	}
}
