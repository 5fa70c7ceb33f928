package punch_test

import (
	"testing"
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

// startWithWorker starts a server whose clock stands at now.
func startWithWorker(t *testing.T, now string) (*testserver.Server, *testserver.Client) {
	server := testserver.Start(t)
	server.SetClock(now)
	return server, server.CreateMember("Dana Whitlock")
}

// getTimecard returns the member's own timecard of the period that contains a date such as "02-01".
func getTimecard(member *testserver.Client, date string) api.Timecard {
	return testserver.Decode[api.Timecard](member.Get("/timecard?period=2027-%s", date))
}

func getDay(member *testserver.Client, date string) api.TimecardDay {
	return lo.Must(lo.Find(getTimecard(member, date).Days, func(day api.TimecardDay) bool { return day.Date == orgtime.Date("2027-"+date) }))
}

// parseOptionalTime returns nil for "".
func parseOptionalTime(localTime string) *time.Time {
	if localTime == "" {
		return nil
	}
	return new(testserver.ParseTime(localTime))
}

func buildAddition(inTime, outTime string) api.CorrectionInput {
	return api.CorrectionInput{Type: api.CorrectionTypeAdd, InTime: parseOptionalTime(inTime), OutTime: parseOptionalTime(outTime), Reason: "Was on a call"}
}

func buildChange(punch api.Punch, inTime, outTime string) api.CorrectionInput {
	input := buildAddition(inTime, outTime)
	input.Type, input.PunchID, input.MemberID = api.CorrectionTypeChange, &punch.ID, &punch.MemberID
	return input
}

func buildVoid(punch api.Punch) api.CorrectionInput {
	return api.CorrectionInput{Type: api.CorrectionTypeVoid, PunchID: &punch.ID, MemberID: &punch.MemberID, Reason: "Tapped by mistake"}
}

func createCorrection(client *testserver.Client, input api.CorrectionInput) api.Correction {
	return testserver.Decode[api.Correction](client.Post("/corrections", input))
}

// listCorrections returns the member's corrections of the current period.
func listCorrections(member *testserver.Client) []api.Correction {
	return testserver.Decode[api.CorrectionList](member.Get("/corrections")).Items
}
