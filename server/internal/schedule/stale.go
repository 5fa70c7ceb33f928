package schedule

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
)

// indexInvalidatingChanges returns, by shift id, the changes that end a stored shift's pending bids and swaps.
func indexInvalidatingChanges(changes []Change) map[uuid.UUID]Change {
	return lo.FilterSliceToMap(changes, func(change Change) (uuid.UUID, Change, bool) {
		return change.After.ID, change, !change.isInsert() && (change.changesTerms() || change.changesAssignment())
	})
}

func cancelStaleSwaps(tx *database.Tx, changes []Change) error {
	changesByShiftID := indexInvalidatingChanges(changes)
	requests, err := LoadPendingSwaps(tx, lo.Keys(changesByShiftID))
	if err != nil || len(requests) == 0 {
		return err
	}
	labels, err := loadChangeLabels(tx, changes)
	if err != nil {
		return err
	}

	var closure requestClosure
	for _, request := range requests {
		changedShiftID, _ := lo.Find(request.ShiftIDs(), func(id uuid.UUID) bool { return lo.HasKey(changesByShiftID, id) })
		cancelled := request
		cancelled.Status = api.SwapStatusCancelled
		closure.add(request.UnitIDs, audit.Entry{
			RecordType: api.RecordTypeSwap,
			RecordID:   request.ID,
			Verb:       "invalidated",
			MemberIDs:  request.PartyIDs(),
			OldValues:  audit.Values{"status": request.Status},
			NewValues:  ToSwapAuditValues(cancelled),
		}, api.NotificationCategorySwap, "swap_shift_changed", labels.BuildParams(*changesByShiftID[changedShiftID].Before))
		tx.PublishToMembers(api.LiveTopicMemberShifts, request.PartyIDs()...)
		if request.CounterpartID == nil {
			tx.PublishToOrganization(api.LiveTopicRequests)
		}
	}
	return closure.store(tx, &model.SwapRequest{}, string(api.SwapStatusCancelled))
}

func rejectStaleBids(tx *database.Tx, changes []Change) error {
	changesByShiftID := lo.PickBy(indexInvalidatingChanges(changes), func(_ uuid.UUID, change Change) bool {
		return change.hadStatus(api.ShiftStatusOpen)
	})
	if len(changesByShiftID) == 0 {
		return nil
	}
	bids, err := database.FindAll[model.Bid](
		tx.Query().Where("status = ? AND shift_id = ANY(?)", api.BidStatusPending, model.IDList(lo.Keys(changesByShiftID))))
	if err != nil {
		return err
	}
	return RejectBids(tx, lo.Map(bids, func(bid model.Bid, _ int) BidRejection {
		change := changesByShiftID[bid.ShiftID]
		isFilled := change.After.Status == api.ShiftStatusPublished && !change.changesTerms()
		return BidRejection{Bid: bid, Shift: *change.Before, IsShiftChanged: !isFilled}
	})...)
}

// BidRejection is a pending bid to reject, with the shift as the bidder knew it.
type BidRejection struct {
	Bid   model.Bid
	Shift model.Shift
	// IsShiftChanged tells the bidder that the shift changed, not that they were passed over.
	IsShiftChanged bool
	Reason         string
	IsSelfDecision bool
}

// RejectBids rejects pending bids, with their audit entries and notifications.
func RejectBids(tx *database.Tx, rejections ...BidRejection) error {
	if len(rejections) == 0 {
		return nil
	}
	labels, err := LoadShiftLabels(tx, lo.Map(rejections, func(rejection BidRejection, _ int) model.Shift { return rejection.Shift })...)
	if err != nil {
		return err
	}

	var closure requestClosure
	for _, rejection := range rejections {
		verb, notificationKind := "rejected", "bid_rejected"
		if rejection.IsShiftChanged {
			verb, notificationKind = "invalidated", "bid_shift_changed"
		}
		rejection.Bid.Status = api.BidStatusRejected
		closure.add(model.IDList{rejection.Bid.UnitID}, audit.Entry{
			RecordType:     api.RecordTypeBid,
			RecordID:       rejection.Bid.ID,
			Verb:           verb,
			MemberIDs:      []uuid.UUID{rejection.Bid.MemberID},
			OldValues:      audit.Values{"status": api.BidStatusPending},
			NewValues:      ToBidAuditValues(rejection.Bid, rejection.Shift),
			Reason:         rejection.Reason,
			IsSelfDecision: rejection.IsSelfDecision,
		}, api.NotificationCategoryBid, notificationKind, labels.BuildParams(rejection.Shift))
	}
	return closure.store(tx, &model.Bid{}, string(api.BidStatusRejected))
}

// requestClosure collects the bids or swaps that end together, so that each table is written once.
type requestClosure struct {
	requestIDs model.IDList
	partyIDs   model.IDList
	unitIDs    model.IDList
	entries    []audit.Entry
	drafts     []notification.Draft
}

func (c *requestClosure) add(unitIDs model.IDList, entry audit.Entry, category api.NotificationCategory, kind string, params model.NotificationParams) {
	c.requestIDs = append(c.requestIDs, entry.RecordID)
	c.partyIDs = slices.Concat(c.partyIDs, entry.MemberIDs)
	c.unitIDs = append(c.unitIDs, unitIDs...)
	c.entries = append(c.entries, entry)
	c.drafts = append(c.drafts, notification.Draft{
		MemberIDs:  entry.MemberIDs,
		Category:   category,
		Kind:       kind,
		Params:     params,
		RecordType: entry.RecordType,
		RecordID:   &entry.RecordID,
	})
}

func (c *requestClosure) store(tx *database.Tx, requestModel any, status string) error {
	if err := tx.Query().Model(requestModel).Where("id = ANY(?)", c.requestIDs).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status=%s on %d requests: %w", status, len(c.requestIDs), err)
	}
	if err := audit.Record(tx, c.entries...); err != nil {
		return err
	}
	if err := notification.Store(tx, c.drafts...); err != nil {
		return err
	}
	return notification.PublishRequestChange(tx, c.unitIDs, c.partyIDs...)
}
