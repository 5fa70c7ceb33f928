package notification

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const retentionPeriod = 90 * 24 * time.Hour

var newestFirstOrder = database.PageOrder[model.Notification, time.Time]{
	Column:       "created_at",
	IsDescending: true,
	GetKey:       func(row model.Notification) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListNotifications returns one page of the actor's notifications in their language, newest first.
func (s *Service) ListNotifications(ctx context.Context, actor authorization.Actor, params api.ListNotificationsParams) (api.NotificationList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	preference, err := loadPreference(tx, actor.ID)
	if err != nil {
		return api.NotificationList{}, err
	}
	rows, nextCursor, err := newestFirstOrder.FindPage(tx.Query().Where("member_id = ?", actor.ID), params.Cursor, params.Limit)
	if err != nil {
		return api.NotificationList{}, err
	}
	items := make([]api.Notification, len(rows))
	for index, row := range rows {
		if items[index], err = toAPINotification(row, preference, tx.Location()); err != nil {
			return api.NotificationList{}, err
		}
	}
	return api.NotificationList{Items: items, NextCursor: nextCursor}, nil
}

func toAPINotification(row model.Notification, preference model.NotificationPreference, location *time.Location) (api.Notification, error) {
	text, err := renderText(row.Kind, row.Params, preference, location)
	return api.Notification{
		ID:         row.ID,
		Category:   row.Category,
		Title:      text.title,
		Body:       text.body,
		RecordType: row.RecordType,
		RecordID:   row.RecordID,
		CreatedAt:  row.CreatedAt,
		ReadAt:     row.ReadAt,
	}, err
}

// CountUnreadNotifications returns how many of the actor's notifications are unread.
func (s *Service) CountUnreadNotifications(ctx context.Context, actor authorization.Actor) (api.UnreadNotificationCount, error) {
	unreadCount, err := database.Count(queryUnread(s.store.Read(ctx, actor.Scope()), actor.ID))
	return api.UnreadNotificationCount{Count: unreadCount}, err
}

// MarkNotificationRead marks one of the actor's notifications read. A repeat keeps the first time.
func (s *Service) MarkNotificationRead(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	row, err := database.FindByID[model.Notification](s.store.Read(ctx, actor.Scope()), &id)
	if err != nil {
		return err
	}
	if row == nil || row.MemberID != actor.ID {
		return apperror.NotFound("Notification id=%s does not exist", id)
	}
	return s.markRead(ctx, actor, func(query *gorm.DB) *gorm.DB { return query.Where("id = ?", id) })
}

// MarkAllNotificationsRead marks all of the actor's notifications read.
func (s *Service) MarkAllNotificationsRead(ctx context.Context, actor authorization.Actor) error {
	return s.markRead(ctx, actor)
}

func (s *Service) markRead(ctx context.Context, actor authorization.Actor, filters ...func(*gorm.DB) *gorm.DB) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		tx.PublishToMembers(api.LiveTopicNotifications, actor.ID)
		return queryUnread(tx, actor.ID).Scopes(filters...).Update("read_at", tx.Now).Error
	})
}

func queryUnread(tx *database.Tx, memberID uuid.UUID) *gorm.DB {
	return tx.Query().Model(&model.Notification{}).Where("member_id = ? AND read_at IS NULL", memberID)
}

// DeleteExpiredNotifications deletes every organization's notifications that are older than retentionPeriod.
func (s *Service) DeleteExpiredNotifications(ctx context.Context) error {
	cutoff := s.store.Now().Add(-retentionPeriod)
	return database.Delete[model.Notification](s.store.DB.WithContext(ctx).Where("created_at < ?", cutoff))
}
