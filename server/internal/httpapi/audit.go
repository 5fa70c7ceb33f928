package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	entries, err := h.AuditLog.ListEntries(ctx, getActor(ctx), request.Params)
	return api.ListAuditEntries200JSONResponse(entries), err
}

func (h *handler) ListShiftHistory(ctx context.Context, request api.ListShiftHistoryRequestObject) (api.ListShiftHistoryResponseObject, error) {
	entries, err := h.AuditLog.ListShiftHistory(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListShiftHistory200JSONResponse(entries), err
}
