package payroll

import (
	"context"
	"maps"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/timeoff"
)

// ApproveTimecard approves one member's current figures. It changes nothing when they are already approved.
func (s *Service) ApproveTimecard(ctx context.Context, actor authorization.Actor, input api.TimecardApprovalInput) (api.Overtime, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.Overtime{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Overtime, error) {
		member, err := authorization.GetReadableMember(tx, actor, &input.MemberID)
		if err != nil {
			return api.Overtime{}, err
		}
		period := tx.Organization.FindTimecardPeriod(input.Period)
		timecards, authorizer, err := lockTimecards(tx, actor, period, []model.Member{member})
		if err != nil {
			return api.Overtime{}, err
		}
		if err := authorizer.authorizeApproval(timecards[0]); err != nil {
			return api.Overtime{}, err
		}
		if totals := sumLines(timecards[0].lines); totals != lo.FromPtrOr(input.ExpectedTotals, totals) {
			return api.Overtime{}, apperror.Conflict("timecard_changed", "totals are %+v, expectedTotals is %+v", totals, *input.ExpectedTotals)
		}
		if !timecards[0].isApproved() {
			if err := storeApprovals(tx, timecards); err != nil {
				return api.Overtime{}, err
			}
		}
		return loadAPIOvertime(tx, actor, period, member)
	})
}

// ApproveCleanTimecards approves every clean timecard of a pay period that the actor can approve.
func (s *Service) ApproveCleanTimecards(ctx context.Context, actor authorization.Actor, input api.PayPeriodInput) (api.TimecardApprovalCount, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.TimecardApprovalCount{}, err
	}
	count, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (int, error) {
		period := tx.Organization.FindTimecardPeriod(input.Period)
		if err := requirePeriodEnded(period, tx.Now); err != nil {
			return 0, err
		}
		members, err := loadTeamMembers(queryTeamMembers(tx, actor, nil))
		if err != nil {
			return 0, err
		}
		timecards, authorizer, err := lockTimecards(tx, actor, period, members)
		if err != nil {
			return 0, err
		}
		timecards = lo.Filter(timecards, func(timecard memberTimecard, _ int) bool { return authorizer.canApproveAsClean(timecard) })
		return len(timecards), storeApprovals(tx, timecards)
	})
	return api.TimecardApprovalCount{Count: count}, err
}

// lockTimecards locks members against punches and corrections, and returns their timecards under that lock.
func lockTimecards(tx *database.Tx, actor authorization.Actor, period model.TimecardPeriod, members []model.Member) ([]memberTimecard, approvalAuthorizer, error) {
	authorizer, err := loadAuthorizer(tx, actor)
	if err != nil {
		return nil, authorizer, err
	}
	if err := tx.LockMembers(model.ListMemberIDs(members)...); err != nil {
		return nil, authorizer, err
	}
	timecards, err := loadTimecards(tx, period, members)
	return timecards, authorizer, err
}

// storeApprovals stores the figures of timecards, which are of one period, and posts their comp time.
func storeApprovals(tx *database.Tx, timecards []memberTimecard) error {
	if len(timecards) == 0 {
		return nil
	}
	balances, err := timeoff.LoadBalances(tx, lo.Map(timecards, func(timecard memberTimecard, _ int) uuid.UUID { return timecard.member.ID }))
	if err != nil {
		return err
	}

	var approvals []model.TimecardApproval
	var ledgerEntries []model.PtoLedgerEntry
	var auditEntries []audit.Entry
	for _, timecard := range timecards {
		approval := model.TimecardApproval{
			MemberID:       timecard.member.ID,
			PeriodStart:    timecard.period.StartDate,
			OrganizationID: tx.Organization.ID,
			Lines:          timecard.lines,
			CompTime:       timecard.calculateDeposit(balances),
			ApproverID:     *tx.ActorID,
			ApprovedAt:     tx.Now,
		}
		entry := timecard.buildAuditEntry("approved", toApprovalAuditValues(&approval))
		entry.OldValues, entry.IsSelfDecision = toApprovalAuditValues(timecard.approval), approval.ApproverID == approval.MemberID
		approvals, auditEntries = append(approvals, approval), append(auditEntries, entry)
		ledgerEntries = append(ledgerEntries, timecard.buildLedgerEntries(approval.CompTime)...)
	}

	if err := database.Upsert(tx, approvals...); err != nil {
		return err
	}
	if err := database.Update(tx, new(tx.Organization.WithClosedPeriod(timecards[0].period))); err != nil {
		return err
	}
	if err := timeoff.PostLedgerEntries(tx, ledgerEntries...); err != nil {
		return err
	}
	return recordTimecardChanges(tx, auditEntries...)
}

func toApprovalAuditValues(approval *model.TimecardApproval) audit.Values {
	if approval == nil {
		return nil
	}
	totals := sumLines(approval.Lines)
	return audit.Values{
		"regularMinutes":  totals.RegularMinutes,
		"overtimeMinutes": totals.OvertimeMinutes,
		"timeOffMinutes":  totals.TimeOffMinutes,
		"bankedMinutes":   approval.CompTime.BankedMinutes,
	}
}

// buildAuditEntry returns an entry whose RecordID is the member's id, because a timecard has none.
func (t memberTimecard) buildAuditEntry(verb string, newValues audit.Values) audit.Entry {
	maps.Copy(newValues, audit.Values{"memberId": t.member.ID, "periodStart": t.period.StartDate, "periodEnd": t.period.EndDate})
	return audit.Entry{RecordType: api.RecordTypeTimecard, RecordID: t.member.ID, Verb: verb, MemberIDs: model.IDList{t.member.ID}, NewValues: newValues}
}

// recordTimecardChanges stores entries, and queues the live update for their members and the approvers.
func recordTimecardChanges(tx *database.Tx, entries ...audit.Entry) error {
	approverIDs, err := authorization.LoadAllApproverIDs(tx)
	if err != nil {
		return err
	}
	memberIDs := lo.FlatMap(entries, func(entry audit.Entry, _ int) []uuid.UUID { return entry.MemberIDs })
	tx.PublishToMembers(api.LiveTopicTimecard, append(memberIDs, approverIDs...)...)
	return audit.Record(tx, entries...)
}
