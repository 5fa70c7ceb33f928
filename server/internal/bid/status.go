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
)

// closure is a pending bid that is being awarded or withdrawn. schedule.RejectBids rejects bids.
type closure struct {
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
	return closeBids(tx, api.BidStatusWithdrawn, lo.Map(bids, func(bid model.Bid, _ int) closure {
		return closure{bid: bid, shift: shiftsByID[bid.ShiftID]}
	})...)
}

func closeBids(tx *database.Tx, status api.BidStatus, closures ...closure) error {
	var bidIDs, bidderIDs model.IDList
	var entries []audit.Entry
	for _, closed := range closures {
		closed.bid.Status = status
		entry := buildAuditEntry(string(status), closed.bid, closed.shift)
		entry.OldValues = audit.Values{"status": api.BidStatusPending}
		entry.Reason, entry.IsSelfDecision = closed.reason, closed.isSelfDecision
		entries = append(entries, entry)
		bidIDs, bidderIDs = append(bidIDs, closed.bid.ID), append(bidderIDs, closed.bid.MemberID)
	}
	if err := tx.Query().Model(&model.Bid{}).Where("id = ANY(?)", bidIDs).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status=%s on %d bids: %w", status, len(bidIDs), err)
	}
	if err := audit.Record(tx, entries...); err != nil {
		return err
	}
	return publishBidChange(tx, bidderIDs...)
}

func buildAuditEntry(verb string, bid model.Bid, shift model.Shift) audit.Entry {
	return audit.Entry{
		RecordType: api.RecordTypeBid,
		RecordID:   bid.ID,
		Verb:       verb,
		MemberIDs:  []uuid.UUID{bid.MemberID},
		NewValues:  audit.Values{"status": bid.Status, "shiftId": shift.ID, "unitId": shift.UnitID, "start": shift.StartAt},
	}
}

// publishBidChange refreshes everyone's bid counts and ranks, and the inboxes of bidderIDs and the approvers.
func publishBidChange(tx *database.Tx, bidderIDs ...uuid.UUID) error {
	tx.PublishToOrganization(api.LiveTopicOpenShifts)
	return notification.PublishRequestChange(tx, bidderIDs...)
}
