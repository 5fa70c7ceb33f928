package bid

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// review holds the records that decide what the actor may do with some bids.
type review struct {
	actor             authorization.Actor
	now               time.Time
	approvers         authorization.Approvers
	shiftsByID        map[uuid.UUID]model.Shift
	rankingsByShiftID map[uuid.UUID]staffing.Ranking
}

func loadReview(tx *database.Tx, actor authorization.Actor, bids ...model.Bid) (result review, err error) {
	result.actor, result.now = actor, tx.Now
	if result.shiftsByID, err = loadShifts(tx, bids); err != nil {
		return review{}, err
	}
	if result.rankingsByShiftID, err = loadRankingsWithConflicts(tx, result.shiftsByID); err != nil {
		return review{}, err
	}
	result.approvers, err = authorization.LoadApproversForDecision(tx, actor, model.ListUnitIDs(lo.Values(result.shiftsByID)))
	return result, err
}

func loadRankingsWithConflicts(tx *database.Tx, shiftsByID map[uuid.UUID]model.Shift) (map[uuid.UUID]staffing.Ranking, error) {
	bids, err := LoadActionableBids(tx, lo.Keys(shiftsByID)...)
	if err != nil {
		return nil, err
	}
	rankings, err := staffing.LoadBidRankings(tx, bids)
	if err != nil {
		return nil, err
	}
	availability, err := schedule.LoadAvailability(tx, listBidderIDs(bids), lo.Values(lo.PickByKeys(shiftsByID, lo.Keys(rankings))))
	if err != nil {
		return nil, err
	}
	for shiftID, ranking := range rankings {
		for _, bidder := range ranking {
			bidder.Conflict = availability.FindConflict(bidder.Member, shiftsByID[shiftID])
		}
	}
	return rankings, nil
}

// findBidder returns the bid's entry in its shift's ranking, or nil when the bid is not actionable.
func (r review) findBidder(bid model.Bid) *staffing.Candidate {
	if bid.Status != api.BidStatusPending {
		return nil
	}
	return r.rankingsByShiftID[bid.ShiftID].FindCandidate(bid.MemberID)
}

func (r review) isExpired(bid model.Bid) bool {
	return bid.Status == api.BidStatusPending && !r.shiftsByID[bid.ShiftID].EndAt.After(r.now)
}

// checkAction returns the refusal that action on bid gets, or nil when the actor may take it.
func (r review) checkAction(bid model.Bid, action api.BidAction) error {
	if err := r.authorizeAction(bid, action); err != nil {
		return err
	}
	switch bidder := r.findBidder(bid); {
	case r.isExpired(bid):
		return apperror.Conflict("shift_ended", "shift id=%s has ended", bid.ShiftID)
	case bidder == nil:
		return apperror.Conflict("bid_not_pending", "bid id=%s has status %s, expected pending", bid.ID, bid.Status)
	case action == api.BidActionAward && bidder.Conflict != nil:
		return schedule.NewConflictError(*bidder.Conflict)
	default:
		return nil
	}
}

func (r review) authorizeAction(bid model.Bid, action api.BidAction) error {
	if action != api.BidActionWithdraw {
		_, err := r.approvers.AuthorizeDecision(r.actor, []uuid.UUID{r.shiftsByID[bid.ShiftID].UnitID}, r.listPartyIDs(bid, action))
		return err
	}
	if bid.MemberID != r.actor.ID {
		return apperror.Forbidden("forbidden", "bid id=%s belongs to another member", bid.ID)
	}
	return nil
}

// listPartyIDs returns the bidder and, for a rejection, the other bidders on the shift, who gain by it.
func (r review) listPartyIDs(bid model.Bid, action api.BidAction) model.IDList {
	partyIDs := model.IDList{bid.MemberID}
	if action == api.BidActionReject {
		for _, bidder := range r.rankingsByShiftID[bid.ShiftID] {
			partyIDs = append(partyIDs, bidder.Member.ID)
		}
	}
	return partyIDs
}
