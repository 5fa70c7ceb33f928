package swap_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestOfferToAnyone_NotifiesOnlyEligibleMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	unqualifiedMember, scheduledMember := f.createUnqualifiedMember("Ben Osei"), f.CreateMember("Nia Coleman")
	f.CreateShift(scheduledMember, "01-11 11:00", "01-11 19:00")

	f.createOfferToAnyone()

	assert.Contains(t, f.ListNotificationKinds(f.counterpart), "cover_created")
	for _, member := range []*testserver.Client{f.requester, unqualifiedMember, scheduledMember} {
		assert.NotContains(t, f.ListNotificationKinds(member), "cover_created", member.DisplayName)
	}
}

func TestOfferToAnyone_GoesToOneOfConcurrentAcceptors(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createOfferToAnyone()
	acceptors := []*testserver.Client{f.counterpart, f.CreateMember("Nia Coleman")}

	responses := testserver.RunConcurrently(
		func() *testserver.Response { return sendAction(acceptors[0], request, api.SwapActionAccept) },
		func() *testserver.Response { return sendAction(acceptors[1], request, api.SwapActionAccept) },
	)

	statuses := testserver.ListStatuses(responses)
	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, &acceptors[lo.IndexOf(statuses, http.StatusOK)].ID, getRequest(f.requester, request).CounterpartID)
	responses[lo.IndexOf(statuses, http.StatusConflict)].RequireError(http.StatusConflict, "cover_taken")
}

func TestOfferToAnyone_IsUnavailableToIneligibleMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.createOfferToAnyone()
	member := f.createUnqualifiedMember("Ben Osei")

	member.Get("/swaps/%s", request.ID).RequireError(http.StatusNotFound, "not_found")
	sendAction(member, request, api.SwapActionAccept).RequireError(http.StatusConflict, "position_not_held")
	sendAction(member, request, api.SwapActionHide).RequireError(http.StatusConflict, "position_not_held")
}
