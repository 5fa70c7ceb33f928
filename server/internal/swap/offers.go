package swap

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// LoadUnansweredOffers returns the requests that await the actor's answer: those that name the actor, and the
// covers offered to anyone that the actor is eligible for and has not hidden.
func LoadUnansweredOffers(tx *database.Tx, actor authorization.Actor) ([]model.SwapRequest, error) {
	isCandidate := tx.DB.Where("counterpart_id IS NULL AND requester_id <> ? AND ? <> ALL(hidden_by_member_ids)", actor.ID, actor.ID).
		Where("(shifts->0->>'positionId')::uuid = ANY(?)", actor.PositionIDs)
	requests, err := database.FindAll[model.SwapRequest](
		schedule.QueryPendingSwaps(tx).Where("status = ?", api.SwapStatusPendingCounterpart).Where(isCandidate.Or("counterpart_id = ?", actor.ID)))
	if err != nil {
		return nil, err
	}
	offersToAnyone, offersToActor := lo.FilterReject(requests, func(request model.SwapRequest, _ int) bool { return request.IsOfferedToAnyone })
	shifts, err := loadShiftIndex(tx, offersToAnyone...)
	if err != nil {
		return nil, err
	}
	availability, err := schedule.LoadAvailability(tx, model.IDList{actor.ID}, lo.Values(shifts))
	if err != nil {
		return nil, err
	}
	eligibleOffers := lo.Filter(offersToAnyone, func(request model.SwapRequest, _ int) bool {
		return availability.FindConflict(actor.Member, shifts[request.RequesterShiftID]) == nil
	})
	return append(offersToActor, eligibleOffers...), nil
}

// loadEligibleMemberIDs returns the members who can accept a cover that is offered to anyone.
func loadEligibleMemberIDs(tx *database.Tx, request model.SwapRequest) ([]uuid.UUID, error) {
	shift, err := database.GetByID[model.Shift](tx, request.RequesterShiftID)
	if err != nil {
		return nil, err
	}
	memberIDs, err := schedule.LoadEligibleMemberIDs(tx, shift)
	return lo.Without(memberIDs, request.RequesterID), err
}
