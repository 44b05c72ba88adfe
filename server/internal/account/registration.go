package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

// FleetCreationHook adds a feature's starter content inside the transaction that creates a fleet.
type FleetCreationHook func(tx *gorm.DB, fleetID uuid.UUID, locale contract.Locale) error

// CreateFleet creates a fleet and its first manager.
func (service Service) CreateFleet(ctx context.Context, request contract.CreateFleetRequest, hooks []FleetCreationHook) (contract.Session, error) {
	if err := validateTimezone(request.Timezone); err != nil {
		return contract.Session{}, err
	}
	fleet := Fleet{
		ID:            uuid.New(),
		Name:          strings.TrimSpace(request.FleetName),
		Timezone:      request.Timezone,
		CycleRule:     request.CycleRule,
		OfficeAddress: strings.TrimSpace(request.OfficeAddress),
		UsdotNumber:   trimOptional(request.UsdotNumber),
		InviteCode:    generateCode(),
		CreatedAt:     service.Now(),
	}
	manager, err := service.buildUser(fleet.ID, request.DisplayName, request.Email, request.Password, request.Locale)
	if err != nil {
		return contract.Session{}, err
	}
	manager.Role = contract.RoleManager
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&fleet).Error; err != nil {
			return fmt.Errorf("insert fleet: %w", err)
		}
		for _, runHook := range hooks {
			if err := runHook(tx, fleet.ID, request.Locale); err != nil {
				return err
			}
		}
		return insertUser(tx, manager)
	})
	if err != nil {
		return contract.Session{}, err
	}
	return service.createSession(ctx, manager)
}

// JoinFleet creates a driver in the active fleet that has the invite code.
func (service Service) JoinFleet(ctx context.Context, request contract.JoinFleetRequest) (contract.Session, error) {
	db := service.DB.WithContext(ctx)
	var fleet Fleet
	err := db.Where("EXISTS (SELECT FROM users WHERE fleet_id = fleets.id AND role = 'manager' AND deactivated_at IS NULL)").
		Take(&fleet, "invite_code = ?", normalizeCode(request.InviteCode)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return contract.Session{}, apperror.New(http.StatusNotFound, "invite_code_not_found",
			"inviteCode matches no active fleet").WithField("inviteCode", "unknownInviteCode")
	}
	if err != nil {
		return contract.Session{}, fmt.Errorf("load fleet by invite code: %w", err)
	}
	driver, err := service.buildUser(fleet.ID, request.DisplayName, request.Email, request.Password, request.Locale)
	if err != nil {
		return contract.Session{}, err
	}
	driver.LicenceNo = trimOptional(request.LicenceNo)
	if err := insertUser(db, driver); err != nil {
		return contract.Session{}, err
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleet.ID), "Users", "Overview")
	return service.createSession(ctx, driver)
}

func (service Service) buildUser(fleetID uuid.UUID, displayName, email, password string, locale contract.Locale) (User, error) {
	passwordHash, err := service.hashPassword(password)
	return User{
		ID:           uuid.New(),
		FleetID:      fleetID,
		Role:         contract.RoleDriver,
		DisplayName:  strings.TrimSpace(displayName),
		Email:        normalizeEmail(email),
		PasswordHash: passwordHash,
		Locale:       locale,
		CreatedAt:    service.Now(),
	}, err
}

func insertUser(db *gorm.DB, user User) error {
	err := db.Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(http.StatusConflict, "email_taken", "email already has an account").WithField("email", "emailTaken")
	}
	return err
}
