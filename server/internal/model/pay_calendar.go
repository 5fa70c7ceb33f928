package model

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/orgtime"
)

// PayCalendar is the settings that cut time into pay periods.
type PayCalendar struct {
	TimeZone   string       `json:"timeZone"`
	AnchorDate orgtime.Date `json:"anchorDate"`
	DayCount   int          `json:"dayCount"`
}

// ClosedPayCalendar is the calendar of the dates up to the end of the last period that was approved under it.
type ClosedPayCalendar struct {
	PayCalendar
	EndDate orgtime.Date `json:"endDate"`
	EndAt   time.Time    `json:"endAt"`
}

// TimecardPeriod is a pay period as timecards and exports use it. Each date and each instant is in exactly one.
type TimecardPeriod struct {
	orgtime.Period
	Interval orgtime.Interval
	Location *time.Location
}

// GetDate returns the date of an instant of the period. It differs from the local date only at the start
// of the first period after a change of time zone.
func (p TimecardPeriod) GetDate(instant time.Time) orgtime.Date {
	return max(orgtime.DateOf(instant, p.Location), p.StartDate)
}

func (o Organization) getPayCalendar() PayCalendar {
	return PayCalendar{TimeZone: o.TimeZone, AnchorDate: o.PayPeriodStart, DayCount: o.PayPeriodDays}
}

// FindTimecardPeriod returns the period that contains date. Unlike FindPayPeriod, it applies the current
// settings only after the last period that has an approved timecard.
func (o Organization) FindTimecardPeriod(date orgtime.Date) TimecardPeriod {
	calendar := o.getPayCalendar()
	var previous *ClosedPayCalendar
	for _, closed := range o.ClosedPayCalendars {
		if date <= closed.EndDate {
			calendar = closed.PayCalendar
			break
		}
		previous = &closed
	}

	location := lo.Must(orgtime.LoadLocation(calendar.TimeZone))
	period := orgtime.FindPeriod(calendar.AnchorDate, calendar.DayCount, date)
	interval := period.Interval(location)
	if previous != nil {
		firstDate := previous.EndDate.AddDays(1)
		interval = orgtime.Interval{Start: lo.Latest(interval.Start, previous.EndAt), End: lo.Latest(interval.End, previous.EndAt)}
		if period.StartDate <= firstDate {
			period.StartDate, interval.Start = firstDate, previous.EndAt
		}
	}
	return TimecardPeriod{Period: period, Interval: interval, Location: location}
}

// WithClosedPeriod returns a copy in which period, and every period before it, no longer follows the settings.
func (o Organization) WithClosedPeriod(period TimecardPeriod) Organization {
	calendars := o.ClosedPayCalendars
	last := lo.LastOrEmpty(calendars)
	if period.EndDate <= last.EndDate {
		return o
	}
	if last.PayCalendar == o.getPayCalendar() {
		calendars = calendars[:len(calendars)-1]
	}
	o.ClosedPayCalendars = append(slices.Clone(calendars), ClosedPayCalendar{o.getPayCalendar(), period.EndDate, period.Interval.End})
	return o
}
