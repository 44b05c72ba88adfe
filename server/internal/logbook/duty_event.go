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
)

const dutyEventKind = "dutyEvent"

// clockSkewTolerance is how far ahead of the server a phone's clock may be when it ends an edit "now".
const clockSkewTolerance = time.Minute

// DutyEvent is an append-only status change or, when EndAt is set, an edit.
// Its JSON keys are the column names, for insertEventsSQL.
type DutyEvent struct {
	DriverID        uuid.UUID                 `gorm:"primaryKey" json:"-"`
	ID              uuid.UUID                 `gorm:"primaryKey" json:"id"`
	Version         int64                     `json:"-"`
	DeviceID        string                    `json:"device_id"`
	OccurredAt      time.Time                 `json:"occurred_at"`
	Status          contract.DutyStatus       `json:"status"`
	StartAt         time.Time                 `json:"start_at"`
	EndAt           *time.Time                `json:"end_at,omitempty"`
	Origin          contract.DutyOrigin       `json:"origin"`
	SpecialCategory *contract.SpecialCategory `json:"special_category,omitempty"`
	VehicleID       *uuid.UUID                `json:"vehicle_id,omitempty"`
	Lat             *float64                  `json:"lat,omitempty"`
	Lon             *float64                  `json:"lon,omitempty"`
	LocationName    *string                   `json:"location_name,omitempty"`
	Note            *string                   `json:"note,omitempty"`
	EditReason      *string                   `json:"edit_reason,omitempty"`
}

func (event DutyEvent) toTimelineEvent() hos.Event {
	return hos.Event{ID: event.ID, Status: hos.Status(event.Status), Start: event.StartAt, End: event.EndAt, OccurredAt: event.OccurredAt}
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
	batch.HasAlteredItems = batch.HasAlteredItems || payload.Start.After(batch.ReceivedAt)
	startAt, err := datasync.ClampTime("payload.start", payload.Start, batch.ReceivedAt)
	return DutyEvent{
		DriverID:        item.UserID,
		ID:              item.ID,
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

// BuildEventsSinceSQL returns a query for the events that affect a timeline from @since onward:
// later events, the status change in force at @since, and edits that reach past it.
// driverIDExpression is trusted SQL: a named parameter, or the column of a lateral join.
func BuildEventsSinceSQL(driverIDExpression string) string {
	return fmt.Sprintf(`
		SELECT * FROM duty_events WHERE driver_id = %[1]s AND start_at >= @since
		UNION ALL (SELECT * FROM duty_events WHERE driver_id = %[1]s AND start_at < @since AND end_at IS NULL
			ORDER BY start_at DESC, id DESC LIMIT 1)
		UNION ALL SELECT * FROM duty_events WHERE driver_id = %[1]s AND start_at < @since AND end_at > @since`, driverIDExpression)
}

var eventsSinceSQL = BuildEventsSinceSQL("@driver")

func selectEventsSince(db *gorm.DB, driverID uuid.UUID, since time.Time) *gorm.DB {
	return db.Raw(eventsSinceSQL, map[string]any{"driver": driverID, "since": since})
}
