package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// Bid is a member's offer to work an open shift.
type Bid struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ShiftID        uuid.UUID
	MemberID       uuid.UUID
	Note           string
	Status         api.BidStatus
	CreatedAt      time.Time
	UpdatedAt      time.Time
}
