package payroll

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
	"turnout/server/internal/timeoff"
)

// GetOvertime returns the figures of a pay period of the actor, or of a member whom the actor approves for.
func (s *Service) GetOvertime(ctx context.Context, actor authorization.Actor, params api.GetOvertimeParams) (api.Overtime, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, params.MemberID)
	if err != nil {
		return api.Overtime{}, err
	}
	return loadAPIOvertime(tx, actor, tx.Organization.FindTimecardPeriod(lo.FromPtrOr(params.Period, tx.Today())), member)
}

func loadAPIOvertime(tx *database.Tx, actor authorization.Actor, period model.TimecardPeriod, member model.Member) (api.Overtime, error) {
	timecard, err := loadTimecard(tx, period, member)
	if err != nil {
		return api.Overtime{}, err
	}
	totals := sumLines(timecard.lines)
	result := api.Overtime{
		Member:          timecard.getMemberRef(),
		PeriodStart:     period.StartDate,
		PeriodEnd:       period.EndDate,
		Rule:            toAPIRule(*timecard.getRule()),
		CreditedMinutes: totals.RegularMinutes + totals.OvertimeMinutes,
		RegularMinutes:  totals.RegularMinutes,
		OvertimeMinutes: totals.OvertimeMinutes,
		TimeOffMinutes:  totals.TimeOffMinutes,
		WorkPeriods:     lo.Map(timecard.listWorkPeriods(), timecard.toAPIWorkPeriod),
		Status:          timecard.status,
		Issues:          timecard.issues,
	}
	if err := addLinesAndCompTime(tx, &result, timecard); err != nil {
		return result, err
	}
	if err := addSwapsAndApproval(tx, &result, timecard); err != nil {
		return result, err
	}
	err = addActions(tx, &result, timecard, actor)
	return result, err
}

func addLinesAndCompTime(tx *database.Tx, result *api.Overtime, timecard memberTimecard) error {
	var deposit model.CompTimeDeposit
	if rule := timecard.bankRule; rule != nil {
		balances, err := timeoff.LoadBalances(tx, model.IDList{timecard.member.ID})
		if err != nil {
			return err
		}
		deposit = timecard.calculateDeposit(balances)
		result.CompTime = &api.CompTime{
			PtoTypeID:      *rule.CompTimePtoTypeID,
			CapHours:       rule.CompTimeCapHours,
			ElectedMinutes: timecard.electedMinutes,
			BankedMinutes:  deposit.BankedMinutes,
			EarnedMinutes:  float64(deposit.BankedMinutes) * compTimeRate,
		}
	}
	result.Lines = lo.Map(bankOvertime(timecard.lines, deposit.BankedMinutes), toAPILine)
	return nil
}

func addSwapsAndApproval(tx *database.Tx, result *api.Overtime, timecard memberTimecard) error {
	swappedShifts := lo.Filter(timecard.record.Shifts, func(shift model.Shift, _ int) bool {
		isSwapped := shift.AssignmentKind == api.AssignmentKindSwap || shift.AssignmentKind == api.AssignmentKindCover
		return isSwapped && timecard.period.Interval.Contains(shift.AnchorAt)
	})
	var memberIDs model.IDList
	for _, shift := range swappedShifts {
		memberIDs = append(memberIDs, *shift.AssigneeID, overtime.GetCreditedMemberID(shift))
	}
	approval := timecard.approval
	if approval != nil {
		memberIDs = append(memberIDs, approval.ApproverID)
	}
	names, err := database.LoadMemberNames(tx, memberIDs)

	result.SwappedShifts = lo.Map(swappedShifts, func(shift model.Shift, _ int) api.SwappedShift {
		return api.SwappedShift{
			ShiftID:        shift.ID,
			Start:          shift.StartAt,
			End:            shift.EndAt,
			Assignee:       *names.FindRef(shift.AssigneeID),
			CreditedMember: *names.FindRef(new(overtime.GetCreditedMemberID(shift))),
		}
	})
	if approval != nil {
		result.Approval = &api.TimecardApproval{Approver: *names.FindRef(&approval.ApproverID), ApprovedAt: approval.ApprovedAt, Totals: sumLines(approval.Lines)}
	}
	return err
}

func addActions(tx *database.Tx, result *api.Overtime, timecard memberTimecard, actor authorization.Actor) error {
	authorizer, err := loadAuthorizer(tx, actor)
	if err != nil {
		return err
	}
	result.AllowedActions, result.BlockedReason = authorizer.listAllowedActions(timecard)
	result.IsExported, err = loadIsExported(tx, timecard)
	if actor.ID == timecard.member.ID && timecard.validateElection(result.IsExported) == nil {
		result.AllowedActions = append(result.AllowedActions, api.TimecardActionElectCompTime)
	}
	return err
}

// listWorkPeriods returns the work periods that hold minutes of the timecard and, during its pay period, the current one.
func (t memberTimecard) listWorkPeriods() []overtime.WorkPeriod {
	now, workPeriods := t.record.Now, overtime.CalculateOvertime(*t.record)
	currentRule := t.record.FindRule(now)
	isCurrent := func(workPeriod overtime.WorkPeriod) bool {
		return t.period.Interval.Contains(now) && workPeriod.Interval.Contains(now) && workPeriod.Rule == currentRule
	}
	if !lo.SomeBy(workPeriods, isCurrent) {
		workPeriods = append(workPeriods, t.record.StartWorkPeriod(currentRule, now, workPeriods))
	}
	return lo.Filter(workPeriods, func(workPeriod overtime.WorkPeriod, _ int) bool {
		return isCurrent(workPeriod) || lo.SomeBy(workPeriod.Segments, t.includesSegment)
	})
}

func (t memberTimecard) includesSegment(segment overtime.Segment) bool {
	return t.period.Interval.Contains(segment.AnchorAt)
}

func (t memberTimecard) toAPIWorkPeriod(workPeriod overtime.WorkPeriod, _ int) api.WorkPeriod {
	return api.WorkPeriod{
		Start:           workPeriod.Interval.Start,
		End:             workPeriod.Interval.End,
		Rule:            toAPIRule(*workPeriod.Rule),
		CarriedMinutes:  workPeriod.CarriedMinutes,
		TimeOffMinutes:  workPeriod.TimeOffMinutes,
		CountedMinutes:  workPeriod.CountedMinutes,
		OvertimeMinutes: workPeriod.OvertimeMinutes,
		UpcomingMinutes: t.record.CountUpcomingMinutes(workPeriod.Interval),
		Entries: lo.Map(workPeriod.Segments, func(segment overtime.Segment, _ int) api.WorkPeriodEntry {
			return api.WorkPeriodEntry{
				Date:            orgtime.DateOf(segment.AnchorAt, t.period.Location),
				Start:           segment.Interval.Start,
				End:             segment.Interval.End,
				Source:          segment.Source,
				IsInPayPeriod:   t.includesSegment(segment),
				RegularMinutes:  segment.RegularMinutes,
				OvertimeMinutes: segment.OvertimeMinutes,
				CountedMinutes:  segment.CountedMinutes,
			}
		}),
	}
}
