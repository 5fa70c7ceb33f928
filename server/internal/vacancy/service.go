// Package vacancy fills an open shift without a bid, and splits a shift into parts.
package vacancy

import (
	"turnout/server/internal/database"
)

// Service fills vacancies.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
