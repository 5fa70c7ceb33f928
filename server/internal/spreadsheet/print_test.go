package spreadsheet_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"turnout/server/internal/spreadsheet"
)

func writePrintableWorkbook(t *testing.T) *excelize.File {
	table := spreadsheet.Table{Header: []string{"Date", "Notes"}, Rows: [][]any{{time.Date(2027, 7, 2, 0, 0, 0, 0, time.UTC), "=1+1"}}}
	file, err := spreadsheet.WritePrintableWorkbook(table, "schedule", spreadsheet.PrintLayout{Title: "Fire & Rescue", ColumnWidths: []float64{19, 40}})
	require.NoError(t, err)
	return lo.Must(excelize.OpenReader(bytes.NewReader(file.Content)))
}

func TestWritePrintableWorkbook_DisplaysDatesAndText(t *testing.T) {
	assert.Equal(t, []string{"Fri, Jul 2, 2027", "=1+1"}, lo.Must(writePrintableWorkbook(t).GetRows("Sheet1"))[1])
}

func TestWritePrintableWorkbook_FitsOneLandscapePageWide(t *testing.T) {
	workbook := writePrintableWorkbook(t)

	layout := lo.Must(workbook.GetPageLayout("Sheet1"))

	assert.True(t, *lo.Must(workbook.GetSheetProps("Sheet1")).FitToPage)
	assert.Equal(t, []any{"landscape", 1, 0}, []any{*layout.Orientation, *layout.FitToWidth, *layout.FitToHeight})
}

func TestWritePrintableWorkbook_RepeatsTitleAndHeaderOnEveryPage(t *testing.T) {
	workbook := writePrintableWorkbook(t)

	assert.Contains(t, lo.Must(workbook.GetHeaderFooter("Sheet1")).OddHeader, "Fire && Rescue")
	assert.Equal(t, "Sheet1!$1:$1", workbook.GetDefinedName()[0].RefersTo)
}
