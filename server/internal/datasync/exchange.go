package datasync

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
)

// upload is a valid item and the result that answers it.
type upload struct {
	item   Item
	result *contract.SyncResult
}

// exchange is the state of one sync request.
type exchange struct {
	db         *gorm.DB
	caller     auth.Principal
	receivedAt time.Time
	// cursor follows the versions that this request creates, for as long as they are consecutive.
	cursor                      int64
	hasStored, hasUnseenRecords bool
}

// isPhoneUpToDate reports whether the only records after the request's cursor are those that it uploaded.
func (current *exchange) isPhoneUpToDate() bool {
	return current.hasStored && !current.hasUnseenRecords
}

// storeIsolatingFailures stores uploads together and, if one is refused, bisects to find it.
func (current *exchange) storeIsolatingFailures(ctx context.Context, handler Handler, uploads []upload) error {
	err := current.storeBatch(ctx, handler, uploads)
	if _, isRefusal := getRefusal(err); !isRefusal {
		return err
	}
	if len(uploads) == 1 {
		rejectItem(uploads[0].result, err)
		return nil
	}
	middle := len(uploads) / 2
	if err := current.storeIsolatingFailures(ctx, handler, uploads[:middle]); err != nil {
		return err
	}
	return current.storeIsolatingFailures(ctx, handler, uploads[middle:])
}

func (current *exchange) storeBatch(ctx context.Context, handler Handler, uploads []upload) error {
	batch := &Batch{Tx: current.db, Caller: current.caller, ReceivedAt: current.receivedAt}
	items := lo.Map(uploads, func(entry upload, _ int) Item { return entry.item })
	newIDs, err := runHandler(handler, batch, lo.UniqBy(items, func(item Item) uuid.UUID { return item.ID }))
	if err != nil {
		return err
	}
	pendingIDs := lo.Keyify(newIDs)
	for _, entry := range uploads {
		entry.result.Outcome = lo.Ternary(lo.HasKey(pendingIDs, entry.item.ID), contract.SyncOutcomeAccepted, contract.SyncOutcomeDuplicate)
		delete(pendingIDs, entry.item.ID)
	}
	current.hasStored = true
	if current.cursor == 0 || batch.Version != current.cursor+1 || batch.HasAlteredItems {
		current.hasUnseenRecords = true
	} else {
		current.cursor = batch.Version
	}
	for _, callback := range batch.commitCallbacks {
		callback(ctx)
	}
	return nil
}

func runHandler(handler Handler, batch *Batch, items []Item) (newIDs []uuid.UUID, err error) {
	if handler.IsSelfLocking {
		return handler.Store(batch, items)
	}
	err = batch.Tx.Transaction(func(tx *gorm.DB) (err error) {
		batch.Tx = tx
		if batch.Version, err = advanceVersion(tx, batch.Caller.UserID, 1, batch.ReceivedAt); err == nil {
			newIDs, err = handler.Store(batch, items)
		}
		return err
	})
	return newIDs, err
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
