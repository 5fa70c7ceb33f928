package importer

import (
	"slices"
	"strings"
	"unicode"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/spreadsheet"
)

var totalRowKeys = []string{"total", "totals", "subtotal", "grandtotal", "sum", "totales"}

// table is the sheet that one import reads, with its column mapping and the report that it builds.
type table struct {
	sheet   spreadsheet.Sheet
	columns []column
	report  api.ImportReport

	columnIndexesByField map[api.ImportField]int
	invalidRowNumbers    map[int]bool
	missingFields        []api.ImportField
}

func readTable(upload Upload, mapper columnMapper) (*table, error) {
	sheets, err := spreadsheet.ReadSheets(upload.Content, mapper.isKnownTitle)
	if err != nil {
		return nil, err
	}
	sheet, err := selectSheet(sheets, upload.SheetName, mapper)
	if err != nil {
		return nil, err
	}
	sheet.Rows = slices.DeleteFunc(sheet.Rows, isTotalRow)
	columns, err := mapper.mapColumns(sheet.Header, upload.ColumnOverrides)
	if err != nil {
		return nil, err
	}

	t := &table{
		sheet:                sheet,
		columns:              columns,
		columnIndexesByField: lo.SliceToMap(columns, func(column column) (api.ImportField, int) { return column.field, column.index }),
		invalidRowNumbers:    map[int]bool{},
	}
	t.report = t.newReport(mapper.kind, lo.Map(sheets, func(sheet spreadsheet.Sheet, _ int) string { return sheet.Name }))
	return t, nil
}

func selectSheet(sheets []spreadsheet.Sheet, sheetName string, mapper columnMapper) (spreadsheet.Sheet, error) {
	if sheetName == "" {
		return lo.MaxBy(sheets, func(a, b spreadsheet.Sheet) bool {
			return lo.CountBy(a.Header, mapper.isKnownTitle) > lo.CountBy(b.Header, mapper.isKnownTitle)
		}), nil
	}
	sheet, found := lo.Find(sheets, func(sheet spreadsheet.Sheet) bool { return sheet.Name == sheetName })
	if !found {
		return sheet, apperror.Invalid("invalid_request", "sheetName: names no visible sheet with rows").WithParams(apperror.Params{"field": "sheetName"})
	}
	return sheet, nil
}

// isTotalRow reports whether the only text of row is a label such as "Total".
func isTotalRow(row spreadsheet.Row) bool {
	labels := lo.Filter(row.Cells, func(cell string, _ int) bool { return strings.ContainsFunc(cell, unicode.IsLetter) })
	return len(labels) == 1 && slices.Contains(totalRowKeys, toKey(labels[0]))
}

// getColumnIndex returns noColumn when the file has no column for field.
func (t *table) getColumnIndex(field api.ImportField) int {
	return lo.ValueOr(t.columnIndexesByField, field, noColumn)
}

func (t *table) hasAnyColumn(fields ...api.ImportField) bool {
	return lo.SomeBy(fields, func(field api.ImportField) bool { return t.getColumnIndex(field) != noColumn })
}

func (t *table) getCell(row spreadsheet.Row, field api.ImportField) string {
	return row.GetCell(t.getColumnIndex(field))
}

// getValue is getCell with a placeholder such as "n/a" read as empty.
func (t *table) getValue(row spreadsheet.Row, field api.ImportField) string {
	text := t.getCell(row, field)
	return lo.Ternary(isPlaceholder(text), "", text)
}

func (t *table) listCells(columnIndex int) []string {
	return lo.Map(t.sheet.Rows, func(row spreadsheet.Row, _ int) string { return row.GetCell(columnIndex) })
}

// addEmptyCellProblem records err for a required cell. A missing column is one problem, however many rows need it.
func (t *table) addEmptyCellProblem(row spreadsheet.Row, field api.ImportField, err error) {
	t.invalidRowNumbers[row.Number] = true
	if t.hasAnyColumn(field) {
		t.addProblem(row, field, err)
	}
	t.requireColumn(field)
}

// requireColumn adds a problem, once, unless the file has a column for field or for one of alternatives.
func (t *table) requireColumn(field api.ImportField, alternatives ...api.ImportField) {
	if !t.hasAnyColumn(field) && !t.hasAnyColumn(alternatives...) && !slices.Contains(t.missingFields, field) {
		t.missingFields = append(t.missingFields, field)
		t.addColumnProblem(noColumn, apperror.Invalid("missing_column", "no column is read as %s", field).WithParams(apperror.Params{"field": field}))
	}
}

// listAlignedRows returns the rows that fit the header, and adds a problem for the others.
// An unquoted delimiter in a cell moves every later cell of its row into the wrong column.
func (t *table) listAlignedRows() []spreadsheet.Row {
	return lo.Filter(t.sheet.Rows, func(row spreadsheet.Row, _ int) bool {
		isAligned := lo.EveryBy(lo.Drop(row.Cells, len(t.columns)), lo.IsEmpty)
		if !isAligned {
			t.addCellProblem(row, noColumn, apperror.Invalid("extra_cells", "row has %d cells, header has %d", len(row.Cells), len(t.columns)))
		}
		return isAligned
	})
}

// parseCell parses the cell of field. An empty or invalid cell adds a problem and gives the zero value.
func parseCell[T any](t *table, row spreadsheet.Row, field api.ImportField, parseText func(string) (T, error)) T {
	text := t.getCell(row, field)
	if text == "" {
		t.addEmptyCellProblem(row, field, newMissingValueError(field))
		return lo.Empty[T]()
	}
	value, err := parseText(text)
	t.addProblem(row, field, err)
	return value
}

// parseOptionalCell is parseCell with nil for a cell that has no value.
func parseOptionalCell[T any](t *table, row spreadsheet.Row, field api.ImportField, parseText func(string) (T, error)) *T {
	if t.getValue(row, field) == "" {
		return nil
	}
	return new(parseCell(t, row, field, parseText))
}

func newMissingValueError(field api.ImportField) error {
	return apperror.Invalid("missing_value", "%s is required", field).WithParams(apperror.Params{"field": field})
}
