package certification_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type caseItem struct {
	ID      uuid.UUID
	Kind    string
	Payload json.RawMessage
}

// caseFile is the file that the app's tests run too. Each case adds its Items to SignedItems.
type caseFile struct {
	SignedItems []caseItem
	Cases       []struct {
		Name                  string
		Items                 []caseItem
		ExpectedUnsignedDates []string
	}
}

func readCaseFile(t *testing.T) caseFile {
	content, err := os.ReadFile("../../../testdata/certification-cases.json")
	require.NoError(t, err)
	var file caseFile
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)
	return file
}

func TestCases(t *testing.T) {
	file := readCaseFile(t)
	for _, testCase := range file.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			_, driver := createFleet(t)

			for _, entry := range slices.Concat(file.SignedItems, testCase.Items) {
				item := driver.BuildItem(entry.Kind, entry.Payload)
				item.ID = entry.ID
				driver.RequireSync(item)
			}

			assert.Equal(t, []int{len(testCase.ExpectedUnsignedDates)}, countUnsignedDays(t, driver))
		})
	}
}
