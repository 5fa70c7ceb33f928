package spreadsheet

import (
	"bytes"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"

	"turnout/server/internal/apperror"
)

const (
	zipSignature = "PK\x03\x04"
	// compoundFileSignature starts an .xls file and a password-protected .xlsx file.
	compoundFileSignature = "\xD0\xCF\x11\xE0"
)

// Row is a row that has content.
type Row struct {
	// Number counts from 1, as a spreadsheet application shows it.
	Number int
	Cells  []string
}

// GetCell returns the text at columnIndex, which is empty outside the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex < 0 || columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// Sheet is the table of a CSV file or of one worksheet. A date or time cell of a workbook is its serial number.
type Sheet struct {
	Name   string
	Format Format
	// Header has one title for each column. The titles are empty when the table has no header row.
	Header        []string
	Rows          []Row
	Uses1904Epoch bool
	// HasGuessedEncoding is true for text in a legacy encoding, which is detected from letter frequencies.
	HasGuessedEncoding bool
}

// ReadSheets returns the tables of a CSV or XLSX file, each with at least one row, or a refusal that names the cause.
func ReadSheets(content []byte, isKnownTitle TitlePredicate) ([]Sheet, error) {
	readSheets := readCSV
	switch {
	case len(bytes.TrimSpace(content)) == 0:
		return nil, newEmptyFileError()
	case bytes.HasPrefix(content, []byte(compoundFileSignature)):
		return nil, apperror.Invalid("file_is_xls", "file is an .xls or encrypted workbook; save it as .xlsx without a password, or as CSV")
	case bytes.HasPrefix(content, []byte(zipSignature)):
		readSheets = readXLSX
	}
	sheets, err := readSheets(content, isKnownTitle)
	if err != nil {
		return nil, err
	}
	if lo.SomeBy(sheets, func(sheet Sheet) bool { return len(sheet.Rows) > MaxRowCount }) {
		return nil, newRowLimitError()
	}
	sheets = lo.Filter(sheets, func(sheet Sheet, _ int) bool { return len(sheet.Rows) > 0 })
	if len(sheets) == 0 {
		return nil, newEmptyFileError()
	}
	return sheets, nil
}

// NormalizeCell returns text as ReadSheets returns a cell: composed, trimmed, and without invisible characters
// or the apostrophe that escapes a formula.
func NormalizeCell(text string) string {
	if unescaped, found := strings.CutPrefix(text, "'"); found && strings.IndexAny(unescaped, formulaPrefixes+"\n") == 0 {
		text = unescaped
	}
	return norm.NFC.String(strings.TrimSpace(strings.Map(normalizeCharacter, text)))
}

func normalizeCharacter(character rune) rune {
	const zeroWidthCharacters = byteOrderMark + "\u200B\u200E\u200F\u202A\u202C\u202D"
	switch {
	case character == '\n' || character == '\t':
		return character
	case unicode.IsControl(character) || strings.ContainsRune(zeroWidthCharacters, character):
		return -1
	case unicode.IsSpace(character):
		return ' '
	default:
		return character
	}
}

func newEmptyFileError() error {
	return apperror.Invalid("file_has_no_rows", "file has no data rows")
}

func newNotTableError(cause any) error {
	return apperror.Invalid("file_not_table", "file is not a CSV or XLSX table: %.200s", cause)
}
