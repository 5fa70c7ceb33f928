package bid

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

// maxStoredRank bounds the stored ranking. Bidders and the winner are stored at any rank.
const maxStoredRank = 25

// AwardInput is the actor's choice of who gets an open shift.
type AwardInput struct {
	ID      uuid.UUID
	Shift   model.Shift
	Kind    api.AwardKind
	Ranking staffing.Ranking
	// Winner is an entry of Ranking.
	Winner *staffing.Candidate
	Reason string
}

// AwardShift assigns an open shift, stores the ranking, and returns the assigned shift. It awards the winner's bid,
// and rejects the other bids on the shift and the winner's bids that now conflict.
// The caller authorizes, and the transaction must hold the organization lock.
func AwardShift(tx *database.Tx, input AwardInput) (model.Shift, error) {
	award := buildAward(tx, input)
	if err := database.Insert(tx, award); err != nil {
		return model.Shift{}, err
	}
	if err := closeWinningBid(tx, input, award); err != nil {
		return model.Shift{}, err
	}

	assigned := input.Shift.WithAssignee(award.MemberID, api.AssignmentKind(award.Kind))
	assigned.AwardID = &award.ID
	change := schedule.NewChange(input.Shift, assigned)
	if err := recordAward(tx, change, input.Winner, award); err != nil {
		return model.Shift{}, err
	}
	options := schedule.Options{SkipAudit: true, SkipAssigneeNotifications: true}
	if err := schedule.ApplyShiftChanges(tx, []schedule.Change{change}, options); err != nil {
		return model.Shift{}, err
	}
	if err := notifyWinner(tx, award, assigned); err != nil {
		return model.Shift{}, err
	}
	return assigned, rejectConflictingBids(tx, input.Winner.Member)
}

func buildAward(tx *database.Tx, input AwardInput) model.Award {
	return model.Award{
		ID:             input.ID,
		OrganizationID: tx.Organization.ID,
		ShiftID:        input.Shift.ID,
		MemberID:       input.Winner.Member.ID,
		ApproverID:     *tx.ActorID,
		Kind:           input.Kind,
		CandidateCount: len(input.Ranking),
		IsOutOfOrder:   input.Ranking.IsOutOfOrder(input.Winner),
		Reason:         input.Reason,
		Ranking: lo.FilterMap(input.Ranking, func(candidate *staffing.Candidate, _ int) (api.RankingEntry, bool) {
			return api.RankingEntry{
				Rank:        candidate.Rank,
				MemberID:    candidate.Member.ID,
				MemberName:  candidate.Member.DisplayName,
				RankReason:  candidate.Reason,
				HasBid:      candidate.Bid != nil,
				HasConflict: candidate.Conflict != nil,
			}, candidate.Rank <= maxStoredRank || candidate.Bid != nil || candidate == input.Winner
		}),
	}
}

func closeWinningBid(tx *database.Tx, input AwardInput, award model.Award) error {
	if input.Winner.Bid == nil {
		return nil
	}
	// The winner reads the bid's history, and the reason for passing someone over can name another bidder.
	reason := lo.Ternary(award.IsOutOfOrder, "", award.Reason)
	return closeBids(tx, api.BidStatusAwarded,
		statusChange{bid: *input.Winner.Bid, shift: input.Shift, reason: reason, isSelfDecision: award.IsSelfDecision()})
}

func recordAward(tx *database.Tx, change schedule.Change, winner *staffing.Candidate, award model.Award) error {
	entry := schedule.BuildAuditEntry(change)
	entry.Verb, entry.Reason, entry.IsSelfDecision = "awarded", award.Reason, award.IsSelfDecision()
	entry.NewValues = lo.Assign(entry.NewValues, audit.Values{
		"rank":           winner.Rank,
		"criterion":      winner.Reason.Criterion,
		"candidateCount": award.CandidateCount,
		"isOutOfOrder":   award.IsOutOfOrder,
	})
	return audit.Record(tx, entry)
}

var winnerNotifications = map[api.AwardKind]notification.Draft{
	api.AwardKindAwarded:   {Category: api.NotificationCategoryBid, Kind: "bid_awarded"},
	api.AwardKindVolunteer: {Category: api.NotificationCategoryReminder, Kind: "shift_published"},
	api.AwardKindMandatory: {Category: api.NotificationCategoryReminder, Kind: "mandatory_assignment"},
}

func notifyWinner(tx *database.Tx, award model.Award, shift model.Shift) error {
	labels, err := schedule.LoadShiftLabels(tx, shift)
	if err != nil {
		return err
	}
	draft := winnerNotifications[award.Kind]
	draft.MemberIDs, draft.Params = []uuid.UUID{award.MemberID}, labels.BuildParams(shift)
	draft.RecordType, draft.RecordID = api.RecordTypeShift, &shift.ID
	return notification.Store(tx, draft)
}

func rejectConflictingBids(tx *database.Tx, winner model.Member) error {
	bids, shiftsByID, err := loadMemberBids(tx, winner.ID)
	if err != nil {
		return err
	}
	availability, err := schedule.LoadAvailability(tx, model.IDList{winner.ID}, lo.Values(shiftsByID))
	if err != nil {
		return err
	}
	return schedule.RejectBids(tx, lo.FilterMap(bids, func(bid model.Bid, _ int) (schedule.BidRejection, bool) {
		shift := shiftsByID[bid.ShiftID]
		return schedule.BidRejection{Bid: bid, Shift: shift}, availability.FindConflict(winner, shift) != nil
	})...)
}
