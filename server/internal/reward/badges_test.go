package reward_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func getBadge(driver testutil.Client, code contract.BadgeCode) contract.Badge {
	return lo.Must(lo.Find(getRewards(driver).Badges, func(badge contract.Badge) bool { return badge.Code == code }))
}

// passModule assigns a new module with no quiz, which the driver passes by viewing it.
func passModule(manager, driver testutil.Client) {
	module := testutil.Decode[contract.TrainingModule](manager.Call(http.MethodPost, "/training/modules", contract.TrainingContent{
		Title: "Backing", Quiz: []contract.QuizQuestion{},
		Cards: []contract.TrainingCard{{Kind: contract.TrainingCardKindText, Heading: "Get out and look", Body: "Walk the path."}},
	}))
	manager.Call(http.MethodPost, "/training/modules/"+module.ID.String()+"/assignments", map[string]any{"driverIds": []uuid.UUID{driver.User.ID}}).RequireSuccess()
	driver.RequireSync(driver.BuildItem("trainingView", contract.TrainingView{ModuleID: module.ID}))
}

func TestFifthPassedModuleAwardsItsBadge(t *testing.T) {
	manager, driver := createFleet(t)
	for range 4 {
		passModule(manager, driver)
	}
	require.Equal(t, contract.Badge{Code: contract.BadgeCodeModules5, Progress: 4, Target: 5}, getBadge(driver, contract.BadgeCodeModules5))

	passModule(manager, driver)

	assert.NotNil(t, getBadge(driver, contract.BadgeCodeModules5).AwardedAt)
}

func TestThirtiethSafeDayAwardsItsBadge(t *testing.T) {
	_, driver := createFleet(t)
	driver.RequireSync(buildShifts(driver, lo.RangeFrom[time.Duration](-30, 29)...)...)
	require.Equal(t, contract.Badge{Code: contract.BadgeCodeStreak30, Progress: 29, Target: 30}, getBadge(driver, contract.BadgeCodeStreak30))

	driver.RequireSync(buildShifts(driver, -1)...)

	assert.NotNil(t, getBadge(driver, contract.BadgeCodeStreak30).AwardedAt)
}

func TestThirtySafeDaysWithAnEventBetweenThemAwardNoBadge(t *testing.T) {
	manager, driver := createFleet(t)
	manager.CreateSafetyEvent(driver.BuildSafetyEventRequest(-10 * day))

	driver.RequireSync(buildShifts(driver, lo.RangeFrom[time.Duration](-31, 31)...)...)

	assert.Equal(t, contract.Badge{Code: contract.BadgeCodeStreak30, Progress: 9, Target: 30}, getBadge(driver, contract.BadgeCodeStreak30))
}

func TestFirstDvirAwardsItsBadge(t *testing.T) {
	manager, driver := createFleet(t)
	require.Nil(t, getBadge(driver, contract.BadgeCodeFirstDvir).AwardedAt)

	driver.SubmitDvir(manager.CreateVehicle("214").ID, nil)

	assert.NotNil(t, getBadge(driver, contract.BadgeCodeFirstDvir).AwardedAt)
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
