package payroll_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// startWithChangeAfterExport corrects Dana's exported timecard on 03-01, three pay periods later.
func startWithChangeAfterExport(t *testing.T) *fixture {
	f, pair := startWithApprovedPair(t)
	f.createExport()
	f.server.SetClock("03-01 07:00")
	f.changeOutTime(pair, "01-04 16:00")
	return f
}

func (f *fixture) runCheck(t *testing.T, localTime string) {
	f.server.SetClock(localTime)
	require.NoError(t, f.server.App.Services.Payroll.CheckExportedPeriods(t.Context()))
}

func (f *fixture) listOutdatedPeriods() []api.OutdatedPayPeriod {
	return testserver.Decode[api.OutdatedPayPeriodList](f.Admin.Get("/outdated-pay-periods")).Items
}

func (f *fixture) countOutdatedNotifications(member *testserver.Client) int {
	return lo.Count(f.server.ListNotificationKinds(member), "exports_outdated")
}

func TestCheckExportedPeriods_ListsPeriodThatChangedAfterExport(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)

	f.runCheck(t, "03-01 08:00")

	assert.Equal(t, []api.OutdatedPayPeriod{{PeriodStart: periodStart}}, f.listOutdatedPeriods())
}

func TestCheckExportedPeriods_ListsApprovedChangeUntilItIsExported(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)
	f.approveTimecard(f.dana)
	f.runCheck(t, "03-01 08:00")
	require.Len(t, f.listOutdatedPeriods(), 1)

	f.createExport()

	assert.Empty(t, f.listOutdatedPeriods())
}

func TestCheckExportedPeriods_LeavesOutUnchangedPeriod(t *testing.T) {
	t.Parallel()
	f, _ := startWithApprovedPair(t)
	f.createExport()

	f.runCheck(t, "03-01 08:00")

	assert.Empty(t, f.listOutdatedPeriods())
}

func TestCheckExportedPeriods_WaitsForMorning(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)

	f.runCheck(t, "03-01 07:59")

	assert.Zero(t, f.countOutdatedNotifications(f.Admin))
}

func TestCheckExportedPeriods_NotifiesOnlyAdmins(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)

	f.runCheck(t, "03-01 08:00")

	assert.Equal(t, 1, f.countOutdatedNotifications(f.Admin))
	assert.Zero(t, f.countOutdatedNotifications(f.omar))
}

func TestCheckExportedPeriods_DoesNotNotifyAgainNextDay(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)
	f.runCheck(t, "03-01 08:00")

	f.runCheck(t, "03-02 08:00")

	assert.Equal(t, 1, f.countOutdatedNotifications(f.Admin))
}

func TestCheckExportedPeriods_NotifiesOnceUnderConcurrency(t *testing.T) {
	t.Parallel()
	f := startWithChangeAfterExport(t)
	f.server.SetClock("03-01 08:00")

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return f.server.App.Services.Payroll.CheckExportedPeriods(t.Context()) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, 1, f.countOutdatedNotifications(f.Admin))
}
