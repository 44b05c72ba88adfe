package reward_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

const day = 24 * time.Hour

func createFleet(t *testing.T) (manager, driver testutil.Client) {
	manager = testutil.NewServer(t).CreateManager()
	return manager, manager.CreateDriver()
}

// buildShifts returns an hour of driving on each day, ending an hour before the current time of day.
func buildShifts(driver testutil.Client, dayOffsets ...time.Duration) []apiclient.SyncItem {
	return lo.FlatMap(dayOffsets, func(dayOffset time.Duration, _ int) []apiclient.SyncItem {
		return []apiclient.SyncItem{
			driver.BuildStatusChange(contract.DutyStatusD, dayOffset*day-2*time.Hour),
			driver.BuildStatusChange(contract.DutyStatusOFF, dayOffset*day-time.Hour),
		}
	})
}

func getRewards(driver testutil.Client) contract.Rewards {
	return testutil.Decode[contract.Rewards](driver.Call(http.MethodGet, "/rewards", nil))
}

func getRecap(driver testutil.Client) contract.Recap {
	return testutil.Decode[contract.Recap](driver.Call(http.MethodGet, "/recap", nil))
}

func TestDayWithoutDrivingNeitherAddsToNorBreaksTheStreak(t *testing.T) {
	_, driver := createFleet(t)

	driver.RequireSync(buildShifts(driver, -4, -3, -1)...)

	assert.Equal(t, 3, getRewards(driver).Streak)
}

func TestTodayCountsFrom1400WhileOffDuty(t *testing.T) {
	_, driver := createFleet(t)
	driver.RequireSync(buildShifts(driver, 0)...)
	driver.Server.AdvanceClock(4*time.Hour - time.Second)
	require.Equal(t, contract.SafeDayStatusPending, getRecap(driver).SafeDayStatus)

	driver.Server.AdvanceClock(time.Second)

	recap := getRecap(driver)
	assert.Equal(t, contract.SafeDayStatusSafe, recap.SafeDayStatus)
	assert.Equal(t, 10, recap.Points)
}

func TestTodayDoesNotCountWhileOnDuty(t *testing.T) {
	_, driver := createFleet(t)
	driver.Server.AdvanceClock(6 * time.Hour)
	driver.RequireSync(buildShifts(driver, 0)...)
	require.Equal(t, 1, getRewards(driver).Streak)

	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusON, 0))

	assert.Equal(t, 0, getRewards(driver).Streak)
}

func TestLateSyncEqualsAnOnTimeSync(t *testing.T) {
	manager, onTime := createFleet(t)
	late := manager.CreateDriver()
	var lateItems []apiclient.SyncItem
	for range 3 {
		onTime.RequireSync(buildShifts(onTime, 0)...)
		lateItems = append(buildShifts(late, 0), lateItems...)
		manager.Server.AdvanceClock(day)
		manager.Server.RunJobs()
	}

	for _, shift := range lo.Chunk(lateItems, 2) {
		late.RequireSync(shift...)
		manager.Server.RunJobs()
	}

	for _, driver := range []testutil.Client{onTime, late} {
		rewards := getRewards(driver)
		assert.Equal(t, 3, rewards.Streak)
		assert.Equal(t, 30, rewards.OwnEntry.Points)
	}
}

func TestBackdatedEventBreaksAClosedStreak(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(buildShifts(driver, -3, -2, -1)...)
	manager.Server.RunJobs()

	manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(-2 * day))

	rewards := getRewards(driver)
	assert.Equal(t, 1, rewards.Streak)
	assert.Equal(t, 10, rewards.OwnEntry.Points)
}

func TestVoidingAnEventRestoresTheStreak(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(buildShifts(driver, -3, -2, -1)...)
	event := manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(-2 * day))
	manager.Server.RunJobs()

	manager.VoidSafetyEvent(event)

	rewards := getRewards(driver)
	assert.Equal(t, 3, rewards.Streak)
	assert.Equal(t, 20, rewards.OwnEntry.Points)
}

func TestPhoneThatGoesSilentWhileDrivingEarnsNoFurtherDays(t *testing.T) {
	_, driver := createFleet(t)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusD, -time.Hour))

	driver.Server.AdvanceClock(10 * day)

	assert.Equal(t, 1, getRewards(driver).Streak)
}
