package overtime_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
	"turnout/server/test/rapidflags"
)

func TestMain(m *testing.M) {
	rapidflags.SetDefaults(100)
	m.Run()
}

func drawRule(t *rapid.T) *model.PayRule {
	dayCounts := map[api.PayRuleKind]int{api.PayRuleKindWeekly: 7, api.PayRuleKindHospital: 14, api.PayRuleKindExempt: 7}
	kind := rapid.SampledFrom([]api.PayRuleKind{"hospital", "weekly", "fire", "law_enforcement", "exempt"}).Draw(t, "kind")
	return buildRule(
		kind,
		lo.ValueOr(dayCounts, kind, rapid.IntRange(7, 28).Draw(t, "dayCount")),
		rapid.SampledFrom([]string{"01-03 00:00", "06-09 07:00", "02-01 01:30", "12-20 02:30", "10-24 23:00"}).Draw(t, "start"),
		rapid.SampledFrom([]api.HoursSource{api.HoursSourcePunches, api.HoursSourceSchedule}).Draw(t, "source"))
}

// drawIntervals returns intervals in time order that do not overlap.
func drawIntervals(t *rapid.T, start time.Time) []orgtime.Interval {
	drawDuration := func() time.Duration { return time.Duration(rapid.IntRange(1, 20).Draw(t, "steps")) * 131 * time.Minute }
	return lo.Times(rapid.IntRange(8, 24).Draw(t, "count"), func(int) orgtime.Interval {
		interval := orgtime.Interval{Start: start, End: start.Add(drawDuration())}
		start = interval.End.Add(lo.Ternary(rapid.Bool().Draw(t, "isBackToBack"), 0, drawDuration()))
		return interval
	})
}

// drawStart returns an instant a few days before daylight saving time starts or ends.
func drawStart(t *rapid.T) time.Time {
	return parseTime(rapid.SampledFrom([]string{"03-09 05:00", "11-02 05:00"}).Draw(t, "firstStart"))
}

// countMinuteByMinute is an independent calculation that visits each minute of intervals once.
func countMinuteByMinute(rule model.PayRule, intervals []orgtime.Interval) hours {
	threshold := overtime.GetThreshold(rule)
	var workPeriod, workday orgtime.Interval
	var creditedCount, overtimeCount, periodCount, dayCount int
	for _, interval := range orgtime.MergeIntervals(intervals) {
		for minute := interval.Start; minute.Before(interval.End); minute = minute.Add(time.Minute) {
			if !workPeriod.Contains(minute) {
				workPeriod, periodCount = rule.FindWorkPeriod(minute, chicago), 0
			}
			if !workday.Contains(minute) {
				workday, dayCount = rule.FindWorkday(minute, chicago), 0
			}
			creditedCount, dayCount = creditedCount+1, dayCount+1
			if threshold.DailyMinutes > 0 && dayCount > threshold.DailyMinutes {
				overtimeCount++
			} else if periodCount++; threshold.Minutes > 0 && periodCount > threshold.Minutes {
				overtimeCount++
			}
		}
	}
	return hours{float64(creditedCount) / 60, float64(overtimeCount) / 60}
}

func TestCalculateOvertime_RegularPlusOvertimeEqualsCreditedMinutes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rule, start := drawRule(t), drawStart(t)
		shiftTimes, pairTimes := drawIntervals(t, start), drawIntervals(t, start.Add(7*time.Minute))
		record := buildRecord(rule, shiftTimes...)
		setPairs(record, pairTimes...)

		creditedTimes := append(lo.Ternary(rule.HoursSource == api.HoursSourceSchedule, shiftTimes, nil), pairTimes...)
		require.Equal(t, countMinuteByMinute(*rule, creditedTimes), calculateHours(record))
	})
}
