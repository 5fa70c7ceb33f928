package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// buildClosedOrganization returns a Chicago organization whose period from 01-03 to 01-16 is closed.
func buildClosedOrganization() model.Organization {
	organization := model.Organization{TimeZone: "America/Chicago", PayPeriodStart: "2027-01-03", PayPeriodDays: 14}
	return organization.WithClosedPeriod(organization.FindTimecardPeriod("2027-01-10"))
}

func TestFindTimecardPeriod_KeepsClosedPeriodAfterChangeOfSettings(t *testing.T) {
	organization := buildClosedOrganization()
	expectedPeriod := organization.FindTimecardPeriod("2027-01-16")

	organization.TimeZone, organization.PayPeriodStart, organization.PayPeriodDays = "Asia/Tokyo", "2027-01-13", 7

	assert.Equal(t, expectedPeriod, organization.FindTimecardPeriod("2027-01-16"))
}

func TestFindTimecardPeriod_ShortensFirstPeriodOfNewSettings(t *testing.T) {
	organization := buildClosedOrganization()

	organization.PayPeriodStart = "2027-01-10"

	assert.Equal(t, orgtime.Period{StartDate: "2027-01-17", EndDate: "2027-01-23"}, organization.FindTimecardPeriod("2027-01-20").Period)
}

func TestFindTimecardPeriod_LeavesNoGapOrOverlapThroughChangesOfSettings(t *testing.T) {
	organization := buildClosedOrganization()
	previous := organization.FindTimecardPeriod("2027-01-16")

	for _, calendar := range []model.PayCalendar{
		{TimeZone: "Pacific/Pago_Pago", DayCount: 9}, {TimeZone: "Pacific/Kiritimati", DayCount: 1}, {TimeZone: "America/Chicago", DayCount: 14},
	} {
		organization.TimeZone, organization.PayPeriodDays = calendar.TimeZone, calendar.DayCount
		for range 3 {
			period := organization.FindTimecardPeriod(previous.EndDate.AddDays(1))
			assert.Equal(t, previous.EndDate.AddDays(1), period.StartDate)
			assert.Equal(t, previous.Interval.End, period.Interval.Start)
			organization, previous = organization.WithClosedPeriod(period), period
		}
	}
	assert.Len(t, organization.ClosedPayCalendars, 4)
}
