package timeoff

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
	"turnout/server/internal/schedule"
)

const (
	maxMemberRangeDays       = 400
	maxOrganizationRangeDays = 100
)

var startDateOrder = database.PageOrder[model.TimeOffRequest, time.Time]{
	Column:       "start_date",
	IsDescending: true,
	GetKey: func(request model.TimeOffRequest) (time.Time, uuid.UUID) {
		return request.StartDate.UTCMidnight(), request.ID
	},
}

// ListRequests returns one page of a member's requests, latest start date first.
func (s *Service) ListRequests(ctx context.Context, actor authorization.Actor, params api.ListTimeOffParams) (api.TimeOffRequestList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, params.MemberID)
	if err != nil {
		return api.TimeOffRequestList{}, err
	}
	return loadRequestPage(tx, actor, member.ID, params.Cursor, params.Limit)
}

func loadRequestPage(tx *database.Tx, actor authorization.Actor, memberID uuid.UUID, cursor *string, limit *int) (api.TimeOffRequestList, error) {
	requests, nextCursor, err := startDateOrder.FindPage(tx.Query().Where("member_id = ?", memberID), cursor, limit)
	if err != nil {
		return api.TimeOffRequestList{}, err
	}
	items, err := LoadAPIRequests(tx, actor, requests)
	return api.TimeOffRequestList{Items: items, NextCursor: nextCursor}, err
}

// GetRequest returns one request to its member, their approvers, or the approver who recorded it as an absence.
func (s *Service) GetRequest(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.TimeOffRequest, error) {
	tx := s.store.Read(ctx, actor.Scope())
	request, err := database.GetByID[model.TimeOffRequest](tx, id)
	if err != nil {
		return api.TimeOffRequest{}, err
	}
	if !isAbsenceRecordedBy(request, actor) {
		if _, err := authorization.GetReadableMember(tx, actor, &request.MemberID); err != nil {
			return api.TimeOffRequest{}, err
		}
	}
	return loadAPIRequest(tx, actor, request)
}

// ListDays returns the approved days off that are dated in a range or reach into it.
func (s *Service) ListDays(ctx context.Context, actor authorization.Actor, params api.ListTimeOffDaysParams) (api.TimeOffDayList, error) {
	queryRange, err := orgtime.NewQueryRange(params.From, params.To, lo.Ternary(params.MemberID == nil, maxOrganizationRangeDays, maxMemberRangeDays))
	if err != nil {
		return api.TimeOffDayList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	firstDate, lastDate := orgtime.DateOf(queryRange.Start, tx.Location()), orgtime.DateOf(queryRange.End.Add(-time.Nanosecond), tx.Location())
	query := schedule.QueryApprovedTimeOffDays(tx, queryRange).
		Where("NOT is_excluded AND date <= ? AND (date >= ? OR partial_end_at > ?)", lastDate, firstDate, queryRange.Start)
	if params.MemberID != nil {
		if _, err := database.GetByID[model.Member](tx, *params.MemberID); err != nil {
			return api.TimeOffDayList{}, err
		}
		query = query.Where("member_id = ?", *params.MemberID)
	}
	days, err := database.FindAll[model.TimeOffDay](query.Order("date, partial_start_at, request_id"))
	if err != nil {
		return api.TimeOffDayList{}, err
	}
	membersByID, err := database.GetMembersByID(tx, lo.Map(days, func(day model.TimeOffDay, _ int) uuid.UUID { return day.MemberID }))
	items := lo.Map(days, func(day model.TimeOffDay, _ int) api.TimeOffDay {
		return toAPIDay(actor, day, membersByID[day.MemberID])
	})
	return api.TimeOffDayList{Items: items}, err
}

func toAPIDay(actor authorization.Actor, day model.TimeOffDay, member model.Member) api.TimeOffDay {
	result := api.TimeOffDay{
		MemberID:     member.ID,
		MemberName:   member.DisplayName,
		UnitIDs:      member.UnitIDs,
		PositionIDs:  member.PositionIDs,
		Date:         day.Date,
		PartialStart: day.PartialStartAt,
		PartialEnd:   day.PartialEndAt,
	}
	if actor.CanReadPrivateData(member) {
		result.RequestID, result.PtoTypeID = &day.RequestID, &day.PtoTypeID
	}
	return result
}
