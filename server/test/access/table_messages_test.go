package access_test

import "github.com/samber/lo"

func (o *organization) buildAudience() JSON {
	return JSON{"unitIds": []any{o.otherUnitID}, "memberIds": []any{o.counterpart.ID}}
}

func buildMessageRows(o *organization) []row {
	message, broadcast := JSON{"id": o.messageID}, JSON{"id": o.broadcastID}
	return []row{
		{route: "GET /messages", allowed: members},
		{route: "GET /messages/sent", allowed: members},
		{route: "GET /messages/unread-count", allowed: members},
		{route: "POST /messages", allowed: onlyAdmin, body: JSON{
			"id": newRecordID, "audience": o.buildAudience(), "subject": "Road closure", "body": "Use Elm Street.", "attachmentIds": []any{o.unusedUploadID},
		}},
		{route: "POST /messages/recipient-count", allowed: onlyAdmin, body: o.buildAudience()},
		{route: "GET /messages/{id}", allowed: workerAndAdmin, params: message, isHidden: true},
		{route: "POST /messages/{id}/read", allowed: workerAndAdmin, params: message, isHidden: true},
		{route: "GET /messages/{id}/recipients", allowed: onlyAdmin, params: broadcast},
		{route: "DELETE /messages/{id}", allowed: onlyAdmin, params: broadcast},
		{route: "POST /attachments", allowed: onlyAdmin, body: JSON{"id": newRecordID, "file": pdfContent, "fileName": "Map.pdf"}},
		{route: "GET /attachments/{id}", allowed: workerAndAdmin, params: JSON{"id": o.attachmentID}, isHidden: true},
		{route: "GET /attachments/{id}", allowed: onlyAdmin, params: JSON{"id": o.unusedUploadID}, isHidden: true},
	}
}

func buildEventRows(o *organization) []row {
	event := JSON{"id": o.eventID}
	eventBody := JSON{"unitIds": []any{o.otherUnitID}, "title": "Ladder drill", "start": parseTime("01-13 09:00"), "end": parseTime("01-13 11:00")}
	return []row{
		{route: "GET /events", allowed: members, params: lo.Assign(januaryRange, JSON{"allUnits": true})},
		{route: "GET /events/all", allowed: onlyAdmin},
		{route: "POST /events", allowed: onlyAdmin, body: lo.Assign(eventBody, JSON{"id": newRecordID})},
		{route: "GET /events/{id}", allowed: unitAndAdmin, params: event, isHidden: true},
		{route: "PATCH /events/{id}", allowed: onlyAdmin, params: event, body: eventBody},
		{route: "POST /events/{id}/cancel", allowed: onlyAdmin, params: event},
		{route: "GET /calendar-subscription", allowed: members},
		{route: "POST /calendar-subscription", allowed: members, writesOnRepeat: true},
		{route: "DELETE /calendar-subscription", allowed: members},
		{route: "GET /calendar/{id}/{secret}/turnout.ics", allowed: everyone, params: JSON{"id": o.feedID, "secret": o.feedSecret}},
	}
}

func buildNotificationRows(o *organization) []row {
	return []row{
		{route: "GET /prefs", allowed: members},
		{route: "PUT /prefs", allowed: members, body: JSON{"categories": JSON{"swap": false}}},
		{route: "GET /notifications", allowed: members},
		{route: "GET /notifications/unread-count", allowed: members},
		{route: "POST /notifications/read", allowed: members},
		{route: "POST /notifications/{id}/read", allowed: onlyWorker, params: JSON{"id": o.notificationID}, isHidden: true},
		{route: "POST /push-tokens", allowed: members, body: JSON{"token": privatePushToken, "platform": "android"}},
		{route: "POST /push-tokens/unregister", allowed: members, body: JSON{"token": privatePushToken}},
		{route: "GET /live", allowed: members},
	}
}
