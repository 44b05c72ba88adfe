package realtime

import (
	"context"
	"slices"
	"time"

	"github.com/gofiber/contrib/v3/websocket"

	"dutyline/server/internal/auth"
)

const (
	eventQueueSize      = 256
	maximumMessageBytes = 128
	writeTimeout        = 10 * time.Second
	// The server also sends protocol pings, because a phone in the background stops its own timers.
	pingInterval                 = 30 * time.Second
	readTimeout                  = 75 * time.Second
	defaultAuthorizationInterval = 5 * time.Minute
)

// Subscriber is the authenticated user of a socket.
type Subscriber struct {
	auth.Principal
	// IsRevoked is polled, because an order to disconnect is lost while Redis is down.
	IsRevoked func(ctx context.Context) bool
}

type connection struct {
	socket *websocket.Conn
	topics []string
	events chan []byte
	cancel context.CancelFunc
}

// Serve delivers the subscriber's events to socket until either side closes it.
func (hub *Hub) Serve(socket *websocket.Conn, subscriber Subscriber) {
	ctx, cancel := context.WithCancel(hub.lifetime)
	defer cancel()
	topics := slices.Concat(Audience{everyoneTopic}, ToUsers(subscriber.UserID), ToFleet(subscriber.FleetID))
	if subscriber.IsManager() {
		topics = append(topics, ToManagers(subscriber.FleetID)...)
	}
	member := &connection{socket: socket, topics: topics, events: make(chan []byte, eventQueueSize), cancel: cancel}
	if !hub.addConnection(member) {
		member.closeSocket()
		return
	}
	defer hub.removeConnection(member)
	member.enqueueEvent(readyEvent)

	go member.readMessages()
	member.writeEvents(ctx, subscriber, hub.AuthorizationInterval)
	member.closeSocket()
}

// enqueueEvent disconnects a client that is too slow. It reloads when it reconnects.
func (member *connection) enqueueEvent(event []byte) {
	select {
	case member.events <- event:
	default:
		member.cancel()
	}
}

func (member *connection) readMessages() {
	defer member.cancel()
	extendDeadline := func(string) error { return member.socket.SetReadDeadline(time.Now().Add(readTimeout)) }
	member.socket.SetReadLimit(maximumMessageBytes)
	member.socket.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, message, err := member.socket.ReadMessage()
		if err != nil {
			return
		}
		if string(message) == "ping" {
			member.enqueueEvent(pongEvent)
		}
	}
}

func (member *connection) writeEvents(ctx context.Context, subscriber Subscriber, authorizationInterval time.Duration) {
	pingTicks, authorizationTicks := time.Tick(pingInterval), time.Tick(authorizationInterval)
	var err error
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case event := <-member.events:
			err = member.writeMessage(websocket.TextMessage, event)
		case <-pingTicks:
			err = member.writeMessage(websocket.PingMessage, nil)
		case <-authorizationTicks:
			if subscriber.IsRevoked(ctx) {
				return
			}
		}
	}
}

func (member *connection) writeMessage(messageType int, data []byte) error {
	if err := member.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return member.socket.WriteMessage(messageType, data)
}

// closeSocket ignores errors, because the peer may be gone already.
func (member *connection) closeSocket() {
	_ = member.writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
	_ = member.socket.Close()
}
