package message

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// MarkMessageRead records the first time that the actor opened a message.
func (s *Service) MarkMessageRead(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Message, error) {
	return database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Message, error) {
		message, err := lockVisibleMessage(tx, actor, id)
		if err != nil {
			return api.Message{}, err
		}
		result := queryOwnRecipientRows(tx, actor).Where("message_id = ? AND read_at IS NULL", id).Update("read_at", tx.Now)
		if result.Error != nil {
			return api.Message{}, fmt.Errorf("mark message id=%s read: %w", id, result.Error)
		}
		if result.RowsAffected > 0 {
			message.ReadCount++
			if err := recordFirstRead(tx, message, actor.ID); err != nil {
				return api.Message{}, err
			}
		}
		return loadAPIMessage(tx, actor, message)
	})
}

// recordFirstRead stores the raised ReadCount, and marks the reader's notification read so that both badges clear.
func recordFirstRead(tx *database.Tx, message model.Message, readerID uuid.UUID) error {
	if err := tx.DB.Model(&message).Update("read_count", message.ReadCount).Error; err != nil {
		return fmt.Errorf("update read_count of message id=%s: %w", message.ID, err)
	}
	if err := queryNotifications(tx, message, readerID).Where("read_at IS NULL").Update("read_at", tx.Now).Error; err != nil {
		return fmt.Errorf("mark notification of message id=%s read: %w", message.ID, err)
	}
	tx.PublishToMembers(api.LiveTopicNotifications, readerID)
	tx.PublishToMembers(api.LiveTopicMessages, readerID, message.SenderID)
	return nil
}

// CountUnreadMessages returns the number of received messages that the actor has not opened.
func (s *Service) CountUnreadMessages(ctx context.Context, actor authorization.Actor) (api.MessageCount, error) {
	unreadCount, err := database.Count(queryOwnRecipientRows(s.store.Read(ctx, actor.Scope()), actor).Where("read_at IS NULL"))
	return api.MessageCount{Count: unreadCount}, err
}

// ListRecipients returns one page of a message's recipients, with their read times, to its sender.
func (s *Service) ListRecipients(ctx context.Context, actor authorization.Actor, id uuid.UUID, params api.ListMessageRecipientsParams) (api.MessageRecipientList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	message, err := getVisibleMessage(tx, actor, id)
	if err != nil {
		return api.MessageRecipientList{}, err
	}
	if err := requireSendingAdmin(actor, message); err != nil {
		return api.MessageRecipientList{}, err
	}
	recipientIDs := queryRecipientRows(tx, id).Select("member_id")
	if params.HasRead != nil {
		recipientIDs = recipientIDs.Where("(read_at IS NOT NULL) = ?", *params.HasRead)
	}
	query := tx.Query().Select("id", "display_name", "sort_name").Where("id IN (?)", recipientIDs)
	members, nextCursor, err := database.MemberNameOrder.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.MessageRecipientList{}, err
	}
	items, err := loadAPIRecipients(tx, id, members)
	return api.MessageRecipientList{Items: items, NextCursor: nextCursor}, err
}

func loadAPIRecipients(tx *database.Tx, messageID uuid.UUID, members []model.Member) ([]api.MessageRecipient, error) {
	rows, err := database.FindAll[model.MessageRecipient](queryRecipientRows(tx, messageID).Where("member_id = ANY(?)", model.ListMemberIDs(members)))
	rowsByMember := lo.KeyBy(rows, func(row model.MessageRecipient) uuid.UUID { return row.MemberID })
	return lo.Map(members, func(member model.Member, _ int) api.MessageRecipient {
		return api.MessageRecipient{ID: member.ID, DisplayName: member.DisplayName, ReadAt: rowsByMember[member.ID].ReadAt}
	}), err
}
