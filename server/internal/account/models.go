// Package account manages fleets, users, passwords and invitations.
package account

import (
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/platform"
)

// Service implements the account operations.
type Service struct {
	*platform.Dependencies
}

// Fleet is a carrier.
type Fleet struct {
	ID            uuid.UUID
	Name          string
	Timezone      string
	CycleRule     contract.CycleRule
	OfficeAddress string
	UsdotNumber   string
	InviteCode    string
	CreatedAt     time.Time
}

// ToContract returns the fields that every member may read.
func (fleet Fleet) ToContract() contract.Fleet {
	return contract.Fleet{
		ID:            fleet.ID,
		Name:          fleet.Name,
		Timezone:      fleet.Timezone,
		CycleRule:     fleet.CycleRule,
		OfficeAddress: fleet.OfficeAddress,
		UsdotNumber:   fleet.UsdotNumber,
	}
}

// User is a driver or a manager.
type User struct {
	ID            uuid.UUID
	FleetID       uuid.UUID
	Role          contract.Role
	DisplayName   string
	Email         string
	PasswordHash  string
	LicenceNo     string
	Locale        contract.Locale
	TokenVersion  int
	DeactivatedAt *time.Time
	// DeletionRequestedAt starts the retention period of the user's legal records.
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// ToContract returns the user without credentials.
func (user User) ToContract() contract.User {
	return contract.User{
		ID:                  user.ID,
		Role:                user.Role,
		DisplayName:         user.DisplayName,
		Email:               user.Email,
		LicenceNo:           user.LicenceNo,
		Locale:              user.Locale,
		Active:              user.DeactivatedAt == nil,
		CreatedAt:           user.CreatedAt,
		DeletionRequestedAt: user.DeletionRequestedAt,
	}
}
