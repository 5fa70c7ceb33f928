package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) CreateSwap(ctx context.Context, request api.CreateSwapRequestObject) (api.CreateSwapResponseObject, error) {
	swap, err := h.Swap.CreateRequest(ctx, getActor(ctx), *request.Body)
	return api.CreateSwap201JSONResponse(swap), err
}

func (h *handler) GetSwap(ctx context.Context, request api.GetSwapRequestObject) (api.GetSwapResponseObject, error) {
	swap, err := h.Swap.GetRequest(ctx, getActor(ctx), request.ID)
	return api.GetSwap200JSONResponse(swap), err
}

func (h *handler) AcceptSwap(ctx context.Context, request api.AcceptSwapRequestObject) (api.AcceptSwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionAccept, request.Body.GetReason())
	return api.AcceptSwap200JSONResponse(swap), err
}

func (h *handler) DeclineSwap(ctx context.Context, request api.DeclineSwapRequestObject) (api.DeclineSwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionDecline, request.Body.GetReason())
	return api.DeclineSwap200JSONResponse(swap), err
}

func (h *handler) ApproveSwap(ctx context.Context, request api.ApproveSwapRequestObject) (api.ApproveSwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionApprove, request.Body.GetReason())
	return api.ApproveSwap200JSONResponse(swap), err
}

func (h *handler) DenySwap(ctx context.Context, request api.DenySwapRequestObject) (api.DenySwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionDeny, request.Body.GetReason())
	return api.DenySwap200JSONResponse(swap), err
}

func (h *handler) CancelSwap(ctx context.Context, request api.CancelSwapRequestObject) (api.CancelSwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionCancel, request.Body.GetReason())
	return api.CancelSwap200JSONResponse(swap), err
}

func (h *handler) HideSwap(ctx context.Context, request api.HideSwapRequestObject) (api.HideSwapResponseObject, error) {
	swap, err := h.Swap.ApplyAction(ctx, getActor(ctx), request.ID, api.SwapActionHide, "")
	return api.HideSwap200JSONResponse(swap), err
}

func (h *handler) PreviewSwap(ctx context.Context, request api.PreviewSwapRequestObject) (api.PreviewSwapResponseObject, error) {
	preview, err := h.Swap.PreviewRequest(ctx, getActor(ctx), request.Params)
	return api.PreviewSwap200JSONResponse(preview), err
}

func (h *handler) ListSwapColleagueOptions(ctx context.Context, request api.ListSwapColleagueOptionsRequestObject) (api.ListSwapColleagueOptionsResponseObject, error) {
	options, err := h.Swap.ListColleagueOptions(ctx, getActor(ctx), request.Params)
	return api.ListSwapColleagueOptions200JSONResponse(options), err
}

func (h *handler) ListSwapShiftOptions(ctx context.Context, request api.ListSwapShiftOptionsRequestObject) (api.ListSwapShiftOptionsResponseObject, error) {
	options, err := h.Swap.ListShiftOptions(ctx, getActor(ctx), request.Params)
	return api.ListSwapShiftOptions200JSONResponse(options), err
}
