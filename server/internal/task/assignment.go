package task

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
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

// maxDueOffset is how far dueAt may be from the present, in either direction.
const maxDueOffset = 366 * 24 * time.Hour

// Assign gives each driver a task with a copy of the form.
func (service Service) Assign(ctx context.Context, fleetID uuid.UUID, request contract.TaskAssignmentRequest) ([]contract.Task, error) {
	now := service.Now()
	if request.DueAt != nil && request.DueAt.Sub(now).Abs() > maxDueOffset {
		return nil, apperror.NewInvalidField("dueAt", "range", "dueAt %s is more than a year from now", request.DueAt)
	}
	title := strings.TrimSpace(request.Title)
	requestID := lo.FromPtrOr(request.RequestID, uuid.New())
	var tasks, newTasks []Task
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.RequireActiveDrivers(tx, fleetID, request.DriverIds...); err != nil {
			return err
		}
		var form Form
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Take(&form, "id = ? AND fleet_id = ?", request.FormID, fleetID).Error
		if err != nil {
			return database.MapNotFound(err, "form", request.FormID)
		}
		requestedTasks := lo.Map(request.DriverIds, func(driverID uuid.UUID, _ int) Task {
			return Task{
				ID: deriveTaskID(requestID, driverID, request), FleetID: fleetID, DriverID: driverID, FormID: &form.ID, Title: title,
				Tiles: form.Tiles, Answers: []contract.TaskAnswer{}, DueAt: request.DueAt, CreatedAt: now,
			}
		})
		taskIDs := lo.Map(requestedTasks, func(task Task, _ int) uuid.UUID { return task.ID })
		var storedIDs []uuid.UUID
		if err := tx.Model(&Task{}).Where("id IN ?", taskIDs).Pluck("id", &storedIDs).Error; err != nil {
			return fmt.Errorf("find the tasks of request %s: %w", requestID, err)
		}
		newTasks = lo.WithoutBy(requestedTasks, func(task Task) uuid.UUID { return task.ID }, storedIDs...)
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(newTasks, len(requestedTasks)).Error; err != nil {
			return fmt.Errorf("insert %d tasks: %w", len(newTasks), err)
		}
		return selectTasks(tx, fleetID).Order("users.display_name").Find(&tasks, "tasks.id IN ?", taskIDs).Error
	})
	if err != nil {
		return nil, err
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(fleetID, request.DriverIds...), "Tasks", "Overview")
	newDriverIDs := lo.Map(newTasks, func(task Task, _ int) uuid.UUID { return task.DriverID })
	service.notifyDrivers(ctx, notification.Text{En: "New task", Es: "Nueva tarea"}, title, newDriverIDs...)
	return convertTasks(tasks), nil
}

// deriveTaskID returns the same ID for a retry, and another one if the manager has changed the task since.
func deriveTaskID(requestID, driverID uuid.UUID, request contract.TaskAssignmentRequest) uuid.UUID {
	return uuid.NewSHA1(requestID, fmt.Appendf(nil, "%s %s %d %s", driverID, request.FormID, lo.FromPtr(request.DueAt).Unix(), request.Title))
}

// Cancel withdraws an open task. The row stays, because an offline phone may still send its answers.
func (service Service) Cancel(ctx context.Context, fleetID, taskID uuid.UUID) error {
	task, err := service.Get(ctx, fleetID, taskID)
	if err != nil {
		return err
	}
	result := service.DB.WithContext(ctx).Model(&Task{ID: taskID}).Where("completed_at IS NULL").Update("cancelled_at", service.Now())
	if result.Error != nil {
		return fmt.Errorf("cancel task %s: %w", taskID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(http.StatusConflict, "task_completed", "task %s is already completed", taskID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(fleetID, task.DriverID), "Tasks", "Overview")
	service.notifyDrivers(ctx, notification.Text{En: "Task canceled", Es: "Tarea cancelada"}, task.Title, task.DriverID)
	return nil
}

func (service Service) notifyDrivers(ctx context.Context, heading notification.Text, taskTitle string, driverIDs ...uuid.UUID) {
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
		Category: "work", Title: heading, Body: notification.Text{En: taskTitle, Es: taskTitle}, Screen: "Tasks",
	}, driverIDs...)
}
