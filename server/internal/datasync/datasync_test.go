package datasync_test

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"reflect"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const (
	accepted  = contract.SyncOutcomeAccepted
	duplicate = contract.SyncOutcomeDuplicate
	rejected  = contract.SyncOutcomeRejected
)

func createDriver(t *testing.T) testutil.Client {
	return testutil.NewServer(t).CreateManager().CreateDriver()
}

func listOutcomes(response contract.SyncResponse) []contract.SyncOutcome {
	return lo.Map(response.Results, func(result contract.SyncResult, _ int) contract.SyncOutcome { return result.Outcome })
}

func decodeEvents(t *testing.T, response contract.SyncResponse) []contract.DutyEventSyncItem {
	return lo.Map(response.Records, func(record contract.SyncItem, _ int) (event contract.DutyEventSyncItem) {
		require.NoError(t, json.Unmarshal(record, &event))
		return event
	})
}

func TestRetriedItemIsStoredOnce(t *testing.T) {
	driver := createDriver(t)
	item := driver.BuildStatusChange(contract.DutyStatusD, 0)
	driver.RequireSync(item)

	response := driver.Sync(item)

	assert.Equal(t, []contract.SyncOutcome{duplicate}, listOutcomes(response))
	assert.Len(t, response.Records, 1)
}

func TestItemRepeatedInOneBatchIsStoredOnce(t *testing.T) {
	driver := createDriver(t)
	item := driver.BuildStatusChange(contract.DutyStatusD, 0)

	assert.Equal(t, []contract.SyncOutcome{accepted, duplicate}, listOutcomes(driver.Sync(item, item)))
}

func TestBadItemHoldsUpNoOther(t *testing.T) {
	server := testutil.NewServer(t)
	driver := server.CreateManager().CreateDriver()
	buildEvent := func(note *string, vehicleID *uuid.UUID) apiclient.SyncItem {
		return driver.BuildItem("dutyEvent", contract.DutyEvent{
			Status: contract.DutyStatusON, Start: server.Now(), Origin: contract.DutyOriginDriver, Note: note, VehicleID: vehicleID,
		})
	}
	badItems := map[string]apiclient.SyncItem{
		"NUL in the note":         buildEvent(new("Fuel\x00"), nil),
		"unknown vehicle":         buildEvent(nil, new(uuid.New())),
		"another fleet's vehicle": buildEvent(nil, new(server.CreateManager().CreateVehicle("7").ID)),
		"another user's item":     server.CreateManager().BuildStatusChange(contract.DutyStatusD, 0),
		"unknown kind":            driver.BuildItem("telepathy", map[string]any{}),
		"date from a reset clock": driver.BuildStatusChange(contract.DutyStatusD, -50*365*24*time.Hour),
	}

	for name, badItem := range badItems {
		response := driver.Sync(buildEvent(nil, nil), badItem, buildEvent(nil, nil))

		assert.Equal(t, []contract.SyncOutcome{accepted, rejected, accepted}, listOutcomes(response), name)
	}
}

func TestFutureTimeIsClampedToReceipt(t *testing.T) {
	driver := createDriver(t)

	response := driver.Sync(driver.BuildStatusChange(contract.DutyStatusD, time.Hour))

	assert.WithinDuration(t, driver.Server.Now(), decodeEvents(t, response)[0].Payload.Start, 0)
}

func TestCursorReturnsOnlyLaterRecords(t *testing.T) {
	driver := createDriver(t)
	cursor := driver.Sync(driver.BuildStatusChange(contract.DutyStatusON, -time.Hour)).Cursor
	fromSecondPhone := driver.BuildStatusChange(contract.DutyStatusD, -2*time.Hour)
	driver.RequireSync(fromSecondPhone)

	response := syncFromCursor(driver, cursor)

	require.Len(t, response.Records, 1)
	assert.Equal(t, fromSecondPhone.ID, decodeEvents(t, response)[0].ID)
}

func TestNewPhoneReceives14DaysAndTheStatusBeforeThem(t *testing.T) {
	driver := createDriver(t)
	const day = 24 * time.Hour
	inForce, recent := driver.BuildStatusChange(contract.DutyStatusOFF, -20*day), driver.BuildStatusChange(contract.DutyStatusON, -day)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, -21*day), inForce, recent)

	events := decodeEvents(t, driver.Sync())

	eventIDs := lo.Map(events, func(event contract.DutyEventSyncItem, _ int) uuid.UUID { return event.ID })
	assert.ElementsMatch(t, []uuid.UUID{inForce.ID, recent.ID}, eventIDs)
}

func deactivateDriver(t *testing.T) testutil.Client {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()
	return driver
}

func TestDeactivatedDriverUploadsOnlyEarlierRecords(t *testing.T) {
	driver := deactivateDriver(t)
	driver.Server.AdvanceClock(time.Hour)

	response := driver.Sync(driver.BuildStatusChange(contract.DutyStatusON, -2*time.Hour), driver.BuildStatusChange(contract.DutyStatusD, 0))

	assert.Equal(t, []contract.SyncOutcome{accepted, rejected}, listOutcomes(response))
	assert.Empty(t, response.Records)
}

func TestDeactivatedDriverCannotSyncAfter14Days(t *testing.T) {
	driver := deactivateDriver(t)
	driver.Server.AdvanceClock(14*24*time.Hour + time.Second)

	response := driver.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(0))

	assert.Equal(t, "account_deactivated", response.RequireError(http.StatusForbidden).Code)
}

func syncFromCursor(driver testutil.Client, cursor int64, items ...apiclient.SyncItem) contract.SyncResponse {
	return testutil.Decode[contract.SyncResponse](driver.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(cursor, items...)))
}

func TestUploadReturnsASecondPhonesRecords(t *testing.T) {
	driver := createDriver(t)
	cursor := driver.Sync().Cursor
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, -time.Hour))

	response := syncFromCursor(driver, cursor, driver.BuildStatusChange(contract.DutyStatusD, 0))

	assert.Len(t, response.Records, 2)
}

func TestClampedRecordIsReturnedToAnUpToDatePhone(t *testing.T) {
	driver := createDriver(t)
	future := driver.Server.Now().Add(time.Hour)
	item := driver.BuildItem("dutyEvent", contract.DutyEvent{Status: contract.DutyStatusD, Start: future, Origin: contract.DutyOriginDriver})

	response := syncFromCursor(driver, driver.Sync().Cursor, item)

	assert.Len(t, response.Records, 1)
}

func TestConcurrentReorderedReplaysStoreEachItemOnce(t *testing.T) {
	driver := createDriver(t)
	replica := testutil.Client{Session: driver.Session, Server: driver.Server.NewReplica()}
	items := lo.Times(24, func(index int) apiclient.SyncItem {
		return driver.BuildStatusChange(contract.DutyStatusON, -time.Duration(index)*time.Minute)
	})
	var acceptedCount atomic.Int64
	var group sync.WaitGroup

	for index, client := range []testutil.Client{driver, replica, driver, replica} {
		shuffled := slices.Clone(items)
		rand.New(rand.NewPCG(395, uint64(index))).Shuffle(len(shuffled), reflect.Swapper(shuffled))
		group.Go(func() {
			for batch := range slices.Chunk(shuffled, 3) {
				acceptedCount.Add(int64(lo.Count(listOutcomes(client.Sync(batch...)), accepted)))
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, len(items), acceptedCount.Load())
	assert.Len(t, driver.Sync().Records, len(items))
}
