package staffing

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
	"turnout/server/internal/schedule"
)

func loadOvertimeRule(tx *database.Tx, proposals [][]schedule.Change) (warningRule, error) {
	changes := lo.Flatten(proposals)
	memberIDs := listCreditedMemberIDs(changes)
	if len(memberIDs) == 0 {
		return nil, nil
	}
	records, err := overtime.LoadRecords(tx, overtime.Selection{
		MemberIDs:                memberIDs,
		Interval:                 orgtime.GetBounds(lo.Map(changes, func(change schedule.Change, _ int) orgtime.Interval { return change.After.Interval() })),
		Location:                 tx.Location(),
		IncludesWholeWorkPeriods: true,
	})

	return func(proposal []schedule.Change) []api.Warning {
		return lo.FilterMap(listCreditedMemberIDs(proposal), func(memberID uuid.UUID, _ int) (api.Warning, bool) {
			minutes := countAddedOvertimeMinutes(*records[memberID], proposal)
			return api.Warning{Code: api.WarningCodeOvertime, MemberID: &memberID, Minutes: &minutes}, minutes > 0
		})
	}, err
}

// listCreditedMemberIDs returns who would be credited with the work that changes add.
func listCreditedMemberIDs(changes []schedule.Change) []uuid.UUID {
	return lo.UniqMap(listAddedShifts(changes), func(shift model.Shift, _ int) uuid.UUID { return overtime.GetCreditedMemberID(shift) })
}

func countAddedOvertimeMinutes(current overtime.Record, proposal []schedule.Change) int {
	proposed := current
	proposed.Shifts = applyProposal(current.Shifts, proposal, func(shift model.Shift) bool {
		return shift.Status == api.ShiftStatusPublished && model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID).Contains(current.MemberID)
	})
	return overtime.ProjectOvertimeMinutes(proposed) - overtime.ProjectOvertimeMinutes(current)
}
