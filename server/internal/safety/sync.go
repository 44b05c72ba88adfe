package safety

import (
	"context"
	"net/http"
	"strings"

	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
)

// ListSyncHandlers returns the handlers of a driver's responses to events and coaching.
func (service Service) ListSyncHandlers() []datasync.Handler {
	roles := []contract.Role{contract.RoleDriver}
	return []datasync.Handler{
		{Kind: "safetyAcknowledgement", Roles: roles, Store: datasync.StoreEach(service.storeAcknowledgement)},
		{Kind: "safetyComment", Roles: roles, Store: datasync.StoreEach(service.storeComment)},
		{Kind: "coachingCompletion", Roles: roles, Store: datasync.StoreEach(service.storeCompletion)},
	}
}

func (service Service) storeAcknowledgement(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.SafetyAcknowledgement](item)
	if err != nil {
		return false, err
	}
	event, err := loadEvent(batch.Tx, batch.Caller, payload.EventID)
	if err != nil {
		return false, err
	}
	return service.finishUpdate(batch, batch.Tx.Model(&event).Where("acknowledged_at IS NULL").Update("acknowledged_at", item.OccurredAt))
}

func (service Service) storeComment(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.SafetyComment](item)
	if err != nil {
		return false, err
	}
	event, err := loadEvent(batch.Tx, batch.Caller, payload.EventID)
	if err != nil {
		return false, err
	}
	comment := strings.TrimSpace(payload.Text)
	isNew, err := service.finishUpdate(batch, batch.Tx.Model(&event).
		Where("commented_at IS NULL OR (commented_at <= ? AND driver_comment <> ?)", item.OccurredAt, comment).
		Updates(Event{DriverComment: &comment, CommentedAt: &item.OccurredAt}))
	if isNew {
		batch.AfterCommit(func(ctx context.Context) {
			service.getNotifications().SendToManagers(ctx, buildCommentNotice(event, comment), event.FleetID)
		})
	}
	return isNew, err
}

func (service Service) storeCompletion(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.CoachingCompletion](item)
	if err != nil {
		return false, err
	}
	task, err := loadCoachingTask(batch.Tx, batch.Caller, payload.CoachingTaskID)
	if err != nil || task.CompletedAt != nil {
		return false, err
	}
	if task.ModuleTitle != nil && !task.IsModuleViewed {
		return false, apperror.New(http.StatusConflict, "coaching_not_viewed", "module %s of coaching task %s has not been viewed", task.ModuleID, task.ID)
	}
	return service.finishUpdate(batch, batch.Tx.Model(&CoachingTask{ID: task.ID}).Update("completed_at", item.OccurredAt))
}

// finishUpdate reports whether update changed a row, and publishes the change if so.
func (service Service) finishUpdate(batch *datasync.Batch, update *gorm.DB) (bool, error) {
	if update.RowsAffected == 0 {
		return false, update.Error
	}
	batch.AfterCommit(func(ctx context.Context) { service.publishChange(ctx, batch.Caller.FleetID, batch.Caller.UserID) })
	return true, update.Error
}
