// Package punch records punches and their corrections, and serves timecards.
package punch

import (
	"turnout/server/internal/database"
)

// Service records punches and reads timecards.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
