package importer

import (
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/apperror"
	"turnout/server/internal/orgtime"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
)

var (
	clockPattern       = regexp.MustCompile(`^(\d{1,2})(?:[:.h]?(\d\d)(?::[0-5]\d(?:\.\d+)?)?)?\s*(?:([ap])\.?\s?(?:m\.?)?|h|hrs?\.?|hours)?$`)
	dayOffsetPattern   = regexp.MustCompile(`^(.+?)\s*\(?\+\s?(\d)\s?(?:d|days?|dias?)?\)?$`)
	dayFractionPattern = regexp.MustCompile(`^(0[.,]\d+|\d(\.\d+)?e-\d+)$`)
	nextDayPattern     = regexp.MustCompile(`^1(\.\d+)?$`)
	bareHourPattern    = regexp.MustCompile(`^(0?[1-9]|[1-9]\d)$`)
	militaryPattern    = regexp.MustCompile(`^\d{3,4}$`)

	minutesByWord = map[string]int{"midnight": 0, "medianoche": 0, "noon": minutesPerDay / 2, "mediodia": minutesPerDay / 2}
)

// cellTime is the content of a Start or End cell.
type cellTime struct {
	// minute counts from midnight; 24:00 is minutesPerDay.
	minute int
	// date is empty unless the cell has one.
	date orgtime.Date
	// dayOffset is the 2 of "07:00 +2": the days after the shift's date.
	dayOffset *int
}

// timeParser holds the conventions that all times of one file share.
type timeParser struct {
	dates dateParser
	// isWorkbook makes 1 the serial number of 24:00.
	isWorkbook bool
	// allowsBareHours accepts "7", which in other files can mean 19:00 or 00:07.
	allowsBareHours bool
}

// hasBareHours reports whether texts are whole hours of a 24-hour clock, such as "7" and "19".
func hasBareHours(texts []string) bool {
	return !slices.ContainsFunc(texts, militaryPattern.MatchString) &&
		lo.SomeBy(texts, func(text string) bool { return bareHourPattern.MatchString(text) && parseDigits(text) > 12 })
}

// parseTime reads a time of day that can have a date before it or a day offset after it.
func (p timeParser) parseTime(text string) (cellTime, error) {
	var result cellTime
	var dateErr error
	text = foldText(text)
	if match := serialDatePattern.FindStringSubmatch(text); match != nil {
		result.date, dateErr = p.dates.parseDate(text)
		text = "0." + match[2] + "0"
	} else if match := dateTimePattern.FindStringSubmatch(text); match != nil {
		result.date, dateErr = p.dates.parseDate(match[1])
		text = match[2]
	} else if match := dayOffsetPattern.FindStringSubmatch(text); match != nil {
		text, result.dayOffset = match[1], new(parseDigits(match[2]))
	}

	minute, isValid := p.parseMinute(text)
	if !isValid || dateErr != nil {
		return cellTime{}, apperror.Invalid("unreadable_time", "value is not a time of day; write it as HH:MM")
	}
	result.minute = minute
	return result, nil
}

func (p timeParser) parseMinute(text string) (minute int, isValid bool) {
	if minute, found := minutesByWord[text]; found {
		return minute, true
	}
	if dayFractionPattern.MatchString(text) || (p.isWorkbook && !p.allowsBareHours && nextDayPattern.MatchString(text)) {
		dayCount, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
		return int(math.Round(dayCount * minutesPerDay)), err == nil && dayCount < 2
	}
	if bareHourPattern.MatchString(text) && !p.allowsBareHours {
		return 0, false
	}
	return parseClockTime(text)
}

func parseClockTime(text string) (minuteOfDay int, isValid bool) {
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false
	}
	hour, minute, meridiem := parseDigits(match[1]), parseDigits(match[2]), match[3]
	switch {
	case meridiem == "a" && hour > 12, meridiem == "p" && hour == 0:
		return 0, false
	case meridiem == "a":
		hour %= 12
	case meridiem == "p" && hour < 12:
		hour += 12
	}
	minuteOfDay = hour*minutesPerHour + minute
	return minuteOfDay, minute < minutesPerHour && minuteOfDay <= minutesPerDay
}
