package vacancy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListCandidates_RanksOnlyEligibleMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.CreateMember("Nia Coleman"), "01-12 06:00", "01-12 14:00")

	assert.Equal(t, []string{"1 Dana Whitlock", "2 Théo Marsh"}, f.listRanks(""))
}

func TestListCandidates_IncludesPhoneAndBid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.dana.CreateBid(f.shift)

	candidate := f.listCandidates("").Items[0]

	assert.Equal(t, new("555-0103"), candidate.Phone)
	assert.True(t, candidate.HasBid)
}

func TestListCandidates_KeepsRankInSearchThatIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"2 Théo Marsh"}, startFixture(t).listRanks("search=theo"))
}

func TestListCandidates_ContinuesFromCursor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	firstPage := f.listCandidates("limit=1")

	assert.Equal(t, []string{"2 Théo Marsh"}, f.listRanks("limit=1&cursor="+*firstPage.NextCursor))
}

func TestListCandidates_MovesMandatoryAssigneeToEndOfMandatoryList(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	require.Equal(t, []string{"1 Théo Marsh", "2 Dana Whitlock"}, f.listRanks("kind=mandatory"))

	f.postAssignment(f.CreateShift(nil, "01-09 07:00", "01-09 19:00"), f.theo, mandatory).RequireSuccess()

	assert.Equal(t, []string{"1 Dana Whitlock", "2 Théo Marsh"}, f.listRanks("kind=mandatory"))
}

func TestListCandidates_CountsOnlyVoluntaryShiftAsLastAward(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateSettings(testserver.JSON{"rankingPolicy": api.RankingPolicyLongestSinceAward})

	f.postAssignment(f.CreateShift(nil, "01-09 07:00", "01-09 19:00"), f.dana, volunteer).RequireSuccess()
	f.postAssignment(f.CreateShift(nil, "01-09 07:00", "01-09 19:00"), f.theo, mandatory).RequireSuccess()

	assert.Equal(t, []string{"1 Théo Marsh", "2 Dana Whitlock"}, f.listRanks(""))
}

func TestListCandidates_OmitsExcludedTimeOffDateOnlyFromMandatoryList(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	vacation := f.CreatePtoType("Vacation", api.PtoUnitDays)
	f.AdjustBalance(f.theo, vacation, 5)
	request := testserver.Decode[api.TimeOffRequest](f.theo.Post("/timeoff", testserver.JSON{
		"ptoTypeId": vacation.ID, "startDate": "2027-01-10", "endDate": "2027-01-11", "excludedDates": []string{"2027-01-11"},
	}))

	f.Admin.PostAction("/timeoff/%s/approve", request.ID).RequireSuccess()

	assert.Equal(t, []string{"1 Dana Whitlock"}, f.listRanks("kind=mandatory"))
	assert.Equal(t, []string{"1 Dana Whitlock", "2 Théo Marsh"}, f.listRanks("kind=volunteer"))
}

func TestListCandidates_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expectedQueryCount := f.CountQueries(func() { f.listCandidates("") })

	f.CreateMember("Nia Coleman").CreateBid(f.shift)

	assert.Equal(t, expectedQueryCount, f.CountQueries(func() { f.listCandidates("") }))
}

func TestVacancyRoutes_RefuseWorkerAndOtherUnitsSupervisor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	for _, client := range []*testserver.Client{f.dana, f.CreateSupervisor("Elena Vasquez", f.CreateUnit("Station 2"))} {
		client.Get("%s", f.buildPath("candidates")).RequireError(http.StatusForbidden, "forbidden")
		client.Post(f.buildPath("assign"), api.VacancyAssignmentInput{MemberID: f.theo.ID, Kind: volunteer}).RequireError(http.StatusForbidden, "forbidden")
		client.Post(f.buildPath("split"), buildSplitInput("01-11 19:00")).RequireError(http.StatusForbidden, "forbidden")
	}
}
