package hos

// calculateBreak applies 49 CFR 395.3(a)(3)(ii): 30 minutes without driving after 8 hours of it.
func calculateBreak(segments []Segment) (remainingSeconds int64, violations []Violation) {
	remainingSeconds = BreakLimitSeconds
	var nonDrivingSeconds int64
	for _, segment := range segments {
		duration := segment.End - segment.Start
		if segment.Status != Driving {
			nonDrivingSeconds += duration
			if nonDrivingSeconds >= BreakSeconds {
				remainingSeconds = BreakLimitSeconds
			}
			continue
		}
		if violation, found := findViolation(BreakViolation, segment, remainingSeconds); found {
			violations = append(violations, violation)
		}
		remainingSeconds = max(0, remainingSeconds-duration)
		nonDrivingSeconds = 0
	}
	return remainingSeconds, violations
}
