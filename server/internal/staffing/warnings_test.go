package staffing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/staffing"
	"turnout/server/test/testserver"
)

// startWithLimits starts a server whose default position needs 8 hours of rest, allows 16 continuous hours,
// and must have one person on duty from 07:00 to 19:00.
func startWithLimits(t *testing.T) *testserver.Server {
	server := testserver.Start(t)
	server.Position = testserver.Decode[api.Position](
		server.Admin.Post("/positions", api.PositionInput{Name: "Nurse", MinRestHours: new(8), MaxContinuousHours: new(16)}))
	server.Admin.Put("/staffing-requirements/"+uuid.NewString(), api.StaffingRequirementInput{
		UnitID: server.Unit.ID, PositionID: server.Position.ID, Weekdays: []int32{0, 1, 2, 3, 4, 5, 6}, StartTime: "07:00", EndTime: "19:00", MinCount: 1,
	}).RequireSuccess()
	return server
}

func findProposalWarnings(t *testing.T, server *testserver.Server, shift api.Shift, buildProposal func(model.Shift) []schedule.Change) []api.Warning {
	tx := server.App.Store.Read(t.Context(), server.Admin.GetActor().Scope())
	warnings, err := staffing.FindWarnings(tx, [][]schedule.Change{buildProposal(lo.Must(database.GetByID[model.Shift](tx, shift.ID)))})
	require.NoError(t, err)
	return warnings[0]
}

func proposeAssignment(member *testserver.Client) func(model.Shift) []schedule.Change {
	return func(shift model.Shift) []schedule.Change {
		return []schedule.Change{schedule.NewChange(shift, shift.WithAssignee(member.ID, api.AssignmentKindCover))}
	}
}

func TestFindWarnings_ReportsShortRest(t *testing.T) {
	t.Parallel()
	server := startWithLimits(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-10 16:00", "01-11 00:00")

	warnings := findProposalWarnings(t, server, server.CreateShift(nil, "01-11 07:00", "01-11 15:00"), proposeAssignment(dana))

	expectedWarning := api.Warning{Code: api.WarningCodeShortRest, MemberID: &dana.ID, MemberName: &dana.DisplayName, Minutes: new(420), LimitMinutes: new(480)}
	assert.Equal(t, []api.Warning{expectedWarning}, warnings)
}

func TestFindWarnings_AddsBackToBackShiftsIntoContinuousHours(t *testing.T) {
	t.Parallel()
	server := startWithLimits(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-10 19:00", "01-11 07:00")

	warnings := findProposalWarnings(t, server, server.CreateShift(nil, "01-11 07:00", "01-11 15:00"), proposeAssignment(dana))

	require.Len(t, warnings, 1)
	assert.Equal(t, api.WarningCodeContinuousHours, warnings[0].Code)
	assert.Equal(t, 20*60, *warnings[0].Minutes)
}

func TestFindWarnings_IsEmptyForCoverAtTheLimits(t *testing.T) {
	t.Parallel()
	server := startWithLimits(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-10 15:00", "01-10 23:00")
	shift := server.CreateShift(server.CreateMember("Theo Marsh"), "01-11 07:00", "01-11 23:00")

	assert.Empty(t, findProposalWarnings(t, server, shift, proposeAssignment(dana)))
}

func TestFindWarnings_ReportsGapOfOpenedPartOnly(t *testing.T) {
	t.Parallel()
	server := startWithLimits(t)
	shift := server.CreateShift(server.CreateMember("Dana Whitlock"), "01-11 07:00", "01-11 19:00")
	splitTime := testserver.ParseTime("01-11 15:00")

	warnings := findProposalWarnings(t, server, shift, func(stored model.Shift) []schedule.Change {
		changes := schedule.SplitShift(stored, []orgtime.Interval{{Start: shift.Start, End: splitTime}, {Start: splitTime, End: shift.End}})
		changes[1].After = changes[1].After.WithoutAssignee()
		return changes
	})

	expectedWarning := api.Warning{
		Code: api.WarningCodeStaffingGap, UnitID: &server.Unit.ID, PositionID: &server.Position.ID, MissingCount: new(1), Start: &splitTime, End: &shift.End,
	}
	assert.Equal(t, []api.Warning{expectedWarning}, warnings)
}
