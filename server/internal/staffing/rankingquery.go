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
	ExtraMinutes    int
	LastAwardAt     *time.Time
	LastMandatoryAt *time.Time
}

const awardTotalColumns = `awards.member_id,
	COALESCE(EXTRACT(EPOCH FROM SUM(end_at - start_at) FILTER (WHERE anchor_at >= ?)) / 60, 0)::integer AS extra_minutes,
	MAX(awards.created_at) FILTER (WHERE kind <> 'mandatory') AS last_award_at,
	MAX(awards.created_at) FILTER (WHERE kind = 'mandatory') AS last_mandatory_at`

// LoadCandidates returns members, in their order, with the figures that RankCandidates sorts by.
func LoadCandidates(tx *database.Tx, members []model.Member) ([]Candidate, error) {
	if len(members) == 0 {
		return nil, nil
	}
	// The year has no upper bound, or in December one member could win every January shift and keep their rank.
	yearStart := time.Date(tx.Now.In(tx.Location()).Year(), time.January, 1, 0, 0, 0, 0, tx.Location())
	rows, err := database.FindAll[awardTotals](tx.Query().Table("awards").Select(awardTotalColumns, yearStart).
		Joins("JOIN shifts ON shifts.award_id = awards.id AND shifts.status = 'published'").
		Where("awards.member_id = ANY(?)", model.ListMemberIDs(members)).Group("awards.member_id"))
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
	candidates, err := LoadCandidates(tx, members)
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
		return RankCandidates(api.RankCriterion(tx.Organization.RankingPolicy), bidders)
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
