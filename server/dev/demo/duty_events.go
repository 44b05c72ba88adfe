package demo

import (
	"time"

	"github.com/samber/lo"

	"dutyline/server/internal/apiclient"
	"dutyline/server/internal/contract"
)

type town struct {
	name     string
	lat, lon float64
}

// corridor is the run that drivers make westward on one day and eastward on the next.
var corridor = []town{
	{"Tulsa, OK", 36.154, -95.993},
	{"Elk City, OK", 35.412, -99.404},
	{"Amarillo, TX", 35.222, -101.831},
	{"Tucumcari, NM", 35.172, -103.725},
}

type shiftStep struct {
	status    contract.DutyStatus
	minutes   int
	townIndex int
	note      string
}

var shiftSteps = []shiftStep{
	{contract.DutyStatusON, 30, 0, "Pre-trip"},
	{contract.DutyStatusD, 240, 0, ""},
	{contract.DutyStatusON, 42, 1, "Fuel"},
	{contract.DutyStatusD, 150, 1, ""},
	{contract.DutyStatusOFF, 35, 2, "Break"},
	{contract.DutyStatusD, 110, 2, ""},
	{contract.DutyStatusON, 25, 3, "Post-trip"},
	{contract.DutyStatusSB, 480, 3, ""},
	{contract.DutyStatusOFF, 0, 3, ""},
}

// restDays are the days before today on which nobody works, which restarts the cycle.
var restDays = []int{4, 5, 11}

func (seed *seeder) seedDutyEvents() {
	for _, member := range seed.drivers {
		// The latest shift runs westward, as the assigned routes do.
		isWestward := (historyDays-len(restDays))%2 == 0
		for daysAgo := historyDays; daysAgo >= 0; daysAgo-- {
			if lo.Contains(restDays, daysAgo) {
				continue
			}
			variation := time.Duration(daysAgo*17%45) * time.Minute
			start := seed.now.Truncate(time.Minute).Add(-member.shiftElapsed-variation).AddDate(0, 0, -daysAgo)
			member.dutyEvents = append(member.dutyEvents, seed.buildShift(member, start, isWestward)...)
			isWestward = !isWestward
		}
		seed.sync(member.session, member.dutyEvents...)
	}
}

func (seed *seeder) buildShift(member *driver, start time.Time, isWestward bool) []apiclient.SyncItem {
	var items []apiclient.SyncItem
	for _, step := range shiftSteps {
		if start.After(seed.now) {
			break
		}
		stop := corridor[lo.Ternary(isWestward, step.townIndex, len(corridor)-1-step.townIndex)]
		items = append(items, apiclient.BuildSyncItem(member.session.User, "dutyEvent", start, contract.DutyEvent{
			Status:       step.status,
			Start:        start,
			Origin:       lo.Ternary(step.status == contract.DutyStatusD, contract.DutyOriginAuto, contract.DutyOriginDriver),
			VehicleID:    &member.vehicle.ID,
			Lat:          &stop.lat,
			Lon:          &stop.lon,
			LocationName: &stop.name,
			Note:         lo.EmptyableToPtr(step.note),
		}))
		start = start.Add(time.Duration(step.minutes) * time.Minute)
	}
	return items
}
