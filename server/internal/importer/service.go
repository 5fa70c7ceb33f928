// Package importer imports and exports members and shifts as spreadsheets.
package importer

import (
	"turnout/server/internal/database"
)

// Service imports and exports spreadsheets.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
