package file

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Attachment links files, which may not be uploaded yet, to a record.
// The uploader and the fleet's managers can always read a file.
type Attachment struct {
	FleetID uuid.UUID
	// AttachedBy is the user who made the record. It cannot expose a file that this user may not read.
	AttachedBy uuid.UUID
	FileIDs    []uuid.UUID
	// DriverID is the driver whom the record is about, who may read the files.
	DriverID *uuid.UUID
	// IsFleetWide lets every driver of the fleet read the files.
	IsFleetWide bool
	// IsLegalRecord keeps the files for six months after a deletion request.
	IsLegalRecord bool
}

// isEffectiveAttachment is the SQL condition under which a row of file_attachments applies to a row of files.
const isEffectiveAttachment = `file_attachments.file_id = files.id AND file_attachments.fleet_id = files.fleet_id
	AND (file_attachments.is_by_manager OR file_attachments.attached_by = files.uploaded_by)`

// Attach stores attachment as part of tx. It is idempotent.
func Attach(tx *gorm.DB, attachment Attachment) error {
	for _, fileID := range attachment.FileIDs {
		err := tx.Exec(`
			INSERT INTO file_attachments (file_id, fleet_id, attached_by, is_by_manager, driver_id, is_fleet_wide, is_legal_record)
			SELECT ?, ?, id, role = 'manager', ?, ?, ? FROM users WHERE id = ?
			ON CONFLICT DO NOTHING`,
			fileID, attachment.FleetID, attachment.DriverID, attachment.IsFleetWide, attachment.IsLegalRecord, attachment.AttachedBy,
		).Error
		if err != nil {
			return fmt.Errorf("attach file %s: %w", fileID, err)
		}
	}
	return nil
}

// Detach withdraws what managers shared of a file, and lets the cleanup job delete it unless a driver's record refers to it.
func Detach(tx *gorm.DB, fleetID, fileID uuid.UUID, now time.Time) error {
	err := tx.Exec("DELETE FROM file_attachments WHERE file_id = ? AND fleet_id = ? AND is_by_manager", fileID, fleetID).Error
	if err != nil {
		return fmt.Errorf("detach file %s: %w", fileID, err)
	}
	return tx.Model(&File{}).Where("id = ? AND fleet_id = ?", fileID, fleetID).Update("cleanup_at", now).Error
}
