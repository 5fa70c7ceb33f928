package property_test

import (
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"pgregory.net/rapid"

	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/test/invariant"
	"turnout/server/test/testserver"
)

// errNoCandidate means that the state has no record that a step could act on.
var errNoCandidate = errors.New("no candidate")

func (s *simulation) loadState(t *rapid.T) {
	s.State = invariant.LoadState(t, s.server.App.Store.Read(s.ctx, s.admin.Scope()))
}

func (s *simulation) getActor(memberID uuid.UUID) authorization.Actor {
	member, _ := lo.Find(s.Workers, func(worker model.Member) bool { return worker.ID == memberID })
	return authorization.Actor{Member: member, Organization: s.admin.Organization}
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
