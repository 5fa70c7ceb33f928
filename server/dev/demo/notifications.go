package demo

import "github.com/samber/lo"

const unreadNotificationCount = 3

// loadNotifications leaves each member's newest notifications unread, and the push outbox empty.
func (l *loader) loadNotifications() {
	lo.Must0(l.Notification.DrainOutbox(l.ctx))
	lo.Must0(l.store.DB.Exec(`
		UPDATE notifications SET read_at = created_at
		FROM (SELECT id, row_number() OVER (PARTITION BY member_id ORDER BY created_at DESC, id DESC) AS recency FROM notifications) AS ranked
		WHERE ranked.id = notifications.id AND ranked.recency > ?`, unreadNotificationCount).Error)
}
