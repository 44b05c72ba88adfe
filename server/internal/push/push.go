// Package push sends notifications to users' phones.
package push

import (
	"context"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
)

// Gateway is the PushGateway: the point at which a push vendor would be connected.
type Gateway interface {
	// Register associates a device's token with its signed-in user. Each socket handshake calls it.
	Register(ctx context.Context, userID uuid.UUID, token string) error
	// Send notifies the user's devices.
	Send(ctx context.Context, userID uuid.UUID, title, body string, data contract.PushData) error
}

// SocketGateway delivers over the user's open sockets, and the app shows a local notification.
type SocketGateway struct {
	Hub *realtime.Hub
}

// Register stores nothing, because the hub addresses sockets by user.
func (SocketGateway) Register(context.Context, uuid.UUID, string) error { return nil }

// Send publishes a push event. A phone without a socket fetches the push when it reconnects.
func (gateway SocketGateway) Send(ctx context.Context, userID uuid.UUID, title, body string, data contract.PushData) error {
	gateway.Hub.Publish(ctx, realtime.ToUsers(userID), realtime.Push, contract.PushMessage{Title: title, Body: body, Data: data})
	return nil
}
