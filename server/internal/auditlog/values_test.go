package auditlog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestShiftEdit_LogsActorValuesAndReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.UpdateShift(f.createShift(f.dana).ID, testserver.JSON{"assigneeId": f.theo.ID, "reason": " Dana is in training "})

	entry := getLatestEntry(f.Server)
	assert.Equal(t, f.Admin.ID, entry.Actor.ID)
	assert.Equal(t, f.dana.ID.String(), entry.OldValues["assigneeId"])
	assert.Equal(t, f.theo.ID.String(), entry.NewValues["assigneeId"])
	assert.Equal(t, "Dana is in training", entry.Reason)
}

func TestDeactivation_LogsReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.UpdateMember(f.dana.ID, testserver.JSON{"active": false, "reason": "Retired"})

	assert.Equal(t, "Retired", getEntry(t, getPage(f.Server, "kind=member").Items, "member.deactivated").Reason)
}

func TestSwapInvalidation_LogsPartiesAndShifts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	shift := f.createShift(f.theo)
	f.offerSwap(shift)

	f.UpdateShift(shift.ID, testserver.JSON{"status": "cancelled"})

	entry := getLatestEntry(f.Server)
	assert.Subset(t, entry.NewValues, map[string]any{"status": "cancelled", "requesterId": f.dana.ID.String(), "counterpartId": f.theo.ID.String()})
	assert.Equal(t, "Station 1", entry.Names[f.Unit.ID.String()])
}

func TestAccrualAssignment_LogsReplacedPolicy(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	vacation := s.CreatePtoType("Vacation", api.PtoUnitHours)

	for _, name := range []string{"Probation", "Regular"} {
		policy := testserver.Decode[api.AccrualPolicy](
			s.Admin.Post("/accrual-policies", api.AccrualPolicyInput{Name: name, PtoTypeID: vacation.ID, Tiers: []api.AccrualTier{{Amount: 4}}}))
		s.Admin.Post("/accrual-policies/"+policy.ID.String()+"/members", testserver.JSON{"all": true}).RequireSuccess()
	}

	assert.Equal(t, "Probation", getEntry(t, getPage(s, "kind=time_off").Items, "accrual_policy.unassigned").NewValues["name"])
}
