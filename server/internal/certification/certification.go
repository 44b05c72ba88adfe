// Package certification stores log day fields, notes and signatures.
package certification

import (
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/platform"
)

const (
	certificationKind = "certification"
	detailsKind       = "logDayDetails"
	noteKind          = "dutyNote"
)

// Service implements the certification operations.
type Service struct {
	*platform.Dependencies
}

// ListSyncHandlers returns the handlers of this feature's sync item kinds.
func (service Service) ListSyncHandlers() []datasync.Handler {
	return []datasync.Handler{
		logbook.NewRecordHandler(certificationKind, applyCertification),
		logbook.NewRecordHandler(detailsKind, func(_ *datasync.Batch, _ datasync.Item, details contract.LogDayDetails) error {
			return validateDate(details.Date)
		}),
		logbook.NewRecordHandler(noteKind, func(_ *datasync.Batch, _ datasync.Item, note contract.DutyNote) error {
			return validateDate(note.Date)
		}),
	}
}

func applyCertification(batch *datasync.Batch, item datasync.Item, certification contract.Certification) error {
	if err := validateDate(certification.Date); err != nil {
		return err
	}
	return file.Attach(batch.Tx, file.Attachment{
		FleetID:       batch.Caller.FleetID,
		AttachedBy:    item.UserID,
		FileIDs:       []uuid.UUID{certification.SignatureFileID},
		DriverID:      &item.UserID,
		IsLegalRecord: true,
	})
}

func validateDate(date string) error {
	_, err := logbook.ParseLogDate("payload.date", date, time.UTC)
	return err
}
