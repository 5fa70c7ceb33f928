package accrual_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/accrual"
	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/test/testserver"
)

func TestPostAccruals_PostsWhenPeriodEndsInOrganizationTime(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAccrualsAt("01-16 23:59")
	require.Empty(t, f.listAccruals())

	f.postAccrualsAt("01-17 00:00")

	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7"}, f.listAccruals())
}

func TestPostAccruals_PostsThreeMissedPeriodsOnceEach(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.postAccrualsAt("02-14 01:00")
	f.postAccrualsAt("02-14 02:00")

	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7", "2027-01-17 2027-01-30 +7", "2027-01-31 2027-02-13 +7"}, f.listAccruals())
}

func TestPostAccruals_PostsOnceWithTwoServers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondStore, err := database.Open(f.Config.DatabaseURL, 1, f.Clock)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, secondStore.Pool.Close()) })
	const periodCount = 10

	for range periodCount {
		f.AdvanceClock(14 * 24 * time.Hour)
		var group sync.WaitGroup
		for _, service := range []*accrual.Service{f.App.Services.Accrual, accrual.NewService(secondStore)} {
			group.Go(func() { assert.NoError(t, service.PostAccruals(t.Context())) })
		}
		group.Wait()
	}

	assert.Len(t, f.listAccruals(), periodCount)
	assert.EqualValues(t, 7*periodCount, testserver.Decode[api.PtoOverview](f.dana.Get("/pto")).Balances[0].Available)
}

func TestPostAccruals_PostsEachDateOnceAfterPayPeriodChanges(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.postAccrualsAt("01-17 01:00")
	f.UpdateSettings(JSON{"payPeriodStart": "2027-01-07"})
	f.assignMembers(f.policy, JSON{"all": true})

	f.postAccrualsAt("02-04 01:00")

	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7", "2027-01-17 2027-01-20 +2", "2027-01-21 2027-02-03 +7"}, f.listAccruals())
}

func TestPostAccruals_StopsAtCapAcrossMissedPeriods(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := buildPolicyInput(f.policy.PtoTypeID, 7)
	input.Cap = new(10.0)
	f.putPolicy(input).RequireSuccess()

	f.postAccrualsAt("02-14 01:00")

	assert.Equal(t, []string{"2027-01-03 2027-01-16 +7", "2027-01-17 2027-01-30 +3"}, f.listAccruals())
}

func TestPostAccruals_SkipsPeriodThatEndsWhileMemberIsInactive(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.DeactivateMember(f.dana.ID)
	f.postAccrualsAt("01-17 01:00")
	f.UpdateMember(f.dana.ID, JSON{"active": true})

	f.postAccrualsAt("01-31 01:00")

	assert.Equal(t, []string{"2027-01-17 2027-01-30 +7"}, f.listAccruals())
}

func TestPostAccruals_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	expectedQueryCount := f.CountQueries(func() { f.postAccrualsAt("01-17 01:00") })
	f.CreateMember("Theo Marsh")
	f.assignMembers(f.policy, JSON{"all": true})

	assert.Equal(t, expectedQueryCount, f.CountQueries(func() { f.postAccrualsAt("03-01 01:00") }))
}

func TestGetOverview_ShowsNextAccrual(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	balance := testserver.Decode[api.PtoOverview](f.dana.Get("/pto")).Balances[0]

	assert.Equal(t, &api.NextAccrual{Date: "2027-01-17", Amount: 7}, balance.NextAccrual)
}
