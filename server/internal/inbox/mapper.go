package inbox

import (
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/punch"
	"turnout/server/internal/schedule"
	"turnout/server/internal/swap"
	"turnout/server/internal/timeoff"
)

// loadAPIItems loads the records of entries and maps each kind with its feature's mapper.
// The caller has checked that the actor may read them.
func loadAPIItems(tx *database.Tx, actor authorization.Actor, entries []entry) ([]api.InboxItem, error) {
	entriesByKind := lo.GroupBy(entries, func(e entry) api.InboxItemKind { return e.Kind })
	swaps, swapErr := loadRecords(tx, actor, entriesByKind[api.InboxItemKindSwap], swap.LoadAPIRequests,
		func(record *api.SwapRequest) uuid.UUID { return record.ID })
	bids, bidErr := loadRecords(tx, actor, entriesByKind[api.InboxItemKindBid], bid.LoadAPIBids,
		func(record *api.Bid) uuid.UUID { return record.ID })
	timeOff, timeOffErr := loadRecords(tx, actor, entriesByKind[api.InboxItemKindTimeOff], timeoff.LoadAPIRequests,
		func(record *api.TimeOffRequest) uuid.UUID { return record.ID })
	corrections, correctionErr := loadRecords(tx, actor, entriesByKind[api.InboxItemKindCorrection], punch.LoadAPICorrections,
		func(record *api.Correction) uuid.UUID { return record.ID })
	shifts, shiftErr := loadRecords(tx, actor, entriesByKind[api.InboxItemKindBidGroup], summarizeOpenShifts,
		func(record *api.ShiftSummary) uuid.UUID { return record.ID })
	if err := errors.Join(swapErr, bidErr, timeOffErr, correctionErr, shiftErr); err != nil {
		return nil, err
	}

	return lo.Map(entries, func(e entry, _ int) api.InboxItem {
		item := api.InboxItem{Kind: e.Kind, ID: e.ID, IsWaiting: e.isWaiting}
		switch e.Kind {
		case api.InboxItemKindSwap:
			item.Swap = swaps[e.ID]
		case api.InboxItemKindBid:
			item.Bid = bids[e.ID]
		case api.InboxItemKindTimeOff:
			item.TimeOff = timeOff[e.ID]
		case api.InboxItemKindCorrection:
			item.Correction = corrections[e.ID]
		case api.InboxItemKindBidGroup:
			item.BidGroup = &api.BidGroup{Shift: *shifts[e.ID], BidCount: e.BidCount}
		}
		return item
	}), nil
}

func loadRecords[Row, Record any](
	tx *database.Tx,
	actor authorization.Actor,
	entries []entry,
	mapRows func(*database.Tx, authorization.Actor, []Row) ([]Record, error),
	getID func(*Record) uuid.UUID,
) (map[uuid.UUID]*Record, error) {
	rows, err := database.GetByIDs[Row](tx, listEntryIDs(entries))
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	records, err := mapRows(tx, actor, rows)
	return lo.KeyBy(lo.ToSlicePtr(records), getID), err
}

func summarizeOpenShifts(_ *database.Tx, _ authorization.Actor, shifts []model.Shift) ([]api.ShiftSummary, error) {
	return lo.Map(shifts, func(shift model.Shift, _ int) api.ShiftSummary { return schedule.ToSummary(shift, nil) }), nil
}
