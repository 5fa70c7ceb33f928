package access_test

import "github.com/samber/lo"

var decisionBody = JSON{"reason": "As discussed"}

func buildBidRows(o *organization) []row {
	bid := JSON{"id": o.bidID}
	return []row{
		{route: "POST /bids", allowed: members, body: JSON{"id": newRecordID, "shiftId": o.shiftWithoutBidsID}},
		{route: "POST /bids/{id}/award", allowed: unitApprovers, params: bid, body: decisionBody},
		{route: "POST /bids/{id}/reject", allowed: unitApprovers, params: bid, body: decisionBody},
		{route: "POST /bids/{id}/withdraw", allowed: onlyWorker, params: bid, body: decisionBody},
		{route: "GET /shifts/{id}/bids", allowed: unitApprovers, params: JSON{"id": o.openShiftID}},
		{route: "GET /shifts/{id}/awards", allowed: unitApprovers, params: JSON{"id": o.mandatoryShiftID}},
	}
}

func buildSwapRows(o *organization) []row {
	terms := JSON{"type": "swap", "requesterShiftId": o.shiftID, "counterpartId": o.counterpart.ID, "counterpartShiftId": o.counterpartShiftID}
	return []row{
		{route: "POST /swaps", allowed: onlyWorker, body: lo.Assign(terms, JSON{"id": newRecordID})},
		{route: "GET /swaps/preview", allowed: onlyWorker, params: terms},
		{route: "GET /swaps/colleague-options", allowed: onlyWorker, params: JSON{"requesterShiftId": o.shiftID}},
		{route: "GET /swaps/shift-options", allowed: members, params: JSON{"assigneeId": o.workerID}},
		{route: "GET /swaps/shift-options", allowed: onlyWorker, params: JSON{"assigneeId": o.counterpart.ID, "requesterShiftId": o.shiftID}},
		{route: "GET /swaps/{id}", allowed: workerAndApprovers, params: JSON{"id": o.acceptedSwapID}, isHidden: true},
		{route: "GET /swaps/{id}", allowed: members, params: JSON{"id": o.openOfferID}},
		{route: "POST /swaps/{id}/accept", allowed: onlyWorker, params: JSON{"id": o.receivedSwapID}, body: decisionBody},
		{route: "POST /swaps/{id}/decline", allowed: onlyWorker, params: JSON{"id": o.receivedSwapID}, body: decisionBody},
		{route: "POST /swaps/{id}/hide", allowed: members, params: JSON{"id": o.openOfferID}},
		{route: "POST /swaps/{id}/approve", allowed: unitApprovers, params: JSON{"id": o.acceptedSwapID}, body: decisionBody},
		{route: "POST /swaps/{id}/deny", allowed: unitApprovers, params: JSON{"id": o.acceptedSwapID}, body: decisionBody},
		{route: "POST /swaps/{id}/cancel", allowed: onlyWorker, params: JSON{"id": o.sentSwapID}, body: decisionBody},
	}
}

func buildInboxRows(o *organization) []row {
	return []row{
		{route: "GET /requests", allowed: members, params: JSON{"tab": "mine"}},
		{route: "GET /requests", allowed: members, params: JSON{"tab": "to_me"}},
		{route: "GET /requests", allowed: allApprovers, params: JSON{"tab": "to_approve"}},
		{route: "GET /requests/counts", allowed: members},
		{route: "GET /requests/{id}", allowed: workerAndApprovers, params: JSON{"id": o.acceptedSwapID, "kind": "swap"}, isHidden: true},
		{route: "GET /requests/{id}", allowed: workerAndApprovers, params: JSON{"id": o.bidID, "kind": "bid"}, isHidden: true},
		{route: "GET /requests/{id}", allowed: workerAndApprovers, params: JSON{"id": o.approvedTimeOffID, "kind": "time_off"}, isHidden: true},
		{route: "GET /requests/{id}", allowed: workerAndApprovers, params: JSON{"id": o.correctionID, "kind": "correction"}, isHidden: true},
	}
}
