package access_test

import (
	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

var parseTime = testserver.ParseTime

func (o *organization) createDayShift(assignee *testserver.Client, date string, overrides ...func(*api.ShiftInput)) uuid.UUID {
	return o.CreateShift(assignee, date+" 07:00", date+" 15:00", overrides...).ID
}

func (o *organization) createShifts() {
	o.shiftID, o.counterpartShiftID = o.createDayShift(o.clients[worker], "01-11"), o.createDayShift(o.counterpart, "01-12")
	o.draftID = o.createDayShift(o.clients[worker], "01-13", func(input *api.ShiftInput) {
		input.Status, input.Notes = new(api.ShiftStatusDraft), new(privateDraftNotes)
	})
	o.openShiftID, o.mandatoryShiftID = o.createDayShift(nil, "01-14"), o.createDayShift(nil, "01-15")
	o.shiftWithoutBidsID = o.createDayShift(nil, "01-22")
	o.bidID = decodeID(o.clients[worker].Post("/bids", JSON{"shiftId": o.openShiftID, "note": privateBidNote}))
	assignment := JSON{"memberId": o.workerID, "kind": "mandatory", "reason": privateAwardReason}
	o.Admin.Post("/shifts/"+o.mandatoryShiftID.String()+"/assign", assignment).RequireSuccess()
	o.requirementID = decodeID(o.Admin.Put("/staffing-requirements/"+uuid.NewString(), o.buildRequirementBody(1)))
}

func (o *organization) buildRequirementBody(minCount int) JSON {
	return JSON{"unitId": o.Unit.ID, "positionId": o.Position.ID, "weekdays": []any{1, 6}, "startTime": "07:00", "endTime": "15:00", "minCount": minCount}
}

func (o *organization) createSwaps() {
	createCover := func(requester *testserver.Client, date string, counterpartID *uuid.UUID) uuid.UUID {
		return decodeID(requester.Post("/swaps", JSON{"type": "cover", "requesterShiftId": o.createDayShift(requester, date), "counterpartId": counterpartID}))
	}
	o.sentSwapID = createCover(o.clients[worker], "01-18", &o.counterpart.ID)
	o.receivedSwapID = createCover(o.counterpart, "01-19", &o.workerID)
	o.openOfferID = createCover(o.counterpart, "01-20", nil)
	o.acceptedSwapID = createCover(o.clients[worker], "01-21", &o.counterpart.ID)
	o.counterpart.Post("/swaps/"+o.acceptedSwapID.String()+"/accept", JSON{"reason": privateSwapReason}).RequireSuccess()
}

func (o *organization) createTimeOff() {
	setBalance := func(member caller, amount any, reason string) {
		adjustment := JSON{"ptoTypeId": o.ptoTypeID, "mode": "set", "amount": amount, "reason": reason}
		o.Admin.Post("/members/"+o.clients[member].ID.String()+"/pto-adjustments", adjustment).RequireSuccess()
	}
	requestDayOff := func(date string) uuid.UUID {
		return decodeID(o.clients[worker].Post("/timeoff", JSON{"ptoTypeId": o.ptoTypeID, "startDate": date, "endDate": date, "note": privateTimeOffNote}))
	}
	for _, member := range members {
		setBalance(member, 40, "Opening balance")
	}
	o.vacatedShiftID = o.createDayShift(o.clients[worker], "01-26")
	o.pendingTimeOffID, o.approvedTimeOffID = requestDayOff("2027-01-25"), requestDayOff("2027-01-26")
	o.Admin.Post("/timeoff/"+o.approvedTimeOffID.String()+"/approve", JSON{"reason": privateDecisionReason}).RequireSuccess()
	setBalance(worker, rawJSON(privateBalance), privateAdjustmentReason)

	o.accrualPolicyID = decodeID(o.Admin.Post("/accrual-policies", JSON{"name": "Line staff", "ptoTypeId": o.ptoTypeID, "tiers": []any{JSON{"minYears": 0, "amount": 4}}}))
	o.Admin.Post("/accrual-policies/"+o.accrualPolicyID.String()+"/members", JSON{"memberIds": []any{o.workerID}}).RequireSuccess()
}

func (o *organization) createPunch(member *testserver.Client, kind, localTime string) uuid.UUID {
	return decodeID(member.Post("/punches", JSON{
		"clientId": uuid.New(), "kind": kind, "deviceTime": parseTime(localTime), "lat": rawJSON(privateLatitude), "lng": rawJSON(privateLongitude),
	}))
}

func (o *organization) createPunches() {
	o.createDayShift(o.clients[worker], "01-04")
	o.punchID = o.createPunch(o.clients[worker], "in", "01-04 07:00")
	o.createPunch(o.clients[worker], "out", "01-04 15:00")
	correction := JSON{"type": "change", "punchId": o.punchID, "inTime": parseTime("01-04 06:30"), "reason": privateCorrectionReason}
	o.correctionID = decodeID(o.clients[worker].Post("/corrections", correction))
	// A shift in progress puts the worker in GET /on-duty.
	o.CreateShift(o.clients[worker], "01-08 05:00", "01-08 13:00")
}

func (o *organization) createMessages() {
	upload := row{route: "POST /attachments", body: JSON{"file": pdfContent}}.buildRequest()
	o.attachmentID, o.unusedUploadID = decodeID(upload.sendAs(o.Admin)), decodeID(upload.sendAs(o.Admin))
	o.messageID = decodeID(o.Admin.Post("/messages", JSON{
		"audience": JSON{"memberIds": []any{o.workerID}}, "subject": privateMessageSubject, "body": privateMessageBody, "attachmentIds": []any{o.attachmentID},
	}))
	o.broadcastID = decodeID(o.Admin.Post("/messages", JSON{"audience": JSON{"all": true}, "subject": "Hydrant tests", "body": "They start on Monday."}))
	o.eventID = decodeID(o.Admin.Post("/events", JSON{
		"unitIds": []any{o.Unit.ID}, "title": privateEventTitle, "start": parseTime("01-12 09:00"), "end": parseTime("01-12 11:00"),
	}))
	o.notificationID = testserver.Decode[api.NotificationList](o.clients[worker].Get("/notifications")).Items[0].ID
}
