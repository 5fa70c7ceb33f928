package spreadsheet

import (
	"net/http"
	"slices"
	"strings"
	"unicode"

	"turnout/server/internal/apperror"
)

// MaxRowCount is the most data rows that ReadSheets accepts in one sheet.
const MaxRowCount = 50_000

// A small workbook can describe a huge table, so these bound the memory that one file takes.
const (
	maxColumnCount   = 256
	maxCellCount     = 3_000_000
	maxUnpackedBytes = 64 << 20
)

// sizeCounter counts what has been read from one file.
type sizeCounter struct {
	cellCount int
	textBytes int
}

// appendRow normalizes row and appends it unless it is blank. It fails as soon as a limit is exceeded.
func (c *sizeCounter) appendRow(rows []Row, row Row) ([]Row, error) {
	c.cellCount += len(row.Cells)
	for index, cell := range row.Cells {
		c.textBytes += len(cell)
		if c.cellCount > maxCellCount || c.textBytes > maxUnpackedBytes || (index >= maxColumnCount && cell != "") {
			return nil, newSizeLimitError()
		}
		row.Cells[index] = NormalizeCell(cell)
	}
	if !slices.ContainsFunc(row.Cells, hasContent) {
		return rows, nil
	}
	if len(rows) >= MaxRowCount+headerSearchRowCount {
		return nil, newRowLimitError()
	}
	row.Cells = row.Cells[:min(len(row.Cells), maxColumnCount)]
	return append(rows, row), nil
}

// hasContent is false for an empty cell and for a separator such as "-----".
func hasContent(cell string) bool {
	return strings.ContainsFunc(cell, func(character rune) bool { return unicode.In(character, unicode.Letter, unicode.Number) })
}

func newRowLimitError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "too_many_rows", "file has more than %d rows", MaxRowCount).
		WithParams(apperror.Params{"maxCount": MaxRowCount})
}

func newSizeLimitError() error {
	return apperror.New(http.StatusRequestEntityTooLarge, "table_too_large",
		"file exceeds %d columns, %d cells or %d unpacked bytes", maxColumnCount, maxCellCount, maxUnpackedBytes)
}
