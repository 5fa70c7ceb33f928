package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerAttachmentRoutes(_ gin.IRouter) {}
