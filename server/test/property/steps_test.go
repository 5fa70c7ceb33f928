package property_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

type step struct {
	name   string
	weight int
	run    func(*simulation, *rapid.T) error
}

var steps = []step{
	{"post open shift", 2, (*simulation).postOpenShift},
	{"place bid", 7, (*simulation).placeBid},
	{"award bid", 3, (*simulation).awardBid},
	{"offer swap", 6, (*simulation).offerSwap},
	{"request cover", 3, (*simulation).requestCover},
	{"accept swap or cover", 7, (*simulation).acceptSwap},
	{"approve swap or cover", 5, (*simulation).approveSwap},
	{"cancel swap or cover", 1, (*simulation).cancelSwap},
	{"edit shift", 4, (*simulation).editShift},
	{"request time off", 5, (*simulation).requestTimeOff},
	{"approve time off", 3, (*simulation).approveTimeOff},
	{"deny or cancel time off", 2, (*simulation).closeTimeOff},
	{"record absence", 1, (*simulation).recordAbsence},
	{"deactivate member", 1, func(s *simulation, t *rapid.T) error { return s.setMemberActive(t, false) }},
	{"reactivate member", 3, func(s *simulation, t *rapid.T) error { return s.setMemberActive(t, true) }},
	{"advance clock", 2, (*simulation).advanceClock},
}

func (s *simulation) postOpenShift(t *rapid.T) error {
	return s.createShift(drawInterval(t, drawDate(t)), nil)
}

func (s *simulation) placeBid(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListUpcomingShifts(api.ShiftStatusOpen), func(shift model.Shift) error {
		return applyToRandomCandidate(t, s.ListWorkerIDs(true), func(bidderID uuid.UUID) error {
			bid, err := s.Bid.CreateBid(s.ctx, s.getActor(bidderID), api.BidInput{ShiftID: shift.ID})
			s.shiftsByRequestID[bid.ID] = []model.Shift{shift}
			return err
		})
	})
}

func (s *simulation) awardBid(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListPendingBids(), func(bid model.Bid) error {
		_, err := s.Bid.AwardBid(s.ctx, s.admin, bid.ID, "Random choice")
		return err
	})
}

func (s *simulation) offerSwap(t *rapid.T) error {
	shifts := s.ListUpcomingShifts(api.ShiftStatusPublished)
	return applyToRandomCandidate(t, shifts, func(ownShift model.Shift) error {
		otherShifts := lo.Reject(shifts, func(shift model.Shift, _ int) bool { return shift.IsWorkedBy(*ownShift.AssigneeID) })
		return applyToRandomCandidate(t, otherShifts, func(otherShift model.Shift) error {
			return s.createSwap(api.SwapInput{Type: api.SwapTypeSwap, CounterpartID: otherShift.AssigneeID, CounterpartShiftID: &otherShift.ID}, ownShift, otherShift)
		})
	})
}

func (s *simulation) requestCover(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListUpcomingShifts(api.ShiftStatusPublished), func(shift model.Shift) error {
		counterpartIDs := append(lo.ToSlicePtr(lo.Without(model.ListMemberIDs(s.Workers), *shift.AssigneeID)), nil)
		return s.createSwap(api.SwapInput{Type: api.SwapTypeCover, CounterpartID: drawUniformly(t, counterpartIDs)}, shift)
	})
}

// createSwap sends input as the assignee of the first of shifts.
func (s *simulation) createSwap(input api.SwapInput, shifts ...model.Shift) error {
	input.RequesterShiftID = shifts[0].ID
	request, err := s.Swap.CreateRequest(s.ctx, s.getActor(*shifts[0].AssigneeID), input)
	s.shiftsByRequestID[request.ID] = shifts
	return err
}

func (s *simulation) acceptSwap(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListSwaps(api.SwapStatusPendingCounterpart), func(request model.SwapRequest) error {
		acceptorIDs := lo.CoalesceSliceOrEmpty(model.CollectIDs(request.CounterpartID), s.ListWorkerIDs(true))
		return applyToRandomCandidate(t, acceptorIDs, func(acceptorID uuid.UUID) error {
			_, err := s.Swap.ApplyAction(s.ctx, s.getActor(acceptorID), request.ID, api.SwapActionAccept, "")
			return err
		})
	})
}

