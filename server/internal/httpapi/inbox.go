package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListRequests(ctx context.Context, request api.ListRequestsRequestObject) (api.ListRequestsResponseObject, error) {
	items, err := h.Inbox.ListItems(ctx, getActor(ctx), request.Params)
	return api.ListRequests200JSONResponse(items), err
}

func (h *handler) GetRequestCounts(ctx context.Context, _ api.GetRequestCountsRequestObject) (api.GetRequestCountsResponseObject, error) {
	counts, err := h.Inbox.CountWaitingItems(ctx, getActor(ctx))
	return api.GetRequestCounts200JSONResponse(counts), err
}

func (h *handler) GetRequestDetail(ctx context.Context, request api.GetRequestDetailRequestObject) (api.GetRequestDetailResponseObject, error) {
	detail, err := h.Inbox.GetDetail(ctx, getActor(ctx), request.Params.Kind, request.ID)
	return api.GetRequestDetail200JSONResponse(detail), err
}
