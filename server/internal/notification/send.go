package notification

import (
	"context"

	"github.com/google/uuid"
)

// Text is a sentence in each of the app's languages.
type Text struct{ En, Es string }

// Notice is an inbox entry. Pressing it opens Screen, a route name of the app, with Params.
type Notice struct {
	// Category is one of: message, sos, work, safety, reward, fleet.
	Category    string
	Title, Body Text
	Screen      string
	Params      map[string]string
}

// SendToUsers stores and pushes notice. Call it after commit; a failure is logged.
func (service Service) SendToUsers(ctx context.Context, notice Notice, userIDs ...uuid.UUID) {} // UNIMPLEMENTED

// SendToManagers is SendToUsers for the active managers of a fleet.
func (service Service) SendToManagers(ctx context.Context, notice Notice, fleetID uuid.UUID) {}
