// Package shift creates, edits and lists shifts.
package shift

import (
	"turnout/server/internal/database"
)

// Service reads and changes shifts.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
