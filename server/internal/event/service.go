// Package event manages the events that show on schedules.
package event

import (
	"turnout/server/internal/database"
)

// Service reads and changes events.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
