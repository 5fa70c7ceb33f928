package bid_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestGetBid_HidesEditsOfShiftThatBecameDraft(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	bid := f.dana.CreateBid(f.shift)
	expectedShift := bid.Shift
	expectedShift.Status = api.ShiftStatusCancelled

	f.UpdateShift(f.shift.ID, testserver.JSON{
		"status": "draft", "assigneeId": f.theo.ID, "unitId": f.CreateUnit("Station 2").ID, "start": f.shift.Start.Add(time.Hour),
	})

	assert.Equal(t, expectedShift, testserver.Decode[api.RequestDetail](f.dana.Get("/requests/%s?kind=bid", bid.ID)).Item.Bid.Shift)
}
