package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func init() {
	recordFactories["moduleId"] = func(fleet fleetFixture) uuid.UUID {
		moduleID := testutil.Decode[[]contract.TrainingModuleSummary](fleet.manager.Call(http.MethodGet, "/training/modules", nil))[0].ID
		request := map[string]any{"driverIds": []uuid.UUID{fleet.driver.User.ID}}
		fleet.manager.Call(http.MethodPost, "/training/modules/"+moduleID.String()+"/assignments", request).RequireSuccess()
		return moduleID
	}
}
