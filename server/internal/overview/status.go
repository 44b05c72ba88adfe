package overview

import (
	"slices"
	"sort"
	"time"

	"github.com/samber/lo"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/hos"
	"dutyline/server/internal/logbook"
)

func (driver driverRecords) calculateStatus(now time.Time) contract.DriverStatus {
	since := logbook.GetHistoryStart(now, driver.principal.Location)
	input := logbook.BuildHoursInput(driver.principal, driver.events, driver.PriorHours, since, now)
	remaining := hos.Calculate(input).Remaining
	dutyStatus := logbook.GetCurrentStatus(input)
	status := contract.DriverStatus{
		DriverID:         driver.ID,
		DisplayName:      driver.DisplayName,
		Status:           contract.DutyStatus(dutyStatus),
		Remaining:        contract.RemainingClocks{Break: remaining.Break, Drive: remaining.Drive, Window: remaining.Window, Cycle: remaining.Cycle},
		LimitingClock:    findLimitingClock(remaining),
		UnitNo:           driver.UnitNo,
		LastContactAt:    driver.LastContactAt,
		UnsignedDayCount: driver.unsignedDayCount,
	}
	if dutyStatus.IsRest() && remaining.GetDrivableSeconds() == 0 {
		status.ReadyAt = new(time.Unix(input.Now+calculateRestSeconds(input, dutyStatus), 0).UTC())
	}
	return status
}

// clockNames lists the clocks by the length of the rest that each needs, longest first.
var clockNames = []contract.HoursClockName{
	contract.HoursClockNameCycle, contract.HoursClockNameWindow, contract.HoursClockNameDrive, contract.HoursClockNameBreak,
}

// listClockSeconds returns clocks in the order of clockNames.
func listClockSeconds(clocks hos.Clocks) []int64 {
	return []int64{clocks.Cycle, clocks.Window, clocks.Drive, clocks.Break}
}

// findLimitingClock returns the smallest clock or, on a tie, the one that needs the longer rest.
func findLimitingClock(clocks hos.Clocks) contract.HoursClockName {
	return clockNames[slices.Index(listClockSeconds(clocks), clocks.GetDrivableSeconds())]
}

// calculateRestSeconds returns how much longer a driver must stay in restStatus until no clock is at zero.
func calculateRestSeconds(input hos.Input, restStatus hos.Status) int64 {
	listClocksAfter := func(restSeconds int64) []int64 {
		extended := input
		extended.Now += restSeconds
		// The last segment of input ends one second past input.Now.
		extended.Segments = slices.Concat(input.Segments, []hos.Segment{{Status: restStatus, Start: input.Now + 1, End: extended.Now}})
		return listClockSeconds(hos.Calculate(extended).Remaining)
	}
	// The window can close during a rest that restores another clock, so each clock is searched separately.
	var restSeconds int64
	for range clockNames {
		clockIndex := lo.IndexOf(listClocksAfter(restSeconds), 0)
		if clockIndex < 0 {
			break
		}
		restSeconds += int64(sort.Search(int(hos.RestartSeconds), func(extraSeconds int) bool {
			return listClocksAfter(restSeconds + int64(extraSeconds))[clockIndex] > 0
		}))
	}
	return restSeconds
}
