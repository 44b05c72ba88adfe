package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

type diskStore struct {
	directory string
}

func (store diskStore) getPath(key string) string {
	return filepath.Join(store.directory, filepath.FromSlash(key))
}

func (store diskStore) Put(_ context.Context, key string, content io.ReadSeeker) error {
	path := store.getPath(key)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return fmt.Errorf("create directory for key %s: %w", key, err)
	}
	temporaryFile, err := os.CreateTemp(filepath.Dir(path), "upload-*")
	if err != nil {
		return fmt.Errorf("create file for key %s: %w", key, err)
	}
	_, err = io.Copy(temporaryFile, content)
	if err = errors.Join(err, temporaryFile.Sync(), temporaryFile.Close()); err != nil {
		return fmt.Errorf("write key %s: %w", key, errors.Join(err, os.Remove(temporaryFile.Name())))
	}
	return os.Rename(temporaryFile.Name(), path)
}

func (store diskStore) OpenRange(_ context.Context, key string, offset, length int64) (io.ReadCloser, error) {
	file, err := os.Open(store.getPath(key))
	if err != nil {
		return nil, fmt.Errorf("open key %s: %w", key, err)
	}
	return struct {
		io.Reader
		io.Closer
	}{io.NewSectionReader(file, offset, length), file}, nil
}

func (store diskStore) Delete(_ context.Context, key string) error {
	if err := os.Remove(store.getPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete key %s: %w", key, err)
	}
	return nil
}
