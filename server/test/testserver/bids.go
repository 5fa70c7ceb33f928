package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

// PostBid sends a bid on shift.
func (c *Client) PostBid(shift api.Shift) *Response {
	return c.Post("/bids", api.BidInput{ShiftID: shift.ID})
}

// CreateBid places a bid on shift.
func (c *Client) CreateBid(shift api.Shift) api.Bid { return Decode[api.Bid](c.PostBid(shift)) }

// GetBidStatus returns the stored status of bid.
func (s *Server) GetBidStatus(bid api.Bid) api.BidStatus {
	var row model.Bid
	require.NoError(s.t, s.App.Store.DB.Where("id = ?", bid.ID).Take(&row).Error)
	return row.Status
}

// ListAwards returns the awards of a shift, newest first.
func (o *Organization) ListAwards(shiftID uuid.UUID) []api.Award {
	return Decode[api.AwardList](o.Admin.Get("/shifts/%s/awards", shiftID)).Items
}
