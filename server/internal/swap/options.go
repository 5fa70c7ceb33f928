package swap

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

const (
	maxColleagueOptionCount = 200
	maxShiftOptionCount     = 366
)

// ListColleagueOptions returns the active colleagues, each with the conflict that taking the actor's shift would cause.
func (s *Service) ListColleagueOptions(ctx context.Context, actor authorization.Actor, params api.ListSwapColleagueOptionsParams) (api.SwapColleagueOptionList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	ownShift, err := getOwnShift(tx, actor, params.RequesterShiftID)
	if err != nil {
		return api.SwapColleagueOptionList{}, err
	}
	// Holders of the position and members of the unit sort first, so the limit drops the least likely choices.
	order := gorm.Expr("? = ANY(position_ids) DESC, ? = ANY(unit_ids) DESC, sort_name, id", ownShift.PositionID, ownShift.UnitID)
	matches, err := database.FindAll[model.Member](database.SearchMembers(tx, params.Search).
		Select("id", "display_name", "unit_ids", "position_ids", "active").
		Where("active AND id <> ?", actor.ID).
		Order(clause.OrderBy{Expression: order}).Limit(maxColleagueOptionCount + 1))
	if err != nil {
		return api.SwapColleagueOptionList{}, err
	}
	colleagues := lo.Slice(matches, 0, maxColleagueOptionCount)
	availability, err := schedule.LoadAvailability(tx, model.ListMemberIDs(colleagues), []model.Shift{ownShift})
	if err != nil {
		return api.SwapColleagueOptionList{}, err
	}

	options := lo.Map(colleagues, func(colleague model.Member, _ int) api.SwapColleagueOption {
		return api.SwapColleagueOption{
			ID:          colleague.ID,
			DisplayName: colleague.DisplayName,
			UnitIDs:     colleague.UnitIDs,
			PositionIDs: colleague.PositionIDs,
			Conflict:    availability.FindConflict(colleague, ownShift),
		}
	})
	eligible, blocked := lo.FilterReject(options, func(option api.SwapColleagueOption, _ int) bool { return option.Conflict == nil })
	return api.SwapColleagueOptionList{Items: append(eligible, blocked...), IsTruncated: len(matches) > len(colleagues)}, nil
}

// ListShiftOptions returns a member's upcoming shifts, each with the reason that a request for it would be refused.
func (s *Service) ListShiftOptions(ctx context.Context, actor authorization.Actor, params api.ListSwapShiftOptionsParams) (api.SwapShiftOptionList, error) {
	tx := s.store.Read(ctx, actor.Scope())
	assignee, err := database.GetByID[model.Member](tx, params.AssigneeID)
	if err != nil {
		return api.SwapShiftOptionList{}, err
	}
	shifts, err := database.FindAll[model.Shift](tx.Query().
		Where("assignee_id = ? AND status = ? AND start_at > ?", assignee.ID, api.ShiftStatusPublished, tx.Now).
		Order("start_at").Limit(maxShiftOptionCount))
	if err != nil {
		return api.SwapShiftOptionList{}, err
	}
	blockedReasons := map[uuid.UUID]*api.BlockedReason{}
	if params.RequesterShiftID != nil {
		if blockedReasons, err = loadSwapConflicts(tx, actor, *params.RequesterShiftID, assignee.ID, shifts); err != nil {
			return api.SwapShiftOptionList{}, err
		}
	}
	pendingRequests, err := schedule.LoadPendingSwaps(tx, model.ListShiftIDs(shifts))
	if err != nil {
		return api.SwapShiftOptionList{}, err
	}
	for _, request := range pendingRequests {
		for _, shiftID := range request.ShiftIDs() {
			blockedReasons[shiftID] = &api.BlockedReason{Code: codeShiftInPendingSwap}
		}
	}

	assigneeNames := database.Names{assignee.ID: assignee.DisplayName}
	options := lo.Map(shifts, func(shift model.Shift, _ int) api.SwapShiftOption {
		return api.SwapShiftOption{Shift: schedule.ToSummary(shift, assigneeNames), BlockedReason: blockedReasons[shift.ID]}
	})
	allowed, blocked := lo.FilterReject(options, func(option api.SwapShiftOption, _ int) bool { return option.BlockedReason == nil })
	return api.SwapShiftOptionList{Items: append(allowed, blocked...)}, nil
}

// loadSwapConflicts returns, by shift id, the conflict of exchanging each of counterpartShifts for the actor's shift.
func loadSwapConflicts(tx *database.Tx, actor authorization.Actor, ownShiftID, counterpartID uuid.UUID, counterpartShifts []model.Shift) (map[uuid.UUID]*api.BlockedReason, error) {
	ownShift, err := getOwnShift(tx, actor, ownShiftID)
	if err != nil {
		return nil, err
	}
	checker, err := loadEligibilityChecker(tx, []uuid.UUID{actor.ID, counterpartID}, slices.Concat(counterpartShifts, []model.Shift{ownShift}))
	if err != nil {
		return nil, err
	}
	return lo.SliceToMap(counterpartShifts, func(shift model.Shift) (uuid.UUID, *api.BlockedReason) {
		return shift.ID, checker.findBlockedReason([]transfer{{api.SwapTypeSwap, ownShift, &counterpartID}, {api.SwapTypeSwap, shift, &actor.ID}})
	}), nil
}
