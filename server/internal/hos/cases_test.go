package hos_test

import (
	"cmp"
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/hos"
)

const repositoryRoot = "../../.."

type hoursCase struct {
	ID                       string
	CycleRule                hos.CycleRule
	StartDate, Timezone      string
	Segments                 [][2]any
	Edits                    [][3]any
	PriorOnDutyMinutesByDate map[string]int
	AssertedTypes            []hos.ViolationType
	ExpectedViolations       []struct {
		Type        hos.ViolationType
		StartMinute float64
	}
	ExpectedRemainingMinutes map[string]int64
}

func readCases(t *testing.T) []hoursCase {
	path := cmp.Or(os.Getenv("HOS_CASES_FILE"), "testdata/hours-cases.json")
	if !filepath.IsAbs(path) {
		path = filepath.Join(repositoryRoot, path)
	}
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var cases []hoursCase
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

func convertMinutes(minutes any) time.Duration {
	return time.Duration(minutes.(float64) * float64(time.Minute)).Round(time.Second)
}

func calculateCase(t *testing.T, testCase hoursCase) (hos.Result, time.Time) {
	location, err := time.LoadLocation(cmp.Or(testCase.Timezone, "UTC"))
	require.NoError(t, err)
	start, err := time.ParseInLocation(time.DateOnly, cmp.Or(testCase.StartDate, "2026-06-01"), location)
	require.NoError(t, err)

	now := start
	var events []hos.Event
	for _, segment := range testCase.Segments {
		if duration := convertMinutes(segment[1]); duration > 0 {
			events = append(events, hos.Event{Status: hos.Status(segment[0].(string)), Start: now})
			now = now.Add(duration)
		}
	}
	for index, edit := range testCase.Edits {
		events = append(events, hos.Event{
			Status:     hos.Status(edit[0].(string)),
			Start:      start.Add(convertMinutes(edit[1])),
			End:        new(start.Add(convertMinutes(edit[2]))),
			OccurredAt: now.Add(time.Duration(index) * time.Second),
		})
	}
	return hos.Calculate(hos.Input{
		Segments:                 hos.BuildTimeline(events, now.Unix()),
		CycleRule:                testCase.CycleRule,
		Location:                 location,
		Now:                      now.Unix(),
		PriorOnDutyMinutesByDate: testCase.PriorOnDutyMinutesByDate,
	}), start
}

func TestCases(t *testing.T) {
	for _, testCase := range readCases(t) {
		t.Run(testCase.ID, func(t *testing.T) {
			result, start := calculateCase(t, testCase)

			expected, actual := map[hos.ViolationType]float64{}, map[hos.ViolationType]float64{}
			for _, violation := range testCase.ExpectedViolations {
				if slices.Contains(testCase.AssertedTypes, violation.Type) {
					expected[violation.Type] = violation.StartMinute
				}
			}
			for _, violation := range slices.Backward(result.Violations) {
				if slices.Contains(testCase.AssertedTypes, violation.Type) {
					actual[violation.Type] = float64(violation.Start-start.Unix()) / 60
				}
			}
			assert.Equal(t, expected, actual)

			clocks := result.Remaining
			remaining := map[string]int64{"drive": clocks.Drive, "window": clocks.Window, "break": clocks.Break, "cycle": clocks.Cycle}
			for name, expectedMinutes := range testCase.ExpectedRemainingMinutes {
				assert.Equal(t, expectedMinutes, remaining[name]/60, name)
			}
		})
	}
}
