package logbook

import (
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// LoadHoursInput returns the driver's timeline from since until now, ready for hos.Calculate.
// Pass GetHistoryStart(now) as since to get the clocks that the driver's phone shows.
func LoadHoursInput(db *gorm.DB, driver auth.Principal, since, now time.Time) (hos.Input, error) {
	current, err := loadSnapshot(db, driver, since, nil)
	return buildInput(driver, current.events, current.PriorHours, since, now), err
}

// BuildHoursInput is LoadHoursInput for events from LoadHistories.
func BuildHoursInput(driver auth.Principal, events []HistoryEvent, priorHours contract.PriorHours, since, now time.Time) hos.Input {
	timelineEvents := lo.Map(events, func(event HistoryEvent, _ int) hos.Event { return event.Event })
	return buildInput(driver, timelineEvents, priorHours, since, now)
}

func convertToTimelineEvents(events []DutyEvent) []hos.Event {
	return lo.Map(events, func(event DutyEvent, _ int) hos.Event { return event.toTimelineEvent() })
}

func buildInput(driver auth.Principal, timelineEvents []hos.Event, priorHours contract.PriorHours, since, now time.Time) hos.Input {
	// Building one second past now keeps a status that starts at now as the last segment.
	segments := hos.BuildTimeline(timelineEvents, now.Unix()+1)
	for index := range segments {
		segments[index].Start = max(segments[index].Start, since.Unix())
	}
	firstDate := hos.FormatLogDate(since, driver.Location)
	priorMinutes := map[string]int{}
	for _, day := range priorHours.Days {
		if day.Date >= firstDate {
			priorMinutes[day.Date] = day.OnDutyMinutes
		}
	}
	return hos.Input{
		Segments:                 lo.Filter(segments, func(segment hos.Segment, _ int) bool { return segment.Start < segment.End }),
		CycleRule:                driver.CycleRule,
		Location:                 driver.Location,
		Now:                      now.Unix(),
		PriorOnDutyMinutesByDate: priorMinutes,
	}
}

// GetCurrentStatus returns the status at input.Now. A driver with no events is off duty.
func GetCurrentStatus(input hos.Input) hos.Status {
	if last, found := lo.Last(input.Segments); found && last.End >= input.Now {
		return last.Status
	}
	return hos.OffDuty
}
