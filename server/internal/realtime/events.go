package realtime

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

// EventType is the `type` of a member of the RealtimeEvent schema.
type EventType string

// The event types that carry a payload.
const (
	MessageNew  EventType = "message:new"
	MessageRead EventType = "message:read"
	SosFlag     EventType = "sos:flag"
	SosAck      EventType = "sos:ack"
	DefectNew   EventType = "defect:new"
	DataChanged EventType = "data:changed"
	Push        EventType = "push"
)

var (
	readyEvent = []byte(`{"type":"ready"}`)
	pongEvent  = []byte(`{"type":"pong"}`)
)

// Publish sends an event to the audience's sockets on every replica.
func (hub *Hub) Publish(ctx context.Context, audience Audience, eventType EventType, payload any) {
	event, err := json.Marshal(map[string]any{"type": eventType, "payload": payload})
	if err != nil {
		hub.logger.ErrorContext(ctx, "encode event failed", "type", eventType, "error", err)
		return
	}
	hub.dispatch(ctx, delivery{Audience: audience, Event: event})
}

// PublishChange tells the audience to reload the data with these OpenAPI tags.
func (hub *Hub) PublishChange(ctx context.Context, audience Audience, tags ...string) {
	hub.Publish(ctx, audience, DataChanged, contract.DataChange{Tags: append([]string{}, tags...)})
}

// PublishDefect sends defect:new to a fleet's managers.
func (hub *Hub) PublishDefect(ctx context.Context, fleetID, defectID uuid.UUID) {
	hub.Publish(ctx, ToManagers(fleetID), DefectNew, contract.DefectReference{DefectID: defectID})
}

// Disconnect closes a user's sockets on every replica.
func (hub *Hub) Disconnect(ctx context.Context, userID uuid.UUID) {
	hub.dispatch(ctx, delivery{Audience: ToUsers(userID), ShouldDisconnect: true})
}
