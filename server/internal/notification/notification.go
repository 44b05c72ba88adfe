// Package notification stores each user's inbox and pushes new entries.
package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

const (
	retentionPeriod        = 90 * 24 * time.Hour
	maximumMissedPushCount = 10
)

// Service implements the notification operations.
type Service struct {
	*platform.Dependencies
}

// Notification is an entry of one user's inbox.
type Notification struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	SubjectID *uuid.UUID
	GroupKey  *string
	Category  contract.NotificationCategory
	Title     Text `gorm:"serializer:json"`
	Body      Text `gorm:"serializer:json"`
	Screen    string
	Params    map[string]string `gorm:"serializer:json"`
	CreatedAt time.Time
	ReadAt    *time.Time
}

func (entry Notification) toContract(locale contract.Locale) contract.InboxEntry {
	return contract.InboxEntry{
		ID: entry.ID, Category: entry.Category, Title: entry.Title.Translate(locale), Body: entry.Body.Translate(locale),
		Screen: entry.Screen, Params: entry.Params, CreatedAt: entry.CreatedAt, ReadAt: entry.ReadAt,
	}
}

func (entry Notification) toPushMessage(locale contract.Locale) contract.PushMessage {
	return contract.PushMessage{
		Title: entry.Title.Translate(locale),
		Body:  entry.Body.Translate(locale),
		Data: contract.PushData{
			NotificationID: entry.ID, Category: entry.Category, Screen: entry.Screen, Params: entry.Params, CreatedAt: entry.CreatedAt,
		},
	}
}

func (service Service) selectInbox(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return service.DB.WithContext(ctx).Model(&Notification{}).Where("user_id = ?", userID)
}

// List returns a page of the caller's inbox, in the caller's language.
func (service Service) List(ctx context.Context, caller auth.Principal, cursor *string) (contract.InboxPage, error) {
	entries, nextCursor, err := database.FindPage(service.selectInbox(ctx, caller.UserID), "created_at", "id", cursor,
		func(entry Notification) database.SortKey {
			return database.SortKey{Time: entry.CreatedAt, ID: entry.ID}
		})
	items := lo.Map(entries, func(entry Notification, _ int) contract.InboxEntry { return entry.toContract(caller.Locale) })
	return contract.InboxPage{Items: items, NextCursor: nextCursor}, err
}

// ListMissedPushes returns the pushes of the latest unread, unmuted entries after since, oldest first.
func (service Service) ListMissedPushes(ctx context.Context, caller auth.Principal, since time.Time) ([]contract.PushMessage, error) {
	var entries []Notification
	err := service.selectInbox(ctx, caller.UserID).Where("read_at IS NULL AND created_at > ?", since).
		Where(`NOT EXISTS (SELECT FROM notification_preferences
			WHERE user_id = notifications.user_id AND muted_categories @> to_jsonb(notifications.category))`).
		Order("created_at DESC").Limit(maximumMissedPushCount).Find(&entries).Error
	slices.Reverse(entries)
	return lo.Map(entries, func(entry Notification, _ int) contract.PushMessage { return entry.toPushMessage(caller.Locale) }), err
}

// CountUnread returns the number of unread entries in the user's inbox.
func (service Service) CountUnread(ctx context.Context, userID uuid.UUID) (int, error) {
	var unreadCount int64
	err := service.selectInbox(ctx, userID).Where("read_at IS NULL").Count(&unreadCount).Error
	return int(unreadCount), err
}

// MarkRead marks one of the user's entries as read.
func (service Service) MarkRead(ctx context.Context, userID, notificationID uuid.UUID) error {
	result := service.selectInbox(ctx, userID).Where("id = ?", notificationID).
		Update("read_at", gorm.Expr("coalesce(read_at, ?)", service.Now()))
	if result.Error != nil {
		return fmt.Errorf("mark notification %s as read: %w", notificationID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound("notification", notificationID)
	}
	service.Realtime.PublishChange(ctx, realtime.ToUsers(userID), "Notifications")
	return nil
}

// MarkAllRead marks every entry of the user as read.
func (service Service) MarkAllRead(ctx context.Context, userID uuid.UUID) error {
	if err := service.selectInbox(ctx, userID).Where("read_at IS NULL").Update("read_at", service.Now()).Error; err != nil {
		return fmt.Errorf("mark inbox of user %s as read: %w", userID, err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToUsers(userID), "Notifications")
	return nil
}

// MarkGroupRead marks every user's entry with groupKey as read. A failure is logged.
func (service Service) MarkGroupRead(ctx context.Context, groupKey string) {
	var userIDs []uuid.UUID
	err := service.DB.WithContext(ctx).Raw("UPDATE notifications SET read_at = ? WHERE group_key = ? AND read_at IS NULL RETURNING user_id",
		service.Now(), groupKey).Scan(&userIDs).Error
	if err != nil {
		service.Logger.ErrorContext(ctx, "mark notifications as read failed", "groupKey", groupKey, "error", err)
	} else if len(userIDs) > 0 {
		service.Realtime.PublishChange(ctx, realtime.ToUsers(userIDs...), "Notifications")
	}
}

// NewExpiryJob returns the job that deletes entries older than retentionPeriod.
func (service Service) NewExpiryJob() jobs.Job {
	return jobs.Job{Name: "notification:expire", Schedule: "17 8 * * *", Run: func(ctx context.Context) error {
		return service.DB.WithContext(ctx).Where("created_at < ?", service.Now().Add(-retentionPeriod)).Delete(&Notification{}).Error
	}}
}
