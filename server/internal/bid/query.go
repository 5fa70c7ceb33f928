package bid

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// QueryActionableBids starts a query for the pending bids whose shifts have not ended.
func QueryActionableBids(tx *database.Tx) *gorm.DB {
	return tx.Query().Where("bids.status = ?", api.BidStatusPending).
		Where("EXISTS (SELECT FROM shifts WHERE shifts.id = bids.shift_id AND shifts.end_at > ?)", tx.Now)
}

// LoadActionableBids returns the actionable bids on shiftIDs.
func LoadActionableBids(tx *database.Tx, shiftIDs ...uuid.UUID) ([]model.Bid, error) {
	if len(shiftIDs) == 0 {
		return nil, nil
	}
	return database.FindAll[model.Bid](QueryActionableBids(tx).Where("shift_id = ANY(?)", model.IDList(shiftIDs)))
}

// loadShifts returns the shifts of bids, keyed by id.
func loadShifts(tx *database.Tx, bids []model.Bid) (map[uuid.UUID]model.Shift, error) {
	shifts, err := database.GetByIDs[model.Shift](tx, lo.Map(bids, func(bid model.Bid, _ int) uuid.UUID { return bid.ShiftID }))
	return lo.KeyBy(shifts, func(shift model.Shift) uuid.UUID { return shift.ID }), err
}

// loadMemberBids returns a member's actionable bids, and their shifts keyed by id.
func loadMemberBids(tx *database.Tx, memberID uuid.UUID) ([]model.Bid, map[uuid.UUID]model.Shift, error) {
	bids, err := database.FindAll[model.Bid](QueryActionableBids(tx).Where("member_id = ?", memberID))
	if err != nil {
		return nil, nil, err
	}
	shiftsByID, err := loadShifts(tx, bids)
	return bids, shiftsByID, err
}

func listBidderIDs(bids []model.Bid) model.IDList {
	return lo.Map(bids, func(bid model.Bid, _ int) uuid.UUID { return bid.MemberID })
}
