// Package document manages the files that a fleet assigns.
package document

import (
	"dutyline/server/internal/platform"
)

// Service implements the document operations.
type Service struct {
	*platform.Dependencies
}
