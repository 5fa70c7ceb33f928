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

// Assignee options are sorted by these groups, then by name.
const (
	groupEligibleInUnit = iota
	groupEligible
	groupUnavailable
	groupPositionNotHeld
)

// assigneeOption is a member and the reason, if any, that they cannot work the shift.
type assigneeOption struct {
	member   model.Member
	conflict *api.Conflict
}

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
	options, err := loadAssigneeOptions(tx, change.After, params.Search)
	if err != nil {
		return api.AssigneeOptionList{}, err
	}
	page, nextCursor, err := database.SelectRankedPage(options, func(option assigneeOption) (int, model.Member) {
		return getOptionGroup(option.member, change.After, option.conflict), option.member
	}, params.Cursor, params.Limit)
	items := lo.Map(page, func(option assigneeOption, _ int) api.AssigneeOption {
		return api.AssigneeOption{ID: option.member.ID, DisplayName: option.member.DisplayName, UnitIDs: option.member.UnitIDs, Conflict: option.conflict}
	})
	return api.AssigneeOptionList{Items: items, NextCursor: nextCursor}, err
}

func loadAssigneeOptions(tx *database.Tx, shift model.Shift, search *string) ([]assigneeOption, error) {
	members, err := database.FindAll[model.Member](
		database.SearchMembers(tx, search).Select("id", "display_name", "sort_name", "active", "unit_ids", "position_ids").Where("active"))
	if err != nil {
		return nil, err
	}
	availability, err := schedule.LoadOrganizationAvailability(tx, shift)
	if err != nil {
		return nil, err
	}
	return lo.Map(members, func(member model.Member, _ int) assigneeOption {
		return assigneeOption{member, availability.FindConflict(member, shift)}
	}), nil
}

func getOptionGroup(member model.Member, shift model.Shift, conflict *api.Conflict) int {
	switch {
	case conflict == nil && member.UnitIDs.Contains(shift.UnitID):
		return groupEligibleInUnit
	case conflict == nil:
		return groupEligible
	case conflict.Code == api.ConflictCodePositionNotHeld:
		return groupPositionNotHeld
	default:
		return groupUnavailable
	}
}
