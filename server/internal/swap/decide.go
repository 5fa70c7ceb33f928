package swap

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
)

// ApplyAction accepts, declines, hides, approves, denies or cancels a request.
func (s *Service) ApplyAction(ctx context.Context, actor authorization.Actor, id uuid.UUID, action api.SwapAction, reason string) (api.SwapRequest, error) {
	rule, _ := lo.Find(actionRules, func(rule actionRule) bool { return rule.action == action })
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.SwapRequest, error) {
		request, err := database.GetByID[model.SwapRequest](tx, id)
		if err != nil {
			return api.SwapRequest{}, err
		}
		transfers, err := authorizeAction(tx, actor, request, rule)
		if err != nil {
			return api.SwapRequest{}, err
		}
		switch action {
		case api.SwapActionHide:
			err = hideRequest(tx, actor, &request)
		case api.SwapActionAccept:
			request.CounterpartID, request.AcceptedAt = &actor.ID, &tx.Now
			err = updateStatus(tx, &request, rule.toStatus, reason)
		case api.SwapActionApprove:
			request.ApproverID = &actor.ID
			err = approveRequest(tx, &request, transfers, reason)
		case api.SwapActionDeny:
			request.ApproverID = &actor.ID
			err = updateStatus(tx, &request, rule.toStatus, reason)
		default:
			err = updateStatus(tx, &request, rule.toStatus, reason)
		}
		if err != nil {
			return api.SwapRequest{}, err
		}
		return loadAPIRequest(tx, actor, request)
	})
}

// authorizeAction checks role, status and eligibility. It returns the transfers whose eligibility it checked.
func authorizeAction(tx *database.Tx, actor authorization.Actor, request model.SwapRequest, rule actionRule) ([]transfer, error) {
	approvers, err := authorization.LoadApproversForDecision(tx, actor, request.UnitIDs)
	if err != nil {
		return nil, err
	}
	if err := (permissions{actor, approvers, tx.Now}).checkAction(rule, request); err != nil || !rule.requiresEligibility {
		return nil, err
	}
	shifts, err := loadShiftIndex(tx, request)
	if err != nil {
		return nil, err
	}
	transfers := shifts.listTransfers(assumeCounterpart(request, actor))
	return transfers, schedule.RequireNoConflicts(tx, buildChanges(tx.Organization, transfers))
}

func approveRequest(tx *database.Tx, request *model.SwapRequest, transfers []transfer, reason string) error {
	for index, t := range transfers {
		request.Shifts[index].CreditedMemberID = t.findCreditedMemberID(tx.Organization)
	}
	if err := updateStatus(tx, request, api.SwapStatusApproved, reason); err != nil {
		return err
	}
	options := schedule.Options{Reason: reason, SkipAssigneeNotifications: true}
	return schedule.ApplyShiftChanges(tx, buildChanges(tx.Organization, transfers), options)
}

func updateStatus(tx *database.Tx, request *model.SwapRequest, status api.SwapStatus, reason string) error {
	previousStatus := request.Status
	request.Status, request.UpdatedAt = status, tx.Now
	if err := database.Update(tx, request); err != nil {
		return err
	}
	return recordTransitions(tx, transition{request: *request, previousStatus: previousStatus, reason: reason})
}

// hideRequest affects only the actor's inbox, so it leaves updatedAt and the history as they are.
func hideRequest(tx *database.Tx, actor authorization.Actor, request *model.SwapRequest) error {
	request.HiddenByMemberIDs = lo.Uniq(append(request.HiddenByMemberIDs, actor.ID))
	if err := tx.Query().Model(request).UpdateColumn("hidden_by_member_ids", request.HiddenByMemberIDs).Error; err != nil {
		return fmt.Errorf("hide swap request id=%s: %w", request.ID, err)
	}
	tx.PublishToMembers(api.LiveTopicRequests, actor.ID)
	return nil
}
