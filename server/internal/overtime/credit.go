package overtime

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// Credit is an interval of whole minutes that counts as a member's work.
type Credit struct {
	Interval orgtime.Interval
	// AnchorAt is the start of the pair or the whole shift. Its date decides the pay period and the rule.
	AnchorAt time.Time
	Source   api.CreditSource
	// UnitID and PositionID are zero for a pair that matches no shift.
	UnitID     uuid.UUID
	PositionID uuid.UUID
}

// GetCreditedMemberID returns who is credited with a published shift.
func GetCreditedMemberID(shift model.Shift) uuid.UUID {
	return *cmp.Or(shift.CreditedMemberID, shift.AssigneeID)
}

// FindRule returns the member's rule on the date of instant.
func (r Record) FindRule(instant time.Time) *model.PayRule {
	return r.Rules.FindRule(orgtime.DateOf(instant, r.Location))
}

// HasPunchedTime reports whether one of the member's complete pairs overlaps shift.
func (r Record) HasPunchedTime(shift model.Shift) bool {
	return lo.SomeBy(r.Pairs, func(pair timecard.Pair) bool {
		return pair.Out != nil && pair.In.DeviceTime.Before(shift.EndAt) && pair.Out.DeviceTime.After(shift.StartAt)
	})
}

// isCreditedAsScheduled reports whether shift has begun and counts by its scheduled time instead of by punches.
func (r Record) isCreditedAsScheduled(shift model.Shift) bool {
	return !shift.AnchorAt.After(r.Now) && (shift.CreditedMemberID != nil || r.FindRule(shift.AnchorAt).HoursSource == api.HoursSourceSchedule)
}

// listCredits returns the scheduled time of the member's shifts that match usesScheduledTime, and the punched time
// outside those shifts and outside the shifts that another member is credited with.
func (r Record) listCredits(usesScheduledTime func(model.Shift) bool) []Credit {
	credits := make([]Credit, 0, len(r.Shifts))
	var excludedIntervals []orgtime.Interval
	for _, shift := range r.Shifts {
		isCredited, isWorked := GetCreditedMemberID(shift) == r.MemberID, shift.IsWorkedBy(r.MemberID)
		if isCredited && !usesScheduledTime(shift) {
			continue
		}
		interval := orgtime.Interval{Start: shift.StartAt.Truncate(time.Minute), End: shift.EndAt.Truncate(time.Minute)}
		if isCredited {
			source := lo.Ternary(isWorked, api.CreditSourceSchedule, api.CreditSourceSwap)
			credits = append(credits, Credit{interval, shift.AnchorAt, source, shift.UnitID, shift.PositionID})
		}
		if isWorked {
			excludedIntervals = append(excludedIntervals, interval)
		}
	}
	for _, pair := range r.Pairs {
		for _, credit := range splitPairByShift(pair) {
			overlapping := lo.Filter(excludedIntervals, func(interval orgtime.Interval, _ int) bool { return interval.Overlaps(credit.Interval) })
			for _, part := range credit.Interval.Subtract(overlapping...) {
				credit.Interval = part
				credits = append(credits, credit)
			}
		}
	}
	return credits
}

// splitPairByShift cuts a pair where one shift of its block follows another, so that each part has one unit and position.
func splitPairByShift(pair timecard.Pair) []Credit {
	remainder := Credit{Interval: pair.Interval(), AnchorAt: pair.In.DeviceTime, Source: api.CreditSourcePunches}
	var credits []Credit
	for index, shift := range pair.Block {
		remainder.UnitID, remainder.PositionID = shift.UnitID, shift.PositionID
		boundary := shift.EndAt.Truncate(time.Minute)
		if index == len(pair.Block)-1 || !boundary.Before(remainder.Interval.End) {
			break
		}
		if boundary.After(remainder.Interval.Start) {
			part := remainder
			part.Interval.End, remainder.Interval.Start = boundary, boundary
			credits = append(credits, part)
		}
	}
	return append(credits, remainder)
}

// CountUpcomingMinutes returns the minutes in interval of the member's shifts that have not ended and are not credited yet.
func (r Record) CountUpcomingMinutes(interval orgtime.Interval) int {
	punchedIntervals := lo.Map(r.Pairs, func(pair timecard.Pair, _ int) orgtime.Interval { return pair.Interval() })
	return lo.SumBy(r.Shifts, func(shift model.Shift) int {
		if GetCreditedMemberID(shift) != r.MemberID || !shift.EndAt.After(r.Now) || r.isCreditedAsScheduled(shift) {
			return 0
		}
		return lo.SumBy(shift.Interval().Intersect(interval).Subtract(punchedIntervals...), orgtime.Interval.Minutes)
	})
}
