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

var nameOrder = database.PageOrder[model.Member, string]{
	Column: "display_name",
	GetKey: func(member model.Member) (string, uuid.UUID) { return member.DisplayName, member.ID },
}

// ListMembers returns one page of members by name.
func (s *Service) ListMembers(ctx context.Context, actor authorization.Actor, params api.ListMembersParams) (api.MemberList, error) {
	query := s.store.Read(ctx, actor.Scope()).Query()
	if search := strings.TrimSpace(lo.FromPtr(params.Search)); search != "" {
		query = query.Where("strpos(lower(display_name), lower(?)) > 0", search)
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
	members, nextCursor, err := nameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.Member { return toAPIMember(actor, member) })
	return api.MemberList{Items: items, NextCursor: nextCursor}, err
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
