package bid_test

import (
	"testing"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// fixture has one open shift on 01-11 from 07:00 to 19:00, and two workers of whom dana is the more senior.
type fixture struct {
	*testserver.Server
	dana, theo *testserver.Client
	shift      api.Shift
}

func startFixture(t *testing.T) fixture {
	server := testserver.Start(t)
	shift := server.CreateShift(nil, "01-11 07:00", "01-11 19:00", testserver.WithBidCloseAt("01-10 17:00"))
	return fixture{
		Server: server,
		shift:  shift,
		dana:   server.CreateMember("Dana Whitlock", testserver.WithHireDate("2005-03-01")),
		theo:   server.CreateMember("Theo Marsh", testserver.WithHireDate("2020-03-01")),
	}
}

func (f fixture) awardBid(bid api.Bid) {
	f.Admin.PostAction("/bids/%s/award", bid.ID).RequireSuccess()
}

func (f fixture) listBids() []api.Bid {
	return testserver.Decode[api.BidList](f.Admin.Get("/shifts/%s/bids", f.shift.ID)).Items
}
