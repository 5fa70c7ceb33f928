package importer

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// shiftMatch is a stored shift that has a row's fingerprint now, had it in an earlier import, or both.
type shiftMatch struct {
	shiftID     uuid.UUID
	fingerprint uuid.UUID
	// current is nil when the shift was reassigned, moved or cancelled after its import.
	current *model.Shift
	// importedNotes is nil when no import has had a row for the shift.
	importedNotes *string
	isClaimed     bool
}

// matchKey selects the matches of a fingerprint, with the given notes or with any.
type matchKey struct {
	fingerprint  uuid.UUID
	notes        string
	ignoresNotes bool
}

// matchQueues hands out each stored shift to one row, so that identical rows are several shifts.
type matchQueues map[matchKey][]*shiftMatch

// calculateFingerprint hashes what a row says about a shift, at the precision of a file: wall-clock minutes.
func calculateFingerprint(shift model.Shift, location *time.Location) uuid.UUID {
	const layout = "2006-01-02 15:04"
	assigneeID := lo.FromPtr(shift.AssigneeID)
	times := shift.StartAt.In(location).Format(layout) + shift.EndAt.In(location).Format(layout)
	return uuid.NewSHA1(shift.UnitID, slices.Concat(shift.PositionID[:], assigneeID[:], []byte(times)))
}

// matchStoredShifts sets the match of each plan that needs no new shift. Rows with equal notes choose first.
func matchStoredShifts(tx *database.Tx, plans []*shiftPlan) error {
	matches, err := loadMatches(tx, plans)
	if err != nil {
		return err
	}
	queues := matchQueues{}
	for _, match := range matches {
		queues.addMatch(matchKey{fingerprint: match.fingerprint, ignoresNotes: true}, match)
		for _, notes := range match.listKnownNotes() {
			queues.addMatch(matchKey{fingerprint: match.fingerprint, notes: notes}, match)
		}
	}
	for _, plan := range plans {
		plan.match = queues.claimMatch(matchKey{fingerprint: plan.fingerprint, notes: normalizeText(plan.shift.Notes)})
	}
	for _, plan := range plans {
		if plan.match == nil {
			plan.match = queues.claimMatch(matchKey{fingerprint: plan.fingerprint, ignoresNotes: true})
		}
	}
	return nil
}

// listKnownNotes returns the notes that a row can have without changing the shift.
func (m *shiftMatch) listKnownNotes() []string {
	var notes []string
	if m.current != nil {
		notes = append(notes, normalizeText(m.current.Notes))
	}
	if m.importedNotes != nil {
		notes = append(notes, normalizeText(*m.importedNotes))
	}
	return slices.Compact(notes)
}

func (q matchQueues) addMatch(key matchKey, match *shiftMatch) { q[key] = append(q[key], match) }

func (q matchQueues) claimMatch(key matchKey) *shiftMatch {
	for _, match := range q[key] {
		q[key] = q[key][1:]
		if !match.isClaimed {
			match.isClaimed = true
			return match
		}
	}
	return nil
}

// loadMatches returns the candidates for plans, those that still have their fingerprint first.
func loadMatches(tx *database.Tx, plans []*shiftPlan) ([]*shiftMatch, error) {
	shifts, err := loadSimilarShifts(tx, plans)
	if err != nil {
		return nil, err
	}
	importedRows, err := loadImportedRows(tx, plans)
	if err != nil {
		return nil, err
	}
	matches := lo.Map(shifts, func(shift *model.Shift, _ int) *shiftMatch {
		return &shiftMatch{shiftID: shift.ID, fingerprint: calculateFingerprint(*shift, tx.Location()), current: shift}
	})
	matchesByShiftID := lo.KeyBy(matches, func(match *shiftMatch) uuid.UUID { return match.shiftID })
	for _, row := range importedRows {
		match := matchesByShiftID[row.ShiftID]
		if match == nil || match.fingerprint != row.Fingerprint {
			match = &shiftMatch{shiftID: row.ShiftID, fingerprint: row.Fingerprint}
			matches = append(matches, match)
		}
		match.importedNotes = &row.Notes
	}
	return matches, nil
}

func loadSimilarShifts(tx *database.Tx, plans []*shiftPlan) ([]*model.Shift, error) {
	bounds := orgtime.GetBounds(lo.Map(plans, func(plan *shiftPlan, _ int) orgtime.Interval { return plan.shift.Interval() })).Expand(24 * time.Hour)
	unitIDs := model.IDList(lo.UniqMap(plans, func(plan *shiftPlan, _ int) uuid.UUID { return plan.shift.UnitID }))
	assigneeIDs := model.IDList(lo.UniqMap(plans, func(plan *shiftPlan, _ int) uuid.UUID { return lo.FromPtr(plan.shift.AssigneeID) }))
	return database.FindAll[*model.Shift](tx.Query().
		Where("start_at BETWEEN ? AND ? AND status <> ? AND unit_id = ANY(?)", bounds.Start, bounds.End, api.ShiftStatusCancelled, unitIDs).
		Where("assignee_id IS NULL OR assignee_id = ANY(?)", assigneeIDs).
		Order("status = 'draft', id"))
}

// loadImportedRows leaves out the rows of discarded drafts, so that an import which was undone can be made again.
func loadImportedRows(tx *database.Tx, plans []*shiftPlan) ([]*model.ImportedShiftRow, error) {
	dates := pq.StringArray(lo.UniqMap(plans, func(plan *shiftPlan, _ int) string { return string(orgtime.DateOf(plan.shift.StartAt, tx.Location())) }))
	return database.FindAll[*model.ImportedShiftRow](tx.Query().Select("fingerprint", "shift_id", "notes").
		Where("date = ANY(?) AND NOT (SELECT is_discarded FROM shifts WHERE shifts.id = shift_id)", dates))
}
