package rotation_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

type JSON = testserver.JSON

const (
	crewA = iota
	crewB
	crewC
)

// fixture is a 24/48 rotation with Dana on crew A from January 8. A works on the 8th, B on the 9th and C on the 10th.
type fixture struct {
	*testserver.Server
	rotation   api.Rotation
	dana       *testserver.Client
	membership api.CrewMembership
}

func startFixture(t testing.TB) fixture {
	t.Helper()
	f := fixture{Server: testserver.Start(t)}
	f.rotation = f.createRotation("Stations")
	f.dana = f.CreateMember("Dana Whitlock")
	f.membership = testserver.Decode[api.CrewMembershipList](f.postMember(f.dana, crewA)).Items[0]
	return f
}

// startPublishedFixture also publishes Dana's shifts of January 8, 11, 14 and 17.
func startPublishedFixture(t *testing.T) fixture {
	t.Helper()
	f := startFixture(t)
	f.runGeneration()
	return f
}

func (f fixture) buildPath(suffix string) string {
	return fmt.Sprintf("/rotations/%s%s", f.rotation.ID, suffix)
}

func (f fixture) createRotation(name string) api.Rotation {
	preset := testserver.Decode[api.RotationPresetList](f.Admin.Get("/rotation-presets")).Items[0]
	return testserver.Decode[api.Rotation](f.Admin.Post("/rotations", api.RotationInput{Name: name, Cycle: preset.Cycle}))
}

func (f fixture) getRotation() api.Rotation {
	return testserver.Decode[api.Rotation](f.Admin.Get("/rotations/%s", f.rotation.ID))
}

// delayCycle moves the anchor date so that crew A works on January 9.
func (f fixture) delayCycle() {
	cycle := f.rotation.Cycle
	cycle.AnchorDate = "2027-01-09"
	f.Admin.Patch(f.buildPath(""), JSON{"cycle": cycle}).RequireSuccess()
}

func (f fixture) postMember(member *testserver.Client, crewIndex int, overrides ...JSON) *testserver.Response {
	input := JSON{"memberIds": []uuid.UUID{member.ID}, "crewIds": []uuid.UUID{f.rotation.Cycle.Crews[crewIndex].ID}, "startDate": "2027-01-08"}
	return f.Admin.Post(f.buildPath("/memberships"), lo.Assign(input, lo.Assign(overrides...)))
}

// addColleagues enrolls members and spreads them over the crews.
func (f fixture) addColleagues(memberCount int) []*testserver.Client {
	colleagues := lo.Times(memberCount, func(index int) *testserver.Client { return f.CreateMember(fmt.Sprintf("Member %02d", index)) })
	f.Admin.Post(f.buildPath("/memberships"), api.CrewMembersInput{
		MemberIDs: lo.Map(colleagues, func(colleague *testserver.Client, _ int) uuid.UUID { return colleague.ID }),
		CrewIDs:   lo.Map(f.rotation.Cycle.Crews, func(crew api.Crew, _ int) uuid.UUID { return crew.ID }),
		StartDate: "2027-01-08",
	}).RequireSuccess()
	return colleagues
}

func (f fixture) listMemberships(query string) api.CrewMembershipList {
	return testserver.Decode[api.CrewMembershipList](f.Admin.Get("/rotations/%s/memberships?%s", f.rotation.ID, query))
}

// buildGenerationInput describes January 8 to 19, changed by overrides.
func buildGenerationInput(overrides ...JSON) JSON {
	return lo.Assign(JSON{"startDate": "2027-01-08", "endDate": "2027-01-19"}, lo.Assign(overrides...))
}

func (f fixture) postGeneration(overrides ...JSON) *testserver.Response {
	return f.Admin.Post(f.buildPath("/generations"), buildGenerationInput(overrides...))
}

func (f fixture) createGeneration(overrides ...JSON) api.Generation {
	return testserver.Decode[api.Generation](f.postGeneration(overrides...))
}

func (f fixture) postAdvance(generation api.Generation) *testserver.Response {
	return f.Admin.PostAction("/generations/%s/advance", generation.ID)
}

func (f fixture) finishGeneration(generation api.Generation) api.Generation {
	for !generation.IsComplete {
		generation = testserver.Decode[api.Generation](f.postAdvance(generation))
	}
	return generation
}

func (f fixture) runGeneration(overrides ...JSON) api.Generation {
	return f.finishGeneration(f.createGeneration(overrides...))
}

// listShifts returns the shifts of any status, in time order.
func (f fixture) listShifts() []model.Shift {
	return lo.Must(database.FindAll[model.Shift](f.App.Store.DB.Order("start_at, id")))
}

func (f fixture) listShiftDays(isIncluded func(model.Shift) bool) []int {
	return lo.FilterMap(f.listShifts(), func(shift model.Shift, _ int) (int, bool) {
		return shift.StartAt.In(testserver.Location).Day(), isIncluded(shift)
	})
}

// listWorkedDays returns the day of the month of each of Dana's published shifts.
func (f fixture) listWorkedDays() []int {
	return f.listShiftDays(func(shift model.Shift) bool { return shift.IsWorkedBy(f.dana.ID) })
}

func (f fixture) listOpenDays() []int {
	return f.listShiftDays(func(shift model.Shift) bool { return shift.Status == api.ShiftStatusOpen })
}

// patchShift edits Dana's shift on a day of January.
func (f fixture) patchShift(day int, patch JSON) {
	shift := lo.Must(lo.Find(f.listShifts(), func(shift model.Shift) bool {
		return shift.IsWorkedBy(f.dana.ID) && shift.StartAt.In(testserver.Location).Day() == day
	}))
	f.UpdateShift(shift.ID, patch)
}
