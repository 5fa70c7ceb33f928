package model

import (
	"time"

	"github.com/google/uuid"
)

// Session is the row that a session token names. Deleting the row revokes the token.
type Session struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Email          string
	CreatedAt      time.Time
	ExpiresAt      time.Time
}
