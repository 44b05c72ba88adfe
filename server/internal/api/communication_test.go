package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func init() {
	recordFactories["sosId"] = raiseSosFlag
	recordFactories["notificationId"] = func(fleet fleetFixture) uuid.UUID {
		raiseSosFlag(fleet)
		return testutil.Decode[contract.InboxPage](fleet.manager.Call(http.MethodGet, "/notifications", nil)).Items[0].ID
	}
}

func raiseSosFlag(fleet fleetFixture) uuid.UUID {
	item := fleet.driver.BuildItem("sosFlag", contract.SosFlagPayload{})
	fleet.driver.RequireSync(item)
	return item.ID
}
