package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
)

// Award records who was given an open shift, and the ranking at that moment. It never changes.
// It counts toward the member's rank for as long as a published shift carries its id.
type Award struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	ShiftID        uuid.UUID
	MemberID       uuid.UUID
	ApproverID     uuid.UUID
	Kind           api.AwardKind
	Ranking        []api.RankingEntry `gorm:"serializer:json"`
	CandidateCount int
	IsOutOfOrder   bool
	Reason         string
	CreatedAt      time.Time
}

// IsSelfDecision reports whether the approver gave the shift to themselves.
func (a Award) IsSelfDecision() bool { return a.ApproverID == a.MemberID }
