package model

import (
	"time"

	"github.com/google/uuid"
)

// CalendarSubscription grants access to one member's calendar feed. A member has at most one.
type CalendarSubscription struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	SecretHash     []byte
	CreatedAt      time.Time
	LastFetchedAt  *time.Time
}
