package datasync

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dutyline/server/internal/contract"
)

func TestHalfOfAnEmojiDoesNotRejectAnItem(t *testing.T) {
	_, item, err := parseItem([]byte(`{"id":"0190c6a0-0000-7000-8000-000000000001","kind":"dutyEvent",` +
		`"userId":"0190c6a0-0000-7000-8000-000000000002","deviceId":"phone","occurredAt":"2026-06-10T15:00:00Z",` +
		`"payload":{"status":"ON","start":"2026-06-10T15:00:00Z","origin":"driver","note":"Fuel \ud83d"}}`))
	require.NoError(t, err)

	payload, err := DecodePayload[contract.DutyEvent](item)

	require.NoError(t, err)
	assert.Equal(t, "Fuel \uFFFD", *payload.Note)
}

func FuzzParseItem(f *testing.F) {
	f.Add(`{"id":"0190c6a0-0000-7000-8000-000000000001","kind":"dutyEvent","userId":"0190c6a0-0000-7000-8000-000000000002",` +
		`"deviceId":"phone","occurredAt":"2026-06-10T15:00:00Z","payload":{"status":"D","start":"2026-06-10T15:00:00Z","origin":"driver"}}`)
	f.Add(`{"id":7,"kind":["dutyEvent"]}`)
	f.Add(`null`)

	f.Fuzz(func(t *testing.T, encoded string) {
		_, _, err := parseItem([]byte(encoded))

		_, isRefusal := getRefusal(err)
		assert.Equal(t, err != nil, isRefusal)
	})
}
