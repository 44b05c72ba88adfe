package reward

import (
	"context"
	"fmt"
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
	"dutyline/server/internal/notification"
	"dutyline/server/internal/realtime"
)

// Kudos is a manager's praise of a driver.
type Kudos struct {
	ID         uuid.UUID
	FleetID    uuid.UUID
	DriverID   uuid.UUID
	DriverName string `gorm:"->"`
	SenderID   *uuid.UUID
	SenderName *string `gorm:"->"`
	Text       string
	CreatedAt  time.Time
}

// TableName implements gorm's Tabler.
func (Kudos) TableName() string { return "kudos" }

func (kudos Kudos) toContract() contract.Kudos {
	return contract.Kudos{
		ID: kudos.ID, DriverID: kudos.DriverID, DriverName: kudos.DriverName, SenderName: kudos.SenderName,
		Text: kudos.Text, Points: kudosPoints, CreatedAt: kudos.CreatedAt,
	}
}

// SendKudos stores kudos and tells the driver. A repeated request returns the stored kudos.
func (service Service) SendKudos(ctx context.Context, caller auth.Principal, request contract.KudosRequest) (contract.Kudos, error) {
	db := service.DB.WithContext(ctx)
	if request.DriverID == caller.UserID {
		return contract.Kudos{}, apperror.NewInvalidField("driverId", "kudosToSelf", "driverId %s is the sender", request.DriverID)
	}
	if err := account.RequireActiveDrivers(db, caller.FleetID, request.DriverID); err != nil {
		return contract.Kudos{}, err
	}
	text := strings.TrimSpace(request.Text)
	insertion := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&Kudos{
		ID: request.ID, FleetID: caller.FleetID, DriverID: request.DriverID, SenderID: &caller.UserID, Text: text, CreatedAt: service.Now(),
	})
	if insertion.Error != nil {
		return contract.Kudos{}, fmt.Errorf("store kudos %s: %w", request.ID, insertion.Error)
	}
	if insertion.RowsAffected > 0 {
		service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(caller.FleetID, request.DriverID), "Rewards")
		notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
			Category: noticeCategory, SubjectID: &caller.UserID, Screen: "Rewards", Body: notification.Text{En: text, Es: text},
			Title: notification.Text{En: "Kudos from " + caller.DisplayName, Es: "Felicitación de " + caller.DisplayName},
		}, request.DriverID)
	}
	var stored Kudos
	err := selectKudos(db, caller).Take(&stored, "kudos.id = ?", request.ID).Error
	return stored.toContract(), database.MapNotFound(err, "kudos", request.ID)
}

// ListKudos returns a page of the caller's kudos or, for a manager, of the fleet's.
func (service Service) ListKudos(ctx context.Context, caller auth.Principal, cursor *string) (contract.KudosPage, error) {
	rows, nextCursor, err := database.FindPage(selectKudos(service.DB.WithContext(ctx), caller), "kudos.created_at", "kudos.id", cursor,
		func(kudos Kudos) database.SortKey { return database.SortKey{Time: kudos.CreatedAt, ID: kudos.ID} })
	return contract.KudosPage{
		Items: lo.Map(rows, func(kudos Kudos, _ int) contract.Kudos { return kudos.toContract() }), NextCursor: nextCursor,
	}, err
}

func selectKudos(db *gorm.DB, caller auth.Principal) *gorm.DB {
	query := db.Model(&Kudos{}).Select("kudos.*, drivers.display_name AS driver_name, senders.display_name AS sender_name").
		Joins("JOIN users drivers ON drivers.id = kudos.driver_id LEFT JOIN users senders ON senders.id = kudos.sender_id").
		Where("kudos.fleet_id = ?", caller.FleetID)
	if !caller.IsManager() {
		query = query.Where("kudos.driver_id = ?", caller.UserID)
	}
	return query
}
