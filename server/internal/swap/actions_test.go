package swap_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type actionsByRole = map[string][]api.SwapAction

var allActions = []api.SwapAction{"accept", "decline", "hide", "approve", "deny", "cancel"}

// These hold the actions that each role has in some status. Any other action is refused with 403, whatever the status.
var (
	namedRequestRoles = actionsByRole{
		"requester":   {"cancel"},
		"counterpart": {"accept", "decline"},
		"supervisor":  {"approve", "deny"},
		"admin":       {"approve", "deny"},
	}
	offerToAnyoneRoles = actionsByRole{
		"requester":        {"cancel"},
		"counterpart":      {"accept", "hide"},
		"colleague":        {"accept", "hide"},
		"other supervisor": {"accept", "hide"},
		"supervisor":       {"accept", "hide", "approve", "deny"},
		"admin":            {"accept", "hide", "approve", "deny"},
	}
)

var transitionCases = map[string]struct {
	createRequest  func(*fixture) api.SwapRequest
	roleActions    actionsByRole
	allowedActions actionsByRole
}{
	"pending_counterpart": {(*fixture).createSwap, namedRequestRoles, lo.PickByKeys(namedRequestRoles, []string{"requester", "counterpart"})},
	"pending_approval":    {(*fixture).createAcceptedSwap, namedRequestRoles, lo.OmitByKeys(namedRequestRoles, []string{"counterpart"})},
	"offered to anyone": {(*fixture).createOfferToAnyone, offerToAnyoneRoles, actionsByRole{
		"requester":        {"cancel"},
		"counterpart":      {"accept", "hide"},
		"colleague":        {"accept", "hide"},
		"other supervisor": {"accept", "hide"},
		"supervisor":       {"accept", "hide"},
	}},
	"approved":                  {func(f *fixture) api.SwapRequest { return applyAction(f.Admin, f.createAcceptedSwap(), "approve") }, namedRequestRoles, nil},
	"denied":                    {func(f *fixture) api.SwapRequest { return applyAction(f.Admin, f.createAcceptedSwap(), "deny") }, namedRequestRoles, nil},
	"cancelled":                 {func(f *fixture) api.SwapRequest { return applyAction(f.requester, f.createAcceptedSwap(), "cancel") }, namedRequestRoles, nil},
	"declined":                  {func(f *fixture) api.SwapRequest { return applyAction(f.counterpart, f.createSwap(), "decline") }, namedRequestRoles, nil},
	"expired before acceptance": {func(f *fixture) api.SwapRequest { return f.expireRequest(f.createSwap()) }, namedRequestRoles, nil},
	"expired after acceptance":  {func(f *fixture) api.SwapRequest { return f.expireRequest(f.createAcceptedSwap()) }, namedRequestRoles, nil},
}

func (f *fixture) expireRequest(request api.SwapRequest) api.SwapRequest {
	f.Clock.FreezeAt(request.ExpiresAt)
	return request
}

// listAllowedActions returns none for a client who may not read the request.
func listAllowedActions(client *testserver.Client, request api.SwapRequest) []api.SwapAction {
	response := client.Get("/swaps/%s", request.ID)
	if response.Status == http.StatusNotFound {
		return nil
	}
	return testserver.Decode[api.SwapRequest](response).AllowedActions
}

// dumpTables returns every row that an action on a request can write.
func (f *fixture) dumpTables(t *testing.T) map[string][]map[string]any {
	return lo.SliceToMap([]string{"swap_requests", "shifts", "audit_entries", "notifications"}, func(table string) (string, []map[string]any) {
		var rows []map[string]any
		require.NoError(t, f.App.Store.DB.Table(table).Order("id").Find(&rows).Error)
		return table, rows
	})
}

func TestSwapActions_RefuseEveryForbiddenTransitionAndChangeNothing(t *testing.T) {
	t.Parallel()
	for name, testCase := range transitionCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixture(t)
			clientsByRole := map[string]*testserver.Client{
				"requester":        f.requester,
				"counterpart":      f.counterpart,
				"colleague":        f.CreateMember("Nia Coleman"),
				"other supervisor": f.CreateSupervisor("Nora Quinn", f.CreateUnit("Station 2")),
				"supervisor":       f.supervisor,
				"admin":            f.Admin,
			}
			request := testCase.createRequest(f)
			expectedRows := f.dumpTables(t)

			for role, client := range clientsByRole {
				assert.ElementsMatch(t, testCase.allowedActions[role], listAllowedActions(client, request), role)
				for _, action := range lo.Without(allActions, testCase.allowedActions[role]...) {
					expectedStatus := lo.Ternary(slices.Contains(testCase.roleActions[role], action), http.StatusConflict, http.StatusForbidden)
					assert.Equal(t, expectedStatus, sendAction(client, request, action).Status, "role=%s action=%s", role, action)
				}
			}

			assert.Equal(t, expectedRows, f.dumpTables(t))
		})
	}
}
