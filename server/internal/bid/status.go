package bid

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/schedule"
)

// statusChange is a pending bid that is being awarded or withdrawn. schedule.RejectBids rejects bids.
type statusChange struct {
	bid            model.Bid
	shift          model.Shift
	reason         string
	isSelfDecision bool
}

// WithdrawMemberBids withdraws every actionable bid of a member. The transaction must hold the organization lock.
func WithdrawMemberBids(tx *database.Tx, memberID uuid.UUID) error {
	bids, shiftsByID, err := loadMemberBids(tx, memberID)
	if err != nil || len(bids) == 0 {
		return err
	}
	return closeBids(tx, api.BidStatusWithdrawn, lo.Map(bids, func(bid model.Bid, _ int) statusChange {
		return statusChange{bid: bid, shift: shiftsByID[bid.ShiftID]}
	})...)
}

func closeBids(tx *database.Tx, status api.BidStatus, changes ...statusChange) error {
	var bidIDs, bidderIDs, unitIDs model.IDList
	var entries []audit.Entry
	for _, change := range changes {
		change.bid.Status = status
		entry := buildAuditEntry(string(status), change.bid, change.shift)
		entry.OldValues = audit.Values{"status": api.BidStatusPending}
		entry.Reason, entry.IsSelfDecision = change.reason, change.isSelfDecision
		entries = append(entries, entry)
		bidIDs, bidderIDs = append(bidIDs, change.bid.ID), append(bidderIDs, change.bid.MemberID)
		unitIDs = append(unitIDs, change.bid.UnitID)
	}
	if err := tx.Query().Model(&model.Bid{}).Where("id = ANY(?)", bidIDs).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status=%s on %d bids: %w", status, len(bidIDs), err)
	}
	if err := audit.Record(tx, entries...); err != nil {
		return err
	}
	return publishBidChange(tx, unitIDs, bidderIDs...)
}

func buildAuditEntry(verb string, bid model.Bid, shift model.Shift) audit.Entry {
	return audit.Entry{
		RecordType: api.RecordTypeBid,
		RecordID:   bid.ID,
		Verb:       verb,
		MemberIDs:  []uuid.UUID{bid.MemberID},
		NewValues:  schedule.ToBidAuditValues(bid, shift),
	}
}

// publishBidChange refreshes everyone's bid counts and ranks, and the inboxes of bidderIDs and of the approvers of unitIDs.
func publishBidChange(tx *database.Tx, unitIDs model.IDList, bidderIDs ...uuid.UUID) error {
	tx.PublishToOrganization(api.LiveTopicOpenShifts)
	return notification.PublishRequestChange(tx, unitIDs, bidderIDs...)
}
