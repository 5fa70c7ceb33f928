package bid

import (
	"context"
	"time"

	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// NotifyClosedBidding tells approvers, once, of each open shift whose bidCloseAt has passed.
// Several servers can run it at the same time.
func (s *Service) NotifyClosedBidding(ctx context.Context) error {
	return s.store.ForEachOrganization(ctx, filterNewlyClosedShifts(s.store.DB, s.store.Now()), func(ctx context.Context, scope database.Scope) error {
		return database.ExecLocked(ctx, s.store, scope, notifyApprovers)
	})
}

func filterNewlyClosedShifts(query *gorm.DB, now time.Time) *gorm.DB {
	return query.Model(&model.Shift{}).Where("status = 'open' AND bid_close_at <= ? AND end_at > ?", now, now).
		Where("NOT EXISTS (SELECT FROM bid_closings WHERE shift_id = shifts.id AND closed_at = shifts.bid_close_at)")
}

func notifyApprovers(tx *database.Tx) error {
	shifts, err := database.FindAll[model.Shift](filterNewlyClosedShifts(tx.Query(), tx.Now))
	if err != nil || len(shifts) == 0 {
		return err
	}
	approvers, err := authorization.LoadApprovers(tx, model.ListUnitIDs(shifts))
	if err != nil {
		return err
	}

	digest := schedule.ShiftDigest{}
	closings := make([]model.BidClosing, len(shifts))
	for index, shift := range shifts {
		closings[index] = model.BidClosing{ShiftID: shift.ID, ClosedAt: *shift.BidCloseAt}
		for _, approverID := range approvers.ListIDs(shift.UnitID) {
			digest.Add(approverID, "bidding_closed", shift)
		}
	}
	if err := database.Insert(tx, closings...); err != nil {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicOpenShifts)
	return digest.Store(tx, api.NotificationCategoryBid, "bidding_closed_summary")
}
