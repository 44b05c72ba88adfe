package api_test

import "github.com/google/uuid"

func init() {
	recordFactories["dvirId"] = func(fleet fleetFixture) uuid.UUID {
		return fleet.driver.SubmitDvir(recordFactories["vehicleId"](fleet), nil)
	}
	recordFactories["defectId"] = func(fleet fleetFixture) uuid.UUID {
		return fleet.driver.ReportDefect(recordFactories["vehicleId"](fleet), true)
	}
}
