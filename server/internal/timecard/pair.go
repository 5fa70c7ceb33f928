// Package timecard pairs punches, matches the pairs to shifts and derives their exceptions.
// Nothing that it derives is stored, so the results follow later changes to punches and shifts.
package timecard

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// Punch is a stored punch with its exceptions.
type Punch struct {
	model.Punch
	Exceptions []api.PunchException
}

// Pair is an "in" and the "out" that follows it.
type Pair struct {
	In *Punch
	// Out is nil for an unmatched "in".
	Out *Punch
	// Block is empty when the pair matches no shift.
	Block Block
}

// PairPunches pairs one member's punches, which are in time order. It skips replaced punches,
// and a leading "out" whose "in" is not among punches.
func PairPunches(punches []model.Punch) []Pair {
	var pairs []Pair
	for _, punch := range punches {
		if punch.IsReplaced() {
			continue
		}
		if punch.Kind == api.PunchKindIn {
			pairs = append(pairs, Pair{In: &Punch{Punch: punch}})
		} else if len(pairs) > 0 {
			pairs[len(pairs)-1].Out = &Punch{Punch: punch}
		}
	}
	return pairs
}

// FindPair returns the pair that holds punchID, and whether there is one.
func FindPair(pairs []Pair, punchID uuid.UUID) (Pair, bool) {
	return lo.Find(pairs, func(pair Pair) bool { return pair.In.ID == punchID || pair.GetLastPunch().ID == punchID })
}

// ListPunches returns the "in" and, when there is one, the "out".
func (p Pair) ListPunches() []*Punch { return lo.Compact([]*Punch{p.In, p.Out}) }

// GetLastPunch returns the "out", or the "in" while it is unmatched.
func (p Pair) GetLastPunch() *Punch { return lo.CoalesceOrEmpty(p.Out, p.In) }

// Interval returns the worked time in whole minutes. It is empty for an unmatched "in".
func (p Pair) Interval() orgtime.Interval {
	return orgtime.Interval{Start: p.In.Minute(), End: p.GetLastPunch().Minute()}
}

// GetShift returns the shift of both punches, or nil when the pair matches none.
func (p Pair) GetShift() *Shift { return p.Block.FindShift(p.In.DeviceTime) }

// ListExceptions returns the exceptions of both punches.
func (p Pair) ListExceptions() []api.PunchException {
	if p.Out == nil {
		return p.In.Exceptions
	}
	return slices.Concat(p.In.Exceptions, p.Out.Exceptions)
}
