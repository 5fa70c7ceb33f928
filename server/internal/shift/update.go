package shift

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// UpdateShift edits, publishes, opens or cancels a shift.
func (s *Service) UpdateShift(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.ShiftPatch) (api.Shift, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Shift{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Shift, error) {
		shift, err := database.GetByID[model.Shift](tx, id)
		if err != nil {
			return api.Shift{}, err
		}
		updated := applyPatch(shift, patch)
		if err := applyChange(tx, schedule.NewChange(shift, updated)); err != nil {
			return api.Shift{}, err
		}
		return LoadAPIShift(tx, actor, updated)
	})
}

func applyPatch(shift model.Shift, patch api.ShiftPatch) model.Shift {
	updated := applyAssignmentPatch(shift, patch).WithInterval(orgtime.Interval{
		Start: lo.FromPtrOr(patch.Start, shift.StartAt),
		End:   lo.FromPtrOr(patch.End, shift.EndAt),
	})
	api.PatchField(&updated.UnitID, patch.UnitID)
	api.PatchField(&updated.PositionID, patch.PositionID)
	api.PatchField(&updated.Notes, patch.Notes)
	api.PatchNullableField(&updated.BidCloseAt, patch.BidCloseAt)
	return updated
}

// applyAssignmentPatch keeps status and assignee consistent when patch names only one of them:
// status open clears the assignee, and a visible shift is published or open according to its assignee.
func applyAssignmentPatch(shift model.Shift, patch api.ShiftPatch) model.Shift {
	assigneeID := shift.AssigneeID
	if lo.FromPtr(patch.Status) == api.ShiftStatusOpen {
		assigneeID = nil
	}
	api.PatchNullableField(&assigneeID, patch.AssigneeID)

	updated := shift
	if assigneeID == nil && shift.AssigneeID != nil {
		updated = shift.WithoutAssignee()
	} else if !model.IsSameID(assigneeID, shift.AssigneeID) {
		updated = shift.WithAssignee(*assigneeID, api.AssignmentKindScheduled)
	}
	if shift.Status == api.ShiftStatusDraft || shift.Status == api.ShiftStatusCancelled {
		updated.Status = shift.Status
	}
	api.PatchField(&updated.Status, patch.Status)
	return updated
}
