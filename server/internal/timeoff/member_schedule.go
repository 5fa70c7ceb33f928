package timeoff

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/timecard"
)

// scheduleMarginDays is how far past its date a day off can reach: a partial day on a night shift ends two dates later.
const scheduleMarginDays = 2

// memberSchedule is what one member's time off is planned and checked against.
type memberSchedule struct {
	location *time.Location
	// shifts are the published shifts that the member works, in time order.
	shifts []model.Shift
	// creditedShifts are worked by a colleague and credited to the member.
	creditedShifts []model.Shift
	// daysOff are the charged days of the member's pending and approved requests.
	daysOff []model.TimeOffDay
	// workedIntervals are the member's punched time.
	workedIntervals []orgtime.Interval
	// gracePeriod is how far punched time can differ from scheduled time without effect, such as a clock-in at 07:03.
	gracePeriod time.Duration
}

// loadSchedules loads the schedule of each of memberIDs around period, with at most four queries.
func loadSchedules(tx *database.Tx, memberIDs model.IDList, period orgtime.Period) (map[uuid.UUID]memberSchedule, error) {
	period = orgtime.Period{StartDate: period.StartDate.AddDays(-scheduleMarginDays), EndDate: period.EndDate.AddDays(scheduleMarginDays)}
	shifts, err := database.FindAll[model.Shift](schedule.QueryPublishedShifts(tx, period.Interval(tx.Location())).
		Where("assignee_id = ANY(?) OR credited_member_id = ANY(?)", memberIDs, memberIDs).Order("start_at"))
	if err != nil {
		return nil, err
	}
	pendingIDs := queryPendingRequests(tx, memberIDs...).Model(&model.TimeOffRequest{}).Select("id")
	daysOff, err := database.FindAll[model.TimeOffDay](tx.Query().
		Where("member_id = ANY(?) AND date BETWEEN ? AND ? AND NOT is_excluded", memberIDs, period.StartDate, period.EndDate).
		Where("is_approved OR request_id IN (?)", pendingIDs).Order("date"))
	if err != nil {
		return nil, err
	}

	workedIntervals, err := loadWorkedIntervals(tx, memberIDs, period.Interval(tx.Location()))
	if err != nil {
		return nil, err
	}
	shiftsByAssignee := lo.GroupBy(shifts, func(shift model.Shift) uuid.UUID { return *shift.AssigneeID })
	shiftsByCreditedMember := lo.GroupBy(shifts, func(shift model.Shift) uuid.UUID { return lo.FromPtr(shift.CreditedMemberID) })
	daysByMember := lo.GroupBy(daysOff, func(day model.TimeOffDay) uuid.UUID { return day.MemberID })
	return lo.SliceToMap(memberIDs, func(id uuid.UUID) (uuid.UUID, memberSchedule) {
		return id, memberSchedule{
			location:        tx.Location(),
			shifts:          shiftsByAssignee[id],
			creditedShifts:  shiftsByCreditedMember[id],
			daysOff:         daysByMember[id],
			workedIntervals: workedIntervals[id],
			gracePeriod:     timecard.GetGrace(tx.Organization),
		}
	}), nil
}

func loadSchedule(tx *database.Tx, memberID uuid.UUID, period orgtime.Period) (memberSchedule, error) {
	schedules, err := loadSchedules(tx, model.IDList{memberID}, period)
	return schedules[memberID], err
}

func queryPendingRequests(tx *database.Tx, memberIDs ...uuid.UUID) *gorm.DB {
	return tx.Query().Where("member_id = ANY(?) AND status = ?", model.IDList(memberIDs), api.TimeOffStatusPending)
}

