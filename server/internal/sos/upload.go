package sos

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm/clause"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/vehicle"
)

const (
	cancellationPeriod = 10 * time.Second
	// clockTolerance allows for a correction of the phone's clock between a flag and its cancellation.
	clockTolerance = 5 * time.Second
)

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	// A promoted driver can still upload what their phone had queued.
	roles := []contract.Role{contract.RoleDriver, contract.RoleManager}
	return []datasync.Handler{
		{Kind: "sosFlag", Roles: roles, Store: datasync.StoreEach(service.storeFlag)},
		{Kind: "sosCancellation", Roles: roles, Store: datasync.StoreEach(service.storeCancellation)},
	}
}

func (service Service) storeFlag(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.SosFlagPayload](item)
	if err != nil {
		return false, err
	}
	flag := Flag{
		ID: item.ID, FleetID: batch.Caller.FleetID, DriverID: batch.Caller.UserID, VehicleID: payload.VehicleID,
		LocationName: payload.LocationName, Status: contract.SosStatusSent,
		OccurredAt: item.OccurredAt, ReceivedAt: batch.ReceivedAt, NextEmailAt: &batch.ReceivedAt,
	}
	// An emergency is never refused for its details: half a position or an unknown vehicle is left out.
	if payload.Lat != nil && payload.Lon != nil {
		flag.Lat, flag.Lon = payload.Lat, payload.Lon
	}
	if flag.VehicleID != nil {
		err := vehicle.RequireInFleet(batch.Tx, flag.FleetID, *flag.VehicleID)
		if _, isUnknown := errors.AsType[*apperror.Error](err); isUnknown {
			flag.VehicleID = nil
		} else if err != nil {
			return false, err
		}
	}
	result := batch.Tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&flag)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	batch.AfterCommit(func(ctx context.Context) {
		service.logFailure(ctx, flag, service.announceFlag(ctx, flag.FleetID, flag.ID))
	})
	return true, nil
}

func (service Service) storeCancellation(batch *datasync.Batch, item datasync.Item) (bool, error) {
	payload, err := datasync.DecodePayload[contract.SosCancellation](item)
	if err != nil {
		return false, err
	}
	var flag Flag
	err = batch.Tx.Clauses(clause.Locking{Strength: "UPDATE"}).Take(&flag, "id = ? AND driver_id = ?", payload.SosID, batch.Caller.UserID).Error
	if err != nil || flag.Status == contract.SosStatusCancelled {
		return false, database.MapNotFound(err, "SOS flag", payload.SosID)
	}
	if delay := item.OccurredAt.Sub(flag.OccurredAt); delay > cancellationPeriod+clockTolerance {
		return false, apperror.New(http.StatusConflict, "sos_cancellation_expired",
			"occurredAt is %s after the flag; the limit is %s", delay, cancellationPeriod)
	}
	if err := batch.Tx.Model(&flag).Updates(map[string]any{"status": contract.SosStatusCancelled, "next_email_at": nil}).Error; err != nil {
		return false, fmt.Errorf("cancel SOS flag %s: %w", flag.ID, err)
	}
	batch.AfterCommit(func(ctx context.Context) {
		service.logFailure(ctx, flag, service.announceCancellation(ctx, flag.FleetID, flag.ID))
	})
	return true, nil
}

// logFailure does not fail the upload: the flag is stored, managers poll for it, and the email job finds it.
func (service Service) logFailure(ctx context.Context, flag Flag, err error) {
	if err != nil {
		service.Logger.ErrorContext(ctx, "announce SOS flag failed", "sosId", flag.ID, "error", err)
	}
}
