package shift

import (
	"context"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
)

const maxRepetitionDays = 366

// CreateShiftSeries creates input.Count shifts on each date of input.Repetition, in one transaction.
func (s *Service) CreateShiftSeries(ctx context.Context, actor authorization.Actor, input api.ShiftSeriesInput) (api.ShiftCount, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ShiftCount{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.ShiftCount, error) {
		template, err := planChange(tx, input.Shift)
		if err != nil {
			return api.ShiftCount{}, err
		}
		changes, err := expandSeries(template.After, input, tx.Location())
		if err != nil {
			return api.ShiftCount{}, err
		}
		shiftIDs := deriveShiftIDs(template.After.ID, len(changes))
		if isRepeatedRequest := template.Before != nil; isRepeatedRequest {
			storedCount, err := database.Count(tx.Query().Model(&model.Shift{}).Where("id = ANY(?)", shiftIDs))
			return api.ShiftCount{ShiftCount: storedCount}, err
		}

		changes, conflicts, err := removeConflicts(tx, changes)
		if err != nil {
			return api.ShiftCount{}, err
		}
		if len(conflicts) > 0 && (len(changes) == 0 || !lo.FromPtr(input.SkipConflicts)) {
			return api.ShiftCount{}, schedule.NewConflictError(conflicts[0].Conflict)
		}
		for index := range changes {
			changes[index].After.ID = shiftIDs[index]
		}
		return api.ShiftCount{ShiftCount: len(changes)}, schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
	})
}

// PreviewShiftSeries reports what creating the series, or editing the shift that input.Shift.ID names, would cause.
func (s *Service) PreviewShiftSeries(ctx context.Context, actor authorization.Actor, input api.ShiftSeriesInput) (api.ShiftSeriesPreview, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ShiftSeriesPreview{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	template, err := planChange(tx, input.Shift)
	changes := []schedule.Change{template}
	if err == nil && template.Before == nil {
		changes, err = expandSeries(template.After, input, tx.Location())
	}
	if err != nil {
		return api.ShiftSeriesPreview{}, err
	}
	changes, conflicts, err := removeConflicts(tx, changes)
	if err != nil {
		return api.ShiftSeriesPreview{}, err
	}
	warnings, err := staffing.FindWarnings(tx, [][]schedule.Change{toVisibleChanges(changes)})
	return api.ShiftSeriesPreview{ShiftCount: len(changes), Conflicts: conflicts, Warnings: lo.Flatten(warnings)}, err
}

func removeConflicts(tx *database.Tx, changes []schedule.Change) ([]schedule.Change, []api.PlannedShiftConflict, error) {
	conflicts, hasConflict, err := findPlanConflicts(tx, changes)
	return lo.Reject(changes, func(change schedule.Change, _ int) bool { return hasConflict[change.After.ID] }), conflicts, err
}

// expandSeries returns the creation of each copy of template that input asks for.
func expandSeries(template model.Shift, input api.ShiftSeriesInput, location *time.Location) ([]schedule.Change, error) {
	countPerDate := lo.FromPtrOr(input.Count, 1)
	if countPerDate > 1 && template.AssigneeID != nil {
		return nil, apperror.Invalid("assignee_not_allowed", "count=%d requires a null assigneeId", countPerDate)
	}
	dayOffsets, err := listDayOffsets(orgtime.DateOf(template.StartAt, location), input.Repetition)
	if err != nil {
		return nil, err
	}
	if err := validateShiftCount(len(dayOffsets) * countPerDate); err != nil {
		return nil, err
	}

	var changes []schedule.Change
	for _, dayOffset := range dayOffsets {
		for range countPerDate {
			changes = append(changes, schedule.Change{After: changeStatus(copyShift(template, dayOffset, location), template.Status)})
		}
	}
	return changes, nil
}

// listDayOffsets returns the days from startDate to each date of repetition.
func listDayOffsets(startDate orgtime.Date, repetition *api.ShiftRepetition) ([]int, error) {
	if repetition == nil {
		return []int{0}, nil
	}
	if _, err := orgtime.NewQueryRange(startDate.UTCMidnight(), repetition.EndDate.AddDays(1).UTCMidnight(), maxRepetitionDays); err != nil {
		return nil, err
	}
	dates := orgtime.Period{StartDate: startDate, EndDate: repetition.EndDate}.Dates()
	dayOffsets := lo.FilterMap(dates, func(date orgtime.Date, index int) (int, bool) {
		return index, slices.Contains(repetition.Weekdays, int(date.Weekday()))
	})
	if len(dayOffsets) == 0 {
		return nil, apperror.Invalid("no_matching_dates", "no date from %s to %s is on weekdays %v", startDate, repetition.EndDate, repetition.Weekdays)
	}
	return dayOffsets, nil
}

// deriveShiftIDs returns firstID and ids computed from it, so that a repeated request finds the shifts that it created.
func deriveShiftIDs(firstID uuid.UUID, shiftCount int) model.IDList {
	shiftIDs := model.IDList{firstID}
	for index := 1; index < shiftCount; index++ {
		shiftIDs = append(shiftIDs, uuid.NewSHA1(firstID, []byte(strconv.Itoa(index))))
	}
	return shiftIDs
}
