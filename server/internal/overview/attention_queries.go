package overview

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

type attentionRow struct {
	RecordID   uuid.UUID
	Name       string
	Title      *string
	OccurredAt *time.Time
	Date       *string
	Violations *[]contract.ViolationType `gorm:"serializer:json"`
	Count      *int
}

// attentionQueries select attentionRows, most urgent first, for the kinds that are stored and not calculated.
var attentionQueries = map[contract.AttentionKind]string{
	contract.AttentionKindSos: `
		SELECT sos_flags.id AS record_id, display_name AS name, occurred_at
		FROM sos_flags JOIN users ON users.id = driver_id
		WHERE sos_flags.fleet_id = @fleet AND status = 'sent'
		ORDER BY occurred_at DESC LIMIT @limit`,
	contract.AttentionKindViolation: `
		SELECT users.id AS record_id, display_name AS name, to_char(date, 'YYYY-MM-DD') AS date, violations
		FROM users JOIN log_days ON driver_id = users.id
		WHERE fleet_id = @fleet AND deactivated_at IS NULL AND date >= @firstDate
		ORDER BY log_days.date DESC, display_name LIMIT @limit`,
	contract.AttentionKindUnsafeVehicle: `
		SELECT vehicles.id AS record_id, unit_no AS name, count(*) AS count
		FROM vehicles JOIN defects ON vehicle_id = vehicles.id
		WHERE vehicles.fleet_id = @fleet AND NOT retired AND unsafe AND resolved_at IS NULL
		GROUP BY vehicles.id ORDER BY min(reported_at) LIMIT @limit`,
	contract.AttentionKindOverdueTask: `
		SELECT tasks.id AS record_id, display_name AS name, title, due_at AS occurred_at
		FROM tasks JOIN users ON users.id = driver_id
		WHERE tasks.fleet_id = @fleet AND completed_at IS NULL AND cancelled_at IS NULL AND due_at < @now
		ORDER BY due_at LIMIT @limit`,
	contract.AttentionKindOverdueCoaching: `
		SELECT users.id AS record_id, display_name AS name, to_char(min(due_date), 'YYYY-MM-DD') AS date
		FROM users JOIN coaching_tasks ON driver_id = users.id
		WHERE users.fleet_id = @fleet AND deactivated_at IS NULL AND completed_at IS NULL AND due_date < @today
		GROUP BY users.id ORDER BY min(due_date) LIMIT @limit`,
}

func loadAttentionItems(db *gorm.DB, manager auth.Principal, now time.Time) ([]contract.AttentionItem, error) {
	arguments := map[string]any{
		"fleet":     manager.FleetID,
		"now":       now,
		"today":     hos.FormatLogDate(now, manager.Location),
		"firstDate": hos.FormatLogDate(getReviewStart(now, manager.Location), manager.Location),
		"limit":     maximumItemsPerKind,
	}
	var items []contract.AttentionItem
	for kind, query := range attentionQueries {
		var rows []attentionRow
		if err := db.Raw(query, arguments).Find(&rows).Error; err != nil {
			return nil, fmt.Errorf("load %s items of fleet %s: %w", kind, manager.FleetID, err)
		}
		for _, row := range rows {
			items = append(items, contract.AttentionItem{
				Kind: kind, RecordID: row.RecordID, Name: row.Name, Title: row.Title,
				OccurredAt: row.OccurredAt, Date: row.Date, Violations: row.Violations, Count: row.Count,
			})
		}
	}
	return items, nil
}
