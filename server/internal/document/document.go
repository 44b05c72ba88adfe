// Package document manages the files that a fleet assigns.
package document

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/database"
	"dutyline/server/internal/file"
	"dutyline/server/internal/notification"
	"dutyline/server/internal/platform"
	"dutyline/server/internal/realtime"
)

// maximumCountPerAudience bounds a driver's list, which the phone keeps whole for use with no signal.
const maximumCountPerAudience = 200

// Service implements the document operations.
type Service struct {
	*platform.Dependencies
}

// Document is a file that is shared with one driver or, without DriverID, with the fleet.
type Document struct {
	ID        uuid.UUID
	FleetID   uuid.UUID
	DriverID  *uuid.UUID
	Title     string
	FileID    uuid.UUID
	CreatedAt time.Time
}

func (document Document) getAudience() realtime.Audience {
	if document.DriverID == nil {
		return realtime.ToFleet(document.FleetID)
	}
	return realtime.ToManagersAnd(document.FleetID, *document.DriverID)
}

func (service Service) selectDocuments(ctx context.Context, fleetID uuid.UUID) *gorm.DB {
	return service.DB.WithContext(ctx).Table("documents").
		Select("documents.*, files.mime_type, files.size_bytes, users.display_name AS driver_name").
		Joins("JOIN files ON files.id = documents.file_id LEFT JOIN users ON users.id = documents.driver_id").
		Where("documents.fleet_id = ?", fleetID)
}

// List returns a page of the fleet's documents.
func (service Service) List(ctx context.Context, fleetID uuid.UUID, cursor *string) (contract.DocumentPage, error) {
	documents, nextCursor, err := database.FindPage(service.selectDocuments(ctx, fleetID), "documents.created_at", "documents.id", cursor,
		func(document contract.FleetDocument) database.SortKey {
			return database.SortKey{Time: document.CreatedAt, ID: document.ID}
		})
	return contract.DocumentPage{Items: documents, NextCursor: nextCursor}, err
}

// ListAssigned returns every document that is shared with driver.
func (service Service) ListAssigned(ctx context.Context, driver auth.Principal) ([]contract.FleetDocument, error) {
	documents := []contract.FleetDocument{}
	err := service.selectDocuments(ctx, driver.FleetID).Where("driver_id IS NULL OR driver_id = ?", driver.UserID).
		Order("documents.created_at DESC, documents.id DESC").Find(&documents).Error
	return documents, err
}

// Create shares an uploaded file, and notifies its drivers.
func (service Service) Create(ctx context.Context, manager auth.Principal, request contract.DocumentRequest) (contract.FleetDocument, error) {
	document := Document{
		ID: uuid.New(), FleetID: manager.FleetID, DriverID: request.DriverID,
		Title: strings.TrimSpace(request.Title), FileID: request.FileID, CreatedAt: service.Now(),
	}
	var recipientIDs []uuid.UUID
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if recipientIDs, err = listRecipients(tx, document); err != nil {
			return err
		}
		return insertDocument(tx, manager, document)
	})
	if err != nil {
		return contract.FleetDocument{}, err
	}
	service.Realtime.PublishChange(ctx, document.getAudience(), "Documents")
	notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
		Category: "work",
		Title:    notification.Text{En: "New document", Es: "Nuevo documento"},
		Body:     notification.Text{En: document.Title, Es: document.Title},
		Screen:   "Documents",
	}, recipientIDs...)

	var saved contract.FleetDocument
	err = service.selectDocuments(ctx, manager.FleetID).Take(&saved, "documents.id = ?", document.ID).Error
	return saved, database.MapNotFound(err, "document", document.ID)
}

func listRecipients(tx *gorm.DB, document Document) ([]uuid.UUID, error) {
	if document.DriverID != nil {
		return []uuid.UUID{*document.DriverID}, account.RequireActiveDrivers(tx, document.FleetID, *document.DriverID)
	}
	var driverIDs []uuid.UUID
	err := tx.Model(&account.User{}).Where("fleet_id = ? AND role = 'driver' AND deactivated_at IS NULL", document.FleetID).
		Pluck("id", &driverIDs).Error
	return driverIDs, err
}

func insertDocument(tx *gorm.DB, manager auth.Principal, document Document) error {
	content, err := file.LoadInFleet(tx, document.FleetID, document.FileID)
	if err != nil {
		return err
	}
	if strings.HasPrefix(content.MimeType, "video/") {
		return apperror.NewInvalidField("fileId", "fileType", "fileId %s has type %s; expected a PDF or an image", content.ID, content.MimeType)
	}
	var documentCount int64
	err = tx.Model(&Document{}).Where("fleet_id = ? AND driver_id IS NOT DISTINCT FROM ?", document.FleetID, document.DriverID).Count(&documentCount).Error
	if err != nil {
		return fmt.Errorf("count documents: %w", err)
	}
	if documentCount >= maximumCountPerAudience {
		return apperror.New(http.StatusConflict, "too_many_documents", "this audience already has %d documents", documentCount)
	}
	err = tx.Create(&document).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apperror.New(http.StatusConflict, "document_exists", "fileId %s is already a document", document.FileID)
	}
	if err != nil {
		return fmt.Errorf("insert document: %w", err)
	}
	return file.Attach(tx, file.Attachment{
		FleetID: document.FleetID, AttachedBy: manager.UserID, FileIDs: []uuid.UUID{document.FileID},
		DriverID: document.DriverID, IsFleetWide: document.DriverID == nil,
	})
}

// Delete stops sharing a document. The cleanup job deletes its file.
func (service Service) Delete(ctx context.Context, fleetID, documentID uuid.UUID) error {
	var document Document
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Clauses(clause.Returning{}).Delete(&document, "id = ? AND fleet_id = ?", documentID, fleetID)
		if result.Error != nil {
			return fmt.Errorf("delete document %s: %w", documentID, result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("document", documentID)
		}
		return file.Detach(tx, fleetID, document.FileID, service.Now())
	})
	if err == nil {
		service.Realtime.PublishChange(ctx, document.getAudience(), "Documents")
	}
	return err
}
