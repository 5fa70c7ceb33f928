package staffing

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// maxLimitDuration is the largest rest or continuous-hours limit that a position can set.
const maxLimitDuration = 168 * time.Hour

func loadRestRule(tx *database.Tx, proposals [][]schedule.Change) (warningRule, error) {
	addedShifts := listAddedShifts(lo.Flatten(proposals))
	if len(addedShifts) == 0 {
		return nil, nil
	}
	positions, err := database.FindAll[model.Position](tx.Query().Where("min_rest_hours IS NOT NULL OR max_continuous_hours IS NOT NULL"))
	if err != nil || len(positions) == 0 {
		return nil, err
	}
	nearbyShifts, err := loadPublishedShifts(tx, "assignee_id", lo.Map(addedShifts, func(shift model.Shift, _ int) shiftRange {
		return shiftRange{ownerID: *shift.AssigneeID, interval: shift.Interval().Expand(maxLimitDuration)}
	}))
	positionsByID := lo.KeyBy(positions, func(position model.Position) uuid.UUID { return position.ID })
	shiftsByMember := lo.GroupBy(nearbyShifts, func(shift model.Shift) uuid.UUID { return *shift.AssigneeID })

	return func(proposal []schedule.Change) []api.Warning {
		warnings := lo.FlatMap(listAddedShifts(proposal), func(added model.Shift, _ int) []api.Warning {
			memberID := *added.AssigneeID
			shifts := applyProposal(shiftsByMember[memberID], proposal, func(shift model.Shift) bool { return shift.IsWorkedBy(memberID) })
			return findRestWarnings(added, shifts, positionsByID[added.PositionID])
		})
		return lo.UniqBy(warnings, func(warning api.Warning) string { return string(warning.Code) + warning.MemberID.String() })
	}, err
}

func listAddedShifts(changes []schedule.Change) []model.Shift {
	return lo.FilterMap(changes, func(change schedule.Change, _ int) (model.Shift, bool) { return change.After, change.AddsWork() })
}

// findRestWarnings checks the run of back-to-back shifts that added belongs to against its position's limits.
func findRestWarnings(added model.Shift, memberShifts []model.Shift, position model.Position) []api.Warning {
	blocks := orgtime.MergeIntervals(lo.Map(append(memberShifts, added), func(shift model.Shift, _ int) orgtime.Interval { return shift.Interval() }))
	index := slices.IndexFunc(blocks, added.Interval().Overlaps)

	shortestRest := maxLimitDuration
	if index > 0 {
		shortestRest = min(shortestRest, blocks[index].Start.Sub(blocks[index-1].End))
	}
	if index < len(blocks)-1 {
		shortestRest = min(shortestRest, blocks[index+1].Start.Sub(blocks[index].End))
	}

	var warnings []api.Warning
	addWarning := func(code api.WarningCode, duration time.Duration, limitHours int) {
		warnings = append(warnings, api.Warning{Code: code, MemberID: added.AssigneeID, Minutes: new(int(duration.Minutes())), LimitMinutes: new(limitHours * 60)})
	}
	if limit := position.MinRestHours; limit != nil && shortestRest.Hours() < float64(*limit) {
		addWarning(api.WarningCodeShortRest, shortestRest, *limit)
	}
	if limit := position.MaxContinuousHours; limit != nil && blocks[index].Duration().Hours() > float64(*limit) {
		addWarning(api.WarningCodeContinuousHours, blocks[index].Duration(), *limit)
	}
	return warnings
}
