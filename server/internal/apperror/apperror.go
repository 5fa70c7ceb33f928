// Package apperror defines the errors that a client caused and can be told about.
package apperror

import (
	"errors"
	"fmt"
	"maps"
	"net/http"
)

// Params holds the values from which the app builds the user's sentence.
type Params map[string]any

// Error is a refusal. Code is stable and has a translation in the app; Reason is technical English.
type Error struct {
	Status int
	Code   string
	Reason string
	Params Params
}

func (e *Error) Error() string { return e.Code + ": " + e.Reason }

// WithParams returns a copy of the error with params added.
func (e *Error) WithParams(params Params) *Error {
	result := *e
	result.Params = maps.Clone(e.Params)
	maps.Copy(result.Params, params)
	return &result
}

// New returns a refusal with an HTTP status.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Reason: fmt.Sprintf(format, args...), Params: Params{}}
}

// Invalid reports malformed input (400).
func Invalid(code, format string, args ...any) *Error {
	return New(http.StatusBadRequest, code, format, args...)
}

// Unauthenticated reports a missing, expired or revoked session (401). The app signs out on it.
func Unauthenticated(format string, args ...any) *Error {
	return New(http.StatusUnauthorized, "unauthenticated", format, args...)
}

// Forbidden reports an action that the actor may not take (403).
func Forbidden(code, format string, args ...any) *Error {
	return New(http.StatusForbidden, code, format, args...)
}

// NotFound reports a record that does not exist or that the actor may not know about (404).
func NotFound(format string, args ...any) *Error {
	return New(http.StatusNotFound, "not_found", format, args...)
}

// Conflict reports a violated business rule (409).
func Conflict(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// HasCode reports whether err is a refusal with the given code.
func HasCode(err error, code string) bool {
	refusal, ok := errors.AsType[*Error](err)
	return ok && refusal.Code == code
}
