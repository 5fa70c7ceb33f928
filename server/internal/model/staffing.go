package model

import (
	"github.com/google/uuid"
	"github.com/lib/pq"

	"turnout/server/internal/orgtime"
)

// StaffingRequirement is a minimum head count for a unit and position, by weekday and time range.
type StaffingRequirement struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	UnitID         uuid.UUID
	PositionID     uuid.UUID
	// Weekdays are the time.Weekday values on which the range starts.
	Weekdays  pq.Int32Array `gorm:"type:integer[]"`
	StartTime orgtime.TimeOfDay
	EndTime   orgtime.TimeOfDay
	MinCount  int
}
