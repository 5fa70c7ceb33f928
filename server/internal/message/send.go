package message

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/organization"
)

// SendMessage delivers a message to the members who are in its audience now.
func (s *Service) SendMessage(ctx context.Context, actor authorization.Actor, input api.MessageInput) (api.Message, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Message{}, err
	}
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Message, error) {
		// A retry that arrives during the first attempt waits here, and then finds that attempt's message.
		if err := tx.LockMembers(actor.ID); err != nil {
			return api.Message{}, err
		}
		existing, err := database.FindByID[model.Message](tx, input.ID)
		if err != nil {
			return api.Message{}, err
		}
		if existing != nil && isSender(actor, *existing) {
			return loadAPIMessage(tx, actor, *existing)
		}
		message, err := insertMessage(tx, actor, input)
		if err != nil {
			return api.Message{}, err
		}
		return loadAPIMessage(tx, actor, message)
	})
}

func insertMessage(tx *database.Tx, actor authorization.Actor, input api.MessageInput) (model.Message, error) {
	recipientIDs, err := organization.ResolveAudience(tx, input.Audience)
	if err != nil {
		return model.Message{}, err
	}
	if len(recipientIDs) == 0 {
		return model.Message{}, apperror.Conflict("no_recipients", "audience has no active member")
	}
	message := model.Message{
		ID:                lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID:    tx.Organization.ID,
		SenderID:          actor.ID,
		IsForAll:          lo.FromPtr(input.Audience.All),
		AudienceUnitIDs:   lo.Uniq(lo.FromPtr(input.Audience.UnitIDs)),
		AudienceMemberIDs: lo.Uniq(lo.FromPtr(input.Audience.MemberIDs)),
		Subject:           strings.TrimSpace(input.Subject),
		Body:              strings.TrimSpace(input.Body),
		SentAt:            tx.Now,
		RecipientCount:    len(recipientIDs),
	}
	if err := database.Insert(tx, message); err != nil {
		return model.Message{}, err
	}
	if err := attachUploads(tx, message, lo.FromPtr(input.AttachmentIDs)); err != nil {
		return model.Message{}, err
	}
	if err := deliverMessage(tx, message, actor.DisplayName, recipientIDs); err != nil {
		return model.Message{}, err
	}
	return message, audit.Record(tx, audit.Entry{RecordType: api.RecordTypeMessage, RecordID: message.ID, Verb: "sent", NewValues: toAuditValues(message)})
}

func deliverMessage(tx *database.Tx, message model.Message, senderName string, recipientIDs []uuid.UUID) error {
	err := tx.DB.Exec("INSERT INTO message_recipients (message_id, member_id) SELECT ?, unnest(?::uuid[])", message.ID, model.IDList(recipientIDs)).Error
	if err != nil {
		return fmt.Errorf("insert %d message recipients: %w", len(recipientIDs), err)
	}
	tx.PublishToMembers(api.LiveTopicMessages, append(recipientIDs, message.SenderID)...)
	return notification.Store(tx, notification.Draft{
		MemberIDs:  recipientIDs,
		Category:   api.NotificationCategoryMessage,
		Kind:       "message_sent",
		Params:     model.NotificationParams{MemberName: senderName, Title: message.Subject},
		RecordType: api.RecordTypeMessage,
		RecordID:   &message.ID,
	})
}

// toAuditValues leaves out the body, because admins outside the audience read the log.
func toAuditValues(message model.Message) audit.Values {
	return audit.Values{"subject": message.Subject, "recipientCount": message.RecipientCount}
}
