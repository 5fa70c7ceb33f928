// Package orgtime does calendar arithmetic in an organization's time zone.
package orgtime

import (
	"database/sql/driver"
	"fmt"
	"time"
)

// Dates and instants outside these years are refused.
const (
	minYear = 1900
	maxYear = 2199
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date as YYYY-MM-DD. Dates compare with < and ==.
type Date string

// ParseDate validates text as a Date.
func ParseDate(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return "", err
	}
	return Date(text), ValidateYear(midnight)
}

// ValidateYear fails for an instant outside the supported years.
func ValidateYear(instant time.Time) error {
	if year := instant.Year(); year < minYear || year > maxYear {
		return fmt.Errorf("year is %d, range is %d to %d", year, minYear, maxYear)
	}
	return nil
}

// DateOf returns the date of instant in location.
func DateOf(instant time.Time, location *time.Location) Date {
	return Date(instant.In(location).Format(time.DateOnly))
}

// UTCMidnight returns the start of the date in UTC, for formatting and arithmetic.
func (d Date) UTCMidnight() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d)) // A Date is validated when it is created.
	return midnight
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return DateOf(d.UTCMidnight().AddDate(0, 0, dayCount), time.UTC)
}

// DaysSince returns d minus other in days.
func (d Date) DaysSince(other Date) int {
	return int((d.UTCMidnight().Unix() - other.UTCMidnight().Unix()) / secondsPerDay)
}

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.UTCMidnight().Weekday() }

// Start returns the first instant of the date in location.
func (d Date) Start(location *time.Location) time.Time { return d.At(Midnight, location) }

// At returns the instant of a wall-clock time on the date.
func (d Date) At(timeOfDay TimeOfDay, location *time.Location) time.Time {
	return d.AtMinute(timeOfDay.Minutes(), location)
}

// AtMinute returns the instant that is minute wall-clock minutes after midnight; minute may exceed one day.
func (d Date) AtMinute(minute int, location *time.Location) time.Time {
	return resolveWallClock(d.UTCMidnight().Add(time.Duration(minute)*time.Minute), location)
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: source has type %T, expected time.Time", source)
	}
	*d = DateOf(midnight, time.UTC)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return string(d), nil }
