package message

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// CountRecipients returns the number of members that a message to audience would reach now.
func (s *Service) CountRecipients(ctx context.Context, actor authorization.Actor, audience api.Audience) (api.MessageCount, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.MessageCount{}, err
	}
	recipientIDs, err := resolveAudience(s.store.Read(ctx, actor.Scope()), audience)
	return api.MessageCount{Count: len(recipientIDs)}, err
}

// resolveAudience checks the ids in audience and returns those of its active members.
func resolveAudience(tx *database.Tx, audience api.Audience) (model.IDList, error) {
	unitIDs, memberIDs := lo.FromPtr(audience.UnitIDs), lo.FromPtr(audience.MemberIDs)
	if err := organization.RequireUsableUnits(tx, unitIDs...); err != nil {
		return nil, err
	}
	if _, err := database.GetByIDs[model.Member](tx, memberIDs); err != nil {
		return nil, err
	}
	query := tx.Query().Select("id").Where("active")
	if !lo.FromPtr(audience.All) {
		query = query.Where("unit_ids && ? OR id = ANY(?)", model.IDList(unitIDs), model.IDList(memberIDs))
	}
	members, err := database.FindAll[model.Member](query)
	return model.ListMemberIDs(members), err
}
