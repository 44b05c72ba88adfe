package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

type conversationRow struct {
	DriverID       uuid.UUID
	DriverName     string
	IsActiveDriver bool
	DutyStatus     contract.DutyStatus
	UnreadCount    int
	LastMessageID  *uuid.UUID
}

// ListConversations returns a manager's conversations: the most recent first, then the empty ones by name.
func (service Service) ListConversations(ctx context.Context, caller auth.Principal) ([]contract.Conversation, error) {
	db := service.DB.WithContext(ctx)
	return loadConversations(db, selectConversations(db, caller).
		Where("latest.id IS NOT NULL OR (role = 'driver' AND deactivated_at IS NULL)").
		Order("latest.created_at DESC NULLS LAST, lower(display_name), users.id"))
}

// GetConversation returns one driver's conversation.
func (service Service) GetConversation(ctx context.Context, caller auth.Principal, driverID uuid.UUID) (contract.Conversation, error) {
	if !caller.IsManager() && driverID != caller.UserID {
		return contract.Conversation{}, apperror.NewNotFound("conversation", driverID)
	}
	db := service.DB.WithContext(ctx)
	conversations, err := loadConversations(db, selectConversations(db, caller).Where("users.id = ?", driverID))
	if err != nil {
		return contract.Conversation{}, err
	}
	if len(conversations) == 0 {
		return contract.Conversation{}, apperror.NewNotFound("conversation", driverID)
	}
	return conversations[0], nil
}

func selectConversations(db *gorm.DB, caller auth.Principal) *gorm.DB {
	unreadCount := selectUnread(db, caller).Select("count(*)").Where("driver_id = users.id")
	return db.Table("users").
		Select(`users.id AS driver_id, display_name AS driver_name, role = 'driver' AND deactivated_at IS NULL AS is_active_driver,
			latest.id AS last_message_id, (?) AS unread_count,
			coalesce((SELECT status FROM duty_events WHERE driver_id = users.id AND end_at IS NULL
				ORDER BY start_at DESC, id DESC LIMIT 1), 'OFF') AS duty_status`, unreadCount).
		Joins(`LEFT JOIN LATERAL (SELECT id, created_at FROM messages WHERE driver_id = users.id
			ORDER BY created_at DESC, id DESC LIMIT 1) latest ON true`).
		Where("users.fleet_id = ?", caller.FleetID)
}

func loadConversations(db, query *gorm.DB) ([]contract.Conversation, error) {
	var rows []conversationRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load conversations: %w", err)
	}
	messageIDs := lo.FilterMap(rows, func(row conversationRow, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(row.LastMessageID), row.LastMessageID != nil
	})
	var lastMessages []Message
	if err := selectWithSender(db).Where("messages.id IN ?", messageIDs).Find(&lastMessages).Error; err != nil {
		return nil, fmt.Errorf("load last messages: %w", err)
	}
	lastMessageByDriverID := lo.SliceToMap(lastMessages, func(message Message) (uuid.UUID, *contract.Message) {
		return message.DriverID, new(message.toContract())
	})
	return lo.Map(rows, func(row conversationRow, _ int) contract.Conversation {
		return contract.Conversation{
			DriverID: row.DriverID, DriverName: row.DriverName, IsActiveDriver: row.IsActiveDriver,
			DutyStatus: row.DutyStatus, UnreadCount: row.UnreadCount, LastMessage: lastMessageByDriverID[row.DriverID],
		}
	}), nil
}
