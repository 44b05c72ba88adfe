// Package audit exports records for an audit. Like the inspection report, an export is in English.
package audit

import (
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/apperror"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/logbook"
	"dutyline/server/internal/platform"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// Service implements the audit operations.
type Service struct {
	*platform.Dependencies
}

// period is a range of whole log days. Both instants are in the fleet's time zone, and end is exclusive.
type period struct {
	start, end time.Time
}

// dataset defines the columns that follow the driver's name and licence number.
type dataset struct {
	fileName string
	header   []string
	loadRows func(db *gorm.DB, driver account.User, days period) ([][]string, error)
}

var datasets = map[contract.AuditDataset]dataset{
	contract.AuditDatasetDutyEvents: {"duty-events", dutyEventHeader, loadDutyEventRows},
	contract.AuditDatasetViolations: {"violations", violationHeader, loadViolationRows},
	contract.AuditDatasetDvirs:      {"dvirs", dvirHeader, loadDvirRows},
}

// Export is a validated request, ready to be written.
type Export struct {
	FileName string
	db       *gorm.DB
	dataset  dataset
	drivers  []account.User
	days     period
}

// PrepareExport checks parameters, so that every refusal precedes the first byte of the response.
func (service Service) PrepareExport(ctx context.Context, manager auth.Principal, parameters contract.ExportAuditRecordsParams) (Export, error) {
	start, end, err := logbook.ParseLogDateRange(parameters.From, parameters.To, manager.Location)
	if err != nil {
		return Export{}, err
	}
	query := service.DB.WithContext(ctx).Where("fleet_id = ?", manager.FleetID)
	requestedIDs := lo.FromPtr(parameters.DriverIds)
	if len(requestedIDs) > 0 {
		query = query.Where("id IN ?", requestedIDs)
	}
	var drivers []account.User
	if err := query.Order("lower(display_name), id").Find(&drivers).Error; err != nil {
		return Export{}, fmt.Errorf("load users of fleet %s: %w", manager.FleetID, err)
	}
	for _, driverID := range requestedIDs {
		if !slices.ContainsFunc(drivers, func(driver account.User) bool { return driver.ID == driverID }) {
			return Export{}, apperror.NewNotFound("driver", driverID)
		}
	}
	selected := datasets[parameters.Dataset]
	fileName := fmt.Sprintf("%s-%s-to-%s.csv", selected.fileName, parameters.From, parameters.To)
	return Export{FileName: fileName, db: service.DB, dataset: selected, drivers: drivers, days: period{start, end}}, nil
}

// WriteCSV holds one driver's rows in memory at a time, and holds no database connection while it waits for output.
func (export Export) WriteCSV(ctx context.Context, output io.Writer) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return fmt.Errorf("write byte order mark: %w", err)
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(slices.Concat([]string{"Driver", "License number"}, export.dataset.header)); err != nil {
		return fmt.Errorf("write header: %w", err)
	}
	for _, driver := range export.drivers {
		rows, err := export.dataset.loadRows(export.db.WithContext(ctx), driver, export.days)
		if err != nil {
			return fmt.Errorf("load %s of driver %s: %w", export.dataset.fileName, driver.ID, err)
		}
		driverCells := []string{escapeText(driver.DisplayName), escapeText(driver.LicenceNo)}
		for _, row := range rows {
			if err := writer.Write(slices.Concat(driverCells, row)); err != nil {
				return fmt.Errorf("write row of driver %s: %w", driver.ID, err)
			}
		}
	}
	writer.Flush()
	return writer.Error()
}

func (days period) buildQueryArguments(driver account.User) map[string]any {
	return map[string]any{
		"driver": driver.ID, "since": days.start, "until": days.end,
		"startDate": days.start.Format(time.DateOnly), "endDate": days.end.Format(time.DateOnly),
	}
}
