package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerPayrollFileRoutes(_ gin.IRouter) {}
