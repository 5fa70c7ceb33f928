package shift

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

// listAllowedActions returns what the actor may do with shift, whose other API fields are in view.
func (m *mapper) listAllowedActions(shift model.Shift, view api.Shift) []api.ShiftAction {
	isPublished, isOpen := shift.Status == api.ShiftStatusPublished, shift.Status == api.ShiftStatusOpen
	canEdit := m.actor.IsAdmin() && isEditable(shift)
	isApprover := m.actor.IsUnitApprover(shift.UnitID)
	isOwn := shift.IsWorkedBy(m.actor.ID)
	isOwnUpcoming := isOwn && shift.StartAt.After(m.now)
	hasEnded := !shift.EndAt.After(m.now)

	actions := []api.ShiftAction{}
	allowIf := func(action api.ShiftAction, isAllowed bool) {
		if isAllowed {
			actions = append(actions, action)
		}
	}
	allowIf(api.ShiftActionOfferSwap, isOwnUpcoming && view.PendingSwap == nil)
	allowIf(api.ShiftActionRequestCover, isOwnUpcoming && view.PendingSwap == nil)
	allowIf(api.ShiftActionSetReminder, isOwnUpcoming)
	allowIf(api.ShiftActionAcknowledge, isOwn && shift.AssignmentKind == api.AssignmentKindMandatory && shift.AcknowledgedAt == nil)
	allowIf(api.ShiftActionBid, isOpen && view.BlockedReason == nil)
	allowIf(api.ShiftActionWithdrawBid, isPending(view.MyBid) && !hasEnded)
	allowIf(api.ShiftActionReviewBids, isApprover && isOpen)
	allowIf(api.ShiftActionAssign, isApprover && isOpen && !hasEnded)
	allowIf(api.ShiftActionRecordAbsence, isApprover && isPublished && (!isOwn || m.canRecordOwnAbsence(shift)))
	allowIf(api.ShiftActionSplit, isApprover && (isPublished || isOpen) && !hasEnded)
	allowIf(api.ShiftActionViewHistory, isApprover)
	allowIf(api.ShiftActionEdit, canEdit)
	allowIf(api.ShiftActionPublish, canEdit && shift.Status == api.ShiftStatusDraft && view.BlockedReason == nil)
	allowIf(api.ShiftActionCancel, canEdit)
	return actions
}

func isEditable(shift model.Shift) bool { return shift.Status != api.ShiftStatusCancelled }

func (m *mapper) canRecordOwnAbsence(shift model.Shift) bool {
	_, err := m.approvers.AuthorizeDecision(m.actor, []uuid.UUID{shift.UnitID}, []uuid.UUID{m.actor.ID})
	return err == nil
}
