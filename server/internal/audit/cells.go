package audit

import (
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
)

// escapeText prefixes an apostrophe to a user's text that a spreadsheet would evaluate as a formula.
func escapeText(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), "=+-@") == 0 {
		return "'" + text
	}
	return text
}

// formatTime returns the fleet's wall-clock time, in a form that spreadsheets read as a date.
func (days period) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(days.start.Location()).Format(time.DateTime)
}

// formatZone returns the abbreviation that tells the two occurrences of a repeated daylight-saving hour apart.
func (days period) formatZone(instant time.Time) string {
	return instant.In(days.start.Location()).Format("MST")
}

func formatCoordinate(degrees *float64) string {
	if degrees == nil {
		return ""
	}
	return strconv.FormatFloat(*degrees, 'f', -1, 64)
}

func formatYesNo(value bool) string {
	return lo.Ternary(value, "Yes", "No")
}
