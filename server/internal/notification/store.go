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

// Store writes drafts in the transaction that causes them. Inactive members get none.
func Store(tx *database.Tx, drafts ...Draft) error {
	recipientIDs := lo.Uniq(lo.FlatMap(drafts, func(draft Draft, _ int) []uuid.UUID { return draft.MemberIDs }))
	if len(recipientIDs) == 0 {
		return nil
	}
	if err := validateDrafts(tx, drafts); err != nil {
		return err
	}
	activeIDs, err := filterActiveMembers(tx, recipientIDs)
	if err != nil {
		return err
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

// validateDrafts refuses a kind without text, because one such row would make its member's list unreadable.
func validateDrafts(tx *database.Tx, drafts []Draft) error {
	for _, draft := range lo.UniqBy(drafts, func(draft Draft) string { return draft.Kind }) {
		if _, err := renderText(draft.Kind, draft.Params, api.LanguageEn, tx.Location()); err != nil {
			return err
		}
	}
	return nil
}

func filterActiveMembers(tx *database.Tx, memberIDs model.IDList) ([]uuid.UUID, error) {
	var activeIDs []uuid.UUID
	if err := tx.Query().Model(&model.Member{}).Where("active AND id = ANY(?)", memberIDs).Pluck("id", &activeIDs).Error; err != nil {
		return nil, fmt.Errorf("load %d notification recipients: %w", len(memberIDs), err)
	}
	return activeIDs, nil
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
