package timeoff_test

import (
	"net/http"
	"testing"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// createCreditedCover has a colleague cover Dana's shift on 01-11, which stays credited to her.
func (f fixture) createCreditedCover() {
	f.UpdateSettings(JSON{"isPublicAgency": true, "coverCreditRule": "first_scheduled"})
	theo := f.CreateMember("Theo Marsh")
	input := JSON{"type": "cover", "requesterShiftId": f.CreateShift(f.dana, "01-11 07:00", "01-11 15:00").ID, "counterpartId": theo.ID}
	cover := testserver.Decode[api.SwapRequest](f.dana.Post("/swaps", input))
	theo.PostAction("/swaps/%s/accept", cover.ID).RequireSuccess()
	f.supervisor.PostAction("/swaps/%s/approve", cover.ID).RequireSuccess()
}

func TestCreateRequest_RefusesHoursCreditedThroughCover(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.createCreditedCover()

	f.postRequest("01-11").RequireError(http.StatusConflict, "time_off_hours_credited")
}

func TestApprove_RefusesHoursCreditedAfterSubmission(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	request := f.createRequest("01-11")
	f.createCreditedCover()

	f.postApproval(request).RequireError(http.StatusConflict, "time_off_hours_credited")
}
