package model

import (
	"time"

	"github.com/google/uuid"
)

// Message is an admin's message. The audience is kept for display; MessageRecipient rows decide who reads it.
type Message struct {
	ID                uuid.UUID
	OrganizationID    uuid.UUID
	SenderID          uuid.UUID
	IsForAll          bool
	AudienceUnitIDs   IDList
	AudienceMemberIDs IDList
	Subject           string
	Body              string
	SentAt            time.Time
	// RecipientCount and ReadCount are stored, so that a page of messages does not count its recipients' rows.
	RecipientCount int
	ReadCount      int
}

// MessageRecipient is a member who was in a message's audience when it was sent.
type MessageRecipient struct {
	MessageID uuid.UUID `gorm:"primaryKey"`
	MemberID  uuid.UUID `gorm:"primaryKey"`
	ReadAt    *time.Time
}

// Attachment describes an uploaded file. Its content is in the attachment directory.
type Attachment struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	UploaderID     uuid.UUID
	// MessageID is nil before the message is sent and after it is deleted.
	MessageID   *uuid.UUID
	FileName    string
	ContentType string
	SizeBytes   int64
	CreatedAt   time.Time
}
