package orgtime

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/apperror"
)

// Interval is the half-open range [Start, End).
type Interval struct {
	Start time.Time
	End   time.Time
}

// NewInterval truncates start and end to the precision that PostgreSQL stores, so that checks see the stored values.
func NewInterval(start, end time.Time) Interval {
	return Interval{Start: start.UTC().Truncate(time.Microsecond), End: end.UTC().Truncate(time.Microsecond)}
}

// NewLocalInterval returns the interval from startTime on date to endTime.
// An endTime at or before startTime is on the next day.
func NewLocalInterval(date Date, startTime, endTime TimeOfDay, location *time.Location) Interval {
	endDate := date
	if endTime <= startTime {
		endDate = date.AddDays(1)
	}
	return Interval{Start: date.At(startTime, location), End: endDate.At(endTime, location)}
}

// NewQueryRange validates the from and to parameters of a request.
func NewQueryRange(from, to time.Time, maxDays int) (Interval, error) {
	queryRange := NewInterval(from, to)
	if queryRange.IsEmpty() {
		return Interval{}, apperror.Invalid("invalid_range", "to=%s is not after from=%s", to, from)
	}
	// The extra hour admits a range of maxDays that contains the end of daylight saving time.
	if queryRange.Duration() > time.Duration(maxDays*24+1)*time.Hour {
		return Interval{}, apperror.Invalid("range_too_long", "range from=%s to=%s exceeds %d days", from, to, maxDays).
			WithParams(apperror.Params{"maxDays": maxDays})
	}
	return queryRange, nil
}

// IsEmpty reports whether the interval contains no instant.
func (i Interval) IsEmpty() bool { return !i.End.After(i.Start) }

// Equal reports whether both intervals have the same bounds.
func (i Interval) Equal(other Interval) bool {
	return i.Start.Equal(other.Start) && i.End.Equal(other.End)
}

// Duration returns the elapsed time.
func (i Interval) Duration() time.Duration { return max(i.End.Sub(i.Start), 0) }

// Minutes returns the elapsed whole minutes.
func (i Interval) Minutes() int { return int(i.Duration() / time.Minute) }

// WallClockDuration returns the length on a wall clock, which a daylight-saving change does not alter.
func (i Interval) WallClockDuration(location *time.Location) time.Duration {
	return readWallClock(i.End, location).Sub(readWallClock(i.Start, location))
}

// Contains reports whether instant is in the interval.
func (i Interval) Contains(instant time.Time) bool {
	return !instant.Before(i.Start) && instant.Before(i.End)
}

// Overlaps reports whether the intervals share an instant.
func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// Intersect returns the shared part, which is empty when there is none.
func (i Interval) Intersect(other Interval) Interval {
	return Interval{Start: lo.Latest(i.Start, other.Start), End: lo.Earliest(i.End, other.End)}
}

// Expand returns the interval with margin added on both sides.
func (i Interval) Expand(margin time.Duration) Interval {
	return Interval{Start: i.Start.Add(-margin), End: i.End.Add(margin)}
}

// Subtract returns the parts of the interval that none of others covers, in time order.
func (i Interval) Subtract(others ...Interval) []Interval {
	var parts []Interval
	remainder := i
	for _, other := range MergeIntervals(others) {
		if !remainder.Overlaps(other) {
			continue
		}
		parts = append(parts, Interval{Start: remainder.Start, End: other.Start})
		remainder.Start = other.End
	}
	return slices.DeleteFunc(append(parts, remainder), Interval.IsEmpty)
}

// MergeIntervals joins the intervals that overlap or touch, and returns the result in time order.
func MergeIntervals(intervals []Interval) []Interval {
	sorted := slices.SortedFunc(slices.Values(intervals), func(a, b Interval) int { return a.Start.Compare(b.Start) })
	var merged []Interval
	for _, interval := range slices.DeleteFunc(sorted, Interval.IsEmpty) {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && !interval.Start.After(merged[lastIndex].End) {
			merged[lastIndex].End = lo.Latest(merged[lastIndex].End, interval.End)
		} else {
			merged = append(merged, interval)
		}
	}
	return merged
}

// GetBounds returns the shortest interval that contains all of intervals.
func GetBounds(intervals []Interval) Interval {
	bounds := lo.FirstOrEmpty(intervals)
	for _, interval := range intervals {
		bounds = Interval{Start: lo.Earliest(bounds.Start, interval.Start), End: lo.Latest(bounds.End, interval.End)}
	}
	return bounds
}
