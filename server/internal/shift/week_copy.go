package shift

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

const (
	daysPerWeek       = 7
	maxCopyOffsetDays = 5 * 366
)

// CopyWeek copies a week's shifts by wall-clock time. A copy whose assignee has a conflict gets no assignee.
func (s *Service) CopyWeek(ctx context.Context, actor authorization.Actor, input api.WeekCopyInput) (api.WeekCopyResult, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.WeekCopyResult{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.WeekCopyResult, error) {
		changes, result, err := planWeekCopy(tx, input)
		if err != nil {
			return api.WeekCopyResult{}, err
		}
		return result, schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
	})
}

// PreviewWeekCopy returns the result of CopyWeek and writes nothing.
func (s *Service) PreviewWeekCopy(ctx context.Context, actor authorization.Actor, input api.WeekCopyInput) (api.WeekCopyResult, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.WeekCopyResult{}, err
	}
	_, result, err := planWeekCopy(s.store.Read(ctx, actor.Scope()), input)
	return result, err
}

func planWeekCopy(tx *database.Tx, input api.WeekCopyInput) ([]schedule.Change, api.WeekCopyResult, error) {
	copies, err := buildWeekCopies(tx, input)
	if err != nil {
		return nil, api.WeekCopyResult{}, err
	}
	existing, err := database.FindAll[model.Shift](queryWeek(tx, input.TargetStartDate, lo.FromPtr(input.UnitIDs)))
	if err != nil {
		return nil, api.WeekCopyResult{}, err
	}
	changes := lo.Map(removeDuplicates(removeEarlierCopies(copies, existing)), func(shift model.Shift, _ int) schedule.Change { return schedule.Change{After: shift} })

	conflicts, hasConflict, err := findPlanConflicts(tx, changes)
	for index, change := range changes {
		if hasConflict[change.After.ID] {
			changes[index].After.AssigneeID = nil
		}
	}
	if lo.FromPtr(input.Publish) {
		changes = toVisibleChanges(changes)
	}
	return changes, api.WeekCopyResult{ShiftCount: len(changes), DuplicateCount: len(copies) - len(changes), Conflicts: conflicts}, err
}

// buildWeekCopies returns a draft in the target week for each shift of the source week.
func buildWeekCopies(tx *database.Tx, input api.WeekCopyInput) ([]model.Shift, error) {
	dayOffset := input.TargetStartDate.DaysSince(input.SourceStartDate)
	if distance := max(dayOffset, -dayOffset); distance < daysPerWeek || distance > maxCopyOffsetDays {
		return nil, apperror.Invalid("invalid_target_week",
			"targetStartDate is %d days from sourceStartDate, range is %d to %d", distance, daysPerWeek, maxCopyOffsetDays)
	}
	unitIDs := lo.FromPtr(input.UnitIDs)
	if _, err := database.GetByIDs[model.Unit](tx, unitIDs); err != nil {
		return nil, err
	}
	sources, err := database.FindAll[model.Shift](queryWeek(tx, input.SourceStartDate, unitIDs).
		Where("unit_id IN (?)", tx.Query().Model(&model.Unit{}).Select("id").Where("NOT archived")).
		Where("position_id IN (?)", tx.Query().Model(&model.Position{}).Select("id").Where("NOT archived")).
		Order("start_at, id").Limit(maxBulkShiftCount + 1))
	if err != nil {
		return nil, err
	}
	copies := lo.Map(sources, func(shift model.Shift, _ int) model.Shift {
		draft := copyShift(shift, dayOffset, tx.Location())
		draft.CopiedFromID = &shift.ID
		return draft
	})
	return copies, validateShiftCount(len(copies))
}

// queryWeek starts a query for the shifts that start in the 7 days from startDate and are not cancelled.
// Every part of a split shift is in the week of the whole.
func queryWeek(tx *database.Tx, startDate orgtime.Date, unitIDs model.IDList) *gorm.DB {
	week := orgtime.Period{StartDate: startDate, EndDate: startDate.AddDays(daysPerWeek - 1)}.Interval(tx.Location())
	statuses := []api.ShiftStatus{api.ShiftStatusDraft, api.ShiftStatusPublished, api.ShiftStatusOpen}
	// The bounds on start_at follow from those on anchor_at; they limit the index scan.
	query := tx.Query().Where("status IN ? AND anchor_at >= ? AND anchor_at < ?", statuses, week.Start, week.End).
		Where("start_at >= ? AND start_at < ?", week.Start, week.End.Add(model.MaxShiftDuration))
	if len(unitIDs) > 0 {
		query = query.Where("unit_id = ANY(?)", unitIDs)
	}
	return query
}

// removeEarlierCopies drops the copies and the existing shifts that have the same source, however the latter have changed.
func removeEarlierCopies(copies, existing []model.Shift) (newCopies, otherShifts []model.Shift) {
	getSourceID := func(shift model.Shift) uuid.UUID { return lo.FromPtr(shift.CopiedFromID) }
	listSourceIDs := func(shifts []model.Shift) []uuid.UUID { return lo.Keys(lo.KeyBy(shifts, getSourceID)) }
	return lo.WithoutBy(copies, getSourceID, listSourceIDs(existing)...), lo.WithoutBy(existing, getSourceID, listSourceIDs(copies)...)
}

// duplicateKey holds the fields by which a copy matches an existing shift.
type duplicateKey struct {
	unitID, positionID, assigneeID uuid.UUID
	startUnix, endUnix             int64
}

// removeDuplicates drops one of copies for each existing shift with its unit, position and time. Shifts with the
// same assignee are matched first; the rest match too, because they fill the same position at that time.
func removeDuplicates(copies, existing []model.Shift) []model.Shift {
	getKeyWithoutAssignee := func(shift model.Shift) duplicateKey {
		return duplicateKey{unitID: shift.UnitID, positionID: shift.PositionID, startUnix: shift.StartAt.Unix(), endUnix: shift.EndAt.Unix()}
	}
	getKey := func(shift model.Shift) duplicateKey {
		key := getKeyWithoutAssignee(shift)
		key.assigneeID = lo.FromPtr(shift.AssigneeID)
		return key
	}
	return subtractShifts(subtractShifts(copies, existing, getKey), subtractShifts(existing, copies, getKey), getKeyWithoutAssignee)
}

// subtractShifts returns the multiset difference of shifts and others, compared by getKey.
func subtractShifts(shifts, others []model.Shift, getKey func(model.Shift) duplicateKey) []model.Shift {
	unmatchedCounts := lo.CountValuesBy(others, getKey)
	return lo.Filter(shifts, func(shift model.Shift, _ int) bool {
		key := getKey(shift)
		unmatchedCounts[key]--
		return unmatchedCounts[key] < 0
	})
}
