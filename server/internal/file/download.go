package file

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"

	"dutyline/server/internal/auth"
)

const downloadTimeout = 30 * time.Minute

// LoadReadable returns a file that caller may read. Any other file is a 404.
func (service Service) LoadReadable(ctx context.Context, caller auth.Principal, fileID uuid.UUID) (File, error) {
	query := service.DB.WithContext(ctx)
	if !caller.IsManager() {
		query = query.Where(`uploaded_by = ? OR EXISTS (
			SELECT FROM file_attachments WHERE `+isEffectiveAttachment+` AND (is_fleet_wide OR driver_id = ?))`,
			caller.UserID, caller.UserID)
	}
	return LoadInFleet(query, caller.FleetID, fileID)
}

// OpenRange returns a stream of file's content. It outlives ctx, because a response is written after its handler returns.
func (service Service) OpenRange(ctx context.Context, file File, offset, length int64) (io.ReadCloser, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), downloadTimeout)
	content, err := service.Storage.OpenRange(ctx, file.StorageKey, offset, length)
	if err != nil {
		cancel()
		return nil, err
	}
	return cancelingReader{content, cancel}, nil
}

// cancelingReader releases its stream's context when it is closed.
type cancelingReader struct {
	io.ReadCloser
	cancel context.CancelFunc
}

func (reader cancelingReader) Close() error {
	defer reader.cancel()
	return reader.ReadCloser.Close()
}
