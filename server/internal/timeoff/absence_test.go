package timeoff_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func (f fixture) buildAbsenceInput(missedShift api.Shift, overrides ...JSON) JSON {
	return lo.Assign(JSON{"shiftId": missedShift.ID, "ptoTypeId": f.ptoType.ID}, lo.Assign(overrides...))
}

func (f fixture) postAbsence(missedShift api.Shift, overrides ...JSON) *testserver.Response {
	return f.supervisor.Post("/absences", f.buildAbsenceInput(missedShift, overrides...))
}

func TestRecordAbsence_ChargesOnceAndReturnsOpenedShiftForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-09 07:00")
	absence := testserver.Decode[api.RecordedAbsence](f.postAbsence(missedShift))

	repeated := testserver.Decode[api.RecordedAbsence](f.postAbsence(missedShift, JSON{"id": absence.Request.ID}))

	assert.Equal(t, absence, repeated)
	assert.Equal(t, []uuid.UUID{missedShift.ID}, absence.OpenedShiftIDs)
	assert.Equal(t, "16/0/24", f.getBalance())
}

func TestRecordAbsence_LeavesOutWorkedTimeOfEndedShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 19:00")
	f.dana.CreatePair("01-08 09:00", "01-08 13:00")
	f.SetClock("01-10 09:00")

	f.postAbsence(missedShift).RequireSuccess()

	assert.Equal(t, []string{"01-08 07:00-09:00 open", "01-08 09:00-13:00 Dana Whitlock", "01-08 13:00-19:00 open"}, f.listShifts())
	assert.Equal(t, "32/0/8", f.getBalance())
}

func TestRecordAbsence_StartsNowForMemberWhoIsClockedIn(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 19:00")
	f.dana.ClockIn("01-08 06:55")
	f.SetClock("01-08 10:30")

	f.postAbsence(missedShift, JSON{"end": testserver.ParseTime("01-08 15:00")}).RequireSuccess()

	assert.Equal(t, []string{"01-08 07:00-10:30 Dana Whitlock", "01-08 10:30-15:00 open", "01-08 15:00-19:00 Dana Whitlock"}, f.listShifts())
}

func TestRecordAbsence_SpendsAmountOfPendingRequestThatItCancels(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 16)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00")
	overlappedRequest := f.createRequest("01-08")
	f.createRequest("01-09")

	f.postAbsence(missedShift).RequireSuccess()

	assert.Equal(t, api.TimeOffStatusCancelled, f.getRequest(overlappedRequest.ID).Status)
	assert.Equal(t, "8/8/8", f.getBalance())
}

func TestRecordAbsence_NeedsIsUnpaidWhenBalanceIsShort(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 4)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00")

	f.postAbsence(missedShift).RequireError(http.StatusUnprocessableEntity, "insufficient_balance")
	f.postAbsence(missedShift, JSON{"isUnpaid": true}).RequireSuccess()

	assert.Equal(t, "4/0/0", f.getBalance())
}

func TestCancel_RefundsNothingForUnpaidAbsence(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 4)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00")
	absence := testserver.Decode[api.RecordedAbsence](f.postAbsence(missedShift, JSON{"isUnpaid": true}))

	f.supervisor.PostAction("/timeoff/%s/cancel", absence.Request.ID).RequireSuccess()

	assert.Equal(t, "4/0/0", f.getBalance())
}

func TestRecordAbsence_AllowsSupervisorOfShiftUnitWithoutShowingBalance(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	otherUnit := f.CreateUnit("Station 2")
	otherSupervisor := f.CreateSupervisor("Jo Kimura", otherUnit)
	input := f.buildAbsenceInput(f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00", testserver.WithUnit(otherUnit)))

	preview := testserver.Decode[api.AbsencePreview](otherSupervisor.Post("/absences/preview", input))

	assert.Nil(t, preview.BalanceLeft)
	otherSupervisor.Post("/absences", input).RequireSuccess()
}

func TestRecordAbsence_RefusesForbiddenRoles(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	input := f.buildAbsenceInput(f.CreateShift(f.supervisor, "01-08 07:00", "01-08 15:00"), JSON{"isUnpaid": true})

	f.dana.Post("/absences", input).RequireError(http.StatusForbidden, "forbidden")
	f.CreateSupervisor("Jo Kimura", f.CreateUnit("Station 2")).Post("/absences", input).RequireError(http.StatusForbidden, "forbidden")
	f.supervisor.Post("/absences", input).RequireError(http.StatusForbidden, "self_decision")
}

func TestRecordAbsence_RefusesInputThatDoesNotMatchShift(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00")

	f.postAbsence(missedShift, JSON{"memberId": f.Admin.ID}).RequireError(http.StatusConflict, "absence_shift_changed")
	f.postAbsence(missedShift, JSON{"end": testserver.ParseTime("01-08 15:01")}).RequireError(http.StatusBadRequest, "absence_outside_shift")
}

func TestCancel_AllowsOnlyRecorderAmongSupervisorsOfShiftUnit(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	otherUnit := f.CreateUnit("Station 2")
	recorder, otherSupervisor := f.CreateSupervisor("Jo Kimura", otherUnit), f.CreateSupervisor("Theo Marsh", otherUnit)
	missedShift := f.CreateShift(f.dana, "01-08 07:00", "01-08 15:00", testserver.WithUnit(otherUnit))
	absence := testserver.Decode[api.RecordedAbsence](recorder.Post("/absences", f.buildAbsenceInput(missedShift))).Request

	otherSupervisor.PostAction("/timeoff/%s/cancel", absence.ID).RequireError(http.StatusForbidden, "forbidden")
	recorder.PostAction("/timeoff/%s/cancel", absence.ID).RequireSuccess()

	assert.Equal(t, api.TimeOffStatusCancelled, testserver.Decode[api.TimeOffRequest](recorder.Get("/timeoff/%s", absence.ID)).Status)
	assert.Equal(t, "40/0/0", f.getBalance())
}
