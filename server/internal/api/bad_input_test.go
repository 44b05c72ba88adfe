package api_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/schema"
	"dutyline/server/internal/testutil"
)

func (target operation) getCaller(fleet fleetFixture) testutil.Client {
	if len(*target.Security) == 0 {
		return fleet.manager.Server.NewAnonymousClient()
	}
	return fleet.getClient(target.getRoles()[0])
}

func (target operation) getBodySchema() *openapi3.Schema {
	if target.RequestBody == nil || target.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return target.RequestBody.Value.Content.Get("application/json").Schema.Value
}

func TestBadBodyNamesItsFieldAndNeverFailsTheServer(t *testing.T) {
	server := testutil.NewServer(t)
	for _, target := range listOperations(t) {
		bodySchema := target.getBodySchema()
		if bodySchema == nil || target.path == "/sync" {
			continue
		}
		fleet := createFleetFixture(server)
		path := target.buildURL(t, fleet)
		sample := buildSample(bodySchema, "", fleet)
		require.NoError(t, bodySchema.VisitJSON(sample), target.OperationID)

		for _, bad := range listMutations(bodySchema, sample, "body") {
			response := target.getCaller(fleet).Call(target.method, path, bad.value)

			description := fmt.Sprintf("%s with a bad %s: %.200s", target.OperationID, bad.field, response.Body)
			assert.Less(t, response.Status, http.StatusInternalServerError, description)
			if bodySchema.VisitJSON(bad.value) != nil && response.Status == http.StatusBadRequest {
				assert.Contains(t, response.RequireError(http.StatusBadRequest).FieldErrors[0].Field, bad.field, description)
			} else if bodySchema.VisitJSON(bad.value) != nil {
				assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, description)
			}
		}
	}
}

func TestBadQueryParameterNeverFailsTheServer(t *testing.T) {
	fleet := createFleetFixture(testutil.NewServer(t))
	for _, target := range listOperations(t) {
		for _, reference := range target.Parameters {
			parameter := reference.Value
			if parameter.In != openapi3.ParameterInQuery {
				continue
			}
			address, err := url.Parse(target.buildURL(t, fleet))
			require.NoError(t, err)
			query := address.Query()

			for _, value := range append(listBadValues(parameter.Schema.Value), "\xff") {
				query.Set(parameter.Name, fmt.Sprintf("%.500s", fmt.Sprint(value)))
				response := target.getCaller(fleet).Call(target.method, address.Path+"?"+query.Encode(), target.getExampleBody())

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s=%.20q", target.OperationID, parameter.Name, value)
			}
		}
	}
}

func TestBadSyncItemIsAnsweredAndNeverFailsTheBatch(t *testing.T) {
	document, err := schema.GetDocument()
	require.NoError(t, err)
	fleet := createFleetFixture(testutil.NewServer(t))
	for _, member := range document.Components.Schemas["SyncItem"].Value.OneOf {
		kind, payloadSchema := member.Value.Properties["kind"].Value.Enum[0].(string), member.Value.Properties["payload"].Value
		sample := buildSample(payloadSchema, "", fleet)

		for _, bad := range append(listMutations(payloadSchema, sample, "payload"), mutation{value: sample}) {
			result := fleet.driver.Sync(fleet.driver.BuildItem(kind, bad.value)).Results[0]

			if payloadSchema.VisitJSON(bad.value) != nil {
				require.Equal(t, contract.SyncOutcomeRejected, result.Outcome, "%s with a bad %s", kind, bad.field)
				assert.Contains(t, result.Error.FieldErrors[0].Field, bad.field, kind)
			}
		}
	}
}

func TestMalformedPathIDIsABadRequest(t *testing.T) {
	manager := testutil.NewServer(t).CreateManager()

	response := manager.Call(http.MethodPatch, "/users/"+uuid.NewString()[:8], contract.MembershipRequest{})

	assert.Equal(t, "userId", response.RequireError(http.StatusBadRequest).FieldErrors[0].Field)
}
