package inbox_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type historyRow struct {
	action, actorName, reason string
	isSelfDecision            bool
}

func listSwapHistory(client *testserver.Client, id uuid.UUID) []historyRow {
	detail := testserver.Decode[api.RequestDetail](client.Get("/requests/%s?kind=swap", id))
	return lo.Map(detail.History, func(entry api.HistoryEntry, _ int) historyRow {
		return historyRow{entry.Action, lo.FromPtr(entry.Actor).DisplayName, entry.Reason, entry.IsSelfDecision}
	})
}

func TestGetRequestDetail_ListsActorsAndReasons(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	cover := f.createAcceptedCover(f.worker)

	f.supervisor.Post("/swaps/"+cover.ID.String()+"/deny", testserver.JSON{"reason": "Training day"}).RequireSuccess()

	assert.Equal(t, []historyRow{
		{action: "swap.created", actorName: "Dana Whitlock"},
		{action: "swap.accepted", actorName: "Theo Marsh"},
		{action: "swap.denied", actorName: "Omar Reyes", reason: "Training day"},
	}, listSwapHistory(f.worker, cover.ID))
}

func TestGetRequestDetail_MarksAdminsDecisionWhenEveryApproverIsAParty(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateMember(f.Admin.ID, testserver.JSON{"positionIds": []uuid.UUID{f.Position.ID}})
	cover := f.createOfferToAnyone(f.supervisor)
	f.Admin.PostAction("/swaps/%s/accept", cover.ID).RequireSuccess()

	f.Admin.PostAction("/swaps/%s/approve", cover.ID).RequireSuccess()

	assert.Contains(t, listSwapHistory(f.supervisor, cover.ID), historyRow{action: "swap.approved", actorName: f.Admin.DisplayName, isSelfDecision: true})
}

func TestGetRequestDetail_ListsExpiryOnceWithAndWithoutJob(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	offer := f.createOfferToAnyone(f.worker)
	f.Clock.FreezeAt(offer.ExpiresAt)
	expectedHistory := []historyRow{{action: "swap.created", actorName: "Dana Whitlock"}, {action: "swap.expired"}}

	assert.Equal(t, expectedHistory, listSwapHistory(f.worker, offer.ID))
	require.NoError(t, f.App.Services.Swap.ExpireRequests(t.Context()))
	assert.Equal(t, expectedHistory, listSwapHistory(f.worker, offer.ID))
}

func TestGetRequestDetail_OmitsHistoryOfAnotherRecordWithSameID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	input := api.SwapInput{ID: &f.colleague.ID, Type: api.SwapTypeCover, RequesterShiftID: f.createShift(f.worker).ID}

	f.worker.Post("/swaps", input).RequireSuccess()

	assert.Equal(t, []historyRow{{action: "swap.created", actorName: "Dana Whitlock"}}, listSwapHistory(f.worker, *input.ID))
}

func TestGetRequestDetail_IsReadableOnlyByOwnerAndApprovers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	owner := f.CreateSupervisor("Victor Amadi", f.Unit)
	requests := f.createRequestSet(owner)
	idsByKind := map[string]uuid.UUID{"swap": requests.cover.ID, "bid": requests.bid.ID, "time_off": requests.timeOff.ID, "correction": requests.correction.ID}
	otherSupervisor, foreignAdmin := f.CreateSupervisor("Nora Quinn", f.CreateUnit("Station 2")), f.CreateOrganization("CEDAR-FALLS").Admin

	for kind, id := range idsByKind {
		for _, reader := range []*testserver.Client{owner, f.supervisor, f.Admin} {
			assert.NotEmpty(t, testserver.Decode[api.RequestDetail](reader.Get("/requests/%s?kind=%s", id, kind)).History, kind)
		}
		for _, unauthorizedClient := range []*testserver.Client{f.worker, otherSupervisor, foreignAdmin} {
			unauthorizedClient.Get("/requests/%s?kind=%s", id, kind).RequireError(http.StatusNotFound, "not_found")
		}
	}
}
