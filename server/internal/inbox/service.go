// Package inbox lists swaps, covers, bids, time off and corrections in one place.
package inbox

import (
	"turnout/server/internal/database"
)

// Service lists requests.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
