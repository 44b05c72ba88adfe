package task

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

// submitterRoles includes managers, because a driver can be promoted while their answers are queued.
var submitterRoles = []contract.Role{contract.RoleDriver, contract.RoleManager}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{
		{Kind: "taskProgress", Roles: submitterRoles, Store: datasync.StoreEach(service.storeProgress)},
		{Kind: "taskCompletion", Roles: submitterRoles, Store: datasync.StoreEach(service.storeCompletion)},
	}
}

func (service Service) storeProgress(batch *datasync.Batch, item datasync.Item) (bool, error) {
	progress, err := datasync.DecodePayload[contract.TaskProgress](item)
	if err != nil {
		return false, err
	}
	task, err := lockOwnTask(batch, progress.TaskID)
	if err != nil {
		return false, err
	}
	completedTileCount := min(progress.CompletedTileCount, len(task.Tiles))
	if completedTileCount <= task.CompletedTileCount {
		return false, nil
	}
	if err := batch.Tx.Model(&task).Update("completed_tile_count", completedTileCount).Error; err != nil {
		return false, fmt.Errorf("update progress of task %s: %w", task.ID, err)
	}
	batch.AfterCommit(func(ctx context.Context) {
		service.Realtime.PublishChange(ctx, realtime.ToManagers(task.FleetID), "Tasks")
	})
	return true, nil
}

// storeCompletion keeps the first answers that arrive. They also undo a cancellation, since the work was done.
func (service Service) storeCompletion(batch *datasync.Batch, item datasync.Item) (bool, error) {
	completion, err := datasync.DecodePayload[contract.TaskCompletion](item)
	if err != nil {
		return false, err
	}
	task, err := lockOwnTask(batch, completion.TaskID)
	if err != nil || task.CompletedAt != nil {
		return false, err
	}
	if err := validateAnswers(task.Tiles, completion.Answers); err != nil {
		return false, err
	}
	task.Answers, task.CompletedTileCount, task.CompletedAt, task.CancelledAt = completion.Answers, len(task.Tiles), &item.OccurredAt, nil
	if err := batch.Tx.Save(&task).Error; err != nil {
		return false, fmt.Errorf("complete task %s: %w", task.ID, err)
	}
	fileIDs := lo.FlatMap(task.Answers, func(answer contract.TaskAnswer, _ int) []uuid.UUID { return lo.FromPtr(answer.FileIds) })
	err = file.Attach(batch.Tx, file.Attachment{FleetID: task.FleetID, AttachedBy: task.DriverID, DriverID: &task.DriverID, FileIDs: fileIDs})
	if err != nil {
		return false, err
	}
	batch.AfterCommit(func(ctx context.Context) { service.publishCompletion(ctx, task, batch.Caller.DisplayName) })
	return true, nil
}

func lockOwnTask(batch *datasync.Batch, taskID uuid.UUID) (Task, error) {
	var task Task
	err := batch.Tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Take(&task, "id = ? AND fleet_id = ? AND driver_id = ?", taskID, batch.Caller.FleetID, batch.Caller.UserID).Error
	return task, database.MapNotFound(err, "task", taskID)
}

func (service Service) publishCompletion(ctx context.Context, task Task, driverName string) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(task.FleetID, task.DriverID), "Tasks", "Rewards", "Overview")
	notification.Service{Dependencies: service.Dependencies}.SendToManagers(ctx, notification.Notice{
		Category: "work",
		Title:    notification.Text{En: driverName + " completed a task", Es: driverName + " completó una tarea"},
		Body:     notification.Text{En: task.Title, Es: task.Title},
		Screen:   "TaskReview", Params: map[string]string{"taskId": task.ID.String()}, SubjectID: &task.DriverID,
	}, task.FleetID)
}
