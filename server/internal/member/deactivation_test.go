package member_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func getPreview(server *testserver.Server, member *testserver.Client) api.DeactivationPreview {
	return testserver.Decode[api.DeactivationPreview](server.Admin.Get("/members/%s/deactivation", member.ID))
}

// listShiftTimes returns the local start and end of January's shifts with a status.
func listShiftTimes(server *testserver.Server, status api.ShiftStatus) []string {
	const layout = "01-02 15:04"
	shifts := testserver.Decode[api.ShiftList](server.Admin.Get("/shifts?from=2027-01-01T00:00:00Z&to=2027-02-01T00:00:00Z&status=%s", status))
	return lo.Map(shifts.Items, func(shift api.Shift, _ int) string {
		return shift.Start.In(testserver.Location).Format(layout) + " to " + shift.End.In(testserver.Location).Format(layout)
	})
}

// createMemberWithCommitments returns a member with 1 past and 2 future shifts, a bid, a swap and pending time off.
func createMemberWithCommitments(server *testserver.Server) *testserver.Client {
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	server.CreateShift(dana, "01-05 07:00", "01-05 15:00")
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	offeredShift, requestedShift := server.CreateShift(dana, "01-12 07:00", "01-12 15:00"), server.CreateShift(theo, "02-02 07:00", "02-02 15:00")
	dana.Post("/swaps", testserver.JSON{"type": "swap", "requesterShiftId": offeredShift.ID, "counterpartId": theo.ID, "counterpartShiftId": requestedShift.ID}).RequireSuccess()
	dana.Post("/bids", testserver.JSON{"shiftId": server.CreateShift(nil, "02-03 07:00", "02-03 15:00").ID}).RequireSuccess()
	vacation := server.CreatePtoType("Vacation", api.PtoUnitHours)
	server.AdjustBalance(dana, vacation, 40)
	dana.Post("/timeoff", testserver.JSON{"ptoTypeId": vacation.ID, "startDate": "2027-03-01", "endDate": "2027-03-01", "hoursPerDay": 8}).RequireSuccess()
	return dana
}

func TestPreviewDeactivation_CountsCommitments(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := createMemberWithCommitments(server)
	server.CreateShift(dana, "01-07 19:00", "01-08 07:00")

	expected := api.DeactivationPreview{HasShiftInProgress: true, FutureShiftCount: 2, BidCount: 1, SwapCount: 1, TimeOffCount: 1}
	assert.Equal(t, expected, getPreview(server, dana))
}

func TestPreviewDeactivation_CountsApprovedTimeOffThatHasNotEnded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateApprovedDayOff(dana, "2027-01-11")
	server.CreateApprovedDayOff(dana, "2027-01-12")

	server.SetClock("01-12 09:00")

	assert.Equal(t, 1, getPreview(server, dana).ApprovedTimeOffCount)
}

func TestPreviewDeactivation_MarksLastAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.Equal(t, api.DeactivationPreview{IsLastAdmin: true}, getPreview(server, server.Admin))
}

func TestPreviewDeactivation_LeavesOutBidOnEndedShift(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	dana.CreateBid(server.CreateShift(nil, "01-11 07:00", "01-11 15:00"))

	server.SetClock("01-11 15:00")

	assert.Zero(t, getPreview(server, dana).BidCount)
}

func TestDeactivateMember_OpensFutureShiftsAndLeavesNothingPending(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := createMemberWithCommitments(server)

	server.DeactivateMember(dana.ID)

	assert.Equal(t, []string{"01-11 07:00 to 01-11 15:00", "01-12 07:00 to 01-12 15:00"}, listShiftTimes(server, api.ShiftStatusOpen))
	assert.Equal(t, []string{"01-05 07:00 to 01-05 15:00"}, listShiftTimes(server, api.ShiftStatusPublished))
	assert.Zero(t, getPreview(server, dana))
}

func TestDeactivateMember_KeepsPastTimecard(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	dana.CreatePair("01-05 07:00", "01-05 15:00")

	server.DeactivateMember(dana.ID)

	assert.Equal(t, 480, testserver.Decode[api.Timecard](server.Admin.Get("/timecard?period=2027-01-05&memberId=%s", dana.ID)).TotalMinutes)
}

func TestDeactivateMember_SendsMemberNoNotification(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := createMemberWithCommitments(server)
	expectedKinds := server.ListNotificationKinds(dana)

	server.DeactivateMember(dana.ID)

	assert.Equal(t, expectedKinds, server.ListNotificationKinds(dana))
}

func TestDeactivateMember_OpensRestOfShiftInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "01-08 07:00", "01-09 07:00")
	server.SetClock("01-08 13:20:45")

	server.DeactivateMember(dana.ID)

	assert.Equal(t, []string{"01-08 07:00 to 01-08 13:20"}, listShiftTimes(server, api.ShiftStatusPublished))
	assert.Equal(t, []string{"01-08 13:20 to 01-09 07:00"}, listShiftTimes(server, api.ShiftStatusOpen))
}

func TestDeactivateMember_UnassignsDraftWithoutOpeningIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	draft := server.CreateShift(dana, "01-11 07:00", "01-11 15:00", testserver.WithStatus(api.ShiftStatusDraft))

	server.DeactivateMember(dana.ID)

	draft = server.GetShift(draft.ID)
	assert.Equal(t, api.ShiftStatusDraft, draft.Status)
	assert.Nil(t, draft.AssigneeID)
}

func TestDeactivateMember_EndsCreditForFutureCover(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.UpdateSettings(testserver.JSON{"isPublicAgency": true, "coverCreditRule": "first_scheduled"})
	dana, theo := server.CreateMember("Dana Whitlock"), server.CreateMember("Theo Marsh")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	cover := testserver.Decode[api.SwapRequest](dana.Post("/swaps", testserver.JSON{"type": "cover", "requesterShiftId": shift.ID, "counterpartId": theo.ID}))
	theo.PostAction("/swaps/%s/accept", cover.ID).RequireSuccess()
	server.Admin.PostAction("/swaps/%s/approve", cover.ID).RequireSuccess()
	assert.Equal(t, &dana.ID, server.GetShift(shift.ID).CreditedMemberID)

	server.DeactivateMember(dana.ID)

	shift = server.GetShift(shift.ID)
	assert.Equal(t, &theo.ID, shift.AssigneeID)
	assert.Nil(t, shift.CreditedMemberID)
}
