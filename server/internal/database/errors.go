package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"net/http"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"turnout/server/internal/apperror"
)

// TranslateError turns the PostgreSQL errors that a client caused into refusals, and returns others unchanged.
// A unique or exclusion constraint that a client can violate is named after its error code, such as email_taken.
func TranslateError(err error) error {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	if !ok {
		return err
	}
	switch postgresError.Code {
	case pgerrcode.UniqueViolation, pgerrcode.ExclusionViolation:
		if strings.HasSuffix(postgresError.ConstraintName, "_pkey") {
			return apperror.Conflict("id_taken", "id belongs to another row of %s", postgresError.TableName)
		}
		return apperror.Conflict(postgresError.ConstraintName, "violates constraint %s", postgresError.ConstraintName)
	case pgerrcode.CharacterNotInRepertoire, pgerrcode.UntranslatableCharacter:
		return apperror.Invalid("invalid_text", "text contains a NUL character or invalid UTF-8")
	case pgerrcode.LockNotAvailable, pgerrcode.DeadlockDetected:
		return apperror.New(http.StatusServiceUnavailable, "busy", "another change holds the lock; retry")
	default:
		return err
	}
}

// IsUnavailable reports whether err means that PostgreSQL is down, restarting, read-only or out of resources, or ended the session.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := postgresError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) || pgerrcode.IsInsufficientResources(code) ||
			code == pgerrcode.IdleInTransactionSessionTimeout || code == pgerrcode.ReadOnlySQLTransaction
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF) || pgconn.SafeToRetry(err)
}
