// Package calendar serves a member's schedule as an iCalendar subscription.
package calendar

import (
	"turnout/server/internal/database"
)

// Service manages calendar subscriptions.
type Service struct {
	store     *database.Store
	publicURL string
}

// NewService returns a Service.
func NewService(store *database.Store, publicURL string) *Service {
	return &Service{store: store, publicURL: publicURL}
}
