package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	events, err := h.Event.ListEvents(ctx, getActor(ctx), request.Params)
	return api.ListEvents200JSONResponse(events), err
}

func (h *handler) ListAllEvents(ctx context.Context, request api.ListAllEventsRequestObject) (api.ListAllEventsResponseObject, error) {
	events, err := h.Event.ListAllEvents(ctx, getActor(ctx), request.Params)
	return api.ListAllEvents200JSONResponse(events), err
}

func (h *handler) GetEvent(ctx context.Context, request api.GetEventRequestObject) (api.GetEventResponseObject, error) {
	event, err := h.Event.GetEvent(ctx, getActor(ctx), request.ID)
	return api.GetEvent200JSONResponse(event), err
}

func (h *handler) CreateEvent(ctx context.Context, request api.CreateEventRequestObject) (api.CreateEventResponseObject, error) {
	event, err := h.Event.CreateEvent(ctx, getActor(ctx), *request.Body)
	return api.CreateEvent201JSONResponse(event), err
}

func (h *handler) UpdateEvent(ctx context.Context, request api.UpdateEventRequestObject) (api.UpdateEventResponseObject, error) {
	event, err := h.Event.UpdateEvent(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateEvent200JSONResponse(event), err
}

func (h *handler) CancelEvent(ctx context.Context, request api.CancelEventRequestObject) (api.CancelEventResponseObject, error) {
	event, err := h.Event.CancelEvent(ctx, getActor(ctx), request.ID)
	return api.CancelEvent200JSONResponse(event), err
}
