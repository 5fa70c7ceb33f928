// Package staffing computes the warnings, coverage and rankings that approvers decide by.
package staffing

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// warningRule returns one kind of warning for a proposal, from data that is already loaded.
type warningRule func(proposal []schedule.Change) []api.Warning

// ruleLoader loads what a warningRule needs to judge any of proposals. It returns nil when the rule cannot apply.
type ruleLoader func(tx *database.Tx, proposals [][]schedule.Change) (warningRule, error)

// FindWarnings returns the warnings of each proposal, in their order. Each proposal is judged on its own
// against the current schedule, and the number of queries does not depend on their count.
func FindWarnings(tx *database.Tx, proposals [][]schedule.Change) ([][]api.Warning, error) {
	warnings := lo.Times(len(proposals), func(int) []api.Warning { return []api.Warning{} })
	for _, loadRule := range []ruleLoader{loadRestRule, loadOvertimeRule, loadGapRule} {
		findWarnings, err := loadRule(tx, proposals)
		if err != nil {
			return nil, err
		}
		if findWarnings == nil {
			continue
		}
		for index, proposal := range proposals {
			warnings[index] = append(warnings[index], findWarnings(proposal)...)
		}
	}
	return warnings, addMemberNames(tx, warnings)
}

func addMemberNames(tx *database.Tx, warnings [][]api.Warning) error {
	memberIDs := lo.Map(lo.Flatten(warnings), func(warning api.Warning, _ int) *uuid.UUID { return warning.MemberID })
	names, err := database.LoadMemberNames(tx, model.CollectIDs(memberIDs...))
	for _, proposalWarnings := range warnings {
		for index, warning := range proposalWarnings {
			proposalWarnings[index].MemberName = names.Find(warning.MemberID)
		}
	}
	return err
}

// applyProposal returns those of shifts and of the proposal's shifts that match isIncluded after the proposal.
func applyProposal(shifts []model.Shift, proposal []schedule.Change, isIncluded func(model.Shift) bool) []model.Shift {
	changedShifts := lo.Map(proposal, func(change schedule.Change, _ int) model.Shift { return change.After })
	result := lo.UniqBy(append(changedShifts, shifts...), func(shift model.Shift) uuid.UUID { return shift.ID })
	return lo.Filter(result, func(shift model.Shift, _ int) bool { return isIncluded(shift) })
}
