// Package apiclient calls the Fiber app in process. Tests and the demo fleet use it.
package apiclient

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"dutyline/server/internal/contract"
)

const requestTimeout = time.Minute

// Response is a response with its body read.
type Response struct {
	Request *http.Request
	Status  int
	Header  http.Header
	Body    []byte
}

// NewJSONRequest returns a request whose body, unless nil, is encoded as JSON.
func NewJSONRequest(method, path string, body any) (*http.Request, error) {
	if body == nil {
		return httptest.NewRequest(method, path, http.NoBody), nil
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, fmt.Errorf("encode body of %s %s: %w", method, path, err)
	}
	request := httptest.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	return request, nil
}

// Send passes request to app, with token as its bearer token unless that is empty.
func Send(app *fiber.App, token string, request *http.Request) (Response, error) {
	if token != "" {
		request.Header.Set(fiber.HeaderAuthorization, "Bearer "+token)
	}
	response, err := app.Test(request, fiber.TestConfig{Timeout: requestTimeout, FailOnTimeout: true})
	if err != nil {
		return Response{}, fmt.Errorf("%s %s: %w", request.Method, request.URL, err)
	}
	body, err := io.ReadAll(response.Body)
	return Response{request, response.StatusCode, response.Header, body}, errors.Join(err, response.Body.Close())
}

// SyncItem is a sync item with any payload.
type SyncItem struct {
	ID         uuid.UUID `json:"id"`
	Kind       string    `json:"kind"`
	UserID     uuid.UUID `json:"userId"`
	DeviceID   string    `json:"deviceId"`
	OccurredAt time.Time `json:"occurredAt"`
	Payload    any       `json:"payload"`
}

// BuildSyncItem returns an item with a new ID.
func BuildSyncItem(user contract.User, kind string, occurredAt time.Time, payload any) SyncItem {
	return SyncItem{uuid.Must(uuid.NewV7()), kind, user.ID, "device-1", occurredAt, payload}
}

// BuildSyncRequest returns the body of POST /sync.
func BuildSyncRequest(cursor int64, items ...SyncItem) map[string]any {
	return map[string]any{"cursor": cursor, "items": append([]SyncItem{}, items...)}
}
