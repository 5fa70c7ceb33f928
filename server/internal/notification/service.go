package notification

import (
	"log/slog"

	"turnout/server/internal/database"
	"turnout/server/internal/push"
)

// Service serves notifications and preferences, and drains the push outbox.
type Service struct {
	store      *database.Store
	pushSender push.Sender
	logger     *slog.Logger
}

// NewService returns a Service.
func NewService(store *database.Store, pushSender push.Sender, logger *slog.Logger) *Service {
	return &Service{store: store, pushSender: pushSender, logger: logger}
}
