package file_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/file"
	"dutyline/server/internal/testutil"
)

func attachAs(t *testing.T, author testutil.Client, fileID uuid.UUID, attachment file.Attachment) {
	attachment.FleetID, attachment.AttachedBy, attachment.FileIDs = author.Fleet.ID, author.User.ID, []uuid.UUID{fileID}
	require.NoError(t, file.Attach(author.Server.DB, attachment))
}

func deleteUserFiles(t *testing.T, user testutil.Client, includeLegalRecords bool) {
	service := file.Service{Dependencies: user.Server.Dependencies}
	require.NoError(t, service.DeleteForUser(t.Context(), user.User.ID, includeLegalRecords))
}

func listStoredContents(t *testing.T, server *testutil.Server) []string {
	paths, err := filepath.Glob(filepath.Join(server.Config.Storage.Directory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func TestDriversUploadIsReadableOnlyByThemAndManagers(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()

	fileID := driver.CreateFile(testutil.PNGContent)

	assert.Equal(t, http.StatusOK, driver.DownloadFile(fileID).Status)
	assert.Equal(t, http.StatusOK, manager.DownloadFile(fileID).Status)
	assert.Equal(t, http.StatusNotFound, manager.CreateDriver().DownloadFile(fileID).Status)
}

func TestAttachmentBeforeTheUploadLetsOnlyItsDriverRead(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver, fileID := manager.CreateDriver(), uuid.New()

	attachAs(t, manager, fileID, file.Attachment{DriverID: &driver.User.ID})
	manager.UploadFile(fileID, testutil.PNGContent).RequireSuccess()

	assert.Equal(t, http.StatusOK, driver.DownloadFile(fileID).Status)
	assert.Equal(t, http.StatusNotFound, manager.CreateDriver().DownloadFile(fileID).Status)
}

func TestDriverCannotGainAccessByAttachingAnotherUsersFile(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver, fileID := manager.CreateDriver(), manager.CreateDriver().CreateFile(testutil.PNGContent)

	attachAs(t, driver, fileID, file.Attachment{DriverID: &driver.User.ID, IsFleetWide: true})

	assert.Equal(t, http.StatusNotFound, driver.DownloadFile(fileID).Status)
}

func TestCleanupDeletesOnlyUnattachedFilesAfterThirtyDays(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	manager.CreateFile(testutil.PNGContent)
	attachAs(t, manager, manager.CreateFile(testutil.PNGContent), file.Attachment{IsFleetWide: true})
	server.RunJobs()
	require.Len(t, listStoredContents(t, server), 2)

	server.AdvanceClock(31 * 24 * time.Hour)
	server.RunJobs()

	assert.Len(t, listStoredContents(t, server), 1)
}

func TestDeletionKeepsLegalRecordsUntilTheyAreIncluded(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	signatureID := driver.CreateFile(testutil.PNGContent)
	attachAs(t, driver, signatureID, file.Attachment{DriverID: &driver.User.ID, IsLegalRecord: true})

	deleteUserFiles(t, driver, false)
	assert.Equal(t, http.StatusOK, manager.DownloadFile(signatureID).Status)

	deleteUserFiles(t, driver, true)
	assert.Equal(t, http.StatusNotFound, manager.DownloadFile(signatureID).Status)
}

func TestDeletionRemovesUploadsAndFilesAboutTheDriver(t *testing.T) {
	server := testutil.NewServer(t)
	manager := server.CreateManager()
	driver := manager.CreateDriver()
	driver.CreateFile(testutil.PNGContent)
	attachAs(t, driver, driver.CreateFile(testutil.PNGContent), file.Attachment{DriverID: &driver.User.ID})
	attachAs(t, manager, manager.CreateFile(testutil.MP4Content), file.Attachment{DriverID: &driver.User.ID})

	deleteUserFiles(t, driver, false)

	assert.Empty(t, listStoredContents(t, server))
}

func TestDeletionOfAManagerKeepsTheFleetsFiles(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	fileID := manager.CreateFile(testutil.PDFContent)
	attachAs(t, manager, fileID, file.Attachment{IsFleetWide: true})

	deleteUserFiles(t, manager, true)

	assert.Equal(t, http.StatusOK, manager.CreateDriver().DownloadFile(fileID).Status)
}
