package orgtime

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone files.
)

const timeOfDayLayout = "15:04"

// TimeOfDay is a wall-clock time as HH:MM. Times compare with < and ==.
type TimeOfDay string

// Midnight is the start of a day.
const Midnight TimeOfDay = "00:00"

// TimeOfDayOf returns the wall-clock time of instant in location.
func TimeOfDayOf(instant time.Time, location *time.Location) TimeOfDay {
	return TimeOfDay(instant.In(location).Format(timeOfDayLayout))
}

// Minutes returns the minutes since midnight.
func (t TimeOfDay) Minutes() int {
	parsed, _ := time.Parse(timeOfDayLayout, string(t)) // A TimeOfDay is validated when it is created.
	return parsed.Hour()*60 + parsed.Minute()
}

var locationsByName sync.Map

// zoneNamePattern excludes the other paths that time.LoadLocation opens, such as "localtime" and "America//Chicago".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// LoadLocation returns the IANA time zone with the given name, parsing each zone once.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	if !zoneNamePattern.MatchString(name) || name == "Local" {
		return nil, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}

// AddWallClock advances the wall-clock reading of instant by duration.
func AddWallClock(instant time.Time, duration time.Duration, location *time.Location) time.Time {
	if duration == 0 {
		return instant // Resolving again would move the second occurrence of a repeated hour to the first.
	}
	return resolveWallClock(readWallClock(instant, location).Add(duration), location)
}

// readWallClock returns the wall-clock reading of instant, encoded as a UTC time.
func readWallClock(instant time.Time, location *time.Location) time.Time {
	return instant.UTC().Add(getOffset(instant, location))
}

// resolveWallClock is the inverse of readWallClock. A reading that occurs twice resolves to its first
// occurrence, and one that does not exist moves forward by the gap. time.Date guarantees neither.
func resolveWallClock(reading time.Time, location *time.Location) time.Time {
	withEarlierOffset := reading.Add(-getOffset(reading.AddDate(0, 0, -1), location))
	withLaterOffset := reading.Add(-getOffset(reading.AddDate(0, 0, 1), location))
	if !readWallClock(withEarlierOffset, location).Equal(reading) && readWallClock(withLaterOffset, location).Equal(reading) {
		return withLaterOffset
	}
	return withEarlierOffset
}

func getOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
