package reward

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dutyline/server/internal/contract"
	"dutyline/server/internal/dailystat"
	"dutyline/server/internal/notification"
)

// Award records that a driver earned a badge. It is never withdrawn.
type Award struct {
	DriverID  uuid.UUID
	BadgeCode contract.BadgeCode
	AwardedAt time.Time
}

// milestone is a badge's rule applied to one driver. It is reached when best is at least target.
type milestone struct {
	code                  contract.BadgeCode
	current, best, target int
	description           notification.Text
}

func loadMilestones(db *gorm.DB, state dailystat.State) ([]milestone, error) {
	var counts struct{ DvirCount, ModuleCount int }
	err := db.Raw(`SELECT EXISTS (SELECT FROM dvirs WHERE driver_id = @driver)::int AS dvir_count,
		(SELECT count(*) FROM training_assignments WHERE driver_id = @driver AND passed_at IS NOT NULL) AS module_count`,
		map[string]any{"driver": state.DriverID}).Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("load milestone counts of driver %s: %w", state.DriverID, err)
	}
	distanceKm := int(state.TotalDistanceKm)
	return []milestone{
		{contract.BadgeCodeFirstDvir, counts.DvirCount, counts.DvirCount, 1,
			notification.Text{En: "Your first inspection", Es: "Tu primera inspección"}},
		{contract.BadgeCodeStreak7, state.Streak, state.BestStreak, 7,
			notification.Text{En: "7 safe days in a row", Es: "7 días seguros seguidos"}},
		{contract.BadgeCodeModules5, counts.ModuleCount, counts.ModuleCount, 5,
			notification.Text{En: "5 lessons passed", Es: "5 lecciones aprobadas"}},
		{contract.BadgeCodeStreak30, state.Streak, state.BestStreak, 30,
			notification.Text{En: "30 safe days in a row", Es: "30 días seguros seguidos"}},
		{contract.BadgeCodeDistance10000, distanceKm, distanceKm, 10_000,
			notification.Text{En: "6,214 miles (10,000 km) driven", Es: "6,214 millas (10,000 km) recorridas"}},
	}, nil
}

// awardBadges stores the awards that are due, and returns every badge with the driver's progress.
func (service Service) awardBadges(ctx context.Context, state dailystat.State) ([]contract.Badge, error) {
	db := service.DB.WithContext(ctx)
	milestones, err := loadMilestones(db, state)
	if err != nil {
		return nil, err
	}
	var awards []Award
	if err := db.Find(&awards, "driver_id = ?", state.DriverID).Error; err != nil {
		return nil, fmt.Errorf("load awards of driver %s: %w", state.DriverID, err)
	}
	var badges []contract.Badge
	for _, goal := range milestones {
		award, isAwarded := lo.Find(awards, func(award Award) bool { return award.BadgeCode == goal.code })
		if !isAwarded && goal.best >= goal.target {
			award, isAwarded = Award{DriverID: state.DriverID, BadgeCode: goal.code, AwardedAt: service.Now()}, true
			if err := service.storeAward(ctx, award, goal.description); err != nil {
				return nil, err
			}
		}
		badge := contract.Badge{Code: goal.code, Progress: goal.current, Target: goal.target}
		if isAwarded {
			badge.Progress, badge.AwardedAt = goal.target, &award.AwardedAt
		}
		badges = append(badges, badge)
	}
	return badges, nil
}

// storeAward notifies the driver only when its insert wins, so concurrent callers award once.
func (service Service) storeAward(ctx context.Context, award Award, description notification.Text) error {
	insertion := service.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&award)
	if insertion.Error != nil {
		return fmt.Errorf("award badge %s to driver %s: %w", award.BadgeCode, award.DriverID, insertion.Error)
	}
	if insertion.RowsAffected > 0 {
		notification.Service{Dependencies: service.Dependencies}.SendToUsers(ctx, notification.Notice{
			Category: noticeCategory, Screen: "Rewards", Body: description,
			Title: notification.Text{En: "You earned a badge", Es: "Ganaste una insignia"},
		}, award.DriverID)
	}
	return nil
}
