// Package member enrolls, edits and deactivates members.
package member

import (
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
)

// Service reads and changes members.
type Service struct {
	store  *database.Store
	mailer mail.Mailer
}

// NewService returns a Service.
func NewService(store *database.Store, mailer mail.Mailer) *Service {
	return &Service{store: store, mailer: mailer}
}
