package safety

import (
	"math"
	"time"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/hos"
)

const (
	windowDays        = 14
	perfectScore      = 100
	minimumDistanceKm = 100
	referenceKm       = 1000
)

var weights = map[contract.SafetyEventType]int{
	contract.SafetyEventTypeCollision:   10,
	contract.SafetyEventTypePhoneUse:    5,
	contract.SafetyEventTypeSpeeding:    3,
	contract.SafetyEventTypeHarshBrake:  2,
	contract.SafetyEventTypeHarshAccel:  2,
	contract.SafetyEventTypeHarshTurn:   2,
	contract.SafetyEventTypeRollingStop: 2,
}

// window is a driver's totals over 14 consecutive log days.
type window struct {
	start, end time.Time
	distanceKm float64
	eventCount int
	penalty    int
}

func getWindowStart(lastDay time.Time, location *time.Location) time.Time {
	return hos.GetDayStart(lastDay, location, 1-windowDays)
}

// sumWindow totals the window that ends with the log day containing lastDay.
func sumWindow(events []Event, distances dailystat.Distances, lastDay time.Time, location *time.Location) window {
	totals := window{start: getWindowStart(lastDay, location), end: hos.GetDayStart(lastDay, location, 1)}
	for dayOffset := range windowDays {
		totals.distanceKm += distances[hos.FormatLogDate(hos.GetDayStart(lastDay, location, -dayOffset), location)]
	}
	for _, event := range events {
		if totals.includesEvent(event) {
			totals.eventCount++
			totals.penalty += event.getPenalty()
		}
	}
	return totals
}

func (totals window) includesEvent(event Event) bool {
	return event.VoidedAt == nil && !event.OccurredAt.Before(totals.start) && event.OccurredAt.Before(totals.end)
}

// getScore returns nil when there is not enough driving.
func (totals window) getScore() *int {
	if totals.distanceKm < minimumDistanceKm {
		return nil
	}
	return new(int(math.Round(perfectScore - totals.getDeduction(totals.penalty))))
}

// getCost returns what event takes off the score, or nil when it is outside the window or there is no score.
func (totals window) getCost(event Event) *int {
	if totals.distanceKm < minimumDistanceKm || !totals.includesEvent(event) {
		return nil
	}
	// Rounding the score, not the deduction, makes the cost of a single event add up to 100 with it.
	return new(perfectScore - int(math.Round(perfectScore-totals.getDeduction(event.getPenalty()))))
}

func (totals window) getDeduction(penalty int) float64 {
	return min(perfectScore, float64(penalty*referenceKm)/totals.distanceKm)
}

func (event Event) getPenalty() int { return event.Severity * weights[event.Type] }

// getDropOutDate returns the first log date whose score does not include event.
func getDropOutDate(event Event, location *time.Location) string {
	return hos.FormatLogDate(hos.GetDayStart(event.OccurredAt, location, windowDays), location)
}
