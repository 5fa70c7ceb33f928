package organization

import (
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// ResolveAudience checks the ids in audience and returns those of its active members.
func ResolveAudience(tx *database.Tx, audience api.Audience) (model.IDList, error) {
	unitIDs, memberIDs := lo.FromPtr(audience.UnitIDs), lo.FromPtr(audience.MemberIDs)
	if err := RequireUsableUnits(tx, unitIDs...); err != nil {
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
