// Package notification stores notifications for the in-app list and pushes them from that outbox.
package notification

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Draft is one notification for each of MemberIDs.
type Draft struct {
	MemberIDs []uuid.UUID
	Category  api.NotificationCategory
	// Kind selects the messages notification.<Kind>.title and .body. Only the body gets Params.Count,
	// and it needs plural forms when that is set.
	Kind   string
	Params model.NotificationParams
	// RecordType and RecordID name what a tap opens. A summary has no RecordID.
	RecordType api.RecordType
	RecordID   *uuid.UUID
}

// insertSQL takes one array for each column, so that any number of recipients shares one prepared statement.
const insertSQL = `
	INSERT INTO notifications (id, organization_id, member_id, category, kind, params, record_type, record_id, created_at)
	SELECT recipient.id, organization_id, member_id, category, kind, params, record_type, record_id, ?
	FROM unnest(?::uuid[], ?::uuid[], ?::bigint[]) AS recipient (id, member_id, draft_number)
	JOIN unnest(?::text[], ?::text[], ?::jsonb[], ?::text[], ?::uuid[])
		WITH ORDINALITY AS draft (category, kind, params, record_type, record_id, draft_number) USING (draft_number)
	JOIN members ON members.id = member_id AND organization_id = ? AND active`

// Store writes drafts in the transaction that causes them. Inactive members get none.
func Store(tx *database.Tx, drafts ...Draft) error {
	var ids, recipientIDs model.IDList
	var draftNumbers []int
	for index, draft := range drafts {
		for _, memberID := range lo.Uniq(draft.MemberIDs) {
			ids, recipientIDs, draftNumbers = append(ids, model.NewID()), append(recipientIDs, memberID), append(draftNumbers, index+1)
		}
	}
	if len(recipientIDs) == 0 {
		return nil
	}
	if err := validateDrafts(tx, drafts); err != nil {
		return err
	}
	err := tx.DB.Exec(insertSQL, tx.Now, ids, recipientIDs, database.ToArray(draftNumbers),
		database.MapToArray(drafts, func(draft Draft) string { return string(draft.Category) }),
		database.MapToArray(drafts, func(draft Draft) string { return draft.Kind }),
		database.MapToArray(drafts, func(draft Draft) model.NotificationParams { return draft.Params }),
		database.MapToArray(drafts, func(draft Draft) string { return string(draft.RecordType) }),
		database.MapToArray(drafts, func(draft Draft) *uuid.UUID { return draft.RecordID }),
		tx.Organization.ID).Error
	if err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(ids), err)
	}
	tx.PublishToMembers(api.LiveTopicNotifications, recipientIDs...)
	return nil
}

// validateDrafts refuses a kind without text, because one such row would make its member's list unreadable.
func validateDrafts(tx *database.Tx, drafts []Draft) error {
	for _, draft := range lo.UniqBy(drafts, func(draft Draft) string { return draft.Kind }) {
		if _, err := renderText(draft.Kind, draft.Params, model.NotificationPreference{Language: api.LanguageEn}, tx.Location()); err != nil {
			return err
		}
	}
	return nil
}

// PublishRequestChange queues the live update that refreshes the inboxes of partyIDs and of the approvers of unitIDs.
func PublishRequestChange(tx *database.Tx, unitIDs model.IDList, partyIDs ...uuid.UUID) error {
	approvers, err := authorization.LoadApprovers(tx, unitIDs)
	if err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicRequests, slices.Concat(partyIDs, approvers.ListIDs(unitIDs...))...)
	return nil
}