// requireNoConflicts fails with 409 when days overlap other time off, hours credited through a swap or cover, or punched time.
func (s memberSchedule) requireNoConflicts(days []model.TimeOffDay) error {
	if other, found := lo.First(s.listOverlappedDays(days)); found {
		return apperror.Conflict("time_off_already_requested", "overlaps time-off request %s on %s", other.RequestID, other.Date).
			WithParams(apperror.Params{"requestId": other.RequestID, "date": other.Date})
	}
	for _, shift := range s.creditedShifts {
		if len(listCoveredParts(shift, days, s.location)) > 0 {
			return apperror.Conflict("time_off_hours_credited", "overlaps shift %s, which is credited to the member", shift.ID).
				WithParams(apperror.Params{"shiftId": shift.ID, "date": orgtime.DateOf(shift.AnchorAt, s.location)})
		}
	}
	return s.requireNotWorked(days)
}

func (s memberSchedule) hasApprovedTimeOff(date orgtime.Date) bool {
	return lo.SomeBy(s.daysOff, func(day model.TimeOffDay) bool { return day.IsApproved && day.Date == date })
}

// listOverlappedDays returns those of daysOff that share time with days.
func (s memberSchedule) listOverlappedDays(days []model.TimeOffDay) []model.TimeOffDay {
	return lo.Filter(s.daysOff, func(other model.TimeOffDay, _ int) bool {
		return lo.SomeBy(days, func(day model.TimeOffDay) bool { return !day.IsExcluded && s.hasOverlap(day, other) })
	})
}

func (s memberSchedule) hasOverlap(a, b model.TimeOffDay) bool {
	switch {
	case a.PartialStartAt != nil && b.PartialStartAt != nil:
		return getPartialInterval(a).Overlaps(getPartialInterval(b))
	case a.Date == b.Date:
		return true
	case a.PartialStartAt != nil:
		return s.coversInterval(b, getPartialInterval(a))
	case b.PartialStartAt != nil:
		return s.coversInterval(a, getPartialInterval(b))
	default:
		return false
	}
}

// coversInterval reports whether day takes off shift time that overlaps interval.
func (s memberSchedule) coversInterval(day model.TimeOffDay, interval orgtime.Interval) bool {
	return lo.SomeBy(s.shifts, func(shift model.Shift) bool {
		if !shift.Interval().Overlaps(interval) {
			return false
		}
		part, isCovered := day.FindCoveredPart(shift, s.location)
		return isCovered && part.Overlaps(interval)
	})
}

func getPartialInterval(day model.TimeOffDay) orgtime.Interval {
	return orgtime.Interval{Start: *day.PartialStartAt, End: *day.PartialEndAt}
}

// listCoveredParts returns the parts of shift that the charged ones of days take off, in time order.
func listCoveredParts(shift model.Shift, days []model.TimeOffDay, location *time.Location) []orgtime.Interval {
	return orgtime.MergeIntervals(lo.FilterMap(days, func(day model.TimeOffDay, _ int) (orgtime.Interval, bool) {
		part, isCovered := day.FindCoveredPart(shift, location)
		return part, isCovered && !day.IsExcluded
	}))
}

// planShiftChanges returns the changes that open what days cover, splitting each shift that they cover in part.
func (s memberSchedule) planShiftChanges(requestID uuid.UUID, days []model.TimeOffDay) []schedule.Change {
	var changes []schedule.Change
	for _, shift := range s.shifts {
		coveredParts := listCoveredParts(shift, days, s.location)
		if len(coveredParts) == 0 {
			continue
		}
		parts := slices.Concat(coveredParts, shift.Interval().Subtract(coveredParts...))
		slices.SortFunc(parts, func(a, b orgtime.Interval) int { return a.Start.Compare(b.Start) })
		for _, change := range schedule.SplitShift(shift, parts) {
			if slices.ContainsFunc(coveredParts, change.After.Interval().Equal) {
				change.After = change.After.WithoutAssignee()
				change.After.VacatedByTimeOffID = &requestID
			}
			changes = append(changes, change)
		}
	}
	return changes
}

// summarizeOpenedParts describes each part that changes would open, under the id of the stored shift.
func summarizeOpenedParts(changes []schedule.Change) []api.ShiftSummary {
	return lo.FilterMap(changes, func(change schedule.Change, _ int) (api.ShiftSummary, bool) {
		summary := schedule.ToSummary(change.After, nil)
		summary.ID = change.Before.ID
		return summary, change.After.Status == api.ShiftStatusOpen
	})
}
