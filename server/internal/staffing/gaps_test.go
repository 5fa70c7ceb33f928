package staffing_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/staffing"
	"turnout/server/test/rapidflags"
)

var chicago = lo.Must(orgtime.LoadLocation("America/Chicago"))

// The hours that daylight saving repeats or skips are left out, because a wall-clock comparison cannot place them.
var timeOfDayGenerator = rapid.Custom(func(t *rapid.T) orgtime.TimeOfDay {
	hour := rapid.IntRange(3, 24).Draw(t, "hour") % 24
	return orgtime.TimeOfDay(fmt.Sprintf("%02d:%02d", hour, rapid.SampledFrom([]int{0, 1, 30}).Draw(t, "minute")))
})

var requirementGenerator = rapid.Custom(func(t *rapid.T) model.StaffingRequirement {
	return model.StaffingRequirement{
		Weekdays:  rapid.SliceOfNDistinct(rapid.Int32Range(0, 6), 3, 7, rapid.ID).Draw(t, "weekdays"),
		StartTime: timeOfDayGenerator.Draw(t, "startTime"),
		EndTime:   timeOfDayGenerator.Draw(t, "endTime"),
		MinCount:  rapid.IntRange(1, 4).Draw(t, "minCount"),
	}
})

func buildShiftGenerator(interval orgtime.Interval) *rapid.Generator[model.Shift] {
	statuses := []api.ShiftStatus{api.ShiftStatusPublished, api.ShiftStatusOpen, api.ShiftStatusDraft, api.ShiftStatusCancelled}
	return rapid.Custom(func(t *rapid.T) model.Shift {
		start := interval.Start.Add(time.Duration(rapid.IntRange(-1440, interval.Minutes()).Draw(t, "startMinute")) * time.Minute)
		end := start.Add(time.Duration(rapid.IntRange(1, 2880).Draw(t, "minutes")) * time.Minute)
		return model.Shift{ID: uuid.New(), StartAt: start, EndAt: end, Status: rapid.SampledFrom(statuses).Draw(t, "status")}
	})
}

func countMissingAt(instant time.Time, requirements []model.StaffingRequirement, shifts []model.Shift) int {
	weekday, timeOfDay := int32(instant.In(chicago).Weekday()), orgtime.TimeOfDayOf(instant, chicago)
	requiredCount := 0
	for _, requirement := range requirements {
		isOvernight := requirement.EndTime <= requirement.StartTime
		startedToday := slices.Contains(requirement.Weekdays, weekday) && timeOfDay >= requirement.StartTime && (isOvernight || timeOfDay < requirement.EndTime)
		startedYesterday := slices.Contains(requirement.Weekdays, (weekday+6)%7) && isOvernight && timeOfDay < requirement.EndTime
		if startedToday || startedYesterday {
			requiredCount = max(requiredCount, requirement.MinCount)
		}
	}
	staffedCount := lo.CountBy(shifts, func(shift model.Shift) bool {
		return shift.Status == api.ShiftStatusPublished && shift.Interval().Contains(instant)
	})
	return max(requiredCount-staffedCount, 0)
}

func TestMain(m *testing.M) {
	rapidflags.SetDefaults(100)
	m.Run()
}

func TestFindGaps_AgreesWithMinuteByMinuteCount(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		startDate := rapid.SampledFrom([]orgtime.Date{"2027-01-11", "2027-03-13", "2027-11-06"}).Draw(t, "startDate")
		interval := orgtime.Period{StartDate: startDate, EndDate: startDate.AddDays(1)}.Interval(chicago)
		requirements := rapid.SliceOfN(requirementGenerator, 1, 3).Draw(t, "requirements")
		shifts := rapid.SliceOfN(buildShiftGenerator(interval), 0, 10).Draw(t, "shifts")

		gaps := staffing.FindGaps(staffing.ExpandRequirements(requirements, interval, chicago)[staffing.UnitPosition{}], shifts, interval)

		for instant := interval.Start; instant.Before(interval.End); instant = instant.Add(time.Minute) {
			actualCount := lo.SumBy(gaps, func(gap staffing.Gap) int { return lo.Ternary(gap.Interval.Contains(instant), gap.MissingCount, 0) })
			require.Equal(t, countMissingAt(instant, requirements, shifts), actualCount, instant)
		}
	})
}
