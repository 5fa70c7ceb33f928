// Package audit writes the append-only log of who changed what.
package audit

import (
	"cmp"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Values are a record's fields under their API names.
type Values = map[string]any

// Entry describes one change. The actor and the time come from the transaction.
type Entry struct {
	// ID is optional. A caller sets it when other rows refer to the entry.
	ID         uuid.UUID
	RecordType api.RecordType
	RecordID   uuid.UUID
	// Verb is a past participle, such as "approved". The stored action is "<RecordType>.<Verb>".
	Verb string
	// MemberIDs are the members whom the change concerns, for the log's member filter.
	MemberIDs      []uuid.UUID
	OldValues      Values
	NewValues      Values
	Reason         string
	IsSelfDecision bool
}

// Record stores entries in the transaction. It fails on an action that the contract's AuditAction does not list,
// because the app has a sentence only for those.
func Record(tx *database.Tx, entries ...Entry) error {
	rows := make([]model.AuditEntry, len(entries))
	for index, entry := range entries {
		action := api.AuditAction(string(entry.RecordType) + "." + entry.Verb)
		if !action.Valid() {
			return fmt.Errorf("action %q is not an AuditAction of openapi/audit.yaml", action)
		}
		rows[index] = model.AuditEntry{
			ID:             cmp.Or(entry.ID, model.NewID()),
			OrganizationID: tx.Organization.ID,
			ActorID:        tx.ActorID,
			Action:         action,
			Kind:           getKind(action),
			RecordType:     entry.RecordType,
			RecordID:       entry.RecordID,
			MemberIDs:      lo.Uniq(entry.MemberIDs),
			OldValues:      entry.OldValues,
			NewValues:      entry.NewValues,
			Reason:         strings.TrimSpace(entry.Reason),
			IsSelfDecision: entry.IsSelfDecision,
		}
	}
	return database.Insert(tx, rows...)
}

// ListHistory returns the entries of one record, oldest first, without their values. The caller authorizes.
func ListHistory(tx *database.Tx, recordType api.RecordType, recordID uuid.UUID) ([]api.HistoryEntry, error) {
	entries, err := database.FindAll[model.AuditEntry](
		tx.Query().Omit("old_values", "new_values").Where("record_type = ? AND record_id = ?", recordType, recordID).Order("created_at, id"))
	if err != nil {
		return nil, err
	}
	actorIDs := lo.Map(entries, func(entry model.AuditEntry, _ int) *uuid.UUID { return entry.ActorID })
	names, err := database.LoadMemberNames(tx, model.CollectIDs(actorIDs...))
	if err != nil {
		return nil, err
	}
	return lo.Map(entries, func(entry model.AuditEntry, _ int) api.HistoryEntry {
		return api.HistoryEntry{
			ID:             entry.ID,
			Action:         string(entry.Action),
			Actor:          names.FindRef(entry.ActorID),
			Reason:         entry.Reason,
			IsSelfDecision: entry.IsSelfDecision,
			CreatedAt:      entry.CreatedAt,
		}
	}), nil
}
