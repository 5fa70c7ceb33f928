package shift

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
)

// ListOpenShifts returns one page of the open shifts that have not ended, whether or not they still take bids.
func (s *Service) ListOpenShifts(ctx context.Context, actor authorization.Actor, params api.ListOpenShiftsParams) (api.ShiftList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	// The lower bound on start_at follows from the one on end_at; it limits the index scan.
	query := tx.Query().Where("status = ? AND start_at > ? AND end_at > ?", api.ShiftStatusOpen, tx.Now.Add(-model.MaxShiftDuration), tx.Now)
	switch lo.FromPtr(params.Filter) {
	case api.OpenShiftFilterMyPositions:
		query = query.Where("position_id = ANY(?)", actor.PositionIDs)
	case api.OpenShiftFilterMyBids:
		ownBids := tx.Query().Model(&model.Bid{}).Where("member_id = ? AND status <> ?", actor.ID, api.BidStatusWithdrawn)
		query = query.Where("id IN (?)", ownBids.Select("shift_id"))
	}
	return loadPage(tx, actor, query, params.Cursor, params.Limit)
}
