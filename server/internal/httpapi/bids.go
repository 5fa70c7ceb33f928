package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) CreateBid(ctx context.Context, request api.CreateBidRequestObject) (api.CreateBidResponseObject, error) {
	bid, err := h.Bid.CreateBid(ctx, getActor(ctx), *request.Body)
	return api.CreateBid201JSONResponse(bid), err
}

func (h *handler) AwardBid(ctx context.Context, request api.AwardBidRequestObject) (api.AwardBidResponseObject, error) {
	bid, err := h.Bid.AwardBid(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.AwardBid200JSONResponse(bid), err
}

func (h *handler) RejectBid(ctx context.Context, request api.RejectBidRequestObject) (api.RejectBidResponseObject, error) {
	bid, err := h.Bid.RejectBid(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.RejectBid200JSONResponse(bid), err
}

func (h *handler) WithdrawBid(ctx context.Context, request api.WithdrawBidRequestObject) (api.WithdrawBidResponseObject, error) {
	bid, err := h.Bid.WithdrawBid(ctx, getActor(ctx), request.ID, request.Body.GetReason())
	return api.WithdrawBid200JSONResponse(bid), err
}

func (h *handler) ListShiftBids(ctx context.Context, request api.ListShiftBidsRequestObject) (api.ListShiftBidsResponseObject, error) {
	bids, err := h.Bid.ListShiftBids(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListShiftBids200JSONResponse(bids), err
}

func (h *handler) ListShiftAwards(ctx context.Context, request api.ListShiftAwardsRequestObject) (api.ListShiftAwardsResponseObject, error) {
	awards, err := h.Bid.ListShiftAwards(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListShiftAwards200JSONResponse(awards), err
}
