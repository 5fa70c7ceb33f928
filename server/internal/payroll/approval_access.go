package payroll

import (
	"errors"
	"time"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// approvalAuthorizer decides both the approvals and allowedActions.
type approvalAuthorizer struct {
	actor     authorization.Actor
	approvers authorization.Approvers
}

func loadAuthorizer(tx *database.Tx, actor authorization.Actor) (approvalAuthorizer, error) {
	// Other approvers matter only for the actor's own timecard.
	approvers, err := authorization.LoadApproversForDecision(tx, actor, actor.UnitIDs)
	return approvalAuthorizer{actor, approvers}, err
}

// authorizeApproval fails with 403 when the actor may not approve timecard, and with 409 when nobody can yet.
func (a approvalAuthorizer) authorizeApproval(timecard memberTimecard) error {
	if _, err := a.approvers.AuthorizeDecision(a.actor, timecard.member.UnitIDs, model.IDList{timecard.member.ID}); err != nil {
		return err
	}
	if err := requirePeriodEnded(timecard.period, timecard.record.Now); err != nil {
		return err
	}
	if issue, found := timecard.findBlockingIssue(); found {
		return apperror.Conflict(blockingIssueErrorCodes[issue.Code], "timecard has issue %s on dates %v", issue.Code, issue.Dates)
	}
	return nil
}

func (a approvalAuthorizer) canApproveAsClean(timecard memberTimecard) bool {
	return len(timecard.issues) == 0 && !timecard.isApproved() && !timecard.isEmpty() && a.authorizeApproval(timecard) == nil
}

// listAllowedActions also returns, to one of the member's approvers, why they cannot approve.
func (a approvalAuthorizer) listAllowedActions(timecard memberTimecard) ([]api.TimecardAction, *api.BlockedReason) {
	if timecard.isApproved() || !a.actor.IsUnitApprover(timecard.member.UnitIDs...) {
		return []api.TimecardAction{}, nil
	}
	if err := a.authorizeApproval(timecard); err != nil {
		return []api.TimecardAction{}, toBlockedReason(err)
	}
	return []api.TimecardAction{api.TimecardActionApprove}, nil
}

func requirePeriodEnded(period model.TimecardPeriod, now time.Time) error {
	if now.Before(period.Interval.End) {
		return apperror.Conflict("period_not_ended", "pay period ends at %s, now is %s", period.Interval.End, now)
	}
	return nil
}

// toBlockedReason returns nil unless err is a refusal.
func toBlockedReason(err error) *api.BlockedReason {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return &api.BlockedReason{Code: refusal.Code}
	}
	return nil
}
