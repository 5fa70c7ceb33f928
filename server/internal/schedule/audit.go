package schedule

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var auditVerbsByNewStatus = map[api.ShiftStatus]string{
	api.ShiftStatusDraft:     "unpublished",
	api.ShiftStatusPublished: "published",
	api.ShiftStatusOpen:      "opened",
	api.ShiftStatusCancelled: "cancelled",
}

// SplitFromShiftField is the audit value of a new part that holds the id of the shift that it was split from.
const SplitFromShiftField = "splitFromShiftId"

// VacatedByTimeOffField is the audit value that holds the id of the time-off request that opened a shift.
const VacatedByTimeOffField = "vacatedByTimeOffId"

func recordShiftChanges(tx *database.Tx, changes []Change, options Options) error {
	if options.SkipAudit {
		return nil
	}
	isSplitByShiftID := lo.FilterSliceToMap(changes, func(change Change) (uuid.UUID, bool, bool) {
		return lo.FromPtr(change.Before).ID, true, change.Before != nil && change.isInsert()
	})
	var entries []audit.Entry
	for _, change := range changes {
		if change.Before == nil && options.CreationEntryID != nil {
			continue
		}
		entry := BuildAuditEntry(change)
		entry.Reason = options.Reason
		if change.Before != nil && isSplitByShiftID[change.Before.ID] {
			entry.Verb = "split"
		}
		entries = append(entries, entry)
	}
	return audit.Record(tx, entries...)
}

// BuildAuditEntry returns the entry of a change, with the shift's old and new values.
func BuildAuditEntry(change Change) audit.Entry {
	entry := audit.Entry{
		RecordType: api.RecordTypeShift,
		RecordID:   change.After.ID,
		Verb:       getAuditVerb(change),
		MemberIDs:  change.listMemberIDs(),
		NewValues:  toAuditValues(change.After),
	}
	if change.Before == nil {
		return entry
	}
	entry.OldValues = toAuditValues(*change.Before)
	if change.isInsert() {
		entry.NewValues[SplitFromShiftField] = change.Before.ID
	}
	return entry
}

func getAuditVerb(change Change) string {
	switch {
	case change.Before == nil:
		return "created"
	case change.After.Status == api.ShiftStatusPublished && !model.IsSameID(change.Before.AssigneeID, change.After.AssigneeID):
		return "assigned"
	case change.Before.Status != change.After.Status:
		return auditVerbsByNewStatus[change.After.Status]
	case change.Before.AcknowledgedAt == nil && change.After.AcknowledgedAt != nil:
		return "acknowledged"
	default:
		return "updated"
	}
}

// toAuditValues returns the fields of shift that the audit log keeps.
func toAuditValues(shift model.Shift) audit.Values {
	return audit.Values{
		"unitId":              shift.UnitID,
		"positionId":          shift.PositionID,
		"start":               shift.StartAt,
		"end":                 shift.EndAt,
		"status":              shift.Status,
		"assigneeId":          shift.AssigneeID,
		"assignmentKind":      shift.AssignmentKind,
		"creditedMemberId":    shift.CreditedMemberID,
		"bidCloseAt":          shift.BidCloseAt,
		"notes":               shift.Notes,
		VacatedByTimeOffField: shift.VacatedByTimeOffID,
	}
}

// ToBidAuditValues returns the fields of bid, and of its shift, that the audit log keeps.
func ToBidAuditValues(bid model.Bid, shift model.Shift) audit.Values {
	return audit.Values{
		"memberId":   bid.MemberID,
		"status":     bid.Status,
		"shiftId":    shift.ID,
		"unitId":     shift.UnitID,
		"positionId": shift.PositionID,
		"start":      shift.StartAt,
		"end":        shift.EndAt,
	}
}

// ToSwapAuditValues returns the fields of request that the audit log keeps.
func ToSwapAuditValues(request model.SwapRequest) audit.Values {
	return audit.Values{
		"status":        request.Status,
		"type":          request.Type,
		"requesterId":   request.RequesterID,
		"counterpartId": request.CounterpartID,
		"shifts":        request.Shifts,
	}
}
