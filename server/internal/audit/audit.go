// Package audit exports records for an audit.
package audit

import (
	"dutyline/server/internal/platform"
)

// Service implements the audit operations.
type Service struct {
	*platform.Dependencies
}
