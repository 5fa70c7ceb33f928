package bid_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/test/testserver"
)

func (f fixture) notifyClosedBidding(t *testing.T, localTime string) {
	f.SetClock(localTime)
	assert.NoError(t, f.App.Services.Bid.NotifyClosedBidding(t.Context()))
}

func TestNotifyClosedBidding_TellsOnlyUnitApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	supervisor := f.CreateSupervisor("Omar Reyes", f.Unit)
	otherSupervisor := f.CreateSupervisor("Elena Vasquez", f.CreateUnit("Station 2"))

	f.notifyClosedBidding(t, "01-10 17:00")

	assert.Equal(t, []string{"bidding_closed"}, f.ListNotificationKinds(supervisor))
	assert.Empty(t, f.ListNotificationKinds(otherSupervisor))
	assert.Empty(t, f.ListNotificationKinds(f.dana))
}

func TestNotifyClosedBidding_NotifiesOnceForConcurrentRuns(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { f.notifyClosedBidding(t, "01-10 17:00") })
	}
	group.Wait()

	assert.Equal(t, []string{"bidding_closed"}, f.ListNotificationKinds(f.Admin))
}

func TestNotifyClosedBidding_NotifiesAgainAtExtendedBidCloseAt(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.notifyClosedBidding(t, "01-10 17:00")
	f.UpdateShift(f.shift.ID, testserver.JSON{"bidCloseAt": testserver.ParseTime("01-10 20:00")})
	f.notifyClosedBidding(t, "01-10 19:59")
	require.Len(t, f.ListNotificationKinds(f.Admin), 1)

	f.notifyClosedBidding(t, "01-10 20:00")

	assert.Len(t, f.ListNotificationKinds(f.Admin), 2)
}

func TestNotifyClosedBidding_SummarizesSeveralShifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(nil, "01-12 07:00", "01-12 19:00", testserver.WithBidCloseAt("01-10 16:00"))

	f.notifyClosedBidding(t, "01-10 17:00")

	assert.Equal(t, []string{"bidding_closed_summary"}, f.ListNotificationKinds(f.Admin))
}
