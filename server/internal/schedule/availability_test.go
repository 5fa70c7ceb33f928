package schedule

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

var (
	testLocation               = lo.Must(orgtime.LoadLocation("America/Chicago"))
	testUnitID, testPositionID = uuid.New(), uuid.New()
	dana, theo                 = buildMember(), buildMember()
)

func buildMember() model.Member {
	return model.Member{ID: uuid.New(), Active: true, PositionIDs: model.IDList{testPositionID}}
}

func buildShift(assignee model.Member, date orgtime.Date, startTime, endTime orgtime.TimeOfDay) model.Shift {
	interval := orgtime.NewLocalInterval(date, startTime, endTime, testLocation)
	return model.NewShift(testUnitID, testPositionID, interval).WithAssignee(assignee.ID, api.AssignmentKindScheduled)
}

func buildAvailability(shifts ...model.Shift) Availability {
	return Availability{location: testLocation, shiftsByMember: groupByAssignee(shifts)}
}

func TestFindConflict_ChecksTheMember(t *testing.T) {
	t.Parallel()
	membersByExpectedCode := map[api.ConflictCode]model.Member{
		api.ConflictCodeMemberInactive:  {PositionIDs: dana.PositionIDs},
		api.ConflictCodePositionNotHeld: {Active: true},
	}

	for expectedCode, member := range membersByExpectedCode {
		assert.Equal(t, expectedCode, buildAvailability().FindConflict(member, buildShift(member, "2027-01-11", "07:00", "15:00")).Code)
	}
}

func TestFindConflict_ChecksShiftsAndTimeOff(t *testing.T) {
	t.Parallel()
	longShift := buildShift(dana, "2027-01-04", "07:00", "07:00")
	longShift.EndAt = longShift.StartAt.Add(model.MaxShiftDuration)
	partial := orgtime.NewLocalInterval("2027-01-20", "07:00", "11:00", testLocation)
	availability := buildAvailability(longShift, buildShift(dana, "2027-01-11", "07:00", "15:00"), buildShift(theo, "2027-01-12", "07:00", "15:00"))
	availability.timeOffByMember = map[uuid.UUID][]model.TimeOffDay{dana.ID: {
		{Date: "2027-01-18"},
		{Date: "2027-01-20", PartialStartAt: &partial.Start, PartialEndAt: &partial.End},
		{Date: "2027-01-22", IsExcluded: true},
	}}
	onExcludedDate := buildShift(dana, "2027-01-22", "07:00", "15:00")
	testCases := map[string]struct {
		shift        model.Shift
		expectedCode api.ConflictCode
	}{
		"starts at the end of a shift":     {buildShift(dana, "2027-01-11", "15:00", "23:00"), ""},
		"ends at the start of a shift":     {buildShift(dana, "2027-01-10", "23:00", "07:00"), ""},
		"overlaps by one minute":           {buildShift(dana, "2027-01-11", "14:59", "23:00"), api.ConflictCodeShiftOverlap},
		"overlaps the end of 96 hours":     {buildShift(dana, "2027-01-08", "06:59", "15:00"), api.ConflictCodeShiftOverlap},
		"overlaps another member's shift":  {buildShift(dana, "2027-01-12", "07:00", "15:00"), ""},
		"starts on a day off":              {buildShift(dana, "2027-01-18", "19:00", "07:00"), api.ConflictCodeTimeOffOverlap},
		"ends on a day off":                {buildShift(dana, "2027-01-17", "19:00", "07:00"), ""},
		"overlaps partial time off":        {buildShift(dana, "2027-01-20", "10:00", "18:00"), api.ConflictCodeTimeOffOverlap},
		"follows partial time off":         {buildShift(dana, "2027-01-20", "11:00", "19:00"), ""},
		"is scheduled on an excluded date": {onExcludedDate, ""},
		"is mandatory on an excluded date": {onExcludedDate.WithAssignee(dana.ID, api.AssignmentKindMandatory), api.ConflictCodeTimeOffOverlap},
	}

	for name, testCase := range testCases {
		assert.Equal(t, testCase.expectedCode, lo.FromPtr(availability.FindConflict(dana, testCase.shift)).Code, name)
	}
}

func TestWithChanges_IgnoresShiftThatIsReassigned(t *testing.T) {
	t.Parallel()
	early, late := buildShift(dana, "2027-01-11", "07:00", "15:00"), buildShift(theo, "2027-01-11", "11:00", "19:00")
	availability := buildAvailability(early, late)

	swapped := availability.WithChanges([]Change{
		NewChange(early, early.WithAssignee(theo.ID, api.AssignmentKindSwap)),
		NewChange(late, late.WithAssignee(dana.ID, api.AssignmentKindSwap)),
	})

	assert.NotNil(t, availability.FindConflict(dana, late))
	assert.Nil(t, swapped.FindConflict(dana, late))
}

func TestSplitShift_KeepsAssigneeDateCreditAndOrigin(t *testing.T) {
	t.Parallel()
	shift := buildShift(dana, "2027-01-11", "19:00", "07:00")
	shift.CreditedMemberID, shift.CrewMembershipID = &theo.ID, new(uuid.New())
	splitAt := shift.StartAt.Add(8 * time.Hour)

	secondPart := SplitShift(shift, []orgtime.Interval{{Start: shift.StartAt, End: splitAt}, {Start: splitAt, End: shift.EndAt}})[1].After

	expected := shift
	expected.ID, expected.StartAt = secondPart.ID, splitAt
	assert.Equal(t, expected, secondPart)
	assert.NotEqual(t, shift.ID, secondPart.ID)
}
