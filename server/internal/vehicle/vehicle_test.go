package vehicle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func listVehicles(client testutil.Client) []contract.Vehicle {
	return testutil.Decode[[]contract.Vehicle](client.Call(http.MethodGet, "/vehicles", nil))
}

func TestVehiclesAreOrderedByUnitNumber(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	unit100, unit99 := manager.CreateVehicle("100"), manager.CreateVehicle("99")

	assert.Equal(t, []contract.Vehicle{unit99, unit100}, listVehicles(manager))
}

func TestUnitNumberIsUniqueInAnyCase(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	manager.CreateVehicle("T-88")

	response := manager.Call(http.MethodPost, "/vehicles", contract.VehicleRequest{UnitNo: " t-88 ", Plate: "OK 1"})

	assert.Equal(t, "unit_taken", response.RequireError(http.StatusConflict).Code)
}

func TestRetiredVehicleCanBeRestored(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	path := "/vehicles/" + manager.CreateVehicle("214").ID.String()
	manager.Call(http.MethodPut, path, contract.VehicleRequest{UnitNo: "214", Plate: "OK 1", Retired: true}).RequireSuccess()

	manager.Call(http.MethodPut, path, contract.VehicleRequest{UnitNo: "214", Plate: "OK 1", Retired: false}).RequireSuccess()

	assert.False(t, listVehicles(manager)[0].Retired)
}
