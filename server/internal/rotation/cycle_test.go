package rotation

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

var chicago = lo.Must(orgtime.LoadLocation("America/Chicago"))

type presetExpectation struct {
	ID                   string  `json:"id"`
	ExpectedHoursPerWeek float64 `json:"expectedHoursPerWeek"`
	IsContinuous         bool    `json:"isContinuous"`
}

func loadPresetExpectations(t *testing.T) []presetExpectation {
	t.Helper()
	var expectations []presetExpectation
	require.NoError(t, json.Unmarshal(presetsJSON, &expectations))
	require.Len(t, expectations, 15)
	return expectations
}

func buildPresetCycle(id string) api.RotationCycle {
	return lo.Must(lo.Find(getPresets(), func(preset preset) bool { return preset.ID == id })).toCycle("2027-01-08")
}

func listDates(shifts []crewShift) []orgtime.Date {
	return lo.Map(shifts, func(shift crewShift, _ int) orgtime.Date { return shift.date })
}

func TestPresets_AreValid(t *testing.T) {
	t.Parallel()
	for _, preset := range getPresets() {
		assert.NoError(t, validateCycle(buildPresetCycle(preset.ID)), preset.ID)
	}
}

func TestPresets_GiveEveryCrewExpectedHoursPerWeek(t *testing.T) {
	t.Parallel()
	for _, expected := range loadPresetExpectations(t) {
		cycle := buildPresetCycle(expected.ID)
		for _, crew := range cycle.Crews {
			assert.InDelta(t, expected.ExpectedHoursPerWeek, calculateHoursPerWeek(cycle, crew), 0.001, "%s crew %s", expected.ID, crew.Name)
		}
	}
}

func TestPresets_ContinuousOnesCoverBothDaylightSavingChanges(t *testing.T) {
	t.Parallel()
	year := orgtime.Period{StartDate: "2027-01-01", EndDate: "2027-12-31"}
	for _, expected := range loadPresetExpectations(t) {
		cycle := buildPresetCycle(expected.ID)
		var intervals []orgtime.Interval
		for _, crew := range cycle.Crews {
			for _, shift := range listCrewShifts(cycle, crew, orgtime.Period{StartDate: "2026-12-31", EndDate: year.EndDate}, chicago) {
				intervals = append(intervals, shift.interval)
			}
		}

		gaps := year.Interval(chicago).Subtract(intervals...)

		assert.Equal(t, expected.IsContinuous, len(gaps) == 0, expected.ID)
		assert.Equal(t, expected.IsContinuous, isContinuous(cycle), expected.ID)
	}
}

func TestPresets_StartWeeklyPatternOnMonday(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("4_10_weekday")

	shifts := listCrewShifts(cycle, cycle.Crews[0], orgtime.Period{StartDate: "2027-01-10", EndDate: "2027-01-16"}, chicago)

	assert.Equal(t, []orgtime.Date{"2027-01-11", "2027-01-12", "2027-01-13", "2027-01-14"}, listDates(shifts))
}

func TestListCrewShifts_RepeatsBeforeAnchorDate(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("24_48")

	shifts := listCrewShifts(cycle, cycle.Crews[1], orgtime.Period{StartDate: "2027-01-01", EndDate: "2027-01-10"}, chicago)

	assert.Equal(t, []orgtime.Date{"2027-01-03", "2027-01-06", "2027-01-09"}, listDates(shifts))
}

func TestListCrewShifts_KeepsWallClockTimesWhenDaylightSavingEnds(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("24_48")
	cycle.AnchorDate = "2027-10-24"

	hoursByCrew := lo.Map(cycle.Crews, func(crew api.Crew, _ int) int {
		shifts := listCrewShifts(cycle, crew, orgtime.Period{StartDate: "2027-10-24", EndDate: "2027-11-20"}, chicago)
		return lo.SumBy(shifts, func(shift crewShift) int { return shift.interval.Minutes() }) / 60
	})

	assert.Equal(t, []int{240, 217, 216}, hoursByCrew)
}

func TestListCrewShifts_AvoidsOverlapInSkippedHour(t *testing.T) {
	t.Parallel()
	cycle := api.RotationCycle{
		AnchorDate: "2027-03-13",
		ShiftTypes: []api.RotationShiftType{{Symbol: "N", StartTime: "18:30", EndTime: "02:30"}, {Symbol: "D", StartTime: "03:00", EndTime: "11:00"}},
		Crews:      []api.Crew{{Pattern: "NDO"}},
	}

	shifts := listCrewShifts(cycle, cycle.Crews[0], getFirstCycles(cycle, 1), chicago)

	assert.WithinDuration(t, shifts[0].interval.End, shifts[1].interval.Start, time.Duration(0))
}

