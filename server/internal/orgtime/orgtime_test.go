package orgtime_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/orgtime"
)

var chicago = lo.Must(orgtime.LoadLocation("America/Chicago"))

func buildInterval(startTime, endTime orgtime.TimeOfDay) orgtime.Interval {
	return orgtime.NewLocalInterval("2027-07-02", startTime, endTime, chicago)
}

func TestNewLocalInterval_MeasuresElapsedTimeAcrossDaylightSaving(t *testing.T) {
	for date, expectedMinutes := range map[orgtime.Date]int{"2027-03-13": 1380, "2027-11-06": 1500} {
		assert.Equal(t, expectedMinutes, orgtime.NewLocalInterval(date, "07:00", "07:00", chicago).Minutes(), date)
	}
}

func TestNewLocalInterval_EndsNextDayWhenEndTimeIsEarlier(t *testing.T) {
	interval := buildInterval("19:00", "09:00")

	assert.Equal(t, 840, interval.Minutes())
	assert.EqualValues(t, "2027-07-03", orgtime.DateOf(interval.End, chicago))
}

func TestDateAt_ResolvesRepeatedTimeToFirstOccurrence(t *testing.T) {
	auckland := lo.Must(orgtime.LoadLocation("Pacific/Auckland"))

	assert.Equal(t, "2027-11-07T06:30:00Z", orgtime.Date("2027-11-07").At("01:30", chicago).Format(time.RFC3339))
	assert.Equal(t, "2027-04-03T13:30:00Z", orgtime.Date("2027-04-04").At("02:30", auckland).Format(time.RFC3339))
}

func TestDateAt_MovesNonexistentTimeForward(t *testing.T) {
	assert.EqualValues(t, "03:30", orgtime.TimeOfDayOf(orgtime.Date("2027-03-14").At("02:30", chicago), chicago))
}

func TestAddWallClock_KeepsTimeOfDayAcrossDaylightSaving(t *testing.T) {
	nextWeek := orgtime.AddWallClock(orgtime.Date("2027-11-01").At("07:00", chicago), 7*24*time.Hour, chicago)

	assert.Equal(t, "2027-11-08T13:00:00Z", nextWeek.Format(time.RFC3339))
}

func TestOverlaps_IsFalseForAdjacentIntervals(t *testing.T) {
	assert.False(t, buildInterval("07:00", "19:00").Overlaps(buildInterval("19:00", "07:00")))
}

func TestSubtract_ReturnsUncoveredParts(t *testing.T) {
	parts := buildInterval("07:00", "19:00").Subtract(buildInterval("12:00", "13:00"), buildInterval("06:00", "08:00"))

	assert.Equal(t, []orgtime.Interval{buildInterval("08:00", "12:00"), buildInterval("13:00", "19:00")}, parts)
}

func TestFindPeriod_RepeatsBeforeAnchorDate(t *testing.T) {
	expectedPeriod := orgtime.Period{StartDate: "2026-12-20", EndDate: "2027-01-02"}

	assert.Equal(t, expectedPeriod, orgtime.FindPeriod("2027-01-03", 14, "2027-01-02"))
}

func TestParseDate_RejectsInvalidDates(t *testing.T) {
	for _, text := range []string{"2027-02-30", "2027-2-3", "0001-01-01", ""} {
		_, err := orgtime.ParseDate(text)
		assert.Error(t, err, text)
	}
}
