package payroll

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/orgtime"
)

const (
	// dailyCheckTime is local to the organization, so that the notification does not arrive at night.
	dailyCheckTime = orgtime.TimeOfDay("08:00")
	// checkedDayCount bounds the daily work to the pay periods of two years.
	checkedDayCount = 731
)

// ListOutdatedPeriods returns the exported pay periods that the daily check found outdated, oldest first.
func (s *Service) ListOutdatedPeriods(ctx context.Context, actor authorization.Actor) (api.OutdatedPayPeriodList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.OutdatedPayPeriodList{}, err
	}
	periods, err := database.FindAll[model.ExportedPeriod](s.store.Read(ctx, actor.Scope()).Query().Where("is_outdated").Order("period_start"))
	return api.OutdatedPayPeriodList{Items: lo.Map(periods, func(period model.ExportedPeriod, _ int) api.OutdatedPayPeriod {
		return api.OutdatedPayPeriod{PeriodStart: period.PeriodStart}
	})}, err
}

// CheckExportedPeriods compares each exported pay period with its timecards once a day, and tells the admins
// about those that have become outdated.
func (s *Service) CheckExportedPeriods(ctx context.Context) error {
	return s.store.ForEachOrganization(ctx, s.store.DB.Model(&model.ExportedPeriod{}), s.checkOrganizationPeriods)
}

// checkOrganizationPeriods compares outside a transaction, because that takes seconds in a large organization.
func (s *Service) checkOrganizationPeriods(ctx context.Context, scope database.Scope) error {
	periods, err := database.Write(ctx, s.store, scope, claimDuePeriods)
	if err != nil {
		return err
	}
	var changedPeriods []model.ExportedPeriod
	for _, period := range periods {
		draft, err := loadExportDraft(s.store.Read(ctx, scope), scope.Organization.FindTimecardPeriod(period.PeriodStart))
		if err != nil {
			return err
		}
		if period.IsOutdated != draft.hasUnexportedHours() {
			period.IsOutdated = draft.hasUnexportedHours()
			changedPeriods = append(changedPeriods, period)
		}
	}
	return database.Exec(ctx, s.store, scope, func(tx *database.Tx) error { return storeCheckResults(tx, changedPeriods) })
}

// claimDuePeriods sets CheckedAt of the periods that it returns, so that no other server checks them today.
func claimDuePeriods(tx *database.Tx) ([]model.ExportedPeriod, error) {
	dueAt := tx.Today().At(dailyCheckTime, tx.Location())
	if tx.Now.Before(dueAt) {
		return nil, nil
	}
	var periods []model.ExportedPeriod
	err := tx.Query().Model(&periods).Clauses(clause.Returning{}).
		Where("checked_at < ? AND (is_outdated OR period_start >= ?)", dueAt, tx.Today().AddDays(-checkedDayCount)).
		Update("checked_at", tx.Now).Error
	if err != nil {
		return nil, fmt.Errorf("claim exported periods due at %s: %w", dueAt.Format(time.RFC3339), err)
	}
	return periods, nil
}

func storeCheckResults(tx *database.Tx, periods []model.ExportedPeriod) error {
	outdatedCount := 0
	for _, period := range periods {
		// An export during the check has set another CheckedAt, and its row stands.
		result := tx.DB.Model(&period).Where("checked_at = ?", period.CheckedAt).Update("is_outdated", period.IsOutdated)
		if result.Error != nil {
			return fmt.Errorf("update exported period periodStart=%s: %w", period.PeriodStart, result.Error)
		}
		if period.IsOutdated && result.RowsAffected > 0 {
			outdatedCount++
		}
	}
	if outdatedCount == 0 {
		return nil
	}
	admins, err := authorization.LoadApprovers(tx, nil)
	if err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicTimecard, admins.ListIDs()...)
	return notification.Store(tx, notification.Draft{
		MemberIDs:  admins.ListIDs(),
		Category:   api.NotificationCategoryReminder,
		Kind:       "exports_outdated",
		Params:     model.NotificationParams{Count: outdatedCount},
		RecordType: api.RecordTypePayrollExport,
	})
}
