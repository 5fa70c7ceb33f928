// Package push delivers push notifications to phones.
package push

import (
	"context"

	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// Message is one push to every phone of a member.
type Message struct {
	MemberID uuid.UUID                `json:"memberId"`
	Category api.NotificationCategory `json:"category"`
	Title    string                   `json:"title"`
	Body     string                   `json:"body"`
}

// Sender delivers messages. A failed send is logged and not retried.
type Sender interface {
	Send(ctx context.Context, message Message) error
}
