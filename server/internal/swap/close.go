package swap

import (
	"context"
	"errors"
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
	organizationIDs := s.store.DB.Model(&model.SwapRequest{}).Select("organization_id").
		Where(overdueCondition, model.PendingSwapStatuses, s.store.Now())
	organizations, err := database.FindAll[model.Organization](s.store.DB.WithContext(ctx).Where("id IN (?)", organizationIDs))
	if err != nil {
		return err
	}
	return errors.Join(lo.Map(organizations, func(organization model.Organization, _ int) error {
		_, err := database.WriteLocked(ctx, s.store, database.Scope{Organization: organization}, func(tx *database.Tx) (struct{}, error) {
			return struct{}{}, closeRequests(tx, tx.Query().Where(overdueCondition, model.PendingSwapStatuses, tx.Now), api.SwapStatusExpired)
		})
		return err
	})...)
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
