package auth

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
)

const tokenLifetime = 30 * 24 * time.Hour

type claims struct {
	jwt.RegisteredClaims
	UserID       uuid.UUID `json:"uid"`
	TokenVersion int       `json:"ver"`
}

// IssueToken signs a token that is valid until it expires or the user's token version changes.
func IssueToken(secret string, userID uuid.UUID, tokenVersion int, now time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime))},
		UserID:           userID,
		TokenVersion:     tokenVersion,
	}).SignedString([]byte(secret))
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

// Authenticate returns the user of a valid token, who may be deactivated.
func Authenticate(db *gorm.DB, secret, token string, now time.Time) (Principal, error) {
	var parsed claims
	_, err := jwt.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return []byte(secret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(func() time.Time { return now }))
	if err != nil {
		return Principal{}, newUnauthenticatedError("the bearer token is missing, malformed or expired")
	}
	principal, err := LoadPrincipal(db, parsed.UserID)
	if _, isUnknownUser := errors.AsType[*apperror.Error](err); isUnknownUser ||
		(err == nil && principal.TokenVersion != parsed.TokenVersion) {
		return Principal{}, newUnauthenticatedError("the bearer token is revoked")
	}
	return principal, err
}

func newUnauthenticatedError(message string) error {
	return apperror.New(http.StatusUnauthorized, "unauthenticated", "%s", message)
}

// NewDeactivatedError reports that the account may no longer do what was asked.
func NewDeactivatedError() *apperror.Error {
	return apperror.New(http.StatusForbidden, "account_deactivated", "the account is deactivated")
}
