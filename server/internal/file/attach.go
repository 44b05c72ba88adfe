package file

import (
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

// Attach stores attachment as part of tx. It is idempotent.
func Attach(tx *gorm.DB, attachment Attachment) error {
	return nil // UNIMPLEMENTED
}
