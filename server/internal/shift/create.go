package shift

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// CreateShift adds a shift.
func (s *Service) CreateShift(ctx context.Context, actor authorization.Actor, input api.ShiftInput) (api.Shift, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Shift{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Shift, error) {
		shift, err := insertShift(tx, input)
		if err != nil {
			return api.Shift{}, err
		}
		return LoadAPIShift(tx, actor, shift)
	})
}

func insertShift(tx *database.Tx, input api.ShiftInput) (model.Shift, error) {
	if existing, err := database.FindByID[model.Shift](tx, input.ID); err != nil || existing != nil {
		return lo.FromPtr(existing), err
	}
	shift := buildShift(input)
	return shift, applyChange(tx, schedule.Change{After: shift}, schedule.Options{})
}

func buildShift(input api.ShiftInput) model.Shift {
	shift := model.NewShift(input.UnitID, input.PositionID, orgtime.NewInterval(input.Start, input.End))
	shift.AssigneeID, shift.BidCloseAt = input.AssigneeID, input.BidCloseAt
	api.PatchField(&shift.ID, input.ID)
	api.PatchField(&shift.Notes, input.Notes)
	return changeStatus(shift, lo.FromPtrOr(input.Status, getVisibleStatus(shift)))
}

// getVisibleStatus returns the status under which members see shift: published, or open without an assignee.
func getVisibleStatus(shift model.Shift) api.ShiftStatus {
	if shift.AssigneeID == nil {
		return api.ShiftStatusOpen
	}
	return api.ShiftStatusPublished
}

// changeStatus returns a copy of shift with status. Cancelling a draft discards it.
func changeStatus(shift model.Shift, status api.ShiftStatus) model.Shift {
	if shift.Status == api.ShiftStatusDraft && status == api.ShiftStatusCancelled {
		shift.IsDiscarded = true
	}
	shift.Status = status
	return shift
}

func applyChange(tx *database.Tx, change schedule.Change, options schedule.Options) error {
	if err := validateChange(tx, change); err != nil {
		return err
	}
	return schedule.ApplyShiftChanges(tx, []schedule.Change{change}, options)
}

// validateChange checks the shift that an admin's input describes, and the ids that the input brought into it.
func validateChange(tx *database.Tx, change schedule.Change) error {
	before, after := lo.FromPtr(change.Before), change.After
	if after.UnitID != before.UnitID || change.Before == nil {
		if err := organization.RequireUsableUnits(tx, after.UnitID); err != nil {
			return err
		}
	}
	if after.PositionID != before.PositionID || change.Before == nil {
		if err := organization.RequireUsablePositions(tx, after.PositionID); err != nil {
			return err
		}
	}
	if _, err := database.GetByIDs[model.Member](tx, model.CollectIDs(after.AssigneeID)); err != nil {
		return err
	}
	return schedule.ValidateShift(after)
}
