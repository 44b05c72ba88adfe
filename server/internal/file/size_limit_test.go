package file_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/file"
	"dutyline/server/internal/testutil"
)

// sendUploadHeaders announces a body of contentLength bytes without sending it, and returns the response's status.
func sendUploadHeaders(t *testing.T, server *testutil.Server, token string, contentLength int) int {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.HTTP.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { _, _ = connection.Close(), listener.Close() })

	_, err = fmt.Fprintf(connection, "POST /files?fileId=%s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=part\r\nContent-Length: %d\r\n\r\n", uuid.New(), token, contentLength)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

func TestUploadRefusesAVideoOneByteAboveItsLimit(t *testing.T) {
	content := padContent(testutil.MP4Content, file.MaximumSizeBytes+1-len(testutil.MP4Content))

	response := testutil.NewServer(t).CreateManager().UploadFile(uuid.New(), content)

	assert.Equal(t, "file_too_large", response.RequireError(http.StatusRequestEntityTooLarge).Code)
}

func TestUploadFarAboveTheLimitIsRefusedBeforeItIsRead(t *testing.T) {
	server := testutil.NewServer(t)

	status := sendUploadHeaders(t, server, server.CreateManager().Token, 101<<20)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}

func TestLargeUploadWithoutAValidTokenIsRefusedBeforeItIsRead(t *testing.T) {
	status := sendUploadHeaders(t, testutil.NewServer(t), "expired", 50<<20)

	assert.Equal(t, http.StatusRequestEntityTooLarge, status)
}
