package testutil

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
)

// These begin with the signatures from which the server detects each type.
var (
	PNGContent = []byte("\x89PNG\r\n\x1a\nimage content")
	PDFContent = []byte("%PDF-1.4\ndocument content")
	MP4Content = []byte("\x00\x00\x00\x18ftypisom\x00\x00\x02\x00isomiso2video content")
)

// UploadFile sends content under fileID.
func (client Client) UploadFile(fileID uuid.UUID, content []byte) Response {
	request, err := apiclient.NewUploadRequest(fileID, content)
	require.NoError(client.Server.t, err)
	return client.Send(request)
}

// CreateFile uploads content and returns its new ID.
func (client Client) CreateFile(content []byte) uuid.UUID {
	fileID := uuid.New()
	client.UploadFile(fileID, content).RequireSuccess()
	return fileID
}

// DownloadFile requests the whole content of fileID.
func (client Client) DownloadFile(fileID uuid.UUID) Response {
	return client.Call(http.MethodGet, "/files/"+fileID.String(), nil)
}
