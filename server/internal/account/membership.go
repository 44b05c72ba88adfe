package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/realtime"
)

// ListUsers returns the fleet's users by name.
func (service Service) ListUsers(ctx context.Context, fleetID uuid.UUID) ([]contract.User, error) {
	var users []User
	err := service.DB.WithContext(ctx).Order("lower(display_name), id").Find(&users, "fleet_id = ?", fleetID).Error
	return lo.Map(users, func(user User, _ int) contract.User { return user.ToContract() }), err
}

// UpdateProfile replaces the user's name, licence number and language.
func (service Service) UpdateProfile(ctx context.Context, userID uuid.UUID, request contract.ProfileRequest) (contract.User, error) {
	user := User{ID: userID}
	err := service.DB.WithContext(ctx).Model(&user).Clauses(clause.Returning{}).Updates(map[string]any{
		"display_name": strings.TrimSpace(request.DisplayName),
		"licence_no":   trimOptional(request.LicenceNo),
		"locale":       request.Locale,
	}).Error
	if err != nil {
		return contract.User{}, fmt.Errorf("update profile of user %s: %w", userID, err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(user.FleetID), "Users", "Overview")
	return user.ToContract(), nil
}

// UpdateMembership changes a user's role or active state.
func (service Service) UpdateMembership(ctx context.Context, fleetID, userID uuid.UUID, request contract.MembershipRequest) (contract.User, error) {
	var user User
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockFleet(tx, fleetID); err != nil {
			return err
		}
		if err := tx.Take(&user, "fleet_id = ? AND id = ?", fleetID, userID).Error; err != nil {
			return database.MapNotFound(err, "user", userID)
		}
		if user.DeletionRequestedAt != nil {
			return apperror.New(http.StatusConflict, "deletion_requested", "user %s has requested deletion", userID)
		}
		user.Role = lo.FromPtrOr(request.Role, user.Role)
		if lo.FromPtrOr(request.Active, user.DeactivatedAt == nil) {
			user.DeactivatedAt = nil
		} else if user.DeactivatedAt == nil {
			user.DeactivatedAt = new(service.Now())
		}
		if err := tx.Select("role", "deactivated_at").Updates(&user).Error; err != nil {
			return fmt.Errorf("update user %s: %w", userID, err)
		}
		return requireManagerForActiveUsers(tx, fleetID)
	})
	if err != nil {
		return contract.User{}, err
	}
	// A socket keeps the role that it had at its handshake.
	service.Realtime.Disconnect(ctx, userID)
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "Users", "Overview")
	return user.ToContract(), nil
}

// CloseForDeletion deactivates user for good, and clears their email address and password.
// It fails if that leaves the fleet's active users without a manager.
func CloseForDeletion(tx *gorm.DB, user User, now time.Time) error {
	if err := lockFleet(tx, user.FleetID); err != nil {
		return err
	}
	err := tx.Model(&User{ID: user.ID}).Updates(map[string]any{
		"email": nil, "password_hash": "", "deletion_requested_at": now,
		// An earlier deactivation still limits what the user's phones can upload.
		"deactivated_at": gorm.Expr("coalesce(deactivated_at, ?)", now),
	}).Error
	if err != nil {
		return fmt.Errorf("close account of user %s: %w", user.ID, err)
	}
	return requireManagerForActiveUsers(tx, user.FleetID)
}

// lockFleet serializes membership changes, so that two managers cannot remove each other.
func lockFleet(tx *gorm.DB, fleetID uuid.UUID) error {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&Fleet{}, "id = ?", fleetID).Error
}

func requireManagerForActiveUsers(tx *gorm.DB, fleetID uuid.UUID) error {
	var roles []contract.Role
	err := tx.Model(&User{}).Where("fleet_id = ? AND deactivated_at IS NULL", fleetID).Distinct().Pluck("role", &roles).Error
	if err != nil {
		return fmt.Errorf("list active roles of fleet %s: %w", fleetID, err)
	}
	if len(roles) > 0 && !lo.Contains(roles, contract.RoleManager) {
		return apperror.New(http.StatusConflict, "last_manager", "a fleet with active users needs an active manager")
	}
	return nil
}
