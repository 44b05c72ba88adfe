package audit

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/logbook"
)

var dutyEventHeader = []string{
	"Record", "Start", "End", "Time zone", "Status", "Special category", "Origin", "Unit",
	"Location", "Latitude", "Longitude", "Note", "Edit reason", "Recorded at", "Event ID",
}

var dutyEventLabels = map[string]string{
	"OFF": "Off Duty", "SB": "Sleeper", "D": "Driving", "ON": "On Duty",
	"personalConveyance": "Personal conveyance", "yardMove": "Yard move",
	"driver": "Driver", "auto": "Automatic", "edit": "Edit",
}

type dutyEventRow struct {
	Record                                 string
	ID                                     uuid.UUID
	StartAt, OccurredAt                    time.Time
	EndAt                                  *time.Time
	Status, SpecialCategory, Origin        string
	UnitNo, LocationName, Note, EditReason string
	Lat, Lon                               *float64
}

// dutyEventsQuery selects the status changes and edits that overlap the period, and the later
// corrections of their notes. A status change ends where the next one starts.
var dutyEventsQuery = `
	WITH candidates AS (
		SELECT *, coalesce(end_at, (SELECT later.start_at FROM duty_events later
			WHERE later.driver_id = @driver AND later.end_at IS NULL AND later.start_at >= history.start_at
				AND (later.start_at, later.id) > (history.start_at, history.id)
			ORDER BY later.start_at LIMIT 1)) AS effective_end_at
		FROM (` + logbook.BuildEventsSinceSQL("@driver") + `) history WHERE start_at < @until
	), events AS (SELECT * FROM candidates WHERE start_at >= @since OR effective_end_at IS DISTINCT FROM @since)
	SELECT CASE WHEN end_at IS NULL THEN 'Status change' ELSE 'Edit' END AS record,
		events.id, start_at, occurred_at, status, special_category, origin, unit_no, location_name, note, edit_reason, lat, lon,
		effective_end_at AS end_at
	FROM events LEFT JOIN vehicles ON vehicles.id = vehicle_id
	UNION ALL
	SELECT 'Note correction', events.id, start_at, notes.occurred_at, status, NULL, 'edit', NULL,
		payload ->> 'locationName', payload ->> 'note', payload ->> 'editReason', NULL, NULL, NULL
	FROM logbook_records notes JOIN events ON events.id = (payload ->> 'eventId')::uuid
	WHERE notes.driver_id = @driver AND kind = 'dutyNote' AND payload ->> 'date' >= @startDate AND payload ->> 'date' < @endDate
	ORDER BY start_at, occurred_at, id`

func loadDutyEventRows(db *gorm.DB, driver account.User, days period) ([][]string, error) {
	var events []dutyEventRow
	err := db.Raw(dutyEventsQuery, days.buildQueryArguments(driver)).Find(&events).Error
	return lo.Map(events, func(event dutyEventRow, _ int) []string {
		return []string{
			event.Record, days.formatTime(&event.StartAt), days.formatTime(event.EndAt), days.formatZone(event.StartAt),
			dutyEventLabels[event.Status], dutyEventLabels[event.SpecialCategory], dutyEventLabels[event.Origin], escapeText(event.UnitNo),
			escapeText(event.LocationName), formatCoordinate(event.Lat), formatCoordinate(event.Lon),
			escapeText(event.Note), escapeText(event.EditReason), days.formatTime(&event.OccurredAt), event.ID.String(),
		}
	}), err
}
