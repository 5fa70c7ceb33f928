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
	shift := model.NewShift(input.UnitID, input.PositionID, orgtime.Interval{Start: input.Start, End: input.End})
	shift.AssigneeID, shift.BidCloseAt = input.AssigneeID, input.BidCloseAt
	shift.Status = lo.FromPtrOr(input.Status, getVisibleStatus(shift))
	api.PatchField(&shift.ID, input.ID)
	api.PatchField(&shift.Notes, input.Notes)
	return shift, applyChange(tx, schedule.Change{After: shift})
}

// getVisibleStatus returns the status under which members see shift: published, or open without an assignee.
func getVisibleStatus(shift model.Shift) api.ShiftStatus {
	if shift.AssigneeID == nil {
		return api.ShiftStatusOpen
	}
	return api.ShiftStatusPublished
}

// applyChange checks the ids that an admin's input brought into the shift, then writes it.
func applyChange(tx *database.Tx, change schedule.Change) error {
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
	return schedule.ApplyShiftChanges(tx, []schedule.Change{change}, schedule.Options{})
}
