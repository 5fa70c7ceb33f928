package httpapi

import (
	"github.com/gin-gonic/gin"

	"turnout/server/internal/auth"
)

func (h *handler) registerSignInPageRoutes(router gin.IRouter) {
	router.GET("/auth/sign-in", h.getSignInPage)
}

func (h *handler) getSignInPage(c *gin.Context) {
	var params auth.PageParams
	if err := c.ShouldBindQuery(&params); err != nil {
		abortWithInvalidRequest(c, err)
		return
	}
	page, err := h.Auth.RenderSignInPage(c.Request.Context(), params)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Security-Policy", page.ContentSecurityPolicy)
	c.Header("Referrer-Policy", "strict-origin")
	c.Data(page.Status, "text/html; charset=utf-8", page.HTML)
}
