//go:build faults

package faults_test

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// firstShiftDayOffset keeps the shifts from starting during a test.
const firstShiftDayOffset = 7

// workerPair is two workers with one shift each. No other pair changes their records, so every write must succeed.
type workerPair struct {
	*writer
	workers [2]account
	// shifts holds the current shift of the worker with the same index.
	shifts        [2]api.Shift
	firstFreeDate orgtime.Date
	roundIndex    int
}

func createPair(w *writer) *workerPair {
	d, firstDate := w.deployment, orgtime.DateOf(time.Now(), location).AddDays(firstShiftDayOffset)
	pair := &workerPair{writer: w}
	pair.firstFreeDate = firstDate.AddDays(len(pair.shifts))
	for index := range pair.workers {
		worker, date := d.createWorker(), firstDate.AddDays(index)
		pair.workers[index] = worker
		pair.shifts[index] = decodeBody[api.Shift](d.servers[0].requireSuccess(d.admin.buildPost("/shifts", api.ShiftInput{
			UnitID:     d.organization.Units[0].ID,
			PositionID: d.organization.Positions[0].ID,
			Start:      date.At("07:00", location),
			End:        date.At("15:00", location),
			AssigneeID: &worker.id,
		})))
	}
	return pair
}

// sendRound sends four punches, a swap and a time-off request, with their decisions.
func (p *workerPair) sendRound() error {
	for _, sendWrites := range []func() error{p.sendPunches, p.swapShifts, p.requestTimeOff} {
		if err := sendWrites(); err != nil {
			return err
		}
	}
	p.roundIndex++
	return nil
}

func (p *workerPair) sendPunches() error {
	for _, kind := range []api.PunchKind{api.PunchKindIn, api.PunchKindOut} {
		for _, worker := range p.workers {
			input := buildPunchInput(kind)
			if err := p.sendPunch(worker.buildPost("/punches", input), input.ClientID); err != nil {
				return err
			}
		}
	}
	return nil
}

func buildPunchInput(kind api.PunchKind) api.PunchInput {
	return api.PunchInput{ClientID: uuid.New(), Kind: kind, DeviceTime: time.Now()}
}

func (p *workerPair) swapShifts() error {
	id, requester, counterpart := uuid.New(), p.workers[0], p.workers[1]
	offer := requester.buildPost("/swaps", api.SwapInput{
		ID:                 &id,
		Type:               api.SwapTypeSwap,
		RequesterShiftID:   p.shifts[0].ID,
		CounterpartID:      &counterpart.id,
		CounterpartShiftID: &p.shifts[1].ID,
	})
	p.shifts[0], p.shifts[1] = p.shifts[1], p.shifts[0]
	return p.sendTransitions("/swaps", id,
		transition{offer, "swap.created", "pending_counterpart"},
		transition{buildDecision(counterpart, "/swaps/%s/accept", id), "swap.accepted", "pending_approval"},
		transition{buildDecision(p.deployment.admin, "/swaps/%s/approve", id), "swap.approved", "approved"},
	)
}

// requestTimeOff leaves a request pending, approved or cancelled, in turn.
// The one to be cancelled is on the worker's shift, which its approval opens and its cancellation returns.
func (p *workerPair) requestTimeOff() error {
	const maxTransitionCount = 3
	id, worker := uuid.New(), p.workers[0]
	transitionCount, date := p.roundIndex%maxTransitionCount+1, p.firstFreeDate.AddDays(p.roundIndex)
	if transitionCount == maxTransitionCount {
		date = orgtime.DateOf(p.shifts[0].Start, location)
	}
	input := api.TimeOffInput{ID: &id, PtoTypeID: p.deployment.organization.PtoTypes[0].ID, StartDate: date, EndDate: date}
	transitions := [maxTransitionCount]transition{
		{worker.buildPost("/timeoff", input), "time_off.requested", "pending"},
		{buildDecision(p.deployment.admin, "/timeoff/%s/approve", id), "time_off.approved", "approved"},
		{buildDecision(worker, "/timeoff/%s/cancel", id), "time_off.cancelled", "cancelled"},
	}
	return p.sendTransitions("/timeoff", id, transitions[:transitionCount]...)
}

func buildDecision(decider account, pathFormat string, id uuid.UUID) request {
	return decider.buildPost(fmt.Sprintf(pathFormat, id), api.Decision{})
}
