package logbook

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// snapshot is what storing duty events needs to know about a driver, read in one statement.
type snapshot struct {
	// Version is 0 before the driver's first sync.
	Version    int64
	PriorHours contract.PriorHours
	Violations violationsByDate
	CheckDueAt *time.Time
	// Vehicles covers the incoming events only.
	Vehicles map[uuid.UUID]vehicleState

	events []hos.Event
}

type vehicleState struct {
	UnitNo       string
	OutOfService bool
}

var snapshotSQL = `SELECT
	json_build_object(
		'Version', (SELECT version FROM sync_states WHERE user_id = @driver),
		'PriorHours', (SELECT payload FROM logbook_records WHERE driver_id = @driver AND kind = 'priorHours'
			ORDER BY occurred_at DESC, id DESC LIMIT 1),
		'Violations', (SELECT json_object_agg(date, violations) FROM log_days WHERE driver_id = @driver AND date >= @firstDate),
		'CheckDueAt', (SELECT due_at FROM violation_checks WHERE driver_id = @driver),
		'Vehicles', (SELECT json_object_agg(id, json_build_object('UnitNo', unit_no, 'OutOfService', out_of_service))
			FROM vehicles WHERE fleet_id = @fleet AND id = ANY(CAST(@vehicleIDs AS uuid[])))),
	` + buildPackedEventsSQL("@driver")

func loadSnapshot(db *gorm.DB, driver auth.Principal, since time.Time, incoming []DutyEvent) (snapshot, error) {
	var current snapshot
	var state, packedEvents []byte
	err := db.Raw(snapshotSQL, map[string]any{
		"driver":     driver.UserID,
		"fleet":      driver.FleetID,
		"since":      since,
		"firstDate":  hos.FormatLogDate(since, driver.Location),
		"vehicleIDs": formatUUIDArray(listVehicleIDs(incoming)),
	}).Row().Scan(&state, &packedEvents)
	if err != nil {
		return current, fmt.Errorf("load logbook of driver %s: %w", driver.UserID, err)
	}
	current.events = make([]hos.Event, 0, len(packedEvents)/packedEventSize+len(incoming))
	for packed := range slices.Chunk(packedEvents, packedEventSize) {
		current.events = append(current.events, unpackEvent(packed).Event)
	}
	return current, json.Unmarshal(state, &current)
}

// formatUUIDArray returns a PostgreSQL array literal, because GORM expands a slice into a parameter list.
func formatUUIDArray(ids []uuid.UUID) string {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}"
}

func listEventIDs(events []DutyEvent) []uuid.UUID {
	return lo.Map(events, func(event DutyEvent, _ int) uuid.UUID { return event.ID })
}

func listVehicleIDs(events []DutyEvent) []uuid.UUID {
	return lo.Uniq(lo.FilterMap(events, func(event DutyEvent, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(event.VehicleID), event.VehicleID != nil
	}))
}
