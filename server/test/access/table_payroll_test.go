package access_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
)

// endedPeriod is a date of the last pay period that has ended.
const endedPeriod = "2027-01-01"

type payrollRecords struct {
	payRuleID, payrollExportID uuid.UUID
}

func (o *organization) buildPayRuleBody(name string) JSON {
	return JSON{
		"name": name, "kind": "fire", "workPeriodDays": 14, "workPeriodStart": "2027-01-03", "workPeriodStartTime": "07:00", "hoursSource": "punches",
		"compTimeBank": JSON{"ptoTypeId": o.ptoTypeID, "capHours": 240, "isPublicSafety": true},
	}
}

// createPayroll leaves one timecard exported, one approved, and the worker's ready for approval.
func (o *organization) createPayroll() {
	o.UpdateSettings(JSON{"isPublicAgency": true})
	o.payRuleID = decodeID(o.Admin.Post("/pay-rules", o.buildPayRuleBody("Fire")))
	o.Admin.Post("/pay-rules/"+o.payRuleID.String()+"/members", JSON{"startDate": endedPeriod, "audience": JSON{"all": true}}).RequireSuccess()

	o.createDayShift(o.clients[worker], "01-01")
	for _, memberID := range []uuid.UUID{o.counterpart.ID, o.clients[colleague].ID, o.workerID} {
		pair := JSON{"memberId": memberID, "type": "add", "inTime": parseTime("01-01 07:00"), "outTime": parseTime("01-01 15:00"), "reason": "Paper timesheet"}
		o.Admin.Post("/corrections", pair).RequireSuccess()
	}
	o.Admin.Post("/timecards/approve", JSON{"period": endedPeriod, "memberId": o.counterpart.ID}).RequireSuccess()
	o.payrollExportID = decodeID(o.Admin.Post("/payroll-exports", JSON{"period": endedPeriod}))
	o.Admin.Post("/timecards/approve", JSON{"period": endedPeriod, "memberId": o.clients[colleague].ID}).RequireSuccess()
}

func buildPayrollRows(o *organization) []row {
	rule, period := JSON{"id": o.payRuleID}, JSON{"period": endedPeriod}
	ruleBody := lo.Assign(o.buildPayRuleBody("Rescue"), JSON{"id": newRecordID})
	return []row{
		{route: "GET /pay-rule-limits", allowed: onlyAdmin},
		{route: "GET /pay-rules", allowed: onlyAdmin},
		{route: "POST /pay-rules", allowed: onlyAdmin, body: ruleBody},
		{route: "PUT /pay-rules/{id}", allowed: onlyAdmin, params: rule, body: ruleBody},
		{route: "GET /pay-rules/{id}/members", allowed: onlyAdmin, params: rule},
		{route: "POST /pay-rules/{id}/members", allowed: onlyAdmin, params: rule, body: JSON{"startDate": "2026-12-01", "audience": o.buildAudience()}},
		{route: "GET /overtime", allowed: members},
		{route: "GET /overtime", allowed: workerAndApprovers, params: JSON{"memberId": o.workerID}},
		{route: "PUT /comp-time-election", allowed: members, body: JSON{"period": "2027-01-08", "minutes": 60}},
		{route: "GET /timecards", allowed: allApprovers, params: period},
		{route: "POST /timecards/approve", allowed: unitApprovers, body: JSON{
			"period": endedPeriod, "memberId": o.workerID, "expectedTotals": JSON{"regularMinutes": 480, "overtimeMinutes": 0, "timeOffMinutes": 0},
		}},
		{route: "POST /timecards/approve-clean", allowed: allApprovers, body: period},
		{route: "GET /pay-codes", allowed: onlyAdmin},
		{route: "PUT /pay-codes", allowed: onlyAdmin, body: JSON{
			"regular": "R1", "overtime": "O1", "compTime": "C1", "timeOff": []any{JSON{"ptoTypeId": o.ptoTypeID, "code": "S1"}},
		}},
		{route: "GET /payroll-export-preview", allowed: onlyAdmin, params: period},
		{route: "GET /outdated-pay-periods", allowed: onlyAdmin},
		{route: "GET /payroll-exports", allowed: onlyAdmin},
		{route: "POST /payroll-exports", allowed: onlyAdmin, body: JSON{"id": newRecordID, "period": endedPeriod}},
		{route: "GET /payroll-exports/{id}", allowed: onlyAdmin, params: JSON{"id": o.payrollExportID}},
		{route: "GET /payroll-exports/{id}/file", allowed: onlyAdmin, params: JSON{"id": o.payrollExportID, "format": "csv"}},
	}
}
