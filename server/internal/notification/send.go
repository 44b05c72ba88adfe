package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

const insertBatchSize = 1000

// Text is a sentence in each of the app's languages.
type Text struct{ En, Es string }

// Translate returns the sentence in locale.
func (text Text) Translate(locale contract.Locale) string {
	if locale == contract.LocaleEs {
		return text.Es
	}
	return text.En
}

// Notice is an inbox entry. Pressing it opens Screen, a route name of the app, with Params.
type Notice struct {
	// Category is one of: message, sos, work, safety, reward, fleet.
	Category    string
	Title, Body Text
	Screen      string
	Params      map[string]string
	// GroupKey, when set, makes the notice replace the recipient's earlier entry with the same key.
	GroupKey string
	// SubjectID, when set, is the user whom the notice names. The entry is deleted with that user.
	SubjectID *uuid.UUID
}

type recipient struct {
	ID      uuid.UUID
	Locale  contract.Locale
	IsMuted bool
}

// SendToUsers stores and pushes notice. Call it after commit; a failure is logged.
func (service Service) SendToUsers(ctx context.Context, notice Notice, userIDs ...uuid.UUID) {
	service.sendOrLog(ctx, notice, clause.Expr{SQL: "users.id IN ?", Vars: []any{userIDs}})
}

// SendToManagers is SendToUsers for the active managers of a fleet.
func (service Service) SendToManagers(ctx context.Context, notice Notice, fleetID uuid.UUID) {
	service.sendOrLog(ctx, notice, clause.Expr{SQL: "fleet_id = ? AND role = 'manager'", Vars: []any{fleetID}})
}

func (service Service) sendOrLog(ctx context.Context, notice Notice, userCondition clause.Expr) {
	if err := service.sendNotice(ctx, notice, userCondition); err != nil {
		service.Logger.ErrorContext(ctx, "send notification failed", "category", notice.Category, "error", err)
	}
}

func (service Service) sendNotice(ctx context.Context, notice Notice, userCondition clause.Expr) error {
	if !contract.NotificationCategory(notice.Category).Valid() {
		return fmt.Errorf("category %q is not a NotificationCategory", notice.Category)
	}
	db := service.DB.WithContext(ctx)
	var recipients []recipient
	err := db.Table("users").Joins("LEFT JOIN notification_preferences ON user_id = users.id").
		Select("users.id, locale, coalesce(muted_categories @> to_jsonb(?::text), false) AS is_muted", notice.Category).
		Where("deactivated_at IS NULL").Where(userCondition).Scan(&recipients).Error
	if err != nil || len(recipients) == 0 {
		return err
	}
	createdAt := service.Now().Truncate(time.Millisecond)
	entries := lo.Map(recipients, func(user recipient, _ int) Notification { return buildEntry(notice, user.ID, createdAt) })
	replaceGroupEntry := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"subject_id", "title", "body", "created_at", "read_at"}),
	}
	if err := db.Clauses(replaceGroupEntry).CreateInBatches(entries, insertBatchSize).Error; err != nil {
		return fmt.Errorf("store notifications: %w", err)
	}
	userIDs := lo.Map(recipients, func(user recipient, _ int) uuid.UUID { return user.ID })
	service.Realtime.PublishChange(ctx, realtime.ToUsers(userIDs...), "Notifications")

	var failures []error
	for index, user := range recipients {
		if !user.IsMuted {
			message := entries[index].toPushMessage(user.Locale)
			failures = append(failures, service.Push.Send(ctx, user.ID, message.Title, message.Body, message.Data))
		}
	}
	return errors.Join(failures...)
}

func buildEntry(notice Notice, userID uuid.UUID, createdAt time.Time) Notification {
	id := uuid.Must(uuid.NewV7())
	if notice.GroupKey != "" {
		// A group keeps one ID, so the phone also replaces its notification.
		id = uuid.NewSHA1(userID, []byte(notice.GroupKey))
	}
	return Notification{
		ID: id, UserID: userID, SubjectID: notice.SubjectID, GroupKey: lo.EmptyableToPtr(notice.GroupKey),
		Category: contract.NotificationCategory(notice.Category), Title: notice.Title, Body: notice.Body,
		Screen: notice.Screen, Params: lo.CoalesceMapOrEmpty(notice.Params), CreatedAt: createdAt,
	}
}
