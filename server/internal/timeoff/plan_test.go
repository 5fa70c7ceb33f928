package timeoff

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

var chicago = lo.Must(orgtime.LoadLocation("America/Chicago"))

func parseInterval(start, end string) orgtime.Interval {
	parseTime := func(text string) time.Time {
		return lo.Must(time.ParseInLocation("2006-01-02 15:04", "2027-"+text, chicago)).UTC()
	}
	return orgtime.Interval{Start: parseTime(start), End: parseTime(end)}
}

func buildShift(start, end string) model.Shift {
	return model.NewShift(uuid.Nil, uuid.Nil, parseInterval(start, end)).WithAssignee(uuid.Max, api.AssignmentKindScheduled)
}

func buildSchedule(shifts ...model.Shift) memberSchedule {
	return memberSchedule{location: chicago, shifts: shifts, gracePeriod: 10 * time.Minute}
}

// buildTerms describes one date of 2027. Zero hours take the proposed length, and an empty startTime is none.
func buildTerms(date orgtime.Date, hours float64, startTime orgtime.TimeOfDay) requestTerms {
	return requestTerms{
		period:      orgtime.Period{StartDate: "2027-" + date, EndDate: "2027-" + date},
		hoursPerDay: model.NewPtoAmount(hours),
		startTime:   lo.EmptyableToPtr(startTime),
		unit:        api.PtoUnitHours,
	}
}

// listOpenedParts returns each part that plan opens as "01-11 07:00 to 01-11 15:00".
func listOpenedParts(s memberSchedule, plan requestPlan) []string {
	return lo.Map(summarizeOpenedParts(s.planShiftChanges(uuid.Nil, plan.days)), func(part api.ShiftSummary, _ int) string {
		return part.Start.In(chicago).Format("01-02 15:04") + " to " + part.End.In(chicago).Format("01-02 15:04")
	})
}

func TestPlanRequest_OpensPartOfShift(t *testing.T) {
	t.Parallel()
	nightShift, twoDayShift := buildShift("01-11 19:00", "01-12 07:00"), buildShift("01-11 07:00", "01-13 07:00")
	springShift, autumnShift := buildShift("03-13 07:00", "03-14 07:00"), buildShift("11-06 07:00", "11-07 07:00")
	testCases := map[string]struct {
		shift        model.Shift
		terms        requestTerms
		expectedPart string
	}{
		"full day on the start date":           {nightShift, buildTerms("01-11", 12, ""), "01-11 19:00 to 01-12 07:00"},
		"full day on the end date":             {nightShift, buildTerms("01-12", 12, ""), ""},
		"hours below the shift length":         {nightShift, buildTerms("01-11", 2.5, ""), "01-11 19:00 to 01-11 21:30"},
		"startTime after midnight":             {nightShift, buildTerms("01-11", 4, "02:00"), "01-12 02:00 to 01-12 06:00"},
		"first day of a 48-hour shift":         {twoDayShift, buildTerms("01-11", 24, ""), "01-11 07:00 to 01-12 07:00"},
		"second day of a 48-hour shift":        {twoDayShift, buildTerms("01-12", 24, ""), "01-12 07:00 to 01-13 07:00"},
		"24 hours of a 25-hour shift are full": {autumnShift, buildTerms("11-06", 24, ""), "11-06 07:00 to 11-07 07:00"},
		"partial hours are elapsed time":       {springShift, buildTerms("03-13", 4, "23:00"), "03-13 23:00 to 03-14 04:00"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := buildSchedule(testCase.shift)

			actualParts := listOpenedParts(s, s.planRequest(testCase.terms))

			assert.Equal(t, testCase.expectedPart, strings.Join(actualParts, ", "))
		})
	}
}

func TestPlanRequest_ProposesHoursPerDay(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		schedule      memberSchedule
		expectedHours string
	}{
		"no shift":               {buildSchedule(), "8"},
		"23-hour shift":          {buildSchedule(buildShift("03-13 07:00", "03-14 07:00")), "24"},
		"48-hour shift":          {buildSchedule(buildShift("03-12 07:00", "03-14 07:00")), "24"},
		"two shifts on the date": {buildSchedule(buildShift("03-13 07:00", "03-13 11:00"), buildShift("03-13 15:00", "03-13 20:30")), "9.5"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedHours, testCase.schedule.planRequest(buildTerms("03-13", 0, "")).hoursPerDay.String())
		})
	}
}

