package swap

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// transfer is one shift passing to a new assignee. A cover has one transfer and a swap has two.
type transfer struct {
	requestType api.SwapType
	shift       model.Shift
	// recipientID is nil until the counterpart is known.
	recipientID *uuid.UUID
}

// shiftIndex holds the current shifts of some requests by id.
type shiftIndex map[uuid.UUID]model.Shift

func indexShifts(shifts []model.Shift) shiftIndex {
	return lo.KeyBy(shifts, func(shift model.Shift) uuid.UUID { return shift.ID })
}

func loadShiftIndex(tx *database.Tx, requests ...model.SwapRequest) (shiftIndex, error) {
	shiftIDs := lo.FlatMap(requests, func(request model.SwapRequest, _ int) []uuid.UUID { return request.ShiftIDs() })
	shifts, err := database.GetByIDs[model.Shift](tx, shiftIDs)
	return indexShifts(shifts), err
}

// listTransfers returns the transfers of request in the order of its ShiftIDs.
func (i shiftIndex) listTransfers(request model.SwapRequest) []transfer {
	transfers := []transfer{{request.Type, i[request.RequesterShiftID], request.CounterpartID}}
	if request.CounterpartShiftID != nil {
		transfers = append(transfers, transfer{request.Type, i[*request.CounterpartShiftID], &request.RequesterID})
	}
	return transfers
}

// findCreditedMemberID returns who is credited with the hours after the transfer, or nil for an unknown recipient.
// A credit from an earlier transfer holds, whatever the rule for this one is.
func (t transfer) findCreditedMemberID(organization model.Organization) *uuid.UUID {
	rule := lo.Ternary(t.requestType == api.SwapTypeSwap, organization.SwapCreditRule, organization.CoverCreditRule)
	switch {
	case t.shift.CreditedMemberID != nil:
		return t.shift.CreditedMemberID
	case organization.IsPublicAgency && rule == api.CreditRuleFirstScheduled:
		return t.shift.AssigneeID
	default:
		return t.recipientID
	}
}

// buildChanges returns what an approval does to the schedule. A transfer without a recipient changes nothing.
func buildChanges(organization model.Organization, transfers []transfer) []schedule.Change {
	var changes []schedule.Change
	for _, t := range transfers {
		if t.recipientID == nil {
			continue
		}
		kind := lo.Ternary(t.requestType == api.SwapTypeSwap, api.AssignmentKindSwap, api.AssignmentKindCover)
		transferred := t.shift.WithAssignee(*t.recipientID, kind)
		if creditedID := t.findCreditedMemberID(organization); !model.IsSameID(creditedID, t.recipientID) {
			transferred.CreditedMemberID = creditedID
		}
		changes = append(changes, schedule.NewChange(t.shift, transferred))
	}
	return changes
}

func listCreditedMemberIDs(organization model.Organization, transfers []transfer) model.IDList {
	return model.CollectIDs(lo.Map(transfers, func(t transfer, _ int) *uuid.UUID { return t.findCreditedMemberID(organization) })...)
}

func toAPICredits(organization model.Organization, transfers []transfer, memberNames database.Names) []api.SwapCredit {
	return lo.Map(transfers, func(t transfer, _ int) api.SwapCredit {
		return api.SwapCredit{ShiftStart: t.shift.StartAt, Member: memberNames.FindRef(t.findCreditedMemberID(organization))}
	})
}
