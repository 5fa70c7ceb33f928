package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"regexp"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"turnout/server/internal/apperror"
)

var (
	// maskFormatPattern matches the number formats that change what a value means: 00000, 000-0000 and [h]:mm.
	maskFormatPattern = regexp.MustCompile(`(?i)(^|[^.0])000|[#0]\\?-[#0]|\[h+]`)
	maskedTextPattern = regexp.MustCompile(`^\D*(\d[\d ()-]*)$`)
	durationPattern   = regexp.MustCompile(`^\d+:\d\d(:\d\d)?$`)
	maskReplacer      = strings.NewReplacer(" ", "", "(", "", ")", "", "-", "")
)

// durationNumberFormat is the id of the built-in XLSX format "[h]:mm:ss".
const durationNumberFormat = 46

type workbookReader struct {
	workbook *excelize.File
	counter  sizeCounter
	// hasMaskFormat makes the reader also load each cell as it is displayed, which doubles its time.
	hasMaskFormat bool
}

func readXLSX(content []byte, isKnownTitle TitlePredicate) ([]Sheet, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, newNotTableError(err)
	}
	// excelize enforces the same limit, with an error that cannot be told from a corrupt file's.
	if lo.SumBy(archive.File, func(file *zip.File) float64 { return float64(file.UncompressedSize64) }) > maxUnpackedBytes {
		return nil, newSizeLimitError()
	}
	sheets, err := readVisibleSheets(content, isKnownTitle)
	if _, isRefusal := errors.AsType[*apperror.Error](err); err != nil && !isRefusal {
		return nil, newNotTableError(err)
	}
	return sheets, err
}

func readVisibleSheets(content []byte, isKnownTitle TitlePredicate) (sheets []Sheet, err error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedBytes})
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	if len(workbook.GetSheetList()) == 0 {
		return nil, errors.New("archive has no worksheet")
	}
	reader := workbookReader{workbook: workbook, hasMaskFormat: hasMaskFormat(workbook)}
	for _, name := range workbook.GetSheetList() {
		rows, err := reader.readRows(name)
		if err != nil {
			return nil, err
		}
		titles, dataRows := splitAtHeader(rows, isKnownTitle)
		if err := fillMergedCells(workbook, name, dataRows); err != nil {
			return nil, err
		}
		header := make([]string, lo.Max(lo.Map(rows, func(row Row, _ int) int { return len(row.Cells) })))
		copy(header, titles)
		sheets = append(sheets, Sheet{Name: name, Format: FormatXLSX, Header: header, Rows: dataRows, Uses1904Epoch: lo.FromPtr(properties.Date1904)})
	}
	return sheets, nil
}

func hasMaskFormat(workbook *excelize.File) bool {
	for styleID := 0; ; styleID++ {
		style, err := workbook.GetStyle(styleID)
		if err != nil {
			return false // styleID is past the last style.
		}
		if maskFormatPattern.MatchString(lo.FromPtr(style.CustomNumFmt)) || style.NumFmt == durationNumberFormat {
			return true
		}
	}
}

// readRows returns no rows for a hidden sheet.
func (r *workbookReader) readRows(sheetName string) (rows []Row, err error) {
	if isVisible, err := r.workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
		return nil, err
	}
	rawRows, err := r.workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rawRows.Close()) }()
	displayedRows, err := r.workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, displayedRows.Close()) }()

	for rowNumber := 1; rawRows.Next(); rowNumber++ {
		if rowNumber > excelize.TotalRows {
			return nil, newRowLimitError()
		}
		cells, err := r.readCells(rawRows, displayedRows)
		if err != nil {
			return nil, err
		}
		if rows, err = r.counter.appendRow(rows, Row{Number: rowNumber, Cells: cells}); err != nil {
			return nil, err
		}
	}
	return rows, rawRows.Error()
}

func (r *workbookReader) readCells(rawRows, displayedRows *excelize.Rows) ([]string, error) {
	cells, err := rawRows.Columns(excelize.Options{RawCellValue: true})
	if err != nil || !r.hasMaskFormat || !displayedRows.Next() {
		return cells, err
	}
	displayedCells, err := displayedRows.Columns()
	for index := range min(len(cells), len(displayedCells)) {
		if isMaskedNumber(cells[index], displayedCells[index]) {
			cells[index] = displayedCells[index]
		}
	}
	return cells, err
}

// isMaskedNumber reports whether displayedText is a duration, or the digits of rawText in a mask such as 00417.
func isMaskedNumber(rawText, displayedText string) bool {
	match := maskedTextPattern.FindStringSubmatch(displayedText)
	return durationPattern.MatchString(displayedText) || (match != nil && strings.TrimLeft(maskReplacer.Replace(match[1]), "0") == rawText)
}
