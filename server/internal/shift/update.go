package shift

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// UpdateShift edits, publishes, opens or cancels a shift. A patch that changes nothing writes nothing.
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
		if hasSameEditableFields(shift, updated) {
			return LoadAPIShift(tx, actor, shift)
		}
		if !isEditable(shift) {
			return api.Shift{}, apperror.Conflict("shift_cancelled", "shift id=%s has status cancelled", id)
		}
		if err := applyChange(tx, schedule.NewChange(shift, updated), schedule.Options{Reason: lo.FromPtr(patch.Reason)}); err != nil {
			return api.Shift{}, err
		}
		stored, err := database.GetByID[model.Shift](tx, id)
		if err != nil {
			return api.Shift{}, err
		}
		return LoadAPIShift(tx, actor, stored)
	})
}

func hasSameEditableFields(a, b model.Shift) bool {
	return a.UnitID == b.UnitID && a.PositionID == b.PositionID && a.Interval().Equal(b.Interval()) &&
		a.Status == b.Status && model.IsSameID(a.AssigneeID, b.AssigneeID) &&
		a.Notes == b.Notes && lo.FromPtr(a.BidCloseAt).Equal(lo.FromPtr(b.BidCloseAt))
}

func applyPatch(shift model.Shift, patch api.ShiftPatch) model.Shift {
	interval := orgtime.NewInterval(lo.FromPtrOr(patch.Start, shift.StartAt), lo.FromPtrOr(patch.End, shift.EndAt))
	updated := applyAssignmentPatch(shift, patch).WithInterval(interval)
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
	if shift.Status == api.ShiftStatusDraft {
		updated.Status = shift.Status
	}
	return changeStatus(updated, lo.FromPtrOr(patch.Status, updated.Status))
}
