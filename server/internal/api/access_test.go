package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/config"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/schema"
	"dutyline/server/internal/testutil"
)

// fleetFixture is a fleet whose records the path parameters refer to.
type fleetFixture struct {
	manager, driver testutil.Client
}

// recordFactories creates the record that each path parameter names. Each resource's test file adds its own.
var recordFactories = map[string]func(fleet fleetFixture) uuid.UUID{
	"userId":    func(fleet fleetFixture) uuid.UUID { return fleet.manager.CreateDriver().User.ID },
	"driverId":  func(fleet fleetFixture) uuid.UUID { return fleet.driver.User.ID },
	"vehicleId": func(fleet fleetFixture) uuid.UUID { return fleet.manager.CreateVehicle(uuid.NewString()[:8]).ID },
}

func createFleetFixture(server *testutil.Server) fleetFixture {
	manager := server.CreateManager()
	return fleetFixture{manager, manager.CreateDriver()}
}

func (fleet fleetFixture) getClient(role string) testutil.Client {
	if role == string(contract.RoleManager) {
		return fleet.manager
	}
	return fleet.driver
}

type operation struct {
	*openapi3.Operation
	method, path string
}

func listOperations(t *testing.T) []operation {
	document, err := schema.GetDocument()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			require.NotNil(t, definition.Security, "%s declares no security", definition.OperationID)
			operations = append(operations, operation{definition, method, path})
		}
	}
	return operations
}

func listProtectedOperations(t *testing.T) []operation {
	return slices.DeleteFunc(listOperations(t), func(candidate operation) bool { return len(*candidate.Security) == 0 })
}

func (target operation) getRoles() []string { return (*target.Security)[0]["bearerAuth"] }

// buildURL fills path parameters with new records of fleet, and query parameters with their examples.
func (target operation) buildURL(t *testing.T, fleet fleetFixture) string {
	path, query := target.path, url.Values{}
	for _, reference := range target.Parameters {
		switch parameter := reference.Value; {
		case parameter.Example != nil && parameter.In == openapi3.ParameterInQuery:
			query.Set(parameter.Name, fmt.Sprint(parameter.Example))
		case parameter.In == openapi3.ParameterInPath:
			require.Contains(t, recordFactories, parameter.Name)
			path = strings.Replace(path, "{"+parameter.Name+"}", recordFactories[parameter.Name](fleet).String(), 1)
		}
	}
	return path + "?" + query.Encode()
}

func (target operation) getExampleBody() any {
	if target.RequestBody == nil || target.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return target.RequestBody.Value.Content.Get("application/json").Example
}

func TestEveryOperationRefusesAMissingToken(t *testing.T) {
	server := testutil.NewServer(t)
	fleet := createFleetFixture(server)

	for _, target := range listProtectedOperations(t) {
		response := server.NewAnonymousClient().Call(target.method, target.buildURL(t, fleet), target.getExampleBody())

		assert.Equal(t, http.StatusUnauthorized, response.Status, target.OperationID)
	}
}

func TestEveryOperationRefusesAnUndeclaredRole(t *testing.T) {
	fleet := createFleetFixture(testutil.NewServer(t))

	for _, target := range listProtectedOperations(t) {
		for _, role := range []string{"driver", "manager"} {
			if !slices.Contains(target.getRoles(), role) {
				response := fleet.getClient(role).Call(target.method, target.buildURL(t, fleet), target.getExampleBody())

				assert.Equal(t, http.StatusForbidden, response.Status, "%s as %s", target.OperationID, role)
			}
		}
	}
}

func TestEveryOperationHidesAnotherFleetsRecord(t *testing.T) {
	server := testutil.NewServer(t)
	fleet, otherFleet := createFleetFixture(server), createFleetFixture(server)

	for _, target := range listProtectedOperations(t) {
		if !strings.Contains(target.path, "{") {
			continue
		}
		for _, role := range target.getRoles() {
			response := otherFleet.getClient(role).Call(target.method, target.buildURL(t, fleet), target.getExampleBody())

			assert.Equal(t, http.StatusNotFound, response.Status, "%s as %s: %s", target.OperationID, role, response.Body)
		}
	}
}

func TestEveryListOmitsAnotherFleetsRecords(t *testing.T) {
	server := testutil.NewServer(t)
	fleet, otherFleet := createFleetFixture(server), createFleetFixture(server)
	var recordIDs []uuid.UUID
	for _, createRecord := range recordFactories {
		recordIDs = append(recordIDs, createRecord(fleet))
	}

	for _, target := range listProtectedOperations(t) {
		if target.method != http.MethodGet || strings.Contains(target.path, "{") {
			continue
		}
		for _, role := range target.getRoles() {
			response := otherFleet.getClient(role).Call(target.method, target.buildURL(t, otherFleet), nil)

			for _, recordID := range recordIDs {
				assert.NotContains(t, string(response.Body), recordID.String(), "%s as %s", target.OperationID, role)
			}
		}
	}
}

func TestPathVariantsAreNotRoutes(t *testing.T) {
	client := testutil.NewServer(t).NewAnonymousClient()

	for _, path := range []string{"/VEHICLES", "/vehicles/"} {
		assert.Equal(t, http.StatusNotFound, client.Call(http.MethodGet, path, nil).Status, path)
	}
}

func TestSignInIsRateLimited(t *testing.T) {
	client := testutil.NewServer(t, func(settings *config.Config) { settings.AuthRateLimit = 1 }).NewAnonymousClient()
	credentials := contract.SignInRequest{Email: "maya@example.com", Password: "incorrect"}
	client.Call(http.MethodPost, "/auth/login", credentials)

	response := client.Call(http.MethodPost, "/auth/login", credentials)

	assert.Equal(t, "too_many_requests", response.RequireError(http.StatusTooManyRequests).Code)
}
