package hos

import "time"

// GetLimit returns the on-duty seconds that the rule allows and the log days that it counts.
func (rule CycleRule) GetLimit() (limitSeconds int64, dayCount int) {
	if rule == US60Hours7Days {
		return 60 * hour, 7
	}
	return 70 * hour, 8
}

// calculateCycle applies 49 CFR 395.3(b) and (c), one log day at a time.
func calculateCycle(segments []Segment, input Input) (remainingSeconds int64, violations []Violation) {
	limitSeconds, dayCount := input.CycleRule.GetLimit()
	segments = extendToPriorDays(segments, input)
	if len(segments) == 0 {
		return limitSeconds, nil
	}

	// onDutySeconds holds the totals since the last restart, with the current day last.
	onDutySeconds := make([]int64, dayCount)
	getRemainingSeconds := func() int64 {
		remaining := limitSeconds
		for _, seconds := range onDutySeconds {
			remaining -= seconds
		}
		return max(0, remaining)
	}

	var restSeconds int64
	segmentIndex := 0
	dayStart := GetDayStart(time.Unix(segments[0].Start, 0), input.Location, 0)
	for dayStart.Unix() <= input.Now {
		dayEnd := GetDayStart(dayStart, input.Location, 1)
		priorSeconds := int64(input.PriorOnDutyMinutesByDate[FormatLogDate(dayStart, input.Location)]) * 60
		onDutySeconds = append(onDutySeconds[1:], priorSeconds)

		for ; segmentIndex < len(segments); segmentIndex++ {
			segment := segments[segmentIndex]
			part := Segment{segment.Status, max(segment.Start, dayStart.Unix()), min(segment.End, dayEnd.Unix())}
			switch {
			case !part.Status.IsRest():
				if violation, found := findViolation(CycleViolation, part, getRemainingSeconds()); found {
					violations = append(violations, violation)
				}
				onDutySeconds[dayCount-1] += part.End - part.Start
				restSeconds = 0
			case priorSeconds > 0:
				restSeconds = 0
			default:
				restSeconds += part.End - part.Start
				if restSeconds >= RestartSeconds {
					clear(onDutySeconds)
				}
			}
			if segment.End >= dayEnd.Unix() {
				break
			}
		}
		if segmentIndex < len(segments) && segments[segmentIndex].End == dayEnd.Unix() {
			segmentIndex++
		}
		dayStart = dayEnd
	}
	return getRemainingSeconds(), violations
}

// extendToPriorDays prepends OffDuty back to the earliest day that has prior on-duty minutes.
func extendToPriorDays(segments []Segment, input Input) []Segment {
	firstStart := input.Now
	if len(segments) > 0 {
		firstStart = segments[0].Start
	}
	earliestStart := firstStart
	for date := range input.PriorOnDutyMinutesByDate {
		if dayStart, err := time.ParseInLocation(time.DateOnly, date, input.Location); err == nil {
			earliestStart = min(earliestStart, dayStart.Unix())
		}
	}
	if earliestStart == firstStart {
		return segments
	}
	return append([]Segment{{OffDuty, earliestStart, firstStart}}, segments...)
}
