package model

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// Punch is one clock-in or clock-out. It is never deleted, and only ReplacedByCorrectionID ever changes.
type Punch struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	ClientID       uuid.UUID
	Kind           api.PunchKind
	DeviceTime     time.Time
	// TieBreaker orders a member's punches that have the same DeviceTime.
	TieBreaker int
	ServerTime time.Time
	Lat        *float64
	Lng        *float64
	AccuracyM  *float64
	// DistanceM and LocationException are stored, so that moving a geofence does not flag past punches.
	DistanceM         *float64
	LocationException *api.PunchException
	HasClockMismatch  bool
	// IsReported marks an "out" whose time the member entered afterwards.
	IsReported bool
	// CorrectionID is the correction that created the punch.
	CorrectionID           *uuid.UUID
	ReplacedByCorrectionID *uuid.UUID
}

// Minute returns DeviceTime truncated to the minute, which is the time that timecards count.
func (p Punch) Minute() time.Time { return p.DeviceTime.Truncate(time.Minute) }

// IsReplaced reports whether a correction replaced or voided the punch.
func (p Punch) IsReplaced() bool { return p.ReplacedByCorrectionID != nil }

// ComparePunches orders one member's punches by time.
func ComparePunches(a, b Punch) int {
	return cmp.Or(a.DeviceTime.Compare(b.DeviceTime), cmp.Compare(a.TieBreaker, b.TieBreaker))
}

// Correction is a change to a member's punches, or the review of a reported "out".
type Correction struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	// RequesterID differs from MemberID when an approver made the correction directly.
	RequesterID uuid.UUID
	Type        api.CorrectionType
	Status      api.CorrectionStatus
	// PunchID is a punch of the pair concerned, and the original times are that pair's. An addition has none.
	PunchID         *uuid.UUID
	OriginalInTime  *time.Time
	OriginalOutTime *time.Time
	InTime          *time.Time
	OutTime         *time.Time
	Reason          string
	ApproverID      *uuid.UUID
	DecisionReason  string
	CreatedAt       time.Time
	UpdatedAt       time.Time
}

// CorrectionTimeSQL is the SQL expression of the instant whose date Correction.GetDate returns.
const CorrectionTimeSQL = "COALESCE(in_time, original_in_time, out_time)"

// GetDate returns the timecard date that the correction concerns.
func (c Correction) GetDate(location *time.Location) orgtime.Date {
	return orgtime.DateOf(*cmp.Or(c.InTime, c.OriginalInTime, c.OutTime), location)
}

// IsDirect reports whether an approver made the correction without a request.
func (c Correction) IsDirect() bool { return c.RequesterID != c.MemberID }
