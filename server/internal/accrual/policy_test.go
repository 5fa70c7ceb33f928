package accrual_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestUpdatePolicy_KeepsAmountOfPeriodThatHasEnded(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SetClock("01-18 09:00")

	f.putPolicy(buildPolicyInput(f.policy.PtoTypeID, 9)).RequireSuccess()

	f.postAccrualsAt("01-31 01:00")
	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7", "2027-01-17 2027-01-30 +9"}, f.listAccruals())
}

func TestUpdatePolicy_RefusesDuplicateTier(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildPolicyInput(f.policy.PtoTypeID, 7)
	input.Tiers = append(input.Tiers, api.AccrualTier{Amount: 8})

	f.putPolicy(input).RequireError(http.StatusBadRequest, "accrual_tier_duplicate")
}

func TestDeletePolicy_StopsAccrualAndKeepsLedger(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAccrualsAt("01-17 01:00")

	f.Admin.Delete("/accrual-policies/%s", f.policy.ID).RequireSuccess()

	f.postAccrualsAt("01-31 01:00")
	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7"}, f.listAccruals())
}

func TestAssignMembers_ReplacesOtherPolicyOfSameType(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	policy := f.assignMembers(f.createPolicy(buildPolicyInput(f.policy.PtoTypeID, 9)), JSON{"unitIds": []uuid.UUID{f.Unit.ID}})

	f.postAccrualsAt("01-17 01:00")
	assert.Equal(t, 1, policy.MemberCount)
	assert.Equal(t, []string{"2027-01-03 2027-01-16 +9"}, f.listAccruals())
}

func TestUnassignMember_SkipsPeriodsUntilNextAssignment(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Admin.Delete("/accrual-policies/%s/members/%s", f.policy.ID, f.dana.ID).RequireSuccess()
	f.SetClock("01-20 09:00")
	f.assignMembers(f.policy, JSON{"all": true})

	f.postAccrualsAt("01-31 01:00")

	assert.Equal(t, []string{"2027-01-17 2027-01-30 +7"}, f.listAccruals())
}

func TestPolicyRoutes_RefuseSupervisor(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	supervisor := f.CreateSupervisor("Omar Reyes", f.Unit)
	path, input := "/accrual-policies/"+f.policy.ID.String(), buildPolicyInput(f.policy.PtoTypeID, 9)

	responses := []*testserver.Response{
		supervisor.Get("/accrual-policies"),
		supervisor.Post("/accrual-policies", input),
		supervisor.Get("%s", path),
		supervisor.Put(path, input),
		supervisor.Delete("%s", path),
		supervisor.Get("%s/members", path),
		supervisor.Post(path+"/members", JSON{"all": true}),
		supervisor.Delete("%s/members/%s", path, f.dana.ID),
	}

	assert.Equal(t, slices.Repeat([]int{http.StatusForbidden}, len(responses)), testserver.ListStatuses(responses))
}

func TestLists_UseConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	getLists := func() {
		f.Admin.Get("/accrual-policies").RequireSuccess()
		f.Admin.Get("/accrual-policies/%s/members", f.policy.ID).RequireSuccess()
	}
	expectedQueryCount := f.CountQueries(getLists)

	f.createPolicy(buildPolicyInput(f.policy.PtoTypeID, 9))
	f.assignMembers(f.policy, JSON{"all": true})

	assert.Equal(t, expectedQueryCount, f.CountQueries(getLists))
}
