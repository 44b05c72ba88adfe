// Package file stores uploads and authorizes downloads.
package file

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/platform"
)

// Service implements the file operations.
type Service struct {
	*platform.Dependencies
}

// File describes stored content, which never changes.
type File struct {
	ID         uuid.UUID
	FleetID    uuid.UUID
	UploadedBy *uuid.UUID
	StorageKey string
	MimeType   string
	SizeBytes  int64
	CleanupAt  *time.Time
	CreatedAt  time.Time
}

func (file File) toContract() contract.StoredFile {
	return contract.StoredFile{ID: file.ID, MimeType: file.MimeType, SizeBytes: file.SizeBytes}
}

// LoadInFleet returns an uploaded file of the fleet, without checking who may read it.
func LoadInFleet(db *gorm.DB, fleetID, fileID uuid.UUID) (File, error) {
	var file File
	err := db.Take(&file, "id = ? AND fleet_id = ?", fileID, fleetID).Error
	return file, database.MapNotFound(err, "file", fileID)
}
