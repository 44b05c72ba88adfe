package account

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
)

const (
	resetCodeLifetime    = 30 * time.Minute
	maximumResetAttempts = 5
)

type resetCode struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestResetCode emails a new code. It succeeds for an unknown address too, which hides who has an account.
func (service Service) RequestResetCode(ctx context.Context, email string) error {
	db := service.DB.WithContext(ctx)
	var user User
	err := db.Take(&user, "email = ? AND deactivated_at IS NULL", normalizeEmail(email)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load user by email: %w", err)
	}
	code := generateCode()
	err = db.Transaction(func(tx *gorm.DB) error {
		stored := resetCode{UserID: user.ID, CodeHash: service.hashCode(code), ExpiresAt: service.Now().Add(resetCodeLifetime)}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&stored).Error; err != nil {
			return fmt.Errorf("store reset code: %w", err)
		}
		return mail.Enqueue(tx, buildResetEmail(user, code))
	})
	if err == nil {
		service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	}
	return err
}

// ResetPassword consumes a code, sets the password and revokes the user's earlier tokens.
func (service Service) ResetPassword(ctx context.Context, request contract.ResetPasswordRequest) (contract.Session, error) {
	passwordHash, err := service.hashPassword(request.Password)
	if err != nil {
		return contract.Session{}, err
	}
	userID, err := service.consumeResetCode(ctx, normalizeEmail(request.Email), normalizeCode(request.Code))
	if err != nil {
		return contract.Session{}, err
	}
	return service.replacePassword(ctx, userID, passwordHash)
}

// replacePassword revokes every token of the user and returns a new session.
func (service Service) replacePassword(ctx context.Context, userID uuid.UUID, passwordHash string) (contract.Session, error) {
	user := User{ID: userID}
	err := service.DB.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).
		Updates(map[string]any{"password_hash": passwordHash, "token_version": gorm.Expr("token_version + 1")}).Error
	if err != nil {
		return contract.Session{}, fmt.Errorf("update password of user %s: %w", userID, err)
	}
	service.Realtime.Disconnect(ctx, userID)
	return service.createSession(ctx, user)
}

func (service Service) consumeResetCode(ctx context.Context, email, code string) (uuid.UUID, error) {
	db := service.DB.WithContext(ctx)
	invalidCode := apperror.NewInvalidField("code", "invalidResetCode", "code is incorrect, expired or already used")
	var stored resetCode
	attempt := db.Model(&stored).Clauses(clause.Returning{}).
		Where("user_id = (SELECT id FROM users WHERE email = ?)", email).
		Where("expires_at > ? AND attempt_count < ?", service.Now(), maximumResetAttempts).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if attempt.Error != nil {
		return uuid.Nil, fmt.Errorf("count reset attempt: %w", attempt.Error)
	}
	if !hmac.Equal(stored.CodeHash, service.hashCode(code)) {
		return uuid.Nil, invalidCode
	}
	deletion := db.Delete(&stored)
	if deletion.Error != nil {
		return uuid.Nil, fmt.Errorf("delete reset code: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return uuid.Nil, invalidCode
	}
	return stored.UserID, nil
}

func (service Service) hashCode(code string) []byte {
	hash := hmac.New(sha256.New, []byte(service.Config.JWTSecret))
	hash.Write([]byte(code))
	return hash.Sum(nil)
}
