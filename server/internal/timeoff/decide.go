package timeoff

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var actionHandlers = map[api.TimeOffAction]func(*database.Tx, *requestRecord, transition) error{
	api.TimeOffActionApprove: approveRequest,
	api.TimeOffActionDeny:    denyRequest,
	api.TimeOffActionCancel:  cancelRequest,
}

// ApplyAction approves, denies or cancels a request.
func (s *Service) ApplyAction(ctx context.Context, actor authorization.Actor, id uuid.UUID, action api.TimeOffAction, reason string) (api.TimeOffRequest, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.TimeOffRequest, error) {
		record, err := getRecord(tx, id)
		if err != nil {
			return api.TimeOffRequest{}, err
		}
		authorizer, err := loadAuthorizer(tx, actor, record)
		if err != nil {
			return api.TimeOffRequest{}, err
		}
		isSelfDecision, err := authorizer.authorizeAction(record, action)
		if err != nil {
			return api.TimeOffRequest{}, err
		}
		change := transition{member: record.member, reason: reason, isSelfDecision: isSelfDecision}
		if err := actionHandlers[action](tx, &record, change); err != nil {
			return api.TimeOffRequest{}, err
		}
		return loadAPIRequest(tx, actor, record.TimeOffRequest)
	})
}

func getRecord(tx *database.Tx, id uuid.UUID) (requestRecord, error) {
	request, err := database.GetByID[model.TimeOffRequest](tx, id)
	if err != nil {
		return requestRecord{}, err
	}
	records, err := loadRecords(tx, []model.TimeOffRequest{request})
	return lo.FirstOrEmpty(records), err
}

func denyRequest(tx *database.Tx, record *requestRecord, change transition) error {
	record.Status, record.ApproverID, change.cause = api.TimeOffStatusDenied, tx.ActorID, api.PtoLedgerCauseDenial
	return updateRequest(tx, record.TimeOffRequest, change)
}

func updateRequest(tx *database.Tx, request model.TimeOffRequest, change transition) error {
	if err := database.Update(tx, &request); err != nil {
		return err
	}
	return recordTransition(tx, change, request)
}
