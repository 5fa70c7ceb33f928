package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// DeleteMessage removes a message that the actor sent, for everyone. DeleteUnusedAttachments removes its files later.
func (s *Service) DeleteMessage(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		return deleteMessage(tx, actor, id)
	})
}

func deleteMessage(tx *database.Tx, actor authorization.Actor, id uuid.UUID) error {
	message, err := lockVisibleMessage(tx, actor, id)
	if err != nil {
		return err
	}
	if err := requireSendingAdmin(actor, message); err != nil {
		return err
	}
	var recipientIDs []uuid.UUID
	if err := queryRecipientRows(tx, id).Pluck("member_id", &recipientIDs).Error; err != nil {
		return fmt.Errorf("load recipients of message id=%s: %w", id, err)
	}
	// The notifications go too, because they repeat the subject.
	if err := database.Delete[model.Notification](queryNotifications(tx, message, recipientIDs...)); err != nil {
		return err
	}
	if err := database.Delete[model.Message](tx.Query().Where("id = ?", id)); err != nil {
		return err
	}
	tx.PublishToMembers(api.LiveTopicNotifications, recipientIDs...)
	tx.PublishToMembers(api.LiveTopicMessages, append(recipientIDs, actor.ID)...)
	return audit.Record(tx, audit.Entry{RecordType: api.RecordTypeMessage, RecordID: id, Verb: "deleted", OldValues: toAuditValues(message)})
}