func TestValidateCycle_RefusesInvalidCycle(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		override     func(*api.RotationCycle)
		expectedCode string
	}{
		"unknown symbol":      {func(cycle *api.RotationCycle) { cycle.Crews[1].Pattern = "WXO" }, "invalid_request"},
		"unequal lengths":     {func(cycle *api.RotationCycle) { cycle.Crews[1].Pattern = "WO" }, "invalid_request"},
		"offset out of range": {func(cycle *api.RotationCycle) { cycle.Crews[1].OffsetDays = 3 }, "invalid_request"},
		"duplicate crew id":   {func(cycle *api.RotationCycle) { cycle.Crews[1].ID = cycle.Crews[0].ID }, "invalid_request"},
		"duplicate symbol":    {func(cycle *api.RotationCycle) { cycle.ShiftTypes[1].Symbol = "W" }, "invalid_request"},
		"duplicate name":      {func(cycle *api.RotationCycle) { cycle.Crews[1].Name = "a" }, "duplicate_crew_name"},
		"blank name":          {func(cycle *api.RotationCycle) { cycle.Crews[1].Name = "" }, "blank_name"},
		"no working day":      {func(cycle *api.RotationCycle) { cycle.Crews[1].Pattern = "OKO" }, "empty_pattern"},
		"overlap":             {func(cycle *api.RotationCycle) { cycle.Crews[0].Pattern = "WDO" }, "pattern_overlap"},
		"overlap on repeat":   {func(cycle *api.RotationCycle) { cycle.Crews[0].Pattern = "DOW" }, "pattern_overlap"},
	}
	for name, testCase := range testCases {
		cycle := buildPresetCycle("24_48")
		cycle.ShiftTypes = append(cycle.ShiftTypes, api.RotationShiftType{Symbol: "D", StartTime: "06:00", EndTime: "14:00"})
		testCase.override(&cycle)

		err := validateCycle(cycle)

		assert.True(t, apperror.HasCode(err, testCase.expectedCode), "%s: %v", name, err)
	}
}

func buildUnassignedMemberships(unitCount, positionCount, membersPerPosition int) []model.CrewMembership {
	var memberships []model.CrewMembership
	for range unitCount {
		unitID := uuid.New()
		for range positionCount {
			positionID := uuid.New()
			for range membersPerPosition {
				memberships = append(memberships, model.CrewMembership{MemberID: uuid.New(), UnitID: unitID, PositionID: positionID})
			}
		}
	}
	return memberships
}

func listCrewNames(cycle api.RotationCycle, memberships []model.CrewMembership) []string {
	return lo.Map(memberships, func(membership model.CrewMembership, _ int) string {
		return lo.Must(findCrew(cycle, membership.CrewID)).Name
	})
}

func TestDistributeMemberships_GivesEachCrewEveryPositionOfEachUnit(t *testing.T) {
	t.Parallel()

	memberships := distributeMemberships(buildUnassignedMemberships(5, 4, 3), nil, buildPresetCycle("24_48").Crews)

	assert.Len(t, lo.UniqBy(memberships, func(membership model.CrewMembership) headCountKey {
		return headCountKey{membership.CrewID, membership.UnitID, membership.PositionID}
	}), 60)
}

func TestDistributeMemberships_BalancesRemainders(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("24_48")

	memberships := distributeMemberships(buildUnassignedMemberships(3, 2, 4), nil, cycle.Crews)

	assert.Equal(t, map[string]int{"A": 8, "B": 8, "C": 8}, lo.CountValues(listCrewNames(cycle, memberships)))
}

func TestDistributeMemberships_CountsExistingMembers(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("24_48")
	existing := []model.CrewMembership{{CrewID: cycle.Crews[0].ID}}

	memberships := distributeMemberships(buildUnassignedMemberships(1, 1, 2), existing, cycle.Crews)

	assert.Equal(t, []string{"B", "C"}, listCrewNames(cycle, memberships))
}

func TestDistributeMemberships_PrefersCrewsOnDifferentDays(t *testing.T) {
	t.Parallel()
	cycle := buildPresetCycle("24_48_kelly_7")

	memberships := distributeMemberships(buildUnassignedMemberships(1, 1, 3), nil, cycle.Crews)

	assert.Equal(t, []string{"A1", "B1", "C1"}, listCrewNames(cycle, memberships))
}
