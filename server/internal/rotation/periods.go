package rotation

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// clipPeriod returns the dates of period that are in membership. The result can be empty.
func clipPeriod(membership model.CrewMembership, period orgtime.Period) orgtime.Period {
	return orgtime.Period{
		StartDate: max(period.StartDate, membership.StartDate),
		EndDate:   min(period.EndDate, lo.FromPtrOr(membership.EndDate, period.EndDate)),
	}
}

// mergePeriods returns the dates of periods that are in membership, as sorted and disjoint periods.
func mergePeriods(membership model.CrewMembership, periods []orgtime.Period) []orgtime.Period {
	return toPeriods(orgtime.MergeIntervals(lo.Map(periods, func(period orgtime.Period, _ int) orgtime.Interval {
		return clipPeriod(membership, period).Interval(time.UTC)
	})))
}

func subtractPeriod(periods []orgtime.Period, removed orgtime.Period) []orgtime.Period {
	return lo.FlatMap(periods, func(period orgtime.Period, _ int) []orgtime.Period {
		return toPeriods(period.Interval(time.UTC).Subtract(removed.Interval(time.UTC)))
	})
}

// toPeriods is the inverse of Period.Interval in UTC.
func toPeriods(intervals []orgtime.Interval) []orgtime.Period {
	return lo.Map(intervals, func(interval orgtime.Interval, _ int) orgtime.Period {
		return orgtime.Period{StartDate: orgtime.DateOf(interval.Start, time.UTC), EndDate: orgtime.DateOf(interval.End, time.UTC).AddDays(-1)}
	})
}

func isGenerated(membership model.CrewMembership, date orgtime.Date) bool {
	return slices.ContainsFunc(membership.GeneratedPeriods, func(period orgtime.Period) bool { return period.Contains(date) })
}

// getLastGeneratedDate returns the empty Date, which sorts first, when membership has generated nothing.
func getLastGeneratedDate(membership model.CrewMembership) orgtime.Date {
	return lo.LastOrEmpty(membership.GeneratedPeriods).EndDate
}

// endMembership returns membership without its dates after lastDate.
func endMembership(membership model.CrewMembership, lastDate orgtime.Date) model.CrewMembership {
	membership.EndDate = new(max(lastDate, membership.StartDate.AddDays(-1)))
	membership.GeneratedPeriods = mergePeriods(membership, membership.GeneratedPeriods)
	return membership
}
