// Package schedule holds the one eligibility check and the only code that changes who works when.
package schedule

import (
	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// Change is the new state of one shift.
type Change struct {
	// Before is nil for a new shift. For a part of a split shift it is the whole, with another id.
	Before *model.Shift
	After  model.Shift
}

// NewChange returns the change of a stored shift.
func NewChange(before, after model.Shift) Change { return Change{Before: &before, After: after} }

// SplitShift returns one change for each of parts, which must tile the shift in time order. The first part
// keeps the id; all keep the assignee, the date, the credited member and the crew membership.
func SplitShift(shift model.Shift, parts []orgtime.Interval) []Change {
	changes := make([]Change, len(parts))
	for index, interval := range parts {
		part := shift
		part.StartAt, part.EndAt = interval.Start.UTC(), interval.End.UTC()
		if index > 0 {
			part.ID = model.NewID()
		}
		changes[index] = NewChange(shift, part)
	}
	return changes
}

func (c Change) isInsert() bool { return c.Before == nil || c.Before.ID != c.After.ID }

// changesTerms reports whether the time, unit or position differs.
func (c Change) changesTerms() bool {
	return c.Before == nil || !c.Before.Interval().Equal(c.After.Interval()) ||
		c.Before.UnitID != c.After.UnitID || c.Before.PositionID != c.After.PositionID
}

// changesAssignment reports whether the assignee or status differs.
func (c Change) changesAssignment() bool {
	return c.Before == nil || c.Before.Status != c.After.Status || !model.IsSameID(c.Before.AssigneeID, c.After.AssigneeID)
}

// AddsWork reports whether the assignee gets time or a position that the shift did not already give them.
// Only such a change can conflict, so shortening a shift or editing its notes is never refused.
func (c Change) AddsWork() bool {
	if c.After.AssigneeID == nil || c.After.Status == api.ShiftStatusCancelled {
		return false
	}
	return c.changesAssignment() || c.Before.PositionID != c.After.PositionID ||
		c.After.StartAt.Before(c.Before.StartAt) || c.After.EndAt.After(c.Before.EndAt)
}

func (c Change) hadStatus(status api.ShiftStatus) bool {
	return c.Before != nil && c.Before.Status == status
}

// listMemberIDs returns the assignees and credited members before and after.
func (c Change) listMemberIDs() model.IDList {
	memberIDs := model.CollectIDs(c.After.AssigneeID, c.After.CreditedMemberID)
	if c.Before != nil {
		memberIDs = append(memberIDs, model.CollectIDs(c.Before.AssigneeID, c.Before.CreditedMemberID)...)
	}
	return memberIDs
}
