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

func (h *handler) ListAssigneeOptions(ctx context.Context, request api.ListAssigneeOptionsRequestObject) (api.ListAssigneeOptionsResponseObject, error) {
	options, err := h.Shift.ListAssigneeOptions(ctx, getActor(ctx), request.Params)
	return api.ListAssigneeOptions200JSONResponse(options), err
}

func (h *handler) CreateShiftSeries(ctx context.Context, request api.CreateShiftSeriesRequestObject) (api.CreateShiftSeriesResponseObject, error) {
	result, err := h.Shift.CreateShiftSeries(ctx, getActor(ctx), *request.Body)
	return api.CreateShiftSeries201JSONResponse(result), err
}

func (h *handler) PreviewShiftSeries(ctx context.Context, request api.PreviewShiftSeriesRequestObject) (api.PreviewShiftSeriesResponseObject, error) {
	preview, err := h.Shift.PreviewShiftSeries(ctx, getActor(ctx), *request.Body)
	return api.PreviewShiftSeries200JSONResponse(preview), err
}

func (h *handler) CopyWeek(ctx context.Context, request api.CopyWeekRequestObject) (api.CopyWeekResponseObject, error) {
	result, err := h.Shift.CopyWeek(ctx, getActor(ctx), *request.Body)
	return api.CopyWeek200JSONResponse(result), err
}

func (h *handler) PreviewWeekCopy(ctx context.Context, request api.PreviewWeekCopyRequestObject) (api.PreviewWeekCopyResponseObject, error) {
	preview, err := h.Shift.PreviewWeekCopy(ctx, getActor(ctx), *request.Body)
	return api.PreviewWeekCopy200JSONResponse(preview), err
}

func (h *handler) ListDrafts(ctx context.Context, request api.ListDraftsRequestObject) (api.ListDraftsResponseObject, error) {
	drafts, err := h.Shift.ListDrafts(ctx, getActor(ctx), request.Params)
	return api.ListDrafts200JSONResponse(drafts), err
}

func (h *handler) PublishDrafts(ctx context.Context, request api.PublishDraftsRequestObject) (api.PublishDraftsResponseObject, error) {
	result, err := h.Shift.PublishDrafts(ctx, getActor(ctx), *request.Body)
	return api.PublishDrafts200JSONResponse(result), err
}

func (h *handler) DiscardDrafts(ctx context.Context, request api.DiscardDraftsRequestObject) (api.DiscardDraftsResponseObject, error) {
	result, err := h.Shift.DiscardDrafts(ctx, getActor(ctx), *request.Body)
	return api.DiscardDrafts200JSONResponse(result), err
}
