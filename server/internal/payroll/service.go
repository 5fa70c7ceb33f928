// Package payroll applies pay rules, approves timecards and exports hours.
package payroll

import (
	"turnout/server/internal/database"
)

// Service closes pay periods.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
