package swap

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// evaluation is the part of a pending request's API form that depends on the actor and the current schedule.
type evaluation struct {
	transfers      []transfer
	allowedActions []api.SwapAction
	blockedReason  *api.BlockedReason
	// warnings is nil unless the actor is an approver of the request.
	warnings *[]api.Warning
}

// evaluateRequests returns the evaluation of each pending request by its id.
func evaluateRequests(tx *database.Tx, actor authorization.Actor, requests []model.SwapRequest) (map[uuid.UUID]evaluation, error) {
	if len(requests) == 0 {
		return nil, nil
	}
	shifts, err := loadShiftIndex(tx, requests...)
	if err != nil {
		return nil, err
	}
	partyIDs := lo.FlatMap(requests, func(request model.SwapRequest, _ int) []uuid.UUID {
		return assumeCounterpart(request, actor).PartyIDs()
	})
	checker, err := loadEligibilityChecker(tx, partyIDs, lo.Values(shifts))
	if err != nil {
		return nil, err
	}
	unitIDs := lo.FlatMap(requests, func(request model.SwapRequest, _ int) []uuid.UUID { return request.UnitIDs })
	approvers, err := authorization.LoadApproversForDecision(tx, actor, unitIDs)
	if err != nil {
		return nil, err
	}
	warnings, err := loadWarnings(tx, actor, requests, shifts)
	if err != nil {
		return nil, err
	}

	actorPermissions := permissions{actor, approvers, tx.Now}
	return lo.SliceToMap(requests, func(request model.SwapRequest) (uuid.UUID, evaluation) {
		transfers := shifts.listTransfers(assumeCounterpart(request, actor))
		blockedReason := checker.findBlockedReason(transfers)
		if blockedReason != nil {
			// An actor who cannot accept an offer to anyone would not be credited either.
			transfers = shifts.listTransfers(request)
		}
		allowedActions := actorPermissions.listAllowedActions(request, blockedReason == nil)
		return request.ID, evaluation{transfers, allowedActions, blockedReason, warnings[request.ID]}
	}), nil
}

func (p permissions) listAllowedActions(request model.SwapRequest, isEligible bool) []api.SwapAction {
	return lo.FilterMap(actionRules, func(rule actionRule, _ int) (api.SwapAction, bool) {
		isRedundant := rule.action == api.SwapActionHide && request.HiddenByMemberIDs.Contains(p.actor.ID)
		return rule.action, !isRedundant && (isEligible || !rule.requiresEligibility) && p.checkAction(rule, request) == nil
	})
}

func loadWarnings(tx *database.Tx, actor authorization.Actor, requests []model.SwapRequest, shifts shiftIndex) (map[uuid.UUID]*[]api.Warning, error) {
	requests = lo.Filter(requests, func(request model.SwapRequest, _ int) bool {
		return request.CounterpartID != nil && actor.IsUnitApprover(request.UnitIDs...)
	})
	if len(requests) == 0 {
		return nil, nil
	}
	warnings, err := staffing.FindWarnings(tx, lo.Map(requests, func(request model.SwapRequest, _ int) []schedule.Change {
		return buildChanges(tx.Organization, shifts.listTransfers(request))
	}))
	if err != nil {
		return nil, err
	}
	warningsByRequestID := map[uuid.UUID]*[]api.Warning{}
	for index, request := range requests {
		warningsByRequestID[request.ID] = new(lo.CoalesceSliceOrEmpty(warnings[index]))
	}
	return warningsByRequestID, nil
}

// eligibilityChecker runs the eligibility check for many transfers without further queries.
type eligibilityChecker struct {
	membersByID  map[uuid.UUID]model.Member
	availability schedule.Availability
}

func loadEligibilityChecker(tx *database.Tx, memberIDs []uuid.UUID, shifts []model.Shift) (eligibilityChecker, error) {
	membersByID, err := database.GetMembersByID(tx, memberIDs)
	if err != nil {
		return eligibilityChecker{}, err
	}
	availability, err := schedule.LoadAvailability(tx, memberIDs, shifts)
	return eligibilityChecker{membersByID, availability}, err
}

// findBlockedReason returns the first conflict that the transfers of one request would cause, or nil.
func (c eligibilityChecker) findBlockedReason(transfers []transfer) *api.BlockedReason {
	releasedShiftIDs := lo.Map(transfers, func(t transfer, _ int) uuid.UUID { return t.shift.ID })
	for _, t := range transfers {
		if t.recipientID == nil {
			continue
		}
		if conflict := c.availability.FindConflict(c.membersByID[*t.recipientID], t.shift, releasedShiftIDs...); conflict != nil {
			return schedule.ToBlockedReason(conflict)
		}
	}
	return nil
}
