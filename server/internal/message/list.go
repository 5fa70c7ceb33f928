package message

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var newestFirst = database.PageOrder[model.Message, time.Time]{
	Column:       "sent_at",
	IsDescending: true,
	GetKey:       func(message model.Message) (time.Time, uuid.UUID) { return message.SentAt, message.ID },
}

// ListMessages returns one page of the messages that the actor received.
func (s *Service) ListMessages(ctx context.Context, actor authorization.Actor, params api.ListMessagesParams) (api.MessageList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	query := tx.Query().Where("id IN (?)", queryOwnRecipientRows(tx, actor).Select("message_id"))
	return loadPage(tx, actor, query, params.Cursor, params.Limit)
}

// ListSentMessages returns one page of the messages that the actor sent.
func (s *Service) ListSentMessages(ctx context.Context, actor authorization.Actor, params api.ListSentMessagesParams) (api.MessageList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	return loadPage(tx, actor, tx.Query().Where("sender_id = ?", actor.ID), params.Cursor, params.Limit)
}

func loadPage(tx *database.Tx, actor authorization.Actor, query *gorm.DB, cursor *string, limit *int) (api.MessageList, error) {
	messages, nextCursor, err := newestFirst.FindPage(query, cursor, limit)
	if err != nil {
		return api.MessageList{}, err
	}
	items, err := loadAPIMessages(tx, actor, messages)
	return api.MessageList{Items: items, NextCursor: nextCursor}, err
}

// GetMessage returns a message that the actor sent or received.
func (s *Service) GetMessage(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Message, error) {
	tx := s.store.Read(ctx, actor.Scope())
	message, err := getVisibleMessage(tx, actor, id)
	if err != nil {
		return api.Message{}, err
	}
	return loadAPIMessage(tx, actor, message)
}
