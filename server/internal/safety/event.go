package safety

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/database"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/realtime"
)

// clockSkewTolerance is how far ahead of the server a manager's phone may be when it logs an event "now".
const clockSkewTolerance = 5 * time.Minute

// CreateEvent logs an event and tells the driver.
func (service Service) CreateEvent(ctx context.Context, caller auth.Principal, request contract.SafetyEventRequest) (contract.SafetyEvent, error) {
	event, err := buildEvent(caller, request, service.Now())
	if err != nil {
		return contract.SafetyEvent{}, err
	}
	var isNew bool
	err = service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.RequireActiveDrivers(tx, caller.FleetID, event.DriverID); err != nil {
			return err
		}
		insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&event)
		if isNew = insertion.RowsAffected > 0; !isNew {
			return insertion.Error
		}
		if request.Media != nil {
			if err := attachMedia(tx, caller, event, *request.Media); err != nil {
				return err
			}
		}
		return dailystat.Invalidate(tx, event.DriverID, event.OccurredAt)
	})
	if err != nil {
		return contract.SafetyEvent{}, err
	}
	if isNew {
		service.publishScoreChange(ctx, event)
		service.getNotifications().SendToUsers(ctx, buildEventNotice(event), event.DriverID)
	}
	return service.GetEvent(ctx, caller, event.ID)
}

// GetEvent returns one of the fleet's events.
func (service Service) GetEvent(ctx context.Context, caller auth.Principal, eventID uuid.UUID) (contract.SafetyEvent, error) {
	db := service.DB.WithContext(ctx)
	event, err := loadEvent(db, caller, eventID)
	if err != nil {
		return contract.SafetyEvent{}, err
	}
	results, err := service.convertEvents(db, []Event{event}, caller.Location)
	return lo.FirstOrEmpty(results), err
}

// ListEvents returns a page of the fleet's events.
func (service Service) ListEvents(ctx context.Context, caller auth.Principal, cursor *string) (contract.SafetyEventPage, error) {
	db := service.DB.WithContext(ctx)
	events, nextCursor, err := database.FindPage(selectEvents(db).Where("safety_events.fleet_id = ?", caller.FleetID),
		"occurred_at", "safety_events.id", cursor,
		func(event Event) database.SortKey { return database.SortKey{Time: event.OccurredAt, ID: event.ID} })
	if err != nil {
		return contract.SafetyEventPage{}, err
	}
	items, err := service.convertEvents(db, events, caller.Location)
	return contract.SafetyEventPage{Items: items, NextCursor: nextCursor}, err
}

// VoidEvent takes an event out of the score and the streak. Voiding it again changes nothing.
func (service Service) VoidEvent(ctx context.Context, caller auth.Principal, eventID uuid.UUID) error {
	db := service.DB.WithContext(ctx)
	event, err := loadEvent(db, caller, eventID)
	if err != nil || event.VoidedAt != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&event).Update("voided_at", service.Now()).Error; err != nil {
			return err
		}
		return dailystat.Invalidate(tx, event.DriverID, event.OccurredAt)
	})
	if err != nil {
		return err
	}
	service.publishScoreChange(ctx, event)
	service.getNotifications().SendToUsers(ctx, buildVoidNotice(event), event.DriverID)
	return nil
}

// SetEventMedia attaches or replaces the clip or photo of an event.
func (service Service) SetEventMedia(ctx context.Context, caller auth.Principal, eventID uuid.UUID, media contract.SafetyMedia) error {
	db := service.DB.WithContext(ctx)
	event, err := loadEvent(db, caller, eventID)
	if err != nil {
		return err
	}
	if err := db.Transaction(func(tx *gorm.DB) error { return attachMedia(tx, caller, event, media) }); err != nil {
		return err
	}
	service.publishChange(ctx, event.FleetID, event.DriverID)
	return nil
}

func buildEvent(caller auth.Principal, request contract.SafetyEventRequest, now time.Time) (Event, error) {
	if request.OccurredAt.After(now.Add(clockSkewTolerance)) {
		return Event{}, apperror.NewInvalidField("occurredAt", "eventInFuture", "occurredAt %s is in the future", request.OccurredAt)
	}
	if (request.Lat == nil) != (request.Lon == nil) {
		return Event{}, apperror.NewInvalidField(lo.Ternary(request.Lat == nil, "lat", "lon"), "required", "lat and lon must be given together")
	}
	occurredAt, err := datasync.ClampTime("occurredAt", request.OccurredAt, now)
	return Event{
		ID: request.ID, FleetID: caller.FleetID, DriverID: request.DriverID, Type: request.Type, Severity: request.Severity,
		OccurredAt: occurredAt, Lat: request.Lat, Lon: request.Lon,
		LocationName: lo.EmptyableToPtr(strings.TrimSpace(lo.FromPtr(request.LocationName))),
		CreatedBy:    &caller.UserID, CreatedAt: now,
	}, err
}

func attachMedia(tx *gorm.DB, caller auth.Principal, event Event, media contract.SafetyMedia) error {
	if err := tx.Model(&event).Updates(Event{MediaFileID: &media.FileID, MediaKind: &media.Kind}).Error; err != nil {
		return err
	}
	return file.Attach(tx, file.Attachment{
		FleetID: caller.FleetID, AttachedBy: caller.UserID, FileIDs: []uuid.UUID{media.FileID}, DriverID: &event.DriverID,
	})
}

func selectEvents(db *gorm.DB) *gorm.DB {
	return db.Model(&Event{}).Select("safety_events.*, users.display_name AS driver_name").
		Joins("JOIN users ON users.id = safety_events.driver_id")
}

// loadEvent returns an event of the caller's or, for a manager, of anyone in the fleet.
func loadEvent(db *gorm.DB, caller auth.Principal, eventID uuid.UUID) (Event, error) {
	query := selectEvents(db).Where("safety_events.id = ? AND safety_events.fleet_id = ?", eventID, caller.FleetID)
	if !caller.IsManager() {
		query = query.Where("driver_id = ?", caller.UserID)
	}
	var event Event
	err := query.Take(&event).Error
	return event, database.MapNotFound(err, "safety event", eventID)
}

// convertEvents returns events with what each takes off its driver's current score.
func (service Service) convertEvents(db *gorm.DB, events []Event, location *time.Location) ([]contract.SafetyEvent, error) {
	driverIDs := lo.UniqMap(events, func(event Event, _ int) uuid.UUID { return event.DriverID })
	windows, err := loadWindows(db, driverIDs, service.Now(), location)
	return lo.Map(events, func(event Event, _ int) contract.SafetyEvent {
		result := event.toContract(location)
		result.ScoreCost = windows[event.DriverID].getCost(event)
		return result
	}), err
}

func (service Service) publishScoreChange(ctx context.Context, event Event) {
	service.Realtime.PublishChange(ctx, realtime.ToManagersAnd(event.FleetID, event.DriverID), "Safety", "Overview", "Rewards")
}
