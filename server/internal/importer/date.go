package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/orgtime"
)

const (
	// The dates of serial number 0 in the two date systems of a workbook.
	epoch1900 orgtime.Date = "1899-12-30"
	epoch1904 orgtime.Date = "1904-01-01"
	// maxYearsAhead is how far in the future a two-digit year can be.
	maxYearsAhead = 20
)

var (
	serialDatePattern  = regexp.MustCompile(`^(\d{5})(?:[.,](\d+))?$`)
	dateTimePattern    = regexp.MustCompile(`^(.{5,}\d)(?:t|,?\s+)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?[ apm.]*)$`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d\d)(\d\d)$`)
	dateTokenPattern   = regexp.MustCompile(`\d+|\pL+`)
	weekdayPattern     = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom)`)

	dateFillerWords = []string{"st", "nd", "rd", "th", "of", "de", "del"}
	monthNames      = [][]string{
		{"january", "enero"}, {"february", "febrero"}, {"march", "marzo"}, {"april", "abril"},
		{"may", "mayo"}, {"june", "junio"}, {"july", "julio"}, {"august", "agosto"},
		{"september", "septiembre"}, {"october", "octubre"}, {"november", "noviembre"}, {"december", "diciembre"},
	}
)

// dateParser holds the conventions that all dates of one file share.
type dateParser struct {
	order       api.ImportDateOrder
	epoch       orgtime.Date
	currentYear int
}

func (p dateParser) withOrder(order api.ImportDateOrder) dateParser {
	p.order = order
	return p
}

// parseDate reads a written date or a serial number, and drops a time of day that follows it.
func (p dateParser) parseDate(text string) (orgtime.Date, error) {
	text = foldText(text)
	if match := serialDatePattern.FindStringSubmatch(text); match != nil {
		return p.epoch.AddDays(parseDigits(match[1])), nil
	}
	if match := dateTimePattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	if tokens := splitDateTokens(text); len(tokens) == 3 {
		year, month, day := p.orderTokens(tokens)
		if date, err := orgtime.ParseDate(fmt.Sprintf("%04d-%02d-%02d", p.parseYear(year), parseMonth(month), parseDigits(day))); err == nil {
			return date, nil
		}
	}
	return "", apperror.Invalid("unreadable_date", "value is not a date in order %s; write it as YYYY-MM-DD", p.order)
}

// splitDateTokens returns the numbers and words of folded text, without a weekday at either end.
func splitDateTokens(text string) []string {
	if match := compactDatePattern.FindStringSubmatch(text); match != nil {
		return match[1:]
	}
	tokens := slices.DeleteFunc(dateTokenPattern.FindAllString(text, -1), func(token string) bool { return slices.Contains(dateFillerWords, token) })
	switch {
	case len(tokens) == 4 && weekdayPattern.MatchString(tokens[3]):
		return tokens[:3]
	case len(tokens) == 4 && weekdayPattern.MatchString(tokens[0]):
		return tokens[1:]
	default:
		return tokens
	}
}

func (p dateParser) orderTokens(tokens []string) (year, month, day string) {
	switch {
	case findMonthByName(tokens[0]) > 0:
		return tokens[2], tokens[0], tokens[1]
	case len(tokens[0]) == 4:
		return tokens[0], tokens[1], tokens[2]
	case findMonthByName(tokens[1]) > 0 || p.order == api.ImportDateOrderDayFirst:
		return tokens[2], tokens[1], tokens[0]
	default:
		return tokens[2], tokens[0], tokens[1]
	}
}

func (p dateParser) parseYear(token string) int {
	year, err := strconv.Atoi(token)
	if err != nil || len(token) != 2 {
		return year
	}
	latestYear := p.currentYear + maxYearsAhead
	return latestYear - (latestYear-year)%100
}

func parseMonth(token string) int { return max(findMonthByName(token), parseDigits(token)) }

// findMonthByName returns 1 to 12 for an English or Spanish name or abbreviation, and otherwise 0.
func findMonthByName(token string) int {
	const minAbbreviationLength = 3
	return 1 + slices.IndexFunc(monthNames, func(names []string) bool {
		return len(token) >= minAbbreviationLength && lo.SomeBy(names, func(name string) bool { return strings.HasPrefix(name, token) })
	})
}

// parseDigits returns 0 for text that is not a number.
func parseDigits(text string) int {
	number, _ := strconv.Atoi(text)
	return number
}
