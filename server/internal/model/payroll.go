package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// PayLine is a member's minutes of one category on one date. An id that does not apply is zero.
type PayLine struct {
	Date       orgtime.Date    `json:"date"`
	Category   api.PayCategory `json:"category"`
	PtoTypeID  uuid.UUID       `json:"ptoTypeId,omitzero"`
	UnitID     uuid.UUID       `json:"unitId,omitzero"`
	PositionID uuid.UUID       `json:"positionId,omitzero"`
	Minutes    int             `json:"minutes"`
}

// CompTimeElection is the most overtime of a pay period that a member wants to bank.
type CompTimeElection struct {
	MemberID       uuid.UUID    `gorm:"primaryKey"`
	PeriodStart    orgtime.Date `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	Minutes        int
}

// CompTimeDeposit is the overtime of a timecard that goes to a bank, in minutes worked.
type CompTimeDeposit struct {
	// PtoTypeID is nil when RequestedMinutes is 0.
	PtoTypeID *uuid.UUID
	// RequestedMinutes is the election, limited to the overtime.
	RequestedMinutes int
	// BankedMinutes is RequestedMinutes, limited by the cap.
	BankedMinutes int
}

// TimecardApproval holds the figures of a timecard as they were last approved.
type TimecardApproval struct {
	MemberID       uuid.UUID    `gorm:"primaryKey"`
	PeriodStart    orgtime.Date `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	// Lines hold banked minutes as overtime.
	Lines      []PayLine       `gorm:"serializer:json"`
	CompTime   CompTimeDeposit `gorm:"embedded;embeddedPrefix:comp_time_"`
	ApproverID uuid.UUID
	ApprovedAt time.Time
}

// PayCodeSet is an organization's names for the pay categories in its payroll system.
type PayCodeSet struct {
	OrganizationID uuid.UUID `gorm:"primaryKey"`
	Regular        string
	Overtime       string
	CompTime       string
	// TimeOff is keyed by PTO type id.
	TimeOff map[uuid.UUID]string `gorm:"serializer:json"`
}

// PayrollExport is one revision of a pay period's export. It never changes.
type PayrollExport struct {
	ID uuid.UUID
	// Sequence is the creation order. PostgreSQL assigns it.
	Sequence       int64 `gorm:"->"`
	OrganizationID uuid.UUID
	PeriodStart    orgtime.Date
	PeriodEnd      orgtime.Date
	Revision       int
	MemberCount    int
	Totals         api.PayTotals `gorm:"serializer:json"`
	OmittedCount   int
	OmittedMembers []api.MemberRef `gorm:"serializer:json"`
	CreatorID      uuid.UUID
	CreatedAt      time.Time
}

// PayrollExportEntry is one member's rows of an export, with the names and codes of that moment.
type PayrollExportEntry struct {
	ExportID       uuid.UUID `gorm:"primaryKey"`
	MemberID       uuid.UUID `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	SortIndex      int
	EmployeeNumber string
	MemberName     string
	Lines          []PayrollExportLine `gorm:"serializer:json"`
}

// PayrollExportLine is the difference of a PayLine from the earlier revisions.
type PayrollExportLine struct {
	PayLine
	PayCode      string `json:"payCode"`
	UnitName     string `json:"unitName,omitzero"`
	PositionName string `json:"positionName,omitzero"`
}

// ExportedPeriod is the result of the latest comparison of a pay period's timecards with its exports.
type ExportedPeriod struct {
	OrganizationID uuid.UUID    `gorm:"primaryKey"`
	PeriodStart    orgtime.Date `gorm:"primaryKey"`
	CheckedAt      time.Time
	// IsOutdated is true when the period has hours that no export holds.
	IsOutdated bool
}
