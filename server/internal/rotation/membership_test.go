package rotation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestAddCrewMembers_ReturnsStoredMembershipWhenRepeated(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	repeated := testserver.Decode[api.CrewMembershipList](f.postMember(f.dana, crewA))

	assert.Equal(t, []api.CrewMembership{f.membership}, repeated.Items)
	assert.Equal(t, repeated, f.listMemberships(""))
}

func TestAddCrewMembers_RefusesIneligibleMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	theo := f.CreateMember("Theo Marsh")
	withoutUnit := f.CreateMember("Kim Sato", func(input *api.MemberInput) { input.UnitIDs = nil })
	withoutPosition := f.CreateMember("Max Feld", func(input *api.MemberInput) { input.PositionIDs = nil })

	f.postMember(f.dana, crewB).RequireError(http.StatusConflict, "already_on_crew")
	f.postMember(withoutUnit, crewB).RequireError(http.StatusConflict, "member_without_unit")
	f.postMember(withoutPosition, crewB).RequireError(http.StatusConflict, "member_without_position")
	f.postMember(theo, crewB, JSON{"positionId": f.CreatePosition("Captain").ID}).RequireError(http.StatusConflict, "position_not_held")
}

func TestAddCrewMembers_RefusesForeignRecords(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	theo, other := f.CreateMember("Theo Marsh"), f.CreateOrganization("CEDAR-FALLS")

	for _, override := range []JSON{
		{"memberIds": []uuid.UUID{other.Admin.ID}},
		{"crewIds": []uuid.UUID{uuid.New()}},
		{"unitId": other.Unit.ID},
		{"positionId": other.Position.ID},
	} {
		f.postMember(theo, crewB, override).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestListCrewMemberships_PagesOneCrewByName(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.addColleagues(5)
	query := "limit=1&crewId=" + f.membership.CrewID.String()

	firstPage := f.listMemberships(query)
	secondPage := f.listMemberships(query + "&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, []string{"Dana Whitlock", "Member 02"}, []string{firstPage.Items[0].MemberName, secondPage.Items[0].MemberName})
	assert.Nil(t, secondPage.NextCursor)
}

func TestListCrewCandidates_IncludesMemberOnceMembershipEnds(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postMove("move", nil).RequireSuccess()
	listCandidateIDs := func(startDate string) []uuid.UUID {
		candidates := testserver.Decode[api.CrewCandidateList](f.Admin.Get("/crew-candidates?startDate=%s", startDate)).Items
		return lo.Map(candidates, func(candidate api.CrewCandidate, _ int) uuid.UUID { return candidate.ID })
	}

	assert.NotContains(t, listCandidateIDs("2027-01-10"), f.dana.ID)
	assert.Contains(t, listCandidateIDs("2027-01-11"), f.dana.ID)
}

func TestDeactivation_EndsMembership(t *testing.T) {
	t.Parallel()
	f := startPublishedFixture(t)

	f.DeactivateMember(f.dana.ID)

	assert.Empty(t, f.listMemberships("").Items)
	assert.Zero(t, f.runGeneration(JSON{"endDate": "2027-01-31"}).CreatedShiftCount)
}

func TestDeleteUnit_SeesCrewMembership(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	unit := f.CreateUnit("Station 2")
	f.postMember(f.CreateMember("Theo Marsh"), crewB, JSON{"unitId": unit.ID}).RequireSuccess()

	f.Admin.Delete("/units/%s", unit.ID).RequireError(http.StatusConflict, "record_in_use")
}
