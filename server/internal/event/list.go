package event

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const (
	maxRangeDays  = 400
	rangePageSize = 2000
)

var startOrder = database.PageOrder[model.Event, time.Time]{
	Column: "start_at",
	GetKey: func(event model.Event) (time.Time, uuid.UUID) { return event.StartAt, event.ID },
}

func queryScheduledEvents(tx *database.Tx, interval orgtime.Interval) *gorm.DB {
	return tx.Query().Where("NOT is_cancelled AND start_at < ? AND end_at > ?", interval.End, interval.Start)
}

// QueryMemberEvents starts a query for the events on member's schedule that intersect interval.
func QueryMemberEvents(tx *database.Tx, member model.Member, interval orgtime.Interval) *gorm.DB {
	// events_by_unit serves both operators; cardinality(unit_ids) = 0 would scan the organization's events.
	return queryScheduledEvents(tx, interval).Where("unit_ids = '{}' OR unit_ids && ?", member.UnitIDs)
}

// ListEvents returns the scheduled events that intersect a range.
func (s *Service) ListEvents(ctx context.Context, actor authorization.Actor, params api.ListEventsParams) (api.EventList, error) {
	queryRange, err := orgtime.NewQueryRange(params.From, params.To, maxRangeDays)
	if err != nil {
		return api.EventList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	query := QueryMemberEvents(tx, actor.Member, queryRange)
	if lo.FromPtr(params.AllUnits) && actor.IsAdmin() {
		query = queryScheduledEvents(tx, queryRange)
	}
	events, nextCursor, err := startOrder.FindPage(query, params.Cursor, new(rangePageSize))
	return toAPIEventList(actor, events, nextCursor), err
}

// ListAllEvents returns one page of the events of all units, starting with those nearest to now.
func (s *Service) ListAllEvents(ctx context.Context, actor authorization.Actor, params api.ListAllEventsParams) (api.EventList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.EventList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	order, condition := startOrder, "end_at > ?"
	if lo.FromPtr(params.HasEnded) {
		order.IsDescending, condition = true, "end_at <= ?"
	}
	events, nextCursor, err := order.FindPage(tx.Query().Where(condition, tx.Now), params.Cursor, params.Limit)
	return toAPIEventList(actor, events, nextCursor), err
}

// GetEvent returns an event, also a cancelled one, to an admin or a member of its units.
func (s *Service) GetEvent(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Event, error) {
	event, err := database.GetByID[model.Event](s.store.Read(ctx, actor.Scope()), id)
	if err != nil {
		return api.Event{}, err
	}
	if !actor.IsAdmin() && !event.IsForMember(actor.Member) {
		return api.Event{}, apperror.NotFound("Event id=%s does not exist", id)
	}
	return toAPIEvent(actor, event), nil
}
