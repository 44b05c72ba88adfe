package api_test

import (
	"github.com/google/uuid"

	"dutyline/server/internal/testutil"
)

func init() {
	recordFactories["fileId"] = func(fleet fleetFixture) uuid.UUID { return fleet.driver.CreateFile(testutil.PNGContent) }
}
