// Package timeoff keeps PTO balances and runs time-off requests.
package timeoff

import (
	"turnout/server/internal/database"
)

// Service reads and changes balances and time-off requests.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
