package timeoff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

// Acceptance check 8.
func TestCreateRequest_RefusesAmountAboveBalance(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 16)

	response := f.postRequest("06-14", JSON{"endDate": "2027-06-16"})

	response.RequireError(http.StatusUnprocessableEntity, "insufficient_balance")
	assert.Equal(t, "16/0/0", f.getBalance())
}

func TestCreateRequest_SpendsBalanceOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 16)

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return f.postRequest("06-14") },
		func() *testserver.Response { return f.postRequest("06-15") },
		func() *testserver.Response { return f.postRequest("06-16") },
	)

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusCreated, http.StatusUnprocessableEntity}, testserver.ListStatuses(responses))
	assert.Equal(t, "16/16/0", f.getBalance())
}

func TestCreateRequest_RefusesHoursThatApprovalsSpent(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 16)
	f.createApprovedRequest("06-14")
	f.createApprovedRequest("06-15")

	response := f.postRequest("06-16", JSON{"hoursPerDay": 0.001})

	response.RequireError(http.StatusUnprocessableEntity, "insufficient_balance")
	assert.Equal(t, "0/0/16", f.getBalance())
}

func TestCreateRequest_RefusesHoursInsidePendingFullDays(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createRequest("06-14", JSON{"endDate": "2027-06-16"})

	response := f.postRequest("06-16", JSON{"hoursPerDay": 4})

	assert.Equal(t, "2027-06-16", response.RequireError(http.StatusConflict, "time_off_already_requested").Params["date"])
}

func TestCreateRequest_AcceptsAdjacentPartialRequests(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createRequest("06-14", JSON{"hoursPerDay": 4, "startTime": "07:00"})

	f.createRequest("06-14", JSON{"hoursPerDay": 4, "startTime": "11:00"})

	assert.Equal(t, "40/8/0", f.getBalance())
}

func TestCreateRequest_HoldsAmountOnceForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("06-14", JSON{"id": uuid.New()})

	f.createRequest("06-14", JSON{"id": request.ID})

	assert.Equal(t, "40/8/0", f.getBalance())
}

func TestCreateRequest_DoesNotReturnColleagueRequestForItsID(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	colleagueRequest := f.createColleagueRequest("Theo Marsh", "06-14")

	f.postRequest("06-14", JSON{"id": colleagueRequest.ID}).RequireError(http.StatusConflict, "id_taken")
}

func TestCreateRequest_NotifiesOnlyApproversOfMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	otherSupervisor := f.CreateSupervisor("Jo Kimura", f.CreateUnit("Station 2"))

	f.createRequest("06-14")

	assert.Equal(t, []string{"time_off_requested"}, f.listTimeOffNotifications(f.supervisor))
	assert.Equal(t, []string{"time_off_requested"}, f.listTimeOffNotifications(f.Admin))
	assert.Empty(t, f.listTimeOffNotifications(otherSupervisor))
}

func TestPreviewRequest_ReturnsTotalsForAllDaysAndShiftDays(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	for _, date := range []string{"03-12", "03-15", "03-16"} {
		f.CreateShift(f.dana, date+" 07:00", date+" 19:00")
	}

	response := f.dana.Post("/timeoff/preview", JSON{"ptoTypeId": f.ptoType.ID, "startDate": "2027-03-12", "endDate": "2027-03-18"})

	preview := testserver.Decode[api.TimeOffPreview](response)
	expectedExcludedDates := []orgtime.Date{"2027-03-13", "2027-03-14", "2027-03-17", "2027-03-18"}
	assert.Equal(t, 12.0, preview.ProposedHoursPerDay)
	assert.Equal(t, api.TimeOffCost{ExcludedDates: []orgtime.Date{}, DayCount: 7, TotalAmount: 84, BalanceLeft: -44}, preview.AllDays)
	assert.Equal(t, &api.TimeOffCost{ExcludedDates: expectedExcludedDates, DayCount: 3, TotalAmount: 36, BalanceLeft: 4}, preview.ShiftDaysOnly)
}

func TestCreateRequest_KeepsTypeAndNoteOutOfNotification(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)

	f.createRequest("06-14", JSON{"endDate": "2027-06-15", "note": "Surgery"})

	actual := testserver.Decode[api.NotificationList](f.supervisor.Get("/notifications")).Items[0]
	assert.Equal(t, "Time off to approve", actual.Title)
	assert.Equal(t, "Dana Whitlock asked for time off: Mon, Jun 14 – Tue, Jun 15.", actual.Body)
}
