package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// Availability holds some members' published shifts and approved time off around a set of shifts.
// It answers the eligibility check for any of those members and shifts without further queries.
type Availability struct {
	location *time.Location
	// shiftsByMember is sorted by StartAt.
	shiftsByMember  map[uuid.UUID][]model.Shift
	timeOffByMember map[uuid.UUID][]model.TimeOffDay
}

// LoadAvailability loads what is needed to check memberIDs against shifts, with two queries.
// memberIDs must be members of the organization.
func LoadAvailability(tx *database.Tx, memberIDs model.IDList, shifts []model.Shift) (Availability, error) {
	if len(memberIDs) == 0 || len(shifts) == 0 {
		return Availability{location: tx.Location()}, nil
	}
	memberIDs = lo.Uniq(memberIDs)
	bounds := orgtime.GetBounds(lo.Map(shifts, func(shift model.Shift, _ int) orgtime.Interval { return shift.Interval() }))
	// With a filter on the organization, PostgreSQL would scan all its shifts while a generation or import outgrows the statistics.
	return runAvailabilityQueries(tx, filterByInterval(tx.DB, bounds).Where("assignee_id = ANY(?)", memberIDs),
		QueryApprovedTimeOffDays(tx, bounds).Where("member_id = ANY(?)", memberIDs))
}

// LoadOrganizationAvailability loads what is needed to check any member against shift, with two queries.
func LoadOrganizationAvailability(tx *database.Tx, shift model.Shift) (Availability, error) {
	return runAvailabilityQueries(tx, QueryShifts(tx, shift.Interval()), QueryApprovedTimeOffDays(tx, shift.Interval()))
}

func runAvailabilityQueries(tx *database.Tx, shiftQuery, dayOffQuery *gorm.DB) (Availability, error) {
	published, err := database.FindAll[model.Shift](
		shiftQuery.Select("id", "unit_id", "start_at", "end_at", "assignee_id").Where("status = ?", api.ShiftStatusPublished))
	if err != nil {
		return Availability{}, err
	}
	daysOff, err := database.FindAll[model.TimeOffDay](dayOffQuery)
	if err != nil {
		return Availability{}, err
	}
	return Availability{
		location:        tx.Location(),
		shiftsByMember:  groupByAssignee(published),
		timeOffByMember: lo.GroupBy(daysOff, func(day model.TimeOffDay) uuid.UUID { return day.MemberID }),
	}, nil
}

func groupByAssignee(shifts []model.Shift) map[uuid.UUID][]model.Shift {
	slices.SortFunc(shifts, func(a, b model.Shift) int { return a.StartAt.Compare(b.StartAt) })
	return lo.GroupBy(shifts, func(shift model.Shift) uuid.UUID { return *shift.AssigneeID })
}

// WithChanges returns the availability after changes, so that a shift being given away blocks nothing.
func (a Availability) WithChanges(changes []Change) Availability {
	changedShiftIDs := lo.Keyify(lo.Map(changes, func(change Change, _ int) uuid.UUID { return change.After.ID }))
	changedMemberIDs := lo.Uniq(lo.FlatMap(changes, func(change Change, _ int) []uuid.UUID { return change.listMemberIDs() }))

	shifts := lo.FilterMap(changes, func(change Change, _ int) (model.Shift, bool) {
		return change.After, change.After.Status == api.ShiftStatusPublished
	})
	for _, memberID := range changedMemberIDs {
		for _, shift := range a.shiftsByMember[memberID] {
			if !lo.HasKey(changedShiftIDs, shift.ID) {
				shifts = append(shifts, shift)
			}
		}
	}
	a.shiftsByMember = lo.Assign(lo.OmitByKeys(a.shiftsByMember, changedMemberIDs), groupByAssignee(shifts))
	return a
}

// FindConflict returns the first reason that member cannot work shift, or nil when they can.
// Their shifts among releasedShiftIDs are ignored.
func (a Availability) FindConflict(member model.Member, shift model.Shift, releasedShiftIDs ...uuid.UUID) *api.Conflict {
	conflict := api.Conflict{MemberID: member.ID, MemberName: member.DisplayName}
	if !member.Active {
		conflict.Code = api.ConflictCodeMemberInactive
		return &conflict
	}
	if !member.PositionIDs.Contains(shift.PositionID) {
		conflict.Code, conflict.PositionID = api.ConflictCodePositionNotHeld, new(shift.PositionID)
		return &conflict
	}
	if other, found := a.findOverlappingShift(member.ID, shift, releasedShiftIDs); found {
		conflict.Code = api.ConflictCodeShiftOverlap
		conflict.ShiftID, conflict.UnitID, conflict.Start, conflict.End = &other.ID, &other.UnitID, &other.StartAt, &other.EndAt
		return &conflict
	}
	return a.findTimeOffConflict(member, shift)
}

// ListUnavailableMemberIDs returns the members whose shifts or time off conflict with shift.
func (a Availability) ListUnavailableMemberIDs(shift model.Shift) model.IDList {
	return lo.Filter(lo.Union(lo.Keys(a.shiftsByMember), lo.Keys(a.timeOffByMember)), func(memberID uuid.UUID, _ int) bool {
		qualifiedMember := model.Member{ID: memberID, Active: true, PositionIDs: model.IDList{shift.PositionID}}
		return a.FindConflict(qualifiedMember, shift) != nil
	})
}

func (a Availability) findOverlappingShift(memberID uuid.UUID, shift model.Shift, releasedShiftIDs model.IDList) (model.Shift, bool) {
	shifts := a.shiftsByMember[memberID]
	compareStart := func(other model.Shift, start time.Time) int { return other.StartAt.Compare(start) }
	firstIndex, _ := slices.BinarySearchFunc(shifts, shift.StartAt.Add(-model.MaxShiftDuration), compareStart)
	endIndex, _ := slices.BinarySearchFunc(shifts, shift.EndAt, compareStart)
	return lo.Find(lo.Slice(shifts, firstIndex, endIndex), func(other model.Shift) bool {
		return other.ID != shift.ID && !releasedShiftIDs.Contains(other.ID) && other.Interval().Overlaps(shift.Interval())
	})
}

func (a Availability) findTimeOffConflict(member model.Member, shift model.Shift) *api.Conflict {
	isMandatory := shift.AssignmentKind == api.AssignmentKindMandatory && shift.IsWorkedBy(member.ID)
	for _, day := range a.timeOffByMember[member.ID] {
		if _, isCovered := day.FindCoveredPart(shift, a.location); isCovered && (!day.IsExcluded || isMandatory) {
			return &api.Conflict{Code: api.ConflictCodeTimeOffOverlap, MemberID: member.ID, MemberName: member.DisplayName, Date: new(day.Date)}
		}
	}
	return nil
}
