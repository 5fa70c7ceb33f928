package accrual_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type JSON = testserver.JSON

// fixture is an organization in which Dana earns 7 hours per pay period from 2027-01-03 on.
type fixture struct {
	*testserver.Server
	t      *testing.T
	dana   *testserver.Client
	policy api.AccrualPolicy
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.Start(t)
	f := fixture{Server: server, t: t, dana: server.CreateMember("Dana Whitlock")}
	f.policy = f.createPolicy(buildPolicyInput(server.CreatePtoType("Vacation", api.PtoUnitHours).ID, 7))
	f.assignMembers(f.policy, JSON{"memberIds": []uuid.UUID{f.dana.ID}})
	return f
}

func buildPolicyInput(ptoTypeID uuid.UUID, amount float64) api.AccrualPolicyInput {
	return api.AccrualPolicyInput{Name: fmt.Sprintf("%v hours", amount), PtoTypeID: ptoTypeID, Tiers: []api.AccrualTier{{Amount: amount}}}
}

func (f fixture) createPolicy(input api.AccrualPolicyInput) api.AccrualPolicy {
	return testserver.Decode[api.AccrualPolicy](f.Admin.Post("/accrual-policies", input))
}

func (f fixture) putPolicy(input api.AccrualPolicyInput) *testserver.Response {
	return f.Admin.Put("/accrual-policies/"+f.policy.ID.String(), input)
}

func (f fixture) assignMembers(policy api.AccrualPolicy, input JSON) api.AccrualPolicy {
	return testserver.Decode[api.AccrualPolicy](f.Admin.Post("/accrual-policies/"+policy.ID.String()+"/members", input))
}

func (f fixture) postAccrualsAt(localTime string) {
	f.SetClock(localTime)
	require.NoError(f.t, f.App.Services.Accrual.PostAccruals(f.t.Context()))
}

// listAccruals returns Dana's ledger, oldest first, as "2027-01-03 2027-01-16 +7".
func (f fixture) listAccruals() []string {
	response := f.Admin.Get("/pto/ledger?memberId=%s&ptoTypeId=%s", f.dana.ID, f.policy.PtoTypeID)
	accruals := lo.Map(testserver.Decode[api.PtoLedgerEntryList](response).Items, func(entry api.PtoLedgerEntry, _ int) string {
		return fmt.Sprintf("%s %s +%v", *entry.StartDate, *entry.EndDate, entry.AvailableChange)
	})
	slices.Reverse(accruals)
	return accruals
}
