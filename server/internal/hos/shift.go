package hos

import (
	"cmp"
	"slices"
)

// calculateShift applies the 11-hour and 14-hour limits, and returns the best complete pairing.
func calculateShift(segments []Segment) pairing {
	candidates := []pairing{{}}
	// Time before the first segment counts as a full rest.
	currentRest := rest{seconds: ResetSeconds}
	var sleeperSeconds int64
	for _, segment := range segments {
		duration := segment.End - segment.Start
		if segment.Status == Sleeper {
			sleeperSeconds += duration
		} else {
			sleeperSeconds = 0
		}
		if segment.Status.IsRest() {
			currentRest.seconds += duration
			currentRest.hasSleeperPeriod = currentRest.hasSleeperPeriod || sleeperSeconds >= splitSleeperSeconds
			continue
		}
		candidates = applyRest(candidates, currentRest)
		currentRest = rest{}
		for index := range candidates {
			candidates[index].applyWork(segment)
		}
	}
	candidates = applyRest(candidates, currentRest)
	complete := slices.DeleteFunc(candidates, func(candidate pairing) bool { return candidate.firstRest != nil })
	return slices.MinFunc(complete, comparePairings)
}

func (current *pairing) addUsage(driveSeconds, windowSeconds int64) {
	current.used = current.used.add(driveSeconds, windowSeconds)
	current.usedSinceFirstRest = current.usedSinceFirstRest.add(driveSeconds, windowSeconds)
}

func (current *pairing) applyWork(segment Segment) {
	duration := segment.End - segment.Start
	if segment.Status != Driving {
		current.addUsage(0, duration)
		return
	}
	driveExcess := current.recordViolation(DriveViolation, segment, DriveLimitSeconds-current.used.drive)
	windowExcess := current.recordViolation(WindowViolation, segment, WindowLimitSeconds-current.used.window)
	current.violationSeconds += max(driveExcess, windowExcess)
	current.perLimitSeconds += driveExcess + windowExcess
	current.addUsage(duration, duration)
}

// recordViolation returns the seconds of segment that lie past remainingSeconds.
func (current *pairing) recordViolation(violationType ViolationType, segment Segment, remainingSeconds int64) int64 {
	violation, found := findViolation(violationType, segment, remainingSeconds)
	if !found {
		return 0
	}
	current.violations = &violationNode{violation, current.violations}
	return violation.End - violation.Start
}

func applyRest(candidates []pairing, currentRest rest) []pairing {
	if currentRest.seconds < splitMinimumSeconds {
		for index := range candidates {
			candidates[index].addUsage(0, currentRest.seconds)
		}
		return candidates
	}
	branches := make([]pairing, 0, 3*len(candidates))
	for _, candidate := range candidates {
		branches = appendBranches(branches, candidate, &currentRest)
	}
	return removeDominated(branches)
}

// appendBranches appends each role that a rest of at least 2 hours can have in candidate.
func appendBranches(branches []pairing, candidate pairing, currentRest *rest) []pairing {
	isReset := currentRest.seconds >= ResetSeconds
	if !isReset {
		unpaired := candidate
		unpaired.addUsage(0, currentRest.seconds)
		branches = append(branches, unpaired)
	}
	endsPair := candidate.firstRest != nil && formsPair(*candidate.firstRest, *currentRest)
	if candidate.firstRest != nil && !endsPair {
		return branches
	}
	if isReset {
		candidate.used = usage{}
	} else if endsPair {
		candidate.used = candidate.usedSinceFirstRest
	}
	if isReset || endsPair {
		candidate.firstRest = nil
		branches = append(branches, candidate)
	}
	if !isReset || currentRest.hasSleeperPeriod {
		candidate.firstRest = currentRest
		candidate.usedSinceFirstRest = usage{}
		branches = append(branches, candidate)
	}
	return branches
}

// comparePairings orders by least driving in violation, then by most time left.
func comparePairings(a, b pairing) int {
	getDrivableSeconds := func(candidate pairing) int64 {
		return min(DriveLimitSeconds-candidate.used.drive, WindowLimitSeconds-candidate.used.window)
	}
	return cmp.Or(
		cmp.Compare(a.violationSeconds, b.violationSeconds),
		cmp.Compare(getDrivableSeconds(b), getDrivableSeconds(a)),
		cmp.Compare(a.used.drive, b.used.drive),
		cmp.Compare(a.used.window, b.used.window),
		cmp.Compare(a.perLimitSeconds, b.perLimitSeconds),
	)
}
