package sos_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/config"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func raiseFlag(driver testutil.Client) apiclient.SyncItem {
	item := driver.BuildItem("sosFlag", contract.SosFlagPayload{Lat: new(35.412), Lon: new(-99.475)})
	driver.RequireSync(item)
	return item
}

func buildCancellation(driver testutil.Client, flag apiclient.SyncItem) apiclient.SyncItem {
	return driver.BuildItem("sosCancellation", contract.SosCancellation{SosID: flag.ID})
}

func acknowledgeFlag(manager testutil.Client, flag apiclient.SyncItem) contract.SosFlag {
	return testutil.Decode[contract.SosFlag](manager.Call(http.MethodPost, "/sos-flags/"+flag.ID.String()+"/acknowledgement", nil))
}

func listFlags(client testutil.Client) []contract.SosFlag {
	return testutil.Decode[contract.SosFlagPage](client.Call(http.MethodGet, "/sos-flags", nil)).Items
}

func listOpenFlags(manager testutil.Client) []contract.SosFlag {
	return testutil.Decode[[]contract.SosFlag](manager.Call(http.MethodGet, "/open-sos-flags", nil))
}

func TestFlagReachesManagersWithDriverVehicleAndPosition(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	vehicle, socket := manager.CreateVehicle("214"), manager.OpenSocket()

	driver.RequireSync(driver.BuildItem("sosFlag", contract.SosFlagPayload{VehicleID: &vehicle.ID, Lat: new(35.412), Lon: new(-99.475)}))

	flag := testutil.WaitForPayload[contract.SosFlag](socket, "sos:flag")
	assert.Equal(t, "Maya Reyes", flag.DriverName)
	assert.Equal(t, new("214"), flag.UnitNo)
	assert.Equal(t, new(-99.475), flag.Lon)
}

func TestFlagIsStoredAndShownWhileRedisIsDown(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	proxy := testutil.NewProxy(t, server.Config.RedisURL)
	proxy.Stop()
	useProxy := func(settings *config.Config) { settings.RedisURL = proxy.URL }
	driver.Server = server.NewReplica(useProxy)
	socket := testutil.Client{Session: manager.Session, Server: driver.Server}.OpenSocket()
	managerOnOtherReplica := testutil.Client{Session: manager.Session, Server: server.NewReplica(useProxy)}

	flag := raiseFlag(driver)

	assert.Equal(t, flag.ID, testutil.WaitForPayload[contract.SosFlag](socket, "sos:flag").ID)
	assert.Len(t, listOpenFlags(managerOnOtherReplica), 1)
}

func TestRetriedFlagAlertsOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	flag := raiseFlag(driver)
	socket := manager.OpenSocket()

	response := driver.Sync(flag)

	assert.Equal(t, contract.SyncOutcomeDuplicate, response.Results[0].Outcome)
	assert.Empty(t, socket.ListEventTypes())
}

func TestFlagWithAnotherFleetsVehicleIsStoredWithoutIt(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	foreignVehicle := server.CreateManager().CreateVehicle("999")

	driver.RequireSync(driver.BuildItem("sosFlag", contract.SosFlagPayload{VehicleID: &foreignVehicle.ID}))

	assert.Nil(t, listOpenFlags(manager)[0].UnitNo)
}

func TestDriverDoesNotSeeAnotherDriversFlag(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	raiseFlag(driver)

	assert.Empty(t, listFlags(manager.CreateDriver()))
}

func TestAcknowledgementTellsTheDriverWhoSawTheFlag(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	flag, socket := raiseFlag(driver), driver.OpenSocket()

	acknowledgeFlag(manager, flag)

	assert.Equal(t, new("Dana Cole"), testutil.WaitForPayload[contract.SosFlag](socket, "sos:ack").AcknowledgedByName)
	assert.Empty(t, listOpenFlags(manager))
}

func TestFirstAcknowledgementHolds(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	secondManager := manager.CreateDriver()
	manager.UpdateMembership(secondManager.User, contract.MembershipRequest{Role: new(contract.RoleManager)}).RequireSuccess()
	flag := raiseFlag(driver)
	acknowledgeFlag(manager, flag)

	result := acknowledgeFlag(secondManager, flag)

	assert.Equal(t, &manager.User.ID, result.AcknowledgedBy)
}

func TestTimelyCancellationIsAcceptedHoweverLateItIsUploaded(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	flag := raiseFlag(driver)
	server.AdvanceClock(10 * time.Second)
	cancellation := buildCancellation(driver, flag)
	server.AdvanceClock(time.Hour)

	driver.RequireSync(cancellation)

	assert.Equal(t, contract.SosStatusCancelled, listFlags(manager)[0].Status)
}

func TestLateCancellationIsRejected(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	flag := raiseFlag(driver)
	server.AdvanceClock(20 * time.Second)

	response := driver.Sync(buildCancellation(driver, flag))

	assert.Equal(t, "sos_cancellation_expired", response.Results[0].Error.Code)
	assert.Len(t, listOpenFlags(manager), 1)
}

func TestAnotherDriverCannotCancelAFlag(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	flag, otherDriver := raiseFlag(driver), manager.CreateDriver()

	response := otherDriver.Sync(buildCancellation(otherDriver, flag))

	assert.Equal(t, "not_found", response.Results[0].Error.Code)
}

func TestFlagUploadedWithItsCancellationEndsCancelled(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	flag := driver.BuildItem("sosFlag", contract.SosFlagPayload{})

	driver.RequireSync(flag, buildCancellation(driver, flag))

	assert.Equal(t, contract.SosStatusCancelled, listFlags(manager)[0].Status)
}
