// Package invariant checks what must hold for an organization's schedule and balances after any sequence of writes.
package invariant

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// State holds an organization's rows. Server-generated ids are time-ordered, so a sequence of writes always gives the same order.
type State struct {
	Workers []model.Member
	Shifts  []model.Shift

	now             time.Time
	location        *time.Location
	bids            []model.Bid
	swaps           []model.SwapRequest
	timeOffRequests []model.TimeOffRequest
	timeOffDays     []model.TimeOffDay
	balances        []model.PtoBalance
	ledgerEntries   []model.PtoLedgerEntry
}

// LoadState reads the rows of tx's organization.
func LoadState(t require.TestingT, tx *database.Tx) State {
	s := State{now: tx.Now, location: tx.Location()}
	require.NoError(t, errors.Join(
		tx.Query().Where("role = ?", api.RoleWorker).Order("id").Find(&s.Workers).Error,
		tx.Query().Order("id").Find(&s.Shifts).Error,
		tx.Query().Order("id").Find(&s.bids).Error,
		tx.Query().Order("id").Find(&s.swaps).Error,
		tx.Query().Order("id").Find(&s.timeOffRequests).Error,
		tx.Query().Order("request_id, date").Find(&s.timeOffDays).Error,
		tx.Query().Order("member_id").Find(&s.balances).Error,
		tx.Query().Order("id").Find(&s.ledgerEntries).Error,
	))
	return s
}

// ListWorkerIDs returns the active or the inactive workers.
func (s State) ListWorkerIDs(isActive bool) model.IDList {
	return lo.FilterMap(s.Workers, func(worker model.Member, _ int) (uuid.UUID, bool) { return worker.ID, worker.Active == isActive })
}

// ListPublishedShifts returns the published shifts, past ones included.
func (s State) ListPublishedShifts() []model.Shift {
	return lo.Filter(s.Shifts, func(shift model.Shift, _ int) bool { return shift.Status == api.ShiftStatusPublished })
}

// ListUpcomingShifts returns the shifts with one of statuses that have not started.
func (s State) ListUpcomingShifts(statuses ...api.ShiftStatus) []model.Shift {
	return lo.Filter(s.Shifts, func(shift model.Shift, _ int) bool {
		return lo.Contains(statuses, shift.Status) && shift.StartAt.After(s.now)
	})
}

// GetShift returns the shift with the given id.
func (s State) GetShift(id uuid.UUID) model.Shift {
	shift, _ := lo.Find(s.Shifts, func(shift model.Shift) bool { return shift.ID == id })
	return shift
}

// ListPendingBids returns the pending bids on shifts that have not ended.
func (s State) ListPendingBids() []model.Bid {
	return lo.Filter(s.bids, func(bid model.Bid, _ int) bool {
		return bid.Status == api.BidStatusPending && s.GetShift(bid.ShiftID).EndAt.After(s.now)
	})
}

// ListSwaps returns the swaps and covers with one of statuses.
func (s State) ListSwaps(statuses ...api.SwapStatus) []model.SwapRequest {
	return lo.Filter(s.swaps, func(request model.SwapRequest, _ int) bool { return lo.Contains(statuses, request.GetStatus(s.now)) })
}

// ListTimeOffRequests returns the requests with one of statuses.
func (s State) ListTimeOffRequests(statuses ...api.TimeOffStatus) []model.TimeOffRequest {
	return lo.Filter(s.timeOffRequests, func(request model.TimeOffRequest, _ int) bool { return lo.Contains(statuses, request.Status) })
}
