package access_test

import "github.com/samber/lo"

func buildTimeOffRows(o *organization) []row {
	ofWorker := JSON{"memberId": o.workerID}
	pendingRequest, approvedRequest := JSON{"id": o.pendingTimeOffID}, JSON{"id": o.approvedTimeOffID}
	timeOff := JSON{"id": newRecordID, "ptoTypeId": o.ptoTypeID, "startDate": "2027-01-10", "endDate": "2027-01-12"}
	timeOffWithExclusion := lo.Assign(timeOff, JSON{"excludedDates": []any{"2027-01-10"}})
	absence := JSON{
		"id": newRecordID, "shiftId": o.shiftID, "memberId": o.workerID, "ptoTypeId": o.ptoTypeID, "start": parseTime("01-11 07:00"), "end": parseTime("01-11 15:00"),
	}
	return []row{
		{route: "GET /pto", allowed: members},
		{route: "GET /pto", allowed: workerAndApprovers, params: ofWorker},
		{route: "GET /pto/ledger", allowed: members, params: JSON{"ptoTypeId": o.ptoTypeID}},
		{route: "GET /pto/ledger", allowed: workerAndApprovers, params: JSON{"ptoTypeId": o.ptoTypeID, "memberId": o.workerID}},
		{route: "GET /pto/balances", allowed: onlyAdmin},
		{route: "POST /members/{id}/pto-adjustments", allowed: onlyAdmin, params: JSON{"id": o.workerID}, body: JSON{
			"id": newRecordID, "ptoTypeId": o.ptoTypeID, "amount": 8, "reason": "Holiday worked",
		}},
		{route: "GET /timeoff", allowed: members},
		{route: "GET /timeoff", allowed: workerAndApprovers, params: ofWorker},
		{route: "POST /timeoff", allowed: members, body: timeOff},
		{route: "POST /timeoff", allowed: members, body: timeOffWithExclusion},
		{route: "POST /timeoff/preview", allowed: members, body: timeOffWithExclusion},
		{route: "GET /timeoff/days", allowed: members, params: januaryRange},
		{route: "GET /timeoff/days", allowed: members, params: lo.Assign(januaryRange, ofWorker)},
		{route: "GET /timeoff/{id}", allowed: workerAndApprovers, params: pendingRequest},
		{route: "POST /timeoff/{id}/approve", allowed: unitApprovers, params: pendingRequest, body: decisionBody},
		{route: "POST /timeoff/{id}/deny", allowed: unitApprovers, params: pendingRequest, body: decisionBody},
		{route: "POST /timeoff/{id}/cancel", allowed: onlyWorker, params: pendingRequest, body: decisionBody},
		{route: "POST /timeoff/{id}/cancel", allowed: workerAndApprovers, params: approvedRequest},
		{route: "POST /absences", allowed: unitApprovers, body: absence},
		{route: "POST /absences/preview", allowed: unitApprovers, body: absence},
	}
}

func buildAccrualRows(o *organization) []row {
	policy := JSON{"id": o.accrualPolicyID}
	policyBody := JSON{"id": newRecordID, "name": "Officers", "ptoTypeId": o.ptoTypeID, "tiers": []any{JSON{"minYears": 0, "amount": 6}}}
	return []row{
		{route: "GET /accrual-policies", allowed: onlyAdmin},
		{route: "POST /accrual-policies", allowed: onlyAdmin, body: policyBody},
		{route: "GET /accrual-policies/{id}", allowed: onlyAdmin, params: policy},
		{route: "PUT /accrual-policies/{id}", allowed: onlyAdmin, params: policy, body: policyBody},
		{route: "DELETE /accrual-policies/{id}", allowed: onlyAdmin, params: policy},
		{route: "GET /accrual-policies/{id}/members", allowed: onlyAdmin, params: policy},
		{route: "POST /accrual-policies/{id}/members", allowed: onlyAdmin, params: policy, body: o.buildAudience()},
		{route: "DELETE /accrual-policies/{id}/members/{memberId}", allowed: onlyAdmin, params: JSON{"id": o.accrualPolicyID, "memberId": o.workerID}},
	}
}

func buildPunchRows(o *organization) []row {
	ofWorker, correction := JSON{"memberId": o.workerID}, JSON{"id": o.correctionID}
	return []row{
		{route: "POST /punches", allowed: members, body: JSON{
			"clientId": newRecordID, "kind": "in", "deviceTime": parseTime("01-08 06:00"), "lat": rawJSON(privateLatitude), "lng": rawJSON(privateLongitude),
		}},
		{route: "GET /clock", allowed: members},
		{route: "GET /on-duty", allowed: allApprovers},
		{route: "GET /timecard", allowed: members},
		{route: "GET /timecard", allowed: workerAndApprovers, params: ofWorker},
		{route: "GET /corrections", allowed: members},
		{route: "GET /corrections", allowed: workerAndApprovers, params: ofWorker},
		{route: "POST /corrections", allowed: members, body: JSON{
			"id": newRecordID, "type": "add", "inTime": parseTime("01-05 07:00"), "outTime": parseTime("01-05 15:00"), "reason": "Phone was off",
		}},
		{route: "POST /corrections", allowed: []caller{supervisor, worker, admin}, body: JSON{
			"id": newRecordID, "type": "change", "memberId": o.workerID, "punchId": o.punchID, "outTime": parseTime("01-04 16:00"), "reason": "Late call",
		}},
		{route: "GET /corrections/{id}", allowed: workerAndApprovers, params: correction},
		{route: "POST /corrections/{id}/approve", allowed: unitApprovers, params: correction, body: decisionBody},
		{route: "POST /corrections/{id}/deny", allowed: unitApprovers, params: correction, body: decisionBody},
		{route: "POST /corrections/{id}/cancel", allowed: onlyWorker, params: correction, body: decisionBody},
	}
}
