package importer

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

type shiftImport struct {
	importRun
	times   timeParser
	plans   []*shiftPlan
	changes []schedule.Change
}

func (s *shiftImport) planRows() error {
	s.requireColumns()
	if s.hasProblems() {
		return nil
	}
	s.times = s.buildTimeParser()
	for _, row := range s.listAlignedRows() {
		if shift := s.readShift(row); s.isValidRow(row) {
			s.plans = append(s.plans, &shiftPlan{row: row, shift: shift, fingerprint: calculateFingerprint(shift, s.tx.Location())})
		}
	}
	if err := s.insertNewCatalogEntries(); err != nil {
		return err
	}
	if s.report.DateQuestion != nil && s.upload.DateOrder == "" {
		return nil // Matches and conflicts depend on the answer.
	}
	if err := matchStoredShifts(s.tx, s.plans); err != nil {
		return err
	}
	if err := s.planChanges(); err != nil {
		return err
	}
	for _, plan := range s.plans {
		s.countRow(plan.row, plan.action, func() api.ImportRow { return s.toSampleRow(plan) })
	}
	return nil
}

// planChanges checks new drafts as if they were published, so that they are checked against each other too.
func (s *shiftImport) planChanges() error {
	plansByShiftID := map[uuid.UUID]*shiftPlan{}
	s.changes = slices.Grow(s.changes, lo.CountBy(s.plans, func(plan *shiftPlan) bool { return plan.match == nil }))
	for _, plan := range s.plans {
		var change schedule.Change
		change, plan.action = plan.buildChange(s.upload.SaveAsDrafts)
		if plan.action == api.ImportActionAdd {
			s.addProblem(plan.row, api.ImportFieldEnd, schedule.ValidateShift(plan.shift))
			s.addProblem(plan.row, api.ImportFieldUnit, s.units.requireUsable(plan.shift.UnitID))
			s.addProblem(plan.row, api.ImportFieldPosition, s.positions.requireUsable(plan.shift.PositionID))
		}
		if plan.action != api.ImportActionSkip && s.isValidRow(plan.row) {
			s.changes, plansByShiftID[change.After.ID] = append(s.changes, change), plan
		}
	}

	conflicts, err := schedule.FindConflicts(s.tx, s.changes)
	for _, found := range conflicts {
		refusal := schedule.NewConflictError(found.Conflict)
		if otherPlan, isInFile := plansByShiftID[lo.FromPtr(found.Conflict.ShiftID)]; isInFile {
			refusal = apperror.Conflict("rows_overlap", "overlaps the member's shift in row %d", otherPlan.row.Number).
				WithParams(apperror.Params{"memberName": found.Conflict.MemberName, "otherRowNumber": otherPlan.row.Number})
		}
		field := lo.Ternary(found.Conflict.Code == api.ConflictCodePositionNotHeld, api.ImportFieldPosition, api.ImportFieldEmployee)
		s.addProblem(plansByShiftID[found.Shift.ID].row, field, refusal)
	}
	return err
}

func (s *shiftImport) writeRows() ([]uuid.UUID, error) {
	var assigneeIDs []uuid.UUID
	for index, change := range s.changes {
		assigneeIDs = append(assigneeIDs, model.CollectIDs(change.After.AssigneeID)...)
		if s.upload.SaveAsDrafts && change.Before == nil {
			s.changes[index].After.Status = api.ShiftStatusDraft
		}
	}
	importedRows := s.buildImportedRows()
	if err := schedule.ApplyShiftChanges(s.tx, s.changes, schedule.Options{CreationEntryID: &s.auditEntryID}); err != nil || len(importedRows) == 0 {
		return assigneeIDs, err
	}
	if err := s.tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&importedRows).Error; err != nil {
		return nil, fmt.Errorf("upsert %d imported shift rows: %w", len(importedRows), err)
	}
	return assigneeIDs, nil
}

// buildImportedRows returns the rows that no earlier import had with the same notes.
func (s *shiftImport) buildImportedRows() []model.ImportedShiftRow {
	return lo.FilterMap(s.plans, func(plan *shiftPlan, _ int) (model.ImportedShiftRow, bool) {
		match := lo.FromPtrOr(plan.match, shiftMatch{shiftID: plan.shift.ID})
		return model.ImportedShiftRow{
			OrganizationID: s.tx.Organization.ID,
			Date:           orgtime.DateOf(plan.shift.StartAt, s.tx.Location()),
			Fingerprint:    plan.fingerprint,
			ShiftID:        match.shiftID,
			Notes:          plan.shift.Notes,
		}, match.importedNotes == nil || *match.importedNotes != plan.shift.Notes
	})
}

func (s *shiftImport) toSampleRow(plan *shiftPlan) api.ImportRow {
	sample := api.ImportShift{
		Start:        plan.shift.StartAt,
		End:          plan.shift.EndAt,
		UnitName:     s.units.getName(plan.shift.UnitID),
		PositionName: s.positions.getName(plan.shift.PositionID),
		Notes:        plan.shift.Notes,
	}
	if plan.shift.AssigneeID != nil {
		sample.AssigneeName = &s.directory.membersByID[*plan.shift.AssigneeID].DisplayName
	}
	return api.ImportRow{Shift: &sample, ChangedFields: lo.Ternary(plan.changesNotes(), []api.ImportField{api.ImportFieldNotes}, []api.ImportField{})}
}
