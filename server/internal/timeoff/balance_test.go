package timeoff_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestAdjustBalance_IsExactToThreeDecimals(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 0.1)

	f.postAdjustment(f.dana, JSON{"amount": 0.202}).RequireSuccess()

	assert.Equal(t, "0.302/0/0", f.getBalance())
}

func TestAdjustBalance_SetsAvailableOnceForRepeatedID(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	input := JSON{"id": uuid.New(), "mode": "set", "amount": 24}
	f.postAdjustment(f.dana, input).RequireSuccess()
	f.createApprovedRequest("06-14")

	f.postAdjustment(f.dana, input).RequireSuccess()

	assert.Equal(t, "16/0/8", f.getBalance())
}

func TestAdjustBalance_RefusesNegativeResult(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 8)

	f.postAdjustment(f.dana, JSON{"amount": -8.001}).RequireError(http.StatusUnprocessableEntity, "negative_balance")
}

func TestBalanceAdministration_RefusesSupervisor(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 8)
	input := JSON{"ptoTypeId": f.ptoType.ID, "amount": 8, "reason": "Award"}

	f.supervisor.Post("/members/"+f.dana.ID.String()+"/pto-adjustments", input).RequireError(http.StatusForbidden, "forbidden")
	f.supervisor.Get("/pto/balances").RequireError(http.StatusForbidden, "forbidden")
}

func TestGetOverview_HasBalanceForEveryActiveType(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 8)
	sickType, archivedType := f.CreatePtoType("Sick", api.PtoUnitDays), f.CreatePtoType("Floating", api.PtoUnitDays)
	f.Admin.Patch("/pto-types/"+archivedType.ID.String(), JSON{"archived": true}).RequireSuccess()

	overview := testserver.Decode[api.PtoOverview](f.dana.Get("/pto"))

	expectedBalances := []api.PtoBalance{{MemberID: f.dana.ID, PtoTypeID: sickType.ID}, {MemberID: f.dana.ID, PtoTypeID: f.ptoType.ID, Available: 8}}
	assert.Equal(t, expectedBalances, overview.Balances)
}

func TestListLedger_PagesEveryChangeNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t, 40)
	f.dana.PostAction("/timeoff/%s/cancel", f.createApprovedRequest("06-14").ID).RequireSuccess()

	firstPage := testserver.Decode[api.PtoLedgerEntryList](f.dana.Get("/pto/ledger?ptoTypeId=%s&limit=3", f.ptoType.ID))
	secondPage := testserver.Decode[api.PtoLedgerEntryList](f.dana.Get("/pto/ledger?ptoTypeId=%s&cursor=%s", f.ptoType.ID, *firstPage.NextCursor))

	actualEntries := lo.Map(slices.Concat(firstPage.Items, secondPage.Items), func(entry api.PtoLedgerEntry, _ int) string {
		return fmt.Sprintf("%s %v/%v", entry.Cause, entry.AvailableAfter, entry.PendingAfter)
	})
	assert.Equal(t, []string{"refund 40/0", "approval 32/0", "request 40/8", "adjustment 40/0"}, actualEntries)
}
