package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func init() {
	recordFactories["safetyEventId"] = func(fleet fleetFixture) uuid.UUID {
		return fleet.manager.CreateSafetyEvent(fleet.driver.BuildSafetyEventRequest(0)).ID
	}
	recordFactories["coachingTaskId"] = func(fleet fleetFixture) uuid.UUID {
		return testutil.Decode[contract.CoachingTask](fleet.manager.Call(http.MethodPost, "/coaching-tasks", contract.CoachingTaskRequest{
			ID: uuid.New(), DriverID: fleet.driver.User.ID, Note: "Leave more room.", DueDate: "2026-06-12",
		})).ID
	}
	recordFactories["kudosId"] = func(fleet fleetFixture) uuid.UUID {
		return testutil.Decode[contract.Kudos](fleet.manager.Call(http.MethodPost, "/kudos", contract.KudosRequest{
			ID: uuid.New(), DriverID: fleet.driver.User.ID, Text: "Smooth run.",
		})).ID
	}
}
