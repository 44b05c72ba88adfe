package realtime_test

import (
	"net/http"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/config"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/realtime"
	"dutyline/server/internal/testutil"
)

func sendMessage(sender, driver testutil.Client, text string) {
	sender.RequireSync(sender.BuildItem("message", contract.MessagePayload{DriverID: driver.User.ID, Text: &text}))
}

func moveToReplica(client testutil.Client, overrides ...func(*config.Config)) testutil.Client {
	return testutil.Client{Session: client.Session, Server: client.Server.NewReplica(overrides...)}
}

func requireClosedByServer(t *testing.T, socket testutil.Socket) {
	err := socket.WaitForClose()
	require.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "the socket ended with %v", err)
}

func TestHandshakeRefusesAMissingToken(t *testing.T) {
	_, status := testutil.NewServer(t).DialSocket(nil)

	assert.Equal(t, http.StatusUnauthorized, status)
}

func TestHandshakeRefusesADeactivatedUser(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	_, status := server.DialSocket(http.Header{"Authorization": {"Bearer " + driver.Token}})

	assert.Equal(t, http.StatusForbidden, status)
}

func TestHandshakeAcceptsTheTokenAsASubprotocol(t *testing.T) {
	server := testutil.NewServer(t)

	socket, status := server.DialSocket(http.Header{"Sec-WebSocket-Protocol": {"bearer, " + server.CreateManager().Token}})

	require.Equal(t, http.StatusSwitchingProtocols, status)
	assert.Equal(t, "bearer", socket.Subprotocol())
}

func TestMessageReachesASocketOnAnotherReplica(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	socket := moveToReplica(driver).OpenSocket()
	server.WaitForSubscriptions(2)

	sendMessage(manager, driver, "Door 14")

	assert.Equal(t, "Door 14", testutil.WaitForPayload[contract.Message](socket, "message:new").Text)
}

func TestEventIsDeliveredOnceToOverlappingAudiences(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	socket := manager.OpenSocket()

	manager.Server.Realtime.PublishChange(t.Context(), realtime.ToManagersAnd(manager.Fleet.ID, manager.User.ID), "Users")

	assert.Equal(t, []string{"data:changed"}, socket.ListEventTypes())
}

func TestEventsDoNotReachAnotherDriver(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	socket := manager.CreateDriver().OpenSocket()

	sendMessage(manager, driver, "Door 14")
	driver.RequireSync(driver.BuildItem("sosFlag", contract.SosFlagPayload{}))

	assert.Empty(t, socket.ListEventTypes())
}

func TestEventsDoNotReachAnotherFleet(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	socket := server.CreateManager().OpenSocket()

	manager.CreateVehicle("214")
	driver.RequireSync(driver.BuildItem("sosFlag", contract.SosFlagPayload{}))

	assert.Empty(t, socket.ListEventTypes())
}

func TestDefectReachesManagers(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	socket, defectID := manager.OpenSocket(), uuid.New()

	manager.Server.Realtime.PublishDefect(t.Context(), manager.Fleet.ID, defectID)

	assert.Equal(t, defectID, testutil.WaitForPayload[contract.DefectReference](socket, "defect:new").DefectID)
}

func TestDeactivationClosesASocketOnAnotherReplica(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	socket := moveToReplica(driver).OpenSocket()
	server.WaitForSubscriptions(2)

	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	requireClosedByServer(t, socket)
}

func TestCloseEndsEverySocket(t *testing.T) {
	server := testutil.NewServer(t)
	socket := server.CreateManager().OpenSocket()

	server.Realtime.Close()

	requireClosedByServer(t, socket)
}

func TestSocketsAreToldToReloadWhenRedisReturns(t *testing.T) {
	server := testutil.NewServer(t)
	proxy := testutil.NewProxy(t, server.Config.RedisURL)
	proxy.Stop()
	socket := moveToReplica(server.CreateManager(), func(settings *config.Config) { settings.RedisURL = proxy.URL }).OpenSocket()

	proxy.Resume()

	assert.Empty(t, socket.WaitForEvent("ready").Payload)
}
