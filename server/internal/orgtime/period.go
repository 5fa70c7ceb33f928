package orgtime

import "time"

// Period is a run of dates that includes both StartDate and EndDate.
type Period struct {
	StartDate Date
	EndDate   Date
}

// FindPeriod returns the period that contains date, among the periods of dayCount days that repeat
// before and after anchorDate.
func FindPeriod(anchorDate Date, dayCount int, date Date) Period {
	startDate := date.AddDays(-GetCycleIndex(anchorDate, dayCount, date))
	return Period{StartDate: startDate, EndDate: startDate.AddDays(dayCount - 1)}
}

// GetCycleIndex returns the non-negative index of date in a cycle of cycleDays that starts on anchorDate.
func GetCycleIndex(anchorDate Date, cycleDays int, date Date) int {
	return (date.DaysSince(anchorDate)%cycleDays + cycleDays) % cycleDays
}

// DayCount returns the number of dates.
func (p Period) DayCount() int { return max(p.EndDate.DaysSince(p.StartDate)+1, 0) }

// Contains reports whether date is in the period.
func (p Period) Contains(date Date) bool { return p.StartDate <= date && date <= p.EndDate }

// Dates returns every date in order.
func (p Period) Dates() []Date {
	start := p.StartDate.UTCMidnight()
	dates := make([]Date, p.DayCount())
	for index := range dates {
		dates[index] = DateOf(start.AddDate(0, 0, index), time.UTC)
	}
	return dates
}

// Interval returns the instants of the period in location.
func (p Period) Interval(location *time.Location) Interval {
	return Interval{Start: p.StartDate.Start(location), End: p.EndDate.AddDays(1).Start(location)}
}
