package shift

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// ListDrafts returns one page of drafts. A page is as large as one request can publish.
func (s *Service) ListDrafts(ctx context.Context, actor authorization.Actor, params api.ListDraftsParams) (api.ShiftList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ShiftList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	return loadPage(tx, actor, tx.Query().Where("status = ?", api.ShiftStatusDraft), params.Cursor, new(maxBulkShiftCount))
}

// PublishDrafts publishes the selected drafts, and opens those without an assignee.
func (s *Service) PublishDrafts(ctx context.Context, actor authorization.Actor, selection api.DraftSelection) (api.ShiftCount, error) {
	return s.updateDrafts(ctx, actor, selection, toVisibleShift)
}

// DiscardDrafts cancels the selected drafts.
func (s *Service) DiscardDrafts(ctx context.Context, actor authorization.Actor, selection api.DraftSelection) (api.ShiftCount, error) {
	return s.updateDrafts(ctx, actor, selection, func(draft model.Shift) model.Shift { return changeStatus(draft, api.ShiftStatusCancelled) })
}

func (s *Service) updateDrafts(ctx context.Context, actor authorization.Actor, selection api.DraftSelection, updateDraft func(model.Shift) model.Shift) (api.ShiftCount, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ShiftCount{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.ShiftCount, error) {
		shifts, err := database.GetByIDs[model.Shift](tx, selection.ShiftIDs)
		if err != nil {
			return api.ShiftCount{}, err
		}
		changes := lo.FilterMap(shifts, func(shift model.Shift, _ int) (schedule.Change, bool) {
			return schedule.NewChange(shift, updateDraft(shift)), shift.Status == api.ShiftStatusDraft
		})
		return api.ShiftCount{ShiftCount: len(changes)}, schedule.ApplyShiftChanges(tx, changes, schedule.Options{})
	})
}

// findDraftConflicts returns, for each assigned draft among shifts, what would block publishing it alone.
func findDraftConflicts(tx *database.Tx, shifts []model.Shift) (map[uuid.UUID]*api.Conflict, error) {
	drafts := lo.Filter(shifts, func(shift model.Shift, _ int) bool {
		return shift.Status == api.ShiftStatusDraft && shift.AssigneeID != nil
	})
	assigneeIDs := lo.Map(drafts, func(draft model.Shift, _ int) uuid.UUID { return *draft.AssigneeID })
	assigneesByID, err := schedule.LoadMembersForEligibility(tx, assigneeIDs)
	if err != nil {
		return nil, err
	}
	availability, err := schedule.LoadAvailability(tx, assigneeIDs, drafts)
	if err != nil {
		return nil, err
	}
	return lo.SliceToMap(drafts, func(draft model.Shift) (uuid.UUID, *api.Conflict) {
		return draft.ID, availability.FindConflict(assigneesByID[*draft.AssigneeID], draft)
	}), nil
}