func TestPlanRequest_ChargesDaysAndPaysHoursForTypeCountedInDays(t *testing.T) {
	t.Parallel()
	terms := buildTerms("06-14", 12, "")
	terms.period.EndDate, terms.unit = "2027-06-16", api.PtoUnitDays

	plan := buildSchedule().planRequest(terms)

	assert.Equal(t, "3", plan.totalAmount.String())
	assert.Equal(t, 36*60, lo.SumBy(plan.days, func(day model.TimeOffDay) int { return day.PaidMinutes }))
}

func TestPlanRequest_TakesWholeShiftForTypeCountedInDays(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-11 19:00"))
	terms := buildTerms("01-11", 8, "")
	terms.unit = api.PtoUnitDays

	assert.Equal(t, []string{"01-11 07:00 to 01-11 19:00"}, listOpenedParts(s, s.planRequest(terms)))
}

func TestPlanRequest_NeitherChargesNorOpensExcludedDate(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-12 07:00", "01-12 15:00"))
	terms := buildTerms("01-11", 8, "")
	terms.period.EndDate, terms.excludedDates = "2027-01-13", []orgtime.Date{"2027-01-12"}

	plan := s.planRequest(terms)

	assert.Equal(t, "16", plan.totalAmount.String())
	assert.Empty(t, listOpenedParts(s, plan))
}

func TestPlanRequest_ResolvesStartTimeFromStartOfShiftBeforeSplit(t *testing.T) {
	t.Parallel()
	remainder := buildShift("01-11 07:00", "01-12 07:00")
	remainder.StartAt = remainder.StartAt.Add(4 * time.Hour)

	plan := buildSchedule(remainder).planRequest(buildTerms("01-11", 4, "08:00"))

	assert.Equal(t, parseInterval("01-11 08:00", "01-11 12:00"), getPartialInterval(plan.days[0]))
}

func TestRequireNoConflicts_RefusesOverlapInTime(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		first, second  requestTerms
		expectsOverlap bool
	}{
		"same full day":                     {buildTerms("01-11", 24, ""), buildTerms("01-11", 24, ""), true},
		"consecutive full days":             {buildTerms("01-11", 24, ""), buildTerms("01-12", 24, ""), false},
		"one shared minute":                 {buildTerms("01-11", 4, "07:00"), buildTerms("01-11", 4, "10:59"), true},
		"next date inside the shift":        {buildTerms("01-11", 24, ""), buildTerms("01-12", 2, "03:00"), true},
		"next date after the shift":         {buildTerms("01-11", 24, ""), buildTerms("01-12", 2, "07:00"), false},
		"night hours and the next full day": {buildTerms("01-11", 4, "03:00"), buildTerms("01-12", 8, ""), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			s := buildSchedule(buildShift("01-11 07:00", "01-12 07:00"))
			s.daysOff = s.planRequest(testCase.first).days

			err := s.requireNoConflicts(s.planRequest(testCase.second).days)

			assert.Equal(t, testCase.expectsOverlap, apperror.HasCode(err, "time_off_already_requested"))
		})
	}
}

func TestParseTerms_RefusesInvalidDates(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		endDate       orgtime.Date
		excludedDates []orgtime.Date
		expectedCode  string
	}{
		"endDate before startDate":    {"2027-06-13", nil, "invalid_range"},
		"367 days":                    {"2028-06-14", nil, "range_too_long"},
		"excluded date outside range": {"2027-06-15", []orgtime.Date{"2027-06-16"}, "invalid_request"},
		"every date excluded":         {"2027-06-14", []orgtime.Date{"2027-06-14"}, "invalid_request"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			input := api.TimeOffInput{StartDate: "2027-06-14", EndDate: testCase.endDate, ExcludedDates: &testCase.excludedDates}

			_, err := parseTerms(input, api.PtoUnitHours)

			assert.True(t, apperror.HasCode(err, testCase.expectedCode), "err=%v", err)
		})
	}
}
