package vacancy

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/bid"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/shift"
)

// SplitShift cuts a shift into consecutive parts and returns them in time order.
func (s *Service) SplitShift(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID, input api.ShiftSplitInput) (api.ShiftList, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.ShiftList, error) {
		whole, err := bid.GetShiftAsApprover(tx, actor, shiftID)
		if err != nil {
			return api.ShiftList{}, err
		}
		parts, err := findStoredParts(tx, whole, input.NewParts)
		if err == nil && parts == nil {
			parts, err = insertParts(tx, actor, whole, input.NewParts)
		}
		if err != nil {
			return api.ShiftList{}, err
		}
		items, err := shift.LoadAPIShifts(tx, actor, parts)
		return api.ShiftList{Items: items}, err
	})
}

// findStoredParts returns the parts that an earlier request with the same ids made, or nil when there was none.
func findStoredParts(tx *database.Tx, firstPart model.Shift, newParts []api.ShiftPartInput) ([]model.Shift, error) {
	partIDs := model.CollectIDs(lo.Map(newParts, func(part api.ShiftPartInput, _ int) *uuid.UUID { return part.ID })...)
	laterParts, err := database.FindAll[model.Shift](tx.Query().
		Where("id = ANY(?) AND status <> ? AND NOT is_discarded", partIDs, api.ShiftStatusDraft).
		Where("anchor_at = ? AND start_at >= ?", firstPart.AnchorAt, firstPart.EndAt).Order("start_at"))
	if err != nil || len(laterParts) == 0 {
		return nil, err
	}
	return slices.Insert(laterParts, 0, firstPart), nil
}

func insertParts(tx *database.Tx, actor authorization.Actor, whole model.Shift, newParts []api.ShiftPartInput) ([]model.Shift, error) {
	view, err := shift.LoadAPIShift(tx, actor, whole)
	if err != nil {
		return nil, err
	}
	if !slices.Contains(view.AllowedActions, api.ShiftActionSplit) {
		return nil, apperror.Conflict("shift_not_splittable", "shift id=%s with status %s and end=%s cannot be split", whole.ID, whole.Status, whole.EndAt)
	}
	intervals, err := splitInterval(whole.Interval(), newParts)
	if err != nil {
		return nil, err
	}
	changes := buildSplitChanges(whole, intervals, newParts, tx.Now)
	parts := lo.Map(changes, func(change schedule.Change, _ int) model.Shift { return change.After })
	if duplicateIDs := lo.FindDuplicates(model.ListShiftIDs(parts)); len(duplicateIDs) > 0 {
		return nil, apperror.Conflict("id_taken", "id=%s is used by two parts", duplicateIDs[0])
	}
	return parts, schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
}

func buildSplitChanges(whole model.Shift, intervals []orgtime.Interval, newParts []api.ShiftPartInput, now time.Time) []schedule.Change {
	changes := schedule.SplitShift(whole, intervals)
	for index, part := range newParts {
		api.PatchField(&changes[index+1].After.ID, part.ID)
	}
	// A split rejects the bids, so the parts must be able to take new ones.
	if whole.Status == api.ShiftStatusOpen && shift.IsBiddingClosed(whole, now) {
		for index := range changes {
			changes[index].After.BidCloseAt = nil
		}
	}
	return changes
}

func splitInterval(whole orgtime.Interval, newParts []api.ShiftPartInput) ([]orgtime.Interval, error) {
	intervals := []orgtime.Interval{whole}
	for index, part := range newParts {
		intervals[index].End = part.Start
		intervals = append(intervals, orgtime.Interval{Start: part.Start, End: whole.End})
	}
	if slices.ContainsFunc(intervals, func(interval orgtime.Interval) bool { return interval.Minutes() == 0 }) {
		return nil, apperror.Invalid("invalid_split", "newParts must start in order between %s and %s, at least 1 minute apart", whole.Start, whole.End)
	}
	return intervals, nil
}
