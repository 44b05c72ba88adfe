// Package auth issues tokens and identifies the caller of a request.
package auth

import (
	"context"
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Log days must not depend on the host's zone files.

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/hos"
)

// Principal is a user together with the fleet settings that apply to their records.
type Principal struct {
	UserID        uuid.UUID
	FleetID       uuid.UUID
	Role          contract.Role
	DisplayName   string
	Locale        contract.Locale
	TokenVersion  int
	DeactivatedAt *time.Time
	IsDeleted     bool
	Timezone      string
	CycleRule     hos.CycleRule
	Location      *time.Location `gorm:"-"`
}

// IsManager reports whether the user has the manager role.
func (principal Principal) IsManager() bool { return principal.Role == contract.RoleManager }

// LoadPrincipal reads a user by ID, without an access check.
func LoadPrincipal(db *gorm.DB, userID uuid.UUID) (Principal, error) {
	var principal Principal
	err := db.Table("users").Joins("JOIN fleets ON fleets.id = users.fleet_id").
		Select(`users.id AS user_id, fleet_id, role, display_name, locale, token_version, deactivated_at,
			deletion_requested_at IS NOT NULL AS is_deleted, timezone, cycle_rule`).
		Where("users.id = ?", userID).Take(&principal).Error
	if err != nil {
		return Principal{}, database.MapNotFound(err, "user", userID)
	}
	principal.Location, err = LoadLocation(principal.Timezone)
	return principal, err
}

// LoadVisibleUser returns a user whose records caller may read: the caller or, for a manager, anyone in the fleet.
func LoadVisibleUser(db *gorm.DB, caller Principal, userID uuid.UUID) (Principal, error) {
	if userID == caller.UserID {
		return caller, nil
	}
	if !caller.IsManager() {
		return Principal{}, apperror.NewNotFound("user", userID)
	}
	return LoadPrincipal(db.Where("users.fleet_id = ?", caller.FleetID), userID)
}

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache.
func LoadLocation(name string) (*time.Location, error) {
	if location, found := locationsByName.Load(name); found {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

type callerKey struct{}

// WithCaller returns a context that carries the authenticated user.
func WithCaller(ctx context.Context, caller Principal) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the authenticated user. It panics in an operation that declares no roles.
func GetCaller(ctx context.Context) Principal {
	return ctx.Value(callerKey{}).(Principal)
}
