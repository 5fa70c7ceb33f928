package timecard

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const (
	// shiftMargin is how far around a member's pairs shifts are loaded. It exceeds MatchWindow and the largest grace.
	shiftMargin = 12 * time.Hour
	// MaxBlockDuration bounds how far the block of an unmatched "in" is followed.
	MaxBlockDuration = 31 * 24 * time.Hour
)

// PairsByMember holds each member's pairs in time order.
type PairsByMember = map[uuid.UUID][]Pair

// LoadPairs returns the matched pairs of memberIDs that start in interval or reach into it, with two queries.
// A pair that starts before interval is there for its minutes; its exceptions belong to an earlier interval.
func LoadPairs(tx *database.Tx, memberIDs []uuid.UUID, interval orgtime.Interval) (PairsByMember, error) {
	punches, err := LoadPunches(tx, memberIDs, interval)
	if err != nil {
		return nil, err
	}
	pairsByMember, err := MatchPunches(tx, punches)
	for memberID, pairs := range pairsByMember {
		pairsByMember[memberID] = lo.Filter(pairs, func(pair Pair, _ int) bool {
			return interval.Contains(pair.In.DeviceTime) || interval.Overlaps(pair.Interval())
		})
	}
	return pairsByMember, err
}

// LoadLatestPair returns a member's latest matched pair, with two queries. Its In is nil when there is none.
func LoadLatestPair(tx *database.Tx, memberID uuid.UUID) (Pair, error) {
	pairs, err := matchLatestPunches(tx, model.IDList{memberID}, punchColumns)
	return pairs[memberID], err
}

// LoadLatestPairs returns the latest matched pair of each of memberIDs who has one, with two queries.
// The punches hold only their kind, time and exceptions.
func LoadLatestPairs(tx *database.Tx, memberIDs []uuid.UUID) (map[uuid.UUID]Pair, error) {
	return matchLatestPunches(tx, memberIDs, matchingColumns)
}

func matchLatestPunches(tx *database.Tx, memberIDs []uuid.UUID, columns string) (map[uuid.UUID]Pair, error) {
	punches, err := loadLatestPunches(tx, memberIDs, columns)
	if err != nil {
		return nil, err
	}
	pairsByMember, err := MatchPunches(tx, punches)
	return lo.MapValues(pairsByMember, func(pairs []Pair, _ uuid.UUID) Pair { return pairs[len(pairs)-1] }), err
}

// MatchPunches pairs each member's consecutive punches and matches them to shifts, with one query.
func MatchPunches(tx *database.Tx, punches []model.Punch) (PairsByMember, error) {
	pairsByMember := PairsByMember{}
	shiftRanges := map[uuid.UUID]orgtime.Interval{}
	for memberID, memberPunches := range lo.GroupBy(punches, func(punch model.Punch) uuid.UUID { return punch.MemberID }) {
		if pairs := PairPunches(memberPunches); len(pairs) > 0 {
			pairsByMember[memberID], shiftRanges[memberID] = pairs, getShiftRange(pairs, tx.Now)
		}
	}
	blocksByMember, err := LoadBlocks(tx, shiftRanges)
	if err != nil {
		return nil, err
	}
	for memberID, pairs := range pairsByMember {
		MatchPairs(pairs, blocksByMember[memberID], GetGrace(tx.Organization), tx.Now)
	}
	return pairsByMember, nil
}

func getShiftRange(pairs []Pair, now time.Time) orgtime.Interval {
	lastPair := pairs[len(pairs)-1]
	end := lastPair.GetLastPunch().DeviceTime
	if lastPair.Out == nil {
		end = end.Add(lo.Clamp(now.Sub(end), 0, MaxBlockDuration))
	}
	return orgtime.Interval{Start: pairs[0].In.DeviceTime, End: end}.Expand(shiftMargin)
}
