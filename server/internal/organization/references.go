package organization

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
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
