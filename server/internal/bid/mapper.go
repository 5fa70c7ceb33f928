package bid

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

var bidActions = []api.BidAction{api.BidActionAward, api.BidActionReject, api.BidActionWithdraw}

// LoadAPIBids maps bids to what the actor may see of them and do with them.
// Each must be the actor's own, or on a shift that the actor approves for.
func LoadAPIBids(tx *database.Tx, actor authorization.Actor, bids []model.Bid) ([]api.Bid, error) {
	r, err := loadReview(tx, actor, bids...)
	if err != nil {
		return nil, err
	}
	return r.loadAPIBids(tx, bids)
}

func loadAPIBid(tx *database.Tx, actor authorization.Actor, bid model.Bid) (api.Bid, error) {
	items, err := LoadAPIBids(tx, actor, []model.Bid{bid})
	return lo.FirstOrEmpty(items), err
}

func (r review) loadAPIBids(tx *database.Tx, bids []model.Bid) ([]api.Bid, error) {
	names, err := database.LoadMemberNames(tx, lo.FlatMap(bids, func(bid model.Bid, _ int) []uuid.UUID {
		return model.CollectIDs(&bid.MemberID, r.shiftsByID[bid.ShiftID].AssigneeID)
	}))
	if err != nil {
		return nil, err
	}
	items := lo.Map(bids, func(bid model.Bid, _ int) api.Bid { return r.toAPIBid(bid, names) })
	if err := r.replaceHiddenShifts(tx, items); err != nil {
		return nil, err
	}
	return items, r.addWarnings(tx, items)
}

func (r review) toAPIBid(bid model.Bid, names database.Names) api.Bid {
	shift := r.shiftsByID[bid.ShiftID]
	result := api.Bid{
		ID:             bid.ID,
		ShiftID:        bid.ShiftID,
		MemberID:       bid.MemberID,
		MemberName:     names[bid.MemberID],
		Note:           bid.Note,
		CreatedAt:      bid.CreatedAt,
		Status:         bid.Status,
		Shift:          schedule.ToSummary(shift, names),
		AllowedActions: lo.Filter(bidActions, func(action api.BidAction, _ int) bool { return r.checkAction(bid, action) == nil }),
	}
	if r.isExpired(bid) {
		result.BlockedReason = &api.BlockedReason{Code: "shift_ended"}
	}
	bidder := r.findBidder(bid)
	if bidder == nil {
		return result
	}
	ranking := r.rankingsByShiftID[bid.ShiftID]
	result.Rank, result.RankReason, result.BidCount = &bidder.Rank, &bidder.Reason, new(len(ranking))
	result.BlockedReason = schedule.ToBlockedReason(bidder.Conflict)
	if r.actor.IsUnitApprover(shift.UnitID) {
		result.IsOutOfOrder = new(ranking.IsOutOfOrder(bidder))
	}
	return result
}

// addWarnings sets the warnings of those items that the actor may award.
func (r review) addWarnings(tx *database.Tx, items []api.Bid) error {
	awardable := lo.Filter(lo.ToSlicePtr(items), func(item *api.Bid, _ int) bool { return lo.Contains(item.AllowedActions, api.BidActionAward) })
	warnings, err := staffing.FindWarnings(tx, lo.Map(awardable, func(item *api.Bid, _ int) []schedule.Change {
		shift := r.shiftsByID[item.ShiftID]
		return []schedule.Change{schedule.NewChange(shift, shift.WithAssignee(item.MemberID, api.AssignmentKindAwarded))}
	}))
	if err != nil {
		return err
	}
	for index, item := range awardable {
		item.Warnings = &warnings[index]
	}
	return nil
}
