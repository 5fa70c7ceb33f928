package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// PtoDecimalPlaces is the precision of every PTO amount.
const PtoDecimalPlaces = 3

// NewPtoAmount rounds a number from the API to PtoDecimalPlaces.
func NewPtoAmount(value float64) decimal.Decimal {
	return decimal.NewFromFloat(value).Round(PtoDecimalPlaces)
}

// PtoBalance is the sum of a member's ledger entries of one PTO type. Only timeoff.PostLedgerEntries writes it.
type PtoBalance struct {
	MemberID       uuid.UUID `gorm:"primaryKey"`
	PtoTypeID      uuid.UUID `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	Available      decimal.Decimal
	Pending        decimal.Decimal
	Used           decimal.Decimal
}

// Remaining returns the amount that a new request can take.
func (b PtoBalance) Remaining() decimal.Decimal { return b.Available.Sub(b.Pending) }

// PtoLedgerEntry is one change of a PtoBalance.
type PtoLedgerEntry struct {
	ID uuid.UUID
	// Sequence is the posting order. PostgreSQL assigns it.
	Sequence        int64 `gorm:"->"`
	OrganizationID  uuid.UUID
	MemberID        uuid.UUID
	PtoTypeID       uuid.UUID
	Cause           api.PtoLedgerCause
	AvailableChange decimal.Decimal
	PendingChange   decimal.Decimal
	UsedChange      decimal.Decimal
	AvailableAfter  decimal.Decimal
	PendingAfter    decimal.Decimal
	// StartDate and EndDate are those of the time off or the pay period that caused the entry.
	StartDate *orgtime.Date
	EndDate   *orgtime.Date
	RequestID *uuid.UUID
	Reason    string
	ActorID   *uuid.UUID
	CreatedAt time.Time
}
