// Package storage keeps file contents on disk or in S3.
package storage

import "dutyline/server/internal/config"

// Store holds file contents by key.
type Store interface{} // UNIMPLEMENTED

// New returns the store that settings select.
func New(settings config.Storage) (Store, error) { return struct{}{}, nil }
