package punch

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
	"turnout/server/internal/schedule"
	"turnout/server/internal/timecard"
)

// absentAfterGrace is how long a member without a punch is late before they count as absent.
const absentAfterGrace = time.Hour

const isClockedInSQL = `(
	SELECT kind FROM punches WHERE member_id = members.id AND replaced_by_correction_id IS NULL
	ORDER BY device_time DESC, tie_breaker DESC LIMIT 1) = 'in'`

// GetOnDuty returns the members of the actor's units who are clocked in or have a shift in progress.
func (s *Service) GetOnDuty(ctx context.Context, actor authorization.Actor) (api.OnDuty, error) {
	if err := authorization.RequireApprover(actor); err != nil {
		return api.OnDuty{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	shifts, err := database.FindAll[*timecard.Shift](
		schedule.QueryPublishedShifts(tx, orgtime.Interval{Start: tx.Now, End: tx.Now.Add(time.Microsecond)}).Model(&model.Shift{}))
	if err != nil {
		return api.OnDuty{}, err
	}
	shiftsByMember := lo.KeyBy(shifts, func(shift *timecard.Shift) uuid.UUID { return shift.AssigneeID })

	query := tx.Query().Select("id", "display_name", "phone").Order("sort_name, id").
		Where("id IN (SELECT unnest(?::uuid[])) OR "+isClockedInSQL, model.IDList(lo.Keys(shiftsByMember)))
	if !actor.IsAdmin() {
		query = query.Where("unit_ids && ?", actor.UnitIDs)
	}
	members, err := database.FindAll[model.Member](query)
	if err != nil {
		return api.OnDuty{}, err
	}
	latestPairs, err := timecard.LoadLatestPairs(tx, model.ListMemberIDs(members))
	if err != nil {
		return api.OnDuty{}, err
	}
	ruleHistories, err := overtime.LoadRuleHistories(tx, model.ListMemberIDs(members))
	if err != nil {
		return api.OnDuty{}, err
	}

	items := lo.FilterMap(members, func(member model.Member, _ int) (api.OnDutyMember, bool) {
		return toOnDutyMember(tx, member, latestPairs[member.ID], shiftsByMember[member.ID], ruleHistories[member.ID])
	})
	counts := lo.CountValuesBy(items, func(item api.OnDutyMember) api.DutyStatus { return item.Status })
	return api.OnDuty{Members: items, Counts: api.OnDutyCounts{
		ClockedIn:  counts[api.DutyStatusClockedIn] + counts[api.DutyStatusScheduled],
		Late:       counts[api.DutyStatusLate],
		Absent:     counts[api.DutyStatusAbsent],
		MissingOut: counts[api.DutyStatusMissingOut],
	}}, nil
}

// toOnDutyMember reports false for a member who is neither clocked in nor has a currentShift.
func toOnDutyMember(tx *database.Tx, member model.Member, latest timecard.Pair, currentShift *timecard.Shift, rules overtime.RuleHistory) (api.OnDutyMember, bool) {
	item := api.OnDutyMember{ID: member.ID, DisplayName: member.DisplayName, Phone: member.Phone, Exceptions: []api.PunchException{}}
	switch {
	case latest.In != nil && latest.Out == nil:
		item.Status = lo.Ternary(latest.IsMissingOut(tx.Now), api.DutyStatusMissingOut, api.DutyStatusClockedIn)
		item.PunchTime, item.Exceptions = &latest.In.DeviceTime, append(item.Exceptions, latest.In.Exceptions...)
		currentShift = lo.CoalesceOrEmpty(currentShift, latest.Block.FindShift(tx.Now))
	case currentShift == nil:
		return item, false
	case latest.Out != nil && latest.Out.DeviceTime.After(currentShift.StartAt):
		item.Status, item.PunchTime = api.DutyStatusClockedOut, &latest.Out.DeviceTime
	case rules.FindRule(orgtime.DateOf(currentShift.StartAt, tx.Location())).HoursSource == api.HoursSourceSchedule:
		item.Status = api.DutyStatusScheduled
	default:
		item.Status = getArrivalStatus(tx.Now.Truncate(time.Minute).Sub(currentShift.StartAt) - timecard.GetGrace(tx.Organization))
	}
	if currentShift != nil {
		item.Shift = new(toClockShift(*currentShift))
	}
	return item, true
}

func getArrivalStatus(timeSinceGrace time.Duration) api.DutyStatus {
	switch {
	case timeSinceGrace <= 0:
		return api.DutyStatusDue
	case timeSinceGrace <= absentAfterGrace:
		return api.DutyStatusLate
	default:
		return api.DutyStatusAbsent
	}
}
