package safety

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/realtime"
	"dutyline/server/internal/training"
)

// CoachingTask is a manager's note to a driver, optionally with an event and a training module to view.
type CoachingTask struct {
	ID          uuid.UUID
	FleetID     uuid.UUID
	DriverID    uuid.UUID
	EventID     *uuid.UUID
	ModuleID    *uuid.UUID
	Note        string
	DueDate     time.Time
	CompletedAt *time.Time
	CreatedBy   *uuid.UUID
	CreatedAt   time.Time

	// selectCoaching fills the remaining fields.
	Event          *Event
	DriverName     string  `gorm:"->"`
	CoachName      *string `gorm:"->"`
	ModuleTitle    *string `gorm:"->"`
	IsModuleViewed bool    `gorm:"->"`
}

func (task CoachingTask) toContract(location *time.Location) contract.CoachingTask {
	result := contract.CoachingTask{
		ID: task.ID, DriverID: task.DriverID, DriverName: task.DriverName, CoachName: task.CoachName,
		Note: task.Note, DueDate: task.DueDate.Format(time.DateOnly), CompletedAt: task.CompletedAt,
	}
	if task.Event != nil {
		result.Event = new(task.Event.toContract(location))
		result.Event.DriverName = task.DriverName
	}
	if task.ModuleTitle != nil {
		result.Module = &contract.CoachingModule{ID: *task.ModuleID, Title: *task.ModuleTitle, IsViewed: task.IsModuleViewed}
	}
	return result
}

// CreateCoachingTask assigns coaching, and its training module if it has one.
func (service Service) CreateCoachingTask(ctx context.Context, caller auth.Principal, request contract.CoachingTaskRequest) (contract.CoachingTask, error) {
	db, now := service.DB.WithContext(ctx), service.Now()
	dueDate, err := time.Parse(time.DateOnly, request.DueDate)
	if err != nil {
		return contract.CoachingTask{}, apperror.NewInvalidField("dueDate", "pattern", "dueDate %q is not a calendar date", request.DueDate)
	}
	if request.DueDate < hos.FormatLogDate(now, caller.Location) {
		return contract.CoachingTask{}, apperror.NewInvalidField("dueDate", "coachingDueInPast", "dueDate %s is before today", request.DueDate)
	}
	task := CoachingTask{
		ID: request.ID, FleetID: caller.FleetID, DriverID: request.DriverID, EventID: request.EventID, ModuleID: request.ModuleID,
		Note: strings.TrimSpace(request.Note), DueDate: dueDate, CreatedBy: &caller.UserID, CreatedAt: now,
	}
	var isNew bool
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := prepareCoachingLinks(tx, caller, task); err != nil {
			return err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&task)
		isNew = insertion.RowsAffected > 0
		return insertion.Error
	})
	if err != nil {
		return contract.CoachingTask{}, err
	}
	if isNew {
		service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(task.FleetID, task.DriverID), "Safety", "Training")
		service.getNotifications().SendToUsers(ctx, buildCoachingNotice(task), task.DriverID)
	}
	task, err = loadCoachingTask(db, caller, task.ID)
	return task.toContract(caller.Location), err
}

// prepareCoachingLinks checks the driver and event of task, and assigns its module.
func prepareCoachingLinks(tx *gorm.DB, caller auth.Principal, task CoachingTask) error {
	if err := account.RequireActiveDrivers(tx, task.FleetID, task.DriverID); err != nil {
		return err
	}
	if task.EventID != nil {
		if _, err := loadEvent(tx.Where("driver_id = ? AND voided_at IS NULL", task.DriverID), caller, *task.EventID); err != nil {
			return err
		}
	}
	if task.ModuleID == nil {
		return nil
	}
	return training.AssignModule(tx, task.FleetID, *task.ModuleID, task.DriverID)
}

