// Package auth signs people in with a mailed code and authenticates their sessions.
package auth

import (
	"turnout/server/internal/config"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
)

// Service signs people in and out.
type Service struct {
	store  *database.Store
	mailer mail.Mailer
	config config.Config
}

// NewService returns a Service.
func NewService(store *database.Store, mailer mail.Mailer, config config.Config) *Service {
	return &Service{store: store, mailer: mailer, config: config}
}
