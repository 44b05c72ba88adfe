// Package retention deletes the data of users who ask for it.
package retention

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/file"
	"dutyline/server/internal/jobs"
	"dutyline/server/internal/mail"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

// retentionMonthCount is how long a carrier keeps records of duty status (49 CFR 395.8(k)(1)).
const retentionMonthCount = 6

// changedTags names the cached data that a deletion can change.
var changedTags = []string{"Users", "Overview", "Tasks", "Routes", "Training", "Documents", "Safety", "Rewards", "Messages", "Sos", "Notifications"}

// Service implements the retention operations.
type Service struct {
	*platform.Dependencies
}

// ListJobs returns the job that completes deletion requests.
func (service Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "retention:delete", Schedule: "17 * * * *", Run: service.processRequests}}
}

// RequestDeletion deletes the caller's account, if request has their password.
func (service Service) RequestDeletion(ctx context.Context, caller auth.Principal, request contract.DeletionRequest) (contract.DeletionReceipt, error) {
	user, err := account.VerifyPassword(service.DB.WithContext(ctx), caller.UserID, "password", request.Password)
	if err != nil {
		return contract.DeletionReceipt{}, err
	}
	return service.deleteAccount(ctx, user)
}

// RequestDeletionWithCredentials deletes the account with a matching email and password, even if it is deactivated.
func (service Service) RequestDeletionWithCredentials(ctx context.Context, request contract.SignInRequest) (contract.DeletionReceipt, error) {
	user, err := account.Service{Dependencies: service.Dependencies}.VerifyCredentials(ctx, request)
	if err != nil {
		return contract.DeletionReceipt{}, err
	}
	return service.deleteAccount(ctx, user)
}

// deleteAccount closes the user's account, deletes everything except their legal records, and emails a notice.
func (service Service) deleteAccount(ctx context.Context, user account.User) (contract.DeletionReceipt, error) {
	db, now := service.DB.WithContext(ctx), service.Now()
	principal, err := auth.LoadPrincipal(db, user.ID)
	if err != nil {
		return contract.DeletionReceipt{}, err
	}
	purgeAt := getPurgeTime(now)
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := datasync.LockUser(tx, user.ID); err != nil {
			return err
		}
		if err := account.CloseForDeletion(tx, user, now); err != nil {
			return err
		}
		if err := executeStatements(tx, personalDataStatements, user); err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM outgoing_emails WHERE recipient = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete queued email of user %s: %w", user.ID, err)
		}
		return mail.Enqueue(tx, buildDeletionEmail(user, purgeAt.In(principal.Location)))
	})
	if err != nil {
		return contract.DeletionReceipt{}, err
	}
	service.Realtime.Disconnect(ctx, user.ID)
	service.Realtime.PublishChange(ctx, realtime.ToFleet(user.FleetID), changedTags...)
	service.Jobs.Trigger(ctx, mail.DeliveryJobName)
	if err := service.deleteFiles(ctx, user, false); err != nil {
		service.Logger.ErrorContext(ctx, "file deletion is left to the retention job", "userId", user.ID, "error", err)
	}
	return contract.DeletionReceipt{UserID: user.ID, PurgeAt: purgeAt}, nil
}

func getPurgeTime(requestedAt time.Time) time.Time {
	return requestedAt.UTC().AddDate(0, retentionMonthCount, 0)
}

func (service Service) processRequests(ctx context.Context) error {
	var users []account.User
	if err := service.DB.WithContext(ctx).Find(&users, "deletion_requested_at IS NOT NULL").Error; err != nil {
		return fmt.Errorf("list deletion requests: %w", err)
	}
	var failures []error
	for _, user := range users {
		failures = append(failures, service.processRequest(ctx, user))
	}
	return errors.Join(failures...)
}

// processRequest repeats the deletion of personal data, because another phone of the user
// can upload its earlier records for 14 days. After the retention period it purges the rest.
func (service Service) processRequest(ctx context.Context, user account.User) error {
	db := service.DB.WithContext(ctx)
	if err := executeStatements(db, personalDataStatements, user); err != nil {
		return err
	}
	isPurgeDue := !service.Now().Before(getPurgeTime(*user.DeletionRequestedAt))
	// Files go first: once the user's row is gone, nothing says whose they were.
	if err := service.deleteFiles(ctx, user, isPurgeDue); err != nil || !isPurgeDue {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error { return executeStatements(tx, purgeStatements, user) })
}

func (service Service) deleteFiles(ctx context.Context, user account.User, includeLegalRecords bool) error {
	return file.Service{Dependencies: service.Dependencies}.DeleteForUser(ctx, user.ID, includeLegalRecords)
}
