package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"turnout/server/internal/api"
)

func (h *handler) registerCalendarRoutes(router gin.IRouter) {
	router.GET("/calendar/:id/:secret/turnout.ics", h.getCalendarFeed)
}

func (h *handler) getCalendarFeed(c *gin.Context) {
	id := uuid.MustParse(c.Param("id")) // validateRequest has checked the format.
	feed, err := h.Calendar.RenderFeed(c.Request.Context(), id, c.Param("secret"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "text/calendar; charset=utf-8", []byte(feed))
}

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
