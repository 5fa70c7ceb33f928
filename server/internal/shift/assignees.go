package shift

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// assigneeOptionColumns prefixes sort_name with a group: eligible in the unit, eligible, unavailable, position not held.
// The name is cut so that the cursor stays within its length limit.
const assigneeOptionColumns = `id, display_name, active, unit_ids, position_ids, CASE
	WHEN ? <> ALL(position_ids) THEN '3' WHEN id IN (SELECT unnest(?::uuid[])) THEN '2' WHEN ? <> ALL(unit_ids) THEN '1' ELSE '0'
	END || left(sort_name, 40) AS sort_name`

// ListAssigneeOptions returns one page of the active members, each with their conflict with the shift that params describe.
func (s *Service) ListAssigneeOptions(ctx context.Context, actor authorization.Actor, params api.ListAssigneeOptionsParams) (api.AssigneeOptionList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AssigneeOptionList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	if _, err := database.GetByIDs[model.Shift](tx, model.CollectIDs(params.ShiftID)); err != nil {
		return api.AssigneeOptionList{}, err
	}
	change, err := planChange(tx, api.ShiftInput{ID: params.ShiftID, UnitID: params.UnitID, PositionID: params.PositionID, Start: params.Start, End: params.End})
	if err != nil {
		return api.AssigneeOptionList{}, err
	}
	return loadAssigneeOptions(tx, change.After, params)
}

func loadAssigneeOptions(tx *database.Tx, shift model.Shift, params api.ListAssigneeOptionsParams) (api.AssigneeOptionList, error) {
	availability, err := schedule.LoadOrganizationAvailability(tx, shift)
	if err != nil {
		return api.AssigneeOptionList{}, err
	}
	options := database.SearchMembers(tx, params.Search).Table("members").Where("active").
		Select(assigneeOptionColumns, shift.PositionID, availability.ListUnavailableMemberIDs(shift), shift.UnitID)
	members, nextCursor, err := database.MemberNameOrder.FindPage(tx.DB.Table("(?) AS members", options), params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.AssigneeOption {
		return api.AssigneeOption{ID: member.ID, DisplayName: member.DisplayName, UnitIDs: member.UnitIDs, Conflict: availability.FindConflict(member, shift)}
	})
	return api.AssigneeOptionList{Items: items, NextCursor: nextCursor}, err
}
