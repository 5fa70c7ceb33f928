package shift

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// maxBulkShiftCount bounds how long one request holds the organization lock.
const maxBulkShiftCount = 2000

// planChange returns, without writing it, the edit of the stored shift that input.ID names, or else a creation.
func planChange(tx *database.Tx, input api.ShiftInput) (schedule.Change, error) {
	stored, err := database.FindByID[model.Shift](tx, input.ID)
	if err != nil {
		return schedule.Change{}, err
	}
	change := schedule.Change{Before: stored, After: buildShift(input)}
	if stored != nil {
		patch := api.ShiftPatch{UnitID: &input.UnitID, PositionID: &input.PositionID, Start: &input.Start, End: &input.End, Status: &change.After.Status}
		patch.AssigneeID.SetNull()
		if input.AssigneeID != nil {
			patch.AssigneeID.Set(*input.AssigneeID)
		}
		change.After = applyPatch(*stored, patch)
	}
	return change, validateChange(tx, change)
}

// copyShift returns a new draft with the assignee, notes and wall-clock times of shift, dayCount days later.
func copyShift(shift model.Shift, dayCount int, location *time.Location) model.Shift {
	addDays := func(instant time.Time) time.Time {
		return orgtime.AddWallClock(instant, time.Duration(dayCount)*24*time.Hour, location)
	}
	draft := model.NewShift(shift.UnitID, shift.PositionID, orgtime.Interval{Start: addDays(shift.StartAt), End: addDays(shift.EndAt)})
	draft.AnchorAt, draft.AssigneeID, draft.Notes = addDays(shift.AnchorAt), shift.AssigneeID, shift.Notes
	if shift.BidCloseAt != nil && shift.AssigneeID == nil {
		draft.BidCloseAt = new(addDays(*shift.BidCloseAt))
	}
	return draft
}

func toVisibleShift(shift model.Shift) model.Shift {
	return changeStatus(shift, getVisibleStatus(shift))
}

// toVisibleChanges returns changes as if they were published, so that drafts are checked against each other too.
func toVisibleChanges(changes []schedule.Change) []schedule.Change {
	return lo.Map(changes, func(change schedule.Change, _ int) schedule.Change {
		return schedule.Change{Before: change.Before, After: toVisibleShift(change.After)}
	})
}

// findPlanConflicts returns the conflicts of changes, and the set of the shift ids that have one.
func findPlanConflicts(tx *database.Tx, changes []schedule.Change) ([]api.PlannedShiftConflict, map[uuid.UUID]bool, error) {
	found, err := schedule.FindConflicts(tx, toVisibleChanges(changes))
	conflicts, hasConflict := []api.PlannedShiftConflict{}, map[uuid.UUID]bool{}
	for _, item := range found {
		conflicts = append(conflicts, api.PlannedShiftConflict{Start: item.Shift.StartAt, Conflict: item.Conflict})
		hasConflict[item.Shift.ID] = true
	}
	return conflicts, hasConflict, err
}

func validateShiftCount(shiftCount int) error {
	if shiftCount > maxBulkShiftCount {
		return apperror.Invalid("too_many_shifts", "request covers %d shifts or more, maximum is %d", shiftCount, maxBulkShiftCount).
			WithParams(apperror.Params{"maxCount": maxBulkShiftCount})
	}
	return nil
}
