package testutil

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

// Password is the password of every user that these builders create.
const Password = "correct horse"

// BuildCreateFleetRequest returns a valid request with a new email address.
func BuildCreateFleetRequest() contract.CreateFleetRequest {
	return contract.CreateFleetRequest{
		FleetName: "Red Mesa Freight", Timezone: "America/Chicago", CycleRule: contract.CycleRuleUS708,
		OfficeAddress: "1 Depot Rd, Tulsa, OK", DisplayName: "Dana Cole", Email: uuid.NewString() + "@example.com",
		Password: Password, Locale: contract.LocaleEn,
	}
}

// BuildJoinFleetRequest returns a valid request with a new email address.
func BuildJoinFleetRequest(inviteCode string) contract.JoinFleetRequest {
	return contract.JoinFleetRequest{
		InviteCode: inviteCode, DisplayName: "Maya Reyes", Email: uuid.NewString() + "@example.com",
		Password: Password, Locale: contract.LocaleEn,
	}
}

// CreateManager creates a fleet and returns its manager.
func (server *Server) CreateManager() Client {
	response := server.NewAnonymousClient().Call(http.MethodPost, "/fleets", BuildCreateFleetRequest())
	return Client{Decode[contract.Session](response), server}
}

// GetInviteCode returns the invite code of the manager's fleet.
func (client Client) GetInviteCode() string {
	return Decode[contract.Invitation](client.Call(http.MethodGet, "/fleet/invite-code", nil)).InviteCode
}

// CreateDriver adds a driver to the manager's fleet.
func (client Client) CreateDriver() Client {
	response := client.Call(http.MethodPost, "/fleets/join", BuildJoinFleetRequest(client.GetInviteCode()))
	return Client{Decode[contract.Session](response), client.Server}
}

// CreateVehicle adds a vehicle to the manager's fleet.
func (client Client) CreateVehicle(unitNo string) contract.Vehicle {
	return Decode[contract.Vehicle](client.Call(http.MethodPost, "/vehicles", contract.VehicleRequest{UnitNo: unitNo, Plate: "OK 123"}))
}

// UpdateMembership changes user's membership as the manager.
func (client Client) UpdateMembership(user contract.User, request contract.MembershipRequest) Response {
	return client.Call(http.MethodPatch, "/users/"+user.ID.String(), request)
}

// BuildItem returns a sync item that occurs now.
func (client Client) BuildItem(kind string, payload any) apiclient.SyncItem {
	return apiclient.BuildSyncItem(client.User, kind, client.Server.Now(), payload)
}

// BuildStatusChange returns a duty event that started at the given offset from now.
func (client Client) BuildStatusChange(status contract.DutyStatus, offset time.Duration) apiclient.SyncItem {
	start := client.Server.Now().Add(offset)
	return apiclient.BuildSyncItem(client.User, "dutyEvent", start,
		contract.DutyEvent{Status: status, Start: start, Origin: contract.DutyOriginDriver})
}

// Sync uploads items with cursor 0.
func (client Client) Sync(items ...apiclient.SyncItem) contract.SyncResponse {
	client.Server.t.Helper()
	return Decode[contract.SyncResponse](client.Call(http.MethodPost, "/sync", apiclient.BuildSyncRequest(0, items...)))
}

// RequireSync uploads items and fails the test if one is rejected.
func (client Client) RequireSync(items ...apiclient.SyncItem) {
	client.Server.t.Helper()
	for _, result := range client.Sync(items...).Results {
		require.Nil(client.Server.t, result.Error)
	}
}
