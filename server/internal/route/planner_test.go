package route

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

var testNow = time.Date(2026, time.June, 10, 15, 0, 0, 0, time.UTC)

type period struct {
	status   hos.Status
	duration time.Duration
}

// buildHours returns a timeline whose last period ends at now.
func buildHours(now time.Time, periods ...period) hos.Input {
	hours := hos.Input{CycleRule: hos.US70Hours8Days, Location: time.UTC, Now: now.Unix()}
	start := now.Add(-lo.SumBy(periods, func(current period) time.Duration { return current.duration }))
	for _, current := range periods {
		end := start.Add(current.duration)
		hours.Segments = append(hours.Segments, hos.Segment{Status: current.status, Start: start.Unix(), End: end.Unix()})
		start = end
	}
	return hours
}

// buildStopAt returns a stop on the equator, drivingTime east of Position{}.
func buildStopAt(drivingTime time.Duration, dwellMinutes int) Stop {
	lon := drivingTime.Hours() * speedKmh / estimateRoadKm(Position{}, Position{Lon: 1})
	return Stop{Position: Position{Lon: lon}, DwellMinutes: dwellMinutes}
}

// describeEntries gives each entry's kind, and its start and end as offsets from testNow.
func describeEntries(entries []contract.ScheduleEntry) []string {
	return lo.Map(entries, func(entry contract.ScheduleEntry, _ int) string {
		return fmt.Sprintf("%s %g-%g", entry.Kind, entry.Start.Sub(testNow).Hours(), entry.End.Sub(testNow).Hours())
	})
}

func TestPlanStops(t *testing.T) {
	const hour = time.Hour
	testCases := []struct {
		name     string
		history  []period
		stops    []Stop
		expected []string
	}{
		{"exactly 8 hours needs no break", nil, []Stop{buildStopAt(8*hour, 0)}, []string{"stop 8-8"}},
		{"a break follows 8 hours", nil, []Stop{buildStopAt(9*hour, 0)}, []string{"break 8-8.5", "stop 9.5-9.5"}},
		{"30 minutes at a stop is the break", nil, []Stop{buildStopAt(5*hour, 30), buildStopAt(10*hour, 0)}, []string{"stop 5-5.5", "stop 10.5-10.5"}},
		{"a rest follows 11 hours", nil, []Stop{buildStopAt(12*hour, 0)}, []string{"break 8-8.5", "rest 11.5-21.5", "stop 22.5-22.5"}},
		{"a rest follows the window", []period{{hos.OnDuty, 13 * hour}}, []Stop{buildStopAt(2*hour, 0)}, []string{"rest 1-11", "stop 12-12"}},
		{
			"a rest replaces a break that would use up the window",
			[]period{{hos.OnDuty, 345 * time.Minute}, {hos.Driving, 8 * hour}}, []Stop{buildStopAt(hour, 0)}, []string{"rest 0-10", "stop 11-11"},
		},
		{
			"a rest in progress is credited",
			[]period{{hos.Driving, 11 * hour}, {hos.OffDuty, 6 * hour}}, []Stop{buildStopAt(hour, 0)}, []string{"rest 0-4", "stop 5-5"},
		},
		{
			"a restart follows the cycle",
			[]period{{hos.OnDuty, 69 * hour}, {hos.OffDuty, 10 * hour}}, []Stop{buildStopAt(2*hour, 0)}, []string{"restart 1-35", "stop 36-36"},
		},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			entries := newPlanner(buildHours(testNow, testCase.history...), &Position{}).planStops(testCase.stops)

			assert.Equal(t, testCase.expected, describeEntries(entries))
		})
	}
}

func TestAnAssignedRouteFollowsTheActiveOne(t *testing.T) {
	active := Route{ID: uuid.New(), Status: contract.RouteStatusActive, Stops: []Stop{buildStopAt(7*time.Hour, 0)}}
	assigned := Route{ID: uuid.New(), Status: contract.RouteStatusAssigned, StartsAt: testNow, Stops: []Stop{buildStopAt(9*time.Hour, 0)}}

	schedules := buildSchedules(newPlanner(buildHours(testNow), &Position{}), []Route{active, assigned}, testNow)

	assert.Equal(t, []string{"break 8-8.5", "stop 9.5-9.5"}, describeEntries(schedules[assigned.ID].Entries))
}

