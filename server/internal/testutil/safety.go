package testutil

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// BuildSafetyEventRequest returns a speeding event of severity 2 for the driver, at the given offset from now.
func (client Client) BuildSafetyEventRequest(offset time.Duration) contract.SafetyEventRequest {
	return contract.SafetyEventRequest{
		ID: uuid.New(), DriverID: client.User.ID, Type: contract.SafetyEventTypeSpeeding, Severity: 2,
		OccurredAt: client.Server.Now().Add(offset),
	}
}

// CreateSafetyEvent logs an event as the manager.
func (client Client) CreateSafetyEvent(request contract.SafetyEventRequest) contract.SafetyEvent {
	return Decode[contract.SafetyEvent](client.Call(http.MethodPost, "/safety-events", request))
}

// VoidSafetyEvent voids an event as the manager.
func (client Client) VoidSafetyEvent(event contract.SafetyEvent) {
	client.Call(http.MethodPost, "/safety-events/"+event.ID.String()+"/void", nil).RequireSuccess()
}

// BuildDistance returns the driver's GPS total for the log day that is dayOffset days from today.
func (client Client) BuildDistance(dayOffset int, distanceKm float64) apiclient.SyncItem {
	location := lo.Must(auth.LoadLocation(client.Fleet.Timezone))
	date := hos.FormatLogDate(hos.GetDayStart(client.Server.Now(), location, dayOffset), location)
	return client.BuildItem("distance", contract.DailyDistance{Date: date, DistanceKm: distanceKm})
}
