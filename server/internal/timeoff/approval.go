package timeoff

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// approvalPlan is what approving a pending request would do to the current schedule.
type approvalPlan struct {
	days    []model.TimeOffDay
	changes []schedule.Change
	balance model.PtoBalance
	// refusal is nil when the request can be approved.
	refusal error
}

// loadApprovalPlans plans each of records again, in their order. The number of queries does not depend on their count.
func loadApprovalPlans(tx *database.Tx, records []requestRecord) ([]approvalPlan, error) {
	memberIDs := lo.UniqMap(records, func(record requestRecord, _ int) uuid.UUID { return record.MemberID })
	schedules, err := loadSchedules(tx, memberIDs, getBoundingPeriod(records))
	if err != nil {
		return nil, err
	}
	balances, err := LoadBalances(tx, memberIDs)
	if err != nil {
		return nil, err
	}
	ptoTypes, err := loadPtoTypes(tx)
	ptoTypesByID := lo.KeyBy(ptoTypes, func(ptoType model.PtoType) uuid.UUID { return ptoType.ID })
	return lo.Map(records, func(record requestRecord, _ int) approvalPlan {
		return schedules[record.MemberID].planApproval(record, ptoTypesByID[record.PtoTypeID].Unit, balances.Get(record.MemberID, record.PtoTypeID))
	}), err
}

func getBoundingPeriod(records []requestRecord) orgtime.Period {
	period := records[0].Period()
	for _, record := range records {
		period = orgtime.Period{StartDate: min(period.StartDate, record.StartDate), EndDate: max(period.EndDate, record.EndDate)}
	}
	return period
}

func (s memberSchedule) planApproval(record requestRecord, unit api.PtoUnit, balance model.PtoBalance) approvalPlan {
	// When a schedule change makes two pending requests overlap, the first to be approved succeeds.
	s.daysOff = lo.Filter(s.daysOff, func(day model.TimeOffDay, _ int) bool { return day.IsApproved })
	days := s.planRequest(requestTerms{
		period:        record.Period(),
		excludedDates: listExcludedDates(record.days),
		startTime:     record.StartTime,
		hoursPerDay:   record.HoursPerDay,
		unit:          unit,
	}).days
	return approvalPlan{
		days:    days,
		changes: s.planShiftChanges(record.ID, days),
		balance: balance,
		refusal: cmp.Or(s.requireNoConflicts(days), requireBalance(record.TotalAmount, balance.Available)),
	}
}

func approveRequest(tx *database.Tx, record *requestRecord, change transition) error {
	plans, err := loadApprovalPlans(tx, []requestRecord{*record})
	if err != nil {
		return err
	}
	plan := plans[0]
	if plan.refusal != nil {
		return plan.refusal
	}
	record.Status, record.ApproverID, change.cause = api.TimeOffStatusApproved, tx.ActorID, api.PtoLedgerCauseApproval
	if err := updateRequest(tx, record.TimeOffRequest, change); err != nil {
		return err
	}
	if err := database.Delete[model.TimeOffDay](tx.Query().Where("request_id = ?", record.ID)); err != nil {
		return err
	}
	if err := insertDays(tx, record.TimeOffRequest, plan.days); err != nil {
		return err
	}
	return applyShiftChanges(tx, plan.changes)
}

// applyShiftChanges leaves telling the member to the request's own notification. It passes no reason,
// because a shift's history is also read by approvers who are not the member's.
func applyShiftChanges(tx *database.Tx, changes []schedule.Change) error {
	return schedule.ApplyShiftChanges(tx, changes, schedule.Options{SkipAssigneeNotifications: true})
}
