package importer

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/spreadsheet"
)

// maxNotesLength is the limit of a shift's notes in openapi.yaml.
const maxNotesLength = 2000

var assigneeFields = []api.ImportField{api.ImportFieldEmployee, api.ImportFieldLastName, api.ImportFieldEmail, api.ImportFieldEmployeeNumber}

// findAssigneeField returns the field of the column to report an assignee's conflict in.
func (s *shiftImport) findAssigneeField() api.ImportField {
	return lo.FindOrElse(assigneeFields, api.ImportFieldEmployee, func(field api.ImportField) bool { return s.hasAnyColumn(field) })
}

func (s *shiftImport) buildTimeParser() timeParser {
	return timeParser{
		dates:           s.buildDateParser(s.tx.Today(), s.upload.DateOrder, api.ImportFieldDate, api.ImportFieldEndDate, api.ImportFieldStart, api.ImportFieldEnd),
		isWorkbook:      s.sheet.Format == spreadsheet.FormatXLSX,
		allowsBareHours: hasBareHours(lo.Union(s.listCells(s.getColumnIndex(api.ImportFieldStart)), s.listCells(s.getColumnIndex(api.ImportFieldEnd)))),
	}
}

func (s *shiftImport) requireColumns() {
	firstStart := foldText(cmp.Or(s.listCells(s.getColumnIndex(api.ImportFieldStart))...))
	if !dateTimePattern.MatchString(firstStart) && !serialDatePattern.MatchString(firstStart) {
		s.requireColumn(api.ImportFieldDate)
	}
	for _, field := range []api.ImportField{api.ImportFieldStart, api.ImportFieldEnd, api.ImportFieldUnit, api.ImportFieldPosition} {
		s.requireColumn(field)
	}
	// If the people were under an unknown title, every shift would be announced as open.
	hasUnknownColumn := slices.ContainsFunc(s.columns, func(column column) bool {
		return column.field == api.ImportFieldIgnored && !column.isOverridden && s.report.Columns[column.index].Example != ""
	})
	if hasUnknownColumn && !s.hasAnyColumn(assigneeFields...) {
		s.addColumnProblem(noColumn, apperror.Invalid("employee_column_unknown", "no column is read as employee; map one, or map the unknown columns to ignored"))
	}
}

// readShift returns the published or open shift that row describes.
func (s *shiftImport) readShift(row spreadsheet.Row) model.Shift {
	interval := s.readInterval(row)
	unitID := parseCell(s.table, row, api.ImportFieldUnit, s.units.resolveName)
	positionID := parseCell(s.table, row, api.ImportFieldPosition, s.positions.resolveName)
	shift := model.NewShift(unitID, positionID, interval).WithoutAssignee()
	if assigneeID := s.readAssigneeID(row); assigneeID != nil {
		shift = shift.WithAssignee(*assigneeID, api.AssignmentKindScheduled)
	}
	shift.Notes = s.getCell(row, api.ImportFieldNotes)
	s.addProblem(row, api.ImportFieldNotes, organization.ValidateLength(shift.Notes, maxNotesLength))
	return shift
}

func (s *shiftImport) readInterval(row spreadsheet.Row) orgtime.Interval {
	start := parseCell(s.table, row, api.ImportFieldStart, s.times.parseTime)
	end := parseCell(s.table, row, api.ImportFieldEnd, s.times.parseTime)
	if start.date == "" || s.getCell(row, api.ImportFieldDate) != "" {
		// A time cell can hide a date, such as the day on which it was typed. Beside a Date only the difference counts.
		if start.date != "" && end.date != "" {
			end.dayOffset, end.date = lo.EmptyableToPtr(end.date.DaysSince(start.date)), ""
		}
		start.date = parseCell(s.table, row, api.ImportFieldDate, s.times.dates.parseDate)
	}
	end.date = lo.FromPtrOr(parseOptionalCell(s.table, row, api.ImportFieldEndDate, s.times.dates.parseDate), end.date)
	return buildInterval(start, end, s.tx.Location())
}

// buildInterval puts an end without a date or a day offset on the next day when it is at or before the start.
func buildInterval(start, end cellTime, location *time.Location) orgtime.Interval {
	startMinute, endMinute := start.minute+lo.FromPtr(start.dayOffset)*minutesPerDay, end.minute
	switch {
	case end.date != "":
	case end.dayOffset != nil:
		endMinute += *end.dayOffset * minutesPerDay
	case endMinute <= startMinute:
		endMinute += minutesPerDay
	}
	return orgtime.Interval{Start: start.date.AtMinute(startMinute, location), End: cmp.Or(end.date, start.date).AtMinute(endMinute, location)}
}

// readAssigneeID returns the one member whom all person cells of row describe, or nil for an open shift.
func (s *shiftImport) readAssigneeID(row spreadsheet.Row) *uuid.UUID {
	name, nameField := s.readName(row, api.ImportFieldEmployee)
	references := []struct {
		field api.ImportField
		text  string
	}{
		{api.ImportFieldEmail, s.getCell(row, api.ImportFieldEmail)},
		{api.ImportFieldEmployeeNumber, s.getCell(row, api.ImportFieldEmployeeNumber)},
		{nameField, name},
	}

	var assignee *model.Member
	for _, reference := range references {
		if isOpenShiftLabel(reference.text) {
			continue
		}
		var err error
		if matches := s.directory.findByReference(reference.text); assignee == nil {
			assignee, err = requireOneMember(matches)
		} else if len(matches) > 0 && !slices.Contains(matches, assignee) {
			err = apperror.Invalid("member_mismatch", "another cell of the row names member id=%s", assignee.ID).
				WithParams(apperror.Params{"memberName": assignee.DisplayName})
		}
		s.addProblem(row, reference.field, err)
	}
	if assignee == nil {
		return nil
	}
	return &assignee.ID
}
