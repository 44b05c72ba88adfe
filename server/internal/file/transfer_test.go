package file_test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/testutil"
)

func padContent(content []byte, paddingBytes int) []byte {
	return slices.Concat(content, make([]byte, paddingBytes))
}

func downloadRange(client testutil.Client, fileID uuid.UUID, byteRange string) testutil.Response {
	request := httptest.NewRequest(http.MethodGet, "/files/"+fileID.String(), http.NoBody)
	request.Header.Set("Range", byteRange)
	return client.Send(request)
}

func TestDownloadReturnsTheContentAndItsDetectedType(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	for mimeType, content := range map[string][]byte{
		"image/png": testutil.PNGContent, "application/pdf": testutil.PDFContent, "video/mp4": testutil.MP4Content,
	} {
		response := manager.DownloadFile(manager.CreateFile(content))

		assert.Equal(t, content, response.Body)
		assert.Equal(t, mimeType, response.Header.Get("Content-Type"))
	}
}

func TestRepeatedUploadKeepsTheFirstContent(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	fileID := manager.CreateFile(testutil.PNGContent)

	manager.UploadFile(fileID, testutil.PDFContent).RequireSuccess()

	assert.Equal(t, testutil.PNGContent, manager.DownloadFile(fileID).Body)
}

func TestUploadRefusesAnotherUsersFileID(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := manager.CreateDriver().UploadFile(manager.CreateFile(testutil.PNGContent), testutil.PDFContent)

	assert.Equal(t, "file_id_taken", response.RequireError(http.StatusConflict).Code)
}

func TestUploadRefusesOtherTypes(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	for _, content := range []string{"", "<html><body>page</body></html>", `<svg xmlns="http://www.w3.org/2000/svg"/>`} {
		response := manager.UploadFile(uuid.New(), []byte(content))

		assert.Equal(t, "unsupported_file_type", response.RequireError(http.StatusUnsupportedMediaType).Code)
	}
}

func TestUploadRefusesABodyThatIsNotMultipart(t *testing.T) {
	response := testutil.NewServer(t).CreateManager().Call(http.MethodPost, "/files?fileId="+uuid.NewString(), map[string]string{})

	assert.Equal(t, "file", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}

func TestUploadRefusesAnImageAboveItsLimit(t *testing.T) {
	response := testutil.NewServer(t).CreateManager().UploadFile(uuid.New(), padContent(testutil.PNGContent, 25<<20))

	assert.Equal(t, "file_too_large", response.RequireError(http.StatusRequestEntityTooLarge).Code)
}

func TestVideoMayExceedTheImageLimit(t *testing.T) {
	content := padContent(testutil.MP4Content, 26<<20)

	response := testutil.NewServer(t).CreateManager().UploadFile(uuid.New(), content)

	assert.Equal(t, int64(len(content)), testutil.Decode[contract.StoredFile](response).SizeBytes)
}

func TestDeactivatedDriverCanStillUpload(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	driver := manager.CreateDriver()
	manager.UpdateMembership(driver.User, contract.MembershipRequest{Active: new(false)}).RequireSuccess()

	assert.Equal(t, http.StatusOK, driver.UploadFile(uuid.New(), testutil.PNGContent).Status)
}

func TestDownloadReturnsTheRequestedRange(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	fileID := manager.CreateFile([]byte("%PDF-1.4 abc"))

	for byteRange, expected := range map[string][2]string{
		"bytes=1-3": {"PDF", "bytes 1-3/12"}, "bytes=9-": {"abc", "bytes 9-11/12"},
		"bytes=-2": {"bc", "bytes 10-11/12"}, "bytes=11-99": {"c", "bytes 11-11/12"},
	} {
		response := downloadRange(manager, fileID, byteRange)

		assert.Equal(t, http.StatusPartialContent, response.Status, byteRange)
		assert.Equal(t, expected, [2]string{string(response.Body), response.Header.Get("Content-Range")}, byteRange)
	}
}

func TestDownloadRefusesARangeOutsideTheFile(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()
	fileID := manager.CreateFile(testutil.PDFContent)

	for _, byteRange := range []string{"bytes=900-", "bytes=5-2", "bytes=-0", "lines=1-2"} {
		assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, downloadRange(manager, fileID, byteRange).Status, byteRange)
	}
}
