package spreadsheet_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"

	"turnout/server/internal/spreadsheet"
)

func isKnownTitle(cell string) bool { return slices.Contains([]string{"Name", "Unit", "Value"}, cell) }

func readSheet(t *testing.T, content string) spreadsheet.Sheet {
	sheets, err := spreadsheet.ReadSheets([]byte(content), isKnownTitle)
	require.NoError(t, err)
	require.Len(t, sheets, 1)
	return sheets[0]
}

func readCells(t *testing.T, content string) [][]string {
	return lo.Map(readSheet(t, content).Rows, func(row spreadsheet.Row, _ int) []string { return row.Cells })
}

func assertRefusal(t *testing.T, expectedCode, content string) {
	_, err := spreadsheet.ReadSheets([]byte(content), isKnownTitle)
	assert.ErrorContains(t, err, expectedCode+":")
}

func TestReadSheets_ChoosesDelimiterByHeader(t *testing.T) {
	cells := readCells(t, "Roster, July, 2027\nName;Unit\nReyes, Omar;1, 2, 3\n")

	assert.Equal(t, [][]string{{"Reyes, Omar", "1, 2, 3"}}, cells)
}

func TestReadSheets_KeepsEmptyFieldsBetweenTabs(t *testing.T) {
	assert.Equal(t, [][]string{{"Dana", "", "5"}}, readCells(t, "Name\tUnit\tValue\nDana\t\t5\n"))
}

func TestReadSheets_NumbersRowsAsSpreadsheetDoes(t *testing.T) {
	sheet := readSheet(t, "Title\n\nName,Unit\n\"Dana\nWhitlock\",1\n\nOmar,2\n")

	assert.Equal(t, []int{4, 6}, lo.Map(sheet.Rows, func(row spreadsheet.Row, _ int) int { return row.Number }))
}

func TestReadSheets_AcceptsQuotesInsideField(t *testing.T) {
	assert.Equal(t, [][]string{{`Robert "Bob" Hale`, "1"}}, readCells(t, "Name,Unit\nRobert \"Bob\" Hale,1\n"))
}

func TestReadSheets_KeepsFirstRowWithoutHeader(t *testing.T) {
	sheet := readSheet(t, "Dana,dana@example.org\nOmar,omar@example.org\n")

	assert.Equal(t, []string{"", ""}, sheet.Header)
	assert.Len(t, sheet.Rows, 2)
}

func TestReadSheets_AcceptsUnknownTitles(t *testing.T) {
	assert.Equal(t, []string{"Mitarbeiter", "Wache"}, readSheet(t, "Mitarbeiter;Wache\nDana;1\n").Header)
}

func TestReadSheets_DecodesLateAccent(t *testing.T) {
	text := "Name,Unit\n" + strings.Repeat("Dana Whitlock,Station 1\n", 1000) + "José Núñez,Station 2\n"

	cells := readCells(t, lo.Must(charmap.Windows1252.NewEncoder().String(text)))

	assert.Equal(t, "José Núñez", cells[1000][0])
}

func TestReadSheets_ReportsOnlyLegacyEncodingAsGuessed(t *testing.T) {
	assert.True(t, readSheet(t, "Name,Unit\nJos\xE9,Station 1\n").HasGuessedEncoding)
	assert.False(t, readSheet(t, "Name,Unit\nJosé,Station 1\n").HasGuessedEncoding)
	assert.False(t, readSheet(t, "Name,Unit\nJose,Station 1\n").HasGuessedEncoding)
}

func TestReadSheets_RemovesFormulaEscapes(t *testing.T) {
	assert.Equal(t, [][]string{{"=1+1", "'t Hart"}}, readCells(t, "Name,Unit\n'=1+1,'t Hart\n"))
}

func TestReadSheets_AcceptsMaxRowCount(t *testing.T) {
	assert.Len(t, readSheet(t, "Title\nName,Unit\n"+strings.Repeat("Dana,1\n", spreadsheet.MaxRowCount)).Rows, spreadsheet.MaxRowCount)
}

func TestReadSheets_RefusesUnusableFiles(t *testing.T) {
	for name, testCase := range map[string]struct{ expectedCode, content string }{
		"empty":            {"file_has_no_rows", ""},
		"header only":      {"file_has_no_rows", "Name,Unit\n,\n"},
		"xls":              {"file_is_xls", "\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1"},
		"pdf":              {"file_not_table", "%PDF-1.4\n1 0 obj\n<< /Type /Catalog >>\nendobj\n"},
		"png":              {"file_not_table", "\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00\x01"},
		"prose":            {"file_not_table", "Dear chief,\nthe roster follows next week.\nRegards\n"},
		"truncated zip":    {"file_not_table", "PK\x03\x04abc"},
		"unclosed quote":   {"unclosed_quote", "Name,Unit\nDana,\"1\nOmar,2\n"},
		"too many rows":    {"too_many_rows", "Name,Unit\n" + strings.Repeat("Dana,1\n", spreadsheet.MaxRowCount+1)},
		"too many columns": {"table_too_large", "Name,Unit\n" + strings.Repeat("Dana,", 300)},
	} {
		t.Run(name, func(t *testing.T) { assertRefusal(t, testCase.expectedCode, testCase.content) })
	}
}

func TestReadSheets_ReadsShortWindows1252ListsOfSpanishNames(t *testing.T) {
	for _, firstName := range []string{"José", "María", "Iñaki", "Raúl", "Zoë", "Andrés"} {
		for _, lastName := range []string{"Núñez", "Peña", "Ibáñez", "Muñoz", "Ordóñez", "Castañeda"} {
			name := firstName + " " + lastName
			content, err := charmap.Windows1252.NewEncoder().String("Name,Email\n" + name + ",member@example.org\n")
			require.NoError(t, err)

			assert.Equal(t, name, readCells(t, content)[0][0])
		}
	}
}
