package reward_test

import (
	"net/http"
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

func buildKudosRequest(driver testutil.Client) contract.KudosRequest {
	return contract.KudosRequest{ID: uuid.New(), DriverID: driver.User.ID, Text: "Smooth run through the ice."}
}

func sendKudos(manager, driver testutil.Client) {
	manager.Call(http.MethodPost, "/kudos", buildKudosRequest(driver)).RequireSuccess()
}

func TestRepeatedKudosRequestEarnsPointsOnce(t *testing.T) {
	manager, driver := createFleet(t)
	request := buildKudosRequest(driver)
	manager.Call(http.MethodPost, "/kudos", request).RequireSuccess()

	manager.Call(http.MethodPost, "/kudos", request).RequireSuccess()

	assert.Equal(t, 5, getRewards(driver).OwnEntry.Points)
}

func TestKudosCannotBeSentToOneself(t *testing.T) {
	manager, _ := createFleet(t)

	body := manager.Call(http.MethodPost, "/kudos", buildKudosRequest(manager)).RequireError(http.StatusBadRequest)

	assert.Equal(t, []contract.FieldError{{Field: "driverId", Code: "kudosToSelf"}}, body.FieldErrors)
}

func TestDriverFeedHasOnlyTheirOwnKudos(t *testing.T) {
	manager, driver := createFleet(t)
	sendKudos(manager, driver)
	sendKudos(manager, manager.CreateDriver())

	feed := testutil.Decode[contract.KudosPage](driver.Call(http.MethodGet, "/kudos", nil))

	require.Len(t, feed.Items, 1)
	assert.Equal(t, driver.User.ID, feed.Items[0].DriverID)
}

func TestWeekTurnsOverOnMondayInFleetTime(t *testing.T) {
	manager, driver := createFleet(t)
	sendKudos(manager, driver)
	mondayInChicago := time.Date(2026, time.June, 15, 5, 0, 0, 0, time.UTC)
	manager.Server.AdvanceClock(mondayInChicago.Sub(testutil.StartTime) - time.Second)
	require.Equal(t, 5, getRewards(driver).OwnEntry.Points)

	manager.Server.AdvanceClock(time.Second)

	rewards := getRewards(driver)
	assert.Equal(t, "2026-06-15", rewards.WeekStartDate)
	assert.Equal(t, 0, rewards.OwnEntry.Points)
}

func TestTiesShareARank(t *testing.T) {
	manager, _ := createFleet(t)
	sendKudos(manager, manager.CreateDriver())
	sendKudos(manager, manager.CreateDriver())

	entries := testutil.Decode[[]contract.LeaderboardEntry](manager.Call(http.MethodGet, "/leaderboard", nil))

	assert.Equal(t, []int{1, 1, 3}, lo.Map(entries, func(entry contract.LeaderboardEntry, _ int) int { return entry.Rank }))
}

func TestLeaderboardIncludesAnotherDriversLateSync(t *testing.T) {
	manager, driver := createFleet(t)
	rival := manager.CreateDriver()
	manager.Server.RunJobs()

	rival.RequireSync(buildShifts(rival, -1)...)

	assert.Equal(t, 10, getRewards(driver).Leaderboard[0].Points)
}

func TestLeaderboardHasTheTop50AndTheOwnRank(t *testing.T) {
	manager, driver := createFleet(t)
	for range 50 {
		sendKudos(manager, manager.CreateDriver())
	}

	rewards := getRewards(driver)

	assert.Len(t, rewards.Leaderboard, 50)
	assert.Equal(t, 51, rewards.OwnEntry.Rank)
}

func TestTaskEarnsPointsOnceHoweverOftenItIsUploaded(t *testing.T) {
	manager, driver := createFleet(t)
	form := manager.CreateForm(contract.FormTile{ID: "note", Kind: contract.FormTileKindText, Label: "Note"})
	completion := contract.TaskCompletion{TaskID: manager.AssignForm(form, driver.User).ID, Answers: []contract.TaskAnswer{}}
	driver.RequireSync(driver.BuildItem("taskCompletion", completion))

	driver.Sync(driver.BuildItem("taskCompletion", completion))

	assert.Equal(t, 5, getRewards(driver).OwnEntry.Points)
}

func TestPassedModuleEarns20Points(t *testing.T) {
	manager, driver := createFleet(t)

	passModule(manager, driver)

	assert.Equal(t, 20, getRewards(driver).OwnEntry.Points)
}

// buildOdometerReadings returns one DVIR for each reading, a minute apart.
func buildOdometerReadings(driver testutil.Client, vehicleID uuid.UUID, offset time.Duration, readingsKm ...int) []apiclient.SyncItem {
	return lo.Map(readingsKm, func(odometerKm, index int) apiclient.SyncItem {
		report := apiclient.BuildDvirReport(vehicleID, nil)
		report.OdometerKm = odometerKm
		return apiclient.BuildSyncItem(driver.User, "dvir", driver.Server.Now().Add(offset+time.Duration(index)*time.Minute), report)
	})
}

func TestLateOdometerReadingsGiveTheDistanceOfADayWithoutGPS(t *testing.T) {
	manager, driver := createFleet(t)
	manager.Server.RunJobs()

	driver.RequireSync(buildOdometerReadings(driver, manager.CreateVehicle("214").ID, -3*day, 80_000, 80_640)...)

	assert.Equal(t, 640, getBadge(driver, contract.BadgeCodeDistance10000).Progress)
}

func TestGPSDistanceReplacesOdometerReadings(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(buildOdometerReadings(driver, manager.CreateVehicle("214").ID, -time.Hour, 80_000, 80_640)...)

	driver.RequireSync(driver.BuildDistance(0, 600))

	assert.InDelta(t, 600, getRecap(driver).DistanceKm, 0)
}

func TestMistypedOdometerReadingAddsNoDistance(t *testing.T) {
	manager, driver := createFleet(t)

	driver.RequireSync(buildOdometerReadings(driver, manager.CreateVehicle("214").ID, -time.Hour, 80_000, 806_400)...)

	assert.Zero(t, getRecap(driver).DistanceKm)
}
