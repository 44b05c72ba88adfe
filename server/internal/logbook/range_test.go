package logbook_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/logbook"
)

func TestRangeIncludesTheStatusChangesOnEitherSide(t *testing.T) {
	driver := createDriver(t)
	before := driver.BuildStatusChange(contract.DutyStatusON, -8*time.Hour)
	inside := driver.BuildStatusChange(contract.DutyStatusD, -5*time.Hour)
	after := driver.BuildStatusChange(contract.DutyStatusON, -2*time.Hour)
	driver.RequireSync(driver.BuildStatusChange(contract.DutyStatusOFF, -9*time.Hour), before, inside, after,
		driver.BuildStatusChange(contract.DutyStatusOFF, -time.Hour))
	now := driver.Server.Now()

	items, err := logbook.LoadItemsInRange(driver.Server.DB, driver.User.ID, now.Add(-6*time.Hour), now.Add(-4*time.Hour))

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{before.ID, inside.ID, after.ID}, lo.Map(items, func(item datasync.Item, _ int) uuid.UUID { return item.ID }))
}
