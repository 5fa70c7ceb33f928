package auditlog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListShiftHistory_RefusesAllButApproversOfUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana)

	f.dana.Get("/shifts/%s/history", shift.ID).RequireError(http.StatusForbidden, "forbidden")
	f.CreateSupervisor("Victor Amadi", f.CreateUnit("Station 2")).Get("/shifts/%s/history", shift.ID).RequireError(http.StatusForbidden, "forbidden")
	f.CreateOrganization("other").Admin.Get("/shifts/%s/history", shift.ID).RequireError(http.StatusNotFound, "not_found")
}

func TestListShiftHistory_ExplainsOutOfOrderAward(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(nil)
	f.dana.CreateBid(f.CreateShift(nil, "01-12 07:00", "01-12 19:00"))
	f.dana.CreateBid(shift)
	f.omar.Post("/bids/"+f.theo.CreateBid(shift).ID.String()+"/award", testserver.JSON{"reason": "Dana needs rest"}).RequireSuccess()

	history := listHistory(f.omar, shift.ID)

	require.Equal(t, []string{"shift.created", "bid.created", "bid.created", "bid.awarded", "shift.awarded", "bid.rejected"}, listActions(history))
	award := getEntry(t, history, "shift.awarded")
	assert.Subset(t, award.NewValues, map[string]any{"assigneeId": f.theo.ID.String(), "rank": 2.0, "isOutOfOrder": true})
	assert.Equal(t, "open", award.OldValues["status"])
	assert.Equal(t, "Dana needs rest", award.Reason)
}

func TestListShiftHistory_IncludesSwapOnBothShifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	theoShift := f.createShift(f.theo)
	request := f.offerSwap(theoShift)
	f.theo.PostAction("/swaps/%s/accept", request.ID).RequireSuccess()
	f.omar.PostAction("/swaps/%s/approve", request.ID).RequireSuccess()

	expectedActions := []string{"shift.created", "swap.created", "swap.accepted", "swap.approved", "shift.assigned"}
	assert.Equal(t, expectedActions, listActions(listHistory(f.omar, request.RequesterShiftID)))
	assert.Equal(t, expectedActions, listActions(listHistory(f.omar, theoShift.ID)))
}

func TestListShiftHistory_IncludesTimeOffThatOpenedShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana)
	f.approveTimeOff()
	f.UpdateShift(shift.ID, testserver.JSON{"assigneeId": f.theo.ID})

	history := listHistory(f.omar, shift.ID)

	assert.Equal(t, []string{"shift.created", "time_off.requested", "time_off.approved", "shift.opened", "shift.assigned"}, listActions(history))
	assert.Equal(t, "Sorry for your loss", getEntry(t, history, "time_off.approved").Reason)
}

func TestListShiftHistory_RedactsTimeOffOfAnotherUnitsMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateMember(f.dana.ID, testserver.JSON{"unitIds": []any{f.CreateUnit("Station 2").ID}})
	shift := f.createShift(f.dana)
	f.approveTimeOff()

	approval := getEntry(t, listHistory(f.omar, shift.ID), "time_off.approved")

	assert.Equal(t, api.AuditValues{"memberId": f.dana.ID.String(), "startDate": "2027-01-11", "endDate": "2027-01-11"}, approval.NewValues)
	assert.Equal(t, map[string]string{f.Admin.ID.String(): f.Admin.DisplayName, f.dana.ID.String(): "Dana Whitlock"}, approval.Names)
	assert.Empty(t, approval.Reason)
}

func TestListShiftHistory_IncludesDeactivationWithoutProfileOrReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana)
	f.UpdateMember(f.dana.ID, testserver.JSON{"active": false, "reason": "Dismissed"})

	history := listHistory(f.omar, shift.ID)

	require.Equal(t, []string{"shift.created", "member.deactivated", "shift.opened"}, listActions(history))
	assert.Empty(t, history[1].OldValues)
	assert.Empty(t, history[1].NewValues)
	assert.Empty(t, history[1].Reason)
}

func TestListShiftHistory_HidesDraftFromSupervisor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.omar.Get("/shifts/%s/history", f.createShift(f.dana, testserver.WithStatus(api.ShiftStatusDraft)).ID).RequireError(http.StatusNotFound, "not_found")
}

func TestListShiftHistory_ShowsDraftValuesOfPublishedShiftOnlyToAdmin(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana, testserver.WithStatus(api.ShiftStatusDraft))
	f.UpdateShift(shift.ID, testserver.JSON{"status": "published", "assigneeId": f.theo.ID})

	supervisorHistory := listHistory(f.omar, shift.ID)

	assert.Equal(t, []string{"shift.created", "shift.assigned"}, listActions(listHistory(f.Admin, shift.ID)))
	require.Equal(t, []string{"shift.assigned"}, listActions(supervisorHistory))
	assert.Equal(t, api.AuditValues{"status": "draft"}, supervisorHistory[0].OldValues)
}

func TestListShiftHistory_InheritsParentsEntriesUpToEachSplit(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana)
	f.approveTimeOff()
	lastPartID := f.splitShift(f.splitShift(shift.ID, "01-11 11:00"), "01-11 15:00")
	f.theo.CreateBid(shift)

	commonActions := []string{"shift.created", "time_off.requested", "time_off.approved", "shift.opened", "shift.split"}
	assert.Equal(t, append(commonActions, "bid.created"), listActions(listHistory(f.omar, shift.ID)))
	assert.Equal(t, append(commonActions, "shift.split"), listActions(listHistory(f.omar, lastPartID)))
}

func TestListShiftHistory_StartsWithGenerationThatCreatedShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	history := listHistory(f.omar, f.generateShift().ID)

	require.Equal(t, []string{"rotation.generated"}, listActions(history))
	assert.Equal(t, "Days", history[0].NewValues["name"])
}

func TestListShiftHistory_ExcludesOtherShiftWithSameIDAsBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift, otherShift := f.createShift(nil), f.createShift(f.dana)

	f.omar.Post("/bids", api.BidInput{ID: &otherShift.ID, ShiftID: shift.ID}).RequireSuccess()

	assert.Equal(t, []string{"shift.created", "bid.created"}, listActions(listHistory(f.omar, shift.ID)))
}

func TestListShiftHistory_PagesOldestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.dana)
	f.approveTimeOff()

	firstPage := testserver.Decode[api.AuditEntryList](f.omar.Get("/shifts/%s/history?limit=2", shift.ID))
	secondPage := testserver.Decode[api.AuditEntryList](f.omar.Get("/shifts/%s/history?cursor=%s", shift.ID, *firstPage.NextCursor))

	assert.Equal(t, []string{"time_off.approved", "shift.opened"}, listActions(secondPage.Items))
}

func TestListShiftHistory_QueryCountDoesNotGrowWithEntriesOrSplits(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(nil)
	f.dana.CreateBid(shift)
	expectedCount := f.CountQueries(func() { listHistory(f.omar, shift.ID) })

	f.theo.CreateBid(shift)
	lastPartID := f.splitShift(f.splitShift(shift.ID, "01-11 11:00"), "01-11 15:00")

	assert.Equal(t, expectedCount, f.CountQueries(func() { listHistory(f.omar, lastPartID) }))
}
