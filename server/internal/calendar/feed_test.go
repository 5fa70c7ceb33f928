package calendar_test

import (
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func readFeed(server *testserver.Server, member *testserver.Client) string {
	response := fetchFeed(server, createFeedPath(member))
	response.RequireSuccess()
	return string(response.Body)
}

// listLines returns the content lines of the properties whose names match namePattern.
func listLines(feed, namePattern string) []string {
	return regexp.MustCompile(`(?m)^(`+namePattern+`)[:;][^\r]*`).FindAllString(feed, -1)
}

func requestTimeOff(server *testserver.Server, member *testserver.Client, fields testserver.JSON) uuid.UUID {
	ptoType := server.CreatePtoType("Bereavement", api.PtoUnitHours)
	server.AdjustBalance(member, ptoType, 100)
	input := lo.Assign(testserver.JSON{"ptoTypeId": ptoType.ID, "hoursPerDay": 8}, fields)
	return testserver.Decode[api.TimeOffRequest](member.Post("/timeoff", input)).ID
}

// startWithApprovedTimeOff returns a server and its member, who has the approved request that fields describe.
func startWithApprovedTimeOff(t *testing.T, fields testserver.JSON) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.Admin.PostAction("/timeoff/%s/approve", requestTimeOff(server, dana, fields)).RequireSuccess()
	return server, dana
}

func TestFeed_WritesShiftAcrossDaylightSavingEndInUTC(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(dana, "11-06 19:00", "11-07 07:00")

	assert.Equal(t, []string{"DTSTART:20271107T000000Z", "DTEND:20271107T130000Z"}, listLines(readFeed(server, dana), "DTSTART|DTEND"))
}

func TestFeed_WritesTimeOffAsAllDayWithExclusiveEnd(t *testing.T) {
	t.Parallel()
	feed := readFeed(startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-12-30", "endDate": "2027-12-31"}))

	assert.Equal(t, []string{"DTSTART;VALUE=DATE:20271230", "DTEND;VALUE=DATE:20280101"}, listLines(feed, "DTSTART|DTEND"))
}

func TestFeed_LeavesOutExcludedDates(t *testing.T) {
	t.Parallel()
	feed := readFeed(startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-03", "excludedDates": []string{"2027-02-02"}}))

	assert.Equal(t, []string{"DTEND;VALUE=DATE:20270202", "DTEND;VALUE=DATE:20270204"}, listLines(feed, "DTEND"))
}

func TestFeed_WritesPartialTimeOffWithItsTimes(t *testing.T) {
	t.Parallel()
	feed := readFeed(startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-01", "startTime": "13:00", "hoursPerDay": 2}))

	assert.Equal(t, []string{"DTSTART:20270201T190000Z", "DTEND:20270201T210000Z"}, listLines(feed, "DTSTART|DTEND"))
}

func TestFeed_GivesEachPartOfAbsenceItsOwnUID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	missedShift := server.CreateShift(dana, "01-07 07:00", "01-07 19:00")
	dana.CreatePair("01-07 09:00", "01-07 13:00")
	input := api.AbsenceInput{ShiftID: missedShift.ID, PtoTypeID: server.CreatePtoType("Sick", api.PtoUnitHours).ID, IsUnpaid: new(true)}

	server.Admin.Post("/absences", input).RequireSuccess()

	assert.Len(t, lo.Uniq(listLines(readFeed(server, dana), "UID")), 3)
}

func TestFeed_LeavesOutTimeOffTypeAndNote(t *testing.T) {
	t.Parallel()
	feed := readFeed(startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-01", "note": "Funeral"}))

	assert.Equal(t, []string{"SUMMARY:Time off"}, listLines(feed, "SUMMARY"))
	assert.NotRegexp(t, "Bereavement|Funeral", feed)
}

func TestFeed_LeavesOutWhatIsNotOnOwnSchedule(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := server.CreateShift(server.CreateMember("Theo Marsh"), "01-11 07:00", "01-11 15:00")
	server.CreateShift(dana, "01-12 07:00", "01-12 15:00", testserver.WithStatus(api.ShiftStatusDraft))
	requestTimeOff(server, dana, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-01"})
	otherUnitIDs := []uuid.UUID{server.CreateUnit("Station 2").ID}
	server.Admin.Post("/events", api.EventInput{Title: "Drill", Start: shift.Start, End: shift.End, UnitIDs: &otherUnitIDs}).RequireSuccess()

	assert.Equal(t, []string{"BEGIN:VCALENDAR"}, listLines(readFeed(server, dana), "BEGIN"))
}

func TestFeed_KeepsUIDWhenShiftMoves(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	shift := server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	expectedUIDs := listLines(readFeed(server, dana), "UID")

	server.UpdateShift(shift.ID, testserver.JSON{"start": testserver.ParseTime("01-11 09:00")})

	assert.Len(t, expectedUIDs, 1)
	assert.Equal(t, expectedUIDs, listLines(readFeed(server, dana), "UID"))
}

func TestFeed_UsesMembersLanguage(t *testing.T) {
	t.Parallel()
	server, dana := startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-01"})
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")

	dana.Put("/prefs", testserver.JSON{"language": "es"}).RequireSuccess()

	assert.Equal(t, []string{`SUMMARY:Turno de Paramedic\, Station 1`, "SUMMARY:Tiempo libre"}, listLines(readFeed(server, dana), "SUMMARY"))
}

func TestFeed_KeepsUsersTextInsideItsProperty(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	input := api.EventInput{Title: "Drill; a,b\\\r\nEND:VEVENT\rX", Start: testserver.ParseTime("01-13 13:00"), End: testserver.ParseTime("01-13 16:00")}

	server.Admin.Post("/events", input).RequireSuccess()

	assert.Equal(t, []string{`SUMMARY:Drill\; a\,b\\\nEND:VEVENTX`}, listLines(readFeed(server, server.Admin), "SUMMARY"))
}

func TestFeed_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server, dana := startWithApprovedTimeOff(t, testserver.JSON{"startDate": "2027-02-01", "endDate": "2027-02-01"})
	server.CreateShift(dana, "01-11 07:00", "01-11 15:00")
	expectedQueryCount := server.CountQueries(func() { readFeed(server, dana) })

	server.CreateShift(dana, "01-12 07:00", "01-12 15:00", testserver.WithUnit(server.CreateUnit("Station 2")))

	assert.Equal(t, expectedQueryCount, server.CountQueries(func() { readFeed(server, dana) }))
}
