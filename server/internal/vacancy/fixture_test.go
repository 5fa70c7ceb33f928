package vacancy_test

import (
	"fmt"
	"testing"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const (
	volunteer = api.VacancyAssignmentKindVolunteer
	mandatory = api.VacancyAssignmentKindMandatory
)

// fixture has one open 24-hour shift from 01-11 07:00, two workers of whom dana is the more senior,
// and a supervisor who holds no position.
type fixture struct {
	*testserver.Server
	dana, theo, supervisor *testserver.Client
	shift                  api.Shift
}

func startFixture(t *testing.T) fixture {
	f := fixture{Server: testserver.Start(t)}
	f.shift = f.CreateShift(nil, "01-11 07:00", "01-12 07:00")
	f.dana = f.CreateMember("Dana Whitlock", testserver.WithHireDate("2005-03-01"), func(input *api.MemberInput) { input.Phone = new("555-0103") })
	f.theo = f.CreateMember("Théo Marsh", testserver.WithHireDate("2020-03-01"))
	f.supervisor = f.CreateMember("Omar Reyes", func(input *api.MemberInput) { input.Role, input.PositionIDs = new(api.RoleSupervisor), nil })
	return f
}

func (f fixture) buildPath(action string) string {
	return fmt.Sprintf("/shifts/%s/%s", f.shift.ID, action)
}

func (f fixture) listCandidates(query string) api.VacancyCandidateList {
	return testserver.Decode[api.VacancyCandidateList](f.supervisor.Get("%s?%s", f.buildPath("candidates"), query))
}

// listRanks returns "rank name" for each candidate.
func (f fixture) listRanks(query string) []string {
	return lo.Map(f.listCandidates(query).Items, func(candidate api.VacancyCandidate, _ int) string {
		return fmt.Sprint(candidate.Rank, " ", candidate.MemberName)
	})
}

func (f fixture) postAssignment(shift api.Shift, member *testserver.Client, kind api.VacancyAssignmentKind) *testserver.Response {
	return f.supervisor.Post("/shifts/"+shift.ID.String()+"/assign", api.VacancyAssignmentInput{MemberID: member.ID, Kind: kind})
}
