package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var csvTimeParser = timeParser{dates: monthFirstParser}

var spellingsByMinute = map[int][]string{
	0:          {"00:00", "0000", "0", "12:00 AM", "Midnight"},
	60:         {"1:00", "100", "4.1666666666666664E-2"},
	7 * 60:     {"07:00", "7:00", "0700", "700", "7:00 AM", "7am", "7a", "7:00 a. m.", "07:00:00", "07.00", "7h00", "0700 hrs", "0.2916666666666667"},
	12 * 60:    {"12:00", "12 PM", "noon", "0.5"},
	19*60 + 30: {"19:30", "1930", "7:30 PM", "7:30\u202Fp.m.", "730p", "7:30:00 PM"},
	24 * 60:    {"24:00", "2400"},
}

var invalidTimes = []string{"", "7", "19", "7.5", "25:00", "24:01", "7:60", "13:00 AM", "0700-1900", "07:00Z", "07:00+02:00", "day"}

func TestParseTime_ReadsUsualSpellings(t *testing.T) {
	for expectedMinute, texts := range spellingsByMinute {
		for _, text := range texts {
			actual, err := csvTimeParser.parseTime(text)
			require.NoError(t, err, text)
			assert.Equal(t, cellTime{minute: expectedMinute}, actual, text)
		}
	}
}

func TestParseTime_RefusesOtherText(t *testing.T) {
	for _, text := range invalidTimes {
		_, err := csvTimeParser.parseTime(text)
		assert.ErrorContains(t, err, "unreadable_time", text)
	}
}

func TestParseTime_ReadsDateBeforeTime(t *testing.T) {
	for _, text := range []string{"2027-03-02 18:00", "2027-03-02T18:00:00", "3/2/2027 6:00 PM", "46448.75"} {
		actual, _ := csvTimeParser.parseTime(text)
		assert.Equal(t, cellTime{date: "2027-03-02", minute: 18 * 60}, actual, text)
	}
}

func TestParseTime_ReadsDayOffset(t *testing.T) {
	for _, text := range []string{"07:00 +2", "0700+2", "7:00 AM (+2 days)"} {
		actual, _ := csvTimeParser.parseTime(text)
		assert.Equal(t, cellTime{minute: 7 * 60, dayOffset: new(2)}, actual, text)
	}
}

func TestParseTime_ReadsWorkbookSerialOneAsEndOfDay(t *testing.T) {
	actual, _ := timeParser{isWorkbook: true}.parseTime("1")

	assert.Equal(t, minutesPerDay, actual.minute)
}

func TestParseTime_ReadsOneAsHourAmongBareHours(t *testing.T) {
	actual, _ := timeParser{isWorkbook: true, allowsBareHours: true}.parseTime("1")

	assert.Equal(t, minutesPerHour, actual.minute)
}

func TestHasBareHours_RequiresAfternoonHourWithoutMilitaryTimes(t *testing.T) {
	assert.True(t, hasBareHours([]string{"7", "19"}))
	assert.False(t, hasBareHours([]string{"7", "3"}))
	assert.False(t, hasBareHours([]string{"15", "815"}))
}

func FuzzParseTime(f *testing.F) {
	for _, texts := range spellingsByMinute {
		for _, text := range texts {
			f.Add(text, false)
		}
	}
	for _, text := range append(invalidTimes, "46448.75", "07:00 +2", "1.25") {
		f.Add(text, true)
	}
	f.Fuzz(func(t *testing.T, text string, isWorkbook bool) {
		actual, _ := timeParser{dates: monthFirstParser, isWorkbook: isWorkbook}.parseTime(text)
		require.GreaterOrEqual(t, actual.minute, 0)
		require.LessOrEqual(t, actual.minute, 2*minutesPerDay)
	})
}
