package training

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

const isActiveDriver = "users.role = 'driver' AND users.deactivated_at IS NULL"

// AssignModule gives a driver a module as part of tx, without notifying them. It is idempotent.
func AssignModule(tx *gorm.DB, fleetID, moduleID, driverID uuid.UUID) error {
	_, _, err := insertAssignments(tx, fleetID, moduleID, []uuid.UUID{driverID}, tx.NowFunc())
	return err
}

// insertAssignments returns the module and the drivers who did not have it.
func insertAssignments(db *gorm.DB, fleetID, moduleID uuid.UUID, driverIDs []uuid.UUID, now time.Time) (Module, []uuid.UUID, error) {
	module, err := loadModule(db.Where("NOT archived"), fleetID, moduleID)
	if err != nil {
		return Module{}, nil, err
	}
	if err := account.RequireActiveDrivers(db, fleetID, driverIDs...); err != nil {
		return Module{}, nil, err
	}
	var newDriverIDs []uuid.UUID
	err = db.Raw(`
		INSERT INTO training_assignments (id, module_id, driver_id, assigned_at)
		SELECT gen_random_uuid(), ?, id, ? FROM users WHERE id IN ? ORDER BY id
		ON CONFLICT DO NOTHING RETURNING driver_id`, moduleID, now, driverIDs).Scan(&newDriverIDs).Error
	if err != nil {
		return Module{}, nil, fmt.Errorf("assign module %s: %w", moduleID, err)
	}
	return module, newDriverIDs, nil
}

// Assign gives drivers a module, and notifies those who did not have it.
func (service Service) Assign(ctx context.Context, fleetID, moduleID uuid.UUID, driverIDs []uuid.UUID) error {
	module, newDriverIDs, err := insertAssignments(service.DB.WithContext(ctx), fleetID, moduleID, driverIDs, service.Now())
	if err != nil || len(newDriverIDs) == 0 {
		return err
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(fleetID, newDriverIDs...), "Training")
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
		Category: "work",
		Title:    notification.Text{En: "New training", Es: "Nueva capacitación"},
		Body:     notification.Text{En: module.getContent(contract.LocaleEn).Title, Es: module.getContent(contract.LocaleEs).Title},
		Screen:   "TrainingModule",
		Params:   map[string]string{"moduleId": moduleID.String()},
	}, newDriverIDs...)
	return nil
}

// Unassign withdraws a module. A passed one stays, because it has earned points.
func (service Service) Unassign(ctx context.Context, manager auth.Principal, moduleID, driverID uuid.UUID) error {
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		driver, err := auth.LoadVisibleUser(tx, manager, driverID)
		if err != nil {
			return err
		}
		assignment, err := lockAssignment(tx, driver, moduleID)
		if err != nil {
			return err
		}
		if assignment.PassedAt != nil {
			return apperror.New(http.StatusConflict, "module_passed", "driver %s has passed module %s", driverID, moduleID)
		}
		return tx.Delete(&assignment).Error
	})
	if err == nil {
		service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(manager.FleetID, driverID), "Training", "Safety")
	}
	return err
}

// ListAssigned returns driver's modules without their answers.
func (service Service) ListAssigned(ctx context.Context, driver auth.Principal) ([]contract.AssignedModule, error) {
	var assignments []Assignment
	err := service.DB.WithContext(ctx).Preload("Module").Order("assigned_at DESC, id").Find(&assignments, "driver_id = ?", driver.UserID).Error
	return lo.Map(assignments, func(assignment Assignment, _ int) contract.AssignedModule {
		content := assignment.Module.getContent(driver.Locale)
		return contract.AssignedModule{
			ID: assignment.ModuleID, Title: content.Title, Cards: content.Cards,
			Questions: lo.Map(content.Quiz, func(question contract.QuizQuestion, _ int) contract.AssignedQuestion {
				return contract.AssignedQuestion{Text: question.Text, Options: question.Options}
			}),
			QuizVersion: assignment.Module.QuizVersion, Progress: assignment.getProgress(),
		}
	}), err
}

// ListDriverResults returns one driver's results for a manager.
func (service Service) ListDriverResults(ctx context.Context, manager auth.Principal, driverID uuid.UUID) ([]contract.TrainingResult, error) {
	db := service.DB.WithContext(ctx)
	if _, err := auth.LoadVisibleUser(db, manager, driverID); err != nil {
		return nil, err
	}
	return listResults(db.Where("driver_id = ?", driverID))
}

// listResults returns the assignments that query selects, unfinished ones first.
func listResults(query *gorm.DB) ([]contract.TrainingResult, error) {
	type resultRow struct {
		ModuleID, DriverID      uuid.UUID
		ModuleTitle, DriverName string
		Progress                contract.TrainingProgress `gorm:"embedded"`
	}
	var rows []resultRow
	err := query.Table("training_assignments").
		Select("training_assignments.*, training_modules.title AS module_title, users.display_name AS driver_name").
		Joins("JOIN training_modules ON training_modules.id = module_id JOIN users ON users.id = driver_id").
		Order("passed_at DESC NULLS FIRST, lower(display_name), lower(title)").Scan(&rows).Error
	return lo.Map(rows, func(row resultRow, _ int) contract.TrainingResult {
		return contract.TrainingResult{
			ModuleID: row.ModuleID, ModuleTitle: row.ModuleTitle, DriverID: row.DriverID, DriverName: row.DriverName, Progress: row.Progress,
		}
	}), err
}
