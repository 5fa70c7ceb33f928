package importer

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/spreadsheet"
)

// batchSize bounds the copies of shifts that the eligibility check and the insert hold in memory.
const batchSize = 5000

// shiftPlan is what one row does.
type shiftPlan struct {
	row spreadsheet.Row
	// shift is the row as a new published or open shift.
	shift       model.Shift
	fingerprint uuid.UUID
	// match is nil when no stored shift stands for the row.
	match  *shiftMatch
	action api.ImportAction
}

// splitIntoBatches keeps the plans of one assignee together, so that their overlaps are found and they are notified once.
// Open shifts come last, because the assigned ones decide who is free to be told about them.
func splitIntoBatches(plans []*shiftPlan) [][]*shiftPlan {
	assigned, open := lo.FilterReject(plans, func(plan *shiftPlan, _ int) bool { return plan.shift.AssigneeID != nil })
	var batches [][]*shiftPlan
	for _, group := range lo.PartitionBy(slices.Concat(assigned, open), func(plan *shiftPlan) uuid.UUID { return lo.FromPtr(plan.shift.AssigneeID) }) {
		if lastIndex := len(batches) - 1; lastIndex >= 0 && len(batches[lastIndex])+len(group) <= batchSize {
			batches[lastIndex] = append(batches[lastIndex], group...)
		} else {
			batches = append(batches, group)
		}
	}
	return batches
}

func (p *shiftPlan) getShiftID() uuid.UUID {
	if p.match == nil {
		return p.shift.ID
	}
	return p.match.shiftID
}

// buildChange never moves, reassigns or cancels a stored shift. It can replace its notes and publish it.
func (p *shiftPlan) buildChange(keepsDrafts bool) (schedule.Change, api.ImportAction) {
	if p.match == nil {
		return schedule.Change{After: p.shift}, api.ImportActionAdd
	}
	changesNotes, publishesDraft := p.changesNotes(), !keepsDrafts && p.matchesPublishableDraft()
	if !changesNotes && !publishesDraft {
		return schedule.Change{}, api.ImportActionSkip
	}
	updated := *p.match.current
	if changesNotes {
		updated.Notes = p.shift.Notes
	}
	if publishesDraft {
		updated.Status = p.shift.Status
	}
	return schedule.Change{Before: p.match.current, After: updated}, api.ImportActionUpdate
}

func (p *shiftPlan) changesNotes() bool {
	return p.match != nil && p.match.current != nil && p.shift.Notes != "" && !slices.Contains(p.match.listKnownNotes(), normalizeText(p.shift.Notes))
}

// matchesPublishableDraft is false for an imported shift that an admin has edited or unpublished since.
func (p *shiftPlan) matchesPublishableDraft() bool {
	stored := p.match.current
	return stored != nil && stored.Status == api.ShiftStatusDraft && (p.match.importedNotes == nil || !stored.IsModified)
}
