package reward_test

import (
	"net/http"
	"sync"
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

func getBadge(driver testutil.Client, code contract.BadgeCode) contract.Badge {
	return lo.Must(lo.Find(getRewards(driver).Badges, func(badge contract.Badge) bool { return badge.Code == code }))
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

func TestSeventhSafeDayAwardsTheBadgeInTheRecap(t *testing.T) {
	_, driver := createFleet(t)
	driver.Server.AdvanceClock(6 * time.Hour)
	driver.RequireSync(buildShifts(driver, -6, -5, -4, -3, -2, -1)...)
	require.Empty(t, getRecap(driver).NewBadges)

	driver.RequireSync(buildShifts(driver, 0)...)

	badges := getRecap(driver).NewBadges
	require.Len(t, badges, 1)
	assert.Equal(t, contract.BadgeCodeStreak7, badges[0].Code)
}

func TestBadgeIsNeverWithdrawn(t *testing.T) {
	manager, driver := createFleet(t)
	driver.RequireSync(buildShifts(driver, -7, -6, -5, -4, -3, -2, -1)...)
	manager.Server.RunJobs()

	manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(-3 * day))

	assert.NotNil(t, getBadge(driver, contract.BadgeCodeStreak7).AwardedAt)
}

func TestLateDistanceCountsTowardTheDistanceBadge(t *testing.T) {
	_, driver := createFleet(t)
	for dayOffset := range 9 {
		driver.RequireSync(driver.BuildDistance(-dayOffset, 1000))
	}
	require.Equal(t, 9000, getBadge(driver, contract.BadgeCodeDistance10000).Progress)

	driver.RequireSync(driver.BuildDistance(-40, 1000))

	assert.NotNil(t, getBadge(driver, contract.BadgeCodeDistance10000).AwardedAt)
}

func TestReplicasCatchUpAfterDowntimeAndAwardOnce(t *testing.T) {
	manager, driver := createFleet(t)
	server := manager.Server
	driver.RequireSync(buildShifts(driver, -6, -5, -4, -3, -2, -1, 0)...)
	server.RunJobs()
	server.AdvanceClock(3 * day)

	var replicas sync.WaitGroup
	for _, replica := range []*testutil.Server{server, server.NewReplica(), server.NewReplica()} {
		replicas.Go(replica.RunJobs)
	}
	replicas.Wait()

	inbox := testutil.Decode[contract.InboxPage](driver.Call(http.MethodGet, "/notifications", nil))
	assert.Len(t, inbox.Items, 1)
}
