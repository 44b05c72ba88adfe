package demo

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

// unsignedDayCounts is how many of the latest past days each driver has yet to sign, in the order of driverProfiles.
var unsignedDayCounts = []int{1, 0, 2, 0, 0}

const (
	editingDriverIndex = 1
	editDaysAgo        = 2
)

func (seed *seeder) seedCertifications() {
	for index, member := range seed.drivers {
		var edits []apiclient.SyncItem
		if index == editingDriverIndex {
			edits = seed.buildMealEdit(member)
		}
		items := edits
		signatureFileID := seed.createSignatureFile(member.session)
		for daysAgo := historyDays; daysAgo >= 0; daysAgo-- {
			dayStart := hos.GetDayStart(seed.now, seed.location, -daysAgo)
			dayEnd := hos.GetDayStart(dayStart, seed.location, 1)
			date := hos.FormatLogDate(dayStart, seed.location)
			details := apiclient.BuildSyncItem(member.session.User, "logDayDetails", dayStart, contract.LogDayDetails{
				Date:             date,
				Trailer:          new(fmt.Sprintf("T-%d", 88+index*7)),
				ShippingDocument: new(fmt.Sprintf("BOL %d", 48210+index*100+historyDays-daysAgo)),
			})
			items = append(items, details)
			if daysAgo > unsignedDayCounts[index] {
				eventIDs := append(listEventIDsBefore(dayEnd, member.dutyEvents, edits), details.ID)
				items = append(items, apiclient.BuildSyncItem(member.session.User, "certification", lo.Earliest(dayEnd.Add(6*time.Hour), seed.now),
					contract.Certification{Date: date, EventIds: eventIDs, SignatureFileID: signatureFileID}))
			}
		}
		seed.sync(member.session, items...)
	}
}

// buildMealEdit returns an edit that turns the end of a recent fuel stop into Off Duty time.
func (seed *seeder) buildMealEdit(member *driver) []apiclient.SyncItem {
	for _, item := range member.dutyEvents {
		event := item.Payload.(contract.DutyEvent)
		if lo.FromPtr(event.Note) == "Fuel" && event.Start.After(seed.now.AddDate(0, 0, -editDaysAgo-1)) {
			end := event.Start.Add(40 * time.Minute)
			return []apiclient.SyncItem{apiclient.BuildSyncItem(member.session.User, "dutyEvent", end, contract.DutyEvent{
				Status: contract.DutyStatusOFF, Start: event.Start.Add(15 * time.Minute), End: &end, Origin: contract.DutyOriginEdit,
				LocationName: event.LocationName, EditReason: new("Forgot to log my meal"),
			})}
		}
	}
	return nil
}

func listEventIDsBefore(end time.Time, itemLists ...[]apiclient.SyncItem) []uuid.UUID {
	return lo.FilterMap(lo.Flatten(itemLists), func(item apiclient.SyncItem, _ int) (uuid.UUID, bool) {
		return item.ID, item.Payload.(contract.DutyEvent).Start.Before(end)
	})
}
