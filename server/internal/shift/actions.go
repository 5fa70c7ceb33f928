package shift

import (
	"time"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/model"
)

// listAllowedActions returns what the actor may do with shift, whose other API fields are in view.
func listAllowedActions(actor authorization.Actor, shift model.Shift, view api.Shift, now time.Time) []api.ShiftAction {
	isPublished, isOpen := shift.Status == api.ShiftStatusPublished, shift.Status == api.ShiftStatusOpen
	isEditable := actor.IsAdmin() && shift.Status != api.ShiftStatusCancelled
	isApprover := actor.IsUnitApprover(shift.UnitID)
	isOwn := shift.IsWorkedBy(actor.ID)
	isOwnUpcoming := isOwn && shift.StartAt.After(now)
	hasEnded := !shift.EndAt.After(now)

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
	allowIf(api.ShiftActionWithdrawBid, isPending(view.MyBid))
	allowIf(api.ShiftActionReviewBids, isApprover && isOpen)
	allowIf(api.ShiftActionAssign, isApprover && isOpen && !hasEnded)
	allowIf(api.ShiftActionRecordAbsence, isApprover && isPublished && !isOwn)
	allowIf(api.ShiftActionSplit, isApprover && (isPublished || isOpen) && !hasEnded)
	allowIf(api.ShiftActionViewHistory, isApprover)
	allowIf(api.ShiftActionEdit, isEditable)
	allowIf(api.ShiftActionPublish, isEditable && shift.Status == api.ShiftStatusDraft)
	allowIf(api.ShiftActionCancel, isEditable)
	return actions
}
