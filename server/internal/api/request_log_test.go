package api_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/testutil"
)

func captureLog(server *testutil.Server) *bytes.Buffer {
	output := &bytes.Buffer{}
	server.Logger = slog.New(slog.NewJSONHandler(output, nil))
	return output
}

func TestRequestLogHasTheRequestIDAndTheErrorStatus(t *testing.T) {
	server := testutil.NewServer(t)
	output := captureLog(server)

	response := server.NewAnonymousClient().Call(http.MethodGet, "/vehicles", nil)

	var entry struct {
		RequestID string
		Status    int
	}
	require.NoError(t, json.Unmarshal(output.Bytes(), &entry))
	assert.NotEmpty(t, entry.RequestID)
	assert.Equal(t, response.Header.Get("X-Request-ID"), entry.RequestID)
	assert.Equal(t, http.StatusUnauthorized, entry.Status)
}

func TestRequestLogOmitsCredentials(t *testing.T) {
	server := testutil.NewServer(t)
	output := captureLog(server)

	manager := server.CreateManager()
	manager.Call(http.MethodGet, "/vehicles?code=query-value", nil)

	require.Contains(t, output.String(), "/vehicles")
	for _, secret := range []string{manager.Token, testutil.Password, "query-value"} {
		assert.NotContains(t, output.String(), secret)
	}
}
