package file

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
)

const (
	// MaximumSizeBytes is the size limit of a video, the largest type.
	MaximumSizeBytes     = 100 << 20
	maximumDocumentBytes = 25 << 20
	storeTimeout         = 2 * time.Minute
)

var sizeLimitsByMimeType = map[string]int{
	"image/jpeg":      maximumDocumentBytes,
	"image/png":       maximumDocumentBytes,
	"image/webp":      maximumDocumentBytes,
	"application/pdf": maximumDocumentBytes,
	"video/mp4":       MaximumSizeBytes,
	"video/quicktime": MaximumSizeBytes,
}

// Upload stores the part named "file" under fileID. A repeated upload returns the first one.
func (service Service) Upload(ctx context.Context, caller auth.Principal, fileID uuid.UUID, form *multipart.Reader) (contract.StoredFile, error) {
	content, err := readFilePart(form)
	if err != nil {
		return contract.StoredFile{}, err
	}
	mimeType, err := detectAllowedType(content)
	if err != nil {
		return contract.StoredFile{}, err
	}
	// Writing a video to S3 can outlast the deadline of an ordinary request.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storeTimeout)
	defer cancel()
	now := service.Now()
	file := File{
		ID: fileID, FleetID: caller.FleetID, UploadedBy: &caller.UserID, MimeType: mimeType, SizeBytes: int64(len(content)),
		// Each request writes its own key, so that a second upload of fileID cannot replace the content.
		StorageKey: fmt.Sprintf("%s/%s", caller.FleetID, uuid.New()),
		CleanupAt:  new(now.Add(unattachedRetention)), CreatedAt: now,
	}
	if err := service.Storage.Put(ctx, file.StorageKey, bytes.NewReader(content)); err != nil {
		return contract.StoredFile{}, err
	}
	err = service.DB.WithContext(ctx).Create(&file).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		if err := service.Storage.Delete(ctx, file.StorageKey); err != nil {
			return contract.StoredFile{}, err
		}
		return service.loadEarlierUpload(ctx, caller, fileID)
	}
	return file.toContract(), err
}

func (service Service) loadEarlierUpload(ctx context.Context, caller auth.Principal, fileID uuid.UUID) (contract.StoredFile, error) {
	var file File
	err := service.DB.WithContext(ctx).Take(&file, "id = ? AND uploaded_by = ?", fileID, caller.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return contract.StoredFile{}, apperror.New(http.StatusConflict, "file_id_taken", "fileId %s belongs to another user", fileID)
	}
	return file.toContract(), err
}

func readFilePart(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidField("file", "required", `the body must be multipart/form-data whose first part is named "file"`)
	}
	content, err := io.ReadAll(part)
	if err != nil {
		return nil, apperror.NewInvalidField("file", "required", `part "file" is incomplete: %v`, err)
	}
	return content, nil
}

// detectAllowedType reads the type from content, because a client can declare any type.
func detectAllowedType(content []byte) (string, error) {
	mimeType := mimetype.Detect(content).String()
	sizeLimit, isAllowed := sizeLimitsByMimeType[mimeType]
	if !isAllowed {
		return "", apperror.New(http.StatusUnsupportedMediaType, "unsupported_file_type",
			"file has type %s; expected JPEG, PNG, WebP, PDF, MP4 or QuickTime", mimeType)
	}
	if len(content) > sizeLimit {
		return "", apperror.New(http.StatusRequestEntityTooLarge, "file_too_large",
			"file has %d bytes; the limit for %s is %d", len(content), mimeType, sizeLimit)
	}
	return mimeType, nil
}
