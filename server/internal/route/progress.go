package route

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/logbook"
)

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{
		logbook.NewRecordHandler("routeStart", service.applyStart),
		logbook.NewRecordHandler("stopArrival", service.applyArrival),
	}
}

func (service Service) applyStart(batch *datasync.Batch, _ datasync.Item, start contract.RouteStart) error {
	route, err := lockOwnRoute(batch, start.RouteID)
	if err != nil {
		return err
	}
	return service.updateStatus(batch, route)
}

// applyArrival keeps the latest item of each stop, so the order of uploads does not matter.
func (service Service) applyArrival(batch *datasync.Batch, item datasync.Item, arrival contract.StopArrival) error {
	route, err := lockOwnRoute(batch, arrival.RouteID)
	if err != nil {
		return err
	}
	if arrival.Sequence > len(route.Stops) {
		return apperror.NewInvalidField("sequence", "maximum", "sequence %d is past the last stop of route %s", arrival.Sequence, route.ID)
	}
	var arrivedAt *time.Time
	if arrival.Arrived {
		arrivedAt = &item.OccurredAt
	}
	err = batch.Tx.Model(&Stop{}).Where("route_id = ? AND sequence = ?", route.ID, arrival.Sequence).
		Where("item_id IS NULL OR (item_occurred_at, item_id) < (?, ?)", item.OccurredAt, item.ID).
		Updates(map[string]any{"arrived_at": arrivedAt, "item_occurred_at": item.OccurredAt, "item_id": item.ID}).Error
	if err != nil {
		return fmt.Errorf("update stop %d of route %s: %w", arrival.Sequence, route.ID, err)
	}
	return service.updateStatus(batch, route)
}

// lockOwnRoute also finds a cancelled route, because the phone may have been offline when it was cancelled.
func lockOwnRoute(batch *datasync.Batch, routeID uuid.UUID) (Route, error) {
	var route Route
	err := batch.Tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Preload("Stops").
		Take(&route, "driver_id = ? AND id = ?", batch.Caller.UserID, routeID).Error
	if err != nil {
		return Route{}, database.MapNotFound(err, "route", routeID)
	}
	return route, nil
}

// updateStatus makes a route done when every stop has an arrival, and active otherwise.
func (service Service) updateStatus(batch *datasync.Batch, route Route) error {
	var status contract.RouteStatus
	err := batch.Tx.Raw(`UPDATE routes SET status = CASE
			WHEN EXISTS (SELECT FROM route_stops WHERE route_id = routes.id AND arrived_at IS NULL) THEN 'active' ELSE 'done' END
		WHERE id = ? RETURNING status`, route.ID).Scan(&status).Error
	if err != nil {
		return fmt.Errorf("update status of route %s: %w", route.ID, err)
	}
	batch.AfterCommit(func(ctx context.Context) {
		service.publishChange(ctx, route)
		if status == contract.RouteStatusDone && route.Status != status && route.CancelledAt == nil {
			service.notifyCompletion(ctx, route, batch.Caller.DisplayName)
		}
	})
	return nil
}
