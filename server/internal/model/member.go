package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// Member is a person's enrollment in one organization.
type Member struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	// Email is trimmed and lower case. It is the authSubject.
	Email       string
	DisplayName string
	// SortName is DisplayName without case or accents. PostgreSQL generates it.
	SortName       string `gorm:"->"`
	Role           api.Role
	UnitIDs        IDList
	PositionIDs    IDList
	Active         bool
	Phone          *string
	EmployeeNumber *string
	HireDate       *orgtime.Date
	CreatedAt      time.Time
}

// ListMemberIDs returns the id of each member.
func ListMemberIDs(members []Member) IDList {
	return lo.Map(members, func(member Member, _ int) uuid.UUID { return member.ID })
}

// IndexMembers returns members keyed by id.
func IndexMembers(members []Member) map[uuid.UUID]Member {
	return lo.KeyBy(members, func(member Member) uuid.UUID { return member.ID })
}

// Invitation is a member's latest invitation mail.
type Invitation struct {
	MemberID       uuid.UUID `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	Language       api.Language
	QueuedAt       time.Time
	// NextAttemptAt is nil once the mail has left the outbox.
	NextAttemptAt *time.Time
}

// MemberWithOrganization is a row of members that is loaded with Joins("Organization").
type MemberWithOrganization struct {
	Member
	Organization Organization
}

// TableName implements schema.Tabler.
func (MemberWithOrganization) TableName() string { return "members" }
