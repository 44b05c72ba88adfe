package hos

import "slices"

// rest is an unbroken run of OffDuty and Sleeper.
type rest struct {
	seconds          int64
	hasSleeperPeriod bool
}

// formsPair applies 49 CFR 395.1(g)(1)(ii) to two rests of at least 2 hours each.
func formsPair(first, second rest) bool {
	return (first.hasSleeperPeriod || second.hasSleeperPeriod) && first.seconds+second.seconds >= ResetSeconds
}

// usage is the time counted against the 11-hour and 14-hour limits, capped at those limits.
type usage struct {
	drive, window int64
}

func (used usage) add(driveSeconds, windowSeconds int64) usage {
	return usage{min(DriveLimitSeconds, used.drive+driveSeconds), min(WindowLimitSeconds, used.window+windowSeconds)}
}

func (used usage) isAtMost(other usage) bool {
	return used.drive <= other.drive && used.window <= other.window
}

// violationNode is a linked list, newest first, whose tail is shared between pairings.
type violationNode struct {
	violation Violation
	previous  *violationNode
}

// pairing is one way to pair the rests seen so far, and its consequences.
type pairing struct {
	used usage
	// firstRest is excluded from the window on the assumption that a later rest pairs with it.
	firstRest          *rest
	usedSinceFirstRest usage
	// violationSeconds counts driving past either limit once; perLimitSeconds counts it per limit.
	violationSeconds, perLimitSeconds int64
	violations                        *violationNode
}

func (current pairing) listViolations() []Violation {
	var violations []Violation
	for node := current.violations; node != nil; node = node.previous {
		violations = append(violations, node.violation)
	}
	return violations
}

// dominates reports whether no future timeline can make other the better choice.
func (current pairing) dominates(other pairing) bool {
	hasFewerViolations := current.violationSeconds < other.violationSeconds ||
		(current.violationSeconds == other.violationSeconds && current.perLimitSeconds <= other.perLimitSeconds)
	if !hasFewerViolations || !current.used.isAtMost(other.used) {
		return false
	}
	if current.firstRest == nil || other.firstRest == nil {
		return current.firstRest == other.firstRest
	}
	return current.usedSinceFirstRest.isAtMost(other.usedSinceFirstRest) &&
		current.firstRest.seconds >= other.firstRest.seconds &&
		(current.firstRest.hasSleeperPeriod || !other.firstRest.hasSleeperPeriod)
}

// removeDominated keeps the candidate count small, which makes the calculation linear.
func removeDominated(candidates []pairing) []pairing {
	kept := make([]pairing, 0, len(candidates))
	for _, candidate := range candidates {
		if !slices.ContainsFunc(kept, func(other pairing) bool { return other.dominates(candidate) }) {
			kept = append(slices.DeleteFunc(kept, candidate.dominates), candidate)
		}
	}
	return kept
}
