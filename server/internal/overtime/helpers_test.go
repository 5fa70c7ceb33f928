package overtime_test

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
)

var chicago = lo.Must(orgtime.LoadLocation("America/Chicago"))

// parseTime returns the instant of a local time in 2027, such as "02-01 07:00".
func parseTime(localTime string) time.Time {
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", "2027-"+localTime, chicago)).UTC()
}

func parseInterval(start, end string) orgtime.Interval {
	return orgtime.Interval{Start: parseTime(start), End: parseTime(end)}
}

// repeatInterval returns count intervals that start on the wall clock every stepDays from firstStart.
func repeatInterval(firstStart string, endTime orgtime.TimeOfDay, stepDays, count int) []orgtime.Interval {
	start := parseTime(firstStart)
	return lo.Times(count, func(index int) orgtime.Interval {
		return orgtime.NewLocalInterval(orgtime.DateOf(start, chicago).AddDays(index*stepDays), orgtime.TimeOfDayOf(start, chicago), endTime, chicago)
	})
}

func buildRule(kind api.PayRuleKind, dayCount int, start string, source api.HoursSource) *model.PayRule {
	return &model.PayRule{
		Kind:                kind,
		WorkPeriodDays:      dayCount,
		WorkPeriodStart:     orgtime.DateOf(parseTime(start), chicago),
		WorkPeriodStartTime: orgtime.TimeOfDayOf(parseTime(start), chicago),
		HoursSource:         source,
	}
}

func buildWeeklyRule(source api.HoursSource) *model.PayRule {
	return buildRule(api.PayRuleKindWeekly, 7, "01-03 00:00", source)
}

// buildRecord returns, as of the end of the year, the record of a member who has a shift in each of shiftTimes.
func buildRecord(rule *model.PayRule, shiftTimes ...orgtime.Interval) *overtime.Record {
	record := &overtime.Record{MemberID: uuid.New(), Location: chicago, Now: parseTime("12-31 00:00"), Rules: overtime.RuleHistory{{Rule: rule}}}
	for _, interval := range shiftTimes {
		record.Shifts = append(record.Shifts, model.NewShift(uuid.New(), uuid.New(), interval).WithAssignee(record.MemberID, api.AssignmentKindScheduled))
	}
	return record
}

func setPairs(record *overtime.Record, intervals ...orgtime.Interval) {
	record.SetPunches(lo.FlatMap(intervals, func(interval orgtime.Interval, _ int) []model.Punch {
		return []model.Punch{{Kind: api.PunchKindIn, DeviceTime: interval.Start}, {Kind: api.PunchKindOut, DeviceTime: interval.End}}
	}), 10*time.Minute)
}

func listSegments(record *overtime.Record) []overtime.Segment {
	return lo.FlatMap(overtime.CalculateOvertime(*record), func(workPeriod overtime.WorkPeriod, _ int) []overtime.Segment { return workPeriod.Segments })
}

type hours struct{ credited, overtime float64 }

func sumSegments(segments []overtime.Segment) hours {
	return hours{
		credited: float64(lo.SumBy(segments, func(segment overtime.Segment) int { return segment.RegularMinutes + segment.OvertimeMinutes })) / 60,
		overtime: float64(lo.SumBy(segments, func(segment overtime.Segment) int { return segment.OvertimeMinutes })) / 60,
	}
}

func calculateHours(record *overtime.Record) hours { return sumSegments(listSegments(record)) }

func calculateHoursByWorkPeriod(record *overtime.Record) []hours {
	return lo.Map(overtime.CalculateOvertime(*record), func(workPeriod overtime.WorkPeriod, _ int) hours { return sumSegments(workPeriod.Segments) })
}
