package member

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// ListMembers returns one page of members by name.
func (s *Service) ListMembers(ctx context.Context, actor authorization.Actor, params api.ListMembersParams) (api.MemberList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	if _, err := database.GetByIDs[model.Unit](tx, model.CollectIDs(params.UnitID)); err != nil {
		return api.MemberList{}, err
	}
	if _, err := database.GetByIDs[model.Position](tx, model.CollectIDs(params.PositionID)); err != nil {
		return api.MemberList{}, err
	}
	query := searchMembers(tx, actor, params.Search)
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
	members, nextCursor, err := database.MemberNameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.Member { return toAPIMember(actor, member) })
	return api.MemberList{Items: items, NextCursor: nextCursor}, err
}

// searchMembers matches private fields only for an admin, because a match reveals their content.
func searchMembers(tx *database.Tx, actor authorization.Actor, search *string) *gorm.DB {
	if actor.IsAdmin() {
		return database.FilterByWords(tx.Query(), "concat_ws(' ', sort_name, email, lower(employee_number))", search)
	}
	return database.SearchMembers(tx, search)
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
