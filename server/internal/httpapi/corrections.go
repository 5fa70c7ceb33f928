package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListCorrections(ctx context.Context, request api.ListCorrectionsRequestObject) (api.ListCorrectionsResponseObject, error) {
	corrections, err := h.Punch.ListCorrections(ctx, getActor(ctx), request.Params)
	return api.ListCorrections200JSONResponse(corrections), err
}

func (h *handler) CreateCorrection(ctx context.Context, request api.CreateCorrectionRequestObject) (api.CreateCorrectionResponseObject, error) {
	correction, err := h.Punch.CreateCorrection(ctx, getActor(ctx), *request.Body)
	return api.CreateCorrection201JSONResponse(correction), err
}

func (h *handler) GetCorrection(ctx context.Context, request api.GetCorrectionRequestObject) (api.GetCorrectionResponseObject, error) {
	correction, err := h.Punch.GetCorrection(ctx, getActor(ctx), request.ID)
	return api.GetCorrection200JSONResponse(correction), err
}

func (h *handler) ApproveCorrection(ctx context.Context, request api.ApproveCorrectionRequestObject) (api.ApproveCorrectionResponseObject, error) {
	correction, err := h.Punch.ApproveCorrection(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.ApproveCorrection200JSONResponse(correction), err
}

func (h *handler) DenyCorrection(ctx context.Context, request api.DenyCorrectionRequestObject) (api.DenyCorrectionResponseObject, error) {
	correction, err := h.Punch.DenyCorrection(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.DenyCorrection200JSONResponse(correction), err
}

func (h *handler) CancelCorrection(ctx context.Context, request api.CancelCorrectionRequestObject) (api.CancelCorrectionResponseObject, error) {
	correction, err := h.Punch.CancelCorrection(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.CancelCorrection200JSONResponse(correction), err
}
