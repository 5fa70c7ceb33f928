package staffing

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// awardTotals sums one member's awards whose shifts are still published.
type awardTotals struct {
	MemberID        uuid.UUID
	ExtraMinutes    *int
	LastAwardAt     *time.Time
	LastMandatoryAt *time.Time
}

// GetPolicyCriterion returns what the organization ranks bidders and volunteers by.
func GetPolicyCriterion(organization model.Organization) api.RankCriterion {
	return api.RankCriterion(organization.RankingPolicy)
}

// loadAwardTotals loads only the figure that criterion sorts by.
func loadAwardTotals(tx *database.Tx, criterion api.RankCriterion, memberIDs model.IDList) ([]awardTotals, error) {
	if len(memberIDs) == 0 {
		return nil, nil
	}
	query := tx.Query().Table("awards").Joins("JOIN shifts ON shifts.award_id = awards.id AND shifts.status = 'published'").
		Where("member_id IN (SELECT unnest(?::uuid[]))", memberIDs).Group("member_id")
	switch criterion {
	case api.RankCriterionSeniority:
		return nil, nil
	case api.RankCriterionFewestExtraHours:
		// The year has no upper bound, or in December one member could win every January shift and keep their rank.
		yearStart := time.Date(tx.Now.In(tx.Location()).Year(), time.January, 1, 0, 0, 0, 0, tx.Location())
		query = query.Where("anchor_at >= ?", yearStart).
			Select("member_id, (EXTRACT(EPOCH FROM SUM(end_at - start_at)) / 60)::integer AS extra_minutes")
	case api.RankCriterionLongestSinceAward:
		query = query.Where("kind <> ?", api.AwardKindMandatory).Select("member_id, MAX(awards.created_at) AS last_award_at")
	case api.RankCriterionLongestSinceMandatory:
		query = query.Where("kind = ?", api.AwardKindMandatory).Select("member_id, MAX(awards.created_at) AS last_mandatory_at")
	}
	return database.FindAll[awardTotals](query)
}

// LoadCandidates returns members, in their order, with the figures that RankCandidates needs for criterion.
func LoadCandidates(tx *database.Tx, criterion api.RankCriterion, members []model.Member) ([]Candidate, error) {
	rows, err := loadAwardTotals(tx, criterion, model.ListMemberIDs(members))
	totalsByMemberID := lo.KeyBy(rows, func(totals awardTotals) uuid.UUID { return totals.MemberID })
	return lo.Map(members, func(member model.Member, _ int) Candidate {
		totals := totalsByMemberID[member.ID]
		return Candidate{Member: member, Reason: api.RankReason{
			HireDate:        member.HireDate,
			ExtraMinutes:    totals.ExtraMinutes,
			LastAwardAt:     totals.LastAwardAt,
			LastMandatoryAt: totals.LastMandatoryAt,
		}}
	}), err
}

// LoadBidRankings ranks the bidders of each shift under the organization's policy, keyed by shift id.
// bids must hold every pending bid of those shifts; bids of another status are ignored.
func LoadBidRankings(tx *database.Tx, bids []model.Bid) (map[uuid.UUID]Ranking, error) {
	bids = lo.Filter(bids, func(bid model.Bid, _ int) bool { return bid.Status == api.BidStatusPending })
	members, err := database.GetByIDs[model.Member](tx, lo.Map(bids, func(bid model.Bid, _ int) uuid.UUID { return bid.MemberID }))
	if err != nil {
		return nil, err
	}
	criterion := GetPolicyCriterion(tx.Organization)
	candidates, err := LoadCandidates(tx, criterion, members)
	if err != nil {
		return nil, err
	}

	candidatesByMemberID := lo.KeyBy(candidates, func(candidate Candidate) uuid.UUID { return candidate.Member.ID })
	biddersByShiftID := lo.GroupByMap(bids, func(bid model.Bid) (uuid.UUID, Candidate) {
		bidder := candidatesByMemberID[bid.MemberID]
		bidder.Bid = &bid
		return bid.ShiftID, bidder
	})
	return lo.MapValues(biddersByShiftID, func(bidders []Candidate, _ uuid.UUID) Ranking {
		return RankCandidates(criterion, bidders)
	}), nil
}

// LoadMemberBidRanks returns the rank of each pending bid of memberID, keyed by shift id.
// bids must hold every pending bid of the shifts that it names.
func LoadMemberBidRanks(tx *database.Tx, memberID uuid.UUID, bids []model.Bid) (map[uuid.UUID]*int, error) {
	ranksByShiftID := lo.FilterSliceToMap(bids, func(bid model.Bid) (uuid.UUID, *int, bool) {
		return bid.ShiftID, nil, bid.MemberID == memberID && bid.Status == api.BidStatusPending
	})
	rankings, err := LoadBidRankings(tx, lo.Filter(bids, func(bid model.Bid, _ int) bool { return lo.HasKey(ranksByShiftID, bid.ShiftID) }))
	for shiftID, ranking := range rankings {
		ranksByShiftID[shiftID] = &ranking.FindCandidate(memberID).Rank
	}
	return ranksByShiftID, err
}
