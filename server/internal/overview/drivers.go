package overview

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/certification"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/logbook"
)

type driverRow struct {
	ID            uuid.UUID
	DisplayName   string
	UnitNo        *string
	LastContactAt *time.Time
	PriorHours    contract.PriorHours `gorm:"serializer:json"`
}

// driverRecords is what the overview reads about one driver.
type driverRecords struct {
	driverRow
	principal        auth.Principal
	events           []logbook.HistoryEvent
	unsignedDayCount int
}

const driversQuery = `
	SELECT users.id, users.display_name, vehicles.unit_no, sync_states.last_contact_at, prior_hours.payload AS prior_hours
	FROM users
	LEFT JOIN sync_states ON sync_states.user_id = users.id
	LEFT JOIN LATERAL (SELECT payload FROM logbook_records WHERE driver_id = users.id AND kind = 'priorHours'
		ORDER BY occurred_at DESC, id DESC LIMIT 1) prior_hours ON true
	LEFT JOIN LATERAL (SELECT payload FROM logbook_records WHERE driver_id = users.id AND kind = 'vehicleSelection'
		ORDER BY occurred_at DESC, id DESC LIMIT 1) selection ON true
	LEFT JOIN vehicles ON vehicles.id = (selection.payload ->> 'vehicleId')::uuid
	WHERE users.fleet_id = @fleet AND users.role = 'driver' AND users.deactivated_at IS NULL
	ORDER BY lower(users.display_name), users.id`

// loadDrivers returns the active drivers of the manager's fleet by name, each with 14 log days of events in order of start.
func loadDrivers(db *gorm.DB, manager auth.Principal, now time.Time) ([]driverRecords, error) {
	var rows []driverRow
	if err := db.Raw(driversQuery, map[string]any{"fleet": manager.FleetID}).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load drivers of fleet %s: %w", manager.FleetID, err)
	}
	driverIDs := lo.Map(rows, func(row driverRow, _ int) uuid.UUID { return row.ID })
	histories, err := logbook.LoadHistories(db, driverIDs, logbook.GetHistoryStart(now, manager.Location))
	if err != nil {
		return nil, err
	}
	unsignedDayCounts, err := certification.CountUnsignedDays(db, histories, now, manager.Location)
	if err != nil {
		return nil, err
	}
	return lo.Map(rows, func(row driverRow, _ int) driverRecords {
		principal := auth.Principal{
			UserID: row.ID, FleetID: manager.FleetID, Role: contract.RoleDriver, DisplayName: row.DisplayName,
			Timezone: manager.Timezone, CycleRule: manager.CycleRule, Location: manager.Location,
		}
		return driverRecords{row, principal, histories[row.ID], unsignedDayCounts[row.ID]}
	}), nil
}
