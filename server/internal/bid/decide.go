package bid

import (
	"context"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// AwardBid gives the shift to the bidder.
func (s *Service) AwardBid(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Bid, error) {
	return s.runAction(ctx, actor, id, api.BidActionAward, func(tx *database.Tx, r review, bid model.Bid) error {
		_, err := AwardShift(tx, AwardInput{
			ID:      model.NewID(),
			Shift:   r.shiftsByID[bid.ShiftID],
			Kind:    api.AwardKindAwarded,
			Ranking: r.rankingsByShiftID[bid.ShiftID],
			Winner:  r.findBidder(bid),
			Reason:  reason,
		})
		return err
	})
}

// RejectBid rejects one bid and leaves the shift open.
func (s *Service) RejectBid(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Bid, error) {
	return s.runAction(ctx, actor, id, api.BidActionReject, func(tx *database.Tx, r review, bid model.Bid) error {
		tx.PublishToOrganization(api.LiveTopicOpenShifts)
		return schedule.RejectBids(tx, schedule.BidRejection{
			Bid:            bid,
			Shift:          r.shiftsByID[bid.ShiftID],
			Reason:         reason,
			IsSelfDecision: r.listPartyIDs(bid, api.BidActionReject).Contains(actor.ID),
		})
	})
}

// WithdrawBid withdraws the actor's own bid.
func (s *Service) WithdrawBid(ctx context.Context, actor authorization.Actor, id uuid.UUID, reason string) (api.Bid, error) {
	return s.runAction(ctx, actor, id, api.BidActionWithdraw, func(tx *database.Tx, r review, bid model.Bid) error {
		return closeBids(tx, api.BidStatusWithdrawn, statusChange{bid: bid, shift: r.shiftsByID[bid.ShiftID], reason: reason})
	})
}

// runAction calls applyAction if the actor may take action on the bid, and returns the bid as it is afterwards.
func (s *Service) runAction(
	ctx context.Context, actor authorization.Actor, id uuid.UUID, action api.BidAction,
	applyAction func(*database.Tx, review, model.Bid) error,
) (api.Bid, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Bid, error) {
		bid, err := database.GetByID[model.Bid](tx, id)
		if err != nil {
			return api.Bid{}, err
		}
		r, err := loadReview(tx, actor, bid)
		if err != nil {
			return api.Bid{}, err
		}
		if err := r.checkAction(bid, action); err != nil {
			return api.Bid{}, err
		}
		if err := applyAction(tx, r, bid); err != nil {
			return api.Bid{}, err
		}
		if bid, err = database.GetByID[model.Bid](tx, id); err != nil {
			return api.Bid{}, err
		}
		return loadAPIBid(tx, actor, bid)
	})
}
