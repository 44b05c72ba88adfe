// Package datasync implements POST /sync: idempotent uploads, answered per item, and cursor downloads.
package datasync

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/platform"
)

const maximumItemCount = 200

// Service routes sync items to the features that store them.
type Service struct {
	*platform.Dependencies
	Handlers []Handler
	Sources  []RecordSource
}

// Sync stores the request's items and returns the caller's records since its cursor.
func (service Service) Sync(ctx context.Context, caller auth.Principal, request contract.SyncRequest) (contract.SyncResponse, error) {
	if err := validateEnvelope(request); err != nil {
		return contract.SyncResponse{}, err
	}
	current := &exchange{db: service.DB.WithContext(ctx), caller: caller, receivedAt: service.Now().Truncate(time.Millisecond), cursor: request.Cursor}
	response := contract.SyncResponse{Results: make([]contract.SyncResult, len(request.Items)), Records: []contract.SyncItem{}}
	var uploads []upload
	for index, encoded := range request.Items {
		result := &response.Results[index]
		var item Item
		var err error
		if result.ID, item, err = parseItem(encoded); err == nil {
			item, err = service.admitItem(current, item)
		}
		if err == nil {
			uploads = append(uploads, upload{item, result})
		} else if !rejectItem(result, err) {
			return response, err
		}
	}
	// Groups keep the order of their first items, so a record precedes its follow-ups.
	for _, group := range lo.PartitionBy(uploads, func(entry upload) string { return entry.item.Kind }) {
		handler, _ := service.findHandler(group[0].item.Kind)
		if err := current.storeIsolatingFailures(ctx, handler, group); err != nil {
			return response, err
		}
	}
	var err error
	response.Cursor = current.cursor
	if caller.DeactivatedAt == nil && !current.isPhoneUpToDate() {
		response.Records, response.Cursor, err = service.listRecords(current.db, caller, request.Cursor)
	}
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
func (service Service) admitItem(current *exchange, item Item) (Item, error) {
	caller := current.caller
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
	current.hasUnseenRecords = current.hasUnseenRecords || item.OccurredAt.After(current.receivedAt)
	var err error
	item.OccurredAt, err = ClampTime("occurredAt", item.OccurredAt, current.receivedAt)
	return item, err
}

func (service Service) listRecords(db *gorm.DB, caller auth.Principal, cursor int64) ([]contract.SyncItem, int64, error) {
	records := []contract.SyncItem{}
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
