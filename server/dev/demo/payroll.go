package demo

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// unapprovedNames still wait for the approval of the previous pay period.
var unapprovedNames = []string{workerName, "Marcus Hale", "Hana Novak", "Rosa Medina", "Owen Tate"}

func (l *loader) loadPayroll() {
	currentStart := l.getActor(adminName).Organization.FindPayPeriod(l.today).StartDate
	l.loadPayRules(currentStart)

	l.clock.RunFrom(currentStart.AddDays(1).At("09:00", location))
	admin, period := l.getActor(adminName), currentStart.AddDays(-1)
	for _, name := range []string{"Priya Lund", "Paula Nash"} {
		lo.Must(l.Payroll.ElectCompTime(l.ctx, l.getActor(name), api.CompTimeElectionInput{Period: period, Minutes: 6 * 60}))
	}
	for _, entry := range slices.Concat(stationRoster, dispatchRoster) {
		if !slices.Contains(unapprovedNames, entry.name) {
			lo.Must(l.Payroll.ApproveTimecard(l.ctx, admin, api.TimecardApprovalInput{Period: period, MemberID: l.memberIDs[entry.name]}))
		}
	}
	l.clock.RunFrom(currentStart.AddDays(1).At("15:30", location))
	lo.Must(l.Payroll.CreateExport(l.ctx, admin, api.PayrollExportInput{Period: period}))
}

func (l *loader) loadPayRules(workPeriodStart orgtime.Date) {
	l.clock.RunFrom(l.getInstant(firstDayOffset-5, "11:00"))
	admin := l.getActor(adminName)
	loadRule := func(input api.PayRuleInput, audience api.Audience) {
		input.WorkPeriodStart, input.WorkPeriodStartTime, input.HoursSource = workPeriodStart, "07:00", api.HoursSourcePunches
		rule := lo.Must(l.Payroll.CreateRule(l.ctx, admin, input))
		lo.Must(l.Payroll.AssignRule(l.ctx, admin, rule.ID, api.PayRuleAssignmentInput{StartDate: workPeriodStart.AddDays(-28), Audience: audience}))
	}
	selectUnits := func(names ...string) api.Audience {
		return api.Audience{UnitIDs: new(lo.Values(lo.PickByKeys(l.unitIDs, names)))}
	}

	loadRule(api.PayRuleInput{
		Name: "Fire crews", Kind: api.PayRuleKindFire, WorkPeriodDays: 14,
		CompTimeBank: &api.CompTimeBank{PtoTypeID: l.ptoTypeIDs["Comp time"], CapHours: 480, IsPublicSafety: true},
	}, selectUnits("Station 1", "Station 2", "Station 3"))
	loadRule(api.PayRuleInput{
		Name: "Dispatchers", Kind: api.PayRuleKindWeekly, WorkPeriodDays: 7, CountsTimeOff: new(true),
		CompTimeBank: &api.CompTimeBank{PtoTypeID: l.ptoTypeIDs["Comp time"], CapHours: 240},
	}, selectUnits("Dispatch"))
	loadRule(api.PayRuleInput{Name: "Chief officers", Kind: api.PayRuleKindExempt, WorkPeriodDays: 7}, api.Audience{MemberIDs: &[]uuid.UUID{admin.ID}})

	timeOffCodes := lo.MapToSlice(map[string]string{"Vacation": "VAC", "Sick": "SICK", "Comp time": "CTU"}, func(name, code string) api.TimeOffPayCode {
		return api.TimeOffPayCode{PtoTypeID: l.ptoTypeIDs[name], Code: code}
	})
	lo.Must(l.Payroll.UpdatePayCodes(l.ctx, admin, api.PayCodes{Regular: "REG", Overtime: "OT", CompTime: "CTE", TimeOff: timeOffCodes}))
}
