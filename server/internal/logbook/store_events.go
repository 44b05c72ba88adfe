package logbook

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/notification"
)

// errStaleSnapshot means that another write for the driver committed between the read and the insert.
var errStaleSnapshot = errors.New("the sync version changed after the snapshot was read")

// insertEventsSQL inserts nothing unless it can advance the driver's version to exactly @version.
const insertEventsSQL = `
	WITH advanced AS (
		INSERT INTO sync_states (user_id, version, last_contact_at) VALUES (@driver, @version, @now)
		ON CONFLICT (user_id) DO UPDATE SET version = excluded.version, last_contact_at = excluded.last_contact_at
			WHERE sync_states.version = excluded.version - 1
		RETURNING user_id, version)
	INSERT INTO duty_events (driver_id, version, id, device_id, occurred_at, status, start_at, end_at, origin,
		special_category, vehicle_id, lat, lon, location_name, note, edit_reason)
	SELECT advanced.user_id, advanced.version, id, device_id, occurred_at, status, start_at, end_at, origin,
		special_category, vehicle_id, lat, lon, location_name, note, edit_reason
	FROM advanced, json_populate_recordset(NULL::duty_events, @events)`

// storeDutyEvents uses optimistic locking, so the usual sync is one read and one write.
// Each repeat follows another writer's commit, and the request's deadline bounds them.
func (service Service) storeDutyEvents(batch *datasync.Batch, items []datasync.Item) ([]uuid.UUID, error) {
	events := make([]DutyEvent, len(items))
	for index, item := range items {
		var err error
		if events[index], err = buildDutyEvent(batch, item); err != nil {
			return nil, err
		}
	}
	for {
		newIDs, err := service.storeNewEvents(batch, events)
		if !errors.Is(err, errStaleSnapshot) {
			return newIDs, err
		}
	}
}

func (service Service) storeNewEvents(batch *datasync.Batch, events []DutyEvent) ([]uuid.UUID, error) {
	driver := batch.Caller
	changedAt := lo.EarliestBy(events, func(event DutyEvent) time.Time { return event.StartAt }).StartAt
	current, err := loadSnapshot(batch.Tx, driver, GetHistoryStart(changedAt, driver.Location), events)
	if err != nil {
		return nil, err
	}
	// The snapshot reaches back past the earliest event, so it holds any that an earlier attempt stored.
	storedIDs := lo.SliceToMap(current.events, func(event hos.Event) (uuid.UUID, bool) { return event.ID, true })
	events = lo.Reject(events, func(event DutyEvent, _ int) bool { return storedIDs[event.ID] })
	if len(events) == 0 {
		return nil, nil
	}
	for _, vehicleID := range listVehicleIDs(events) {
		if !lo.HasKey(current.Vehicles, vehicleID) {
			return nil, apperror.New(http.StatusNotFound, "unknown_vehicle", "vehicleId %s is not in the fleet", vehicleID)
		}
	}

	current.events = append(current.events, convertToTimelineEvents(events)...)
	update := planViolationUpdate(driver, current, changedAt, batch.ReceivedAt)
	batch.Version = current.Version + 1
	if update.isEmpty() {
		err = insertEvents(batch.Tx, batch, events)
	} else {
		err = batch.Tx.Transaction(func(tx *gorm.DB) error {
			if err := insertEvents(tx, batch, events); err != nil {
				return err
			}
			return update.apply(tx)
		})
	}
	if err != nil {
		return nil, err
	}
	service.reportOutOfServiceDriving(batch, events, current.Vehicles)
	return listEventIDs(events), nil
}

func insertEvents(db *gorm.DB, batch *datasync.Batch, events []DutyEvent) error {
	encoded, err := json.Marshal(events)
	if err != nil {
		return fmt.Errorf("encode duty events: %w", err)
	}
	insertion := db.Exec(insertEventsSQL, map[string]any{
		"driver": batch.Caller.UserID, "version": batch.Version, "now": batch.ReceivedAt, "events": string(encoded),
	})
	if insertion.Error != nil {
		return fmt.Errorf("insert duty events: %w", insertion.Error)
	}
	if insertion.RowsAffected == 0 {
		return errStaleSnapshot
	}
	return nil
}

// reportOutOfServiceDriving alerts the managers when the batch leaves the driver Driving a vehicle that is out of service.
// Earlier Driving in a late batch can precede the defect, so only the latest status counts.
func (service Service) reportOutOfServiceDriving(batch *datasync.Batch, events []DutyEvent, vehicles map[uuid.UUID]vehicleState) {
	latest := lo.LatestBy(events, func(event DutyEvent) time.Time { return event.StartAt })
	driven := vehicles[lo.FromPtr(latest.VehicleID)]
	if latest.Status != contract.DutyStatusD || latest.EndAt != nil || !driven.OutOfService {
		return
	}
	notice := notification.Notice{
		Category: "fleet",
		Title: notification.Text{
			En: fmt.Sprintf("Unit %s is moving while out of service", driven.UnitNo),
			Es: fmt.Sprintf("La unidad %s se mueve estando fuera de servicio", driven.UnitNo),
		},
		Body:      notification.Text{En: "It has an unsafe defect that is not resolved.", Es: "Tiene un defecto peligroso sin resolver."},
		SubjectID: &batch.Caller.UserID,
		Screen:    "DriverDetail",
		Params:    map[string]string{"driverId": batch.Caller.UserID.String()},
	}
	batch.AfterCommit(func(ctx context.Context) {
		notification.Service{Dependencies: service.Dependencies}.SendToManagers(ctx, notice, batch.Caller.FleetID)
	})
}
