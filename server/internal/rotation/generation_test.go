package rotation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestGeneration_PublishesCrewShifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	generation := f.runGeneration(JSON{"startDate": "2027-01-01"})

	assert.Equal(t, 4, generation.CreatedShiftCount)
	assert.Equal(t, []int{8, 11, 14, 17}, f.listWorkedDays())
	assert.Equal(t, testserver.ParseTime("01-09 07:00"), f.listShifts()[0].EndAt)
}

func TestGeneration_ChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(11, JSON{"status": "cancelled"})
	f.patchShift(14, JSON{"start": testserver.ParseTime("01-15 07:00"), "end": testserver.ParseTime("01-15 19:00")})
	expectedShifts, expectedKinds, expectedActions := f.listShifts(), f.ListNotificationKinds(f.dana), f.ListAuditActions(f.rotation.ID)

	f.runGeneration()

	assert.Equal(t, expectedShifts, f.listShifts())
	assert.Equal(t, expectedKinds, f.ListNotificationKinds(f.dana))
	assert.Equal(t, expectedActions, f.ListAuditActions(f.rotation.ID))
}

func TestGeneration_FillsDatesAroundEarlierGeneration(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.runGeneration(JSON{"startDate": "2027-01-11", "endDate": "2027-01-14"})

	generation := f.runGeneration()

	assert.Equal(t, 2, generation.CreatedShiftCount)
	assert.Equal(t, []int{8, 11, 14, 17}, f.listWorkedDays())
}

func TestGeneration_OpensConflictingDays(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.dana, "01-12 06:00", "01-12 12:00")
	f.CreateApprovedDayOff(f.dana, "2027-01-17")

	generation := f.runGeneration()

	assert.Equal(t, 2, generation.ConflictCount)
	assert.Equal(t, []int{11, 17}, f.listOpenDays())
}

func TestGeneration_LetsCancelledTimeOffReturnShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.CreateApprovedDayOff(f.dana, "2027-01-17")
	f.runGeneration()

	f.dana.PostAction("/timeoff/%s/cancel", request.ID).RequireSuccess()

	assert.Equal(t, []int{8, 11, 14, 17}, f.listWorkedDays())
}

func TestPreviewGeneration_ListsConflictsAndWritesNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateApprovedDayOff(f.dana, "2027-01-17")

	plan := testserver.Decode[api.RotationPlan](f.Admin.Post(f.buildPath("/generation-preview"), buildGenerationInput()))

	assert.Equal(t, []int{1, 4, 1}, []int{plan.MemberCount, plan.CreatedShiftCount, plan.ConflictCount})
	require.Len(t, plan.Conflicts, 1)
	assert.Equal(t, api.ConflictCodeTimeOffOverlap, plan.Conflicts[0].Conflict.Code)
	assert.Empty(t, f.listShifts())
}

func TestGeneration_NotifiesAndAuditsOnceAcrossBatches(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	colleagues := f.addColleagues(26)

	f.runGeneration()

	for _, colleague := range colleagues {
		assert.Equal(t, []string{"schedule_changed"}, f.ListNotificationKinds(colleague))
	}
	assert.Equal(t, 1, lo.Count(f.ListAuditActions(f.rotation.ID), "rotation.generated"))
	assert.Empty(t, f.ListAuditActions(f.listShifts()[0].ID))
}

func TestGeneration_AnnouncesOpenShiftsOnceAfterInterruption(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateApprovedDayOff(f.dana, "2027-01-11")
	f.CreateShift(f.addColleagues(26)[25], "01-11 07:00", "01-14 07:00")
	reserve := f.CreateMember("Theo Marsh")
	f.postAdvance(f.createGeneration()).RequireSuccess()

	f.postAdvance(f.runGeneration()).RequireSuccess()

	assert.Equal(t, []string{"shifts_opened"}, f.ListNotificationKinds(reserve))
}

func TestGeneration_ResumesAfterInterruption(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addColleagues(26)
	f.postAdvance(f.createGeneration()).RequireSuccess()
	unfinished := f.getRotation().UnfinishedGeneration
	require.NotNil(t, unfinished)
	require.Equal(t, []int{25, 27}, []int{unfinished.ProcessedMemberCount, unfinished.MemberCount})

	generation := f.finishGeneration(*unfinished)

	assert.Equal(t, 27*4, generation.CreatedShiftCount)
	assert.Len(t, f.listShifts(), 27*4)
	assert.Nil(t, f.getRotation().UnfinishedGeneration)
}

