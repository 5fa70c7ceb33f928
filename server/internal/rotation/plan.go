package rotation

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
	"turnout/server/internal/schedule"
)

const maxListedConflictCount = 100

// plan is what a generation batch or a crew move would write. A preview reports it, and a write applies it.
type plan struct {
	changes []schedule.Change
	// memberships are the rows to save with the changes.
	memberships []model.CrewMembership
	conflicts   []schedule.ShiftConflict
	// memberIDs has the member of each change.
	memberIDs         []uuid.UUID
	removedShiftCount int
	keptShiftCount    int
}

// queryGeneratedShifts starts a query for the shifts that memberships generated from startDate on, whatever their status or time is now.
func queryGeneratedShifts(tx *database.Tx, startDate orgtime.Date, memberships ...model.CrewMembership) *gorm.DB {
	membershipIDs := model.IDList(lo.Map(memberships, func(membership model.CrewMembership, _ int) uuid.UUID { return membership.ID }))
	// The memberships are the organization's. Filtering by it too would make PostgreSQL scan all its shifts
	// while a first generation outgrows the table's statistics.
	return tx.DB.Where("crew_membership_id = ANY(?) AND generated_date >= ?", membershipIDs, startDate)
}

// isReplaceable reports whether shift is in the future and untouched since its generation.
func isReplaceable(shift model.Shift, now time.Time) bool {
	return !shift.IsModified && shift.StartAt.After(now)
}

func (p *plan) createShift(membership model.CrewMembership, planned crewShift) {
	shift := model.NewShift(membership.UnitID, membership.PositionID, planned.interval).WithAssignee(membership.MemberID, api.AssignmentKindScheduled)
	shift.CrewMembershipID, shift.GeneratedDate = new(membership.ID), new(planned.date)
	p.changes = append(p.changes, schedule.Change{After: shift})
	p.memberIDs = append(p.memberIDs, membership.MemberID)
}

// removeShift cancels shift and detaches it from membership. A shift that an admin cancels stays attached,
// which keeps its date from being generated again.
func (p *plan) removeShift(membership model.CrewMembership, shift model.Shift) {
	cancelled := shift
	cancelled.Status, cancelled.CrewMembershipID = api.ShiftStatusCancelled, nil
	p.changes = append(p.changes, schedule.NewChange(shift, cancelled))
	p.memberIDs = append(p.memberIDs, membership.MemberID)
	p.removedShiftCount++
}

// keepShift counts a shift that is not replaceable, if it is still ahead.
func (p *plan) keepShift(shift model.Shift, now time.Time) {
	if shift.StartAt.After(now) && shift.Status != api.ShiftStatusCancelled {
		p.keptShiftCount++
	}
}

// openConflictingShifts turns each new shift that its member cannot work into an open shift.
func (p *plan) openConflictingShifts(tx *database.Tx) (err error) {
	if p.conflicts, err = schedule.FindConflicts(tx, p.changes); err != nil || len(p.conflicts) == 0 {
		return err
	}
	bounds := orgtime.GetBounds(lo.Map(p.conflicts, func(item schedule.ShiftConflict, _ int) orgtime.Interval { return item.Shift.Interval() }))
	daysOff, err := database.FindAll[model.TimeOffDay](
		schedule.QueryApprovedTimeOffDays(tx, bounds).Where("NOT is_excluded AND member_id = ANY(?)", model.IDList(lo.Uniq(p.memberIDs))))
	if err != nil {
		return err
	}

	openShiftsByID := map[uuid.UUID]model.Shift{}
	for _, item := range p.conflicts {
		shift := item.Shift.WithoutAssignee()
		isCause := func(day model.TimeOffDay) bool {
			return day.MemberID == item.Conflict.MemberID && day.Date == lo.FromPtr(item.Conflict.Date)
		}
		// With this link, cancelling the time off returns the shift to the member.
		if day, found := lo.Find(daysOff, isCause); found {
			shift.VacatedByTimeOffID = &day.RequestID
		}
		openShiftsByID[shift.ID] = shift
	}
	for index, change := range p.changes {
		p.changes[index].After = lo.ValueOr(openShiftsByID, change.After.ID, change.After)
	}
	return nil
}

func (p *plan) applyChanges(tx *database.Tx, options schedule.Options) error {
	if err := database.Upsert(tx, p.memberships...); err != nil {
		return err
	}
	return schedule.ApplyShiftChanges(tx, p.changes, options)
}

// addToSummary returns summary, which covers other members, with the plan's counts and conflicts added.
func (p *plan) addToSummary(summary api.RotationPlan) api.RotationPlan {
	conflicts := lo.Map(p.conflicts, func(item schedule.ShiftConflict, _ int) api.PlannedShiftConflict {
		return api.PlannedShiftConflict{Start: item.Shift.StartAt, Conflict: item.Conflict}
	})
	conflicts = append(conflicts, summary.Conflicts...)
	slices.SortStableFunc(conflicts, func(a, b api.PlannedShiftConflict) int { return a.Start.Compare(b.Start) })
	return api.RotationPlan{
		MemberCount:       summary.MemberCount + len(lo.Uniq(p.memberIDs)),
		CreatedShiftCount: summary.CreatedShiftCount + p.countCreatedShifts(),
		RemovedShiftCount: summary.RemovedShiftCount + p.removedShiftCount,
		KeptShiftCount:    summary.KeptShiftCount + p.keptShiftCount,
		ConflictCount:     summary.ConflictCount + len(p.conflicts),
		Conflicts:         conflicts[:min(len(conflicts), maxListedConflictCount)],
	}
}

func (p *plan) countCreatedShifts() int { return len(p.changes) - p.removedShiftCount }
