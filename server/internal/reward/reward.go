// Package reward derives points, streaks and badges, and stores kudos.
package reward

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/safety"
)

const noticeCategory = "reward"

// Service implements the reward operations.
type Service struct {
	*platform.Dependencies
}

// GetRewards returns the driver's scorecard for the current week, with the fleet's leaderboard.
func (service Service) GetRewards(ctx context.Context, driver auth.Principal) (contract.Rewards, error) {
	state, badges, err := service.refreshDriver(ctx, driver)
	if err != nil {
		return contract.Rewards{}, err
	}
	week := getWeek(service.Now(), driver.Location)
	tallies, err := service.loadFleetTallies(ctx, driver.FleetID, week)
	if err != nil {
		return contract.Rewards{}, err
	}
	entries := rankTallies(tallies)
	ownTally, _ := lo.Find(tallies, func(candidate tally) bool { return candidate.DriverID == driver.UserID })
	ownEntry, _ := lo.Find(entries, func(entry contract.LeaderboardEntry) bool { return entry.DriverID == driver.UserID })
	score, err := safety.LoadScore(service.DB.WithContext(ctx), driver, service.Now())
	return contract.Rewards{
		WeekStartDate: hos.FormatLogDate(week.start, driver.Location), PointsLines: ownTally.listLines(), Streak: state.Streak,
		SafetyScore: score, Badges: badges, Leaderboard: lo.Slice(entries, 0, leaderboardSize), OwnEntry: ownEntry,
	}, err
}

// GetLeaderboard returns the top of the fleet's leaderboard for the current week.
func (service Service) GetLeaderboard(ctx context.Context, caller auth.Principal) ([]contract.LeaderboardEntry, error) {
	tallies, err := service.loadFleetTallies(ctx, caller.FleetID, getWeek(service.Now(), caller.Location))
	return lo.Slice(rankTallies(tallies), 0, leaderboardSize), err
}

// GetRecap returns the driver's results for the current log day.
func (service Service) GetRecap(ctx context.Context, driver auth.Principal) (contract.Recap, error) {
	db, today := service.DB.WithContext(ctx), getDay(service.Now(), driver.Location)
	date := hos.FormatLogDate(today.start, driver.Location)
	state, badges, err := service.refreshDriver(ctx, driver)
	if err != nil {
		return contract.Recap{}, err
	}
	stat, err := dailystat.LoadStat(db, driver.UserID, date)
	if err != nil {
		return contract.Recap{}, err
	}
	var eventCount int64
	err = db.Model(&safety.Event{}).Where("driver_id = ? AND occurred_at >= ? AND voided_at IS NULL", driver.UserID, today.start).Count(&eventCount).Error
	if err != nil {
		return contract.Recap{}, fmt.Errorf("count safety events of driver %s: %w", driver.UserID, err)
	}
	tallies, err := loadTallies(db.Where("users.id = ?", driver.UserID), today)
	ownTally := lo.FirstOrEmpty(tallies)
	return contract.Recap{
		Date: date, DistanceKm: stat.DistanceKm, EventCount: int(eventCount), TaskCount: ownTally.TaskCount,
		Points: ownTally.sumPoints(), Streak: state.Streak, SafeDayStatus: getSafeDayStatus(stat, eventCount),
		NewBadges: lo.Filter(badges, func(badge contract.Badge, _ int) bool {
			return badge.AwardedAt != nil && !badge.AwardedAt.Before(today.start)
		}),
	}, err
}

func getSafeDayStatus(stat dailystat.Stat, eventCount int64) contract.SafeDayStatus {
	switch {
	case stat.DriveSeconds == 0:
		return contract.SafeDayStatusNoDriving
	case eventCount > 0:
		return contract.SafeDayStatusHadEvent
	case stat.SafeDay:
		return contract.SafeDayStatusSafe
	default:
		return contract.SafeDayStatusPending
	}
}