// ListCoachingTasks returns a page of the fleet's coaching tasks.
func (service Service) ListCoachingTasks(ctx context.Context, caller auth.Principal, cursor *string) (contract.CoachingTaskPage, error) {
	query := selectCoaching(service.DB.WithContext(ctx), caller).Where("coaching_tasks.fleet_id = ?", caller.FleetID)
	tasks, nextCursor, err := database.FindPage(query, "coaching_tasks.created_at", "coaching_tasks.id", cursor,
		func(task CoachingTask) database.SortKey { return database.SortKey{Time: task.CreatedAt, ID: task.ID} })
	return contract.CoachingTaskPage{Items: convertCoachingTasks(tasks, caller.Location), NextCursor: nextCursor}, err
}

// DeleteCoachingTask withdraws a task that is still open.
func (service Service) DeleteCoachingTask(ctx context.Context, caller auth.Principal, taskID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	task, err := loadCoachingTask(db, caller, taskID)
	if err != nil {
		return err
	}
	deletion := db.Delete(&CoachingTask{}, "id = ? AND completed_at IS NULL", taskID)
	if deletion.Error != nil {
		return fmt.Errorf("delete coaching task %s: %w", taskID, deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return apperror.New(http.StatusConflict, "coaching_completed", "coaching task %s is already completed", taskID)
	}
	service.publishChange(ctx, task.FleetID, task.DriverID)
	return nil
}

// listDriverCoaching returns the driver's open tasks, earliest due first, then those completed since completedSince.
func listDriverCoaching(db *gorm.DB, caller auth.Principal, driverID uuid.UUID, completedSince time.Time) ([]contract.CoachingTask, error) {
	var tasks []CoachingTask
	err := selectCoaching(db, caller).Where("coaching_tasks.driver_id = ?", driverID).
		Where("coaching_tasks.completed_at IS NULL OR coaching_tasks.completed_at >= ?", completedSince).
		Order("coaching_tasks.completed_at DESC NULLS FIRST, coaching_tasks.due_date, coaching_tasks.id").Find(&tasks).Error
	return convertCoachingTasks(tasks, caller.Location), err
}

func loadCoachingTask(db *gorm.DB, caller auth.Principal, taskID uuid.UUID) (CoachingTask, error) {
	query := selectCoaching(db, caller).Where("coaching_tasks.id = ? AND coaching_tasks.fleet_id = ?", taskID, caller.FleetID)
	if !caller.IsManager() {
		query = query.Where("coaching_tasks.driver_id = ?", caller.UserID)
	}
	var task CoachingTask
	err := query.Take(&task).Error
	return task, database.MapNotFound(err, "coaching task", taskID)
}

// selectCoaching omits a voided event, and a module that is no longer assigned, since the driver cannot view them.
// As in training, a driver reads a starter module's title in their own language.
func selectCoaching(db *gorm.DB, caller auth.Principal) *gorm.DB {
	translationKey := lo.Ternary(caller.IsManager(), "", string(caller.Locale))
	return db.Model(&CoachingTask{}).Preload("Event", "voided_at IS NULL").
		Select(`coaching_tasks.*, drivers.display_name AS driver_name, coaches.display_name AS coach_name,
			coalesce(modules.translations -> CAST(? AS text) ->> 'title', modules.title) AS module_title,
			coalesce(assignments.viewed_at, assignments.passed_at) IS NOT NULL AS is_module_viewed`, translationKey).
		Joins(`JOIN users drivers ON drivers.id = coaching_tasks.driver_id
			LEFT JOIN users coaches ON coaches.id = coaching_tasks.created_by
			LEFT JOIN training_assignments assignments
				ON assignments.module_id = coaching_tasks.module_id AND assignments.driver_id = coaching_tasks.driver_id
			LEFT JOIN training_modules modules ON modules.id = assignments.module_id`)
}

func convertCoachingTasks(tasks []CoachingTask, location *time.Location) []contract.CoachingTask {
	return lo.Map(tasks, func(task CoachingTask, _ int) contract.CoachingTask { return task.toContract(location) })
}
