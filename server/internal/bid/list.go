package bid

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/shift"
	"turnout/server/internal/staffing"
)

var awardOrder = database.PageOrder[model.Award, time.Time]{
	Column:       "created_at",
	IsDescending: true,
	GetKey:       func(award model.Award) (time.Time, uuid.UUID) { return award.CreatedAt, award.ID },
}

// ListShiftBids returns a shift's actionable bids in rank order.
func (s *Service) ListShiftBids(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, params api.ListShiftBidsParams) (api.BidList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	if _, err := GetShiftAsApprover(tx, actor, shiftID); err != nil {
		return api.BidList{}, err
	}
	bids, err := LoadActionableBids(tx, shiftID)
	if err != nil {
		return api.BidList{}, err
	}
	r, err := loadReview(tx, actor, bids...)
	if err != nil {
		return api.BidList{}, err
	}
	bidders, nextCursor, err := r.rankingsByShiftID[shiftID].GetPage(params.Cursor, params.Limit)
	if err != nil {
		return api.BidList{}, err
	}
	items, err := r.loadAPIBids(tx, lo.Map(bidders, func(bidder *staffing.Candidate, _ int) model.Bid { return *bidder.Bid }))
	return api.BidList{Items: items, NextCursor: nextCursor}, err
}

// ListShiftAwards returns the awards of a shift, with the award of the whole for a part that was split off later.
func (s *Service) ListShiftAwards(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, params api.ListShiftAwardsParams) (api.AwardList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	target, err := GetShiftAsApprover(tx, actor, shiftID)
	if err != nil {
		return api.AwardList{}, err
	}
	awards, nextCursor, err := awardOrder.FindPage(tx.Query().Where("shift_id = ? OR id = ?", shiftID, target.AwardID), params.Cursor, params.Limit)
	if err != nil {
		return api.AwardList{}, err
	}
	names, err := database.LoadMemberNames(tx, lo.FlatMap(awards, func(award model.Award, _ int) []uuid.UUID {
		return []uuid.UUID{award.MemberID, award.ApproverID}
	}))
	items := lo.Map(awards, func(award model.Award, _ int) api.Award { return toAPIAward(award, names) })
	return api.AwardList{Items: items, NextCursor: nextCursor}, err
}

func toAPIAward(award model.Award, names database.Names) api.Award {
	return api.Award{
		ID:             award.ID,
		ShiftID:        award.ShiftID,
		Member:         *names.FindRef(&award.MemberID),
		Approver:       *names.FindRef(&award.ApproverID),
		Kind:           award.Kind,
		Ranking:        award.Ranking,
		CandidateCount: award.CandidateCount,
		IsOutOfOrder:   award.IsOutOfOrder,
		Reason:         award.Reason,
		CreatedAt:      award.CreatedAt,
	}
}

// GetShiftAsApprover loads a shift, or fails with 403 unless the actor approves for its unit.
func GetShiftAsApprover(tx *database.Tx, actor authorization.Actor, shiftID uuid.UUID) (model.Shift, error) {
	target, err := shift.GetVisibleShift(tx, actor, shiftID)
	if err != nil {
		return model.Shift{}, err
	}
	return target, authorization.RequireUnitApprover(actor, target.UnitID)
}
