package punch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

func sendAction(client *testserver.Client, correction api.Correction, action api.CorrectionAction) *testserver.Response {
	return client.PostAction("/corrections/%s/%s", correction.ID, action)
}

func getCorrection(client *testserver.Client, correction api.Correction) api.Correction {
	return testserver.Decode[api.Correction](client.Get("/corrections/%s", correction.ID))
}

func requestMissingPair(member *testserver.Client) api.Correction {
	return createCorrection(member, buildAddition("02-01 07:00", "02-01 15:00"))
}

func TestApproveCorrection_RecoversRefusedOfflinePunch(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	tabletPunch := dana.CreatePair("02-01 07:20", "02-01 15:00")
	dana.Post("/punches", testserver.BuildPunchInput(api.PunchKindIn, "02-01 07:00")).RequireError(http.StatusConflict, "punch_out_of_order")
	correction := createCorrection(dana, buildChange(tabletPunch, "02-01 07:00", ""))
	require.Equal(t, 460, getDay(dana, "02-01").WorkedMinutes)

	sendAction(server.CreateSupervisor("Omar Reyes", server.Unit), correction, "approve").RequireSuccess()

	assert.Equal(t, 480, getDay(dana, "02-01").WorkedMinutes)
}

func TestApproveCorrection_RecordsAndAnnouncesEachStep(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	correction := requestMissingPair(dana)

	sendAction(omar, correction, "approve").RequireSuccess()

	assert.Equal(t, []string{"correction.requested", "correction.approved"}, server.ListAuditActions(correction.ID))
	assert.Equal(t, []string{"correction_requested"}, server.ListNotificationKinds(omar))
	assert.Equal(t, []string{"correction_approved"}, server.ListNotificationKinds(dana))
}

func TestApproveCorrection_AppliesOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	correction := requestMissingPair(dana)
	approveCorrection := func() *testserver.Response { return sendAction(server.Admin, correction, "approve") }

	responses := testserver.RunConcurrently(approveCorrection, approveCorrection)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, testserver.ListStatuses(responses))
	assert.Len(t, getDay(dana, "02-01").Punches, 2)
}

func TestApproveCorrection_RefusesThoseWhoCannotDecide(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	omar := server.CreateSupervisor("Omar Reyes", server.Unit)
	jo := server.CreateSupervisor("Jo Kimura", server.CreateUnit("Station 3"))
	correction := requestMissingPair(omar)

	sendAction(omar, correction, "approve").RequireError(http.StatusForbidden, "self_decision")
	sendAction(jo, correction, "approve").RequireError(http.StatusForbidden, "forbidden")
	sendAction(dana, correction, "approve").RequireError(http.StatusForbidden, "forbidden")
}

func TestApproveCorrection_MarksDecisionOfOnlyApprover(t *testing.T) {
	t.Parallel()
	server, _ := startWithWorker(t, "02-01 18:00")
	correction := requestMissingPair(server.Admin)

	sendAction(server.Admin, correction, "approve").RequireSuccess()

	var entry model.AuditEntry
	require.NoError(t, server.App.Store.DB.Where("action = 'correction.approved'").Take(&entry).Error)
	assert.True(t, entry.IsSelfDecision)
}

func TestApproveCorrection_RefusesVoidOfPairThatWasClosedSince(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 15:00")
	correction := createCorrection(dana, buildVoid(dana.ClockIn("02-01 07:00")))
	dana.ClockOut("02-01 15:00")

	sendAction(server.Admin, correction, "approve").RequireError(http.StatusConflict, "punch_changed")
}

func TestDenyCorrection_LeavesTimecardUnchanged(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")

	denied := testserver.Decode[api.Correction](sendAction(server.Admin, requestMissingPair(dana), "deny"))

	assert.Equal(t, api.CorrectionStatusDenied, denied.Status)
	assert.Empty(t, getDay(dana, "02-01").Punches)
}

func TestCancelCorrection_PreventsApproval(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	correction := requestMissingPair(dana)

	sendAction(dana, correction, "cancel").RequireSuccess()

	sendAction(server.Admin, correction, "approve").RequireError(http.StatusConflict, "correction_not_pending")
}

// startWithReportedOut returns a worker who forgot to clock out on 02-01 and reported 15:00 the next morning.
func startWithReportedOut(t *testing.T) (*testserver.Server, *testserver.Client, api.Punch) {
	server, dana := startWithWorker(t, "02-02 06:55")
	server.CreateShift(dana, "02-01 07:00", "02-01 15:00")
	dana.ClockIn("02-01 06:58")
	return server, dana, dana.ReportOut("02-01 15:00")
}

func TestCreatePunch_CountsReportedOutBeforeReview(t *testing.T) {
	t.Parallel()
	_, dana, _ := startWithReportedOut(t)

	dana.ClockIn("02-02 06:55")

	day := getDay(dana, "02-01")
	assert.Equal(t, 482, day.WorkedMinutes)
	assert.Equal(t, []api.PunchException{"reported"}, day.Exceptions)
}

func TestCreatePunch_RequestsReviewOfReportedOut(t *testing.T) {
	t.Parallel()
	server, dana, _ := startWithReportedOut(t)

	review := listCorrections(dana)[0]

	assert.Empty(t, review.AllowedActions)
	assert.Equal(t, []api.CorrectionAction{"approve", "correct"}, getCorrection(server.Admin, review).AllowedActions)
	assert.Equal(t, []string{"punch_reported"}, server.ListNotificationKinds(server.Admin))
}

func TestApproveCorrection_KeepsReportedOut(t *testing.T) {
	t.Parallel()
	server, dana, reportedPunch := startWithReportedOut(t)

	sendAction(server.Admin, listCorrections(dana)[0], "approve").RequireSuccess()

	assert.Equal(t, reportedPunch, getDay(dana, "02-01").Punches[1])
}

func TestCreateCorrection_ClosesReviewOfReplacedOut(t *testing.T) {
	t.Parallel()
	server, dana, reportedPunch := startWithReportedOut(t)
	review := listCorrections(dana)[0]

	createCorrection(server.Admin, buildChange(reportedPunch, "", "02-01 14:30"))

	assert.Equal(t, api.CorrectionStatusCancelled, getCorrection(dana, review).Status)
	assert.Equal(t, []string{"correction.requested", "correction.superseded"}, server.ListAuditActions(review.ID))
}

func TestCreateCorrection_KeepsReviewWhenOnlyInChanges(t *testing.T) {
	t.Parallel()
	server, dana, reportedPunch := startWithReportedOut(t)
	review := listCorrections(dana)[0]

	createCorrection(server.Admin, buildChange(reportedPunch, "02-01 06:30", ""))

	assert.Equal(t, api.CorrectionStatusPending, getCorrection(dana, review).Status)
}
