package testutil

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

// SubmitDvir syncs a pre-trip report with defects, and returns its ID.
func (client Client) SubmitDvir(vehicleID uuid.UUID, defects map[contract.DvirItemCode]contract.DefectReport) uuid.UUID {
	item := client.BuildItem("dvir", apiclient.BuildDvirReport(vehicleID, defects))
	client.RequireSync(item)
	return item.ID
}

// ReportDefect syncs a pre-trip report with a brake defect, and returns the defect's ID.
func (client Client) ReportDefect(vehicleID uuid.UUID, isUnsafe bool) uuid.UUID {
	defect := apiclient.BuildDefectReport("Air leak at left rear chamber", isUnsafe)
	client.SubmitDvir(vehicleID, map[contract.DvirItemCode]contract.DefectReport{contract.DvirItemCodeBrakes: defect})
	return defect.ID
}

// CreateForm adds a form with tiles to the manager's fleet.
func (client Client) CreateForm(tiles ...contract.FormTile) contract.Form {
	return Decode[contract.Form](client.Call(http.MethodPost, "/forms", contract.FormRequest{Name: "Delivery", Tiles: tiles}))
}

// AssignForm gives driver a task as the manager.
func (client Client) AssignForm(form contract.Form, driver contract.User) contract.Task {
	request := contract.TaskAssignmentRequest{FormID: form.ID, Title: "Deliver load 4471", DriverIds: []uuid.UUID{driver.ID}}
	return Decode[[]contract.Task](client.Call(http.MethodPost, "/tasks", request))[0]
}
