package testutil

import (
	"encoding/json"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"dutyline/server/internal/schema"
)

const eventTimeout = 20 * time.Second

// Socket is a client's WebSocket. It checks each event against openapi.yaml.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Event is a RealtimeEvent whose payload is still encoded.
type Event struct {
	Type    string          `json:"type"`
	Payload json.RawMessage `json:"payload"`
}

// DialSocket serves the app on a loopback port and attempts a handshake. Socket is usable only with status 101.
func (server *Server) DialSocket(header http.Header) (socket Socket, status int) {
	t := server.t
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	httpServer := &fasthttp.Server{Handler: server.HTTP.Handler(), KeepHijackedConns: true}
	go func() { _ = httpServer.Serve(listener) }()

	connection, response, err := websocket.DefaultDialer.Dial("ws://"+listener.Addr().String()+"/socket?pushToken=device-1", header)
	require.NotNil(t, response, "handshake: %v", err)
	require.NoError(t, response.Body.Close())
	if connection != nil {
		t.Cleanup(func() { _ = connection.Close() })
	}
	return Socket{connection, t}, response.StatusCode
}

// OpenSocket returns a socket that receives every event from now on.
func (client Client) OpenSocket() Socket {
	client.Server.t.Helper()
	socket, status := client.Server.DialSocket(http.Header{"Authorization": {"Bearer " + client.Token}})
	require.Equal(client.Server.t, http.StatusSwitchingProtocols, status)
	socket.WaitForEvent("ready")
	return socket
}

// WaitForSubscriptions waits until replicaCount replicas listen for each other's events.
func (server *Server) WaitForSubscriptions(replicaCount int64) {
	channel := server.Config.RedisNamespace + ":events"
	require.Eventually(server.t, func() bool {
		return server.Redis.PubSubNumSub(server.t.Context(), channel).Val()[channel] == replicaCount
	}, eventTimeout, 10*time.Millisecond)
}

func (socket Socket) readEvent() Event {
	socket.t.Helper()
	require.NoError(socket.t, socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	_, encoded, err := socket.ReadMessage()
	require.NoError(socket.t, err)
	document, err := schema.GetDocument()
	require.NoError(socket.t, err)
	var fields map[string]any
	require.NoError(socket.t, json.Unmarshal(encoded, &fields))
	require.NoError(socket.t, document.Components.Schemas["RealtimeEvent"].Value.VisitJSON(fields))
	var event Event
	require.NoError(socket.t, json.Unmarshal(encoded, &event))
	return event
}

// WaitForEvent skips events until one has eventType.
func (socket Socket) WaitForEvent(eventType string) Event {
	socket.t.Helper()
	for {
		if event := socket.readEvent(); event.Type == eventType {
			return event
		}
	}
}

// ListEventTypes returns the types of the events that are waiting, except `ready`. A ping marks their end.
func (socket Socket) ListEventTypes() []string {
	socket.t.Helper()
	require.NoError(socket.t, socket.WriteMessage(websocket.TextMessage, []byte("ping")))
	var eventTypes []string
	for event := socket.readEvent(); event.Type != "pong"; event = socket.readEvent() {
		if event.Type != "ready" {
			eventTypes = append(eventTypes, event.Type)
		}
	}
	return eventTypes
}

// WaitForClose skips events until the socket ends, and returns the reason.
func (socket Socket) WaitForClose() error {
	err := socket.SetReadDeadline(time.Now().Add(eventTimeout))
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	return err
}

// WaitForPayload returns the payload of the next event with eventType.
func WaitForPayload[Payload any](socket Socket, eventType string) Payload {
	socket.t.Helper()
	var payload Payload
	require.NoError(socket.t, json.Unmarshal(socket.WaitForEvent(eventType).Payload, &payload))
	return payload
}
