package member

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const sortNameExpression = "fold_name(display_name)"

type listRow struct {
	model.Member
	SortName string
}

var nameOrder = database.PageOrder[listRow, string]{
	Column: sortNameExpression,
	GetKey: func(row listRow) (string, uuid.UUID) { return row.SortName, row.ID },
}

// ListMembers returns one page of members by name.
func (s *Service) ListMembers(ctx context.Context, actor authorization.Actor, params api.ListMembersParams) (api.MemberList, error) {
	query := s.store.Read(ctx, actor.Scope()).Query().Table("members").Select("*, " + sortNameExpression + " AS sort_name")
	for term := range strings.FieldsSeq(lo.FromPtr(params.Search)) {
		query = query.Where("strpos("+getSearchExpression(actor)+", fold_name(?)) > 0", term)
	}
	if params.Role != nil {
		query = query.Where("role = ?", *params.Role)
	}
	if params.UnitID != nil {
		query = query.Where("? = ANY(unit_ids)", *params.UnitID)
	}
	if params.PositionID != nil {
		query = query.Where("? = ANY(position_ids)", *params.PositionID)
	}
	if params.Active != nil {
		query = query.Where("active = ?", *params.Active)
	}
	rows, nextCursor, err := nameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(rows, func(row listRow, _ int) api.Member { return toAPIMember(actor, row.Member) })
	return api.MemberList{Items: items, NextCursor: nextCursor}, err
}

// getSearchExpression includes private fields only for an admin, because a match reveals their content.
func getSearchExpression(actor authorization.Actor) string {
	if actor.IsAdmin() {
		return "fold_name(concat_ws(' ', display_name, email, employee_number))"
	}
	return sortNameExpression
}

// GetMember returns one member.
func (s *Service) GetMember(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.Member, error) {
	member, err := database.GetByID[model.Member](s.store.Read(ctx, actor.Scope()), id)
	return toAPIMember(actor, member), err
}

// GetMe returns the actor's own member.
func (s *Service) GetMe(actor authorization.Actor) api.Member {
	return toAPIMember(actor, actor.Member)
}
