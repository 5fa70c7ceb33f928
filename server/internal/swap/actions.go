package swap

import (
	"slices"
	"time"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
)

// actionRule is one edge of a request's state machine.
type actionRule struct {
	action       api.SwapAction
	fromStatuses []api.SwapStatus
	toStatus     api.SwapStatus
	// requiresEligibility is true when a conflict of either party blocks the action.
	requiresEligibility bool
}

var (
	awaitingCounterpart = []api.SwapStatus{api.SwapStatusPendingCounterpart}
	awaitingApproval    = []api.SwapStatus{api.SwapStatusPendingApproval}

	actionRules = []actionRule{
		{api.SwapActionAccept, awaitingCounterpart, api.SwapStatusPendingApproval, true},
		{api.SwapActionDecline, awaitingCounterpart, api.SwapStatusDeclined, false},
		{api.SwapActionHide, awaitingCounterpart, api.SwapStatusPendingCounterpart, true},
		{api.SwapActionApprove, awaitingApproval, api.SwapStatusApproved, true},
		{api.SwapActionDeny, awaitingApproval, api.SwapStatusDenied, false},
		{api.SwapActionCancel, model.PendingSwapStatuses, api.SwapStatusCancelled, false},
	}
)

// permissions decides which actions one actor may take, before eligibility is considered.
type permissions struct {
	actor     authorization.Actor
	approvers authorization.Approvers
	now       time.Time
}

// checkAction fails with 403 when the actor's role forbids the action, and with 409 when the status does.
func (p permissions) checkAction(rule actionRule, request model.SwapRequest) error {
	if err := p.checkRole(rule.action, request); err != nil {
		return err
	}
	status := request.GetStatus(p.now)
	switch {
	case slices.Contains(rule.fromStatuses, status):
		return nil
	case status == api.SwapStatusExpired:
		return apperror.Conflict("swap_expired", "swap request id=%s expired at %s", request.ID, request.ExpiresAt)
	case rule.action == api.SwapActionAccept && request.CounterpartID != nil && *request.CounterpartID != p.actor.ID:
		return apperror.Conflict("cover_taken", "another member accepted swap request id=%s", request.ID)
	default:
		return apperror.Conflict("swap_status_changed", "status is %s, action %s requires one of %v", status, rule.action, rule.fromStatuses)
	}
}

func (p permissions) checkRole(action api.SwapAction, request model.SwapRequest) error {
	isRequester := request.RequesterID == p.actor.ID
	isCounterpart := model.IsSameID(request.CounterpartID, &p.actor.ID)
	isCandidate := request.IsOfferedToAnyone && !isRequester

	var isAllowed bool
	switch action {
	case api.SwapActionApprove, api.SwapActionDeny:
		_, err := p.approvers.AuthorizeDecision(p.actor, request.UnitIDs, request.PartyIDs())
		return err
	case api.SwapActionAccept:
		isAllowed = isCounterpart || isCandidate
	case api.SwapActionDecline:
		isAllowed = isCounterpart
	case api.SwapActionHide:
		isAllowed = isCandidate
	case api.SwapActionCancel:
		isAllowed = isRequester
	}
	if !isAllowed {
		return apperror.Forbidden("forbidden", "member id=%s may not %s swap request id=%s", p.actor.ID, action, request.ID)
	}
	return nil
}

// assumeCounterpart returns request with the actor as its counterpart, when it has none and the actor could be.
func assumeCounterpart(request model.SwapRequest, actor authorization.Actor) model.SwapRequest {
	if request.CounterpartID == nil && request.RequesterID != actor.ID {
		request.CounterpartID = &actor.ID
	}
	return request
}
