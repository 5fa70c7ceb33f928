package property_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

func (s *simulation) checkInvariants(t *rapid.T) {
	s.requireNoDoubleBooking(t)
	s.requireNoWorkDuringTimeOff(t)
	s.requireUnchangedShiftsInPendingRequests(t)
	s.requireOnePendingSwapPerShift(t)
	s.requireNoCommitmentsOfInactiveMembers(t)
	for _, balance := range s.balances {
		s.requireBalanceEqualsLedger(t, balance)
		s.requireBalanceEqualsRequests(t, balance)
	}
}

func (s state) requireNoDoubleBooking(t *rapid.T) {
	shifts := s.listPublishedShifts()
	for index, shift := range shifts {
		for _, other := range shifts[:index] {
			isDoubleBooked := *shift.AssigneeID == *other.AssigneeID && shift.Interval().Overlaps(other.Interval())
			require.False(t, isDoubleBooked, "shift %v overlaps shift %v of the same member", shift.Interval(), other.Interval())
		}
	}
}

// requireNoWorkDuringTimeOff also covers the credited member. No generated shift is longer than one day.
func (s state) requireNoWorkDuringTimeOff(t *rapid.T) {
	approvedRequests := lo.KeyBy(s.listTimeOffRequests(api.TimeOffStatusApproved), func(request model.TimeOffRequest) uuid.UUID { return request.ID })
	for _, day := range s.timeOffDays {
		require.Equal(t, lo.HasKey(approvedRequests, day.RequestID), day.IsApproved, "isApproved of date %s", day.Date)
		for _, shift := range s.listPublishedShifts() {
			if !day.IsApproved || day.IsExcluded || !model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID).Contains(day.MemberID) {
				continue
			}
			isCovered := orgtime.DateOf(shift.AnchorAt, testserver.Location) == day.Date
			if day.PartialStartAt != nil {
				isCovered = shift.Interval().Overlaps(orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt})
			}
			require.False(t, isCovered, "shift %v is in the time off on %s; isAssignee=%t", shift.Interval(), day.Date, shift.IsWorkedBy(day.MemberID))
		}
	}
}

func (s *simulation) requireUnchangedShiftsInPendingRequests(t *rapid.T) {
	getTerms := func(shift model.Shift) []any {
		return []any{shift.StartAt, shift.EndAt, shift.UnitID, shift.PositionID, shift.AssigneeID, shift.Status}
	}
	pendingIDs := append(
		lo.Map(s.listPendingBids(), func(bid model.Bid, _ int) uuid.UUID { return bid.ID }),
		lo.Map(s.listSwaps(model.PendingSwapStatuses...), func(request model.SwapRequest, _ int) uuid.UUID { return request.ID })...)
	for _, requestID := range pendingIDs {
		for _, expectedShift := range s.shiftsByRequestID[requestID] {
			require.Equal(t, getTerms(expectedShift), getTerms(s.getShift(expectedShift.ID)), "shift of a pending request")
		}
	}
}

func (s state) requireOnePendingSwapPerShift(t *rapid.T) {
	shiftIDs := lo.FlatMap(s.listSwaps(model.PendingSwapStatuses...), func(request model.SwapRequest, _ int) []uuid.UUID { return request.ShiftIDs() })
	require.Empty(t, lo.FindDuplicates(shiftIDs), "shifts in more than one pending swap or cover")
}

func (s state) requireNoCommitmentsOfInactiveMembers(t *rapid.T) {
	inactiveIDs := s.listWorkerIDs(false)
	for _, shift := range s.listUpcomingShifts(api.ShiftStatusPublished) {
		require.NotContains(t, inactiveIDs, *shift.AssigneeID, "assignee of an upcoming shift")
		require.NotContains(t, inactiveIDs, lo.FromPtr(shift.CreditedMemberID), "credited member of an upcoming shift")
	}
	for _, bid := range s.listPendingBids() {
		require.NotContains(t, inactiveIDs, bid.MemberID, "member of a pending bid")
	}
	for _, request := range s.listSwaps(model.PendingSwapStatuses...) {
		require.Empty(t, lo.Intersect(inactiveIDs, request.PartyIDs()), "parties of a pending swap or cover")
	}
	for _, request := range s.listTimeOffRequests(api.TimeOffStatusPending) {
		require.NotContains(t, inactiveIDs, request.MemberID, "member of pending time off")
	}
}

func (s state) requireBalanceEqualsLedger(t *rapid.T, balance model.PtoBalance) {
	var available, pending, used decimal.Decimal
	for _, entry := range s.ledgerEntries {
		if entry.MemberID == balance.MemberID {
			available, pending, used = available.Add(entry.AvailableChange), pending.Add(entry.PendingChange), used.Add(entry.UsedChange)
		}
	}
	requireBalance(t, balance, available, pending, used)
}

func (s state) requireBalanceEqualsRequests(t *rapid.T, balance model.PtoBalance) {
	amountsByStatus := map[api.TimeOffStatus]decimal.Decimal{}
	for _, request := range s.timeOffRequests {
		if request.MemberID == balance.MemberID && !request.IsUnpaid {
			amountsByStatus[request.Status] = amountsByStatus[request.Status].Add(request.TotalAmount)
		}
	}
	used := amountsByStatus[api.TimeOffStatusApproved]
	requireBalance(t, balance, decimal.NewFromInt(initialBalance).Sub(used), amountsByStatus[api.TimeOffStatusPending], used)
	require.False(t, balance.Pending.GreaterThan(balance.Available), "pending=%s exceeds available=%s", balance.Pending, balance.Available)
}

func requireBalance(t *rapid.T, balance model.PtoBalance, expectedAvailable, expectedPending, expectedUsed decimal.Decimal) {
	require.Equal(t,
		[]string{expectedAvailable.String(), expectedPending.String(), expectedUsed.String()},
		[]string{balance.Available.String(), balance.Pending.String(), balance.Used.String()},
		"available, pending and used")
}
