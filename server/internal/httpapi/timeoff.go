package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) GetPto(ctx context.Context, request api.GetPtoRequestObject) (api.GetPtoResponseObject, error) {
	overview, err := h.TimeOff.GetOverview(ctx, getActor(ctx), request.Params.MemberID)
	return api.GetPto200JSONResponse(overview), err
}

func (h *handler) ListPtoLedger(ctx context.Context, request api.ListPtoLedgerRequestObject) (api.ListPtoLedgerResponseObject, error) {
	entries, err := h.TimeOff.ListLedger(ctx, getActor(ctx), request.Params)
	return api.ListPtoLedger200JSONResponse(entries), err
}

func (h *handler) ListMemberBalances(ctx context.Context, request api.ListMemberBalancesRequestObject) (api.ListMemberBalancesResponseObject, error) {
	balances, err := h.TimeOff.ListMemberBalances(ctx, getActor(ctx), request.Params)
	return api.ListMemberBalances200JSONResponse(balances), err
}

func (h *handler) CreatePtoAdjustment(ctx context.Context, request api.CreatePtoAdjustmentRequestObject) (api.CreatePtoAdjustmentResponseObject, error) {
	balance, err := h.TimeOff.AdjustBalance(ctx, getActor(ctx), request.ID, *request.Body)
	return api.CreatePtoAdjustment201JSONResponse(balance), err
}

func (h *handler) ListTimeOff(ctx context.Context, request api.ListTimeOffRequestObject) (api.ListTimeOffResponseObject, error) {
	requests, err := h.TimeOff.ListRequests(ctx, getActor(ctx), request.Params)
	return api.ListTimeOff200JSONResponse(requests), err
}

func (h *handler) ListTimeOffDays(ctx context.Context, request api.ListTimeOffDaysRequestObject) (api.ListTimeOffDaysResponseObject, error) {
	days, err := h.TimeOff.ListDays(ctx, getActor(ctx), request.Params)
	return api.ListTimeOffDays200JSONResponse(days), err
}

func (h *handler) GetTimeOff(ctx context.Context, request api.GetTimeOffRequestObject) (api.GetTimeOffResponseObject, error) {
	timeOff, err := h.TimeOff.GetRequest(ctx, getActor(ctx), request.ID)
	return api.GetTimeOff200JSONResponse(timeOff), err
}

func (h *handler) PreviewTimeOff(ctx context.Context, request api.PreviewTimeOffRequestObject) (api.PreviewTimeOffResponseObject, error) {
	preview, err := h.TimeOff.PreviewRequest(ctx, getActor(ctx), *request.Body)
	return api.PreviewTimeOff200JSONResponse(preview), err
}

func (h *handler) CreateTimeOff(ctx context.Context, request api.CreateTimeOffRequestObject) (api.CreateTimeOffResponseObject, error) {
	timeOff, err := h.TimeOff.CreateRequest(ctx, getActor(ctx), *request.Body)
	return api.CreateTimeOff201JSONResponse(timeOff), err
}

func (h *handler) ApproveTimeOff(ctx context.Context, request api.ApproveTimeOffRequestObject) (api.ApproveTimeOffResponseObject, error) {
	timeOff, err := h.TimeOff.ApplyAction(ctx, getActor(ctx), request.ID, api.TimeOffActionApprove, request.Body.GetReason())
	return api.ApproveTimeOff200JSONResponse(timeOff), err
}

func (h *handler) DenyTimeOff(ctx context.Context, request api.DenyTimeOffRequestObject) (api.DenyTimeOffResponseObject, error) {
	timeOff, err := h.TimeOff.ApplyAction(ctx, getActor(ctx), request.ID, api.TimeOffActionDeny, request.Body.GetReason())
	return api.DenyTimeOff200JSONResponse(timeOff), err
}

func (h *handler) CancelTimeOff(ctx context.Context, request api.CancelTimeOffRequestObject) (api.CancelTimeOffResponseObject, error) {
	timeOff, err := h.TimeOff.ApplyAction(ctx, getActor(ctx), request.ID, api.TimeOffActionCancel, request.Body.GetReason())
	return api.CancelTimeOff200JSONResponse(timeOff), err
}

func (h *handler) PreviewAbsence(ctx context.Context, request api.PreviewAbsenceRequestObject) (api.PreviewAbsenceResponseObject, error) {
	preview, err := h.TimeOff.PreviewAbsence(ctx, getActor(ctx), *request.Body)
	return api.PreviewAbsence200JSONResponse(preview), err
}

func (h *handler) RecordAbsence(ctx context.Context, request api.RecordAbsenceRequestObject) (api.RecordAbsenceResponseObject, error) {
	absence, err := h.TimeOff.RecordAbsence(ctx, getActor(ctx), *request.Body)
	return api.RecordAbsence201JSONResponse(absence), err
}
