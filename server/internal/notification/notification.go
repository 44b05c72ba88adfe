// Package notification stores each user's inbox and pushes new entries.
package notification

import (
	"dutyline/server/internal/platform"
)

// Service implements the notification operations.
type Service struct {
	*platform.Dependencies
}
