package spreadsheet

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

const (
	headerFillColor = "1E40AF"
	headerTextColor = "FFFFFF"
	borderColor     = "D1D5DB"
	printDateFormat = "ddd, mmm d, yyyy"
)

var groupFillColors = []string{"FFFFFF", "EFF6FF"}

// PrintLayout describes the printed pages of a workbook.
type PrintLayout struct {
	// Title heads every page.
	Title        string
	ColumnWidths []float64
}

// rowStyle holds the style ids of a row's cells.
type rowStyle struct{ textStyleID, dateStyleID int }

// WritePrintableWorkbook encodes table as an XLSX file that prints one landscape page wide, with the header on every
// page. Consecutive rows with the same first cell share a fill color. A time.Time cell is written as a date.
func WritePrintableWorkbook(table Table, baseName string, layout PrintLayout) (file File, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := errors.Join(setUpPages(workbook, layout.Title), writeGroupedRows(workbook, table, layout.ColumnWidths)); err != nil {
		return File{}, fmt.Errorf("write %d printable rows: %w", len(table.Rows), err)
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return File{}, fmt.Errorf("encode workbook: %w", err)
	}
	return File{Name: baseName + "." + string(FormatXLSX), ContentType: workbookContentType, Content: buffer.Bytes()}, nil
}

const workbookContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

func setUpPages(workbook *excelize.File, title string) error {
	sheetName := workbook.GetSheetName(0)
	return errors.Join(
		workbook.SetSheetProps(sheetName, &excelize.SheetPropsOptions{FitToPage: new(true)}),
		workbook.SetPageLayout(sheetName, &excelize.PageLayoutOptions{Orientation: new("landscape"), FitToWidth: new(1), FitToHeight: new(0)}),
		workbook.SetHeaderFooter(sheetName, &excelize.HeaderFooterOptions{OddHeader: "&L&B" + strings.ReplaceAll(title, "&", "&&"), OddFooter: "&R&P / &N"}),
		workbook.SetDefinedName(&excelize.DefinedName{Name: "_xlnm.Print_Titles", RefersTo: sheetName + "!$1:$1", Scope: sheetName}),
	)
}

func writeGroupedRows(workbook *excelize.File, table Table, columnWidths []float64) error {
	writer, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return err
	}
	if err := writeHeader(workbook, writer, table.Header, columnWidths); err != nil {
		return err
	}
	groupStyles, err := lo.MapErr(groupFillColors, func(color string, _ int) (rowStyle, error) { return addRowStyle(workbook, color, nil) })
	if err != nil {
		return err
	}
	groupIndex := 0
	for index, row := range table.Rows {
		if index > 0 && row[0] != table.Rows[index-1][0] {
			groupIndex++
		}
		if err := writer.SetRow("A"+strconv.Itoa(index+2), groupStyles[groupIndex%len(groupStyles)].styleCells(row)); err != nil {
			return err
		}
	}
	return writer.Flush()
}

func writeHeader(workbook *excelize.File, writer *excelize.StreamWriter, titles []string, columnWidths []float64) error {
	for index, width := range columnWidths {
		if err := writer.SetColWidth(index+1, index+1, width); err != nil {
			return err
		}
	}
	if err := writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	style, err := addRowStyle(workbook, headerFillColor, &excelize.Font{Bold: true, Color: headerTextColor})
	if err != nil {
		return err
	}
	return writer.SetRow("A1", style.styleCells(lo.ToAnySlice(titles)))
}

func addRowStyle(workbook *excelize.File, fillColor string, font *excelize.Font) (rowStyle, error) {
	textStyle := excelize.Style{
		Font:      font,
		Fill:      excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{fillColor}},
		Border:    []excelize.Border{{Type: "bottom", Style: 1, Color: borderColor}},
		Alignment: &excelize.Alignment{Horizontal: "left", Vertical: "top", WrapText: true},
	}
	dateStyle := textStyle
	textStyle.NumFmt, dateStyle.CustomNumFmt = textNumberFormat, new(printDateFormat)
	textStyleID, textErr := workbook.NewStyle(&textStyle)
	dateStyleID, dateErr := workbook.NewStyle(&dateStyle)
	return rowStyle{textStyleID: textStyleID, dateStyleID: dateStyleID}, errors.Join(textErr, dateErr)
}

func (s rowStyle) styleCells(row []any) []any {
	return lo.Map(row, func(value any, _ int) any {
		_, isDate := value.(time.Time)
		return excelize.Cell{StyleID: lo.Ternary(isDate, s.dateStyleID, s.textStyleID), Value: value}
	})
}
