// Package organization manages an organization's settings, units, positions and PTO types.
package organization

import (
	"turnout/server/internal/database"
)

// Service reads and changes the organization.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
