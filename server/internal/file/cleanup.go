package file

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/jobs"
)

const (
	// unattachedRetention is how long an upload waits for a record that refers to it.
	unattachedRetention = 30 * 24 * time.Hour
	cleanupBatchSize    = 200
)

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "file:cleanup", Schedule: "17 * * * *", Run: service.deleteUnattachedFiles}}
}

// DeleteForUser deletes a user's uploads and the files of records about them. It keeps a file that
// another record refers to, such as a fleet's document. It is idempotent; call it before deleting the user.
func (service Service) DeleteForUser(ctx context.Context, userID uuid.UUID, includeLegalRecords bool) error {
	err := service.DB.WithContext(ctx).Exec(`
		WITH detached AS (
			DELETE FROM file_attachments
			WHERE (driver_id = @userID OR (attached_by = @userID AND NOT is_by_manager))
				AND (@includeLegalRecords OR NOT is_legal_record)
			RETURNING file_id, is_by_manager, fleet_id
		)
		UPDATE files SET cleanup_at = @now WHERE id IN (
			SELECT id FROM files WHERE uploaded_by = @userID
			UNION SELECT file_id FROM detached JOIN files ON files.id = file_id AND files.fleet_id = detached.fleet_id WHERE is_by_manager
		)`,
		map[string]any{"userID": userID, "includeLegalRecords": includeLegalRecords, "now": service.Now()},
	).Error
	if err != nil {
		return fmt.Errorf("detach files of user %s: %w", userID, err)
	}
	return service.deleteUnattachedFiles(ctx)
}

// deleteUnattachedFiles deletes each file that is due for cleanup and that no record refers to.
func (service Service) deleteUnattachedFiles(ctx context.Context) error {
	db, now := service.DB.WithContext(ctx), service.Now()
	const isAttached = "EXISTS (SELECT FROM file_attachments WHERE " + isEffectiveAttachment + ")"
	if err := db.Model(&File{}).Where("cleanup_at <= ? AND "+isAttached, now).Update("cleanup_at", nil).Error; err != nil {
		return fmt.Errorf("keep attached files: %w", err)
	}
	for {
		var files []File
		if err := db.Limit(cleanupBatchSize).Find(&files, "cleanup_at <= ? AND NOT "+isAttached, now).Error; err != nil {
			return fmt.Errorf("find unattached files: %w", err)
		}
		if len(files) == 0 {
			return nil
		}
		// The content goes first, so that the row remains for a retry after a failure.
		for _, file := range files {
			if err := service.Storage.Delete(ctx, file.StorageKey); err != nil {
				return err
			}
		}
		if err := db.Delete(&files).Error; err != nil {
			return fmt.Errorf("delete %d file rows: %w", len(files), err)
		}
	}
}
