package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// Notification is an entry of a member's in-app list and, until PushClaimedAt is set, of the push outbox.
// Its text is rendered from Kind and Params when it is read or pushed, in the recipient's language.
type Notification struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	Category       api.NotificationCategory
	Kind           string
	Params         NotificationParams `gorm:"serializer:json"`
	RecordType     api.RecordType
	RecordID       *uuid.UUID
	CreatedAt      time.Time
	ReadAt         *time.Time
	PushClaimedAt  *time.Time
}

// NotificationParams are the values that a notification's text can use.
type NotificationParams struct {
	MemberName   string       `json:"memberName,omitzero"`
	UnitName     string       `json:"unitName,omitzero"`
	PositionName string       `json:"positionName,omitzero"`
	Title        string       `json:"title,omitzero"`
	Count        int          `json:"count,omitzero"`
	Start        time.Time    `json:"start,omitzero"`
	StartDate    orgtime.Date `json:"startDate,omitzero"`
	EndDate      orgtime.Date `json:"endDate,omitzero"`
}
