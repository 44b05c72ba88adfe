package hos

import (
	"bytes"
	"cmp"
	"slices"
	"time"
)

// Event is a status change or, when End is set, an edit that overlays a range.
type Event struct {
	ID         [16]byte
	Status     Status
	Start      time.Time
	End        *time.Time
	OccurredAt time.Time
}

// BuildTimeline returns the segments of a set of events, whatever their order.
// A status change lasts until the next one, the latest edit wins, and ties are broken by ID.
func BuildTimeline(events []Event, now int64) []Segment {
	changes := make([]Event, 0, len(events))
	var edits []Event
	for _, event := range events {
		if event.End == nil {
			changes = append(changes, event)
		} else {
			edits = append(edits, event)
		}
	}
	slices.SortFunc(changes, func(a, b Event) int {
		return cmp.Or(a.Start.Compare(b.Start), bytes.Compare(a.ID[:], b.ID[:]))
	})
	slices.SortFunc(edits, func(a, b Event) int {
		return cmp.Or(a.OccurredAt.Compare(b.OccurredAt), bytes.Compare(a.ID[:], b.ID[:]))
	})

	segments := make([]Segment, 0, len(changes))
	for index, change := range changes {
		end := now
		if index+1 < len(changes) {
			end = min(now, changes[index+1].Start.Unix())
		}
		segments = appendNonEmpty(segments, Segment{change.Status, change.Start.Unix(), end})
	}
	for _, edit := range edits {
		segments = overlayEdit(segments, Segment{edit.Status, edit.Start.Unix(), min(now, edit.End.Unix())})
	}
	return segments
}

func overlayEdit(segments []Segment, edit Segment) []Segment {
	if edit.Start >= edit.End {
		return segments
	}
	var before, after []Segment
	for _, segment := range segments {
		before = appendNonEmpty(before, Segment{segment.Status, segment.Start, min(segment.End, edit.Start)})
		after = appendNonEmpty(after, Segment{segment.Status, max(segment.Start, edit.End), segment.End})
	}
	return slices.Concat(before, []Segment{edit}, after)
}

func appendNonEmpty(segments []Segment, segment Segment) []Segment {
	if segment.Start >= segment.End {
		return segments
	}
	return append(segments, segment)
}
