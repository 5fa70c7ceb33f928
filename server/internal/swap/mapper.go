package swap

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

func loadAPIRequest(tx *database.Tx, actor authorization.Actor, request model.SwapRequest) (api.SwapRequest, error) {
	items, err := LoadAPIRequests(tx, actor, []model.SwapRequest{request})
	return lo.FirstOrEmpty(items), err
}

// LoadAPIRequests maps requests, in their order, to what the actor may see of them and do with them.
func LoadAPIRequests(tx *database.Tx, actor authorization.Actor, requests []model.SwapRequest) ([]api.SwapRequest, error) {
	evaluations, err := evaluateRequests(tx, actor, lo.Filter(requests, func(request model.SwapRequest, _ int) bool { return request.IsPending(tx.Now) }))
	if err != nil {
		return nil, err
	}
	memberNames, err := database.LoadMemberNames(tx, lo.FlatMap(requests, func(request model.SwapRequest, _ int) []uuid.UUID {
		storedCreditIDs := lo.Map(request.Shifts, func(shift model.SwapShift, _ int) *uuid.UUID { return shift.CreditedMemberID })
		pendingCreditIDs := listCreditedMemberIDs(tx.Organization, evaluations[request.ID].transfers)
		return slices.Concat(request.PartyIDs(), model.CollectIDs(storedCreditIDs...), pendingCreditIDs)
	}))
	if err != nil {
		return nil, err
	}
	return lo.Map(requests, func(request model.SwapRequest, _ int) api.SwapRequest {
		result := toAPIRequest(request, memberNames, tx.Now)
		if evaluation, isPending := evaluations[request.ID]; isPending {
			result.AllowedActions, result.BlockedReason, result.Warnings = evaluation.allowedActions, evaluation.blockedReason, evaluation.warnings
			result.Credits = toAPICredits(tx.Organization, evaluation.transfers, memberNames)
		}
		return result
	}), nil
}

// toAPIRequest maps the stored fields, which are the same for every reader.
func toAPIRequest(request model.SwapRequest, memberNames database.Names, now time.Time) api.SwapRequest {
	result := api.SwapRequest{
		ID:                 request.ID,
		Type:               request.Type,
		RequesterID:        request.RequesterID,
		RequesterName:      memberNames[request.RequesterID],
		RequesterShiftID:   request.RequesterShiftID,
		RequesterShift:     toShiftSummary(request.Shifts[0], memberNames),
		CounterpartID:      request.CounterpartID,
		CounterpartName:    memberNames.Find(request.CounterpartID),
		CounterpartShiftID: request.CounterpartShiftID,
		Status:             request.GetStatus(now),
		ApproverID:         request.ApproverID,
		CreatedAt:          request.CreatedAt,
		UpdatedAt:          request.UpdatedAt,
		ExpiresAt:          request.ExpiresAt,
		AllowedActions:     []api.SwapAction{},
		Credits: lo.FilterMap(request.Shifts, func(shift model.SwapShift, _ int) (api.SwapCredit, bool) {
			return api.SwapCredit{ShiftStart: shift.StartAt, Member: memberNames.FindRef(shift.CreditedMemberID)}, shift.CreditedMemberID != nil
		}),
	}
	if request.CounterpartShiftID != nil {
		result.CounterpartShift = new(toShiftSummary(request.Shifts[1], memberNames))
	}
	if result.Status == api.SwapStatusExpired {
		result.UpdatedAt = request.ExpiresAt
	}
	return result
}

func toShiftSummary(shift model.SwapShift, memberNames database.Names) api.ShiftSummary {
	return api.ShiftSummary{
		ID:           shift.ID,
		UnitID:       shift.UnitID,
		PositionID:   shift.PositionID,
		Start:        shift.StartAt,
		End:          shift.EndAt,
		AssigneeID:   &shift.AssigneeID,
		AssigneeName: memberNames.Find(&shift.AssigneeID),
		Status:       api.ShiftStatusPublished,
	}
}
