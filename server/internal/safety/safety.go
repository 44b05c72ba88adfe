// Package safety manages safety events, scores and coaching.
package safety

import (
	"context"
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

// Service implements the safety operations.
type Service struct {
	*platform.Dependencies
}

// Event is an incident that a manager logged. A voided one is kept, but counts for nothing.
type Event struct {
	ID             uuid.UUID
	FleetID        uuid.UUID
	DriverID       uuid.UUID
	DriverName     string `gorm:"->"`
	Type           contract.SafetyEventType
	Severity       int
	OccurredAt     time.Time
	Lat, Lon       *float64
	LocationName   *string
	MediaFileID    *uuid.UUID
	MediaKind      *contract.SafetyMediaKind
	AcknowledgedAt *time.Time
	DriverComment  *string
	CommentedAt    *time.Time
	VoidedAt       *time.Time
	CreatedBy      *uuid.UUID
	CreatedAt      time.Time
}

// TableName implements gorm's Tabler.
func (Event) TableName() string { return "safety_events" }

func (event Event) toContract(location *time.Location) contract.SafetyEvent {
	result := contract.SafetyEvent{
		ID: event.ID, DriverID: event.DriverID, DriverName: event.DriverName, Type: event.Type, Severity: event.Severity,
		OccurredAt: event.OccurredAt, Lat: event.Lat, Lon: event.Lon, LocationName: event.LocationName,
		AcknowledgedAt: event.AcknowledgedAt, DriverComment: event.DriverComment, CommentedAt: event.CommentedAt,
		VoidedAt: event.VoidedAt, DropOutDate: getDropOutDate(event, location),
	}
	if event.MediaFileID != nil {
		result.Media = &contract.SafetyMedia{FileID: *event.MediaFileID, Kind: *event.MediaKind}
	}
	return result
}

func (service Service) getNotifications() notification.Service {
	return notification.Service{Dependencies: service.Dependencies}
}

func (service Service) publishChange(ctx context.Context, fleetID, driverID uuid.UUID) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(fleetID, driverID), "Safety", "Overview")
}
