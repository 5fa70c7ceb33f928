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
	// Kind selects the messages notification.<Kind>.title and .body. Params.Count, when set, needs plural forms.
	Kind   string
	Params model.NotificationParams
	// RecordType and RecordID name what a tap opens. A summary has no RecordID.
	RecordType api.RecordType
	RecordID   *uuid.UUID
}

// Store writes drafts in the transaction that causes them. Inactive members get none.
func Store(tx *database.Tx, drafts ...Draft) error {
	recipientIDs := lo.Uniq(lo.FlatMap(drafts, func(draft Draft, _ int) []uuid.UUID { return draft.MemberIDs }))
	if len(recipientIDs) == 0 {
		return nil
	}
	var activeIDs []uuid.UUID
	err := tx.Query().Model(&model.Member{}).Where("active AND id = ANY(?)", model.IDList(recipientIDs)).Pluck("id", &activeIDs).Error
	if err != nil {
		return fmt.Errorf("load %d notification recipients: %w", len(recipientIDs), err)
	}

	activeIDSet := lo.Keyify(activeIDs)
	var rows []model.Notification
	for _, draft := range drafts {
		for _, memberID := range lo.Uniq(draft.MemberIDs) {
			if lo.HasKey(activeIDSet, memberID) {
				rows = append(rows, draft.toRow(tx.Organization.ID, memberID))
			}
		}
	}
	tx.PublishToMembers(api.LiveTopicNotifications, activeIDs...)
	return database.Insert(tx, rows...)
}

func (d Draft) toRow(organizationID, memberID uuid.UUID) model.Notification {
	return model.Notification{
		ID:             model.NewID(),
		OrganizationID: organizationID,
		MemberID:       memberID,
		Category:       d.Category,
		Kind:           d.Kind,
		Params:         d.Params,
		RecordType:     d.RecordType,
		RecordID:       d.RecordID,
	}
}

// PublishRequestChange queues the live update that refreshes the inboxes of partyIDs and of the approvers.
func PublishRequestChange(tx *database.Tx, partyIDs ...uuid.UUID) error {
	approvers, err := authorization.LoadApprovers(tx)
	if err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicRequests, slices.Concat(partyIDs, approvers.ListAllIDs())...)
	return nil
}
