package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// Rotation is a named cycle of shifts that its crews repeat.
type Rotation struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	Name           string
	Cycle          api.RotationCycle `gorm:"serializer:json"`
	Archived       bool
}

// CrewMembership puts a member on a crew for a run of dates. A member is on one crew at a time.
type CrewMembership struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	RotationID     uuid.UUID
	CrewID         uuid.UUID
	MemberID       uuid.UUID
	UnitID         uuid.UUID
	PositionID     uuid.UUID
	StartDate      orgtime.Date
	// EndDate is the last date on the crew. It is the day before StartDate when the membership never took effect.
	EndDate *orgtime.Date
	// GeneratedPeriods are the dates that have been generated. They are sorted and disjoint.
	GeneratedPeriods []orgtime.Period `gorm:"serializer:json"`
}

// Generation is the progress of writing a rotation's shifts, a batch of members at a time.
type Generation struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	RotationID     uuid.UUID
	Mode           api.GenerationMode
	Period         orgtime.Period `gorm:"embedded"`
	// LastMemberID is the highest member id that has been processed, or the nil UUID.
	LastMemberID         uuid.UUID
	MemberCount          int
	ProcessedMemberCount int
	CreatedShiftCount    int
	RemovedShiftCount    int
	ConflictCount        int
	IsComplete           bool
	CreatedAt            time.Time
}

// UnannouncedShift is a generated open shift that eligible members hear about when a generation completes.
type UnannouncedShift struct {
	RotationID     uuid.UUID `gorm:"primaryKey"`
	ShiftID        uuid.UUID `gorm:"primaryKey"`
	OrganizationID uuid.UUID
}
