package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) CreatePunch(ctx context.Context, request api.CreatePunchRequestObject) (api.CreatePunchResponseObject, error) {
	punch, err := h.Punch.CreatePunch(ctx, getActor(ctx), *request.Body)
	return api.CreatePunch201JSONResponse(punch), err
}

func (h *handler) GetTimecard(ctx context.Context, request api.GetTimecardRequestObject) (api.GetTimecardResponseObject, error) {
	timecard, err := h.Punch.GetTimecard(ctx, getActor(ctx), request.Params)
	return api.GetTimecard200JSONResponse(timecard), err
}

func (h *handler) GetClockStatus(ctx context.Context, _ api.GetClockStatusRequestObject) (api.GetClockStatusResponseObject, error) {
	status, err := h.Punch.GetClockStatus(ctx, getActor(ctx))
	return api.GetClockStatus200JSONResponse(status), err
}

func (h *handler) GetOnDuty(ctx context.Context, _ api.GetOnDutyRequestObject) (api.GetOnDutyResponseObject, error) {
	onDuty, err := h.Punch.GetOnDuty(ctx, getActor(ctx))
	return api.GetOnDuty200JSONResponse(onDuty), err
}
