package safety

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/hos"
)

// GetSummary returns a driver's score and its history, with the events and coaching to show beside it.
func (service Service) GetSummary(ctx context.Context, caller auth.Principal, driverID uuid.UUID) (contract.SafetySummary, error) {
	db, now, location := service.DB.WithContext(ctx), service.Now(), caller.Location
	if _, err := auth.LoadVisibleUser(db, caller, driverID); err != nil {
		return contract.SafetySummary{}, err
	}
	// The first day of the chart has a 14-day window of its own.
	historyStart := getWindowStart(getWindowStart(now, location), location)
	var events []Event
	err := selectEvents(db).Where("driver_id = ? AND voided_at IS NULL AND (occurred_at >= ? OR acknowledged_at IS NULL)", driverID, historyStart).
		Order("occurred_at DESC, safety_events.id DESC").Find(&events).Error
	if err != nil {
		return contract.SafetySummary{}, fmt.Errorf("load safety events of driver %s: %w", driverID, err)
	}
	distances, err := dailystat.LoadDistances(db, []uuid.UUID{driverID}, historyStart, location)
	if err != nil {
		return contract.SafetySummary{}, err
	}

	current := sumWindow(events, distances[driverID], now, location)
	summary := contract.SafetySummary{
		Score: current.getScore(), DistanceKm: current.distanceKm, EventCount: current.eventCount, Events: []contract.SafetyEvent{},
	}
	for day := current.start; !day.After(now); day = hos.GetDayStart(day, location, 1) {
		summary.History = append(summary.History, contract.DailySafetyScore{
			Date: hos.FormatLogDate(day, location), Score: sumWindow(events, distances[driverID], day, location).getScore(),
		})
	}
	if latest, found := lo.Find(events, current.includesEvent); found {
		summary.RecoveryDate = new(getDropOutDate(latest, location))
	}
	for _, event := range events {
		if current.includesEvent(event) || event.AcknowledgedAt == nil {
			entry := event.toContract(location)
			entry.ScoreCost = current.getCost(event)
			summary.Events = append(summary.Events, entry)
		}
	}
	summary.CoachingTasks, err = listDriverCoaching(db, caller, driverID, current.start)
	return summary, err
}

// ListScores returns the fleet's active drivers, lowest score first and those without a score last.
func (service Service) ListScores(ctx context.Context, caller auth.Principal) ([]contract.DriverSafetyScore, error) {
	db := service.DB.WithContext(ctx)
	var drivers []account.User
	err := db.Select("id, display_name").Order("lower(display_name), id").
		Find(&drivers, "fleet_id = ? AND role = 'driver' AND deactivated_at IS NULL", caller.FleetID).Error
	if err != nil {
		return nil, fmt.Errorf("list drivers of fleet %s: %w", caller.FleetID, err)
	}
	windows, err := loadWindows(db, lo.Map(drivers, func(driver account.User, _ int) uuid.UUID { return driver.ID }), service.Now(), caller.Location)
	scores := lo.Map(drivers, func(driver account.User, _ int) contract.DriverSafetyScore {
		totals := windows[driver.ID]
		return contract.DriverSafetyScore{
			DriverID: driver.ID, DriverName: driver.DisplayName, Score: totals.getScore(), DistanceKm: totals.distanceKm, EventCount: totals.eventCount,
		}
	})
	slices.SortStableFunc(scores, func(a, b contract.DriverSafetyScore) int {
		return cmp.Compare(lo.FromPtrOr(a.Score, perfectScore+1), lo.FromPtrOr(b.Score, perfectScore+1))
	})
	return scores, err
}

// LoadScore returns the driver's current score, which is nil when there is not enough driving.
func LoadScore(db *gorm.DB, driver auth.Principal, now time.Time) (*int, error) {
	windows, err := loadWindows(db, []uuid.UUID{driver.UserID}, now, driver.Location)
	return windows[driver.UserID].getScore(), err
}

// loadWindows returns the current window of each driver.
func loadWindows(db *gorm.DB, driverIDs []uuid.UUID, now time.Time, location *time.Location) (map[uuid.UUID]window, error) {
	since := getWindowStart(now, location)
	var events []Event
	if err := db.Select("driver_id, type, severity, occurred_at, voided_at").Find(&events, "driver_id IN ? AND occurred_at >= ?", driverIDs, since).Error; err != nil {
		return nil, fmt.Errorf("load safety events since %s: %w", since, err)
	}
	distancesByDriver, err := dailystat.LoadDistances(db, driverIDs, since, location)
	eventsByDriver := lo.GroupBy(events, func(event Event) uuid.UUID { return event.DriverID })
	return lo.MapValues(distancesByDriver, func(distances dailystat.Distances, driverID uuid.UUID) window {
		return sumWindow(eventsByDriver[driverID], distances, now, location)
	}), err
}
