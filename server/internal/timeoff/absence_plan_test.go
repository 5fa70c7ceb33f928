package timeoff

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

func buildAbsenceTerms(missedShift model.Shift) absenceTerms {
	return absenceTerms{missedShift, missedShift.Interval(), api.PtoUnitHours}
}

func TestPlanAbsence_IgnoresLateClockInWithinGracePeriod(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-11 19:00"))
	s.workedIntervals = []orgtime.Interval{parseInterval("01-11 07:10", "01-11 11:20")}

	plan, err := s.planAbsence(buildAbsenceTerms(s.shifts[0]))

	require.NoError(t, err)
	assert.Equal(t, []string{"01-11 11:20 to 01-11 19:00"}, listOpenedParts(s, plan))
	assert.Equal(t, "7.667", plan.totalAmount.String())
}

func TestPlanAbsence_RefusesShiftThatWasWorked(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-11 19:00"))
	s.workedIntervals = []orgtime.Interval{parseInterval("01-11 06:55", "01-11 18:58")}

	_, err := s.planAbsence(buildAbsenceTerms(s.shifts[0]))

	assert.True(t, apperror.HasCode(err, "absence_already_worked"), "err=%v", err)
}

func TestPlanAbsence_KeepsOtherShiftOfSameDate(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-11 11:00"), buildShift("01-11 19:00", "01-11 23:00"))

	plan, err := s.planAbsence(buildAbsenceTerms(s.shifts[0]))

	require.NoError(t, err)
	assert.Equal(t, []string{"01-11 07:00 to 01-11 11:00"}, listOpenedParts(s, plan))
}

func TestPlanAbsence_ChargesOneDayPer24HoursForTypeCountedInDays(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-13 07:00"))
	terms := buildAbsenceTerms(s.shifts[0])
	terms.unit = api.PtoUnitDays

	plan, err := s.planAbsence(terms)

	require.NoError(t, err)
	assert.Equal(t, "2", plan.totalAmount.String())
	assert.Equal(t, "24", plan.hoursPerDay.String())
}

func TestPlanAbsence_DoesNotCoverCreditedShiftOfSameDate(t *testing.T) {
	t.Parallel()
	s := buildSchedule(buildShift("01-11 07:00", "01-11 11:00"))
	s.creditedShifts = []model.Shift{buildShift("01-11 19:00", "01-11 23:00")}

	plan, err := s.planAbsence(buildAbsenceTerms(s.shifts[0]))

	require.NoError(t, err)
	assert.NoError(t, s.requireNoConflicts(plan.days))
}