// generateHours returns up to 14 days of history, which may have violations, sleeper splits,
// prior hours and a daylight-saving change.
func generateHours(t *testing.T, random *rand.Rand) hos.Input {
	statuses := []hos.Status{hos.OffDuty, hos.Sleeper, hos.Driving, hos.Driving, hos.OnDuty}
	periods := lo.Times(random.IntN(36), func(int) period {
		maximumSeconds := []int{3600, 4 * 3600, 9 * 3600}[random.IntN(3)]
		return period{statuses[random.IntN(len(statuses))], time.Duration(1+random.IntN(maximumSeconds)) * time.Second}
	})
	now := time.Date(2026, time.March, 1, 0, 0, random.IntN(14*24*3600), 0, time.UTC)
	hours := buildHours(now, periods...)
	hours.CycleRule = []hos.CycleRule{hos.US70Hours8Days, hos.US60Hours7Days}[random.IntN(2)]
	location, err := auth.LoadLocation("America/Chicago")
	require.NoError(t, err)
	hours.Location = location
	hours.PriorOnDutyMinutesByDate = map[string]int{}
	for daysAgo := range random.IntN(2) * 8 {
		hours.PriorOnDutyMinutesByDate[hos.FormatLogDate(now.AddDate(0, 0, -daysAgo), location)] = random.IntN(900)
	}
	return hours
}

func generateStops(random *rand.Rand) []Stop {
	spanDegrees := []float64{1, 5, 20}[random.IntN(3)]
	return lo.Times(1+random.IntN(8), func(index int) Stop {
		position := Position{Lat: 28 + random.Float64()*spanDegrees, Lon: -110 + random.Float64()*spanDegrees}
		return Stop{Sequence: index + 1, Position: position, DwellMinutes: random.IntN(2) * random.IntN(240)}
	})
}

// driveSchedule appends what a driver who follows schedule would log. It reads only the API's fields.
func driveSchedule(hours hos.Input, schedule *contract.RouteSchedule) (driven hos.Input, drivingSeconds int64) {
	hours.Segments = slices.Clone(hours.Segments)
	hours.Now = schedule.DepartsAt.Unix()
	for _, entry := range schedule.Entries {
		status := lo.Ternary(entry.Kind == contract.ScheduleEntryKindStop, hos.OnDuty, hos.OffDuty)
		hours.Segments = append(hours.Segments,
			hos.Segment{Status: hos.Driving, Start: hours.Now, End: entry.Start.Unix()},
			hos.Segment{Status: status, Start: entry.Start.Unix(), End: entry.End.Unix()})
		drivingSeconds += entry.Start.Unix() - hours.Now
		hours.Now = entry.End.Unix()
	}
	return hours, drivingSeconds
}

func TestDrivingAnyScheduleProducesNoViolation(t *testing.T) {
	for seed := range uint64(2000) {
		random := rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // A fixed seed makes a failure reproducible.
		hours, stops := generateHours(t, random), generateStops(random)
		now := time.Unix(hours.Now, 0)
		startDelay := time.Duration(random.IntN(2)*random.IntN(40*60)) * time.Minute
		route := Route{Status: contract.RouteStatusAssigned, StartsAt: now.Add(startDelay), Stops: stops}

		schedule := buildSchedules(newPlanner(hours, nil), []Route{route}, now)[route.ID]

		driven, drivingSeconds := driveSchedule(hours, schedule)
		for _, violation := range hos.Calculate(driven).Violations {
			require.LessOrEqual(t, violation.End, now.Unix(), "seed %d has a planned %s violation", seed, violation.Type)
		}
		require.InDelta(t, estimateRouteKm(stops)/speedKmh*3600, drivingSeconds, float64(30*len(stops)), "seed %d does not cover the distance", seed)
	}
}
