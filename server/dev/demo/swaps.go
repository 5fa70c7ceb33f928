package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

func (l *loader) loadSwaps() {
	l.loadClosedSwaps()
	l.loadPendingSwaps()
}

func (l *loader) loadClosedSwaps() {
	l.clock.RunFrom(l.getInstant(-6, "09:20"))
	approvedID := l.offerSwap(workerName, 15, "Luis Ferrer", 16)
	declinedID := l.requestCover(workerName, 9, "Devon Price")
	deniedID := l.requestCover("Rosa Medina", 14, "Beth Calloway")

	l.clock.RunFrom(l.getInstant(-6, "13:05"))
	l.applySwapAction("Luis Ferrer", approvedID, api.SwapActionAccept, "")
	l.applySwapAction("Devon Price", declinedID, api.SwapActionDecline, "Sorry, I am out of town that day.")
	l.applySwapAction("Beth Calloway", deniedID, api.SwapActionAccept, "")

	l.clock.RunFrom(l.getInstant(-5, "06:40"))
	l.applySwapAction(supervisorName, deniedID, api.SwapActionDeny, "Rosa is needed for the ladder drill that day.")
	l.applySwapAction(supervisorName, approvedID, api.SwapActionApprove, "")
}

func (l *loader) loadPendingSwaps() {
	l.clock.RunFrom(l.now.Add(-5 * time.Hour))
	acceptedID := l.offerSwap(workerName, 3, "Theo Marsh", 8)
	l.requestCover("Devon Price", 10, "")

	l.clock.RunFrom(l.now.Add(-2 * time.Hour))
	l.applySwapAction("Theo Marsh", acceptedID, api.SwapActionAccept, "")

	l.clock.RunFrom(l.now.Add(-40 * time.Minute))
	l.offerSwap("Isaac Weller", 5, workerName, 6)
}

func (l *loader) offerSwap(requesterName string, requesterDayOffset int, counterpartName string, counterpartDayOffset int) uuid.UUID {
	counterpartShift := l.getShift(counterpartName, counterpartDayOffset)
	return lo.Must(l.Swap.CreateRequest(l.ctx, l.getActor(requesterName), api.SwapInput{
		Type:               api.SwapTypeSwap,
		RequesterShiftID:   l.getShift(requesterName, requesterDayOffset).ID,
		CounterpartID:      counterpartShift.AssigneeID,
		CounterpartShiftID: &counterpartShift.ID,
	})).ID
}

// requestCover offers the shift to anyone eligible when counterpartName is empty.
func (l *loader) requestCover(requesterName string, dayOffset int, counterpartName string) uuid.UUID {
	return lo.Must(l.Swap.CreateRequest(l.ctx, l.getActor(requesterName), api.SwapInput{
		Type:             api.SwapTypeCover,
		RequesterShiftID: l.getShift(requesterName, dayOffset).ID,
		CounterpartID:    lo.EmptyableToPtr(l.memberIDs[counterpartName]),
	})).ID
}

func (l *loader) applySwapAction(actorName string, requestID uuid.UUID, action api.SwapAction, reason string) {
	lo.Must(l.Swap.ApplyAction(l.ctx, l.getActor(actorName), requestID, action, reason))
}
