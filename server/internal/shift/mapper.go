package shift

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// mapper holds the related records that the API form of some shifts needs.
type mapper struct {
	actor              authorization.Actor
	now                time.Time
	memberNames        database.Names
	bidsByShiftID      map[uuid.UUID][]model.Bid
	ownRanksByShiftID  map[uuid.UUID]*int
	swapsByShiftID     map[uuid.UUID]model.SwapRequest
	availability       schedule.Availability
	conflictsByDraftID map[uuid.UUID]*api.Conflict
	// approvers is loaded only when the actor approves for the unit of a shift that they work.
	approvers authorization.Approvers
}

// LoadAPIShift is LoadAPIShifts for one shift.
func LoadAPIShift(tx *database.Tx, actor authorization.Actor, shift model.Shift) (api.Shift, error) {
	items, err := LoadAPIShifts(tx, actor, []model.Shift{shift})
	return lo.FirstOrEmpty(items), err
}

// LoadAPIShifts maps shifts to what the actor may see of them and do with them.
func LoadAPIShifts(tx *database.Tx, actor authorization.Actor, shifts []model.Shift) ([]api.Shift, error) {
	m := &mapper{actor: actor, now: tx.Now}
	if err := m.loadAssignmentRecords(tx, shifts); err != nil {
		return nil, err
	}
	openShifts := lo.Filter(shifts, func(shift model.Shift, _ int) bool { return shift.Status == api.ShiftStatusOpen })
	if err := m.loadBiddingRecords(tx, openShifts); err != nil {
		return nil, err
	}
	return lo.Map(shifts, func(shift model.Shift, _ int) api.Shift { return m.toAPIShift(shift) }), nil
}

func (m *mapper) loadAssignmentRecords(tx *database.Tx, shifts []model.Shift) (err error) {
	memberIDs := lo.FlatMap(shifts, func(shift model.Shift, _ int) []uuid.UUID {
		return model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID)
	})
	if m.memberNames, err = database.LoadMemberNames(tx, memberIDs); err != nil {
		return err
	}
	if m.swapsByShiftID, err = loadVisibleSwaps(tx, m.actor, shifts); err != nil {
		return err
	}
	if m.conflictsByDraftID, err = findDraftConflicts(tx, shifts); err != nil {
		return err
	}
	ownApprovableShifts := lo.Filter(shifts, func(shift model.Shift, _ int) bool {
		return shift.IsWorkedBy(m.actor.ID) && m.actor.IsUnitApprover(shift.UnitID)
	})
	if len(ownApprovableShifts) > 0 {
		m.approvers, err = authorization.LoadApprovers(tx, model.ListUnitIDs(ownApprovableShifts))
	}
	return err
}

func (m *mapper) loadBiddingRecords(tx *database.Tx, openShifts []model.Shift) error {
	if len(openShifts) == 0 {
		return nil
	}
	bids, err := database.FindAll[model.Bid](tx.Query().Where("shift_id = ANY(?)", model.ListShiftIDs(openShifts)).Order("created_at, id"))
	if err != nil {
		return err
	}
	m.bidsByShiftID = lo.GroupBy(bids, func(bid model.Bid) uuid.UUID { return bid.ShiftID })
	if m.ownRanksByShiftID, err = staffing.LoadMemberBidRanks(tx, m.actor.ID, bids); err != nil {
		return err
	}
	m.availability, err = schedule.LoadAvailability(tx, model.IDList{m.actor.ID}, openShifts)
	return err
}

// loadVisibleSwaps returns the pending request of each shift that the actor works or approves for.
func loadVisibleSwaps(tx *database.Tx, actor authorization.Actor, shifts []model.Shift) (map[uuid.UUID]model.SwapRequest, error) {
	shiftIDs := model.ListShiftIDs(lo.Filter(shifts, func(shift model.Shift, _ int) bool {
		return shift.StartAt.After(tx.Now) && (shift.IsWorkedBy(actor.ID) || actor.IsUnitApprover(shift.UnitID))
	}))
	requests, err := schedule.LoadPendingSwaps(tx, shiftIDs)
	swapsByShiftID := map[uuid.UUID]model.SwapRequest{}
	for _, request := range requests {
		for _, shiftID := range request.ShiftIDs() {
			if shiftIDs.Contains(shiftID) {
				swapsByShiftID[shiftID] = request
			}
		}
	}
	return swapsByShiftID, err
}

func (m *mapper) toAPIShift(shift model.Shift) api.Shift {
	result := api.Shift{
		ID:                 shift.ID,
		OrgID:              m.actor.OrganizationID,
		UnitID:             shift.UnitID,
		PositionID:         shift.PositionID,
		Start:              shift.StartAt,
		End:                shift.EndAt,
		AssigneeID:         shift.AssigneeID,
		AssigneeName:       m.memberNames.Find(shift.AssigneeID),
		Status:             shift.Status,
		BidCloseAt:         shift.BidCloseAt,
		Notes:              shift.Notes,
		AssignmentKind:     shift.AssignmentKind,
		CreditedMemberID:   shift.CreditedMemberID,
		CreditedMemberName: m.memberNames.Find(shift.CreditedMemberID),
		BlockedReason:      schedule.ToBlockedReason(m.conflictsByDraftID[shift.ID]),
	}
	if shift.IsWorkedBy(m.actor.ID) || m.actor.IsUnitApprover(shift.UnitID) {
		result.AcknowledgedAt = shift.AcknowledgedAt
	}
	if request, found := m.swapsByShiftID[shift.ID]; found {
		result.PendingSwap = &api.PendingSwapRef{ID: request.ID, Type: request.Type, Status: request.Status}
	}
	if shift.Status == api.ShiftStatusOpen {
		bids := m.bidsByShiftID[shift.ID]
		result.BidCount = new(lo.CountBy(bids, func(bid model.Bid) bool { return bid.Status == api.BidStatusPending }))
		result.MyBid = m.findOwnBid(bids)
		result.BlockedReason = m.findBidBlock(shift, result.MyBid)
	}
	result.AllowedActions = m.listAllowedActions(shift, result)
	return result
}

// findOwnBid returns the actor's pending bid, else their latest.
func (m *mapper) findOwnBid(bids []model.Bid) *api.OwnBid {
	var ownBid *api.OwnBid
	for _, bid := range bids {
		if bid.MemberID == m.actor.ID && !isPending(ownBid) {
			ownBid = &api.OwnBid{ID: bid.ID, Status: bid.Status, Rank: m.ownRanksByShiftID[bid.ShiftID]}
		}
	}
	return ownBid
}

func isPending(bid *api.OwnBid) bool { return bid != nil && bid.Status == api.BidStatusPending }

// findBidBlock returns why the actor cannot bid on an open shift, or nil when they can.
func (m *mapper) findBidBlock(shift model.Shift, ownBid *api.OwnBid) *api.BlockedReason {
	if isPending(ownBid) {
		return &api.BlockedReason{Code: "already_bid"}
	}
	if IsBiddingClosed(shift, m.now) {
		return &api.BlockedReason{Code: "bidding_closed"}
	}
	return schedule.ToBlockedReason(m.availability.FindConflict(m.actor.Member, shift))
}
