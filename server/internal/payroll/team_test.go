package payroll_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// startWithTeam has clean timecards of Dana and Omar, a late one of Theo, and a blocked one of Zoe.
func startWithTeam(t *testing.T) *fixture {
	f := startFixture(t)
	for member, inTime := range map[*testserver.Client]string{f.dana: "01-04 07:00", f.omar: "01-04 07:00", f.CreateMember("Theo Marsh"): "01-04 07:30"} {
		f.CreateShift(member, "01-04 07:00", "01-04 15:00")
		member.CreatePair(inTime, "01-04 15:00")
	}
	f.CreateMember("Zoe Adler").ClockIn("01-04 07:00")
	return f
}

func listTimecards(approver *testserver.Client, query string) api.TeamTimecardList {
	return testserver.Decode[api.TeamTimecardList](approver.Get("/timecards?period=%s&%s", periodStart, query))
}

func listNames(list api.TeamTimecardList) []string {
	return lo.Map(list.Items, func(item api.TeamTimecard, _ int) string { return item.Member.DisplayName })
}

func TestListTimecards_PutsAttentionFirstAcrossPagesOfOwnUnits(t *testing.T) {
	t.Parallel()
	f := startWithTeam(t)

	firstPage := listTimecards(f.omar, "limit=3")
	secondPage := listTimecards(f.omar, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"Zoe Adler", "Theo Marsh", "Dana Whitlock", "Omar Reyes"}, append(listNames(firstPage), listNames(secondPage)...))
	assert.Equal(t, api.TimecardCounts{Total: 4, Attention: 2, Clean: 1}, firstPage.Counts)
}

func TestListTimecards_FindsDeactivatedMemberWithHours(t *testing.T) {
	t.Parallel()
	f := startWithTeam(t)

	f.DeactivateMember(f.dana.ID)

	assert.Equal(t, []string{"Dana Whitlock"}, listNames(listTimecards(f.omar, "search=whit")))
}

func TestListTimecards_SubtractsScheduledShiftFromPairThatOutlastsPeriod(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.SetClock("01-27 09:00")
	f.assignNewRule(useSchedule)
	f.CreateShift(f.dana, "01-25 07:00", "01-26 07:00")
	f.dana.CreatePair("01-16 07:00", "01-26 07:00")

	totals := listTimecards(f.omar, "search=dana").Items[0].Totals

	assert.Equal(t, 9*24*60, totals.RegularMinutes+totals.OvertimeMinutes)
}

func TestListTimecards_FindsExceptionOfPunchWithoutLocation(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateSettings(testserver.JSON{"requireLocationForClock": true})
	f.CreateShift(f.dana, "01-04 07:00", "01-04 15:00")

	f.dana.CreatePair("01-04 07:00", "01-04 15:00")

	assert.Equal(t, api.TimecardCounts{Total: 1, Attention: 1}, listTimecards(f.omar, "search=dana").Counts)
}

func TestApproveCleanTimecards_SkipsOwnAndThoseWithIssues(t *testing.T) {
	t.Parallel()
	f := startWithTeam(t)

	result := testserver.Decode[api.TimecardApprovalCount](f.omar.Post("/timecards/approve-clean", api.PayPeriodInput{Period: periodStart}))

	assert.Equal(t, 1, result.Count)
	assert.Equal(t, api.TimecardStatusApproved, getOvertime(f.dana).Status)
}

func TestLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startWithTeam(t)
	addExportedMember := func() {
		member := f.CreateMember("Priya Lund")
		f.assignNewRule()
		member.CreatePair("01-05 07:00", "01-05 15:00")
		f.approveTimecard(member)
		f.createExport()
	}
	loadLists := func() {
		listTimecards(f.Admin, "")
		f.listRuleMembers(f.listRules()[0])
		f.Admin.Get("/payroll-exports").RequireSuccess()
		f.Admin.Get("/payroll-export-preview?period=%s", periodStart).RequireSuccess()
	}
	addExportedMember()
	expectedQueryCount := f.server.CountQueries(loadLists)

	addExportedMember()

	assert.Equal(t, expectedQueryCount, f.server.CountQueries(loadLists))
}
