package swap

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/schedule"
)

// verbsByStatus names the transition into each status, in audit actions and notification kinds.
var verbsByStatus = map[api.SwapStatus]string{
	api.SwapStatusPendingCounterpart: "created",
	api.SwapStatusPendingApproval:    "accepted",
	api.SwapStatusApproved:           "approved",
	api.SwapStatusDeclined:           "declined",
	api.SwapStatusDenied:             "denied",
	api.SwapStatusCancelled:          "cancelled",
	api.SwapStatusExpired:            "expired",
}

// transition is a request that has just entered its status.
type transition struct {
	request model.SwapRequest
	// previousStatus is empty for a new request.
	previousStatus api.SwapStatus
	reason         string
}

// recordTransitions stores the audit entries and notifications of transitions, and queues their live updates.
func recordTransitions(tx *database.Tx, transitions ...transition) error {
	partyIDs := lo.FlatMap(transitions, func(t transition, _ int) []uuid.UUID { return t.request.PartyIDs() })
	memberNames, err := database.LoadMemberNames(tx, partyIDs)
	if err != nil {
		return err
	}
	entries := lo.Map(transitions, func(t transition, _ int) audit.Entry { return t.toAuditEntry() })
	if err := audit.Record(tx, entries...); err != nil {
		return err
	}
	if err := storeNotifications(tx, transitions, memberNames); err != nil {
		return err
	}

	tx.PublishToMembers(api.LiveTopicMemberShifts, partyIDs...)
	if lo.SomeBy(transitions, transition.affectsEligibleMembers) {
		tx.PublishToOrganization(api.LiveTopicRequests)
		return nil
	}
	unitIDs := lo.FlatMap(transitions, func(t transition, _ int) []uuid.UUID { return t.request.UnitIDs })
	return notification.PublishRequestChange(tx, unitIDs, partyIDs...)
}

// affectsEligibleMembers reports whether an offer to anyone enters or leaves their inboxes.
func (t transition) affectsEligibleMembers() bool {
	return t.request.IsOfferedToAnyone && t.previousStatus != api.SwapStatusPendingApproval
}

func (t transition) toAuditEntry() audit.Entry {
	request := t.request
	entry := audit.Entry{
		RecordType:     api.RecordTypeSwap,
		RecordID:       request.ID,
		Verb:           verbsByStatus[request.Status],
		MemberIDs:      request.PartyIDs(),
		NewValues:      schedule.ToSwapAuditValues(request),
		Reason:         t.reason,
		IsSelfDecision: request.PartyIDs().ContainsAny(model.CollectIDs(request.ApproverID)),
	}
	if t.previousStatus != "" {
		entry.OldValues = audit.Values{"status": t.previousStatus}
	}
	return entry
}

func storeNotifications(tx *database.Tx, transitions []transition, memberNames database.Names) error {
	unitNames, err := database.LoadUnitNames(tx, lo.FlatMap(transitions, func(t transition, _ int) []uuid.UUID { return t.request.UnitIDs }))
	if err != nil {
		return err
	}
	drafts := make([]notification.Draft, len(transitions))
	for index, t := range transitions {
		request, requesterShift := t.request, t.request.Shifts[0]
		recipientIDs, err := loadRecipientIDs(tx, request)
		if err != nil {
			return err
		}
		drafts[index] = notification.Draft{
			MemberIDs: recipientIDs,
			Category:  api.NotificationCategorySwap,
			Kind:      string(request.Type) + "_" + verbsByStatus[request.Status],
			Params: model.NotificationParams{
				MemberName: memberNames[request.RequesterID],
				UnitName:   unitNames[requesterShift.UnitID],
				Start:      requesterShift.StartAt,
			},
			RecordType: api.RecordTypeSwap,
			RecordID:   &request.ID,
		}
	}
	return notification.Store(tx, drafts...)
}

// loadRecipientIDs returns whoever acts next, or both parties of a closed request.
// Only closed requests come in batches, and they need no query.
func loadRecipientIDs(tx *database.Tx, request model.SwapRequest) ([]uuid.UUID, error) {
	switch {
	case request.Status == api.SwapStatusPendingApproval:
		approvers, err := authorization.LoadApprovers(tx, request.UnitIDs)
		return approvers.ListDeciderIDs(request.UnitIDs, request.PartyIDs()), err
	case request.Status != api.SwapStatusPendingCounterpart:
		return request.PartyIDs(), nil
	case request.IsOfferedToAnyone:
		return loadEligibleMemberIDs(tx, request)
	default:
		return model.CollectIDs(request.CounterpartID), nil
	}
}
