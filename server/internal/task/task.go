// Package task manages forms, assigned tasks and their answers.
package task

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

const (
	openCondition      = "tasks.completed_at IS NULL AND tasks.cancelled_at IS NULL"
	completedCondition = "tasks.completed_at IS NOT NULL"
)

// Service implements the form and task operations.
type Service struct {
	*platform.Dependencies
}

// Task is one driver's copy of a form, and their answers once it is completed.
type Task struct {
	ID                 uuid.UUID
	FleetID            uuid.UUID
	DriverID           uuid.UUID
	FormID             *uuid.UUID
	Title              string
	Tiles              []contract.FormTile   `gorm:"serializer:json"`
	Answers            []contract.TaskAnswer `gorm:"serializer:json"`
	CompletedTileCount int
	DueAt              *time.Time
	CreatedAt          time.Time
	CompletedAt        *time.Time
	CancelledAt        *time.Time

	DriverName string `gorm:"->"`
}

func (task Task) getStatus() contract.TaskStatus {
	switch {
	case task.CompletedAt != nil:
		return contract.TaskStatusDone
	case task.CompletedTileCount > 0:
		return contract.TaskStatusInProgress
	default:
		return contract.TaskStatusOpen
	}
}

func (task Task) toContract() contract.Task {
	return contract.Task{
		ID: task.ID, DriverID: task.DriverID, DriverName: task.DriverName, FormID: task.FormID, Title: task.Title,
		Status: task.getStatus(), Tiles: task.Tiles, CompletedTileCount: task.CompletedTileCount, Answers: task.Answers,
		DueAt: task.DueAt, CreatedAt: task.CreatedAt, CompletedAt: task.CompletedAt,
	}
}

// List returns a page of open tasks by the time of assignment, or of completed ones by the time of completion.
func (service Service) List(ctx context.Context, caller auth.Principal, params contract.ListTasksParams) (contract.TaskPage, error) {
	db := service.DB.WithContext(ctx)
	condition, timeColumn := openCondition, "tasks.created_at"
	if params.Completed {
		condition, timeColumn = completedCondition, "tasks.completed_at"
	}
	query := selectTasks(db, caller.FleetID).Where(condition)
	if params.DriverID != nil {
		if _, err := auth.LoadVisibleUser(db, caller, *params.DriverID); err != nil {
			return contract.TaskPage{}, err
		}
		query = query.Where("tasks.driver_id = ?", *params.DriverID)
	}
	tasks, nextCursor, err := database.FindPage(query, timeColumn, "tasks.id", params.Cursor, func(task Task) database.SortKey {
		return database.SortKey{Time: lo.FromPtrOr(task.CompletedAt, task.CreatedAt), ID: task.ID}
	})
	return contract.TaskPage{Items: convertTasks(tasks), NextCursor: nextCursor}, err
}

// ListOwn returns caller's open tasks, followed by the first page of their completed ones.
func (service Service) ListOwn(ctx context.Context, caller auth.Principal) ([]contract.Task, error) {
	var openTasks []Task
	err := selectTasks(service.DB.WithContext(ctx), caller.FleetID).Where(openCondition).
		Order("tasks.created_at, tasks.id").Find(&openTasks, "tasks.driver_id = ?", caller.UserID).Error
	if err != nil {
		return nil, fmt.Errorf("list open tasks of driver %s: %w", caller.UserID, err)
	}
	completedPage, err := service.List(ctx, caller, contract.ListTasksParams{Completed: true, DriverID: &caller.UserID})
	// A task that is completed between the two queries is in both results.
	return lo.UniqBy(append(convertTasks(openTasks), completedPage.Items...), func(task contract.Task) uuid.UUID { return task.ID }), err
}

// Get returns a task of the fleet that is not cancelled.
func (service Service) Get(ctx context.Context, fleetID, taskID uuid.UUID) (contract.Task, error) {
	var task Task
	err := selectTasks(service.DB.WithContext(ctx), fleetID).Take(&task, "tasks.id = ? AND tasks.cancelled_at IS NULL", taskID).Error
	return task.toContract(), database.MapNotFound(err, "task", taskID)
}

func selectTasks(db *gorm.DB, fleetID uuid.UUID) *gorm.DB {
	return db.Model(&Task{}).Select("tasks.*, users.display_name AS driver_name").
		Joins("JOIN users ON users.id = tasks.driver_id").Where("tasks.fleet_id = ?", fleetID)
}

func convertTasks(tasks []Task) []contract.Task {
	return lo.Map(tasks, func(task Task, _ int) contract.Task { return task.toContract() })
}
