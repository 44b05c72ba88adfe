package api_test

import (
	"net/http"

	"github.com/google/uuid"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func init() {
	recordFactories["documentId"] = func(fleet fleetFixture) uuid.UUID {
		request := contract.DocumentRequest{Title: "Insurance card", FileID: fleet.manager.CreateFile(testutil.PDFContent)}
		return testutil.Decode[contract.FleetDocument](fleet.manager.Call(http.MethodPost, "/documents", request)).ID
	}
}
