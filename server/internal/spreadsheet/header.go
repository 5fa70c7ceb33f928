package spreadsheet

import (
	"regexp"
	"slices"

	"github.com/samber/lo"
)

const (
	// headerSearchRowCount is how many of the first rows can be the header.
	headerSearchRowCount = 30
	// minKnownTitleCount makes a row a header for certain. A data row can hold one title by chance.
	minKnownTitleCount = 2
)

// dataCellPattern matches an email, a number, a date and a time.
var dataCellPattern = regexp.MustCompile(`^\d|@`)

// TitlePredicate reports whether a cell is a column title that the caller knows.
type TitlePredicate func(cell string) bool

// findHeader returns the first of the rows with the most known titles, and among those with the most cells.
func findHeader(rows []Row, isKnownTitle TitlePredicate) (headerIndex, headerScore int) {
	for index, row := range lo.Slice(rows, 0, headerSearchRowCount) {
		score := lo.CountBy(row.Cells, isKnownTitle)*maxColumnCount + lo.CountBy(row.Cells, hasContent)
		if score > headerScore {
			headerIndex, headerScore = index, score
		}
	}
	return headerIndex, headerScore
}

// splitAtHeader returns the titles and the rows below them. Rows above the header are a caption.
func splitAtHeader(rows []Row, isKnownTitle TitlePredicate) (titles []string, dataRows []Row) {
	if len(rows) == 0 {
		return nil, nil
	}
	headerIndex, _ := findHeader(rows, isKnownTitle)
	titles = rows[headerIndex].Cells
	if lo.CountBy(titles, isKnownTitle) < minKnownTitleCount && slices.ContainsFunc(titles, dataCellPattern.MatchString) {
		return make([]string, len(titles)), rows
	}
	// A report repeats its header on every page.
	return titles, slices.DeleteFunc(rows[headerIndex+1:], func(row Row) bool { return slices.Equal(row.Cells, titles) })
}
