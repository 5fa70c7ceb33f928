package payroll_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

func (f *fixture) listRules() []api.PayRule {
	return testserver.Decode[api.PayRuleList](f.Admin.Get("/pay-rules")).Items
}

func (f *fixture) listRuleMembers(rule api.PayRule) []api.PayRuleMember {
	return testserver.Decode[api.PayRuleMemberList](f.Admin.Get("/pay-rules/%s/members", rule.ID)).Items
}

func setArchived(input *api.PayRuleInput) { input.Archived = new(true) }

func TestListRules_StartsWith40HourWeekForEveryone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	rule := f.listRules()[0]

	assert.Equal(t, []int{40 * 60, 3, 3}, []int{*rule.ThresholdMinutes, *rule.MemberCount, len(f.listRuleMembers(rule))})
}

func TestGetRuleLimits_ListsEveryWorkPeriod(t *testing.T) {
	t.Parallel()

	limits := testserver.Decode[api.PayRuleLimits](startFixture(t).Admin.Get("/pay-rule-limits"))

	assert.Len(t, limits.Thresholds, 47)
	assert.Contains(t, limits.Thresholds, api.LegalThreshold{Kind: api.PayRuleKindFire, WorkPeriodDays: 28, ThresholdMinutes: new(212 * 60)})
}

func TestCreateRule_RefusesUnlawfulRule(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	hoursType, daysType := f.CreatePtoType("Comp time", api.PtoUnitHours), f.CreatePtoType("Personal", api.PtoUnitDays)
	for _, testCase := range []struct {
		override     func(*api.PayRuleInput)
		expectedCode string
	}{
		{func(input *api.PayRuleInput) { input.WorkPeriodDays = 14 }, "invalid_request"},
		{func(input *api.PayRuleInput) { input.ContractThresholdMinutes = new(40*60 + 1) }, "threshold_too_high"},
		{useBank(api.CompTimeBank{PtoTypeID: hoursType.ID, CapHours: 241}), "comp_time_cap_too_high"},
		{useBank(api.CompTimeBank{PtoTypeID: hoursType.ID, CapHours: 481, IsPublicSafety: true}), "comp_time_cap_too_high"},
		{useBank(api.CompTimeBank{PtoTypeID: daysType.ID, CapHours: 240}), "invalid_request"},
	} {
		f.Admin.Post("/pay-rules", buildRuleInput(testCase.override)).RequireError(http.StatusBadRequest, testCase.expectedCode)
	}
}

func TestCreateRule_RefusesCompTimeOutsidePublicAgency(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.UpdateSettings(testserver.JSON{"isPublicAgency": false})
	bank := api.CompTimeBank{PtoTypeID: f.CreatePtoType("Comp time", api.PtoUnitHours).ID, CapHours: 240}

	f.Admin.Post("/pay-rules", buildRuleInput(useBank(bank))).RequireError(http.StatusConflict, "comp_time_not_allowed")
}

func TestCreateRule_StoresRepeatedIDOnce(t *testing.T) {
	t.Parallel()
	f, id := startFixture(t), uuid.New()

	for range 2 {
		f.createRule(func(input *api.PayRuleInput) { input.ID = &id })
	}

	assert.Equal(t, []string{"pay_rule.created"}, f.server.ListAuditActions(id))
}

func TestCreateRule_RefusesIDOfAnotherOrganizationsDefaultRule(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	otherID := f.server.CreateOrganization("CEDAR-FALLS").Admin.OrgID

	f.Admin.Post("/pay-rules", buildRuleInput(func(input *api.PayRuleInput) { input.ID = &otherID })).RequireError(http.StatusConflict, "id_taken")
}

func TestAssignRule_RecordsRepeatedAssignmentOnce(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	rule := f.assignNewRule()

	f.assignRule(rule, periodStart, api.Audience{All: new(true)}).RequireSuccess()

	assert.Equal(t, []string{"pay_rule.created", "pay_rule.assigned"}, f.server.ListAuditActions(rule.ID))
}

func TestUpdateRule_AppliesDefaultRuleToNewMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.updateRule(f.listRules()[0], useFireRule).RequireSuccess()

	assert.Equal(t, 212*60, *getOvertime(f.CreateMember("Theo Marsh")).Rule.ThresholdMinutes)
}

func TestUpdateRule_RefusesToArchiveRuleWithMembers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.updateRule(f.assignNewRule(), setArchived).RequireError(http.StatusConflict, "pay_rule_in_use")
}

func TestUpdateRule_KeepsArchivedRuleForPastDates(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	rule := f.assignNewRule()
	f.assignRule(f.listRules()[0], "2027-01-17", api.Audience{All: new(true)}).RequireSuccess()

	f.updateRule(rule, setArchived).RequireSuccess()

	assert.Equal(t, rule.ID, getOvertime(f.dana).Rule.ID)
}

func TestAssignRule_AppliesToUnitFromDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.CreateShift(f.dana, "01-09 07:00", "01-09 19:00")
	f.CreateShift(f.dana, "01-10 07:00", "01-10 15:00")
	rule := f.createRule(useSchedule)

	f.assignRule(rule, "2027-01-10", api.Audience{UnitIDs: &[]uuid.UUID{f.Unit.ID}}).RequireSuccess()

	assert.Equal(t, 480, getOvertime(f.dana).CreditedMinutes)
	assert.Equal(t, []int{1, 2}, lo.Map(f.listRules(), func(rule api.PayRule, _ int) int { return *rule.MemberCount }))
}

func TestAssignRule_ReplacesLaterAssignments(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	laterRule, rule, audience := f.createRule(), f.createRule(), api.Audience{MemberIDs: &[]uuid.UUID{f.dana.ID}}
	f.assignRule(laterRule, "2027-03-01", audience).RequireSuccess()

	f.assignRule(rule, "2027-02-01", audience).RequireSuccess()

	assert.Empty(t, f.listRuleMembers(laterRule))
	assert.Equal(t, []api.PayRuleMember{{ID: f.dana.ID, DisplayName: "Dana Whitlock", StartDate: new(orgtime.Date("2027-02-01"))}}, f.listRuleMembers(rule))
}

func TestListRuleMembers_EndsDefaultRuleBeforeNextAssignment(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.assignRule(f.createRule(), "2027-02-01", api.Audience{MemberIDs: &[]uuid.UUID{f.dana.ID}}).RequireSuccess()

	expectedMember := api.PayRuleMember{ID: f.dana.ID, DisplayName: "Dana Whitlock", EndDate: new(orgtime.Date("2027-01-31"))}
	assert.Contains(t, f.listRuleMembers(f.listRules()[0]), expectedMember)
}

func TestGetOnDuty_CountsMemberPaidFromScheduleAsOnDuty(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.assignNewRule(useSchedule)
	f.CreateShift(f.dana, "01-18 07:00", "01-19 07:00")

	onDuty := testserver.Decode[api.OnDuty](f.omar.Get("/on-duty"))

	assert.Equal(t, api.OnDutyCounts{ClockedIn: 1}, onDuty.Counts)
}
