// Package message stores the conversation of each driver.
package message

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
	"dutyline/server/internal/notification"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

// Service implements the message operations.
type Service struct {
	*platform.Dependencies
}

// Message belongs to the conversation between one driver and all the fleet's managers.
type Message struct {
	ID           uuid.UUID
	FleetID      uuid.UUID
	DriverID     uuid.UUID
	SenderID     *uuid.UUID
	SenderName   *string `gorm:"->"`
	IsFromDriver bool
	Text         string
	PhotoID      *uuid.UUID
	OccurredAt   time.Time
	CreatedAt    time.Time
	ReadAt       *time.Time
}

func (message Message) toContract() contract.Message {
	return contract.Message{
		ID: message.ID, DriverID: message.DriverID, SenderID: message.SenderID, SenderName: message.SenderName,
		IsFromDriver: message.IsFromDriver, Text: message.Text, PhotoID: message.PhotoID,
		OccurredAt: message.OccurredAt, CreatedAt: message.CreatedAt, ReadAt: message.ReadAt,
	}
}

func selectWithSender(db *gorm.DB) *gorm.DB {
	return db.Model(&Message{}).Select("messages.*, users.display_name AS sender_name").Joins("LEFT JOIN users ON users.id = sender_id")
}

// selectUnread selects the unread messages that caller receives. Managers share one read state.
func selectUnread(db *gorm.DB, caller auth.Principal) *gorm.DB {
	query := db.Model(&Message{}).Where("fleet_id = ? AND read_at IS NULL AND is_from_driver = ?", caller.FleetID, caller.IsManager())
	if caller.IsManager() {
		return query
	}
	return query.Where("driver_id = ?", caller.UserID)
}

// List returns a page of a conversation, in the order in which the server received it.
func (service Service) List(ctx context.Context, caller auth.Principal, driverID uuid.UUID, cursor *string) (contract.MessagePage, error) {
	db := service.DB.WithContext(ctx)
	if _, err := auth.LoadVisibleUser(db, caller, driverID); err != nil {
		return contract.MessagePage{}, err
	}
	messages, nextCursor, err := database.FindPage(selectWithSender(db).Where("driver_id = ?", driverID), "messages.created_at", "messages.id", cursor,
		func(message Message) database.SortKey {
			return database.SortKey{Time: message.CreatedAt, ID: message.ID}
		})
	items := lo.Map(messages, func(message Message, _ int) contract.Message { return message.toContract() })
	return contract.MessagePage{Items: items, NextCursor: nextCursor}, err
}

// CountUnread returns the number of messages that caller has not read.
func (service Service) CountUnread(ctx context.Context, caller auth.Principal) (int, error) {
	var unreadCount int64
	err := selectUnread(service.DB.WithContext(ctx), caller).Count(&unreadCount).Error
	return int(unreadCount), err
}

// MarkRead marks the messages that caller received as read, up to and including messageID.
func (service Service) MarkRead(ctx context.Context, caller auth.Principal, driverID, messageID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	if _, err := auth.LoadVisibleUser(db, caller, driverID); err != nil {
		return err
	}
	var lastRead Message
	if err := db.Take(&lastRead, "driver_id = ? AND id = ?", driverID, messageID).Error; err != nil {
		return database.MapNotFound(err, "message", messageID)
	}
	readAt := service.Now()
	result := selectUnread(db, caller).Where("driver_id = ? AND (created_at, id) <= (?, ?)", driverID, lastRead.CreatedAt, lastRead.ID).
		Update("read_at", readAt)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	service.Realtime.Publish(ctx, realtime.ToManagersAnd(caller.FleetID, driverID), realtime.MessageRead,
		contract.ReadReceipt{DriverID: driverID, MessageID: messageID, ReadAt: readAt})

	var remainingCount int64
	if err := selectUnread(db, caller).Where("driver_id = ?", driverID).Count(&remainingCount).Error; err != nil {
		return fmt.Errorf("count unread messages of driver %s: %w", driverID, err)
	}
	if remainingCount == 0 {
		notification.Service{Dependencies: service.Dependencies}.MarkGroupRead(ctx, buildGroupKey(driverID, caller.IsManager()))
	}
	return nil
}
