package datasync

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

// Handler stores the items of one kind.
type Handler struct {
	Kind  string
	Roles []contract.Role
	// Store runs in the batch's transaction and returns the IDs that were not stored before.
	// An *apperror.Error or a constraint violation rejects only the item that causes it.
	Store func(batch *Batch, items []Item) (newIDs []uuid.UUID, err error)
	// IsSelfLocking runs Store outside a transaction and without the sync lock, which saves three round trips.
	// Store must then advance the user's version in the statement that writes, and set Batch.Version.
	IsSelfLocking bool
}

// RecordSource lists the caller's records with a version in (afterVersion, untilVersion].
// With afterVersion 0 it lists only what a new phone needs.
type RecordSource func(db *gorm.DB, caller auth.Principal, afterVersion, untilVersion int64) ([]Item, error)

// Batch is one transaction of a sync, for items of one kind. It holds the caller's sync lock.
type Batch struct {
	Tx         *gorm.DB
	Caller     auth.Principal
	ReceivedAt time.Time
	// Version is stored with each record that a RecordSource lists.
	Version int64
	// HasAlteredItems makes the response return the stored records, because they differ from the uploaded ones.
	HasAlteredItems bool

	commitCallbacks []func(ctx context.Context)
}

// AfterCommit runs callback once the batch is committed. Use it for notifications.
func (batch *Batch) AfterCommit(callback func(ctx context.Context)) {
	batch.commitCallbacks = append(batch.commitCallbacks, callback)
}

// StoreEach adapts a function that stores one item, and reports whether it was new, to Handler.Store.
func StoreEach(storeItem func(batch *Batch, item Item) (isNew bool, err error)) func(*Batch, []Item) ([]uuid.UUID, error) {
	return func(batch *Batch, items []Item) ([]uuid.UUID, error) {
		var newIDs []uuid.UUID
		for _, item := range items {
			isNew, err := storeItem(batch, item)
			if err != nil {
				return nil, err
			}
			if isNew {
				newIDs = append(newIDs, item.ID)
			}
		}
		return newIDs, nil
	}
}

// LockUser takes the lock that a sync holds, for work outside a sync that derives data from a user's records.
func LockUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Exec("SELECT FROM sync_states WHERE user_id = ? FOR UPDATE", userID).Error; err != nil {
		return fmt.Errorf("lock sync state of user %s: %w", userID, err)
	}
	return nil
}

// advanceVersion records the contact and adds increment to the user's version.
// The row lock makes versions commit in order, so a cursor never skips a record.
func advanceVersion(db *gorm.DB, userID uuid.UUID, increment int, now time.Time) (int64, error) {
	var version int64
	err := db.Raw(`INSERT INTO sync_states (user_id, version, last_contact_at) VALUES (?, 1, ?)
		ON CONFLICT (user_id) DO UPDATE SET version = sync_states.version + ?, last_contact_at = excluded.last_contact_at
		RETURNING version`, userID, now, increment).Scan(&version).Error
	if err != nil {
		return 0, fmt.Errorf("advance sync version of user %s: %w", userID, err)
	}
	return version, nil
}
