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
	// UnitID is the unit of the shift when the bid was placed. Moving a shift rejects its pending bids.
	UnitID    uuid.UUID
	MemberID  uuid.UUID
	Note      string
	Status    api.BidStatus
	CreatedAt time.Time
	UpdatedAt time.Time
}

// BidClosing records that approvers were told that bidding on a shift closed at ClosedAt.
type BidClosing struct {
	ShiftID  uuid.UUID `gorm:"primaryKey"`
	ClosedAt time.Time `gorm:"primaryKey"`
}
