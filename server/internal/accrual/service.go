// Package accrual posts PTO to balances each pay period.
package accrual

import (
	"turnout/server/internal/database"
)

// Service manages accrual policies and posts their amounts.
type Service struct {
	store *database.Store
}

// NewService returns a Service.
func NewService(store *database.Store) *Service {
	return &Service{store: store}
}
