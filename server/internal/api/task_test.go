package api_test

import (
	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

func init() {
	tile := contract.FormTile{ID: "seal", Kind: contract.FormTileKindScan, Label: "Scan the seal", Required: true}
	recordFactories["formId"] = func(fleet fleetFixture) uuid.UUID { return fleet.manager.CreateForm(tile).ID }
	recordFactories["taskId"] = func(fleet fleetFixture) uuid.UUID {
		return fleet.manager.AssignForm(fleet.manager.CreateForm(tile), fleet.driver.User).ID
	}
}
