package logbook

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/vehicle"
)

// VehicleSelectionKind is the kind of the record that says which vehicle a driver is in.
const VehicleSelectionKind = "vehicleSelection"

const priorHoursKind = "priorHours"

// Record is an append-only logbook record other than a duty event. Every phone of the driver receives it.
type Record struct {
	DriverID   uuid.UUID `gorm:"primaryKey"`
	ID         uuid.UUID `gorm:"primaryKey"`
	Version    int64
	DeviceID   string
	OccurredAt time.Time
	Kind       string
	Payload    json.RawMessage `gorm:"serializer:json"`
}

// TableName implements gorm's Tabler.
func (Record) TableName() string { return "logbook_records" }

func (record Record) toItem() datasync.Item {
	return datasync.Item{
		ID: record.ID, Kind: record.Kind, UserID: record.DriverID, DeviceID: record.DeviceID, OccurredAt: record.OccurredAt, Payload: record.Payload,
	}
}

// NewRecordHandler returns a handler that stores items of kind as Records.
// applyRecord runs after each new record is inserted, and rejects it by returning an *apperror.Error.
func NewRecordHandler[Payload any](kind string, applyRecord func(batch *datasync.Batch, item datasync.Item, payload Payload) error) datasync.Handler {
	storeRecord := func(batch *datasync.Batch, item datasync.Item) (bool, error) {
		payload, err := datasync.DecodePayload[Payload](item)
		if err != nil {
			return false, err
		}
		insertion := batch.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&Record{
			DriverID: item.UserID, ID: item.ID, Version: batch.Version, DeviceID: item.DeviceID,
			OccurredAt: item.OccurredAt, Kind: kind, Payload: item.Payload,
		})
		if insertion.Error != nil || insertion.RowsAffected == 0 {
			return false, insertion.Error
		}
		return true, applyRecord(batch, item, payload)
	}
	return datasync.Handler{Kind: kind, Roles: ownerRoles, Store: datasync.StoreEach(storeRecord)}
}

// selectRecordsSince selects the records from since onward, and the latest earlier one of each kind.
func selectRecordsSince(db *gorm.DB, driverID uuid.UUID, since time.Time) *gorm.DB {
	return db.Raw(`
		SELECT * FROM logbook_records WHERE driver_id = @driver AND occurred_at >= @since
		UNION ALL (SELECT DISTINCT ON (kind) * FROM logbook_records WHERE driver_id = @driver AND occurred_at < @since
			ORDER BY kind DESC, occurred_at DESC, id DESC)`,
		map[string]any{"driver": driverID, "since": since})
}

func checkVehicleSelection(batch *datasync.Batch, _ datasync.Item, selection contract.VehicleSelection) error {
	if selection.VehicleID == nil {
		return nil
	}
	return vehicle.RequireInFleet(batch.Tx, batch.Caller.FleetID, *selection.VehicleID)
}

func applyPriorHours(batch *datasync.Batch, item datasync.Item, _ contract.PriorHours) error {
	return updateViolations(batch.Tx, batch.Caller, GetHistoryStart(item.OccurredAt, batch.Caller.Location), batch.ReceivedAt)
}
