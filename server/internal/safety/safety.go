// Package safety manages safety events, scores and coaching.
package safety

import (
	"dutyline/server/internal/platform"
)

// Service implements the safety operations.
type Service struct {
	*platform.Dependencies
}
