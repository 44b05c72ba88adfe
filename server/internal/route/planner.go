package route

import (
	"slices"
	"time"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// planner extends a driver's timeline into the future. It asks hos.Calculate how long
// the driver may drive, so it has no copy of the limits.
type planner struct {
	// hours ends at hours.Now, which advances as segments are planned.
	hours hos.Input
	// position is nil while it is unknown.
	position *Position
}

func newPlanner(hours hos.Input, position *Position) *planner {
	recorded := hours.Segments
	hours.Segments = make([]hos.Segment, 0, len(recorded))
	for _, segment := range recorded {
		if segment.Start < hours.Now {
			hours.Segments = append(hours.Segments, hos.Segment{Status: segment.Status, Start: segment.Start, End: min(segment.End, hours.Now)})
		}
	}
	return &planner{hours, position}
}

func (plan *planner) clone() *planner { return newPlanner(plan.hours, plan.position) }

func (plan *planner) getTime() time.Time { return time.Unix(plan.hours.Now, 0).UTC() }

// addSegmentUntil keeps the driver in status until end. It does nothing when end has passed.
func (plan *planner) addSegmentUntil(status hos.Status, end int64) {
	if end > plan.hours.Now {
		plan.hours.Segments = append(plan.hours.Segments, hos.Segment{Status: status, Start: plan.hours.Now, End: end})
		plan.hours.Now = end
	}
}

// planStops drives to each stop without an arrival, in order, and works there.
func (plan *planner) planStops(stops []Stop) []contract.ScheduleEntry {
	entries := []contract.ScheduleEntry{}
	for _, stop := range stops {
		if stop.ArrivedAt == nil {
			entries = append(entries, plan.planLeg(stop)...)
		}
	}
	return entries
}

// planLeg returns the rests on the way to stop, followed by the stop itself.
func (plan *planner) planLeg(stop Stop) []contract.ScheduleEntry {
	var entries []contract.ScheduleEntry
	addEntry := func(kind contract.ScheduleEntryKind, status hos.Status, seconds int64, distanceKm float64) {
		start := plan.getTime()
		plan.addSegmentUntil(status, plan.hours.Now+seconds)
		entries = append(entries, contract.ScheduleEntry{Kind: kind, Sequence: stop.Sequence, Start: start, End: plan.getTime(), DistanceKm: distanceKm})
	}

	var legKm float64
	if plan.position != nil {
		legKm = estimateRoadKm(*plan.position, stop.Position)
	}
	legSeconds := estimateDrivingSeconds(legKm)
	for drivenSeconds := int64(0); drivenSeconds < legSeconds; {
		clocks := hos.Calculate(plan.hours).Remaining
		if seconds := min(clocks.GetDrivableSeconds(), legSeconds-drivenSeconds); seconds > 0 {
			plan.addSegmentUntil(hos.Driving, plan.hours.Now+seconds)
			drivenSeconds += seconds
			continue
		}
		kind, seconds := plan.chooseRest(clocks)
		addEntry(kind, hos.OffDuty, seconds, legKm*float64(drivenSeconds)/float64(legSeconds))
	}
	addEntry(contract.ScheduleEntryKindStop, hos.OnDuty, int64(stop.DwellMinutes)*60, legKm)
	plan.position = &stop.Position
	return entries
}

// chooseRest returns the rest that clears an expired clock, and the seconds of it still to be taken.
func (plan *planner) chooseRest(clocks hos.Clocks) (kind contract.ScheduleEntryKind, seconds int64) {
	restedSeconds := plan.getSecondsSince(hos.Driving, hos.OnDuty)
	breakSeconds := getOutstandingSeconds(hos.BreakSeconds, plan.getSecondsSince(hos.Driving))
	switch {
	case clocks.Cycle <= 0:
		return contract.ScheduleEntryKindRestart, getOutstandingSeconds(hos.RestartSeconds, restedSeconds)
	case clocks.Drive <= 0 || clocks.Window <= breakSeconds:
		// A break is useless when the window closes before it ends.
		return contract.ScheduleEntryKindRest, getOutstandingSeconds(hos.ResetSeconds, restedSeconds)
	default:
		return contract.ScheduleEntryKindBreak, breakSeconds
	}
}

// getOutstandingSeconds credits a rest in progress. One that is already long enough did not
// qualify (it overlaps a day with prior on-duty minutes), so it earns no credit.
func getOutstandingSeconds(requiredSeconds, elapsedSeconds int64) int64 {
	if elapsedSeconds >= requiredSeconds {
		return requiredSeconds
	}
	return requiredSeconds - elapsedSeconds
}

// getSecondsSince returns the time since the driver was last in one of statuses, or 0 if never.
func (plan *planner) getSecondsSince(statuses ...hos.Status) int64 {
	for _, segment := range slices.Backward(plan.hours.Segments) {
		if slices.Contains(statuses, segment.Status) {
			return plan.hours.Now - segment.End
		}
	}
	return 0
}
