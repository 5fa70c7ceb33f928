// Package spreadsheet converts between tables and CSV or XLSX files.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"
)

// Format is a file format, named by its extension.
type Format string

// The supported formats.
const (
	FormatCSV  Format = "csv"
	FormatXLSX Format = "xlsx"
)

const (
	// byteOrderMark makes Excel read a CSV file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a CSV field.
	formulaPrefixes = "=+-@\t\r"
	// textNumberFormat is the id of the built-in XLSX format "@", which keeps a cell text when it is edited.
	textNumberFormat = 49
	columnWidth      = 18
)

// Table is a header row and data rows. A cell is a string, an int or a float64.
type Table struct {
	Header []string
	Rows   [][]any
}

// File is an encoded table.
type File struct {
	Name        string
	ContentType string
	Content     []byte
}

// WriteFile encodes table as a file named baseName with the extension of format. A string cell stays text.
func WriteFile(table Table, baseName string, format Format) (File, error) {
	contentType, writeContent := "text/csv; charset=utf-8", writeCSV
	if format == FormatXLSX {
		contentType, writeContent = workbookContentType, writeXLSX
	}
	content, err := writeContent(append([][]any{lo.ToAnySlice(table.Header)}, table.Rows...))
	if err != nil {
		return File{}, fmt.Errorf("write %d rows as %s: %w", len(table.Rows), format, err)
	}
	return File{Name: baseName + "." + string(format), ContentType: contentType, Content: content}, nil
}

func writeCSV(rows [][]any) ([]byte, error) {
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	err := writer.WriteAll(lo.Map(rows, func(row []any, _ int) []string {
		return lo.Map(row, func(cell any, _ int) string { return formatCSVField(cell) })
	}))
	return buffer.Bytes(), err
}

func formatCSVField(cell any) string {
	switch value := cell.(type) {
	case string:
		if strings.IndexAny(value, formulaPrefixes) == 0 {
			return "'" + value
		}
		return value
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	default:
		return fmt.Sprint(value)
	}
}

func writeXLSX(rows [][]any) (content []byte, err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := writeFirstSheet(workbook, rows); err != nil {
		return nil, err
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func writeFirstSheet(workbook *excelize.File, rows [][]any) error {
	textStyleID, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return err
	}
	writer, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return err
	}
	if err := writer.SetColWidth(1, len(rows[0]), columnWidth); err != nil {
		return err
	}
	for index, row := range rows {
		cells := lo.Map(row, func(cell any, _ int) any {
			if _, isText := cell.(string); isText {
				return excelize.Cell{StyleID: textStyleID, Value: cell}
			}
			return cell
		})
		if err := writer.SetRow("A"+strconv.Itoa(index+1), cells); err != nil {
			return err
		}
	}
	return writer.Flush()
}
