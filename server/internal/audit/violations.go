package audit

import (
	"time"

	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/logbook"
)

var violationHeader = []string{"Date", "Violation", "Regulation"}

var violationDescriptions = map[contract.ViolationType]struct{ label, regulation string }{
	contract.ViolationTypeDrive11:  {"11-hour driving limit", "49 CFR 395.3(a)(3)(i)"},
	contract.ViolationTypeWindow14: {"14-hour window", "49 CFR 395.3(a)(2)"},
	contract.ViolationTypeBreak30:  {"30-minute break", "49 CFR 395.3(a)(3)(ii)"},
	contract.ViolationTypeCycle:    {"60/70-hour cycle", "49 CFR 395.3(b)"},
}

func loadViolationRows(db *gorm.DB, driver account.User, days period) ([][]string, error) {
	var logDays []logbook.LogDay
	err := db.Where("driver_id = @driver AND date >= @startDate AND date < @endDate", days.buildQueryArguments(driver)).
		Order("date").Find(&logDays).Error
	var rows [][]string
	for _, day := range logDays {
		for _, violation := range day.Violations {
			description := violationDescriptions[violation]
			rows = append(rows, []string{day.Date.Format(time.DateOnly), description.label, description.regulation})
		}
	}
	return rows, err
}
