package message

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

const maximumPreviewLength = 140

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	roles := []contract.Role{contract.RoleDriver, contract.RoleManager}
	return []datasync.Handler{{Kind: "message", Roles: roles, Store: datasync.StoreEach(service.storeMessage)}}
}

func (service Service) storeMessage(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.MessagePayload](item)
	if err != nil {
		return false, err
	}
	if payload.Text == nil && payload.PhotoID == nil {
		return false, apperror.NewInvalidField("payload.text", "required", "a message needs text or photoId")
	}
	sender := batch.Caller
	if _, err := auth.LoadVisibleUser(batch.Tx, sender, payload.DriverID); err != nil {
		return false, err
	}
	message := Message{
		ID: item.ID, FleetID: sender.FleetID, DriverID: payload.DriverID, SenderID: &sender.UserID, SenderName: &sender.DisplayName,
		IsFromDriver: sender.UserID == payload.DriverID, Text: strings.TrimSpace(lo.FromPtr(payload.Text)), PhotoID: payload.PhotoID,
		OccurredAt: item.OccurredAt, CreatedAt: batch.ReceivedAt,
	}
	result := batch.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&message)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	batch.AfterCommit(func(ctx context.Context) { service.announceMessage(ctx, message) })
	if message.PhotoID == nil {
		return true, nil
	}
	return true, file.Attach(batch.Tx, file.Attachment{
		FleetID: sender.FleetID, AttachedBy: sender.UserID, FileIDs: []uuid.UUID{*message.PhotoID}, DriverID: &message.DriverID,
	})
}

// announceMessage notifies before it publishes, so a reader's receipt always finds the inbox entry.
func (service Service) announceMessage(ctx context.Context, message Message) {
	preview := lo.Substring(message.Text, 0, maximumPreviewLength)
	notice := notification.Notice{
		Category:  "message",
		Title:     notification.Text{En: *message.SenderName, Es: *message.SenderName},
		Body:      notification.Text{En: preview, Es: preview},
		GroupKey:  buildGroupKey(message.DriverID, message.IsFromDriver),
		SubjectID: message.SenderID,
	}
	if preview == "" {
		notice.Body = notification.Text{En: "Sent a photo", Es: "Envió una foto"}
	}
	notifications := notification.Service{Dependencies: service.Dependencies}
	if message.IsFromDriver {
		notice.Screen, notice.Params = "Conversation", map[string]string{"driverId": message.DriverID.String()}
		notifications.SendToManagers(ctx, notice, message.FleetID)
	} else {
		notice.Screen = "Messages"
		notifications.SendToUsers(ctx, notice, message.DriverID)
	}
	service.Realtime.Publish(ctx, realtime.ToManagersAnd(message.FleetID, message.DriverID), realtime.MessageNew, message.toContract())
}

// buildGroupKey names the single inbox entry that stands for one direction of a conversation.
func buildGroupKey(driverID uuid.UUID, isFromDriver bool) string {
	return fmt.Sprintf("message:%s:%s", lo.Ternary(isFromDriver, "from", "to"), driverID)
}