func TestGeneration_MakesNoDuplicatesWhenConcurrent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addColleagues(26)
	first, second := f.createGeneration(), f.createGeneration()
	advanceFirst := func() *testserver.Response { return f.postAdvance(first) }
	advanceSecond := func() *testserver.Response { return f.postAdvance(second) }

	responses := testserver.RunConcurrently(advanceFirst, advanceSecond, advanceFirst, advanceSecond)

	assert.Equal(t, []int{http.StatusOK}, lo.Uniq(testserver.ListStatuses(responses)))
	assert.Len(t, f.listShifts(), 27*4)
	assert.Equal(t, []string{"schedule_changed"}, f.ListNotificationKinds(f.dana))
}

func TestGeneration_DoesNotBlockPunchDuringBatch(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	punch := JSON{"clientId": uuid.New(), "kind": "in", "deviceTime": f.Clock.Now(), "sentAt": f.Clock.Now()}
	responses := make(chan *testserver.Response, 1)
	sendPunchBeforeCommit := func(db *gorm.DB) {
		if db.Statement.Table == "shifts" {
			responses <- f.dana.Post("/punches", punch)
		}
	}
	require.NoError(t, f.App.Store.DB.Callback().Create().After("gorm:create").Register("test:send_punch", sendPunchBeforeCommit))

	f.runGeneration()

	require.Len(t, responses, 1)
	(<-responses).RequireSuccess()
}

func TestCreateGeneration_ReturnsProgressForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := JSON{"id": uuid.New()}
	expected := f.runGeneration(input)

	assert.Equal(t, expected, f.createGeneration(input))
}

func TestCreateGeneration_RefusesInvalidRange(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postGeneration(JSON{"endDate": "2027-01-07"}).RequireError(http.StatusBadRequest, "invalid_range")
	f.postGeneration(JSON{"endDate": "2028-01-09"}).RequireError(http.StatusBadRequest, "range_too_long")
	f.postGeneration(JSON{"startDate": "2029-01-01", "endDate": "2029-02-01"}).RequireError(http.StatusBadRequest, "horizon_too_far")
}

func TestGeneration_RefusesArchivedUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Patch("/units/"+f.Unit.ID.String(), JSON{"archived": true}).RequireSuccess()

	refusal := f.postAdvance(f.createGeneration()).RequireError(http.StatusConflict, "crew_record_archived")

	assert.Equal(t, "Station 1", refusal.Params["name"])
}

func TestGeneration_ReplaceAppliesEditedCycleToUntouchedFutureShifts(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"notes": "Training"})
	f.delayCycle()
	f.SetClock("01-09 12:00")

	f.runGeneration(JSON{"mode": "replace"})

	assert.Equal(t, []int{8, 12, 14, 15, 18}, f.listWorkedDays())
}

func TestGeneration_ReplaceChangesNothingUnderSameCycle(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(11, JSON{"status": "cancelled"})
	expectedShifts := f.listShifts()

	f.runGeneration(JSON{"mode": "replace"})

	assert.Equal(t, expectedShifts, f.listShifts())
}

func TestGeneration_WithdrawKeepsStartedAndChangedShifts(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"notes": "Training"})
	f.SetClock("01-08 12:00")

	f.runGeneration(JSON{"mode": "withdraw"})

	assert.Equal(t, []int{8, 14}, f.listWorkedDays())
}

func TestGeneration_RestoresOnlyWithdrawnShifts(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"status": "cancelled"})
	f.SetClock("01-08 12:00")
	f.runGeneration(JSON{"mode": "withdraw"})

	f.runGeneration()

	assert.Equal(t, []int{8, 11, 17}, f.listWorkedDays())
	assert.Empty(t, f.listOpenDays())
}

func TestGeneration_ReplaceLeavesOriginalDateOfMovedShiftEmpty(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)
	f.patchShift(14, JSON{"start": testserver.ParseTime("01-25 07:00"), "end": testserver.ParseTime("01-26 07:00")})

	f.runGeneration(JSON{"mode": "replace"})

	assert.Equal(t, []int{8, 11, 17, 25}, f.listWorkedDays())
}
