package overtime_test

import (
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
)

// The example in 29 CFR 553.231(b): weeks of 80, 80, 52 and 0 hours.
var regulationExample = slices.Concat(
	repeatInterval("01-04 07:00", "23:00", 1, 5), repeatInterval("01-11 07:00", "23:00", 1, 5), repeatInterval("01-18 07:00", "20:00", 1, 4))

func TestCalculateOvertime_FindsNoneInRegulationExampleOver28Days(t *testing.T) {
	record := buildRecord(buildRule(api.PayRuleKindFire, 28, "01-03 00:00", api.HoursSourceSchedule), regulationExample...)

	assert.Equal(t, []hours{{212, 0}}, calculateHoursByWorkPeriod(record))
}

func TestCalculateOvertime_Finds54HoursInRegulationExampleOver14Days(t *testing.T) {
	record := buildRecord(buildRule(api.PayRuleKindFire, 14, "01-03 00:00", api.HoursSourceSchedule), regulationExample...)

	assert.Equal(t, []hours{{160, 54}, {52, 0}}, calculateHoursByWorkPeriod(record))
}

// buildCrewRecord returns a member on 24/48 whose 28-day work period starts on 10-24 at 07:00.
func buildCrewRecord(firstStart string, shiftCount int) *overtime.Record {
	return buildRecord(buildRule(api.PayRuleKindFire, 28, "10-24 07:00", api.HoursSourceSchedule), repeatInterval(firstStart, "07:00", 3, shiftCount)...)
}

func TestCalculateOvertime_CountsEachCrewOf2448AcrossEndOfDaylightSaving(t *testing.T) {
	assert.Equal(t, hours{240, 28}, calculateHoursByWorkPeriod(buildCrewRecord("10-24 07:00", 12))[0])
	assert.Equal(t, hours{217, 5}, calculateHoursByWorkPeriod(buildCrewRecord("10-25 07:00", 12))[0])
	assert.Equal(t, hours{216, 4}, calculateHoursByWorkPeriod(buildCrewRecord("10-26 07:00", 12))[0])
}

func TestCalculateOvertime_CutsNightsAtEndOfWeek(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourcePunches))
	setPairs(record, slices.Concat(repeatInterval("10-28 19:00", "07:00", 1, 3), repeatInterval("11-02 19:00", "07:00", 1, 3))...)

	assert.Equal(t, []hours{{29, 0}, {43, 3}}, calculateHoursByWorkPeriod(record))
}

func TestCalculateOvertime_Applies880(t *testing.T) {
	for name, testCase := range map[string]struct {
		shiftTimes    []orgtime.Interval
		expectedHours hours
	}{
		"ten 8-hour days":       {repeatInterval("01-03 07:00", "15:00", 1, 10), hours{80, 0}},
		"six 12-hour days":      {repeatInterval("01-03 07:00", "19:00", 1, 6), hours{72, 24}},
		"eleven 8-hour days":    {repeatInterval("01-03 07:00", "15:00", 1, 11), hours{88, 8}},
		"eleven 12-hour days":   {repeatInterval("01-03 07:00", "19:00", 1, 11), hours{132, 52}},
		"night in one workday":  {repeatInterval("01-03 19:00", "07:00", 1, 1), hours{12, 4}},
		"shift in two workdays": {repeatInterval("01-04 01:00", "13:00", 1, 1), hours{12, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			record := buildRecord(buildRule(api.PayRuleKindHospital, 14, "01-03 07:00", api.HoursSourceSchedule), testCase.shiftTimes...)

			assert.Equal(t, testCase.expectedHours, calculateHours(record))
		})
	}
}

func TestCalculateOvertime_FindsNoneForExemptMember(t *testing.T) {
	record := buildRecord(buildRule(api.PayRuleKindExempt, 7, "01-03 00:00", api.HoursSourceSchedule), regulationExample...)

	assert.Equal(t, hours{212, 0}, calculateHours(record))
}

func TestCalculateOvertime_UsesContractThreshold(t *testing.T) {
	rule := buildWeeklyRule(api.HoursSourceSchedule)
	rule.ContractThresholdMinutes = new(37*60 + 30)

	assert.Equal(t, hours{40, 2.5}, calculateHours(buildRecord(rule, repeatInterval("01-04 07:00", "15:00", 1, 5)...)))
}

func TestCalculateOvertime_CountsTimeOffOnlyWhenRuleSaysSo(t *testing.T) {
	for name, testCase := range map[string]struct {
		countsTimeOff bool
		date          orgtime.Date
		expectedHours hours
	}{
		"not counted":         {false, "2027-01-03", hours{40, 0}},
		"before the work":     {true, "2027-01-03", hours{40, 8}},
		"after the work":      {true, "2027-01-09", hours{40, 8}},
		"in next work period": {true, "2027-01-10", hours{40, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			rule := buildWeeklyRule(api.HoursSourceSchedule)
			rule.CountsTimeOff = testCase.countsTimeOff
			record := buildRecord(rule, repeatInterval("01-04 07:00", "17:00", 1, 4)...)
			record.DaysOff = []model.TimeOffDay{{Date: testCase.date, PaidMinutes: 480}}

			assert.Equal(t, testCase.expectedHours, calculateHours(record))
		})
	}
}

func TestCalculateOvertime_KeepsCountingAfterChangeOfRule(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourceSchedule), repeatInterval("01-04 07:00", "17:00", 1, 5)...)
	record.Rules = append(record.Rules, overtime.DatedRule{StartDate: "2027-01-06", Rule: buildWeeklyRule(api.HoursSourceSchedule)})

	assert.Equal(t, hours{50, 10}, calculateHours(record))
}

func TestCalculateOvertime_PutsOvertimeOnLatestMinutes(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourceSchedule), repeatInterval("01-04 07:00", "19:00", 1, 5)...)

	overtimeMinutes := lo.Map(listSegments(record), func(segment overtime.Segment, _ int) int { return segment.OvertimeMinutes })

	assert.Equal(t, []int{0, 0, 0, 480, 720}, overtimeMinutes)
}

func TestProjectOvertimeMinutes_AddsUpcomingShiftsToPunchedTime(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourcePunches), repeatInterval("01-04 07:00", "17:00", 1, 4)...)
	record.Now = parseTime("01-05 06:00")
	setPairs(record, parseInterval("01-04 07:00", "01-04 18:30"))

	assert.Equal(t, 90, overtime.ProjectOvertimeMinutes(*record))
}
