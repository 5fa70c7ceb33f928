package importer

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/spreadsheet"
)

const (
	noColumn = -1

	maxSampleRowCount = 20
	maxProblemCount   = 200
	// maxReasonProblemCount is how many problems the reason of a refusal names. Its params hold the others.
	maxReasonProblemCount = 5
)

func (t *table) newReport(kind api.ImportKind, sheetNames []string) api.ImportReport {
	return api.ImportReport{
		SheetName:          t.sheet.Name,
		SheetNames:         lo.Compact(sheetNames),
		HasGuessedEncoding: t.sheet.HasGuessedEncoding,
		Columns:            lo.Map(t.columns, func(column column, _ int) api.ImportColumn { return t.toAPIColumn(column) }),
		AvailableFields:    listFields(kind),
		SampleRows:         []api.ImportRow{},
		NewUnitNames:       []string{},
		NewPositionNames:   []string{},
		NewPtoTypeNames:    []string{},
		Problems:           []api.ImportProblem{},
	}
}

func (t *table) toAPIColumn(column column) api.ImportColumn {
	return api.ImportColumn{
		Index:       column.index,
		Title:       column.title,
		Example:     t.formatCell(cmp.Or(t.listCells(column.index)...), column.field),
		Field:       column.field,
		PtoTypeID:   lo.EmptyableToPtr(column.ptoType.ID),
		PtoTypeName: lo.EmptyableToPtr(column.ptoType.Name),
	}
}

// formatCell returns the start of text, with the serial number of a date or time written out.
func (t *table) formatCell(text string, field api.ImportField) string {
	parser := timeParser{dates: dateParser{epoch: t.getEpoch()}}
	isSerialNumber := serialDatePattern.MatchString(text) || dayFractionPattern.MatchString(foldText(text))
	parsed, err := parser.parseTime(text)
	switch {
	case !isSerialNumber || err != nil:
	case field == api.ImportFieldStart || field == api.ImportFieldEnd:
		return strings.TrimSpace(fmt.Sprintf("%s %02d:%02d", parsed.date, parsed.minute/minutesPerHour, parsed.minute%minutesPerHour))
	case field == api.ImportFieldDate || field == api.ImportFieldEndDate || field == api.ImportFieldHireDate:
		text = cmp.Or(string(parsed.date), text)
	}
	return truncateText(text)
}

// addProblem records err, unless it is nil, for the cell of field in row.
func (t *table) addProblem(row spreadsheet.Row, field api.ImportField, err error) {
	t.addCellProblem(row, t.getColumnIndex(field), err)
}

// addColumnProblem records err, unless it is nil, for a whole column, or for the file with noColumn.
func (t *table) addColumnProblem(columnIndex int, err error) {
	t.addCellProblem(spreadsheet.Row{}, columnIndex, err)
}

// addCellProblem records err, which is nil or an *apperror.Error.
func (t *table) addCellProblem(row spreadsheet.Row, columnIndex int, err error) {
	if err == nil {
		return
	}
	t.invalidRowNumbers[row.Number] = true
	if t.report.ProblemCount++; t.report.ProblemCount > maxProblemCount {
		return
	}
	refusal := lo.Must(errors.AsType[*apperror.Error](err))
	problem := api.ImportProblem{RowNumber: lo.EmptyableToPtr(row.Number), Code: refusal.Code, Reason: refusal.Reason, Params: refusal.Params}
	if columnIndex != noColumn {
		column := t.columns[columnIndex]
		problem.ColumnIndex, problem.ColumnTitle, problem.Value = &column.index, &column.title, t.formatCell(row.GetCell(columnIndex), column.field)
	}
	t.report.Problems = append(t.report.Problems, problem)
}

func (t *table) hasProblems() bool { return t.report.ProblemCount > 0 }

func (t *table) isValidRow(row spreadsheet.Row) bool { return !t.invalidRowNumbers[row.Number] }

// countRow counts a valid row under action, and calls buildSample for the first rows of each action.
func (t *table) countRow(row spreadsheet.Row, action api.ImportAction, buildSample func() api.ImportRow) {
	if !t.isValidRow(row) {
		return
	}
	rowCount := map[api.ImportAction]*int{
		api.ImportActionAdd:    &t.report.AddCount,
		api.ImportActionUpdate: &t.report.UpdateCount,
		api.ImportActionSkip:   &t.report.SkipCount,
	}[action]
	if *rowCount++; *rowCount > maxSampleRowCount {
		return
	}
	sample := buildSample()
	sample.RowNumber, sample.Action = row.Number, action
	if action != api.ImportActionUpdate {
		sample.ChangedFields = []api.ImportField{}
	}
	t.report.SampleRows = append(t.report.SampleRows, sample)
}

func (t *table) sortProblems() {
	slices.SortStableFunc(t.report.Problems, func(a, b api.ImportProblem) int { return lo.FromPtr(a.RowNumber) - lo.FromPtr(b.RowNumber) })
}

func newProblemsError(report api.ImportReport) error {
	descriptions := lo.Map(lo.Slice(report.Problems, 0, maxReasonProblemCount), func(problem api.ImportProblem, _ int) string {
		if problem.RowNumber == nil {
			return problem.Reason
		}
		return fmt.Sprintf("row=%d column=%q value=%q: %s", *problem.RowNumber, lo.FromPtr(problem.ColumnTitle), problem.Value, problem.Reason)
	})
	return apperror.New(http.StatusUnprocessableEntity, "import_has_problems", "problemCount=%d: %s", report.ProblemCount, strings.Join(descriptions, "; ")).
		WithParams(apperror.Params{"problemCount": report.ProblemCount, "problems": report.Problems})
}
