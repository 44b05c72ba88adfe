// Package storage keeps file contents on disk or in S3.
package storage

import (
	"context"
	"errors"
	"io"

	"dutyline/server/internal/config"
)

// Store holds file contents by key. A key is a slash-separated path that the server chose.
type Store interface {
	// Put stores content. A reader never sees a part of it.
	Put(ctx context.Context, key string, content io.ReadSeeker) error
	// OpenRange returns length bytes that start at offset. ctx must stay valid until the reader is closed.
	OpenRange(ctx context.Context, key string, offset, length int64) (io.ReadCloser, error)
	// Delete removes the content. A missing key is not an error.
	Delete(ctx context.Context, key string) error
}

// New returns the store that settings select.
func New(settings config.Storage) (Store, error) {
	if settings.S3.Bucket == "" {
		return diskStore{settings.Directory}, nil
	}
	if settings.S3.AccessKeyID == "" || settings.S3.SecretAccessKey == "" {
		return nil, errors.New("S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set with S3_BUCKET")
	}
	return newS3Store(settings.S3), nil
}
