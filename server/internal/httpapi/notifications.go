package httpapi

import (
	"context"

	"turnout/server/internal/api"
)

func (h *handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Notification.ListNotifications(ctx, getActor(ctx), request.Params)
	return api.ListNotifications200JSONResponse(notifications), err
}

func (h *handler) CountUnreadNotifications(ctx context.Context, _ api.CountUnreadNotificationsRequestObject) (api.CountUnreadNotificationsResponseObject, error) {
	unreadCount, err := h.Notification.CountUnreadNotifications(ctx, getActor(ctx))
	return api.CountUnreadNotifications200JSONResponse(unreadCount), err
}

func (h *handler) MarkNotificationRead(ctx context.Context, request api.MarkNotificationReadRequestObject) (api.MarkNotificationReadResponseObject, error) {
	return api.MarkNotificationRead204Response{}, h.Notification.MarkNotificationRead(ctx, getActor(ctx), request.ID)
}

func (h *handler) MarkAllNotificationsRead(ctx context.Context, _ api.MarkAllNotificationsReadRequestObject) (api.MarkAllNotificationsReadResponseObject, error) {
	return api.MarkAllNotificationsRead204Response{}, h.Notification.MarkAllNotificationsRead(ctx, getActor(ctx))
}

func (h *handler) GetPreferences(ctx context.Context, _ api.GetPreferencesRequestObject) (api.GetPreferencesResponseObject, error) {
	preferences, err := h.Notification.GetPreferences(ctx, getActor(ctx))
	return api.GetPreferences200JSONResponse(preferences), err
}

func (h *handler) UpdatePreferences(ctx context.Context, request api.UpdatePreferencesRequestObject) (api.UpdatePreferencesResponseObject, error) {
	preferences, err := h.Notification.UpdatePreferences(ctx, getActor(ctx), *request.Body)
	return api.UpdatePreferences200JSONResponse(preferences), err
}

func (h *handler) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.Notification.RegisterPushToken(ctx, getActor(ctx), *request.Body)
}

func (h *handler) UnregisterPushToken(ctx context.Context, request api.UnregisterPushTokenRequestObject) (api.UnregisterPushTokenResponseObject, error) {
	return api.UnregisterPushToken204Response{}, h.Notification.UnregisterPushToken(ctx, getActor(ctx), request.Body.Token)
}
