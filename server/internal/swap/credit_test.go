package swap_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func (f *fixture) setCreditRules(swapRule, coverRule api.CreditRule) {
	f.UpdateSettings(testserver.JSON{"isPublicAgency": true, "swapCreditRule": swapRule, "coverCreditRule": coverRule})
}

func listCreditedNames(credits []api.SwapCredit) []string {
	return lo.Map(credits, func(credit api.SwapCredit, _ int) string { return lo.FromPtr(credit.Member).DisplayName })
}

func TestApproveSwap_CreditsWhoeverWorksByDefault(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	approved := applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)

	assert.Equal(t, []string{"Theo Marsh", "Dana Whitlock"}, listCreditedNames(approved.Credits))
	assert.Nil(t, f.GetShift(f.requesterShift.ID).CreditedMemberID)
}

func TestApproveSwap_CreditsMembersFirstScheduled(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleFirstScheduled, api.CreditRuleAssignee)

	applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)

	assert.Equal(t, &f.requester.ID, f.GetShift(f.requesterShift.ID).CreditedMemberID)
	assert.Equal(t, &f.counterpart.ID, f.GetShift(f.counterpartShift.ID).CreditedMemberID)
}

func TestApproveCover_IgnoresSwapCreditRule(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleFirstScheduled, api.CreditRuleAssignee)

	f.createApprovedRequest(f.requester, f.counterpart, buildCoverInput(f.requesterShift, f.counterpart))

	assert.Nil(t, f.GetShift(f.requesterShift.ID).CreditedMemberID)
}

func TestApproveCover_LeavesShiftOnlyWithLastMemberOfChain(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	lastMember := f.CreateMember("Nia Coleman")
	f.createApprovedRequest(f.requester, f.counterpart, buildCoverInput(f.requesterShift, f.counterpart))

	f.createApprovedRequest(f.counterpart, lastMember, buildCoverInput(f.requesterShift, lastMember))

	// The app builds a member's reminders from this list.
	assert.Contains(t, listOwnShiftIDs(lastMember), f.requesterShift.ID)
	assert.NotContains(t, listOwnShiftIDs(f.counterpart), f.requesterShift.ID)
	assert.Empty(t, listOwnShiftIDs(f.requester))
}

func TestApproveCover_KeepsCreditOfEarlierSwap(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleFirstScheduled, api.CreditRuleAssignee)
	lastMember := f.CreateMember("Nia Coleman")
	applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)

	f.createApprovedRequest(f.counterpart, lastMember, buildCoverInput(f.requesterShift, lastMember))

	assert.Equal(t, &f.requester.ID, f.GetShift(f.requesterShift.ID).CreditedMemberID)
}

func TestApproveCover_ClearsCreditWhenShiftReturnsToCreditedMember(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleAssignee, api.CreditRuleFirstScheduled)
	f.createApprovedRequest(f.requester, f.counterpart, buildCoverInput(f.requesterShift, f.counterpart))
	assert.Equal(t, &f.requester.ID, f.GetShift(f.requesterShift.ID).CreditedMemberID)

	f.createApprovedRequest(f.counterpart, f.requester, buildCoverInput(f.requesterShift, f.requester))

	assert.Nil(t, f.GetShift(f.requesterShift.ID).CreditedMemberID)
}

func TestSwap_NamesSameCreditedMembersFromPreviewToApproval(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleFirstScheduled, api.CreditRuleAssignee)

	preview := testserver.Decode[api.SwapPreview](f.requester.Get("/swaps/preview?type=swap&requesterShiftId=%s&counterpartId=%s&counterpartShiftId=%s",
		f.requesterShift.ID, f.counterpart.ID, f.counterpartShift.ID))
	accepted := f.createAcceptedSwap()
	approved := applyAction(f.supervisor, accepted, api.SwapActionApprove)

	assert.Equal(t, []string{"Dana Whitlock", "Theo Marsh"}, listCreditedNames(preview.Credits))
	assert.Equal(t, preview.Credits, accepted.Credits)
	assert.Equal(t, preview.Credits, approved.Credits)
}

func TestUpdateShift_RefusesMoveOntoCreditedMembersTimeOff(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.setCreditRules(api.CreditRuleFirstScheduled, api.CreditRuleAssignee)
	applyAction(f.supervisor, f.createAcceptedSwap(), api.SwapActionApprove)
	f.CreateApprovedDayOff(f.requester, "2027-01-20")

	response := f.Admin.PatchShift(f.requesterShift.ID,
		testserver.JSON{"start": testserver.ParseTime("01-20 07:00"), "end": testserver.ParseTime("01-20 15:00")})

	assert.Equal(t, "Dana Whitlock", response.RequireError(http.StatusConflict, "time_off_overlap").Params["memberName"])
}
