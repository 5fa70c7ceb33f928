package swap

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

const overdueCondition = "status IN ? AND expires_at <= ?"

// CancelMemberRequests cancels the pending requests that a member is a party to, for their deactivation.
// The transaction must hold the organization lock.
func CancelMemberRequests(tx *database.Tx, memberID uuid.UUID) error {
	return closeRequests(tx, schedule.QueryPendingSwaps(tx).Where("? IN (requester_id, counterpart_id)", memberID), api.SwapStatusCancelled)
}

// ExpireRequests stores the expiry of the requests whose earlier shift has started, in every organization, and
// notifies their parties. Each request is handled once, also when several servers run the job together.
func (s *Service) ExpireRequests(ctx context.Context) error {
	overdueRequests := s.store.DB.Model(&model.SwapRequest{}).Where(overdueCondition, model.PendingSwapStatuses, s.store.Now())
	return s.store.ForEachOrganization(ctx, overdueRequests, func(ctx context.Context, scope database.Scope) error {
		return database.ExecLocked(ctx, s.store, scope, func(tx *database.Tx) error {
			return closeRequests(tx, tx.Query().Where(overdueCondition, model.PendingSwapStatuses, tx.Now), api.SwapStatusExpired)
		})
	})
}

// closeRequests gives the requests that query matches a final status.
func closeRequests(tx *database.Tx, query *gorm.DB, status api.SwapStatus) error {
	requests, err := database.FindAll[model.SwapRequest](query)
	if err != nil || len(requests) == 0 {
		return err
	}
	requestIDs := model.IDList(lo.Map(requests, func(request model.SwapRequest, _ int) uuid.UUID { return request.ID }))
	if err := tx.Query().Model(&model.SwapRequest{}).Where("id = ANY(?)", requestIDs).Update("status", status).Error; err != nil {
		return fmt.Errorf("set status=%s on %d swap requests: %w", status, len(requests), err)
	}
	return recordTransitions(tx, lo.Map(requests, func(request model.SwapRequest, _ int) transition {
		closed := transition{request: request, previousStatus: request.Status}
		closed.request.Status = status
		return closed
	})...)
}
