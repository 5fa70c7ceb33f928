package coverage

import (
	"context"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// GetScheduleStatus returns what an admin has left to set up or publish.
func (s *Service) GetScheduleStatus(ctx context.Context, actor authorization.Actor) (api.ScheduleStatus, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.ScheduleStatus{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	activeMemberCount, err := database.Count(tx.Query().Model(&model.Member{}).Where("active"))
	if err != nil {
		return api.ScheduleStatus{}, err
	}
	draftCount, err := database.Count(tx.Query().Model(&model.Shift{}).Where("status = ?", api.ShiftStatusDraft))
	if err != nil {
		return api.ScheduleStatus{}, err
	}
	status := api.ScheduleStatus{ActiveMemberCount: activeMemberCount, DraftCount: draftCount}
	lastShift, err := database.FindFirst[model.Shift](tx.Query().Where("status = ?", api.ShiftStatusPublished).Order("start_at DESC"))
	if lastShift != nil {
		status.LastPublishedDate = new(orgtime.DateOf(lastShift.StartAt, tx.Location()))
	}
	return status, err
}
