package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// AuditEntry is one row of the append-only audit log.
type AuditEntry struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ActorID        *uuid.UUID
	Action         api.AuditAction
	Kind           api.AuditKind
	RecordType     api.RecordType
	RecordID       uuid.UUID
	MemberIDs      IDList
	OldValues      map[string]any `gorm:"serializer:json"`
	NewValues      map[string]any `gorm:"serializer:json"`
	Reason         string
	IsSelfDecision bool
	CreatedAt      time.Time
}
