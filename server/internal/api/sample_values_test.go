package api_test

import (
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/testutil"
)

var sampleStrings = []string{"Sample text", "maya@example.com", "2026-06-10", "123456", "08:00", "A"}

// buildSample returns a value that matches schema, with every optional property.
// An ID refers to a record of fleet when recordFactories knows the field's name.
func buildSample(schema *openapi3.Schema, fieldName string, fleet fleetFixture) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return lo.MapValues(schema.Properties, func(property *openapi3.SchemaRef, name string) any {
			return buildSample(property.Value, name, fleet)
		})
	case schema.Type.Is(openapi3.TypeArray):
		return lo.Times(max(1, int(schema.MinItems)), func(int) any {
			return buildSample(schema.Items.Value, strings.TrimSuffix(fieldName, "s"), fleet)
		})
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return max(1, lo.FromPtr(schema.Min))
	case schema.Format == "uuid" && recordFactories[fieldName] != nil:
		return recordFactories[fieldName](fleet).String()
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date-time":
		return testutil.StartTime.Format(time.RFC3339)
	}
	text, _ := lo.Find(sampleStrings, func(candidate string) bool { return schema.VisitJSON(candidate) == nil })
	return text
}

// mutation is a sample in which one field is replaced or removed.
type mutation struct {
	field string
	value any
}

func listBadValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return []any{"one", -1e18, 1e18, 1e300}
	case schema.Format == "date-time":
		return []any{7.0, "yesterday", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2026-02-31T00:00:00Z"}
	case schema.Type.Is(openapi3.TypeString):
		return []any{7.0, "a\x00b", strings.Repeat("x", 20_000), "2026-02-31", "2099-12-31"}
	}
	return []any{"text"}
}

// listMutations returns each way to spoil one field of sample, at any depth.
func listMutations(schema *openapi3.Schema, sample any, field string) []mutation {
	mutations := lo.Map(listBadValues(schema), func(value any, _ int) mutation { return mutation{field, value} })
	switch typed := sample.(type) {
	case map[string]any:
		for name, property := range schema.Properties {
			if !lo.HasKey(typed, name) {
				continue
			}
			mutations = append(mutations, mutation{name, lo.OmitByKeys(typed, []string{name})})
			for _, nested := range listMutations(property.Value, typed[name], name) {
				changed := maps.Clone(typed)
				changed[name] = nested.value
				mutations = append(mutations, mutation{nested.field, changed})
			}
		}
	case []any:
		mutations = append(mutations, mutation{field, []any{}})
		if len(typed) > 0 {
			for _, nested := range listMutations(schema.Items.Value, typed[0], field) {
				mutations = append(mutations, mutation{nested.field, slices.Concat([]any{nested.value}, typed[1:])})
			}
		}
	}
	return mutations
}
