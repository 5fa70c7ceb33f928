package staffing_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/staffing"
)

func buildCandidate(name string, hireDate orgtime.Date, reason api.RankReason) staffing.Candidate {
	reason.HireDate = lo.EmptyableToPtr(hireDate)
	return staffing.Candidate{Member: model.Member{ID: uuid.New(), SortName: name}, Reason: reason}
}

func buildBidder(name string, hireDate orgtime.Date, bidDay int) staffing.Candidate {
	candidate := buildCandidate(name, hireDate, api.RankReason{})
	candidate.Bid = &model.Bid{CreatedAt: *buildJanuaryInstant(bidDay)}
	return candidate
}

func buildJanuaryInstant(day int) *time.Time {
	return new(time.Date(2027, time.January, day, 0, 0, 0, 0, time.UTC))
}

func TestRankCandidates(t *testing.T) {
	t.Parallel()
	const senior, junior = "2005-03-01", "2020-03-01"
	for name, testCase := range map[string]struct {
		criterion                     api.RankCriterion
		expectedFirst, expectedSecond staffing.Candidate
		expectedTieBreak              api.RankTieBreak
	}{
		"earlier hire date":               {api.RankCriterionSeniority, buildBidder("Z", senior, 2), buildBidder("A", junior, 1), ""},
		"missing hire date last":          {api.RankCriterionSeniority, buildBidder("Z", junior, 2), buildBidder("A", "", 1), ""},
		"equal hire dates by earlier bid": {api.RankCriterionSeniority, buildBidder("Z", senior, 1), buildBidder("A", senior, 2), api.RankTieBreakBidTime},
		"full tie by name":                {api.RankCriterionSeniority, buildBidder("A", "", 1), buildBidder("Z", "", 1), api.RankTieBreakName},
		"fewer extra hours": {
			api.RankCriterionFewestExtraHours,
			buildCandidate("Z", junior, api.RankReason{ExtraMinutes: new(60)}), buildCandidate("A", senior, api.RankReason{ExtraMinutes: new(61)}), "",
		},
		"equal extra hours by hire date before bid time": {
			api.RankCriterionFewestExtraHours, buildBidder("Z", senior, 2), buildBidder("A", junior, 1), api.RankTieBreakHireDate,
		},
		"older award": {
			api.RankCriterionLongestSinceAward,
			buildCandidate("Z", junior, api.RankReason{LastAwardAt: buildJanuaryInstant(1)}),
			buildCandidate("A", senior, api.RankReason{LastAwardAt: buildJanuaryInstant(2)}), "",
		},
		"no award before any award": {
			api.RankCriterionLongestSinceAward,
			buildCandidate("Z", junior, api.RankReason{}), buildCandidate("A", senior, api.RankReason{LastAwardAt: buildJanuaryInstant(1)}), "",
		},
		"older mandatory assignment": {
			api.RankCriterionLongestSinceMandatory,
			buildCandidate("Z", senior, api.RankReason{LastMandatoryAt: buildJanuaryInstant(1)}),
			buildCandidate("A", junior, api.RankReason{LastMandatoryAt: buildJanuaryInstant(2)}), "",
		},
		"mandatory tie by least senior": {
			api.RankCriterionLongestSinceMandatory,
			buildCandidate("Z", junior, api.RankReason{}), buildCandidate("A", senior, api.RankReason{}), api.RankTieBreakHireDate,
		},
	} {
		t.Run(name, func(t *testing.T) {
			ranking := staffing.RankCandidates(testCase.criterion, []staffing.Candidate{testCase.expectedSecond, testCase.expectedFirst})

			assert.Equal(t, 1, ranking.FindCandidate(testCase.expectedFirst.Member.ID).Rank)
			assert.Equal(t, testCase.expectedTieBreak, lo.FromPtr(ranking[0].Reason.TieBreak))
			assert.Equal(t, testCase.expectedTieBreak, lo.FromPtr(ranking[1].Reason.TieBreak))
		})
	}
}

func TestIsOutOfOrder(t *testing.T) {
	t.Parallel()
	unavailableBidder := buildBidder("A", "", 1)
	unavailableBidder.Conflict = &api.Conflict{}
	for name, testCase := range map[string]struct {
		criterion      api.RankCriterion
		firstCandidate staffing.Candidate
		expected       bool
	}{
		"passing over a bidder":                     {api.RankCriterionSeniority, buildBidder("A", "", 1), true},
		"passing over a bidder with a conflict":     {api.RankCriterionSeniority, unavailableBidder, false},
		"passing over a member without a bid":       {api.RankCriterionSeniority, buildCandidate("A", "2005-03-01", api.RankReason{}), false},
		"passing over anyone on the mandatory list": {api.RankCriterionLongestSinceMandatory, buildCandidate("A", "", api.RankReason{}), true},
	} {
		t.Run(name, func(t *testing.T) {
			ranking := staffing.RankCandidates(testCase.criterion, []staffing.Candidate{testCase.firstCandidate, buildBidder("Z", "", 2)})

			assert.Equal(t, testCase.expected, ranking.IsOutOfOrder(ranking[1]))
		})
	}
}
