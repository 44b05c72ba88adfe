package account

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

// GetFleetDetails returns the fleet, and whether any of its users has recorded a duty event.
func (service Service) GetFleetDetails(ctx context.Context, fleetID uuid.UUID) (contract.FleetDetails, error) {
	fleet, err := service.loadFleet(ctx, fleetID)
	if err != nil {
		return contract.FleetDetails{}, err
	}
	details := contract.FleetDetails{Fleet: fleet.ToContract()}
	err = service.DB.WithContext(ctx).Raw(`SELECT EXISTS (
		SELECT FROM users WHERE fleet_id = ? AND EXISTS (SELECT FROM duty_events WHERE driver_id = users.id))`, fleetID).
		Scan(&details.HasLogs).Error
	if err != nil {
		return contract.FleetDetails{}, fmt.Errorf("find logs of fleet %s: %w", fleetID, err)
	}
	return details, nil
}

// UpdateFleetDetails replaces the fleet's details. The time zone and cycle rule cannot change once logs exist.
func (service Service) UpdateFleetDetails(ctx context.Context, fleetID uuid.UUID, request contract.FleetDetailsRequest) (contract.Fleet, error) {
	if err := validateTimezone(request.Timezone); err != nil {
		return contract.Fleet{}, err
	}
	current, err := service.GetFleetDetails(ctx, fleetID)
	if err != nil {
		return contract.Fleet{}, err
	}
	if current.HasLogs && (request.Timezone != current.Fleet.Timezone || request.CycleRule != current.Fleet.CycleRule) {
		return contract.Fleet{}, apperror.New(http.StatusConflict, "log_rules_fixed", "timezone and cycleRule cannot change once logs exist")
	}
	fleet := Fleet{
		ID:            fleetID,
		Name:          strings.TrimSpace(request.FleetName),
		Timezone:      request.Timezone,
		CycleRule:     request.CycleRule,
		OfficeAddress: strings.TrimSpace(request.OfficeAddress),
		UsdotNumber:   trimOptional(request.UsdotNumber),
	}
	err = service.DB.WithContext(ctx).Select("name", "timezone", "cycle_rule", "office_address", "usdot_number").Updates(&fleet).Error
	if err != nil {
		return contract.Fleet{}, fmt.Errorf("update fleet %s: %w", fleetID, err)
	}
	service.Realtime.PublishChange(ctx, realtime.ToFleet(fleetID), "Fleet")
	return fleet.ToContract(), nil
}

func validateTimezone(timezone string) error {
	if _, err := auth.LoadLocation(timezone); err != nil || timezone == "Local" {
		return apperror.NewInvalidField("timezone", "enum", "timezone %q is not an IANA name", timezone)
	}
	return nil
}
