package bid

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/shift"
)

// shiftSnapshotColumns reads a bid's shift from the audit values of the bid's creation.
const shiftSnapshotColumns = `record_id AS bid_id,
	(new_values ->> 'unitId')::uuid AS unit_id, (new_values ->> 'positionId')::uuid AS position_id,
	(new_values ->> 'start')::timestamptz AS start_at, (new_values ->> 'end')::timestamptz AS end_at`

// shiftSnapshot is a shift as it was when a bid was placed.
type shiftSnapshot struct {
	BidID      uuid.UUID
	UnitID     uuid.UUID
	PositionID uuid.UUID
	StartAt    time.Time
	EndAt      time.Time
}

// replaceHiddenShifts shows a shift that became a draft after the bid as cancelled, and as the bidder knew it.
func (r review) replaceHiddenShifts(tx *database.Tx, items []api.Bid) error {
	hiddenItems := lo.Reject(lo.ToSlicePtr(items), func(item *api.Bid, _ int) bool { return shift.IsVisibleTo(r.shiftsByID[item.ShiftID], r.actor) })
	if len(hiddenItems) == 0 {
		return nil
	}
	bidIDs := model.IDList(lo.Map(hiddenItems, func(item *api.Bid, _ int) uuid.UUID { return item.ID }))
	snapshots, err := database.FindAll[shiftSnapshot](tx.Query().Model(&model.AuditEntry{}).Select(shiftSnapshotColumns).
		Where("record_id = ANY(?) AND action = ?", bidIDs, api.AuditActionBidCreated))
	snapshotsByBidID := lo.KeyBy(snapshots, func(snapshot shiftSnapshot) uuid.UUID { return snapshot.BidID })
	for _, item := range hiddenItems {
		snapshot := snapshotsByBidID[item.ID]
		item.Shift = api.ShiftSummary{
			ID:         item.ShiftID,
			UnitID:     snapshot.UnitID,
			PositionID: snapshot.PositionID,
			Start:      snapshot.StartAt,
			End:        snapshot.EndAt,
			Status:     api.ShiftStatusCancelled,
		}
	}
	return err
}
