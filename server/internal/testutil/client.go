package testutil

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/schema"
)

var getRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := schema.GetDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Client calls the API as one user, and checks each JSON response against openapi.yaml.
type Client struct {
	contract.Session
	Server *Server
}

// Response is an API response that a test can decode.
type Response struct {
	apiclient.Response
	t testing.TB
}

// NewAnonymousClient returns a client without a token.
func (server *Server) NewAnonymousClient() Client { return Client{Server: server} }

// Call sends a request whose body, unless nil, is encoded as JSON.
func (client Client) Call(method, path string, body any) Response {
	client.Server.t.Helper()
	request, err := apiclient.NewJSONRequest(method, path, body)
	require.NoError(client.Server.t, err)
	return client.Send(request)
}

// Send sends a prepared request.
func (client Client) Send(request *http.Request) Response {
	t := client.Server.t
	t.Helper()
	response, err := apiclient.Send(client.Server.HTTP, client.Token, request)
	require.NoError(t, err)

	router, err := getRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	if err == nil && strings.HasPrefix(response.Header.Get("Content-Type"), "application/json") {
		require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
			Status:                 response.Status,
			Header:                 response.Header,
			Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		}))
	}
	return Response{response, t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (response Response) RequireSuccess() {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "response body: %s", response.Body)
}

// RequireError fails the test unless the response has expectedStatus, and returns its error body.
func (response Response) RequireError(expectedStatus int) contract.ErrorBody {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "response body: %s", response.Body)
	var body contract.ErrorBody
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// Decode returns the body of a successful response.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
