package rotation_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

func (f fixture) buildDestination(crewIndex int) *api.CrewDestination {
	return &api.CrewDestination{RotationID: f.rotation.ID, CrewID: f.rotation.Cycle.Crews[crewIndex].ID, UnitID: f.Unit.ID, PositionID: f.Position.ID}
}

// postMove sends action, "move" or "move-preview", for Dana from January 11.
func (f fixture) postMove(action string, destination *api.CrewDestination) *testserver.Response {
	path := fmt.Sprintf("/crew-memberships/%s/%s", f.membership.ID, action)
	return f.Admin.Post(path, api.CrewMoveInput{StartDate: "2027-01-11", Destination: destination})
}

func TestMoveCrewMember_ReplacesOnlyUntouchedShifts(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"notes": "Training"})

	plan := testserver.Decode[api.CrewMove](f.postMove("move", f.buildDestination(crewB))).Plan

	assert.Equal(t, []int{8, 12, 14, 15, 18}, f.listWorkedDays())
	assert.Equal(t, []int{3, 2, 1}, []int{plan.CreatedShiftCount, plan.RemovedShiftCount, plan.KeptShiftCount})
}

func TestMoveCrewMember_LeavesPastUnchanged(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.SetClock("01-14 12:00")

	f.postMove("move", f.buildDestination(crewB)).RequireSuccess()

	assert.Equal(t, []int{8, 11, 14, 15, 18}, f.listWorkedDays())
}

func TestMoveCrewMember_NotifiesAndAuditsOnce(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	f.postMove("move", f.buildDestination(crewB)).RequireSuccess()

	assert.Equal(t, []string{"schedule_changed", "schedule_changed"}, f.ListNotificationKinds(f.dana))
	assert.Equal(t, []string{"rotation.created", "rotation.member_added", "rotation.generated", "rotation.member_moved"}, f.ListAuditActions(f.rotation.ID))
}

func TestMoveCrewMember_ContinuesOnNewCrewInNextGeneration(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.postMove("move", f.buildDestination(crewC)).RequireSuccess()

	generation := f.runGeneration(JSON{"endDate": "2027-01-23"})

	assert.Equal(t, 1, generation.CreatedShiftCount)
	assert.Equal(t, []int{8, 13, 16, 19, 22}, f.listWorkedDays())
}

func TestMoveCrewMember_ChangesUnitWithoutRestoringCancelledDate(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"status": "cancelled"})
	destination := f.buildDestination(crewA)
	destination.UnitID = f.CreateUnit("Station 2").ID

	f.postMove("move", destination).RequireSuccess()

	assert.Equal(t, []int{8, 11, 17}, f.listWorkedDays())
	assert.Equal(t, []int{11, 17}, f.listShiftDays(func(shift model.Shift) bool { return shift.UnitID == destination.UnitID }))
}

func TestMoveCrewMember_EndsMembershipWithoutDestination(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	f.postMove("move", nil).RequireSuccess()
	f.runGeneration(JSON{"endDate": "2027-01-31"})

	assert.Equal(t, []int{8}, f.listWorkedDays())
}

func TestMoveCrewMember_AcceptsOneOfConcurrentMoves(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return f.postMove("move", f.buildDestination(crewB)) },
		func() *testserver.Response { return f.postMove("move", f.buildDestination(crewC)) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.Len(t, f.listWorkedDays(), 4)
}

func TestMoveCrewMember_RefusesInvalidDestination(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	asCaptain := f.buildDestination(crewB)
	asCaptain.PositionID = f.CreatePosition("Captain").ID

	f.postMove("move", f.buildDestination(crewA)).RequireError(http.StatusConflict, "same_crew")
	f.postMove("move", asCaptain).RequireError(http.StatusConflict, "position_not_held")
}

func TestPreviewCrewMove_ListsApprovedTimeOffAndWritesNothing(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	request := f.CreateApprovedDayOff(f.dana, "2027-01-15")

	move := testserver.Decode[api.CrewMove](f.postMove("move-preview", f.buildDestination(crewB)))

	require.Len(t, move.ApprovedTimeOff, 1)
	assert.Equal(t, request.ID, move.ApprovedTimeOff[0].ID)
	assert.Equal(t, 1, move.Plan.ConflictCount)
	assert.Equal(t, []int{8, 11, 14, 17}, f.listWorkedDays())
}

func TestGeneration_ReplaceKeepsDateCancelledBeforeChangeOfUnit(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"status": "cancelled"})
	destination := f.buildDestination(crewA)
	destination.UnitID = f.CreateUnit("Station 2").ID
	f.postMove("move", destination).RequireSuccess()

	f.runGeneration(JSON{"mode": "replace"})

	assert.Equal(t, []int{8, 11, 17}, f.listWorkedDays())
}
