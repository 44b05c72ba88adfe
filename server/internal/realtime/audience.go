package realtime

import "github.com/google/uuid"

// Audience selects the users who receive an event: the members of any of its topics.
type Audience []string

// ToUsers selects users by ID.
func ToUsers(userIDs ...uuid.UUID) Audience {
	audience := make(Audience, len(userIDs))
	for index, userID := range userIDs {
		audience[index] = "user:" + userID.String()
	}
	return audience
}

// ToManagers selects a fleet's managers.
func ToManagers(fleetID uuid.UUID) Audience { return Audience{"managers:" + fleetID.String()} }

// ToManagersAnd selects a fleet's managers and the given drivers.
func ToManagersAnd(fleetID uuid.UUID, driverIDs ...uuid.UUID) Audience {
	return append(ToManagers(fleetID), ToUsers(driverIDs...)...)
}

// ToFleet selects everyone in a fleet.
func ToFleet(fleetID uuid.UUID) Audience { return Audience{"fleet:" + fleetID.String()} }
