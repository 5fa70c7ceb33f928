package staffing

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Candidate is a member who is considered for an open shift.
type Candidate struct {
	Member model.Member
	// Bid is the member's pending bid on the shift, if there is one.
	Bid *model.Bid
	// Conflict is set for a bidder who can no longer work the shift.
	Conflict *api.Conflict
	// Rank counts from 1.
	Rank   int
	Reason api.RankReason
}

// Ranking is the candidates of one shift, best rank first.
type Ranking []*Candidate

// rankingRule is one sort key. The first rule of a criterion has no tieBreak.
type rankingRule struct {
	compare  func(a, b *Candidate) int
	tieBreak api.RankTieBreak
}

var (
	earlierHireRule = rankingRule{compareHireDates, api.RankTieBreakHireDate}
	laterHireRule   = rankingRule{func(a, b *Candidate) int { return compareHireDates(b, a) }, api.RankTieBreakHireDate}
	earlierBidRule  = rankingRule{compareBidTimes, api.RankTieBreakBidTime}
	nameRule        = rankingRule{compareNames, api.RankTieBreakName}
)

var rankingRulesByCriterion = map[api.RankCriterion][]rankingRule{
	api.RankCriterionSeniority:             {{compare: compareHireDates}, earlierBidRule, nameRule},
	api.RankCriterionFewestExtraHours:      {{compare: compareExtraMinutes}, earlierHireRule, earlierBidRule, nameRule},
	api.RankCriterionLongestSinceAward:     {{compare: compareLastAwards}, earlierHireRule, earlierBidRule, nameRule},
	api.RankCriterionLongestSinceMandatory: {{compare: compareLastMandatoryAssignments}, laterHireRule, nameRule},
}

// RankCandidates orders copies of candidates by the figures in their Reason, and sets their rank and tie-break.
func RankCandidates(criterion api.RankCriterion, candidates []Candidate) Ranking {
	rules := rankingRulesByCriterion[criterion]
	ranking := Ranking(lo.ToSlicePtr(slices.Clone(candidates)))
	slices.SortFunc(ranking, func(a, b *Candidate) int {
		order, _ := applyRankingRules(rules, a, b)
		return order
	})

	previousRuleIndex := 0
	for index, candidate := range ranking {
		nextRuleIndex := 0
		if index+1 < len(ranking) {
			_, nextRuleIndex = applyRankingRules(rules, candidate, ranking[index+1])
		}
		candidate.Rank, candidate.Reason.Criterion = index+1, criterion
		candidate.Reason.TieBreak = lo.EmptyableToPtr(rules[max(previousRuleIndex, nextRuleIndex)].tieBreak)
		previousRuleIndex = nextRuleIndex
	}
	return ranking
}

// applyRankingRules returns the order of a and b, and the index of the rule that decides it.
func applyRankingRules(rules []rankingRule, a, b *Candidate) (order, ruleIndex int) {
	for index, rule := range rules {
		if result := rule.compare(a, b); result != 0 {
			return result, index
		}
	}
	return 0, 0
}

// compareHireDates treats a member without a hire date as the least senior.
func compareHireDates(a, b *Candidate) int {
	return compareNilLast(a.Reason.HireDate, b.Reason.HireDate, cmp.Compare)
}

func compareExtraMinutes(a, b *Candidate) int {
	return cmp.Compare(lo.FromPtr(a.Reason.ExtraMinutes), lo.FromPtr(b.Reason.ExtraMinutes))
}

func compareLastAwards(a, b *Candidate) int {
	return compareNilFirst(a.Reason.LastAwardAt, b.Reason.LastAwardAt)
}

func compareLastMandatoryAssignments(a, b *Candidate) int {
	return compareNilFirst(a.Reason.LastMandatoryAt, b.Reason.LastMandatoryAt)
}

func compareBidTimes(a, b *Candidate) int {
	return compareNilLast(a.Bid, b.Bid, func(first, second model.Bid) int { return first.CreatedAt.Compare(second.CreatedAt) })
}

func compareNames(a, b *Candidate) int {
	return cmp.Or(cmp.Compare(a.Member.SortName, b.Member.SortName), model.CompareIDs(a.Member.ID, b.Member.ID))
}

func compareNilFirst(a, b *time.Time) int { return lo.FromPtr(a).Compare(lo.FromPtr(b)) }

func compareNilLast[T any](a, b *T, compare func(T, T) int) int {
	switch {
	case a == nil && b == nil:
		return 0
	case a == nil:
		return 1
	case b == nil:
		return -1
	default:
		return compare(*a, *b)
	}
}

// FindCandidate returns the member's entry, or nil when they are not ranked.
func (r Ranking) FindCandidate(memberID uuid.UUID) *Candidate {
	return lo.FindOrElse(r, nil, func(candidate *Candidate) bool { return candidate.Member.ID == memberID })
}

// IsOutOfOrder reports whether choosing candidate passes over a higher-ranked bidder who can work the shift
// or, on the mandatory list, anyone.
func (r Ranking) IsOutOfOrder(candidate *Candidate) bool {
	if candidate.Reason.Criterion == api.RankCriterionLongestSinceMandatory {
		return candidate.Rank > 1
	}
	return slices.ContainsFunc(r[:candidate.Rank-1], func(other *Candidate) bool { return other.Bid != nil && other.Conflict == nil })
}

// GetPage returns the candidates ranked after cursor, and the cursor of the next page if there is one.
func (r Ranking) GetPage(cursor *string, limit *int) (Ranking, *string, error) {
	getRank := func(candidate *Candidate) (int, model.Member) { return candidate.Rank, candidate.Member }
	return database.SelectRankedPage(r, getRank, cursor, limit)
}
