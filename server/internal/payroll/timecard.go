package payroll

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/overtime"
)

// memberTimecard is one member's current figures of a pay period, beside those that were approved.
// Its status comes from comparing the two, so no other feature has to report its changes.
type memberTimecard struct {
	member model.Member
	period model.TimecardPeriod
	record *overtime.Record
	// lines hold banked minutes as overtime.
	lines  []model.PayLine
	issues []api.TimecardIssue
	// bankRule holds the comp-time bank and cap. It is nil when the member cannot bank overtime.
	bankRule       *model.PayRule
	electedMinutes int
	approval       *model.TimecardApproval
	status         api.TimecardStatus
}

// loadTimecards returns the timecard of each of members, in their order. The number of queries does not depend on their count.
func loadTimecards(tx *database.Tx, period model.TimecardPeriod, members []model.Member) ([]memberTimecard, error) {
	return loadSelectedTimecards(tx, period, members, overtime.Selection{})
}

// loadTimecard returns one member's timecard, with the whole of its work periods.
func loadTimecard(tx *database.Tx, period model.TimecardPeriod, member model.Member) (memberTimecard, error) {
	timecards, err := loadSelectedTimecards(tx, period, []model.Member{member}, overtime.Selection{IncludesWholeWorkPeriods: true})
	return lo.FirstOrEmpty(timecards), err
}

func loadSelectedTimecards(tx *database.Tx, period model.TimecardPeriod, members []model.Member, selection overtime.Selection) ([]memberTimecard, error) {
	memberIDs := model.ListMemberIDs(members)
	substituteIDs, err := loadSubstituteIDs(tx, period, memberIDs)
	if err != nil {
		return nil, err
	}
	selection.MemberIDs, selection.Interval, selection.Location = lo.Union(memberIDs, substituteIDs), period.Interval, period.Location
	records, err := overtime.LoadRecords(tx, selection)
	if err != nil {
		return nil, err
	}
	corrections, err := database.FindAll[model.Correction](tx.Query().Where("status = ? AND member_id = ANY(?)", api.CorrectionStatusPending, memberIDs))
	if err != nil {
		return nil, err
	}
	elections, err := loadPeriodRows[model.CompTimeElection](tx, period, memberIDs)
	if err != nil {
		return nil, err
	}
	approvals, err := loadPeriodRows[model.TimecardApproval](tx, period, memberIDs)
	if err != nil {
		return nil, err
	}

	correctionsByMember := lo.GroupBy(corrections, func(correction model.Correction) uuid.UUID { return correction.MemberID })
	electionsByMember := lo.KeyBy(elections, func(election model.CompTimeElection) uuid.UUID { return election.MemberID })
	approvalsByMember := lo.KeyBy(lo.ToSlicePtr(approvals), func(approval *model.TimecardApproval) uuid.UUID { return approval.MemberID })
	return lo.Map(members, func(member model.Member, _ int) memberTimecard {
		timecard := memberTimecard{
			member:         member,
			period:         period,
			record:         records[member.ID],
			lines:          buildLines(period, *records[member.ID]),
			issues:         findIssues(period, records, member, correctionsByMember[member.ID]),
			electedMinutes: electionsByMember[member.ID].Minutes,
			approval:       approvalsByMember[member.ID],
		}
		if rule := timecard.getRule(); tx.Organization.IsPublicAgency && rule.CompTimePtoTypeID != nil {
			timecard.bankRule = rule
		}
		timecard.status = timecard.deriveStatus()
		return timecard
	}), nil
}

// loadSubstituteIDs returns who works the shifts of period that memberIDs are credited with.
func loadSubstituteIDs(tx *database.Tx, period model.TimecardPeriod, memberIDs model.IDList) (model.IDList, error) {
	shifts, err := database.FindAll[model.Shift](tx.Query().Distinct("assignee_id").
		Where("credited_member_id = ANY(?) AND start_at >= ? AND start_at < ?",
			memberIDs, period.Interval.Start, period.Interval.End.Add(model.MaxShiftDuration)))
	return lo.Map(shifts, func(shift model.Shift, _ int) uuid.UUID { return *shift.AssigneeID }), err
}

func loadPeriodRows[Row any](tx *database.Tx, period model.TimecardPeriod, memberIDs model.IDList) ([]Row, error) {
	return database.FindAll[Row](tx.Query().Where("period_start = ? AND member_id = ANY(?)", period.StartDate, memberIDs))
}

// getRule returns the member's rule on the last date of the period.
func (t memberTimecard) getRule() *model.PayRule { return t.record.Rules.FindRule(t.period.EndDate) }

func (t memberTimecard) getMemberRef() api.MemberRef {
	return api.MemberRef{ID: t.member.ID, DisplayName: t.member.DisplayName}
}

// deriveStatus ignores the banked minutes. They depend on the balance at approval, which later time off changes.
func (t memberTimecard) deriveStatus() api.TimecardStatus {
	deposit := t.getRequestedDeposit()
	switch {
	case t.record.Now.Before(t.period.Interval.End):
		return api.TimecardStatusInProgress
	case t.approval == nil:
		return lo.Ternary(t.isEmpty(), api.TimecardStatusEmpty, api.TimecardStatusPending)
	case slices.Equal(t.lines, t.approval.Lines) && deposit.RequestedMinutes == t.approval.CompTime.RequestedMinutes &&
		model.IsSameID(deposit.PtoTypeID, t.approval.CompTime.PtoTypeID):
		return api.TimecardStatusApproved
	default:
		return api.TimecardStatusChanged
	}
}

func (t memberTimecard) isApproved() bool { return t.status == api.TimecardStatusApproved }

// isEmpty reports whether the timecard has nothing to pay or to review, now or at its approval.
func (t memberTimecard) isEmpty() bool {
	return len(t.lines) == 0 && len(t.issues) == 0 && (t.approval == nil || len(t.approval.Lines) == 0)
}

func (t memberTimecard) findBlockingIssue() (api.TimecardIssue, bool) {
	return lo.Find(t.issues, func(issue api.TimecardIssue) bool { return issue.IsBlocking })
}
