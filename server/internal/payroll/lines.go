package payroll

import (
	"cmp"
	"slices"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/overtime"
)

var categoryOrder = []api.PayCategory{api.PayCategoryRegular, api.PayCategoryOvertime, api.PayCategoryCompTime, api.PayCategoryTimeOff}

// buildLines returns the regular, overtime and time-off lines of period.
func buildLines(period model.TimecardPeriod, record overtime.Record) []model.PayLine {
	var lines []model.PayLine
	for _, workPeriod := range overtime.CalculateOvertime(record) {
		for _, segment := range workPeriod.Segments {
			if !period.Interval.Contains(segment.AnchorAt) {
				continue
			}
			line := model.PayLine{Date: period.GetDate(segment.AnchorAt), UnitID: segment.UnitID, PositionID: segment.PositionID}
			lines = append(lines,
				copyLine(line, api.PayCategoryRegular, segment.RegularMinutes),
				copyLine(line, api.PayCategoryOvertime, segment.OvertimeMinutes))
		}
	}
	for _, day := range record.DaysOff {
		if period.Contains(day.Date) {
			lines = append(lines, model.PayLine{Date: day.Date, Category: api.PayCategoryTimeOff, PtoTypeID: day.PtoTypeID, Minutes: day.PaidMinutes})
		}
	}
	return mergeLines(lines)
}

func copyLine(line model.PayLine, category api.PayCategory, minutes int) model.PayLine {
	line.Category, line.Minutes = category, minutes
	return line
}

// mergeLines adds up the lines that differ only in Minutes, drops those of 0 minutes, and sorts the rest.
// Equal figures therefore give equal slices.
func mergeLines(lines []model.PayLine) []model.PayLine {
	merged := make([]model.PayLine, 0, len(lines))
	for _, line := range lines {
		if index, found := slices.BinarySearchFunc(merged, line, compareLines); found {
			merged[index].Minutes += line.Minutes
		} else {
			merged = slices.Insert(merged, index, line)
		}
	}
	return slices.DeleteFunc(merged, func(line model.PayLine) bool { return line.Minutes == 0 })
}

// compareLines compares every field but Minutes.
func compareLines(a, b model.PayLine) int {
	switch {
	case a.Date != b.Date:
		return cmp.Compare(a.Date, b.Date)
	case a.Category != b.Category:
		return cmp.Compare(slices.Index(categoryOrder, a.Category), slices.Index(categoryOrder, b.Category))
	default:
		return cmp.Or(model.CompareIDs(a.PtoTypeID, b.PtoTypeID), model.CompareIDs(a.UnitID, b.UnitID), model.CompareIDs(a.PositionID, b.PositionID))
	}
}

// subtractLines returns the lines that, added to subtrahend, give minuend.
func subtractLines(minuend, subtrahend []model.PayLine) []model.PayLine {
	negated := lo.Map(subtrahend, func(line model.PayLine, _ int) model.PayLine { return copyLine(line, line.Category, -line.Minutes) })
	return mergeLines(append(negated, minuend...))
}

// bankOvertime moves the earliest bankedMinutes of overtime to comp-time lines.
func bankOvertime(lines []model.PayLine, bankedMinutes int) []model.PayLine {
	result := slices.Clone(lines)
	for _, line := range lines {
		if line.Category == api.PayCategoryOvertime {
			minutes := min(line.Minutes, bankedMinutes)
			result = append(result, copyLine(line, api.PayCategoryOvertime, -minutes), copyLine(line, api.PayCategoryCompTime, minutes))
			bankedMinutes -= minutes
		}
	}
	return mergeLines(result)
}

func sumLines(lines []model.PayLine) api.PayTotals {
	var totals api.PayTotals
	for _, line := range lines {
		switch line.Category {
		case api.PayCategoryRegular:
			totals.RegularMinutes += line.Minutes
		case api.PayCategoryOvertime, api.PayCategoryCompTime:
			totals.OvertimeMinutes += line.Minutes
		case api.PayCategoryTimeOff:
			totals.TimeOffMinutes += line.Minutes
		}
	}
	return totals
}

func toAPILine(line model.PayLine, _ int) api.PayLine {
	return api.PayLine{
		Date:       line.Date,
		Category:   line.Category,
		PtoTypeID:  lo.EmptyableToPtr(line.PtoTypeID),
		UnitID:     lo.EmptyableToPtr(line.UnitID),
		PositionID: lo.EmptyableToPtr(line.PositionID),
		Minutes:    line.Minutes,
	}
}
