package auditlog

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// publicFields are the values that say who was off, or which run created a shift, and nothing private.
var publicFields = []string{"memberId", "startDate", "endDate", "name", "kind", "addCount"}

// queryVisibleEntries leaves out the entries of drafts, unless the actor is an admin.
func queryVisibleEntries(tx *database.Tx, actor authorization.Actor) *gorm.DB {
	if actor.IsAdmin() {
		return tx.Query()
	}
	return tx.Query().Where("(action = ? OR new_values ->> 'status' IS DISTINCT FROM ?)", api.AuditActionShiftUnpublished, api.ShiftStatusDraft)
}

// redactEntries removes from a shift's history what a supervisor of its unit may not read.
func redactEntries(tx *database.Tx, actor authorization.Actor, entries []model.AuditEntry) ([]model.AuditEntry, error) {
	if actor.IsAdmin() {
		return entries, nil
	}
	members, err := database.GetByIDs[model.Member](tx,
		lo.FlatMap(entries, func(entry model.AuditEntry, _ int) []uuid.UUID { return extractIDs(entry.NewValues["memberId"]) }))
	if err != nil {
		return nil, err
	}
	readableMemberIDs := model.ListMemberIDs(lo.Filter(members, func(member model.Member, _ int) bool { return actor.CanReadPrivateData(member) }))
	return lo.Map(entries, func(entry model.AuditEntry, _ int) model.AuditEntry { return redactEntry(entry, readableMemberIDs) }), nil
}

func redactEntry(entry model.AuditEntry, readableMemberIDs model.IDList) model.AuditEntry {
	switch {
	case entry.RecordType == api.RecordTypeShift:
		entry.OldValues, entry.NewValues = redactDraftValues(entry.OldValues), redactDraftValues(entry.NewValues)
	case !isReadableRequest(entry, readableMemberIDs):
		entry.NewValues = lo.PickByKeys(entry.NewValues, publicFields)
		entry.OldValues, entry.Reason = nil, ""
	}
	return entry
}

func isReadableRequest(entry model.AuditEntry, readableMemberIDs model.IDList) bool {
	if entry.RecordType == api.RecordTypeTimeOff {
		return readableMemberIDs.ContainsAny(extractIDs(entry.NewValues["memberId"]))
	}
	return entry.RecordType == api.RecordTypeBid || entry.RecordType == api.RecordTypeSwap
}

func redactDraftValues(values audit.Values) audit.Values {
	if values["status"] == string(api.ShiftStatusDraft) {
		return audit.Values{"status": api.ShiftStatusDraft}
	}
	return values
}
