package shift

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

// attachColleagues sets Colleagues on each of shifts to the other published shifts of its unit that overlap it.
func attachColleagues(tx *database.Tx, shifts ...*api.Shift) error {
	if len(shifts) == 0 {
		return nil
	}
	intervals := lo.Map(shifts, func(shift *api.Shift, _ int) orgtime.Interval { return orgtime.NewInterval(shift.Start, shift.End) })
	unitIDs := lo.UniqMap(shifts, func(shift *api.Shift, _ int) uuid.UUID { return shift.UnitID })
	unitShifts, err := database.FindAll[model.Shift](schedule.QueryPublishedShifts(tx, orgtime.GetBounds(intervals)).
		Select("id", "unit_id", "position_id", "start_at", "end_at", "assignee_id", "status").
		Where("unit_id = ANY(?)", model.IDList(unitIDs)).Order("start_at, id"))
	if err != nil {
		return err
	}
	names, err := schedule.LoadAssigneeNames(tx, unitShifts)
	if err != nil {
		return err
	}

	for index, shift := range shifts {
		colleagues := []api.ShiftSummary{}
		for _, other := range unitShifts {
			if other.ID != shift.ID && other.UnitID == shift.UnitID && other.Interval().Overlaps(intervals[index]) {
				colleagues = append(colleagues, schedule.ToSummary(other, names))
			}
		}
		shift.Colleagues = &colleagues
	}
	return nil
}
