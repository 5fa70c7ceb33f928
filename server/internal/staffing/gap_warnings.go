package staffing

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

func loadGapRule(tx *database.Tx, proposals [][]schedule.Change) (warningRule, error) {
	ranges := lo.FlatMap(proposals, func(proposal []schedule.Change, _ int) []shiftRange {
		return lo.Map(listVacancies(proposal), func(vacancy vacancy, _ int) shiftRange {
			return shiftRange{ownerID: vacancy.key.UnitID, interval: vacancy.interval}
		})
	})
	if len(ranges) == 0 {
		return nil, nil
	}
	unitIDs := model.IDList(lo.UniqMap(ranges, func(shiftRange shiftRange, _ int) uuid.UUID { return shiftRange.ownerID }))
	requirements, err := database.FindAll[model.StaffingRequirement](QueryRequirements(tx).Where("unit_id = ANY(?)", unitIDs))
	if err != nil || len(requirements) == 0 {
		return nil, err
	}
	nearbyShifts, err := loadPublishedShifts(tx, "unit_id", ranges)
	shiftsByKey := lo.GroupBy(nearbyShifts, GetUnitPosition)
	requirementsByUnit := lo.GroupBy(requirements, func(requirement model.StaffingRequirement) uuid.UUID { return requirement.UnitID })

	return func(proposal []schedule.Change) []api.Warning {
		return lo.FlatMap(listVacancies(proposal), func(vacancy vacancy, _ int) []api.Warning {
			shifts := applyProposal(shiftsByKey[vacancy.key], proposal, func(shift model.Shift) bool { return GetUnitPosition(shift) == vacancy.key })
			return vacancy.findGapWarnings(requirementsByUnit[vacancy.key.UnitID], shifts, tx.Location())
		})
	}, err
}

// vacancy is an interval in which a proposal leaves a unit's position with one person fewer.
type vacancy struct {
	key      UnitPosition
	interval orgtime.Interval
}

func listVacancies(proposal []schedule.Change) []vacancy {
	publishedChanges := lo.Filter(proposal, func(change schedule.Change, _ int) bool {
		return change.Before != nil && change.Before.Status == api.ShiftStatusPublished
	})
	var vacancies []vacancy
	// The parts of a split shift share one Before.
	for _, changes := range lo.PartitionBy(publishedChanges, func(change schedule.Change) uuid.UUID { return change.Before.ID }) {
		before := *changes[0].Before
		staffedParts := lo.FilterMap(changes, func(change schedule.Change, _ int) (orgtime.Interval, bool) {
			return change.After.Interval(), change.After.Status == api.ShiftStatusPublished && GetUnitPosition(change.After) == GetUnitPosition(before)
		})
		for _, interval := range before.Interval().Subtract(staffedParts...) {
			vacancies = append(vacancies, vacancy{key: GetUnitPosition(before), interval: interval})
		}
	}
	return vacancies
}

func (v vacancy) findGapWarnings(requirements []model.StaffingRequirement, shifts []model.Shift, location *time.Location) []api.Warning {
	demands := ExpandRequirements(requirements, v.interval, location)[v.key]
	return lo.Map(FindGaps(demands, shifts, v.interval), func(gap Gap, _ int) api.Warning {
		return api.Warning{
			Code:         api.WarningCodeStaffingGap,
			UnitID:       &v.key.UnitID,
			PositionID:   &v.key.PositionID,
			MissingCount: &gap.MissingCount,
			Start:        &gap.Interval.Start,
			End:          &gap.Interval.End,
		}
	})
}
