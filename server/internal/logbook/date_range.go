package logbook

import (
	"time"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/hos"
)

const maximumRangeDayCount = 366

// ParseLogDateRange returns the start of log day from and the exclusive end of log day to.
// An error names the parameter, "from" or "to".
func ParseLogDateRange(from, to string, location *time.Location) (start, end time.Time, err error) {
	start, err = ParseLogDate("from", from, location)
	if err != nil {
		return start, end, err
	}
	lastDayStart, err := ParseLogDate("to", to, location)
	if err != nil {
		return start, end, err
	}
	end = hos.GetDayStart(lastDayStart, location, 1)
	switch {
	case lastDayStart.Before(start):
		err = apperror.NewInvalidField("to", "minimum", "to %s is before from %s", to, from)
	case end.After(hos.GetDayStart(start, location, maximumRangeDayCount)):
		err = apperror.NewInvalidField("to", "maximum", "the range from %s to %s exceeds %d days", from, to, maximumRangeDayCount)
	}
	return start, end, err
}
