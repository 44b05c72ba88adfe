package reward

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/hos"
)

const (
	safeDayPoints = 10
	taskPoints    = 5
	modulePoints  = 20
	kudosPoints   = 5

	leaderboardSize = 50
	daysPerWeek     = 7
)

// period is a range of whole log days. Both bounds are in the fleet's time zone, and end is excluded.
type period struct{ start, end time.Time }

func getDay(now time.Time, location *time.Location) period {
	return period{hos.GetDayStart(now, location, 0), hos.GetDayStart(now, location, 1)}
}

func getWeek(now time.Time, location *time.Location) period {
	daysSinceMonday := int(now.In(location).Weekday()-time.Monday+daysPerWeek) % daysPerWeek
	return period{hos.GetDayStart(now, location, -daysSinceMonday), hos.GetDayStart(now, location, daysPerWeek-daysSinceMonday)}
}

// tally counts the source records of a driver's points. Points are never stored, so a retry cannot add them twice.
type tally struct {
	DriverID                                         uuid.UUID
	DriverName                                       string
	SafeDayCount, TaskCount, ModuleCount, KudosCount int
}

func (counts tally) listLines() []contract.PointsLine {
	buildLine := func(source contract.PointSource, count, pointsEach int) contract.PointsLine {
		return contract.PointsLine{Source: source, Count: count, PointsEach: pointsEach, Points: count * pointsEach}
	}
	return []contract.PointsLine{
		buildLine(contract.PointSourceSafeDay, counts.SafeDayCount, safeDayPoints),
		buildLine(contract.PointSourceTask, counts.TaskCount, taskPoints),
		buildLine(contract.PointSourceModule, counts.ModuleCount, modulePoints),
		buildLine(contract.PointSourceKudos, counts.KudosCount, kudosPoints),
	}
}

func (counts tally) sumPoints() int {
	return lo.SumBy(counts.listLines(), func(line contract.PointsLine) int { return line.Points })
}

// loadFleetTallies refreshes the fleet's stale drivers, then returns the tally of each active driver.
func (service Service) loadFleetTallies(ctx context.Context, fleetID uuid.UUID, span period) ([]tally, error) {
	db := service.DB.WithContext(ctx)
	staleIDs, err := dailystat.ListStaleDriverIDs(db.Where("users.fleet_id = ?", fleetID), service.Now())
	if err != nil {
		return nil, err
	}
	if err := service.refreshDrivers(ctx, staleIDs); err != nil {
		return nil, err
	}
	return loadTallies(db.Where("users.fleet_id = ?", fleetID), span)
}

// loadTallies returns, in name order, the tallies of the active drivers that match db's conditions on users.
func loadTallies(db *gorm.DB, span period) ([]tally, error) {
	var tallies []tally
	err := db.Table("users").Select(`users.id AS driver_id, users.display_name AS driver_name,
		(SELECT count(*) FROM daily_stats WHERE driver_id = users.id AND safe_day AND date >= @startDate AND date < @endDate) AS safe_day_count,
		(SELECT count(*) FROM tasks WHERE driver_id = users.id AND completed_at >= @start AND completed_at < @end) AS task_count,
		(SELECT count(*) FROM training_assignments WHERE driver_id = users.id AND passed_at >= @start AND passed_at < @end) AS module_count,
		(SELECT count(*) FROM kudos WHERE driver_id = users.id AND created_at >= @start AND created_at < @end) AS kudos_count`,
		map[string]any{
			"start": span.start, "end": span.end,
			"startDate": span.start.Format(time.DateOnly), "endDate": span.end.Format(time.DateOnly),
		}).
		Where("users.role = 'driver' AND users.deactivated_at IS NULL").Order("lower(users.display_name), users.id").Scan(&tallies).Error
	if err != nil {
		return nil, fmt.Errorf("count points since %s: %w", span.start, err)
	}
	return tallies, nil
}

// rankTallies orders drivers by points. Ties share a rank, and the next rank is skipped: 1, 1, 3.
func rankTallies(tallies []tally) []contract.LeaderboardEntry {
	entries := lo.Map(tallies, func(counts tally, _ int) contract.LeaderboardEntry {
		return contract.LeaderboardEntry{DriverID: counts.DriverID, DriverName: counts.DriverName, Points: counts.sumPoints()}
	})
	slices.SortStableFunc(entries, func(a, b contract.LeaderboardEntry) int { return cmp.Compare(b.Points, a.Points) })
	for index := range entries {
		entries[index].Rank = index + 1
		if index > 0 && entries[index].Points == entries[index-1].Points {
			entries[index].Rank = entries[index-1].Rank
		}
	}
	return entries
}
