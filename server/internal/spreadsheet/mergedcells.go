package spreadsheet

import (
	"cmp"
	"errors"
	"slices"

	"github.com/xuri/excelize/v2"
)

// maxRowCountWithMergedCells bounds memory, because excelize loads a whole sheet to list its merged cells.
const maxRowCountWithMergedCells = 10_000

// fillMergedCells repeats the value of a cell that is merged downward in each of its rows, which are stored empty.
func fillMergedCells(workbook *excelize.File, sheetName string, rows []Row) error {
	if len(rows) == 0 || len(rows) > maxRowCountWithMergedCells {
		return nil
	}
	mergedCells, err := workbook.GetMergeCells(sheetName, true)
	if err != nil {
		return err
	}
	for _, mergedCell := range mergedCells {
		columnNumber, firstRowNumber, startErr := excelize.CellNameToCoordinates(mergedCell.GetStartAxis())
		_, lastRowNumber, endErr := excelize.CellNameToCoordinates(mergedCell.GetEndAxis())
		if err := errors.Join(startErr, endErr); err != nil {
			return err
		}
		fillColumn(rows, columnNumber-1, firstRowNumber, lastRowNumber)
	}
	return nil
}

func fillColumn(rows []Row, columnIndex, firstRowNumber, lastRowNumber int) {
	firstIndex, found := slices.BinarySearchFunc(rows, firstRowNumber, func(row Row, number int) int { return cmp.Compare(row.Number, number) })
	if !found || columnIndex >= len(rows[firstIndex].Cells) {
		return
	}
	for index := firstIndex + 1; index < len(rows) && rows[index].Number <= lastRowNumber; index++ {
		row := &rows[index]
		for len(row.Cells) <= columnIndex {
			row.Cells = append(row.Cells, "")
		}
		row.Cells[columnIndex] = rows[firstIndex].Cells[columnIndex]
	}
}
