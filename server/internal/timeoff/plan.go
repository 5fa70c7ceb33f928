package timeoff

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const (
	maxRequestDays   = 366
	defaultDayLength = 8 * time.Hour
	maxDayLength     = 24 * time.Hour
)

var minutesPerHour = decimal.NewFromInt(60)

// requestTerms are the member's choices from which the days of a request are planned.
type requestTerms struct {
	period        orgtime.Period
	excludedDates []orgtime.Date
	startTime     *orgtime.TimeOfDay
	// hoursPerDay is zero when the member takes the proposed length.
	hoursPerDay decimal.Decimal
	unit        api.PtoUnit
}

// requestPlan is the result of applying requestTerms to a schedule.
type requestPlan struct {
	proposedHoursPerDay decimal.Decimal
	hoursPerDay         decimal.Decimal
	totalAmount         decimal.Decimal
	// shiftDates are the charged dates on which the member works.
	shiftDates []orgtime.Date
	// days has one entry for each date. insertDays sets their ids.
	days []model.TimeOffDay
}

// workday is the shift time that counts toward one date.
type workday struct {
	start time.Time
	// anchor is start as it was before the shift was split.
	anchor          time.Time
	wallClockLength time.Duration
	// isPartlyOff is true when approved time off has already taken some of the date's shift time.
	isPartlyOff bool
}

// parseTerms validates the dates of input.
func parseTerms(input api.TimeOffInput, unit api.PtoUnit) (requestTerms, error) {
	terms := requestTerms{
		period:        orgtime.Period{StartDate: input.StartDate, EndDate: input.EndDate},
		excludedDates: lo.Uniq(lo.FromPtr(input.ExcludedDates)),
		startTime:     input.StartTime,
		hoursPerDay:   model.NewPtoAmount(lo.FromPtr(input.HoursPerDay)),
		unit:          unit,
	}
	switch dayCount := terms.period.DayCount(); {
	case dayCount == 0:
		return terms, apperror.Invalid("invalid_range", "endDate=%s is before startDate=%s", input.EndDate, input.StartDate)
	case dayCount > maxRequestDays:
		return terms, apperror.Invalid("range_too_long", "request has %d days, maximum is %d", dayCount, maxRequestDays).
			WithParams(apperror.Params{"maxDays": maxRequestDays})
	case !lo.EveryBy(terms.excludedDates, terms.period.Contains):
		return terms, apperror.Invalid("invalid_request", "excludedDates has a date outside %s to %s", input.StartDate, input.EndDate)
	case len(terms.excludedDates) == dayCount:
		return terms, apperror.Invalid("invalid_request", "excludedDates has all %d dates of the request", dayCount)
	default:
		return terms, nil
	}
}

// planRequest calculates the days and the amount of a request.
func (s memberSchedule) planRequest(terms requestTerms) requestPlan {
	workdays := s.groupWorkdays()
	chargedDates := lo.Without(terms.period.Dates(), terms.excludedDates...)
	longestLength := lo.Max(lo.Map(chargedDates, func(date orgtime.Date, _ int) time.Duration { return workdays[date].wallClockLength }))
	proposedHours := convertToHours(cmp.Or(longestLength, defaultDayLength))
	if terms.hoursPerDay.IsZero() {
		terms.hoursPerDay = proposedHours
	}
	return requestPlan{
		proposedHoursPerDay: proposedHours,
		hoursPerDay:         terms.hoursPerDay,
		totalAmount:         calculateAmount(terms.unit, len(chargedDates), terms.hoursPerDay),
		shiftDates:          lo.Filter(chargedDates, func(date orgtime.Date, _ int) bool { return lo.HasKey(workdays, date) }),
		days: lo.Map(terms.period.Dates(), func(date orgtime.Date, _ int) model.TimeOffDay {
			return planDay(terms, date, lo.ValueOr(workdays, date, workday{anchor: date.Start(s.location)}), s.location)
		}),
	}
}

func (s memberSchedule) groupWorkdays() map[orgtime.Date]workday {
	workdays := map[orgtime.Date]workday{}
	for _, shift := range s.shifts {
		anchorTime := orgtime.TimeOfDayOf(shift.AnchorAt, s.location)
		for _, part := range shift.SplitIntoDays(s.location) {
			day := lo.ValueOr(workdays, part.Date, workday{start: part.Interval.Start, anchor: part.Date.At(anchorTime, s.location)})
			day.wallClockLength = min(day.wallClockLength+part.Interval.WallClockDuration(s.location), maxDayLength)
			day.isPartlyOff = s.hasApprovedTimeOff(part.Date)
			workdays[part.Date] = day
		}
	}
	return workdays
}

func planDay(terms requestTerms, date orgtime.Date, work workday, location *time.Location) model.TimeOffDay {
	if slices.Contains(terms.excludedDates, date) {
		return model.TimeOffDay{Date: date, IsExcluded: true}
	}
	length, workLength := convertToDuration(terms.hoursPerDay), work.wallClockLength.Truncate(time.Minute)
	// As a full day, the rest of a date would overlap the part that is already off.
	isRestOfDay := work.isPartlyOff && length == workLength
	switch {
	case terms.startTime != nil:
		start := date.At(*terms.startTime, location)
		if start.Before(work.anchor) {
			start = date.AddDays(1).At(*terms.startTime, location)
		}
		return newPartialDay(date, orgtime.Interval{Start: start, End: start.Add(length)})
	case isRestOfDay, terms.unit == api.PtoUnitHours && length < workLength:
		return newPartialDay(date, orgtime.Interval{Start: work.start, End: work.start.Add(length)})
	default:
		return newFullDay(date, length)
	}
}

func newFullDay(date orgtime.Date, paidLength time.Duration) model.TimeOffDay {
	return model.TimeOffDay{Date: date, PaidMinutes: int(max(paidLength, 0) / time.Minute)}
}

func newPartialDay(date orgtime.Date, interval orgtime.Interval) model.TimeOffDay {
	return model.TimeOffDay{Date: date, PartialStartAt: &interval.Start, PartialEndAt: &interval.End, PaidMinutes: interval.Minutes()}
}

func calculateAmount(unit api.PtoUnit, dayCount int, hoursPerDay decimal.Decimal) decimal.Decimal {
	days := decimal.NewFromInt(int64(dayCount))
	if unit == api.PtoUnitDays {
		return days
	}
	return days.Mul(hoursPerDay)
}

// convertToHours returns the whole minutes of duration, at least one, in hours.
func convertToHours(duration time.Duration) decimal.Decimal {
	return decimal.NewFromInt(max(int64(duration/time.Minute), 1)).DivRound(minutesPerHour, model.PtoDecimalPlaces)
}

// convertToDuration rounds hours to whole minutes, at least one.
func convertToDuration(hours decimal.Decimal) time.Duration {
	return time.Duration(max(hours.Mul(minutesPerHour).Round(0).IntPart(), 1)) * time.Minute
}

func listExcludedDates(days []model.TimeOffDay) []orgtime.Date {
	return lo.FilterMap(days, func(day model.TimeOffDay, _ int) (orgtime.Date, bool) { return day.Date, day.IsExcluded })
}
