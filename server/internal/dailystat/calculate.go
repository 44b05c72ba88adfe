package dailystat

import (
	"time"

	"dutyline/server/internal/hos"
)

// earlyCountHour is the hour, in fleet time, from which going Off Duty makes today count as a safe day.
const earlyCountHour = 14

// activity is what a driver did from the start of one log day until now.
type activity struct {
	firstDayStart, now time.Time
	location           *time.Location
	driveSeconds       map[string]int64
	distances          Distances
	hasEvent           map[string]bool
	isOffDuty          bool
}

// calculateStats returns the Stats that follow previous, oldest first.
func calculateStats(previous Stat, source activity) []Stat {
	var stats []Stat
	today := hos.FormatLogDate(source.now, source.location)
	countsToday := source.isOffDuty && !source.now.Before(getEarlyCountTime(source.now, source.location))
	for day := source.firstDayStart; !day.After(source.now); day = hos.GetDayStart(day, source.location, 1) {
		date := hos.FormatLogDate(day, source.location)
		stat := Stat{
			DriverID: previous.DriverID, Date: date, DistanceKm: source.distances[date], DriveSeconds: source.driveSeconds[date],
			Streak: previous.Streak, TotalDistanceKm: previous.TotalDistanceKm + source.distances[date],
		}
		switch {
		case stat.DriveSeconds == 0:
			// A day without driving neither adds to the streak nor breaks it.
		case source.hasEvent[date]:
			stat.Streak = 0
		case date < today || countsToday:
			stat.SafeDay = true
			stat.Streak++
		}
		if stat.DriveSeconds > 0 || stat.DistanceKm > 0 {
			stats = append(stats, stat)
			previous = stat
		}
	}
	return stats
}

// sumDriveSeconds returns the driving time of each log date.
func sumDriveSeconds(segments []hos.Segment, location *time.Location) map[string]int64 {
	secondsByDate := map[string]int64{}
	for _, segment := range segments {
		if segment.Status != hos.Driving {
			continue
		}
		for start := segment.Start; start < segment.End; {
			instant := time.Unix(start, 0)
			end := min(segment.End, hos.GetDayStart(instant, location, 1).Unix())
			secondsByDate[hos.FormatLogDate(instant, location)] += end - start
			start = end
		}
	}
	return secondsByDate
}

func getEarlyCountTime(now time.Time, location *time.Location) time.Time {
	year, month, day := now.In(location).Date()
	return time.Date(year, month, day, earlyCountHour, 0, 0, 0, location)
}

// getExpiry returns the next instant at which today can become a safe day without a new record.
func getExpiry(now time.Time, location *time.Location) time.Time {
	if earlyCountTime := getEarlyCountTime(now, location); now.Before(earlyCountTime) {
		return earlyCountTime
	}
	return hos.GetDayStart(now, location, 1)
}
