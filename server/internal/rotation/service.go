// Package rotation generates shifts from repeating crew patterns.
package rotation

import (
	"turnout/server/internal/database"
)

// Service manages rotations and their crews.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
