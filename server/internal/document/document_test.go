package document_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func sendDocument(manager testutil.Client, fileID uuid.UUID, driverID *uuid.UUID) testutil.Response {
	return manager.Call(http.MethodPost, "/documents", contract.DocumentRequest{Title: "Insurance card", FileID: fileID, DriverID: driverID})
}

func createDocument(manager testutil.Client, driverID *uuid.UUID) contract.FleetDocument {
	return testutil.Decode[contract.FleetDocument](sendDocument(manager, manager.CreateFile(testutil.PDFContent), driverID))
}

func listAssignedDocuments(driver testutil.Client) []contract.FleetDocument {
	return testutil.Decode[[]contract.FleetDocument](driver.Call(http.MethodGet, "/me/documents", nil))
}

func TestFleetDocumentReachesADriverWhoJoinsLater(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	document := createDocument(manager, nil)

	driver := manager.CreateDriver()

	assert.Equal(t, []contract.FleetDocument{document}, listAssignedDocuments(driver))
	assert.Equal(t, testutil.PDFContent, driver.DownloadFile(document.FileID).Body)
}

func TestDriversDocumentIsHiddenFromOtherDrivers(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver, otherDriver := manager.CreateDriver(), manager.CreateDriver()

	document := createDocument(manager, &driver.User.ID)

	assert.Len(t, listAssignedDocuments(driver), 1)
	assert.Empty(t, listAssignedDocuments(otherDriver))
	assert.Equal(t, http.StatusNotFound, otherDriver.DownloadFile(document.FileID).Status)
}

func TestManagersListNamesTheDriver(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	createDocument(manager, new(manager.CreateDriver().User.ID))

	page := testutil.Decode[contract.DocumentPage](manager.Call(http.MethodGet, "/documents", nil))

	assert.Equal(t, new("Maya Reyes"), page.Items[0].DriverName)
}

func TestDeletedDocumentCannotBeListedOrDownloaded(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver, document := manager.CreateDriver(), createDocument(manager, nil)

	manager.Call(http.MethodDelete, "/documents/"+document.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listAssignedDocuments(driver))
	assert.Equal(t, http.StatusNotFound, driver.DownloadFile(document.FileID).Status)
}

func TestVideoIsNotADocument(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := sendDocument(manager, manager.CreateFile(testutil.MP4Content), nil)

	assert.Equal(t, "fileId", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}

func TestDocumentRefusesAnotherFleetsFileOrDriver(t *testing.T) {
	server := testutil.NewServer(t)
	manager, otherManager := server.CreateManager(), server.CreateManager()

	assert.Equal(t, http.StatusNotFound, sendDocument(manager, otherManager.CreateFile(testutil.PDFContent), nil).Status)
	assert.Equal(t, http.StatusNotFound, sendDocument(manager, manager.CreateFile(testutil.PDFContent), new(otherManager.CreateDriver().User.ID)).Status)
}

func createMaximumDocuments(manager testutil.Client) {
	for range 200 {
		createDocument(manager, nil)
	}
}

func TestDocumentAboveTheFleetLimitIsRefused(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	createMaximumDocuments(manager)

	response := sendDocument(manager, manager.CreateFile(testutil.PDFContent), nil)

	assert.Equal(t, "too_many_documents", response.RequireError(http.StatusConflict).Code)
}

func TestDriverListsTheirOwnDocumentBesideAFullFleetList(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	createMaximumDocuments(manager)
	driver := manager.CreateDriver()

	createDocument(manager, &driver.User.ID)

	assert.Len(t, listAssignedDocuments(driver), 201)
}

func TestManagersPagesContainEveryDocumentOnce(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	createMaximumDocuments(manager)

	page := testutil.Decode[contract.DocumentPage](manager.Call(http.MethodGet, "/documents", nil))
	documents := page.Items
	for page.NextCursor != nil {
		page = testutil.Decode[contract.DocumentPage](manager.Call(http.MethodGet, "/documents?cursor="+url.QueryEscape(*page.NextCursor), nil))
		documents = append(documents, page.Items...)
	}

	assert.Len(t, documents, 200)
	assert.Empty(t, lo.FindDuplicatesBy(documents, func(document contract.FleetDocument) uuid.UUID { return document.ID }))
}
