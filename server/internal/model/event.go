package model

import (
	"time"

	"github.com/google/uuid"
)

// Event is a training, meeting or other occasion that shows on schedules and staffs nobody.
type Event struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	// UnitIDs is empty for an event of the whole organization.
	UnitIDs     IDList
	Title       string
	Location    string
	Notes       string
	StartAt     time.Time
	EndAt       time.Time
	IsCancelled bool
}

// IsForMember reports whether the event is on member's schedule.
func (e Event) IsForMember(member Member) bool {
	return len(e.UnitIDs) == 0 || e.UnitIDs.ContainsAny(member.UnitIDs)
}
