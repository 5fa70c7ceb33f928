package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListVacancyCandidates(ctx context.Context, request api.ListVacancyCandidatesRequestObject) (api.ListVacancyCandidatesResponseObject, error) {
	candidates, err := h.Vacancy.ListCandidates(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListVacancyCandidates200JSONResponse(candidates), err
}

func (h *handler) AssignShift(ctx context.Context, request api.AssignShiftRequestObject) (api.AssignShiftResponseObject, error) {
	shift, err := h.Vacancy.AssignShift(ctx, getActor(ctx), request.ID, *request.Body)
	return api.AssignShift200JSONResponse(shift), err
}

func (h *handler) AcknowledgeShift(ctx context.Context, request api.AcknowledgeShiftRequestObject) (api.AcknowledgeShiftResponseObject, error) {
	shift, err := h.Vacancy.AcknowledgeShift(ctx, getActor(ctx), request.ID)
	return api.AcknowledgeShift200JSONResponse(shift), err
}

func (h *handler) SplitShift(ctx context.Context, request api.SplitShiftRequestObject) (api.SplitShiftResponseObject, error) {
	parts, err := h.Vacancy.SplitShift(ctx, getActor(ctx), request.ID, *request.Body)
	return api.SplitShift200JSONResponse(parts), err
}
