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

// NotificationPreference is a member's choice of pushes, reminder offset and locale.
type NotificationPreference struct {
	MemberID          uuid.UUID `gorm:"primaryKey"`
	OrganizationID    uuid.UUID
	Categories        map[api.NotificationCategory]bool `gorm:"serializer:json"`
	ReminderOffsetMin api.ReminderOffset
	Language          api.Language
	Uses24HourClock   bool `gorm:"column:uses_24_hour_clock"`
}

// NewNotificationPreference returns the preferences that a member starts with.
func NewNotificationPreference(organizationID, memberID uuid.UUID) NotificationPreference {
	return NotificationPreference{
		MemberID:       memberID,
		OrganizationID: organizationID,
		Categories: map[api.NotificationCategory]bool{
			api.NotificationCategoryOpenShift: true,
			api.NotificationCategorySwap:      true,
			api.NotificationCategoryBid:       true,
			api.NotificationCategoryEvent:     true,
			api.NotificationCategoryPto:       true,
			api.NotificationCategoryMessage:   true,
			api.NotificationCategoryReminder:  true,
		},
		ReminderOffsetMin: api.ReminderOffsetN60,
		Language:          api.LanguageEn,
		Uses24HourClock:   true,
	}
}

// PushToken is the push address of the phone that holds a session. It is deleted with that session.
type PushToken struct {
	Token          string `gorm:"primaryKey"`
	Platform       api.PushPlatform
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	SessionID      uuid.UUID
}
