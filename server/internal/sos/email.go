package sos

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/account"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/notification"
)

const (
	reminderInterval = 5 * time.Minute
	reminderPeriod   = time.Hour
)

var (
	alertAdvice = notification.Text{
		En: "Open Dutyline to acknowledge this SOS. Until someone does, this email repeats every 5 minutes for an hour.",
		Es: "Abre Dutyline para confirmar este SOS. Hasta que alguien lo haga, este correo se repite cada 5 minutos durante una hora.",
	}
	cancellationAdvice = notification.Text{En: "No more reminders will follow.", Es: "No habrá más recordatorios."}
)

// ListJobs returns this feature's background jobs.
func (service Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "sos:remind", Schedule: jobs.EveryMinute, Run: service.sendReminders}}
}

func (service Service) sendReminders(ctx context.Context) error {
	var flags []Flag
	if err := service.DB.WithContext(ctx).Find(&flags, "next_email_at <= ?", service.Now()).Error; err != nil || len(flags) == 0 {
		return err
	}
	var failures []error
	for _, flag := range flags {
		failures = append(failures, service.enqueueDueEmails(ctx, flag.FleetID, flag.ID))
	}
	service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	return errors.Join(failures...)
}

// enqueueDueEmails locks the flag, so that two replicas cannot send the same reminder.
func (service Service) enqueueDueEmails(ctx context.Context, fleetID, sosID uuid.UUID) error {
	now := service.Now()
	return service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var flags []Flag
		err := selectFlags(tx, fleetID).Clauses(clause.Locking{Strength: "UPDATE", Table: clause.Table{Name: "sos_flags"}}).
			Where("sos_flags.id = ? AND next_email_at <= ?", sosID, now).Find(&flags).Error
		if err != nil || len(flags) == 0 {
			return err
		}
		flag := flags[0]
		if err := tx.Model(&Flag{ID: sosID}).Update("next_email_at", getNextEmailTime(flag.ReceivedAt, now)).Error; err != nil {
			return fmt.Errorf("schedule reminder of SOS flag %s: %w", sosID, err)
		}
		return enqueueManagerEmails(tx, flag, buildAlertTitle(flag), alertAdvice)
	})
}

// getNextEmailTime skips the reminders that an outage missed, and returns nil after the last one.
func getNextEmailTime(receivedAt, now time.Time) *time.Time {
	delay := now.Sub(receivedAt).Truncate(reminderInterval) + reminderInterval
	if delay > reminderPeriod {
		return nil
	}
	return new(receivedAt.Add(delay))
}

func enqueueManagerEmails(db *gorm.DB, flag Flag, subject, advice notification.Text) error {
	driver, err := auth.LoadPrincipal(db, flag.DriverID)
	if err != nil {
		return err
	}
	var managers []account.User
	if err := db.Find(&managers, "fleet_id = ? AND role = 'manager' AND deactivated_at IS NULL", flag.FleetID).Error; err != nil {
		return fmt.Errorf("list managers of fleet %s: %w", flag.FleetID, err)
	}
	details := []string{flag.OccurredAt.In(driver.Location).Format("2006-01-02 15:04 MST")}
	if flag.Lat != nil {
		details = append(details, "https://www.google.com/maps/search/?api=1&query="+formatCoordinates(flag))
	}
	for _, manager := range managers {
		title := subject.Translate(manager.Locale)
		lines := slices.Concat([]string{title, "", describeFlag(flag).Translate(manager.Locale)}, details, []string{"", advice.Translate(manager.Locale), ""})
		if err := mail.Enqueue(db, mail.Message{Recipient: manager.Email, Subject: title, Body: strings.Join(lines, "\n")}); err != nil {
			return err
		}
	}
	return nil
}

func formatCoordinates(flag Flag) string { return fmt.Sprintf("%.5f,%.5f", *flag.Lat, *flag.Lon) }
