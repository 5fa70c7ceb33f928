package property_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/model"
)

func (s *simulation) checkInvariants(t *rapid.T) {
	s.RequireInvariants(t, initialBalance)
	s.requireUnchangedShiftsInPendingRequests(t)
}

func (s *simulation) requireUnchangedShiftsInPendingRequests(t *rapid.T) {
	getTerms := func(shift model.Shift) []any {
		return []any{shift.StartAt, shift.EndAt, shift.UnitID, shift.PositionID, shift.AssigneeID, shift.Status}
	}
	pendingIDs := append(
		lo.Map(s.ListPendingBids(), func(bid model.Bid, _ int) uuid.UUID { return bid.ID }),
		lo.Map(s.ListSwaps(model.PendingSwapStatuses...), func(request model.SwapRequest, _ int) uuid.UUID { return request.ID })...)
	for _, requestID := range pendingIDs {
		for _, expectedShift := range s.shiftsByRequestID[requestID] {
			require.Equal(t, getTerms(expectedShift), getTerms(s.GetShift(expectedShift.ID)), "shift of a pending request")
		}
	}
}
