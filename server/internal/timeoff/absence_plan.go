package timeoff

import (
	"slices"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// absenceTerms describe the time that a member misses of one shift.
type absenceTerms struct {
	shift    model.Shift
	interval orgtime.Interval
	unit     api.PtoUnit
}

// planAbsence calculates the days and the amount of an absence, or fails with 409 when all of its time was worked.
func (s memberSchedule) planAbsence(terms absenceTerms) (requestPlan, error) {
	missedParts := lo.Filter(terms.interval.Subtract(s.workedIntervals...), func(part orgtime.Interval, _ int) bool {
		return part.Equal(terms.interval) || part.Duration() > s.gracePeriod
	})
	var days []model.TimeOffDay
	for _, shiftDay := range terms.shift.SplitIntoDays(s.location) {
		days = append(days, s.planAbsenceDay(shiftDay, missedParts)...)
	}
	if len(days) == 0 {
		return requestPlan{}, apperror.Conflict("absence_already_worked", "the assignee worked from start=%s to end=%s", terms.interval.Start, terms.interval.End)
	}

	dateCount := decimal.NewFromInt(int64(len(lo.UniqBy(days, func(day model.TimeOffDay) orgtime.Date { return day.Date }))))
	hours := convertToHours(time.Duration(lo.SumBy(days, func(day model.TimeOffDay) int { return day.PaidMinutes })) * time.Minute)
	return requestPlan{
		hoursPerDay: hours.DivRound(dateCount, model.PtoDecimalPlaces),
		totalAmount: lo.Ternary(terms.unit == api.PtoUnitDays, dateCount, hours),
		days:        days,
	}, nil
}

// planAbsenceDay returns a full day when missedParts hold all of shiftDay and the member has no other
// worked shift, credited shift or approved time off on its date. Otherwise it returns a partial day for each part.
func (s memberSchedule) planAbsenceDay(shiftDay model.ShiftDay, missedParts []orgtime.Interval) []model.TimeOffDay {
	fullDay := newFullDay(shiftDay.Date, shiftDay.Interval.WallClockDuration(s.location))
	coveredShiftCount := lo.CountBy(slices.Concat(s.shifts, s.creditedShifts), func(shift model.Shift) bool {
		_, isCovered := fullDay.FindCoveredPart(shift, s.location)
		return isCovered
	})

	var days []model.TimeOffDay
	for _, missedPart := range missedParts {
		part := missedPart.Intersect(shiftDay.Interval)
		if part.Equal(shiftDay.Interval) && coveredShiftCount == 1 && !s.hasApprovedTimeOff(shiftDay.Date) {
			return []model.TimeOffDay{fullDay}
		}
		if !part.IsEmpty() {
			day := newPartialDay(shiftDay.Date, part)
			day.PartIndex = len(days)
			days = append(days, day)
		}
	}
	return days
}
