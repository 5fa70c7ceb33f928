package invariant

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// RequireInvariants checks an organization with one PTO type, whose balances were each adjusted once, to initialBalance.
func (s State) RequireInvariants(t require.TestingT, initialBalance int64) {
	s.requireNoDoubleBooking(t)
	s.requireNoWorkDuringTimeOff(t)
	s.requireOnePendingSwapPerShift(t)
	s.requireNoCommitmentsOfInactiveMembers(t)
	for _, balance := range s.balances {
		s.requireBalanceEqualsLedger(t, balance)
		s.requireBalanceEqualsRequests(t, balance, initialBalance)
	}
}

func (s State) requireNoDoubleBooking(t require.TestingT) {
	shifts := s.ListPublishedShifts()
	for index, shift := range shifts {
		for _, other := range shifts[:index] {
			isDoubleBooked := *shift.AssigneeID == *other.AssigneeID && shift.Interval().Overlaps(other.Interval())
			require.False(t, isDoubleBooked, "shift %v overlaps shift %v of the same member", shift.Interval(), other.Interval())
		}
	}
}

// requireNoWorkDuringTimeOff also covers the credited member. It assumes that no shift is longer than one day.
func (s State) requireNoWorkDuringTimeOff(t require.TestingT) {
	approvedRequests := lo.KeyBy(s.ListTimeOffRequests(api.TimeOffStatusApproved), func(request model.TimeOffRequest) uuid.UUID { return request.ID })
	for _, day := range s.timeOffDays {
		require.Equal(t, lo.HasKey(approvedRequests, day.RequestID), day.IsApproved, "isApproved of date %s", day.Date)
		for _, shift := range s.ListPublishedShifts() {
			if !day.IsApproved || day.IsExcluded || !model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID).Contains(day.MemberID) {
				continue
			}
			isCovered := orgtime.DateOf(shift.AnchorAt, s.location) == day.Date
			if day.PartialStartAt != nil {
				isCovered = shift.Interval().Overlaps(orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt})
			}
			require.False(t, isCovered, "shift %v is in the time off on %s; isAssignee=%t", shift.Interval(), day.Date, shift.IsWorkedBy(day.MemberID))
		}
	}
}

func (s State) requireOnePendingSwapPerShift(t require.TestingT) {
	shiftIDs := lo.FlatMap(s.ListSwaps(model.PendingSwapStatuses...), func(request model.SwapRequest, _ int) []uuid.UUID { return request.ShiftIDs() })
	require.Empty(t, lo.FindDuplicates(shiftIDs), "shifts in more than one pending swap or cover")
}

func (s State) requireNoCommitmentsOfInactiveMembers(t require.TestingT) {
	inactiveIDs := s.ListWorkerIDs(false)
	for _, shift := range s.ListUpcomingShifts(api.ShiftStatusPublished) {
		require.NotContains(t, inactiveIDs, *shift.AssigneeID, "assignee of an upcoming shift")
		require.NotContains(t, inactiveIDs, lo.FromPtr(shift.CreditedMemberID), "credited member of an upcoming shift")
	}
	for _, bid := range s.ListPendingBids() {
		require.NotContains(t, inactiveIDs, bid.MemberID, "member of a pending bid")
	}
	for _, request := range s.ListSwaps(model.PendingSwapStatuses...) {
		require.Empty(t, lo.Intersect(inactiveIDs, request.PartyIDs()), "parties of a pending swap or cover")
	}
	for _, request := range s.ListTimeOffRequests(api.TimeOffStatusPending) {
		require.NotContains(t, inactiveIDs, request.MemberID, "member of pending time off")
	}
}

func (s State) requireBalanceEqualsLedger(t require.TestingT, balance model.PtoBalance) {
	var available, pending, used decimal.Decimal
	for _, entry := range s.ledgerEntries {
		if entry.MemberID == balance.MemberID {
			available, pending, used = available.Add(entry.AvailableChange), pending.Add(entry.PendingChange), used.Add(entry.UsedChange)
		}
	}
	requireBalance(t, balance, available, pending, used)
}

func (s State) requireBalanceEqualsRequests(t require.TestingT, balance model.PtoBalance, initialBalance int64) {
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

func requireBalance(t require.TestingT, balance model.PtoBalance, expectedAvailable, expectedPending, expectedUsed decimal.Decimal) {
	require.Equal(t,
		[]string{expectedAvailable.String(), expectedPending.String(), expectedUsed.String()},
		[]string{balance.Available.String(), balance.Pending.String(), balance.Used.String()},
		"available, pending and used")
}
