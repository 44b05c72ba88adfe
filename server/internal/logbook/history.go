package logbook

import (
	"bytes"
	"cmp"
	"encoding/binary"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/hos"
)

// HistoryEvent is the part of a duty event that calculations read.
type HistoryEvent struct {
	hos.Event
	// IsAutomatic is true for origin auto.
	IsAutomatic bool
}

// buildPackedEventsSQL returns the events of BuildEventsSinceSQL as fixed-width binary records in
// one value, because a result row for each event costs more than the calculation that uses it.
func buildPackedEventsSQL(driverIDExpression string) string {
	return `(SELECT string_agg(uuid_send(id) || timestamptz_send(start_at) || timestamptz_send(coalesce(end_at, start_at))
		|| timestamptz_send(occurred_at) || textsend(left(status || ' ', 2)) || boolsend(origin = 'auto'), '')
		FROM (` + BuildEventsSinceSQL(driverIDExpression) + `) AS events)`
}

// packedEventSize is a UUID, three timestamps, the first two characters of the status, and a boolean.
const packedEventSize = 16 + 3*8 + 2 + 1

var statusesByPrefix = map[string]hos.Status{"OF": hos.OffDuty, "SB": hos.Sleeper, "D ": hos.Driving, "ON": hos.OnDuty}

// postgresEpoch is the origin of PostgreSQL's binary timestamps, in Unix microseconds.
var postgresEpoch = time.Date(2000, time.January, 1, 0, 0, 0, 0, time.UTC).UnixMicro()

func unpackEvent(packed []byte) HistoryEvent {
	readTime := func(offset int) time.Time {
		return time.UnixMicro(postgresEpoch + int64(binary.BigEndian.Uint64(packed[offset:])))
	}
	event := hos.Event{ID: [16]byte(packed), Start: readTime(16), OccurredAt: readTime(32), Status: statusesByPrefix[string(packed[40:42])]}
	if end := readTime(24); end.After(event.Start) {
		event.End = new(end)
	}
	return HistoryEvent{Event: event, IsAutomatic: packed[42] == 1}
}

var historiesSQL = `SELECT drivers.id AS driver_id, ` + buildPackedEventsSQL("drivers.id") + ` AS packed_events
	FROM unnest(CAST(@driverIDs AS uuid[])) AS drivers(id)`

// LoadHistories returns the events that affect each driver's timeline from since onward, in order of start.
func LoadHistories(db *gorm.DB, driverIDs []uuid.UUID, since time.Time) (map[uuid.UUID][]HistoryEvent, error) {
	var rows []struct {
		DriverID     uuid.UUID
		PackedEvents []byte
	}
	if err := db.Raw(historiesSQL, map[string]any{"driverIDs": formatUUIDArray(driverIDs), "since": since}).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load duty events of %d drivers since %s: %w", len(driverIDs), since, err)
	}
	histories := make(map[uuid.UUID][]HistoryEvent, len(rows))
	for _, row := range rows {
		events := make([]HistoryEvent, 0, len(row.PackedEvents)/packedEventSize)
		for packed := range slices.Chunk(row.PackedEvents, packedEventSize) {
			events = append(events, unpackEvent(packed))
		}
		slices.SortFunc(events, func(a, b HistoryEvent) int {
			return cmp.Or(a.Start.Compare(b.Start), bytes.Compare(a.ID[:], b.ID[:]))
		})
		histories[row.DriverID] = events
	}
	return histories, nil
}
