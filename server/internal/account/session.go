package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

const maximumPasswordBytes = 72

// SignIn returns a session for a matching email and password.
func (service Service) SignIn(ctx context.Context, request contract.SignInRequest) (contract.Session, error) {
	user, err := service.VerifyCredentials(ctx, request)
	if err != nil {
		return contract.Session{}, err
	}
	return service.createSession(ctx, user)
}

// VerifyCredentials returns the user with a matching email and password, who may be deactivated.
func (service Service) VerifyCredentials(ctx context.Context, request contract.SignInRequest) (User, error) {
	invalidCredentials := apperror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is incorrect")
	var user User
	err := service.DB.WithContext(ctx).Take(&user, "email = ?", normalizeEmail(request.Email)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		// Hashing takes as long as a comparison, so the response time does not reveal the account.
		_, _ = service.hashPassword(request.Password)
		return User{}, invalidCredentials
	}
	if err != nil {
		return User{}, fmt.Errorf("load user by email: %w", err)
	}
	if !user.HasPassword(request.Password) {
		return User{}, invalidCredentials
	}
	return user, nil
}

// RefreshSession returns a new token, with the caller's current user and fleet.
func (service Service) RefreshSession(ctx context.Context, caller auth.Principal) (contract.Session, error) {
	var user User
	if err := service.DB.WithContext(ctx).Take(&user, "id = ?", caller.UserID).Error; err != nil {
		return contract.Session{}, fmt.Errorf("load user %s: %w", caller.UserID, err)
	}
	return service.createSession(ctx, user)
}

func (service Service) createSession(ctx context.Context, user User) (contract.Session, error) {
	if user.DeactivatedAt != nil {
		return contract.Session{}, auth.NewDeactivatedError()
	}
	fleet, err := service.loadFleet(ctx, user.FleetID)
	if err != nil {
		return contract.Session{}, err
	}
	now := service.Now()
	token, err := auth.IssueToken(service.Config.JWTSecret, user.ID, user.TokenVersion, now)
	return contract.Session{Token: token, User: user.ToContract(), Fleet: fleet.ToContract(), ServerTime: now}, err
}

// HasPassword reports whether password is the user's.
func (user User) HasPassword(password string) bool {
	// bcrypt ignores the bytes past its limit when it compares.
	return len(password) <= maximumPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(user.PasswordHash), []byte(password)) == nil
}

func (service Service) hashPassword(password string) (string, error) {
	if len(password) > maximumPasswordBytes {
		return "", apperror.NewInvalidField("password", "maxLength",
			"password has %d bytes; the limit is %d", len(password), maximumPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), service.Config.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}
