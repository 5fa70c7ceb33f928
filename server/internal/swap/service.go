// Package swap runs swap and cover requests from offer to decision.
package swap

import (
	"turnout/server/internal/database"
)

// Service runs swap and cover requests.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
