// Package overview derives a manager's view of the fleet.
package overview

import (
	"dutyline/server/internal/platform"
)

// Service implements the overview operations.
type Service struct {
	*platform.Dependencies
}
