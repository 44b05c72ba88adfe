package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
)

// ChangePassword sets a new password, revokes the user's earlier tokens and returns a new session.
func (service Service) ChangePassword(ctx context.Context, userID uuid.UUID, request contract.ChangePasswordRequest) (contract.Session, error) {
	if _, err := VerifyPassword(service.DB.WithContext(ctx), userID, "currentPassword", request.CurrentPassword); err != nil {
		return contract.Session{}, err
	}
	passwordHash, err := service.hashPassword(request.Password)
	if err != nil {
		return contract.Session{}, err
	}
	return service.replacePassword(ctx, userID, passwordHash)
}

// VerifyPassword returns a signed-in user whose password matches.
// A mismatch is a 400 that names field, because a 401 would end the app's session.
func VerifyPassword(db *gorm.DB, userID uuid.UUID, field, password string) (User, error) {
	var user User
	if err := db.Take(&user, "id = ?", userID).Error; err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	if !user.HasPassword(password) {
		return User{}, apperror.NewInvalidField(field, "incorrectPassword", "%s is not the password of user %s", field, userID)
	}
	return user, nil
}
