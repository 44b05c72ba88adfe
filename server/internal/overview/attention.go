package overview

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

const (
	// reviewDayCount is the number of log days, today included, whose violations and edits need attention.
	reviewDayCount = 8
	// nearLimitSeconds matches the driver's first alert.
	nearLimitSeconds    = 3600
	maximumItemsPerKind = 50
)

var kindsByUrgency = []contract.AttentionKind{
	contract.AttentionKindSos,
	contract.AttentionKindViolation,
	contract.AttentionKindNearLimit,
	contract.AttentionKindUnsafeVehicle,
	contract.AttentionKindDrivingEdit,
	contract.AttentionKindUnsignedLogs,
	contract.AttentionKindOverdueTask,
	contract.AttentionKindOverdueCoaching,
}

// orderByUrgency groups items by kind, and keeps the first maximumItemsPerKind of each in their order.
func orderByUrgency(items []contract.AttentionItem) []contract.AttentionItem {
	itemsByKind := lo.GroupBy(items, func(item contract.AttentionItem) contract.AttentionKind { return item.Kind })
	ordered := []contract.AttentionItem{}
	for _, kind := range kindsByUrgency {
		ordered = append(ordered, lo.Slice(itemsByKind[kind], 0, maximumItemsPerKind)...)
	}
	return ordered
}

func getReviewStart(now time.Time, location *time.Location) time.Time {
	return hos.GetDayStart(now, location, 1-reviewDayCount)
}

// listNearLimitItems lists the working drivers who have an hour or less of driving left, least first.
// A driver who is On Duty with no time left breaks no rule by working, and is not listed.
func listNearLimitItems(statuses []contract.DriverStatus) []contract.AttentionItem {
	var items []contract.AttentionItem
	for _, driver := range statuses {
		seconds := min(driver.Remaining.Break, driver.Remaining.Drive, driver.Remaining.Window, driver.Remaining.Cycle)
		isWorking := driver.Status == contract.DutyStatusD || (driver.Status == contract.DutyStatusON && seconds > 0)
		if isWorking && seconds <= nearLimitSeconds {
			items = append(items, contract.AttentionItem{
				Kind: contract.AttentionKindNearLimit, RecordID: driver.DriverID, Name: driver.DisplayName,
				Clock: &driver.LimitingClock, RemainingSeconds: &seconds,
			})
		}
	}
	slices.SortStableFunc(items, func(a, b contract.AttentionItem) int { return cmp.Compare(*a.RemainingSeconds, *b.RemainingSeconds) })
	return items
}

// listUnsignedLogItems lists the drivers with unsigned log days, most first.
func listUnsignedLogItems(statuses []contract.DriverStatus) []contract.AttentionItem {
	items := lo.FilterMap(statuses, func(driver contract.DriverStatus, _ int) (contract.AttentionItem, bool) {
		return contract.AttentionItem{
			Kind: contract.AttentionKindUnsignedLogs, RecordID: driver.DriverID, Name: driver.DisplayName, Count: &driver.UnsignedDayCount,
		}, driver.UnsignedDayCount > 0
	})
	slices.SortStableFunc(items, func(a, b contract.AttentionItem) int { return cmp.Compare(*b.Count, *a.Count) })
	return items
}

// listDrivingEditItems lists each driver's log days on which a recent edit replaced recorded driving, newest first.
func listDrivingEditItems(drivers []driverRecords, now time.Time) []contract.AttentionItem {
	var items []contract.AttentionItem
	for _, driver := range drivers {
		location := driver.principal.Location
		dates := lo.FilterMap(listEditsOverRecordedDriving(driver.events), func(edit logbook.HistoryEvent, _ int) (string, bool) {
			return hos.FormatLogDate(edit.Start, location), !edit.OccurredAt.Before(getReviewStart(now, location))
		})
		for _, date := range lo.Uniq(dates) {
			items = append(items, contract.AttentionItem{
				Kind: contract.AttentionKindDrivingEdit, RecordID: driver.ID, Name: driver.DisplayName, Date: &date,
			})
		}
	}
	slices.SortStableFunc(items, func(a, b contract.AttentionItem) int { return cmp.Compare(*b.Date, *a.Date) })
	return items
}

// listEditsOverRecordedDriving returns the edits to another status that overlap Driving that GPS started.
// events is in order of start.
func listEditsOverRecordedDriving(events []logbook.HistoryEvent) []logbook.HistoryEvent {
	edits, changes := lo.FilterReject(events, func(event logbook.HistoryEvent, _ int) bool { return event.End != nil })
	return lo.Filter(edits, func(edit logbook.HistoryEvent, _ int) bool {
		for index, change := range changes {
			isRecordedDriving := change.Status == hos.Driving && change.IsAutomatic
			endsAfterEditStart := index == len(changes)-1 || changes[index+1].Start.After(edit.Start)
			if isRecordedDriving && endsAfterEditStart && change.Start.Before(*edit.End) {
				return edit.Status != hos.Driving
			}
		}
		return false
	})
}
