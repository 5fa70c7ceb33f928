package httpapi

import "github.com/gin-gonic/gin"

func (h *handler) registerSignInPageRoutes(_ gin.IRouter) {}