func (s *simulation) approveSwap(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListSwaps(api.SwapStatusPendingApproval), func(request model.SwapRequest) error {
		_, err := s.Swap.ApplyAction(s.ctx, s.admin, request.ID, api.SwapActionApprove, "")
		return err
	})
}

func (s *simulation) cancelSwap(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListSwaps(model.PendingSwapStatuses...), func(request model.SwapRequest) error {
		_, err := s.Swap.ApplyAction(s.ctx, s.getActor(request.RequesterID), request.ID, api.SwapActionCancel, "")
		return err
	})
}

func (s *simulation) editShift(t *rapid.T) error {
	interval := drawInterval(t, drawDate(t))
	patch := drawUniformly(t, []api.ShiftPatch{
		{Start: &interval.Start, End: &interval.End},
		{AssigneeID: nullable.NewNullableWithValue(drawUniformly(t, s.Workers).ID)},
		{Status: new(drawUniformly(t, []api.ShiftStatus{api.ShiftStatusOpen, api.ShiftStatusCancelled, api.ShiftStatusDraft, api.ShiftStatusPublished}))},
	})
	_, err := s.Shift.UpdateShift(s.ctx, s.admin, drawUniformly(t, s.Shifts).ID, patch)
	return err
}

func (s *simulation) requestTimeOff(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListUpcomingShifts(api.ShiftStatusPublished, api.ShiftStatusOpen), func(shift model.Shift) error {
		date := orgtime.DateOf(shift.StartAt, testserver.Location)
		input := drawUniformly(t, []api.TimeOffInput{
			{EndDate: date},
			{EndDate: date.AddDays(1)},
			{EndDate: date, HoursPerDay: new(2.0)},
			{EndDate: date, HoursPerDay: new(4.0), StartTime: new(orgtime.TimeOfDay("17:00"))},
		})
		input.PtoTypeID, input.StartDate = s.ptoTypeID, date
		memberIDs := lo.CoalesceSliceOrEmpty(model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID), s.ListWorkerIDs(true))
		return applyToRandomCandidate(t, memberIDs, func(memberID uuid.UUID) error {
			_, err := s.TimeOff.CreateRequest(s.ctx, s.getActor(memberID), input)
			return err
		})
	})
}

func (s *simulation) approveTimeOff(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListTimeOffRequests(api.TimeOffStatusPending), func(request model.TimeOffRequest) error {
		_, err := s.TimeOff.ApplyAction(s.ctx, s.admin, request.ID, api.TimeOffActionApprove, "")
		return err
	})
}

func (s *simulation) closeTimeOff(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListTimeOffRequests(api.TimeOffStatusPending, api.TimeOffStatusApproved), func(request model.TimeOffRequest) error {
		action := lo.Ternary(request.Status == api.TimeOffStatusPending, api.TimeOffActionDeny, api.TimeOffActionCancel)
		_, err := s.TimeOff.ApplyAction(s.ctx, s.admin, request.ID, action, "")
		return err
	})
}

func (s *simulation) recordAbsence(t *rapid.T) error {
	return applyToRandomCandidate(t, s.ListPublishedShifts(), func(shift model.Shift) error {
		input := api.AbsenceInput{ShiftID: shift.ID, PtoTypeID: s.ptoTypeID, IsUnpaid: new(rapid.Bool().Draw(t, "isUnpaid"))}
		_, err := s.TimeOff.RecordAbsence(s.ctx, s.admin, input)
		return err
	})
}

func (s *simulation) setMemberActive(t *rapid.T, isActive bool) error {
	return applyToRandomCandidate(t, s.ListWorkerIDs(!isActive), func(memberID uuid.UUID) error {
		_, err := s.Member.UpdateMember(s.ctx, s.admin, memberID, api.MemberPatch{Active: &isActive})
		return err
	})
}

func (s *simulation) advanceClock(t *rapid.T) error {
	s.server.AdvanceClock(drawUniformly(t, []time.Duration{time.Hour, 13 * time.Hour, 30 * time.Hour}))
	if rapid.Bool().Draw(t, "runsExpiryJob") {
		return s.Swap.ExpireRequests(s.ctx)
	}
	return nil
}
