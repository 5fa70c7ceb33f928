package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerImportRoutes(_ gin.IRouter) {}
