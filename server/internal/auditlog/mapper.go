package auditlog

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const maxListedMemberCount = 3

// namedRecordTypes are the record types whose entries hold the record's own name in the value "name".
var namedRecordTypes = []api.RecordType{
	api.RecordTypeUnit, api.RecordTypePosition, api.RecordTypePtoType, api.RecordTypePayRule, api.RecordTypeRotation,
}

func loadAPIEntries(tx *database.Tx, entries []model.AuditEntry) ([]api.AuditEntry, error) {
	ids := lo.Uniq(lo.FlatMap(entries, func(entry model.AuditEntry, _ int) []uuid.UUID { return listReferencedIDs(entry) }))
	memberNames, err := database.LoadMemberNames(tx, ids)
	if err != nil {
		return nil, err
	}
	recordNames, err := loadRecordNames(tx, ids)
	if err != nil {
		return nil, err
	}
	names := lo.Assign(memberNames, recordNames)
	return lo.Map(entries, func(entry model.AuditEntry, _ int) api.AuditEntry { return toAPIEntry(entry, names) }), nil
}

func toAPIEntry(entry model.AuditEntry, names database.Names) api.AuditEntry {
	return api.AuditEntry{
		ID:         entry.ID,
		Action:     entry.Action,
		Kind:       entry.Kind,
		RecordType: entry.RecordType,
		RecordID:   entry.RecordID,
		Actor:      names.FindRef(entry.ActorID),
		Members:    lo.Map(listFirstMemberIDs(entry), func(id uuid.UUID, _ int) api.MemberRef { return *names.FindRef(&id) }),
		OldValues:  lo.CoalesceMapOrEmpty(entry.OldValues),
		NewValues:  lo.CoalesceMapOrEmpty(entry.NewValues),
		Names: lo.FilterSliceToMap(listReferencedIDs(entry), func(id uuid.UUID) (string, string, bool) {
			name, ok := names[id]
			return id.String(), name, ok
		}),
		Reason:         entry.Reason,
		IsSelfDecision: entry.IsSelfDecision,
		CreatedAt:      entry.CreatedAt,
	}
}

// loadRecordNames reads each record's latest name from the log itself, which also holds those of deleted records.
func loadRecordNames(tx *database.Tx, ids model.IDList) (database.Names, error) {
	type namedRecord struct {
		RecordID uuid.UUID
		Name     string
	}
	const nameExpression = "coalesce(new_values ->> 'name', old_values ->> 'name')"
	records, err := database.FindAll[namedRecord](tx.Query().Model(&model.AuditEntry{}).
		Select("DISTINCT ON (record_id) record_id, "+nameExpression+" AS name").
		Where("record_id = ANY(?) AND record_type IN ? AND "+nameExpression+" IS NOT NULL", ids, namedRecordTypes).
		Order("record_id, created_at DESC, id DESC"))
	return lo.SliceToMap(records, func(record namedRecord) (uuid.UUID, string) { return record.RecordID, record.Name }), err
}

func listFirstMemberIDs(entry model.AuditEntry) model.IDList {
	return lo.Slice(entry.MemberIDs, 0, maxListedMemberCount)
}

func listReferencedIDs(entry model.AuditEntry) []uuid.UUID {
	return slices.Concat(model.CollectIDs(&entry.RecordID, entry.ActorID), listFirstMemberIDs(entry),
		extractIDs(entry.OldValues), extractIDs(entry.NewValues))
}

// extractIDs returns the UUIDs at any depth of a decoded JSON value.
func extractIDs(value any) model.IDList {
	switch value := value.(type) {
	case string:
		if id, err := uuid.Parse(value); err == nil {
			return model.IDList{id}
		}
	case []any:
		return lo.FlatMap(value, func(element any, _ int) []uuid.UUID { return extractIDs(element) })
	case map[string]any:
		return extractIDs(lo.Values(value))
	}
	return nil
}
