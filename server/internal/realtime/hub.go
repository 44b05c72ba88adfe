// Package realtime delivers events to the WebSockets of every replica.
package realtime

import (
	"context"

	"github.com/google/uuid"
)

// Audience selects the users who receive an event.
type Audience struct{} // UNIMPLEMENTED

// ToUsers selects users by ID.
func ToUsers(_ ...uuid.UUID) Audience { return Audience{} }

// ToManagers selects a fleet's managers.
func ToManagers(_ uuid.UUID) Audience { return Audience{} }

// ToManagersAnd selects a fleet's managers and the given drivers.
func ToManagersAnd(_ uuid.UUID, _ ...uuid.UUID) Audience { return Audience{} }

// ToFleet selects everyone in a fleet.
func ToFleet(_ uuid.UUID) Audience { return Audience{} }

// Hub holds this replica's sockets. Its methods never fail and never wait for Redis; call them after commit.
type Hub struct{}

// PublishChange tells the audience to reload the data with these OpenAPI tags.
func (hub *Hub) PublishChange(_ context.Context, _ Audience, _ ...string) {}

// PublishDefect sends defect:new to a fleet's managers.
func (hub *Hub) PublishDefect(_ context.Context, fleetID, defectID uuid.UUID) {}

// Disconnect closes a user's sockets on every replica.
func (hub *Hub) Disconnect(_ context.Context, _ uuid.UUID) {}
