// Package mail stores outgoing email in PostgreSQL and delivers it from a job.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/jobs"
)

// DeliveryJobName is the job to trigger after a transaction that queued email.
const DeliveryJobName = "mail:deliver"

const deliveryPeriod = 48 * time.Hour

// Message is a plain-text email.
type Message struct {
	Recipient string `json:"recipient"`
	Subject   string `json:"subject"`
	Body      string `json:"body"`
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

type outgoingEmail struct {
	ID uuid.UUID
	Message
	CreatedAt time.Time
}

// Enqueue stores message as part of tx, so it is sent only if tx commits.
func Enqueue(tx *gorm.DB, message Message) error {
	if err := tx.Create(&outgoingEmail{ID: uuid.New(), Message: message}).Error; err != nil {
		return fmt.Errorf("store outgoing email: %w", err)
	}
	return nil
}

// NewDeliveryJob returns the job that sends stored email, and retries a failure for two days.
func NewDeliveryJob(db *gorm.DB, sender Sender) jobs.Job {
	return jobs.Job{Name: DeliveryJobName, Schedule: jobs.EveryMinute, Run: func(ctx context.Context) error {
		db := db.WithContext(ctx)
		if err := db.Where("created_at < ?", time.Now().Add(-deliveryPeriod)).Delete(&outgoingEmail{}).Error; err != nil {
			return fmt.Errorf("delete expired email: %w", err)
		}
		var emailIDs []uuid.UUID
		if err := db.Model(&outgoingEmail{}).Order("created_at").Pluck("id", &emailIDs).Error; err != nil {
			return fmt.Errorf("list outgoing email: %w", err)
		}
		var failures []error
		for _, emailID := range emailIDs {
			failures = append(failures, deliverEmail(ctx, db, sender, emailID))
		}
		return errors.Join(failures...)
	}}
}

// deliverEmail deletes the row in a transaction that commits only after delivery.
func deliverEmail(ctx context.Context, db *gorm.DB, sender Sender, emailID uuid.UUID) error {
	return db.Transaction(func(tx *gorm.DB) error {
		var emails []outgoingEmail
		if err := tx.Clauses(clause.Returning{}).Where("id = ?", emailID).Delete(&emails).Error; err != nil {
			return fmt.Errorf("claim email %s: %w", emailID, err)
		}
		if len(emails) == 0 {
			return nil
		}
		return sender.Send(ctx, emails[0].Message)
	})
}
