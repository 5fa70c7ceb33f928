package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"turnout/server/internal/apperror"
	"turnout/server/internal/auth"
	"turnout/server/internal/authorization"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxUploadBytes is the limit of one uploaded file; its multipart body may be maxJSONBodyBytes larger.
	maxUploadBytes = 10 << 20

	// databaseTimeout is below the app's 15-second request timeout, so that a database that does not answer gives a 503.
	databaseTimeout = 10 * time.Second

	actorKey = "actor"
)

// recordRequest logs and counts a request by its route pattern and never by its URL, which can hold tokens and addresses.
func (h *handler) recordRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	duration := time.Since(startTime)
	h.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", duration.Milliseconds()),
	}
	if lastError := c.Errors.Last(); lastError != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", lastError.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitBody(c *gin.Context) {
	maxBytes := int64(maxJSONBodyBytes)
	if getOperation(c).isUpload {
		maxBytes += maxUploadBytes
	}
	if c.Request.ContentLength > maxBytes {
		abortWithError(c, &http.MaxBytesError{Limit: maxBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
}

// limitPublicRequestDuration applies databaseTimeout to the operations that skip authenticate. None does bulk work.
func limitPublicRequestDuration(c *gin.Context) {
	if !getOperation(c).isPublic {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), databaseTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func (h *handler) authenticate(c *gin.Context) {
	if getOperation(c).isPublic {
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), databaseTimeout)
	defer cancel()
	actor, err := h.Auth.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if apperror.HasCode(err, auth.CodeNotEnrolled) && c.FullPath() == "/me" {
		err = apperror.New(http.StatusNotFound, auth.CodeNotEnrolled, "the session's address has no active member")
	}
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(actorKey, actor)
}

// getActor returns the actor of a request to an operation that is not public.
func getActor(ctx context.Context) authorization.Actor {
	return ctx.Value(actorKey).(authorization.Actor)
}
