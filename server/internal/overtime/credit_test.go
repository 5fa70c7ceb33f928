package overtime_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/overtime"
)

// coverShift gives one of owner's shifts to substitute.
func coverShift(owner, substitute *overtime.Record, shiftIndex int, creditRule api.CreditRule) {
	shift := owner.Shifts[shiftIndex].WithAssignee(substitute.MemberID, api.AssignmentKindCover)
	if creditRule == api.CreditRuleFirstScheduled {
		shift.CreditedMemberID = &owner.MemberID
		owner.Shifts[shiftIndex] = shift
	} else {
		owner.Shifts = slices.Delete(owner.Shifts, shiftIndex, shiftIndex+1)
	}
	substitute.Shifts = append(substitute.Shifts, shift)
	slices.SortFunc(substitute.Shifts, func(a, b model.Shift) int { return a.StartAt.Compare(b.StartAt) })
}

func TestCalculateOvertime_LeavesCoveredHoursWithMemberFirstScheduled(t *testing.T) {
	crewB, crewC := buildCrewRecord("10-25 07:00", 9), buildCrewRecord("10-26 07:00", 9)

	coverShift(crewC, crewB, 1, api.CreditRuleFirstScheduled)

	assert.Equal(t, []hours{{217, 5}, {216, 4}}, []hours{calculateHours(crewB), calculateHours(crewC)})
}

func TestCalculateOvertime_CreditsCoveredHoursToWhoeverWorks(t *testing.T) {
	crewB, crewC := buildCrewRecord("10-25 07:00", 9), buildCrewRecord("10-26 07:00", 9)

	coverShift(crewC, crewB, 1, api.CreditRuleAssignee)

	assert.Equal(t, []hours{{241, 29}, {192, 0}}, []hours{calculateHours(crewB), calculateHours(crewC)})
}

func TestCalculateOvertime_CreditsSubstituteWithTimeOutsideShift(t *testing.T) {
	rule := buildWeeklyRule(api.HoursSourcePunches)
	owner, substitute := buildRecord(rule, parseInterval("01-04 07:00", "01-04 19:00")), buildRecord(rule)
	coverShift(owner, substitute, 0, api.CreditRuleFirstScheduled)

	setPairs(substitute, parseInterval("01-04 06:30", "01-04 21:00"))

	assert.Equal(t, []hours{{12, 0}, {2.5, 0}}, []hours{calculateHours(owner), calculateHours(substitute)})
}

func TestCalculateOvertime_AddsOnlyPunchedTimeOutsideScheduledShift(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourceSchedule), parseInterval("01-04 07:00", "01-05 07:00"))

	setPairs(record, parseInterval("01-04 08:00", "01-05 09:30"))

	assert.Equal(t, hours{26.5, 0}, calculateHours(record))
}

func TestCalculateOvertime_CreditsNothingForUnpunchedShiftUnderPunchRule(t *testing.T) {
	assert.Empty(t, listSegments(buildRecord(buildWeeklyRule(api.HoursSourcePunches), parseInterval("01-04 07:00", "01-04 19:00"))))
}

func TestCalculateOvertime_CreditsScheduledShiftsOnceTheyBegin(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourceSchedule), repeatInterval("01-04 07:00", "19:00", 1, 3)...)

	record.Now = parseTime("01-05 07:00")

	assert.Equal(t, hours{24, 0}, calculateHours(record))
	assert.Equal(t, 720, record.CountUpcomingMinutes(parseInterval("01-03 00:00", "01-10 00:00")))
}

func TestCalculateOvertime_CountsShiftOnceWhenHoursSourceChangesDuringIt(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourceSchedule), parseInterval("01-04 19:00", "01-05 07:00"))
	record.Rules = append(record.Rules, overtime.DatedRule{StartDate: "2027-01-05", Rule: buildWeeklyRule(api.HoursSourcePunches)})

	setPairs(record, parseInterval("01-04 19:00", "01-05 00:00"), parseInterval("01-05 00:30", "01-05 07:00"))

	assert.Equal(t, hours{12, 0}, calculateHours(record))
}

func TestCalculateOvertime_DividesPairBetweenBackToBackShifts(t *testing.T) {
	record := buildRecord(buildWeeklyRule(api.HoursSourcePunches), parseInterval("01-04 07:00", "01-04 15:00"), parseInterval("01-04 15:00", "01-04 19:00"))

	setPairs(record, parseInterval("01-04 06:55", "01-04 19:10"))

	minutesByUnit := lo.SliceToMap(listSegments(record), func(segment overtime.Segment) (uuid.UUID, int) { return segment.UnitID, segment.RegularMinutes })
	assert.Equal(t, map[uuid.UUID]int{record.Shifts[0].UnitID: 485, record.Shifts[1].UnitID: 250}, minutesByUnit)
}
