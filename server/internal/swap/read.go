package swap

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// GetRequest returns one request.
func (s *Service) GetRequest(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.SwapRequest, error) {
	return GetReadableRequest(s.store.Read(ctx, actor.Scope()), actor, id)
}

// GetReadableRequest returns a request to its parties, its approvers and the members who can accept it.
// For anyone else it fails with 404.
func GetReadableRequest(tx *database.Tx, actor authorization.Actor, id uuid.UUID) (api.SwapRequest, error) {
	request, err := database.GetByID[model.SwapRequest](tx, id)
	if err != nil {
		return api.SwapRequest{}, err
	}
	result, err := loadAPIRequest(tx, actor, request)
	if err != nil {
		return api.SwapRequest{}, err
	}
	if request.PartyIDs().Contains(actor.ID) || actor.IsUnitApprover(request.UnitIDs...) || slices.Contains(result.AllowedActions, api.SwapActionAccept) {
		return result, nil
	}
	return api.SwapRequest{}, apperror.NotFound("SwapRequest id=%s does not exist", id)
}
