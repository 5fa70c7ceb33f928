package model

import (
	"github.com/google/uuid"

	"turnout/server/internal/orgtime"
)

// ImportedShiftRow links a row of an imported file to its shift, so that a repeated import recognizes the row
// after the shift was reassigned, moved or cancelled.
type ImportedShiftRow struct {
	OrganizationID uuid.UUID    `gorm:"primaryKey"`
	Date           orgtime.Date `gorm:"primaryKey"`
	// Fingerprint is a hash of the row's times, unit, position and assignee.
	Fingerprint uuid.UUID `gorm:"primaryKey"`
	ShiftID     uuid.UUID `gorm:"primaryKey"`
	Notes       string
}
