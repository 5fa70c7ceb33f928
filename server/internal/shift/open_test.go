package shift_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestListOpenShifts_AppliesFilters(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	withBid := server.CreateShift(nil, "01-11 07:00", "01-11 15:00")
	withWithdrawnBid := server.CreateShift(nil, "01-12 07:00", "01-12 15:00")
	otherPosition := server.CreateShift(nil, "01-13 07:00", "01-13 15:00", testserver.WithPosition(server.CreatePosition("Captain")))
	dana.Post("/bids", testserver.JSON{"shiftId": withBid.ID}).RequireSuccess()
	bid := testserver.Decode[api.Bid](dana.Post("/bids", testserver.JSON{"shiftId": withWithdrawnBid.ID}))
	dana.PostAction("/bids/%s/withdraw", bid.ID).RequireSuccess()

	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                     listIDs(withBid, withWithdrawnBid, otherPosition),
		"?filter=all":          listIDs(withBid, withWithdrawnBid, otherPosition),
		"?filter=my_positions": listIDs(withBid, withWithdrawnBid),
		"?filter=my_bids":      listIDs(withBid),
	} {
		assert.Equal(t, expectedIDs, listIDs(listShifts(dana, openShiftsPath+query)...), query)
	}
}

func TestListOpenShifts_KeepsClosedShiftUntilItEnds(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.CreateMember("Dana Whitlock")
	server.CreateShift(nil, "01-11 07:00", "01-11 15:00", testserver.WithBidCloseAt("01-09 17:00"))
	inProgress := server.CreateShift(nil, "01-11 07:00", "01-11 15:01", testserver.WithBidCloseAt("01-09 17:00"))
	server.SetClock("01-11 15:00")

	shifts := listShifts(dana, openShiftsPath)

	require.Equal(t, listIDs(inProgress), listIDs(shifts...))
	assert.Equal(t, "bidding_closed", shifts[0].BlockedReason.Code)
	assert.NotContains(t, shifts[0].AllowedActions, api.ShiftActionBid)
}
