package importer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

var monthFirstParser = dateParser{order: api.ImportDateOrderMonthFirst, epoch: epoch1900, currentYear: 2027}

var spellingsOfMarch2 = []string{
	"2027-03-02", "2027/3/2", "2027.03.02", "20270302", "3/2/2027", "03-02-27", "2 Mar 2027", "02-MAR-27", "02MAR2027",
	"March 2nd, 2027", "Mar. 2, 2027", "Tuesday, March 2, 2027", "Tue 3/2/27", "3/2/2027 (Tue)", "2027-Mar-02",
	"2 de marzo de 2027", "mar, 2 mar 2027", "46448", "46448.75", "2027-03-02 00:00:00", "2027-03-02T07:00:00", "3/2/2027 7:00 AM",
}

var invalidDates = []string{"", "soon", "3/2", "2027", "2/30/2027", "13/2/2027", "3/2/7", "1/1/1800", "3/2/2027 - 3/4/2027", "#REF!", "2027-03-02T23:00:00Z"}

func TestParseDate_ReadsUsualSpellings(t *testing.T) {
	for _, text := range spellingsOfMarch2 {
		date, _ := monthFirstParser.parseDate(text)
		assert.Equal(t, orgtime.Date("2027-03-02"), date, text)
	}
}

func TestParseDate_RefusesOtherText(t *testing.T) {
	for _, text := range invalidDates {
		_, err := monthFirstParser.parseDate(text)
		assert.ErrorContains(t, err, "unreadable_date", text)
	}
}

func TestParseDate_FollowsDayFirstOrder(t *testing.T) {
	date, _ := monthFirstParser.withOrder(api.ImportDateOrderDayFirst).parseDate("02.03.2027")

	assert.Equal(t, orgtime.Date("2027-03-02"), date)
}

func TestParseDate_PutsDistantTwoDigitYearInPast(t *testing.T) {
	date, _ := monthFirstParser.parseDate("6/1/68")

	assert.Equal(t, orgtime.Date("1968-06-01"), date)
}

func TestParseDate_CountsFrom1904Epoch(t *testing.T) {
	date, _ := dateParser{epoch: epoch1904}.parseDate("44986")

	assert.Equal(t, orgtime.Date("2027-03-02"), date)
}

func FuzzParseDate(f *testing.F) {
	for _, text := range append(spellingsOfMarch2, invalidDates...) {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		date, err := monthFirstParser.parseDate(text)
		if err != nil {
			require.Empty(t, date)
			return
		}
		reparsedDate, _ := monthFirstParser.withOrder(api.ImportDateOrderDayFirst).parseDate(string(date))
		require.Equal(t, date, reparsedDate)
	})
}
