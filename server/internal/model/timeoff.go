package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// TimeOffRequest is a member's request for time off, or an absence that an approver recorded.
type TimeOffRequest struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	PtoTypeID      uuid.UUID
	StartDate      orgtime.Date
	EndDate        orgtime.Date
	StartTime      *orgtime.TimeOfDay
	HoursPerDay    decimal.Decimal
	TotalAmount    decimal.Decimal
	Note           string
	Status         api.TimeOffStatus
	IsAbsence      bool
	IsUnpaid       bool
	ApproverID     *uuid.UUID
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// Period returns the dates of the request.
func (r TimeOffRequest) Period() orgtime.Period {
	return orgtime.Period{StartDate: r.StartDate, EndDate: r.EndDate}
}

// TimeOffDay is one date of a TimeOffRequest, in the form that schedules and timecards read.
type TimeOffDay struct {
	RequestID uuid.UUID    `gorm:"primaryKey"`
	Date      orgtime.Date `gorm:"primaryKey"`
	// PartIndex is above 0 only when time already worked cuts an absence into several parts on one date.
	PartIndex      int `gorm:"primaryKey;autoIncrement:false"`
	OrganizationID uuid.UUID
	MemberID       uuid.UUID
	PtoTypeID      uuid.UUID
	// PartialStartAt and PartialEndAt are nil for a full day.
	PartialStartAt *time.Time
	PartialEndAt   *time.Time
	PaidMinutes    int
	// IsExcluded marks a date in the range that is not charged. It blocks only mandatory assignment.
	IsExcluded bool
	// IsApproved is true exactly while the request's status is approved.
	IsApproved bool
}

// FindCoveredPart returns the part of shift that this day takes off, and whether there is one.
func (d TimeOffDay) FindCoveredPart(shift Shift, location *time.Location) (orgtime.Interval, bool) {
	if d.PartialStartAt != nil {
		part := shift.Interval().Intersect(orgtime.Interval{Start: *d.PartialStartAt, End: *d.PartialEndAt})
		return part, !part.IsEmpty()
	}
	for _, shiftDay := range shift.SplitIntoDays(location) {
		if shiftDay.Date == d.Date {
			return shiftDay.Interval, true
		}
	}
	return orgtime.Interval{}, false
}
