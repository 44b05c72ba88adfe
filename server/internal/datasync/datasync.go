// Package datasync implements POST /sync: idempotent uploads, answered per item, and cursor downloads.
package datasync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

const maximumItemCount = 200

// Service routes sync items to the features that store them.
type Service struct {
	*platform.Dependencies
	Handlers []Handler
	Sources  []RecordSource
}

// upload is a valid item and the result that answers it.
type upload struct {
	item   Item
	result *contract.SyncResult
}

// Sync stores the request's items and returns the caller's records since its cursor.
func (service Service) Sync(ctx context.Context, caller auth.Principal, request contract.SyncRequest) (contract.SyncResponse, error) {
	if err := validateEnvelope(request); err != nil {
		return contract.SyncResponse{}, err
	}
	receivedAt := service.Now().Truncate(time.Millisecond)
	response := contract.SyncResponse{Results: make([]contract.SyncResult, len(request.Items))}
	var uploads []upload
	for index, encoded := range request.Items {
		result := &response.Results[index]
		var item Item
		var err error
		if result.ID, item, err = parseItem(encoded); err == nil {
			item, err = service.admitItem(caller, item, receivedAt)
		}
		if err == nil {
			uploads = append(uploads, upload{item, result})
		} else if !rejectItem(result, err) {
			return response, err
		}
	}
	if err := service.storeIsolatingFailures(ctx, caller, uploads, receivedAt); err != nil {
		return response, err
	}
	var err error
	response.Records, response.Cursor, err = service.listRecords(service.DB.WithContext(ctx), caller, request.Cursor)
	response.ServerTime = service.Now()
	return response, err
}

func validateEnvelope(request contract.SyncRequest) error {
	switch {
	case request.Items == nil:
		return apperror.NewInvalidField("items", "required", "items is missing")
	case len(request.Items) > maximumItemCount:
		return apperror.NewInvalidField("items", "maxItems", "items has %d entries; the limit is %d", len(request.Items), maximumItemCount)
	case request.Cursor < 0:
		return apperror.NewInvalidField("cursor", "minimum", "cursor %d is negative", request.Cursor)
	}
	return nil
}

func (service Service) findHandler(kind string) (Handler, bool) {
	return lo.Find(service.Handlers, func(handler Handler) bool { return handler.Kind == kind })
}

// admitItem checks that caller may upload item, and clamps its time.
func (service Service) admitItem(caller auth.Principal, item Item, receivedAt time.Time) (Item, error) {
	handler, found := service.findHandler(item.Kind)
	if !found {
		return item, fmt.Errorf("kind %q has a schema but no handler", item.Kind)
	}
	if item.UserID != caller.UserID || !slices.Contains(handler.Roles, caller.Role) {
		return item, apperror.New(http.StatusForbidden, "forbidden", "the caller may not upload kind %q for userId %s", item.Kind, item.UserID)
	}
	if caller.DeactivatedAt != nil && item.OccurredAt.After(*caller.DeactivatedAt) {
		return item, auth.NewDeactivatedError()
	}
	var err error
	item.OccurredAt, err = ClampTime("occurredAt", item.OccurredAt, receivedAt)
	return item, err
}

// storeIsolatingFailures stores uploads together and, if one is refused, bisects to find it.
func (service Service) storeIsolatingFailures(ctx context.Context, caller auth.Principal, uploads []upload, receivedAt time.Time) error {
	if len(uploads) == 0 {
		return nil
	}
	err := service.storeBatch(ctx, caller, uploads, receivedAt)
	if _, isRefusal := getRefusal(err); !isRefusal {
		return err
	}
	if len(uploads) == 1 {
		rejectItem(uploads[0].result, err)
		return nil
	}
	middle := len(uploads) / 2
	if err := service.storeIsolatingFailures(ctx, caller, uploads[:middle], receivedAt); err != nil {
		return err
	}
	return service.storeIsolatingFailures(ctx, caller, uploads[middle:], receivedAt)
}

func (service Service) storeBatch(ctx context.Context, caller auth.Principal, uploads []upload, receivedAt time.Time) error {
	batch := &Batch{Caller: caller, ReceivedAt: receivedAt}
	items := lo.UniqBy(lo.Map(uploads, func(entry upload, _ int) Item { return entry.item }), func(item Item) uuid.UUID { return item.ID })
	isNew := map[uuid.UUID]bool{}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		batch.Tx = tx
		if batch.Version, err = advanceVersion(tx, caller.UserID, 1, receivedAt); err != nil {
			return err
		}
		// Groups keep the order of their first items, so a record precedes its follow-ups.
		for _, group := range lo.PartitionBy(items, func(item Item) string { return item.Kind }) {
			handler, _ := service.findHandler(group[0].Kind)
			newIDs, err := handler.Store(batch, group)
			if err != nil {
				return err
			}
			for _, id := range newIDs {
				isNew[id] = true
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	for _, entry := range uploads {
		entry.result.Outcome = lo.Ternary(isNew[entry.item.ID], contract.SyncOutcomeAccepted, contract.SyncOutcomeDuplicate)
		delete(isNew, entry.item.ID)
	}
	for _, callback := range batch.commitCallbacks {
		callback(ctx)
	}
	return nil
}

func (service Service) listRecords(db *gorm.DB, caller auth.Principal, cursor int64) ([]contract.SyncItem, int64, error) {
	records := []contract.SyncItem{}
	if caller.DeactivatedAt != nil {
		return records, cursor, nil
	}
	version, err := advanceVersion(db, caller.UserID, 0, service.Now())
	if err != nil || version == cursor {
		return records, version, err
	}
	if cursor > version {
		// The database was restored from a backup, so the phone's cursor means nothing here.
		cursor = 0
	}
	for _, listSourceRecords := range service.Sources {
		items, err := listSourceRecords(db, caller, cursor, version)
		if err != nil {
			return nil, 0, err
		}
		for _, item := range items {
			encoded, err := json.Marshal(item)
			if err != nil {
				return nil, 0, fmt.Errorf("encode record %s: %w", item.ID, err)
			}
			records = append(records, encoded)
		}
	}
	return records, version, nil
}

// getRefusal returns the client error behind err. Any other failure must leave the item queued.
func getRefusal(err error) (*apperror.Error, bool) {
	if database.IsDataError(err) {
		return apperror.New(http.StatusBadRequest, "invalid_request", "the database refused the item's values"), true
	}
	return errors.AsType[*apperror.Error](err)
}

func rejectItem(result *contract.SyncResult, err error) bool {
	refusal, isRefusal := getRefusal(err)
	if isRefusal {
		result.Outcome, result.Error = contract.SyncOutcomeRejected, new(refusal.ToBody())
	}
	return isRefusal
}
