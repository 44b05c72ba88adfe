package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/realtime"
)

// GetInviteCode returns the fleet's current invite code.
func (service Service) GetInviteCode(ctx context.Context, fleetID uuid.UUID) (contract.Invitation, error) {
	fleet, err := service.loadFleet(ctx, fleetID)
	return contract.Invitation{InviteCode: fleet.InviteCode}, err
}

// ReplaceInviteCode gives the fleet a new invite code.
func (service Service) ReplaceInviteCode(ctx context.Context, fleetID uuid.UUID) (contract.Invitation, error) {
	code := generateCode()
	if err := service.DB.WithContext(ctx).Model(&Fleet{ID: fleetID}).Update("invite_code", code).Error; err != nil {
		return contract.Invitation{}, fmt.Errorf("replace invite code of fleet %s: %w", fleetID, err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToManagers(fleetID), "InviteCode")
	return contract.Invitation{InviteCode: code}, nil
}

// SendInvitation emails the invite code, in the manager's language.
func (service Service) SendInvitation(ctx context.Context, manager auth.Principal, email string) error {
	fleet, err := service.loadFleet(ctx, manager.FleetID)
	if err != nil {
		return err
	}
	if err := mail.Enqueue(service.DB.WithContext(ctx), buildInvitationEmail(normalizeEmail(email), manager, fleet)); err != nil {
		return err
	}
	service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	return nil
}

func (service Service) loadFleet(ctx context.Context, fleetID uuid.UUID) (Fleet, error) {
	var fleet Fleet
	if err := service.DB.WithContext(ctx).Take(&fleet, "id = ?", fleetID).Error; err != nil {
		return Fleet{}, fmt.Errorf("load fleet %s: %w", fleetID, err)
	}
	return fleet, nil
}
