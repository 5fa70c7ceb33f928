package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	shifts, err := h.Shift.ListShifts(ctx, getActor(ctx), request.Params)
	return api.ListShifts200JSONResponse(shifts), err
}

func (h *handler) GetShift(ctx context.Context, request api.GetShiftRequestObject) (api.GetShiftResponseObject, error) {
	shift, err := h.Shift.GetShift(ctx, getActor(ctx), request.ID)
	return api.GetShift200JSONResponse(shift), err
}

func (h *handler) CreateShift(ctx context.Context, request api.CreateShiftRequestObject) (api.CreateShiftResponseObject, error) {
	shift, err := h.Shift.CreateShift(ctx, getActor(ctx), *request.Body)
	return api.CreateShift201JSONResponse(shift), err
}

func (h *handler) UpdateShift(ctx context.Context, request api.UpdateShiftRequestObject) (api.UpdateShiftResponseObject, error) {
	shift, err := h.Shift.UpdateShift(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateShift200JSONResponse(shift), err
}

func (h *handler) ListOpenShifts(ctx context.Context, request api.ListOpenShiftsRequestObject) (api.ListOpenShiftsResponseObject, error) {
	shifts, err := h.Shift.ListOpenShifts(ctx, getActor(ctx), request.Params)
	return api.ListOpenShifts200JSONResponse(shifts), err
}
