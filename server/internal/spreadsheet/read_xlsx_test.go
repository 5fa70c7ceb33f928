package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func buildWorkbook(t *testing.T, value any, numberFormat string) *excelize.File {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Name", "Value"}))
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{"Dana", value}))
	require.NoError(t, workbook.SetCellStyle("Sheet1", "B3", "B3", lo.Must(workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat}))))
	return workbook
}

func encodeWorkbook(workbook *excelize.File) string {
	return lo.Must(workbook.WriteToBuffer()).String()
}

func buildArchive(t *testing.T, header zip.FileHeader) string {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	lo.Must(writer.CreateRaw(&header))
	require.NoError(t, writer.Close())
	return buffer.String()
}

func TestReadSheets_ReadsFormattedCells(t *testing.T) {
	for numberFormat, testCase := range map[string]struct {
		value        any
		expectedText string
	}{
		"mm-dd-yy":       {time.Date(2027, 7, 2, 0, 0, 0, 0, time.UTC), "46570"},
		"0":              {120.5, "120.5"},
		"00000":          {417, "00417"},
		"(###) ###-####": {5125550101, "(512) 555-0101"},
		"[h]:mm":         {5.125, "123:00"},
	} {
		t.Run(numberFormat, func(t *testing.T) {
			cells := readCells(t, encodeWorkbook(buildWorkbook(t, testCase.value, numberFormat)))

			assert.Equal(t, [][]string{{"Dana", testCase.expectedText}}, cells)
		})
	}
}

func TestReadSheets_NumbersWorkbookRows(t *testing.T) {
	assert.Equal(t, 3, readSheet(t, encodeWorkbook(buildWorkbook(t, 1, "0"))).Rows[0].Number)
}

func TestReadSheets_SkipsHiddenSheets(t *testing.T) {
	workbook := buildWorkbook(t, 1, "0")
	require.NoError(t, workbook.CopySheet(0, lo.Must(workbook.NewSheet("Old"))))
	require.NoError(t, workbook.SetSheetVisible("Old", false))

	assert.Equal(t, "Sheet1", readSheet(t, encodeWorkbook(workbook)).Name)
}

func TestReadSheets_Reports1904Epoch(t *testing.T) {
	workbook := buildWorkbook(t, 1, "0")
	require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	assert.True(t, readSheet(t, encodeWorkbook(workbook)).Uses1904Epoch)
}

func TestReadSheets_RefusesLargeUnpackedSize(t *testing.T) {
	assertRefusal(t, "table_too_large", buildArchive(t, zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: 65 << 20}))
}

func TestReadSheets_RefusesArchiveWithoutWorkbook(t *testing.T) {
	assertRefusal(t, "file_not_table", buildArchive(t, zip.FileHeader{Name: "word/document.xml"}))
}

func TestReadSheets_RepeatsCellMergedDownward(t *testing.T) {
	workbook := buildWorkbook(t, "first", "@")
	require.NoError(t, workbook.SetCellValue("Sheet1", "B4", "second"))
	require.NoError(t, workbook.MergeCell("Sheet1", "A3", "A4"))

	assert.Equal(t, [][]string{{"Dana", "first"}, {"Dana", "second"}}, readCells(t, encodeWorkbook(workbook)))
}
