package spreadsheet_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"turnout/server/internal/spreadsheet"
)

func writeRow(t *testing.T, format spreadsheet.Format, cells ...any) []byte {
	file, err := spreadsheet.WriteFile(spreadsheet.Table{Header: []string{"Value"}, Rows: [][]any{cells}}, "hours", format)
	require.NoError(t, err)
	return file.Content
}

func TestWriteFile_MarksCSVAsUTF8(t *testing.T) {
	assert.Equal(t, "\uFEFFValue\r\n00042,\"Muñoz, José\"\r\n", string(writeRow(t, spreadsheet.FormatCSV, "00042", "Muñoz, José")))
}

func TestWriteFile_EscapesFormulasInCSV(t *testing.T) {
	assert.Contains(t, string(writeRow(t, spreadsheet.FormatCSV, "=1+1", "+Ana", "-Bo", "@Cy", "Di-Ed")), "'=1+1,'+Ana,'-Bo,'@Cy,Di-Ed")
}

func TestWriteFile_KeepsNegativeNumbersInCSV(t *testing.T) {
	assert.Contains(t, string(writeRow(t, spreadsheet.FormatCSV, -90, -1.5)), "\n-90,-1.5\r")
}

func TestWriteFile_KeepsTextInXLSX(t *testing.T) {
	workbook, err := excelize.OpenReader(bytes.NewReader(writeRow(t, spreadsheet.FormatXLSX, "00042", "=1+1", "José", -1.5)))
	require.NoError(t, err)

	rows, err := workbook.GetRows(workbook.GetSheetName(0))

	require.NoError(t, err)
	assert.Equal(t, [][]string{{"Value"}, {"00042", "=1+1", "José", "-1.5"}}, rows)
}
