package retention

import (
	"fmt"

	"gorm.io/gorm"

	"dutyline/server/internal/account"
)

// personalDataStatements delete everything about @user that is not a legal record.
// A new table with a reference to users needs a statement here, or an entry among the tests' legal tables.
var personalDataStatements = []string{
	`DELETE FROM reset_codes WHERE user_id = @user`,
	`DELETE FROM driver_positions WHERE driver_id = @user`,
	`DELETE FROM violation_checks WHERE driver_id = @user`,
	`DELETE FROM notifications WHERE user_id = @user`,
	`DELETE FROM notifications WHERE subject_id = @user`,
	`DELETE FROM notification_preferences WHERE user_id = @user`,
	`DELETE FROM file_attachments WHERE attached_by = @user AND NOT is_legal_record
		AND file_id IN (SELECT photo_id FROM messages WHERE sender_id = @user)`,
	`DELETE FROM messages WHERE driver_id = @user OR sender_id = @user`,
	`DELETE FROM sos_flags WHERE driver_id = @user`,
	`DELETE FROM tasks WHERE driver_id = @user`,
	`DELETE FROM routes WHERE driver_id = @user`,
	`DELETE FROM documents WHERE driver_id = @user`,
	`DELETE FROM training_assignments WHERE driver_id = @user`,
	`DELETE FROM coaching_tasks WHERE driver_id = @user`,
	`DELETE FROM safety_events WHERE driver_id = @user`,
	`DELETE FROM kudos WHERE driver_id = @user`,
	`DELETE FROM awards WHERE driver_id = @user`,
	`DELETE FROM daily_stats WHERE driver_id = @user`,
	`DELETE FROM stat_states WHERE driver_id = @user`,
	`DELETE FROM logbook_records WHERE driver_id = @user AND kind NOT IN
		('vehicleSelection', 'priorHours', 'distance', 'logDayDetails', 'dutyNote', 'certification', 'dvir')`,

	// What a manager did for other people stays theirs, without the manager's name.
	`UPDATE kudos SET sender_id = NULL WHERE fleet_id = @fleet AND sender_id = @user`,
	`UPDATE safety_events SET created_by = NULL WHERE fleet_id = @fleet AND created_by = @user`,
	`UPDATE coaching_tasks SET created_by = NULL WHERE fleet_id = @fleet AND created_by = @user`,
	`UPDATE sos_flags SET acknowledged_by = NULL WHERE fleet_id = @fleet AND acknowledged_by = @user`,
}

// purgeStatements delete @user, and through the foreign keys their duty records and DVIRs.
// An open defect stays, without its reporter, report and photos.
var purgeStatements = []string{
	`DELETE FROM defects WHERE reported_by = @user AND resolved_at IS NOT NULL`,
	`UPDATE defects SET photo_file_ids = '[]' WHERE reported_by = @user`,
	`DELETE FROM users WHERE id = @user`,
	// An owner-operator's company name and address identify the person.
	`UPDATE fleets SET name = '', office_address = '', usdot_number = ''
		WHERE id = @fleet AND NOT EXISTS (SELECT FROM users WHERE fleet_id = fleets.id)`,
}

func executeStatements(db *gorm.DB, statements []string, user account.User) error {
	arguments := map[string]any{"user": user.ID, "fleet": user.FleetID}
	for _, statement := range statements {
		if err := db.Exec(statement, arguments).Error; err != nil {
			return fmt.Errorf("execute %q for user %s: %w", statement, user.ID, err)
		}
	}
	return nil
}
