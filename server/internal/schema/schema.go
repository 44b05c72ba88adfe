// Package schema loads the OpenAPI document and reports values that do not match it.
package schema

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"dutyline/server"
	"dutyline/server/internal/apperror"
)

// withoutNULPattern excludes the one character that PostgreSQL cannot store in text.
const withoutNULPattern = `^[^\x00]*$`

// GetDocument returns the parsed API contract, which callers must not modify.
var GetDocument = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	visited := map[*openapi3.Schema]bool{}
	for _, reference := range document.Components.Schemas {
		forbidNUL(reference, visited)
	}
	for _, pathItem := range document.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, parameter := range operation.Parameters {
				forbidNUL(parameter.Value.Schema, visited)
			}
		}
	}
	return document, nil
})

func forbidNUL(reference *openapi3.SchemaRef, visited map[*openapi3.Schema]bool) {
	if reference == nil || visited[reference.Value] {
		return
	}
	schema := reference.Value
	visited[schema] = true
	if schema.Type.Is(openapi3.TypeString) && schema.Pattern == "" && schema.Format == "" && len(schema.Enum) == 0 {
		schema.Pattern = withoutNULPattern
	}
	forbidNUL(schema.Items, visited)
	forbidNUL(schema.AdditionalProperties.Schema, visited)
	for _, property := range schema.Properties {
		forbidNUL(property, visited)
	}
}

// MapValidationError turns a kin-openapi error into a 400 that names the field and omits its value.
func MapValidationError(err error) *apperror.Error {
	field, code, reason := "body", "type", "the value is missing or cannot be decoded"
	if schemaError, found := errors.AsType[*openapi3.SchemaError](err); found {
		code, reason = schemaError.SchemaField, schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
	}
	if requestError, found := errors.AsType[*openapi3filter.RequestError](err); found && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	return apperror.New(http.StatusBadRequest, "invalid_request", "%s: %s", field, reason).WithField(field, code)
}
