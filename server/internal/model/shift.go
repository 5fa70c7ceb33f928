package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

// MaxShiftDuration bounds a shift, and with it the index range that an overlap query scans.
const MaxShiftDuration = 96 * time.Hour

// Shift is one position in one unit for an interval. Only schedule.ApplyShiftChanges changes who works it when.
type Shift struct {
	ID             uuid.UUID
	OrganizationID uuid.UUID
	UnitID         uuid.UUID
	PositionID     uuid.UUID
	StartAt        time.Time
	EndAt          time.Time
	// AnchorAt is StartAt, except that a part of a split shift keeps the start of the whole, and so its date.
	AnchorAt       time.Time
	Status         api.ShiftStatus
	AssigneeID     *uuid.UUID
	AssignmentKind api.AssignmentKind
	// AcknowledgedAt is when the assignee acknowledged a mandatory assignment.
	AcknowledgedAt *time.Time
	// CreditedMemberID is set when a swap or cover leaves the hours with a member other than the assignee.
	CreditedMemberID *uuid.UUID
	BidCloseAt       *time.Time
	Notes            string
	// VacatedByTimeOffID is the request whose approval opened the shift. Assigning the shift clears it.
	VacatedByTimeOffID *uuid.UUID
	// AwardID is the award that filled the shift. It stays through a split, swap or cover, so the hours stay with its winner.
	AwardID *uuid.UUID
	// CrewMembershipID is the crew membership that generated the shift, or its successor on the same crew.
	CrewMembershipID *uuid.UUID
	// GeneratedDate is the date of the crew's pattern that generated the shift. It stays when the shift is moved.
	GeneratedDate *orgtime.Date
	// CreationEntryID is the audit entry of the generation or import that created the shift.
	CreationEntryID *uuid.UUID
	// CopiedFromID is the shift that a week copy made this one from.
	CopiedFromID *uuid.UUID
	// IsModified is true once the shift has changed after its creation.
	IsModified bool
	// IsDiscarded marks a shift that was cancelled as a draft. Only admins see it.
	IsDiscarded bool
}

// ShiftDay is the part of a shift that counts toward one date.
type ShiftDay struct {
	Date     orgtime.Date
	Interval orgtime.Interval
}

// NewShift returns an unassigned draft.
func NewShift(unitID, positionID uuid.UUID, interval orgtime.Interval) Shift {
	return Shift{
		ID:             NewID(),
		UnitID:         unitID,
		PositionID:     positionID,
		Status:         api.ShiftStatusDraft,
		AssignmentKind: api.AssignmentKindScheduled,
	}.WithInterval(interval)
}

// Interval returns the time of the shift.
func (s Shift) Interval() orgtime.Interval { return orgtime.Interval{Start: s.StartAt, End: s.EndAt} }

// IsWorkedBy reports whether the shift is published and assigned to memberID.
func (s Shift) IsWorkedBy(memberID uuid.UUID) bool {
	return s.Status == api.ShiftStatusPublished && IsSameID(s.AssigneeID, &memberID)
}

// WithInterval returns a copy that is moved to interval.
func (s Shift) WithInterval(interval orgtime.Interval) Shift {
	if !s.StartAt.Equal(interval.Start) {
		s.AnchorAt = interval.Start.UTC()
	}
	s.StartAt, s.EndAt = interval.Start.UTC(), interval.End.UTC()
	return s
}

// WithAssignee returns a published copy that memberID works and is credited with.
func (s Shift) WithAssignee(memberID uuid.UUID, kind api.AssignmentKind) Shift {
	s.Status, s.AssigneeID, s.AssignmentKind = api.ShiftStatusPublished, &memberID, kind
	s.AcknowledgedAt, s.CreditedMemberID, s.VacatedByTimeOffID = nil, nil, nil
	if kind != api.AssignmentKindSwap && kind != api.AssignmentKindCover {
		s.AwardID = nil
	}
	return s
}

// WithoutAssignee returns an open copy that takes bids until it ends.
func (s Shift) WithoutAssignee() Shift {
	s.Status, s.AssigneeID, s.AssignmentKind = api.ShiftStatusOpen, nil, api.AssignmentKindScheduled
	s.AcknowledgedAt, s.CreditedMemberID, s.BidCloseAt, s.AwardID = nil, nil, nil, nil
	return s
}

// SplitIntoDays cuts the shift every 24 wall-clock hours from AnchorAt.
func (s Shift) SplitIntoDays(location *time.Location) []ShiftDay {
	var days []ShiftDay
	for dayCount, start := 1, s.AnchorAt; start.Before(s.EndAt); dayCount++ {
		end := orgtime.AddWallClock(s.AnchorAt, time.Duration(dayCount)*24*time.Hour, location)
		if part := s.Interval().Intersect(orgtime.Interval{Start: start, End: end}); !part.IsEmpty() {
			days = append(days, ShiftDay{Date: orgtime.DateOf(start, location), Interval: part})
		}
		start = end
	}
	return days
}

// ListUnitIDs returns the distinct units of shifts.
func ListUnitIDs(shifts []Shift) IDList {
	return lo.UniqMap(shifts, func(shift Shift, _ int) uuid.UUID { return shift.UnitID })
}

// ListShiftIDs returns the id of each shift.
func ListShiftIDs(shifts []Shift) IDList {
	return lo.Map(shifts, func(shift Shift, _ int) uuid.UUID { return shift.ID })
}
