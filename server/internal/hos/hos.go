// Package hos calculates US property-carrying Hours of Service (49 CFR 395.3 and 395.1(g)).
// It mirrors src/domain/hos in the app; both run the cases in testdata/.
// Times are Unix seconds and durations are seconds.
package hos

import (
	"cmp"
	"slices"
	"time"
)

// Status is a duty status.
type Status string

// The four duty statuses.
const (
	OffDuty Status = "OFF"
	Sleeper Status = "SB"
	Driving Status = "D"
	OnDuty  Status = "ON"
)

// IsRest reports whether time in the status counts as rest.
func (status Status) IsRest() bool { return status == OffDuty || status == Sleeper }

// ViolationType names the limit that was exceeded.
type ViolationType string

// The four limits.
const (
	DriveViolation  ViolationType = "drive11"
	WindowViolation ViolationType = "window14"
	BreakViolation  ViolationType = "break30"
	CycleViolation  ViolationType = "cycle"
)

// CycleRule selects the weekly limit.
type CycleRule string

// The supported cycle rules.
const (
	US70Hours8Days CycleRule = "US70_8"
	US60Hours7Days CycleRule = "US60_7"
)

const hour int64 = 3600

// Limits and the rests that reset them, in seconds.
const (
	DriveLimitSeconds   = 11 * hour
	WindowLimitSeconds  = 14 * hour
	BreakLimitSeconds   = 8 * hour
	BreakSeconds        = hour / 2
	ResetSeconds        = 10 * hour
	RestartSeconds      = 34 * hour
	splitMinimumSeconds = 2 * hour
	splitSleeperSeconds = 7 * hour
)

// Segment is a period in one status, from Start up to but excluding End.
type Segment struct {
	Status     Status
	Start, End int64
}

// Violation is an unbroken period of driving past one limit.
type Violation struct {
	Type       ViolationType
	Start, End int64
}

// Clocks holds the seconds that remain under each limit. No clock is capped by another.
type Clocks struct {
	Drive, Window, Break, Cycle int64
}

// GetDrivableSeconds returns the smallest clock.
func (clocks Clocks) GetDrivableSeconds() int64 {
	return min(clocks.Drive, clocks.Window, clocks.Break, clocks.Cycle)
}

// Input is a timeline and the rules that apply to it. Segments are ordered and do not overlap.
type Input struct {
	Segments                 []Segment
	CycleRule                CycleRule
	Location                 *time.Location
	Now                      int64
	PriorOnDutyMinutesByDate map[string]int
}

// Result holds the clocks at Input.Now and the violations in order of start.
type Result struct {
	Remaining  Clocks
	Violations []Violation
}

// Calculate returns the clocks and violations of a timeline.
func Calculate(input Input) Result {
	segments := fillGaps(input.Segments, input.Now)
	shift := calculateShift(segments)
	breakRemaining, breakViolations := calculateBreak(segments)
	cycleRemaining, cycleViolations := calculateCycle(segments, input)

	violations := slices.Concat(shift.listViolations(), breakViolations, cycleViolations)
	return Result{
		Remaining: Clocks{
			Drive:  DriveLimitSeconds - shift.used.drive,
			Window: WindowLimitSeconds - shift.used.window,
			Break:  breakRemaining,
			Cycle:  cycleRemaining,
		},
		Violations: mergeViolations(violations),
	}
}

// fillGaps clips segments at now and fills unrecorded time after the first one with OffDuty.
func fillGaps(segments []Segment, now int64) []Segment {
	filled := make([]Segment, 0, len(segments)+1)
	fillUntil := func(end int64) {
		if len(filled) > 0 && filled[len(filled)-1].End < end {
			filled = append(filled, Segment{OffDuty, filled[len(filled)-1].End, end})
		}
	}
	for _, segment := range segments {
		segment.End = min(segment.End, now)
		if segment.Start < segment.End {
			fillUntil(segment.Start)
			filled = append(filled, segment)
		}
	}
	fillUntil(now)
	return filled
}

// findViolation returns the part of a driving segment that lies past remainingSeconds.
func findViolation(violationType ViolationType, segment Segment, remainingSeconds int64) (Violation, bool) {
	start := segment.Start + max(0, remainingSeconds)
	return Violation{violationType, start, segment.End}, segment.Status == Driving && start < segment.End
}

func mergeViolations(violations []Violation) []Violation {
	slices.SortStableFunc(violations, func(a, b Violation) int {
		return cmp.Or(cmp.Compare(a.Start, b.Start), cmp.Compare(a.Type, b.Type))
	})
	var merged []Violation
	lastIndexByType := map[ViolationType]int{}
	for _, violation := range violations {
		if index, found := lastIndexByType[violation.Type]; found && merged[index].End == violation.Start {
			merged[index].End = violation.End
			continue
		}
		lastIndexByType[violation.Type] = len(merged)
		merged = append(merged, violation)
	}
	return merged
}
