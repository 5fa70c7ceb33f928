package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
)

// statusClientClosedRequest is the conventional log status of a request that its client abandoned.
const statusClientClosedRequest = 499

// abortWithError is the one mapping from errors to responses. The cause of a 5xx goes only to the log.
func abortWithError(c *gin.Context, err error) {
	refusal := classifyError(err)
	if refusal.Status >= http.StatusInternalServerError {
		_ = c.Error(err) // c.Error returns its argument.
	}
	c.AbortWithStatusJSON(refusal.Status, api.Error{Code: refusal.Code, Reason: refusal.Reason, Params: refusal.Params})
}

func classifyError(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](database.TranslateError(err)); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(http.StatusRequestEntityTooLarge, "too_large", "body or file exceeds %d bytes", tooLarge.Limit)
	}
	if errors.Is(err, context.Canceled) {
		return apperror.New(statusClientClosedRequest, "unavailable", "client closed the request")
	}
	if database.IsUnavailable(err) {
		return apperror.New(http.StatusServiceUnavailable, "unavailable", "a dependency of the server is unavailable")
	}
	return apperror.New(http.StatusInternalServerError, "internal", "internal server error")
}

func abortWithPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

// abortWithInvalidRequest answers 400 and names the field, without echoing its value.
func abortWithInvalidRequest(c *gin.Context, err error) {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		abortWithError(c, err)
		return
	}
	field, problem := "body", "cannot be parsed"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		problem = "is required"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		problem = schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
	}
	abortWithError(c, newFieldError(field, problem))
}

func newFieldError(field, problem string) error {
	return apperror.Invalid("invalid_request", "%.100s: %.200s", field, problem).WithParams(apperror.Params{"field": field})
}
