package timeoff

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// requestReview is what an approver decides a pending request by.
type requestReview struct {
	approvalPlan
	warnings  []api.Warning
	othersOff []api.MemberRef
}

// memberDayOff is a date on which a member has approved time off.
type memberDayOff struct {
	MemberID    uuid.UUID
	DisplayName string
	UnitIDs     model.IDList
	Date        orgtime.Date
}

// loadReviews returns the review of each pending one of records, by request id. For a worker it holds only the plan.
func loadReviews(tx *database.Tx, actor authorization.Actor, records []requestRecord) (map[uuid.UUID]requestReview, error) {
	records = lo.Filter(records, func(record requestRecord, _ int) bool { return record.Status == api.TimeOffStatusPending })
	if len(records) == 0 {
		return nil, nil
	}
	plans, err := loadApprovalPlans(tx, records)
	if err != nil {
		return nil, err
	}
	warnings := make([][]api.Warning, len(records))
	var daysOff []memberDayOff
	if actor.IsApprover() {
		proposals := lo.Map(plans, func(plan approvalPlan, _ int) []schedule.Change { return plan.changes })
		if warnings, err = staffing.FindWarnings(tx, proposals); err != nil {
			return nil, err
		}
		if daysOff, err = loadUnitDaysOff(tx, records); err != nil {
			return nil, err
		}
	}
	reviews := map[uuid.UUID]requestReview{}
	for index, record := range records {
		reviews[record.ID] = requestReview{plans[index], warnings[index], listOthersOff(record, daysOff)}
	}
	return reviews, nil
}

// loadUnitDaysOff returns the approved days off in the units and around the dates of records, by member name.
func loadUnitDaysOff(tx *database.Tx, records []requestRecord) ([]memberDayOff, error) {
	period := getBoundingPeriod(records)
	unitIDs := lo.Uniq(lo.FlatMap(records, func(record requestRecord, _ int) []uuid.UUID { return record.member.UnitIDs }))
	return database.FindAll[memberDayOff](tx.Query().Table("time_off_days").
		Select("member_id, display_name, unit_ids, date").
		Joins("JOIN members ON members.id = member_id AND unit_ids && ?", model.IDList(unitIDs)).
		Where("is_approved AND NOT is_excluded AND active AND date BETWEEN ? AND ?", period.StartDate, period.EndDate).
		Order("sort_name"))
}

func listOthersOff(record requestRecord, daysOff []memberDayOff) []api.MemberRef {
	excludedDates := listExcludedDates(record.days)
	return lo.Uniq(lo.FilterMap(daysOff, func(day memberDayOff, _ int) (api.MemberRef, bool) {
		isSameDate := record.Period().Contains(day.Date) && !slices.Contains(excludedDates, day.Date)
		isColleague := day.MemberID != record.MemberID && day.UnitIDs.ContainsAny(record.member.UnitIDs)
		return api.MemberRef{ID: day.MemberID, DisplayName: day.DisplayName}, isSameDate && isColleague
	}))
}
