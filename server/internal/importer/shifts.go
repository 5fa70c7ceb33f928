package importer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

type shiftImport struct {
	importRun
	times timeParser
	plans []*shiftPlan
	// batches hold the valid plans that change a shift.
	batches [][]*shiftPlan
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

func (s *shiftImport) planChanges() error {
	for _, plan := range s.plans {
		if _, plan.action = plan.buildChange(s.upload.SaveAsDrafts); plan.action == api.ImportActionAdd {
			s.addProblem(plan.row, api.ImportFieldEnd, schedule.ValidateShift(plan.shift))
			s.addProblem(plan.row, api.ImportFieldUnit, s.units.requireUsable(plan.shift.UnitID))
			s.addProblem(plan.row, api.ImportFieldPosition, s.positions.requireUsable(plan.shift.PositionID))
		}
	}
	s.batches = splitIntoBatches(lo.Filter(s.plans, func(plan *shiftPlan, _ int) bool {
		return plan.action != api.ImportActionSkip && s.isValidRow(plan.row)
	}))
	for _, batch := range s.batches {
		if err := s.addConflictProblems(batch); err != nil {
			return err
		}
	}
	return nil
}

func (s *shiftImport) buildChanges(batch []*shiftPlan) []schedule.Change {
	return lo.Map(batch, func(plan *shiftPlan, _ int) schedule.Change {
		change, _ := plan.buildChange(s.upload.SaveAsDrafts)
		return change
	})
}

// addConflictProblems checks new drafts as if they were published, so that they are checked against each other too.
func (s *shiftImport) addConflictProblems(batch []*shiftPlan) error {
	plansByShiftID := lo.KeyBy(batch, (*shiftPlan).getShiftID)
	conflicts, err := schedule.FindConflicts(s.tx, s.buildChanges(batch))
	for _, found := range conflicts {
		refusal := schedule.NewConflictError(found.Conflict)
		if otherPlan, isInFile := plansByShiftID[lo.FromPtr(found.Conflict.ShiftID)]; isInFile {
			refusal = apperror.Conflict("rows_overlap", "overlaps the member's shift in row %d", otherPlan.row.Number).
				WithParams(apperror.Params{"memberName": found.Conflict.MemberName, "otherRowNumber": otherPlan.row.Number})
		}
		field := lo.Ternary(found.Conflict.Code == api.ConflictCodePositionNotHeld, api.ImportFieldPosition, s.findAssigneeField())
		s.addProblem(plansByShiftID[found.Shift.ID].row, field, refusal)
	}
	return err
}

func (s *shiftImport) writeRows() ([]uuid.UUID, error) {
	var assigneeIDs []uuid.UUID
	for _, batch := range s.batches {
		changes := s.buildChanges(batch)
		for index, change := range changes {
			assigneeIDs = append(assigneeIDs, model.CollectIDs(change.After.AssigneeID)...)
			if s.upload.SaveAsDrafts && change.Before == nil {
				changes[index].After.Status = api.ShiftStatusDraft
			}
		}
		if err := schedule.ApplyShiftChanges(s.tx, changes, schedule.Options{CreationEntryID: &s.auditEntryID}); err != nil {
			return nil, err
		}
	}
	return assigneeIDs, database.Upsert(s.tx, s.buildImportedRows()...)
}

// buildImportedRows returns the rows that no earlier import had with the same notes.
func (s *shiftImport) buildImportedRows() []model.ImportedShiftRow {
	return lo.FilterMap(s.plans, func(plan *shiftPlan, _ int) (model.ImportedShiftRow, bool) {
		importedNotes := lo.FromPtr(plan.match).importedNotes
		return model.ImportedShiftRow{
			OrganizationID: s.tx.Organization.ID,
			Date:           orgtime.DateOf(plan.shift.StartAt, s.tx.Location()),
			Fingerprint:    plan.fingerprint,
			ShiftID:        plan.getShiftID(),
			Notes:          plan.shift.Notes,
		}, importedNotes == nil || *importedNotes != plan.shift.Notes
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
