package schedule

import (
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

func recordShiftChanges(tx *database.Tx, changes []Change, options Options) error {
	var entries []audit.Entry
	for _, change := range changes {
		if change.Before == nil && (options.SkipCreationAudit || options.CreationEntryID != nil) {
			continue
		}
		entry := audit.Entry{
			RecordType: api.RecordTypeShift,
			RecordID:   change.After.ID,
			Verb:       getAuditVerb(change),
			MemberIDs:  change.listMemberIDs(),
			NewValues:  ToAuditValues(change.After),
			Reason:     options.Reason,
		}
		if change.Before != nil {
			entry.OldValues = ToAuditValues(*change.Before)
		}
		entries = append(entries, entry)
	}
	return audit.Record(tx, entries...)
}

func getAuditVerb(change Change) string {
	switch {
	case change.Before == nil:
		return "created"
	case change.isInsert():
		return "split"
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

// ToAuditValues returns the fields of shift that the audit log keeps.
func ToAuditValues(shift model.Shift) audit.Values {
	return audit.Values{
		"unitId":           shift.UnitID,
		"positionId":       shift.PositionID,
		"start":            shift.StartAt,
		"end":              shift.EndAt,
		"status":           shift.Status,
		"assigneeId":       shift.AssigneeID,
		"assignmentKind":   shift.AssignmentKind,
		"creditedMemberId": shift.CreditedMemberID,
		"bidCloseAt":       shift.BidCloseAt,
		"notes":            shift.Notes,
	}
}
