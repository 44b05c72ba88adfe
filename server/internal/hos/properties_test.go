package hos_test

import (
	"flag"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"dutyline/server/internal/hos"
)

const timelineStart = 1_780_272_000

func TestMain(m *testing.M) {
	if err := flag.Set("rapid.seed", "395"); err != nil {
		panic(err)
	}
	os.Exit(m.Run())
}

func drawSegments(t *rapid.T) []hos.Segment {
	var segments []hos.Segment
	start := int64(timelineStart)
	for range rapid.IntRange(1, 40).Draw(t, "segmentCount") {
		status := rapid.SampledFrom([]hos.Status{hos.OffDuty, hos.Sleeper, hos.Driving, hos.OnDuty}).Draw(t, "status")
		end := start + 900*rapid.Int64Range(1, 40).Draw(t, "quarterHours")
		segments = append(segments, hos.Segment{Status: status, Start: start, End: end})
		start = end
	}
	return segments
}

func calculateAtEnd(segments []hos.Segment) hos.Result {
	now := segments[len(segments)-1].End
	return hos.Calculate(hos.Input{Segments: segments, CycleRule: hos.US70Hours8Days, Location: time.UTC, Now: now})
}

func appendSegment(segments []hos.Segment, status hos.Status, seconds int64) []hos.Segment {
	start := segments[len(segments)-1].End
	return append(slices.Clone(segments), hos.Segment{Status: status, Start: start, End: start + seconds})
}

func TestRestartFillsEveryClock(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		result := calculateAtEnd(appendSegment(drawSegments(t), hos.OffDuty, hos.RestartSeconds))

		assert.Equal(t, hos.Clocks{Drive: 11 * 3600, Window: 14 * 3600, Break: 8 * 3600, Cycle: 70 * 3600}, result.Remaining)
	})
}

func TestDrivingTheRemainingTimeAddsNoViolation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		segments := drawSegments(t)
		before := calculateAtEnd(segments)

		after := calculateAtEnd(appendSegment(segments, hos.Driving, before.Remaining.GetDrivableSeconds()))

		for _, violation := range after.Violations {
			assert.LessOrEqual(t, violation.End, segments[len(segments)-1].End)
		}
	})
}

func TestSplittingSegmentsChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		segments := drawSegments(t)
		var halves []hos.Segment
		for _, segment := range segments {
			middle := (segment.Start + segment.End) / 2
			halves = append(halves,
				hos.Segment{Status: segment.Status, Start: segment.Start, End: middle},
				hos.Segment{Status: segment.Status, Start: middle, End: segment.End})
		}

		assert.Equal(t, calculateAtEnd(segments), calculateAtEnd(halves))
	})
}

func TestTimelineIgnoresEventOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		segments := drawSegments(t)
		var events []hos.Event
		for _, segment := range segments {
			events = append(events, hos.Event{Status: segment.Status, Start: time.Unix(segment.Start, 0)})
		}

		shuffled := rapid.Permutation(events).Draw(t, "events")

		assert.Equal(t, segments, hos.BuildTimeline(shuffled, segments[len(segments)-1].End))
	})
}
