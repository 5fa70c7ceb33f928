package message

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// mapper holds the related rows of some messages, as one actor sees them.
type mapper struct {
	actor       authorization.Actor
	senderNames database.Names
	// These maps are keyed by message id.
	ownRecipientRows map[uuid.UUID]model.MessageRecipient
	attachments      map[uuid.UUID][]model.Attachment
}

func loadAPIMessage(tx *database.Tx, actor authorization.Actor, message model.Message) (api.Message, error) {
	items, err := loadAPIMessages(tx, actor, []model.Message{message})
	return lo.FirstOrEmpty(items), err
}

func loadAPIMessages(tx *database.Tx, actor authorization.Actor, messages []model.Message) ([]api.Message, error) {
	messageIDs := model.IDList(lo.Map(messages, func(message model.Message, _ int) uuid.UUID { return message.ID }))
	senderNames, err := database.LoadMemberNames(tx, lo.Map(messages, func(message model.Message, _ int) uuid.UUID { return message.SenderID }))
	if err != nil {
		return nil, err
	}
	recipientRows, err := database.FindAll[model.MessageRecipient](queryOwnRecipientRows(tx, actor).Where("message_id = ANY(?)", messageIDs))
	if err != nil {
		return nil, err
	}
	attachments, err := database.FindAll[model.Attachment](tx.Query().Where("message_id = ANY(?)", messageIDs).Order("id"))
	if err != nil {
		return nil, err
	}
	return lo.Map(messages, mapper{
		actor:            actor,
		senderNames:      senderNames,
		ownRecipientRows: lo.KeyBy(recipientRows, func(row model.MessageRecipient) uuid.UUID { return row.MessageID }),
		attachments:      lo.GroupBy(attachments, func(attachment model.Attachment) uuid.UUID { return *attachment.MessageID }),
	}.toAPIMessage), nil
}

func (m mapper) toAPIMessage(message model.Message, _ int) api.Message {
	result := api.Message{
		ID:             message.ID,
		OrgID:          message.OrganizationID,
		SenderID:       message.SenderID,
		SenderName:     m.senderNames[message.SenderID],
		Audience:       toAPIAudience(m.actor, message),
		Subject:        message.Subject,
		Body:           message.Body,
		SentAt:         message.SentAt,
		ReadBy:         map[string]time.Time{},
		RecipientCount: message.RecipientCount,
		Attachments:    lo.Map(m.attachments[message.ID], func(attachment model.Attachment, _ int) api.Attachment { return toAPIAttachment(attachment) }),
		AllowedActions: []api.MessageAction{},
	}
	if row, isRecipient := m.ownRecipientRows[message.ID]; row.ReadAt != nil {
		result.ReadBy[m.actor.ID.String()] = *row.ReadAt
	} else if isRecipient {
		result.AllowedActions = append(result.AllowedActions, api.MessageActionMarkRead)
	}
	if requireSendingAdmin(m.actor, message) == nil {
		result.ReadCount = &message.ReadCount
		result.AllowedActions = append(result.AllowedActions, api.MessageActionListRecipients, api.MessageActionDelete)
	}
	return result
}

func toAPIAudience(actor authorization.Actor, message model.Message) api.Audience {
	visibleMemberIDs := lo.Filter([]uuid.UUID(message.AudienceMemberIDs), func(memberID uuid.UUID, _ int) bool {
		return memberID == actor.ID || isSender(actor, message)
	})
	return api.Audience{All: &message.IsForAll, UnitIDs: new(append([]uuid.UUID{}, message.AudienceUnitIDs...)), MemberIDs: &visibleMemberIDs}
}

func toAPIAttachment(attachment model.Attachment) api.Attachment {
	return api.Attachment{ID: attachment.ID, FileName: attachment.FileName, ContentType: attachment.ContentType, SizeBytes: attachment.SizeBytes}
}
