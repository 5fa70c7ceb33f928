// Package coverage compares the schedule with staffing requirements.
package coverage

import (
	"turnout/server/internal/database"
)

// Service manages staffing requirements and reports gaps.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
