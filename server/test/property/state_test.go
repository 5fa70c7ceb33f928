package property_test

import (
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

// errNoCandidate means that the state has no record that a step could act on.
var errNoCandidate = errors.New("no candidate")

// state holds the organization's rows. Ids are time-ordered, so their order is the same on each run of a seed.
type state struct {
	now             time.Time
	workers         []model.Member
	shifts          []model.Shift
	bids            []model.Bid
	swaps           []model.SwapRequest
	timeOffRequests []model.TimeOffRequest
	timeOffDays     []model.TimeOffDay
	balances        []model.PtoBalance
	ledgerEntries   []model.PtoLedgerEntry
}

func (s *simulation) loadState(t *rapid.T) {
	tx := s.server.App.Store.Read(s.ctx, s.admin.Scope())
	s.state = state{now: tx.Now}
	require.NoError(t, errors.Join(
		tx.Query().Where("role = ?", api.RoleWorker).Order("id").Find(&s.workers).Error,
		tx.Query().Order("id").Find(&s.shifts).Error,
		tx.Query().Order("id").Find(&s.bids).Error,
		tx.Query().Order("id").Find(&s.swaps).Error,
		tx.Query().Order("id").Find(&s.timeOffRequests).Error,
		tx.Query().Order("request_id, date").Find(&s.timeOffDays).Error,
		tx.Query().Order("member_id").Find(&s.balances).Error,
		tx.Query().Order("id").Find(&s.ledgerEntries).Error,
	))
}

func (s *simulation) getActor(memberID uuid.UUID) authorization.Actor {
	member, _ := lo.Find(s.workers, func(worker model.Member) bool { return worker.ID == memberID })
	return authorization.Actor{Member: member, Organization: s.admin.Organization}
}

func (s state) listWorkerIDs(isActive bool) model.IDList {
	return lo.FilterMap(s.workers, func(worker model.Member, _ int) (uuid.UUID, bool) { return worker.ID, worker.Active == isActive })
}

func (s state) listPublishedShifts() []model.Shift {
	return lo.Filter(s.shifts, func(shift model.Shift, _ int) bool { return shift.Status == api.ShiftStatusPublished })
}

func (s state) listUpcomingShifts(statuses ...api.ShiftStatus) []model.Shift {
	return lo.Filter(s.shifts, func(shift model.Shift, _ int) bool {
		return lo.Contains(statuses, shift.Status) && shift.StartAt.After(s.now)
	})
}

func (s state) getShift(id uuid.UUID) model.Shift {
	shift, _ := lo.Find(s.shifts, func(shift model.Shift) bool { return shift.ID == id })
	return shift
}

func (s state) listPendingBids() []model.Bid {
	return lo.Filter(s.bids, func(bid model.Bid, _ int) bool {
		return bid.Status == api.BidStatusPending && s.getShift(bid.ShiftID).EndAt.After(s.now)
	})
}

func (s state) listSwaps(statuses ...api.SwapStatus) []model.SwapRequest {
	return lo.Filter(s.swaps, func(request model.SwapRequest, _ int) bool { return lo.Contains(statuses, request.GetStatus(s.now)) })
}

func (s state) listTimeOffRequests(statuses ...api.TimeOffStatus) []model.TimeOffRequest {
	return lo.Filter(s.timeOffRequests, func(request model.TimeOffRequest, _ int) bool { return lo.Contains(statuses, request.Status) })
}

// drawUniformly gives each candidate the same probability; rapid.SampledFrom favors the first ones.
func drawUniformly[T any](t *rapid.T, candidates []T) T {
	bits := rapid.SliceOfN(rapid.Bool(), 12, 12)
	index := rapid.Map(bits, func(bits []bool) int {
		return lo.Reduce(bits, func(number int, isSet bool, _ int) int { return number*2 + lo.Ternary(isSet, 1, 0) }, 0) % len(candidates)
	})
	return candidates[index.Draw(t, "index")]
}

// applyToRandomCandidate returns the error of operation on one of candidates, or errNoCandidate.
func applyToRandomCandidate[T any](t *rapid.T, candidates []T, operation func(T) error) error {
	if len(candidates) == 0 {
		return errNoCandidate
	}
	return operation(drawUniformly(t, candidates))
}

func drawDate(t *rapid.T) orgtime.Date {
	return firstDate.AddDays(drawUniformly(t, lo.Range(scheduleLengthDays)))
}

func drawInterval(t *rapid.T, date orgtime.Date) orgtime.Interval {
	times := []orgtime.TimeOfDay{"07:00", "11:00", "15:00", "19:00"}
	return orgtime.NewLocalInterval(date, drawUniformly(t, times), drawUniformly(t, times), testserver.Location)
}
