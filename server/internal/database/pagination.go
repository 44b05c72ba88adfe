package database

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dutyline/server/internal/apperror"
)

// PageSize is the number of rows in a full page.
const PageSize = 50

// SortKey is a row's position in a list that is ordered newest first.
type SortKey struct {
	Time time.Time
	ID   uuid.UUID
}

// FindPage returns the rows of query that follow cursor, newest first, and the next page's cursor.
// timeColumn and idColumn are trusted SQL identifiers whose values getSortKey reads from a row.
func FindPage[Row any](query *gorm.DB, timeColumn, idColumn string, cursor *string, getSortKey func(Row) SortKey) ([]Row, *string, error) {
	if cursor != nil {
		timeText, idText, _ := strings.Cut(*cursor, "_")
		cursorTime, timeErr := time.Parse(time.RFC3339Nano, timeText)
		cursorID, idErr := uuid.Parse(idText)
		if timeErr != nil || idErr != nil {
			return nil, nil, apperror.NewInvalidField("cursor", "pattern", "cursor %q is not a nextCursor value", *cursor)
		}
		query = query.Where(fmt.Sprintf("(%s, %s) < (?, ?)", timeColumn, idColumn), cursorTime, cursorID)
	}
	rows := []Row{}
	if err := query.Order(timeColumn + " DESC, " + idColumn + " DESC").Limit(PageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("load page: %w", err)
	}
	if len(rows) <= PageSize {
		return rows, nil, nil
	}
	lastKey := getSortKey(rows[PageSize-1])
	return rows[:PageSize], new(lastKey.Time.UTC().Format(time.RFC3339Nano) + "_" + lastKey.ID.String()), nil
}
