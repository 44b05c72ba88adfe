package retention_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

// retentionPeriod is six calendar months from testutil.StartTime.
const retentionPeriod = 183 * 24 * time.Hour

// legalTables may refer to a user until the retention period ends.
var legalTables = []string{
	"users", "sync_states", "duty_events", "logbook_records", "log_days", "daily_distances", "dvirs", "defects", "files", "file_attachments",
}

func requestDeletion(client testutil.Client) testutil.Response {
	return client.Call(http.MethodPost, "/me/deletion", contract.DeletionRequest{Password: testutil.Password})
}

func TestTheFixtureCoversEveryTableThatRefersToUsers(t *testing.T) {
	fleet := createFixture(t)
	var referringTables []string

	require.NoError(t, fleet.DB.Raw("SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass").Scan(&referringTables).Error)

	assert.Empty(t, lo.Without(referringTables, findTables(t, fleet.Server, fleet.driver.User.ID.String())...))
}

func TestPersonalDataIsDeletedAtOnce(t *testing.T) {
	fleet := createFixture(t)

	requestDeletion(fleet.driver).RequireSuccess()

	assert.ElementsMatch(t, legalTables, findTables(t, fleet.Server, fleet.driver.User.ID.String()))
	assert.Equal(t, []string{"users"}, findTables(t, fleet.Server, driverName))
	assert.Equal(t, []string{"outgoing_emails"}, findTables(t, fleet.Server, fleet.driver.User.Email))
	assert.Empty(t, findTables(t, fleet.Server, personalText))
	assert.Zero(t, countFiles(t, fleet.Server, personalText))
}

func TestLegalRecordsAreAllThereADayBeforeThePurge(t *testing.T) {
	fleet := createFixture(t)
	requestDeletion(fleet.driver).RequireSuccess()
	fleet.AdvanceClock(retentionPeriod - 24*time.Hour)

	fleet.RunJobs()

	assert.ElementsMatch(t, legalTables, findTables(t, fleet.Server, fleet.driver.User.ID.String()))
	assert.Equal(t, []string{"users"}, findTables(t, fleet.Server, licenceNumber))
	assert.Equal(t, 3, countFiles(t, fleet.Server, legalText))
	var kinds []string
	require.NoError(t, fleet.DB.Table("logbook_records").Pluck("kind", &kinds).Error)
	assert.ElementsMatch(t, []string{"dvir", "distance", "logDayDetails", "dutyNote", "certification"}, kinds)
}

func TestNothingIsLeftAfterSixMonths(t *testing.T) {
	fleet := createFixture(t)
	requestDeletion(fleet.driver).RequireSuccess()
	fleet.AdvanceClock(retentionPeriod)

	fleet.RunJobs()

	for _, text := range []string{fleet.driver.User.ID.String(), fleet.driver.User.Email, driverName, licenceNumber, personalText, legalText} {
		assert.Empty(t, findTables(t, fleet.Server, text), text)
	}
	assert.Zero(t, countFiles(t, fleet.Server, ""))
}

func TestAnOpenDefectOutlivesThePurge(t *testing.T) {
	fleet := createFixture(t)
	requestDeletion(fleet.driver).RequireSuccess()
	fleet.AdvanceClock(retentionPeriod)

	fleet.RunJobs()

	assert.Contains(t, findTables(t, fleet.Server, fleet.openDefectID.String()), "defects")
}

func TestAnActiveDriversRecordsDoNotExpire(t *testing.T) {
	fleet := createFixture(t)
	requestDeletion(fleet.manager.CreateDriver()).RequireSuccess()
	fleet.AdvanceClock(2 * retentionPeriod)

	fleet.RunJobs()

	assert.Subset(t, findTables(t, fleet.Server, fleet.driver.User.ID.String()), append([]string{"messages", "tasks", "kudos"}, legalTables...))
}

func TestTheJobDeletesAMessageThatAnotherPhoneUploadsLate(t *testing.T) {
	driver := testutil.NewServer(t).CreateManager().CreateDriver()
	message := driver.BuildItem("message", object{"driverId": driver.User.ID, "text": personalText})
	driver.Server.AdvanceClock(time.Hour)
	requestDeletion(driver).RequireSuccess()
	driver.RequireSync(message)

	driver.Server.RunJobs()

	assert.Empty(t, findTables(t, driver.Server, personalText))
}

func TestAManagersMessagesAreDeletedAtOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	manager.UpdateMembership(manager.CreateDriver().User, contract.MembershipRequest{Role: new(contract.RoleManager)}).RequireSuccess()
	manager.RequireSync(manager.BuildItem("message", object{"driverId": driver.User.ID, "text": personalText, "photoId": createMarkedFile(manager, personalText)}))

	requestDeletion(manager).RequireSuccess()

	assert.Empty(t, findTables(t, manager.Server, personalText))
	assert.Zero(t, countFiles(t, manager.Server, personalText))
}

func TestTheFleetsDetailsAreClearedWithItsLastUser(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	requestDeletion(manager).RequireSuccess()
	manager.Server.AdvanceClock(retentionPeriod)

	manager.Server.RunJobs()

	assert.Empty(t, findTables(t, manager.Server, manager.Fleet.OfficeAddress))
}
