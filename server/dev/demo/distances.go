package demo

import (
	"math"
	"net/http"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
)

const averageSpeedKmh = 89

// seedDistances derives each driver's daily distances and latest position from their duty events.
func (seed *seeder) seedDistances() {
	for _, member := range seed.drivers {
		seed.sync(member.session, seed.buildDistances(member)...)
		seed.reportLatestPosition(member)
	}
}

// buildDistances returns a running total for each period of Driving, split at midnight.
func (seed *seeder) buildDistances(member *driver) []apiclient.SyncItem {
	var items []apiclient.SyncItem
	totalKmByDate := map[string]float64{}
	for index, item := range member.dutyEvents {
		if item.Payload.(contract.DutyEvent).Status != contract.DutyStatusD {
			continue
		}
		drivingEnd := seed.now
		if index+1 < len(member.dutyEvents) {
			drivingEnd = member.dutyEvents[index+1].OccurredAt
		}
		for start := item.OccurredAt; start.Before(drivingEnd); {
			end := hos.GetDayStart(start, seed.location, 1)
			if drivingEnd.Before(end) {
				end = drivingEnd
			}
			date := hos.FormatLogDate(start, seed.location)
			totalKmByDate[date] += math.Round(end.Sub(start).Hours() * averageSpeedKmh)
			distance := contract.DailyDistance{Date: date, DistanceKm: totalKmByDate[date]}
			items = append(items, apiclient.BuildSyncItem(member.session.User, "distance", end, distance))
			start = end
		}
	}
	return items
}

func (seed *seeder) reportLatestPosition(member *driver) {
	if len(member.dutyEvents) == 0 {
		return
	}
	event := member.dutyEvents[len(member.dutyEvents)-1].Payload.(contract.DutyEvent)
	report := contract.PositionReport{Lat: *event.Lat, Lon: *event.Lon, OccurredAt: event.Start}
	seed.call(member.session, http.MethodPut, "/me/position", report, nil)
}
