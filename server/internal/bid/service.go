// Package bid takes and decides bids on open shifts.
package bid

import (
	"turnout/server/internal/database"
)

// Service takes and decides bids.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
