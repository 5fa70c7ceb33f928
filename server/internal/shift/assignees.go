package shift

import (
	"cmp"
	"context"
	"fmt"
	"slices"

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

// sortableOption is an option with the cursor that is also its sort key.
type sortableOption struct {
	option api.AssigneeOption
	cursor database.Cursor[string]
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
	return selectOptionPage(options, params.Cursor, lo.FromPtrOr(params.Limit, database.DefaultPageSize))
}

func loadAssigneeOptions(tx *database.Tx, shift model.Shift, search *string) ([]sortableOption, error) {
	members, err := database.FindAll[model.Member](
		database.SearchMembers(tx, search).Select("id", "display_name", "sort_name", "active", "unit_ids", "position_ids").Where("active"))
	if err != nil {
		return nil, err
	}
	qualified := lo.Filter(members, func(member model.Member, _ int) bool { return member.PositionIDs.Contains(shift.PositionID) })
	availability, err := schedule.LoadAvailability(tx, model.ListMemberIDs(qualified), []model.Shift{shift})
	if err != nil {
		return nil, err
	}
	return lo.Map(members, func(member model.Member, _ int) sortableOption {
		conflict := availability.FindConflict(member, shift)
		sortKey := fmt.Sprintf("%d %.40s", getOptionGroup(member, shift, conflict), member.SortName)
		return sortableOption{
			option: api.AssigneeOption{ID: member.ID, DisplayName: member.DisplayName, UnitIDs: member.UnitIDs, Conflict: conflict},
			cursor: database.Cursor[string]{Key: sortKey, ID: member.ID},
		}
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

func selectOptionPage(options []sortableOption, cursor *string, pageSize int) (api.AssigneeOptionList, error) {
	if cursor != nil {
		previous, err := database.DecodeCursor[string](*cursor)
		if err != nil {
			return api.AssigneeOptionList{}, err
		}
		options = slices.DeleteFunc(options, func(item sortableOption) bool { return compareCursors(item.cursor, previous) <= 0 })
	}
	slices.SortFunc(options, func(a, b sortableOption) int { return compareCursors(a.cursor, b.cursor) })

	var page api.AssigneeOptionList
	if len(options) > pageSize {
		options, page.NextCursor = options[:pageSize], options[pageSize-1].cursor.Encode()
	}
	page.Items = lo.Map(options, func(item sortableOption, _ int) api.AssigneeOption { return item.option })
	return page, nil
}

func compareCursors(a, b database.Cursor[string]) int {
	return cmp.Or(cmp.Compare(a.Key, b.Key), model.CompareIDs(a.ID, b.ID))
}
