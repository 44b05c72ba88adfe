package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/contract"
)

type notificationPreference struct {
	UserID          uuid.UUID                               `gorm:"primaryKey"`
	MutedCategories []contract.OptionalNotificationCategory `gorm:"serializer:json"`
}

// GetPreferences returns the user's choices. Nothing is muted at first.
func (service Service) GetPreferences(ctx context.Context, userID uuid.UUID) (contract.NotificationPreferences, error) {
	var stored notificationPreference
	err := service.DB.WithContext(ctx).Find(&stored, "user_id = ?", userID).Error
	return contract.NotificationPreferences{MutedCategories: append([]contract.OptionalNotificationCategory{}, stored.MutedCategories...)}, err
}

// UpdatePreferences replaces the user's choices.
func (service Service) UpdatePreferences(ctx context.Context, userID uuid.UUID, preferences contract.NotificationPreferences) error {
	return service.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&notificationPreference{UserID: userID, MutedCategories: preferences.MutedCategories}).Error
}
