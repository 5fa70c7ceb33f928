package punch_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
)

func TestCreateCorrection_AppliesApproversCorrectionAtOnce(t *testing.T) {
	t.Parallel()
	server, _ := startWithWorker(t, "02-02 08:00")
	for name, testCase := range map[string]struct {
		correctionType  api.CorrectionType
		inTime, outTime string
		expectedMinutes int
	}{
		"add a pair":                            {"add", "02-01 18:00", "02-01 20:00", 600},
		"add a pair from the minute of the out": {"add", "02-01 15:00", "02-01 17:30", 630},
		"add a pair up to the in":               {"add", "02-01 05:00", "02-01 07:00", 600},
		"add a break":                           {"add", "02-01 12:30", "02-01 12:00", 450},
		"change the out":                        {"change", "", "02-01 16:00", 540},
		"change both times":                     {"change", "02-01 16:00", "02-01 17:00", 60},
		"void the pair":                         {"void", "", "", 0},
	} {
		member := server.CreateMember(name)
		input := buildChange(member.CreatePair("02-01 07:00", "02-01 15:00:30"), testCase.inTime, testCase.outTime)
		if input.Type = testCase.correctionType; input.Type == api.CorrectionTypeAdd {
			input.PunchID = nil
		}

		createCorrection(server.Admin, input)

		assert.Equal(t, testCase.expectedMinutes, getDay(member, "02-01").WorkedMinutes, name)
	}
}

func TestCreateCorrection_LetsMemberClockOutAfterAddedIn(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 15:00")
	input := buildAddition("02-01 07:00", "")
	input.MemberID = &dana.ID
	createCorrection(server.Admin, input)

	dana.ClockOut("02-01 15:00")

	assert.Equal(t, 480, getDay(dana, "02-01").WorkedMinutes)
}

func TestCreateCorrection_KeepsOriginalAsReplaced(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	original := dana.CreatePair("02-01 07:20", "02-01 15:00")

	correction := createCorrection(server.Admin, buildChange(original, "02-01 07:00", ""))

	day := getDay(dana, "02-01")
	require.Len(t, day.ReplacedPunches, 1)
	assert.Equal(t, original.DeviceTime, day.ReplacedPunches[0].DeviceTime)
	assert.Equal(t, &correction.ID, day.Punches[0].CorrectionID)
}

func TestCreateCorrection_RecordsAndAnnouncesDirectCorrection(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")

	correction := createCorrection(server.Admin, buildVoid(dana.ClockIn("02-01 07:00")))

	assert.Equal(t, []string{"correction.applied"}, server.ListAuditActions(correction.ID))
	assert.Equal(t, []string{"correction_applied"}, server.ListNotificationKinds(dana))
}

func TestCreateCorrection_RefusesInvalidInput(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-03 08:00")
	firstPair := dana.CreatePair("02-01 07:00", "02-01 15:00")
	dana.CreatePair("02-02 07:00", "02-02 15:00")
	foreignVoid := buildVoid(server.CreateMember("Theo Marsh").ClockIn("02-03 07:00"))
	disguisedVoid, blankReason := foreignVoid, buildVoid(firstPair)
	disguisedVoid.MemberID, blankReason.Reason = nil, " "

	for _, testCase := range []struct {
		input          api.CorrectionInput
		expectedStatus int
		expectedCode   string
	}{
		{buildAddition("02-01 18:00", ""), http.StatusConflict, "punches_not_alternating"},
		{buildAddition("", "02-02 18:00"), http.StatusConflict, "punches_not_alternating"},
		{buildAddition("02-01 14:00", "02-01 18:00"), http.StatusConflict, "punches_not_alternating"},
		{buildAddition("02-01 19:00", "02-01 18:00"), http.StatusConflict, "punches_not_alternating"},
		{buildChange(firstPair, "", "02-02 08:00"), http.StatusConflict, "punches_not_alternating"},
		{buildChange(firstPair, "02-01 16:00", ""), http.StatusConflict, "punches_not_alternating"},
		{buildAddition("02-03 07:00", "02-03 15:00"), http.StatusConflict, "correction_in_future"},
		{buildChange(firstPair, "02-02 12:30", "02-02 12:00"), http.StatusBadRequest, "invalid_range"},
		{buildChange(firstPair, "", ""), http.StatusBadRequest, "invalid_request"},
		{blankReason, http.StatusBadRequest, "invalid_request"},
		{foreignVoid, http.StatusForbidden, "forbidden"},
		{disguisedVoid, http.StatusNotFound, "not_found"},
	} {
		dana.Post("/corrections", testCase.input).RequireError(testCase.expectedStatus, testCase.expectedCode)
	}
}

func TestCreateCorrection_MakesNoDuplicateForRepeatedID(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 18:00")
	input := buildAddition("02-01 07:00", "02-01 15:00")
	input.ID = new(uuid.New())
	createCorrection(dana, input)

	createCorrection(dana, input)

	assert.Len(t, listCorrections(dana), 1)
}

func TestListCorrections_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-03 08:00")
	readPeriod := func() {
		listCorrections(dana)
		getTimecard(dana, "02-03")
	}
	createCorrection(server.Admin, buildChange(dana.CreatePair("02-01 07:20", "02-01 15:00"), "02-01 07:00", ""))
	expectedQueryCount := server.CountQueries(readPeriod)

	createCorrection(server.Admin, buildChange(dana.CreatePair("02-02 07:20", "02-02 15:00"), "02-02 07:00", ""))

	assert.Equal(t, expectedQueryCount, server.CountQueries(readPeriod))
}

func TestGetCorrection_RefusesColleague(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 18:00")
	correction := createCorrection(dana, buildAddition("02-01 07:00", "02-01 15:00"))

	server.CreateMember("Theo Marsh").Get("/corrections/%s", correction.ID).RequireError(http.StatusForbidden, "forbidden")
}
