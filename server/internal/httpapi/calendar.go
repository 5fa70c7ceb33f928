package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"turnout/server/internal/api"
)

func (h *handler) registerCalendarRoutes(_ gin.IRouter) {}

func (h *handler) GetCalendarSubscription(ctx context.Context, _ api.GetCalendarSubscriptionRequestObject) (api.GetCalendarSubscriptionResponseObject, error) {
	subscription, err := h.Calendar.GetSubscription(ctx, getActor(ctx))
	return api.GetCalendarSubscription200JSONResponse(subscription), err
}

func (h *handler) CreateCalendarSubscription(ctx context.Context, _ api.CreateCalendarSubscriptionRequestObject) (api.CreateCalendarSubscriptionResponseObject, error) {
	address, err := h.Calendar.CreateSubscription(ctx, getActor(ctx))
	return api.CreateCalendarSubscription201JSONResponse(address), err
}

func (h *handler) DeleteCalendarSubscription(ctx context.Context, _ api.DeleteCalendarSubscriptionRequestObject) (api.DeleteCalendarSubscriptionResponseObject, error) {
	return api.DeleteCalendarSubscription204Response{}, h.Calendar.DeleteSubscription(ctx, getActor(ctx))
}
