package certification

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"dutyline/server/internal/account"
	"dutyline/server/internal/auth"
	"dutyline/server/internal/contract"
	"dutyline/server/internal/datasync"
	"dutyline/server/internal/logbook"
)

// GetDriverLog returns the records from which the app builds the log days in dates.
func (service Service) GetDriverLog(ctx context.Context, caller auth.Principal, driverID uuid.UUID, dates contract.GetDriverLogParams) (contract.DriverLog, error) {
	db := service.DB.WithContext(ctx)
	driver, err := auth.LoadVisibleUser(db, caller, driverID)
	if err != nil {
		return contract.DriverLog{}, err
	}
	start, end, err := logbook.ParseLogDateRange(dates.From, dates.To, driver.Location)
	if err != nil {
		return contract.DriverLog{}, err
	}
	var user account.User
	if err := db.Take(&user, "id = ?", driverID).Error; err != nil {
		return contract.DriverLog{}, fmt.Errorf("load driver %s: %w", driverID, err)
	}
	items, err := logbook.LoadItemsInRange(db, driverID, start, end)
	if err != nil {
		return contract.DriverLog{}, err
	}
	datedItems, err := loadDatedItems(db, driverID, dates)
	if err != nil {
		return contract.DriverLog{}, err
	}
	encodedItems, err := encodeItems(lo.UniqBy(append(items, datedItems...), func(item datasync.Item) uuid.UUID { return item.ID }))
	return contract.DriverLog{Driver: user.ToContract(), Items: encodedItems}, err
}

// loadDatedItems returns the records about the days in dates, whenever they were made,
// and the log day fields that carry over into the first of them.
func loadDatedItems(db *gorm.DB, driverID uuid.UUID, dates contract.GetDriverLogParams) ([]datasync.Item, error) {
	var records []logbook.Record
	err := db.Raw(`
		SELECT * FROM logbook_records WHERE driver_id = @driver AND payload ->> 'date' BETWEEN @from AND @to
		UNION ALL (SELECT * FROM logbook_records WHERE driver_id = @driver AND kind = @details AND payload ->> 'date' < @from
			ORDER BY payload ->> 'date' DESC, occurred_at DESC, id DESC LIMIT 1)`,
		map[string]any{"driver": driverID, "from": dates.From, "to": dates.To, "details": detailsKind}).Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("load dated records of driver %s: %w", driverID, err)
	}
	return logbook.ConvertToItems(nil, records)
}

func encodeItems(items []datasync.Item) ([]contract.SyncItem, error) {
	encodedItems := make([]contract.SyncItem, len(items))
	for index, item := range items {
		var err error
		if encodedItems[index], err = json.Marshal(item); err != nil {
			return nil, fmt.Errorf("encode item %s: %w", item.ID, err)
		}
	}
	return encodedItems, nil
}
