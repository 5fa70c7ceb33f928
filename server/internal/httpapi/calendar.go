package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerCalendarRoutes(_ gin.IRouter) {}
