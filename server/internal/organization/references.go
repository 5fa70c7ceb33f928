package organization

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/samber/lo"

	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

const (
	codeRecordInUse  = "record_in_use"
	codePtoUnitFixed = "pto_unit_fixed"
)

// RequireUsableUnits fails with 404 for a unit that is not the organization's, and with 409 for an archived one.
func RequireUsableUnits(tx *database.Tx, unitIDs ...uuid.UUID) error {
	units, err := database.GetByIDs[model.Unit](tx, unitIDs)
	if unit, found := lo.Find(units, func(unit model.Unit) bool { return unit.Archived }); found {
		return NewArchivedError(unit.ID, unit.Name)
	}
	return err
}

// RequireUsablePositions is RequireUsableUnits for positions.
func RequireUsablePositions(tx *database.Tx, positionIDs ...uuid.UUID) error {
	positions, err := database.GetByIDs[model.Position](tx, positionIDs)
	if position, found := lo.Find(positions, func(position model.Position) bool { return position.Archived }); found {
		return NewArchivedError(position.ID, position.Name)
	}
	return err
}

// NewArchivedError returns the 409 for a new reference to an archived record.
func NewArchivedError(id uuid.UUID, name string) error {
	return apperror.Conflict("record_archived", "record id=%s is archived", id).WithParams(apperror.Params{"name": name})
}

type arrayReference struct{ table, column string }

// requireUnreferenced fails with a 409 of errorCode when a record refers to entry.
func (c catalog[Row]) requireUnreferenced(tx *database.Tx, entry catalogEntry, errorCode string) error {
	refusal := apperror.Conflict(errorCode, "records refer to %s id=%s", c.recordType, entry.id).WithParams(apperror.Params{"name": entry.name})
	for _, reference := range c.arrayReferences {
		rowCount, err := database.Count(tx.Query().Table(reference.table).Where("? = ANY("+reference.column+")", entry.id))
		if err != nil {
			return err
		}
		if rowCount > 0 {
			return refusal
		}
	}

	// A delete that is rolled back checks every foreign key, so this package needs no list of other features' tables.
	const savepoint = "reference_check"
	if err := tx.DB.SavePoint(savepoint).Error; err != nil {
		return fmt.Errorf("create savepoint %s: %w", savepoint, err)
	}
	deleteErr := database.Delete[Row](tx.Query().Where("id = ?", entry.id))
	if err := tx.DB.RollbackTo(savepoint).Error; err != nil {
		return fmt.Errorf("roll back to savepoint %s: %w", savepoint, err)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](deleteErr); ok && postgresError.Code == pgerrcode.ForeignKeyViolation {
		return refusal
	}
	return deleteErr
}
