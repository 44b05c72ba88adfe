package datasync

import (
	"encoding/json"
	"fmt"
	"time"

	jsonv2 "github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"dutyline/server/internal/apperror"
	"dutyline/server/internal/schema"
)

// earliestItemTime rejects dates that only a broken clock produces.
var earliestItemTime = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// Item is one record in either direction of a sync.
type Item struct {
	ID         uuid.UUID       `json:"id"`
	Kind       string          `json:"kind"`
	UserID     uuid.UUID       `json:"userId"`
	DeviceID   string          `json:"deviceId"`
	OccurredAt time.Time       `json:"occurredAt"`
	Payload    json.RawMessage `json:"payload"`
}

// decodeJSON uses the version 2 decoder, because decoding is a batch's largest cost outside PostgreSQL.
// Half of a surrogate pair, as a text field's length limit can leave of an emoji, becomes U+FFFD.
func decodeJSON(encoded []byte, target any) error {
	return jsonv2.Unmarshal(encoded, target, jsontext.AllowInvalidUTF8(true))
}

// DecodePayload returns the payload of an item that has passed schema validation.
func DecodePayload[Payload any](item Item) (Payload, error) {
	var payload Payload
	if err := decodeJSON(item.Payload, &payload); err != nil {
		return payload, apperror.NewInvalidField("payload", "type", "payload of item %s: %v", item.ID, err)
	}
	return payload, nil
}

// ClampTime returns value, or the time of receipt when value is later. It refuses an implausibly old value.
func ClampTime(field string, value, receivedAt time.Time) (time.Time, error) {
	if value.Before(earliestItemTime) {
		return value, apperror.NewInvalidField(field, "minimum", "%s %s is before %s", field, value, earliestItemTime)
	}
	if value.After(receivedAt) {
		return receivedAt, nil
	}
	return value, nil
}

// parseItem validates one item against the schema of its kind. The ID is returned even for an invalid item.
func parseItem(encoded json.RawMessage) (itemID string, item Item, err error) {
	var fields map[string]any
	if decodeJSON(encoded, &fields) != nil {
		return "", item, apperror.NewInvalidField("items", "type", "the item is not a JSON object")
	}
	itemID, _ = fields["id"].(string)
	kind, _ := fields["kind"].(string)

	document, err := schema.GetDocument()
	if err != nil {
		return itemID, item, fmt.Errorf("load item schemas: %w", err)
	}
	for _, member := range document.Components.Schemas["SyncItem"].Value.OneOf {
		if member.Value.Properties["kind"].Value.Enum[0] != kind {
			continue
		}
		if err := member.Value.VisitJSON(fields); err != nil {
			return itemID, item, schema.MapValidationError(err)
		}
		if err := decodeJSON(encoded, &item); err != nil {
			return itemID, item, apperror.NewInvalidField("occurredAt", "format", "decode item: %v", err)
		}
		return itemID, item, nil
	}
	return itemID, item, apperror.NewInvalidField("kind", "enum", "kind %.40q is not a sync item kind", kind)
}
