package coverage

import (
	"context"

	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/shift"
)

// maxGapDays is the length of the longest requirement, and so of the longest gap.
const maxGapDays = 1

// PostCoverageGap posts one open shift for each person who is missing in the input's interval
// and for whom no open shift exists. Gaps that have ended are left alone.
func (s *Service) PostCoverageGap(ctx context.Context, actor authorization.Actor, input api.CoverageGapInput) (api.ShiftList, error) {
	items, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) ([]api.Shift, error) {
		if err := organization.RequireUsableUnits(tx, input.UnitID); err != nil {
			return nil, err
		}
		if err := authorization.RequireUnitApprover(actor, input.UnitID); err != nil {
			return nil, err
		}
		if err := organization.RequireUsablePositions(tx, input.PositionID); err != nil {
			return nil, err
		}
		openShifts, err := insertOpenShifts(tx, input)
		if err != nil {
			return nil, err
		}
		return shift.LoadAPIShifts(tx, actor, openShifts)
	})
	return api.ShiftList{Items: items}, err
}

func insertOpenShifts(tx *database.Tx, input api.CoverageGapInput) ([]model.Shift, error) {
	interval, err := orgtime.NewQueryRange(input.Start, input.End, maxGapDays)
	if err != nil {
		return nil, err
	}
	coverages, err := loadCoverage(tx, interval, func(query *gorm.DB) *gorm.DB {
		return query.Where("unit_id = ? AND position_id = ?", input.UnitID, input.PositionID)
	})
	if err != nil || len(coverages) == 0 {
		return nil, err
	}

	var openShifts []model.Shift
	var changes []schedule.Change
	for _, gap := range coverages[0].gaps {
		if !gap.Interval.End.After(tx.Now) {
			continue
		}
		for range gap.MissingCount - len(gap.OpenShiftIDs) {
			openShift := model.NewShift(input.UnitID, input.PositionID, gap.Interval).WithoutAssignee()
			openShifts, changes = append(openShifts, openShift), append(changes, schedule.Change{After: openShift})
		}
	}
	return openShifts, schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
}
