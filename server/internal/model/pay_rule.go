package model

import (
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// MaxWorkPeriodDays is the longest work period that a rule can have.
const MaxWorkPeriodDays = 28

// PayRule says which of a member's minutes are credited, and when they become overtime.
type PayRule struct {
	ID                       uuid.UUID
	OrganizationID           uuid.UUID
	Name                     string
	Kind                     api.PayRuleKind
	WorkPeriodDays           int
	WorkPeriodStart          orgtime.Date
	WorkPeriodStartTime      orgtime.TimeOfDay
	ContractThresholdMinutes *int
	HoursSource              api.HoursSource
	CountsTimeOff            bool
	// CompTimePtoTypeID is nil when overtime cannot be banked.
	CompTimePtoTypeID *uuid.UUID
	CompTimeCapHours  int
	IsPublicSafety    bool
	Archived          bool
}

// PayRuleAssignment is a member's rule from StartDate until their next assignment.
type PayRuleAssignment struct {
	MemberID       uuid.UUID    `gorm:"primaryKey"`
	StartDate      orgtime.Date `gorm:"primaryKey"`
	OrganizationID uuid.UUID
	PayRuleID      uuid.UUID
}

// NewDefaultPayRule returns the initial rule of members without an assignment: a 40-hour week from Sunday 00:00.
// It has the id of its organization.
func NewDefaultPayRule(organizationID uuid.UUID) PayRule {
	return PayRule{
		ID:                  organizationID,
		OrganizationID:      organizationID,
		Name:                "Default",
		Kind:                api.PayRuleKindWeekly,
		WorkPeriodDays:      7,
		WorkPeriodStart:     "2027-01-03",
		WorkPeriodStartTime: orgtime.Midnight,
		HoursSource:         api.HoursSourcePunches,
	}
}

// IsDefault reports whether the rule applies to members without an assignment.
func (r PayRule) IsDefault() bool { return r.ID == r.OrganizationID }

// FindWorkPeriod returns the work period that contains instant.
func (r PayRule) FindWorkPeriod(instant time.Time, location *time.Location) orgtime.Interval {
	return r.findCycle(r.WorkPeriodDays, instant, location)
}

// FindWorkday returns the workday that contains instant. It starts at the work period's time of day.
func (r PayRule) FindWorkday(instant time.Time, location *time.Location) orgtime.Interval {
	return r.findCycle(1, instant, location)
}

func (r PayRule) findCycle(dayCount int, instant time.Time, location *time.Location) orgtime.Interval {
	startDate := orgtime.FindPeriod(r.WorkPeriodStart, dayCount, orgtime.DateOf(instant, location)).StartDate
	if instant.Before(startDate.At(r.WorkPeriodStartTime, location)) {
		startDate = startDate.AddDays(-dayCount)
	}
	return orgtime.Interval{
		Start: startDate.At(r.WorkPeriodStartTime, location),
		End:   startDate.AddDays(dayCount).At(r.WorkPeriodStartTime, location),
	}
}
