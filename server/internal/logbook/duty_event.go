package logbook

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/vehicle"
)

const dutyEventKind = "dutyEvent"

// clockSkewTolerance is how far ahead of the server a phone's clock may be when it ends an edit "now".
const clockSkewTolerance = time.Minute

// DutyEvent is an append-only status change or, when EndAt is set, an edit.
type DutyEvent struct {
	DriverID        uuid.UUID `gorm:"primaryKey"`
	ID              uuid.UUID `gorm:"primaryKey"`
	Version         int64
	DeviceID        string
	OccurredAt      time.Time
	Status          contract.DutyStatus
	StartAt         time.Time
	EndAt           *time.Time
	Origin          contract.DutyOrigin
	SpecialCategory *contract.SpecialCategory
	VehicleID       *uuid.UUID
	Lat, Lon        *float64
	LocationName    *string
	Note            *string
	EditReason      *string
}

func (service Service) storeDutyEvents(batch *datasync.Batch, items []datasync.Item) ([]uuid.UUID, error) {
	var storedIDs []uuid.UUID
	itemIDs := lo.Map(items, func(item datasync.Item, _ int) uuid.UUID { return item.ID })
	err := batch.Tx.Model(&DutyEvent{}).Where("driver_id = ? AND id IN ?", batch.Caller.UserID, itemIDs).Pluck("id", &storedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find stored duty events: %w", err)
	}
	var events []DutyEvent
	for _, item := range items {
		if lo.Contains(storedIDs, item.ID) {
			continue
		}
		event, err := buildDutyEvent(batch, item)
		if err != nil {
			return nil, err
		}
		events = append(events, event)
	}
	if len(events) == 0 {
		return nil, nil
	}
	return lo.Without(itemIDs, storedIDs...), service.insertDutyEvents(batch, events)
}

func (service Service) insertDutyEvents(batch *datasync.Batch, events []DutyEvent) error {
	vehicleIDs := lo.FilterMap(events, func(event DutyEvent, _ int) (uuid.UUID, bool) {
		return lo.FromPtr(event.VehicleID), event.VehicleID != nil
	})
	if err := vehicle.RequireInFleet(batch.Tx, batch.Caller.FleetID, vehicleIDs...); err != nil {
		return err
	}
	if err := batch.Tx.Create(&events).Error; err != nil {
		return fmt.Errorf("insert duty events: %w", err)
	}
	earliest := lo.EarliestBy(events, func(event DutyEvent) time.Time { return event.StartAt })
	return updateViolations(batch.Tx, batch.Caller, earliest.StartAt, batch.ReceivedAt)
}

func buildDutyEvent(batch *datasync.Batch, item datasync.Item) (DutyEvent, error) {
	payload, err := datasync.DecodePayload[contract.DutyEvent](item)
	if err != nil {
		return DutyEvent{}, err
	}
	if err := validateSpecialCategory(payload); err != nil {
		return DutyEvent{}, err
	}
	if err := validateEdit(batch, item, payload); err != nil {
		return DutyEvent{}, err
	}
	startAt, err := datasync.ClampTime("payload.start", payload.Start, batch.ReceivedAt)
	return DutyEvent{
		DriverID:        item.UserID,
		ID:              item.ID,
		Version:         batch.Version,
		DeviceID:        item.DeviceID,
		OccurredAt:      item.OccurredAt,
		Status:          payload.Status,
		StartAt:         startAt.Truncate(time.Millisecond),
		EndAt:           payload.End,
		Origin:          payload.Origin,
		SpecialCategory: payload.SpecialCategory,
		VehicleID:       payload.VehicleID,
		Lat:             payload.Lat,
		Lon:             payload.Lon,
		LocationName:    payload.LocationName,
		Note:            payload.Note,
		EditReason:      payload.EditReason,
	}, err
}

func validateSpecialCategory(payload contract.DutyEvent) error {
	if payload.SpecialCategory == nil {
		return nil
	}
	expectedStatus := lo.Ternary(*payload.SpecialCategory == contract.SpecialCategoryYardMove, contract.DutyStatusON, contract.DutyStatusOFF)
	if payload.Status != expectedStatus {
		return apperror.NewInvalidField("payload.status", "enum", "specialCategory %s needs status %s", *payload.SpecialCategory, expectedStatus)
	}
	if payload.Note == nil {
		return apperror.NewInvalidField("payload.note", "required", "specialCategory %s needs a note", *payload.SpecialCategory)
	}
	return nil
}

func validateEdit(batch *datasync.Batch, item datasync.Item, payload contract.DutyEvent) error {
	isEdit := payload.Origin == contract.DutyOriginEdit
	switch {
	case isEdit && payload.EditReason == nil:
		return apperror.NewInvalidField("payload.editReason", "required", "an edit needs an editReason")
	case payload.End == nil:
		return nil
	case !isEdit:
		return apperror.NewInvalidField("payload.origin", "enum", "end is allowed only with origin edit")
	case !payload.End.After(payload.Start):
		return apperror.NewInvalidField("payload.end", "minimum", "end %s is not after start %s", payload.End, payload.Start)
	case payload.End.After(item.OccurredAt.Add(clockSkewTolerance)):
		return apperror.NewInvalidField("payload.end", "maximum", "end %s is in the future", payload.End)
	case payload.Status != contract.DutyStatusOFF && payload.Start.Before(hos.GetDayStart(item.OccurredAt, batch.Caller.Location, 0)):
		return apperror.NewInvalidField("payload.status", "enum", "a past log day accepts only status OFF, not %s", payload.Status)
	}
	return nil
}

func (event DutyEvent) toItem() (datasync.Item, error) {
	payload, err := json.Marshal(contract.DutyEvent{
		Status:          event.Status,
		Start:           event.StartAt,
		End:             event.EndAt,
		Origin:          event.Origin,
		SpecialCategory: event.SpecialCategory,
		VehicleID:       event.VehicleID,
		Lat:             event.Lat,
		Lon:             event.Lon,
		LocationName:    event.LocationName,
		Note:            event.Note,
		EditReason:      event.EditReason,
	})
	return datasync.Item{
		ID: event.ID, Kind: dutyEventKind, UserID: event.DriverID, DeviceID: event.DeviceID, OccurredAt: event.OccurredAt, Payload: payload,
	}, err
}

// selectEventsSince selects the events that affect the timeline from since onward:
// later events, the status change in force at since, and edits that reach past it.
func selectEventsSince(db *gorm.DB, driverID uuid.UUID, since time.Time) *gorm.DB {
	return db.Raw(`
		SELECT * FROM duty_events WHERE driver_id = @driver AND start_at >= @since
		UNION ALL (SELECT * FROM duty_events WHERE driver_id = @driver AND start_at < @since AND end_at IS NULL
			ORDER BY start_at DESC, id DESC LIMIT 1)
		UNION ALL SELECT * FROM duty_events WHERE driver_id = @driver AND start_at < @since AND end_at > @since`,
		map[string]any{"driver": driverID, "since": since})
}
