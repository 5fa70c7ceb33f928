package timeoff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/timeoff"
	"turnout/server/test/testserver"
)

func TestCancel_RefundsOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createApprovedRequest("06-14")

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return f.dana.PostAction("/timeoff/%s/cancel", request.ID) },
		func() *testserver.Response { return f.supervisor.PostAction("/timeoff/%s/cancel", request.ID) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.Equal(t, "40/0/0", f.getBalance())
}

func TestCancel_ReturnsOpenShiftsAndKeepsReplacement(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	filledShift := f.CreateShift(f.dana, "01-11 07:00", "01-11 15:00")
	f.CreateShift(f.dana, "01-12 07:00", "01-12 15:00")
	request := f.createApprovedRequest("01-11", JSON{"endDate": "2027-01-12"})
	f.UpdateShift(filledShift.ID, JSON{"assigneeId": f.CreateMember("Theo Marsh").ID})

	f.dana.PostAction("/timeoff/%s/cancel", request.ID).RequireSuccess()

	assert.Equal(t, []string{"01-11 07:00-15:00 Theo Marsh", "01-12 07:00-15:00 Dana Whitlock"}, f.listShifts())
}

func TestCancel_LeavesShiftOpenWhenItNowConflicts(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.CreateShift(f.dana, "01-11 23:00", "01-12 07:00")
	request := f.createApprovedRequest("01-11")
	f.CreateShift(f.dana, "01-12 05:00", "01-12 13:00")

	f.dana.PostAction("/timeoff/%s/cancel", request.ID).RequireSuccess()

	assert.Equal(t, []string{"01-11 23:00-07:00 open", "01-12 05:00-13:00 Dana Whitlock"}, f.listShifts())
}

func TestCancel_NeedsApproverOnceTimeOffHasBegun(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createApprovedRequest("01-11", JSON{"startTime": "09:00"})

	f.SetClock("01-11 09:00")

	f.dana.PostAction("/timeoff/%s/cancel", request.ID).RequireError(http.StatusForbidden, "time_off_begun")
	f.supervisor.PostAction("/timeoff/%s/cancel", request.ID).RequireSuccess()
	assert.Equal(t, []string{"time_off_approved", "time_off_cancelled"}, f.listTimeOffNotifications(f.dana))
}

func TestCancelMemberRequests_ReleasesOnlyPendingAmounts(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createApprovedRequest("06-14")
	f.createRequest("06-15")
	request := f.createRequest("06-16")

	_, err := database.WriteLocked(t.Context(), f.App.Store, f.Admin.GetActor().Scope(), func(tx *database.Tx) (struct{}, error) {
		return struct{}{}, timeoff.CancelMemberRequests(tx, f.dana.ID)
	})

	require.NoError(t, err)
	assert.Equal(t, "32/0/8", f.getBalance())
	assert.Equal(t, api.TimeOffStatusCancelled, f.getRequest(request.ID).Status)
}
