package punch_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// This is acceptance check 5.
func TestCreatePunch_HasNoExceptionWithinGrace(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 08:55")
	shift := server.CreateShift(dana, "02-01 09:00", "02-01 17:00")

	punch := dana.ClockIn("02-01 08:55")

	assert.Nil(t, punch.Exception)
	assert.Equal(t, &shift.ID, punch.ShiftID)
	assert.Equal(t, []api.Punch{punch}, getDay(dana, "02-01").Punches)
}

func TestCreatePunch_RaisesNothingOnReturnFromBreak(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 12:30")
	server.CreateShift(dana, "02-01 09:00", "02-01 17:00")
	dana.CreatePair("02-01 09:00", "02-01 12:00")

	assert.Empty(t, dana.ClockIn("02-01 12:30").Exceptions)
}

func TestCreatePunch_ReturnsStoredPunchForRepeatedClientID(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 08:58")
	input := testserver.BuildPunchInput(api.PunchKindIn, "02-01 08:58")
	expectedPunch := dana.CreatePunch(input)
	server.SetClock("02-01 09:30")

	assert.Equal(t, expectedPunch, dana.CreatePunch(input))
}

func TestCreatePunch_IgnoresOtherFieldsOfRepeatedClientID(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 09:30")
	expectedPunch := dana.ClockIn("02-01 08:58")
	input := testserver.BuildPunchInput(api.PunchKindOut, "02-01 09:30")
	input.ClientID = expectedPunch.ClientID

	assert.Equal(t, expectedPunch, dana.CreatePunch(input))
}

func TestCreatePunch_DoesNotRestoreVoidedPunchOnRepeat(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 09:30")
	input := testserver.BuildPunchInput(api.PunchKindIn, "02-01 08:58")
	createCorrection(server.Admin, buildVoid(dana.CreatePunch(input)))

	dana.CreatePunch(input)

	assert.Empty(t, getDay(dana, "02-01").Punches)
}

func TestCreatePunch_ScopesClientIDToMember(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 09:00")
	theo := server.CreateMember("Theo Marsh")
	input := testserver.BuildPunchInput(api.PunchKindIn, "02-01 09:00")
	dana.CreatePunch(input)

	assert.Equal(t, theo.ID, theo.CreatePunch(input).MemberID)
}

func TestCreatePunch_SavesOneOfConcurrentFirstPunches(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 09:00")
	sendPunch := func() *testserver.Response {
		return dana.Post("/punches", testserver.BuildPunchInput(api.PunchKindIn, "02-01 09:00"))
	}

	responses := testserver.RunConcurrently(lo.Times(20, func(int) func() *testserver.Response { return sendPunch })...)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, lo.CountValues(testserver.ListStatuses(responses)))
	assert.Len(t, getDay(dana, "02-01").Punches, 1)
}

func TestCreatePunch_RefusesPunchThatCannotFollowIn(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 09:30")
	dana.ClockIn("02-01 09:00")

	for expectedCode, input := range map[string]api.PunchInput{
		"already_clocked_in": testserver.BuildPunchInput(api.PunchKindIn, "02-01 09:30"),
		"punch_out_of_order": testserver.BuildPunchInput(api.PunchKindOut, "02-01 08:59"),
		"punch_in_future":    testserver.BuildPunchInput(api.PunchKindOut, "02-02 09:31"),
	} {
		dana.Post("/punches", input).RequireError(http.StatusConflict, expectedCode)
	}
}

func TestCreatePunch_RefusesOutAsFirstPunch(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 09:30")

	dana.Post("/punches", testserver.BuildPunchInput(api.PunchKindOut, "02-01 09:30")).RequireError(http.StatusConflict, "not_clocked_in")
}

func TestCreatePunch_KeepsOrderOfPunchesAtSameInstant(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 10:00")

	dana.CreatePair("02-01 09:00", "02-01 09:00")
	dana.CreatePair("02-01 09:00", "02-01 10:00")

	assert.Equal(t, 60, getDay(dana, "02-01").WorkedMinutes)
}

func TestCreatePunch_FlagsClockMismatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for name, testCase := range map[string]struct {
		deviceTime, sentAt, receivedAt string
		expectedHasMismatch            bool
	}{
		"slow clock":           {"02-01 08:58", "02-01 08:58", "02-01 09:20", true},
		"was offline":          {"02-01 08:58", "02-01 13:00", "02-01 13:00", false},
		"exactly five minutes": {"02-01 08:58", "02-01 08:58", "02-01 09:03", false},
		"deviceTime is ahead":  {"02-01 09:06", "", "02-01 09:00", true},
	} {
		server.SetClock(testCase.receivedAt)
		input := testserver.BuildPunchInput(api.PunchKindIn, testCase.deviceTime)
		input.SentAt = parseOptionalTime(testCase.sentAt)

		assert.Equal(t, testCase.expectedHasMismatch, server.CreateMember(name).CreatePunch(input).HasClockMismatch, name)
	}
}
