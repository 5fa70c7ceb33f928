package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	messages, err := h.Message.ListMessages(ctx, getActor(ctx), request.Params)
	return api.ListMessages200JSONResponse(messages), err
}

func (h *handler) ListSentMessages(ctx context.Context, request api.ListSentMessagesRequestObject) (api.ListSentMessagesResponseObject, error) {
	messages, err := h.Message.ListSentMessages(ctx, getActor(ctx), request.Params)
	return api.ListSentMessages200JSONResponse(messages), err
}

func (h *handler) CountUnreadMessages(ctx context.Context, _ api.CountUnreadMessagesRequestObject) (api.CountUnreadMessagesResponseObject, error) {
	count, err := h.Message.CountUnreadMessages(ctx, getActor(ctx))
	return api.CountUnreadMessages200JSONResponse(count), err
}

func (h *handler) CountMessageRecipients(ctx context.Context, request api.CountMessageRecipientsRequestObject) (api.CountMessageRecipientsResponseObject, error) {
	count, err := h.Message.CountRecipients(ctx, getActor(ctx), *request.Body)
	return api.CountMessageRecipients200JSONResponse(count), err
}

func (h *handler) CreateMessage(ctx context.Context, request api.CreateMessageRequestObject) (api.CreateMessageResponseObject, error) {
	message, err := h.Message.SendMessage(ctx, getActor(ctx), *request.Body)
	return api.CreateMessage201JSONResponse(message), err
}

func (h *handler) GetMessage(ctx context.Context, request api.GetMessageRequestObject) (api.GetMessageResponseObject, error) {
	message, err := h.Message.GetMessage(ctx, getActor(ctx), request.ID)
	return api.GetMessage200JSONResponse(message), err
}

func (h *handler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	return api.DeleteMessage204Response{}, h.Message.DeleteMessage(ctx, getActor(ctx), request.ID)
}

func (h *handler) ListMessageRecipients(ctx context.Context, request api.ListMessageRecipientsRequestObject) (api.ListMessageRecipientsResponseObject, error) {
	recipients, err := h.Message.ListRecipients(ctx, getActor(ctx), request.ID, request.Params)
	return api.ListMessageRecipients200JSONResponse(recipients), err
}

func (h *handler) MarkMessageRead(ctx context.Context, request api.MarkMessageReadRequestObject) (api.MarkMessageReadResponseObject, error) {
	message, err := h.Message.MarkMessageRead(ctx, getActor(ctx), request.ID)
	return api.MarkMessageRead200JSONResponse(message), err
}
