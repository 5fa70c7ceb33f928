package swap

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/schedule"
	"turnout/server/internal/shift"
)

const codeShiftInPendingSwap = "shift_in_pending_swap"

// CreateRequest offers a swap or requests a cover.
func (s *Service) CreateRequest(ctx context.Context, actor authorization.Actor, input api.SwapInput) (api.SwapRequest, error) {
	if err := validateInput(actor, input); err != nil {
		return api.SwapRequest{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.SwapRequest, error) {
		request, err := insertRequest(tx, actor, input)
		if err != nil {
			return api.SwapRequest{}, err
		}
		return loadAPIRequest(tx, actor, request)
	})
}

// PreviewRequest returns who would be credited. It accepts a form that is not complete yet.
func (s *Service) PreviewRequest(ctx context.Context, actor authorization.Actor, params api.PreviewSwapParams) (api.SwapPreview, error) {
	tx := s.store.Read(ctx, actor.Scope())
	request, shifts, err := buildRequest(tx, actor, api.SwapInput{
		Type:               params.Type,
		RequesterShiftID:   params.RequesterShiftID,
		CounterpartID:      params.CounterpartID,
		CounterpartShiftID: params.CounterpartShiftID,
	})
	if err != nil {
		return api.SwapPreview{}, err
	}
	transfers := shifts.listTransfers(request)
	memberNames, err := database.LoadMemberNames(tx, listCreditedMemberIDs(tx.Organization, transfers))
	return api.SwapPreview{Credits: toAPICredits(tx.Organization, transfers, memberNames)}, err
}

func validateInput(actor authorization.Actor, input api.SwapInput) error {
	switch {
	case input.Type == api.SwapTypeSwap && (input.CounterpartID == nil || input.CounterpartShiftID == nil):
		return apperror.Invalid("invalid_request", "type swap requires counterpartId and counterpartShiftId")
	case input.Type == api.SwapTypeCover && input.CounterpartShiftID != nil:
		return apperror.Invalid("invalid_request", "type cover requires a null counterpartShiftId")
	case model.IsSameID(input.CounterpartID, &actor.ID):
		return apperror.Invalid("invalid_request", "counterpartId=%s is the requester", actor.ID)
	default:
		return nil
	}
}

func insertRequest(tx *database.Tx, actor authorization.Actor, input api.SwapInput) (model.SwapRequest, error) {
	existing, err := database.FindByID[model.SwapRequest](tx, input.ID)
	if err != nil || (existing != nil && existing.RequesterID == actor.ID) {
		return lo.FromPtr(existing), err
	}
	request, shifts, err := buildRequest(tx, actor, input)
	if err != nil {
		return request, err
	}
	if err := requireNoPendingRequest(tx, request.ShiftIDs()); err != nil {
		return request, err
	}
	if err := schedule.RequireNoConflicts(tx, buildChanges(tx.Organization, shifts.listTransfers(request))); err != nil {
		return request, err
	}
	if err := database.Insert(tx, request); err != nil {
		return request, err
	}
	return request, recordTransitions(tx, transition{request: request})
}

// buildRequest checks the ids of input and returns the request that it describes, with its shifts.
func buildRequest(tx *database.Tx, actor authorization.Actor, input api.SwapInput) (model.SwapRequest, shiftIndex, error) {
	requesterShift, err := getOwnShift(tx, actor, input.RequesterShiftID)
	if err != nil {
		return model.SwapRequest{}, nil, err
	}
	if _, err := database.GetByIDs[model.Member](tx, model.CollectIDs(input.CounterpartID)); err != nil {
		return model.SwapRequest{}, nil, err
	}
	shifts := []model.Shift{requesterShift}
	if input.CounterpartShiftID != nil {
		counterpartShift, err := shift.GetVisibleShift(tx, actor, *input.CounterpartShiftID)
		if err != nil {
			return model.SwapRequest{}, nil, err
		}
		if !counterpartShift.IsWorkedBy(lo.FromPtr(input.CounterpartID)) {
			return model.SwapRequest{}, nil, apperror.Conflict("not_counterpart_shift", "shift id=%s is not a published shift of counterpartId", counterpartShift.ID)
		}
		shifts = append(shifts, counterpartShift)
	}

	request := newRequest(actor, input, shifts, tx.Now)
	if !request.IsPending(tx.Now) {
		return model.SwapRequest{}, nil, apperror.Conflict("swap_shift_started", "the earlier shift started at %s", request.ExpiresAt)
	}
	return request, indexShifts(shifts), nil
}

func getOwnShift(tx *database.Tx, actor authorization.Actor, id uuid.UUID) (model.Shift, error) {
	ownShift, err := shift.GetVisibleShift(tx, actor, id)
	if err == nil && !ownShift.IsWorkedBy(actor.ID) {
		err = apperror.Forbidden("not_requester_shift", "shift id=%s is not a published shift of member id=%s", id, actor.ID)
	}
	return ownShift, err
}

func newRequest(actor authorization.Actor, input api.SwapInput, shifts []model.Shift, now time.Time) model.SwapRequest {
	return model.SwapRequest{
		ID:                 lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID:     actor.OrganizationID,
		Type:               input.Type,
		RequesterID:        actor.ID,
		RequesterShiftID:   input.RequesterShiftID,
		CounterpartID:      input.CounterpartID,
		CounterpartShiftID: input.CounterpartShiftID,
		Shifts:             lo.Map(shifts, func(offered model.Shift, _ int) model.SwapShift { return toSnapshot(offered) }),
		UnitIDs:            lo.UniqMap(shifts, func(offered model.Shift, _ int) uuid.UUID { return offered.UnitID }),
		IsOfferedToAnyone:  input.CounterpartID == nil,
		Status:             api.SwapStatusPendingCounterpart,
		ExpiresAt:          lo.EarliestBy(shifts, func(offered model.Shift) time.Time { return offered.StartAt }).StartAt,
		CreatedAt:          now,
		UpdatedAt:          now,
	}
}

func toSnapshot(offered model.Shift) model.SwapShift {
	return model.SwapShift{
		ID:         offered.ID,
		UnitID:     offered.UnitID,
		PositionID: offered.PositionID,
		StartAt:    offered.StartAt,
		EndAt:      offered.EndAt,
		AssigneeID: *offered.AssigneeID,
	}
}

func requireNoPendingRequest(tx *database.Tx, shiftIDs model.IDList) error {
	requests, err := schedule.LoadPendingSwaps(tx, shiftIDs)
	if err == nil && len(requests) > 0 {
		return apperror.Conflict(codeShiftInPendingSwap, "one of the shifts %v is in a pending swap or cover", shiftIDs)
	}
	return err
}
