// Package tracking stores each day's distance and a driver's latest position.
package tracking

import (
	"context"
	"fmt"
	"time"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/platform"
)

// Service implements the tracking operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{logbook.NewRecordHandler("distance", applyDistance)}
}

// ReportPosition replaces the caller's position, unless the stored one is more recent.
func (service Service) ReportPosition(ctx context.Context, caller auth.Principal, report contract.PositionReport) error {
	occurredAt, err := datasync.ClampTime("occurredAt", report.OccurredAt, service.Now())
	if err != nil {
		return err
	}
	err = service.DB.WithContext(ctx).Exec(`
		INSERT INTO driver_positions (driver_id, lat, lon, occurred_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (driver_id) DO UPDATE SET lat = excluded.lat, lon = excluded.lon, occurred_at = excluded.occurred_at
		WHERE driver_positions.occurred_at <= excluded.occurred_at`,
		caller.UserID, report.Lat, report.Lon, occurredAt).Error
	if err != nil {
		return fmt.Errorf("store position of driver %s: %w", caller.UserID, err)
	}
	return nil
}

// applyDistance keeps the greatest total, so that neither a retry nor the order of arrival changes the result.
func applyDistance(batch *datasync.Batch, item datasync.Item, distance contract.DailyDistance) error {
	if _, err := time.Parse(time.DateOnly, distance.Date); err != nil {
		return apperror.NewInvalidField("payload.date", "format", "date %q is not a calendar date", distance.Date)
	}
	err := batch.Tx.Exec(`
		INSERT INTO daily_distances (driver_id, date, device_id, distance_km) VALUES (?, ?, ?, ?)
		ON CONFLICT (driver_id, date, device_id) DO UPDATE SET distance_km = GREATEST(daily_distances.distance_km, excluded.distance_km)`,
		item.UserID, distance.Date, item.DeviceID, distance.DistanceKm).Error
	if err != nil {
		return fmt.Errorf("store distance of driver %s on %s: %w", item.UserID, distance.Date, err)
	}
	return nil
}
