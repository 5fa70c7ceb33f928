package importer

import (
	"cmp"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/spreadsheet"
)

// ambiguousDate is a cell that is a different date in each order.
type ambiguousDate struct {
	row      spreadsheet.Row
	field    api.ImportField
	question api.ImportDateQuestion
}

// buildDateParser returns the parser for the dates in the columns of fields. The cells that are valid in only one order
// settle it. Without any, the report asks, and has a problem until requestedOrder answers.
func (t *table) buildDateParser(today orgtime.Date, requestedOrder api.ImportDateOrder, fields ...api.ImportField) dateParser {
	monthFirst := dateParser{order: api.ImportDateOrderMonthFirst, epoch: t.getEpoch(), currentYear: today.UTCMidnight().Year()}
	dayFirst := monthFirst.withOrder(api.ImportDateOrderDayFirst)

	var monthFirstCount, dayFirstCount int
	var ambiguous *ambiguousDate
	for _, field := range fields {
		for _, row := range lo.UniqBy(t.sheet.Rows, func(row spreadsheet.Row) string { return t.getCell(row, field) }) {
			text := t.getCell(row, field)
			monthFirstDate, monthFirstErr := monthFirst.parseDate(text)
			dayFirstDate, dayFirstErr := dayFirst.parseDate(text)
			switch {
			case monthFirstDate == dayFirstDate:
			case dayFirstErr != nil:
				monthFirstCount++
			case monthFirstErr != nil:
				dayFirstCount++
			case ambiguous == nil:
				ambiguous = &ambiguousDate{row, field, api.ImportDateQuestion{Value: truncateText(text), MonthFirstDate: monthFirstDate, DayFirstDate: dayFirstDate}}
			}
		}
	}
	if monthFirstCount+dayFirstCount > 0 || ambiguous == nil {
		return lo.Ternary(dayFirstCount > monthFirstCount, dayFirst, monthFirst)
	}

	t.report.DateQuestion = &ambiguous.question
	if requestedOrder == "" {
		t.addProblem(ambiguous.row, ambiguous.field, apperror.Invalid("date_order_required", "no date settles the order; send dateOrder as month_first or day_first"))
	}
	return monthFirst.withOrder(cmp.Or(requestedOrder, api.ImportDateOrderMonthFirst))
}

func (t *table) getEpoch() orgtime.Date {
	return lo.Ternary(t.sheet.Uses1904Epoch, epoch1904, epoch1900)
}
