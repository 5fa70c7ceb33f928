package schedule

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
)

// ShiftLabels holds the unit and position names that notifications about some shifts need.
type ShiftLabels struct {
	unitNames     database.Names
	positionNames database.Names
}

// LoadShiftLabels loads the labels of shifts.
func LoadShiftLabels(tx *database.Tx, shifts ...model.Shift) (ShiftLabels, error) {
	unitNames, err := database.LoadUnitNames(tx, lo.Map(shifts, func(shift model.Shift, _ int) uuid.UUID { return shift.UnitID }))
	if err != nil {
		return ShiftLabels{}, err
	}
	positionNames, err := database.LoadPositionNames(tx, lo.Map(shifts, func(shift model.Shift, _ int) uuid.UUID { return shift.PositionID }))
	return ShiftLabels{unitNames: unitNames, positionNames: positionNames}, err
}

func loadChangeLabels(tx *database.Tx, changes []Change) (ShiftLabels, error) {
	return LoadShiftLabels(tx, lo.FilterMap(changes, func(change Change, _ int) (model.Shift, bool) {
		return lo.FromPtr(change.Before), change.Before != nil
	})...)
}

// BuildParams returns the UnitName, PositionName and Start of a notification about shift.
func (l ShiftLabels) BuildParams(shift model.Shift) model.NotificationParams {
	return model.NotificationParams{UnitName: l.unitNames[shift.UnitID], PositionName: l.positionNames[shift.PositionID], Start: shift.StartAt}
}

func notifyShiftChanges(tx *database.Tx, changes []Change, options Options) error {
	if !options.SkipAssigneeNotifications {
		if err := notifyAssignees(tx, changes); err != nil {
			return err
		}
	}
	if options.SkipOpenShiftNotifications {
		return nil
	}
	return NotifyEligibleMembers(tx, lo.FilterMap(changes, func(change Change, _ int) (model.Shift, bool) {
		return change.After, change.After.Status == api.ShiftStatusOpen && (change.isInsert() || change.changesAssignment())
	}))
}

func notifyAssignees(tx *database.Tx, changes []Change) error {
	digest := ShiftDigest{}
	for _, change := range changes {
		wasPublished, isPublished := change.hadStatus(api.ShiftStatusPublished), change.After.Status == api.ShiftStatusPublished
		if !change.changesAssignment() {
			if isPublished && (change.changesTerms() || change.Before.Notes != change.After.Notes) {
				digest.Add(*change.After.AssigneeID, "shift_changed", change.After)
			}
			continue
		}
		if wasPublished {
			digest.Add(*change.Before.AssigneeID, "shift_removed", *change.Before)
		}
		if isPublished {
			digest.Add(*change.After.AssigneeID, "shift_published", change.After)
		}
	}
	return digest.Store(tx, api.NotificationCategoryReminder, "schedule_changed")
}

// NotifyEligibleMembers tells each member once about those of openShifts that they can bid on.
func NotifyEligibleMembers(tx *database.Tx, openShifts []model.Shift) error {
	openShifts = lo.Filter(openShifts, func(shift model.Shift, _ int) bool { return shift.EndAt.After(tx.Now) })
	if len(openShifts) == 0 {
		return nil
	}
	if len(openShifts) == 1 {
		return notifyOpenShift(tx, openShifts[0])
	}
	shiftsByPosition := lo.GroupBy(openShifts, func(shift model.Shift) uuid.UUID { return shift.PositionID })
	members, err := LoadQualifiedMembers(tx, lo.Keys(shiftsByPosition))
	if err != nil {
		return err
	}
	availability, err := LoadAvailability(tx, model.ListMemberIDs(members), openShifts)
	if err != nil {
		return err
	}

	// Shifts with the same position and times have the same conflicts, so each group is checked once.
	groupsByPosition := lo.MapValues(shiftsByPosition, func(shifts []model.Shift, _ uuid.UUID) [][]model.Shift {
		return lo.PartitionBy(shifts, func(shift model.Shift) [3]int64 {
			return [3]int64{shift.StartAt.UnixMicro(), shift.EndAt.UnixMicro(), shift.AnchorAt.UnixMicro()}
		})
	})
	digest := ShiftDigest{}
	for _, member := range members {
		for _, positionID := range member.PositionIDs {
			for _, group := range groupsByPosition[positionID] {
				if availability.FindConflict(member, group[0]) == nil {
					digest.Add(member.ID, "shift_opened", group...)
				}
			}
		}
	}
	return digest.Store(tx, api.NotificationCategoryOpenShift, "shifts_opened")
}

// notifyOpenShift needs no digest, so the approval that opens one shift does not load every qualified member.
func notifyOpenShift(tx *database.Tx, shift model.Shift) error {
	memberIDs, err := LoadEligibleMemberIDs(tx, shift)
	if err != nil {
		return err
	}
	labels, err := LoadShiftLabels(tx, shift)
	if err != nil {
		return err
	}
	return notification.Store(tx, notification.Draft{
		MemberIDs:  memberIDs,
		Category:   api.NotificationCategoryOpenShift,
		Kind:       "shift_opened",
		Params:     labels.BuildParams(shift),
		RecordType: api.RecordTypeShift,
		RecordID:   &shift.ID,
	})
}

// ShiftDigest gives each member one notification: about their one shift, or a summary of several.
type ShiftDigest map[uuid.UUID]*shiftDigestEntry

type shiftDigestEntry struct {
	firstKind  string
	firstShift model.Shift
	shiftCount int
}

// Add counts shifts for the member. kind is the notification that they get if it is their only one.
func (d ShiftDigest) Add(memberID uuid.UUID, kind string, shifts ...model.Shift) {
	if d[memberID] == nil {
		d[memberID] = &shiftDigestEntry{firstKind: kind, firstShift: shifts[0]}
	}
	d[memberID].shiftCount += len(shifts)
}

// Store writes the notifications.
func (d ShiftDigest) Store(tx *database.Tx, category api.NotificationCategory, summaryKind string) error {
	labels, err := LoadShiftLabels(tx, lo.MapToSlice(d, func(_ uuid.UUID, entry *shiftDigestEntry) model.Shift { return entry.firstShift })...)
	if err != nil {
		return err
	}
	// Members with the same text share a draft, so that a broadcast encodes its text once.
	memberIDsByEntry := lo.GroupBy(lo.Keys(d), func(memberID uuid.UUID) shiftDigestEntry { return *d[memberID] })
	return notification.Store(tx, lo.MapToSlice(memberIDsByEntry, func(entry shiftDigestEntry, memberIDs []uuid.UUID) notification.Draft {
		draft := notification.Draft{MemberIDs: memberIDs, Category: category}
		if entry.shiftCount > 1 {
			draft.Kind, draft.RecordType, draft.Params.Count = summaryKind, api.RecordTypeSchedule, entry.shiftCount
		} else {
			draft.Kind, draft.RecordType, draft.RecordID = entry.firstKind, api.RecordTypeShift, &entry.firstShift.ID
			draft.Params = labels.BuildParams(entry.firstShift)
		}
		return draft
	})...)
}
