// Package httpapi is the HTTP transport: middleware and thin handlers that call the feature services.
package httpapi

import (
	"fmt"
	"io"
	"log/slog"

	"github.com/gin-gonic/gin"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/config"
	"turnout/server/internal/database"
	"turnout/server/internal/liveupdate"
	"turnout/server/internal/metrics"
)

// Options are what the router is built from.
type Options struct {
	Services
	Config      config.Config
	Store       *database.Store
	LiveUpdates *liveupdate.Hub
	Metrics     *metrics.Registry
	Logger      *slog.Logger
}

type handler struct {
	Options
}

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the router of every operation in openapi.yaml.
func NewRouter(options Options) (*gin.Engine, error) {
	getOperations() // Parses the contract now, so that the first request does not wait for it.
	h := &handler{Options: options}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(options.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	// Gin's own panic log would include the request line, which can hold a calendar token.
	router.Use(h.recordRequest, gin.CustomRecoveryWithWriter(io.Discard, abortWithPanic), setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.NotFound("no operation matches the method and path")) })

	operations := router.Group("", limitBody, limitPublicRequestDuration, h.authenticate, validateRequest)
	h.registerGeneratedRoutes(operations.Group("", newCompressionMiddleware()))
	h.registerSignInPageRoutes(operations)
	h.registerLiveUpdateRoutes(operations)
	h.registerAttachmentRoutes(operations)
	h.registerCalendarRoutes(operations)
	h.registerImportRoutes(operations)
	h.registerPayrollFileRoutes(operations)
	return router, nil
}

func (h *handler) registerGeneratedRoutes(router gin.IRouter) {
	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithInvalidRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	api.RegisterHandlersWithOptions(router, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithInvalidRequest(c, err) },
	})
}

// copyContext keeps the pooled *gin.Context away from database/sql, which reads it after the request ends.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}
