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
	// Devices is empty for a member who has registered no phone.
	Devices []Device `json:"-"`
}

// Device is the push address of one phone.
type Device struct {
	Token    string
	Platform api.PushPlatform
}

// Sender delivers messages. A failed send is logged and not retried, so its error must hold no token.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// DisabledSender is the Sender of a server that has no push relay.
type DisabledSender struct{}

// Send discards the message.
func (DisabledSender) Send(context.Context, Message) error { return nil }
