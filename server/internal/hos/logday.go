package hos

import "time"

// GetDayStart returns midnight of the log day that is dayOffset days from the one containing instant.
func GetDayStart(instant time.Time, location *time.Location, dayOffset int) time.Time {
	year, month, day := instant.In(location).Date()
	midnight := time.Date(year, month, day+dayOffset, 0, 0, 0, 0, location)
	if midnight.Hour() == 23 {
		// A daylight-saving change skipped midnight, and time.Date resolved it to the previous day.
		return midnight.Add(time.Hour)
	}
	return midnight
}

// FormatLogDate returns the log day that contains instant, as YYYY-MM-DD.
func FormatLogDate(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(time.DateOnly)
}
