package importer

import (
	"slices"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/spreadsheet"
)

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
