package organization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var unitCatalog = catalog[model.Unit]{
	recordType: api.RecordTypeUnit,
	toEntry: func(unit model.Unit) catalogEntry {
		return catalogEntry{id: unit.ID, name: unit.Name, archived: unit.Archived, details: audit.Values{"geofence": unit.Geofence}}
	},
	arrayReferences: []arrayReference{{"members", "unit_ids"}, {"events", "unit_ids"}, {"messages", "audience_unit_ids"}},
}

func buildUnit(tx *database.Tx, input api.UnitInput) model.Unit {
	return model.Unit{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		Name:           NormalizeName(input.Name),
		Geofence:       input.Geofence,
	}
}

// EnsureUnits adds the units whose names are new, ignoring case, and returns the id for each of inputs.
// The transaction must hold the organization lock.
func EnsureUnits(tx *database.Tx, inputs []api.UnitInput) ([]uuid.UUID, error) {
	return unitCatalog.insertMissingRows(tx, lo.Map(inputs, func(input api.UnitInput, _ int) model.Unit { return buildUnit(tx, input) }))
}

// CreateUnit adds a unit.
func (s *Service) CreateUnit(ctx context.Context, actor authorization.Actor, input api.UnitInput) (api.Unit, error) {
	unit, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Unit, error) {
		return unitCatalog.createRow(tx, buildUnit(tx, input))
	})
	return toAPIUnit(unit), err
}

// UpdateUnit changes the fields that patch names.
func (s *Service) UpdateUnit(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.UnitPatch) (api.Unit, error) {
	unit, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Unit, error) {
		return unitCatalog.updateRow(tx, id, func(unit *model.Unit) {
			unit.Name = NormalizeName(lo.FromPtrOr(patch.Name, unit.Name))
			api.PatchNullableField(&unit.Geofence, patch.Geofence)
			api.PatchField(&unit.Archived, patch.Archived)
		})
	})
	return toAPIUnit(unit), err
}

// DeleteUnit deletes a unit that no record refers to. The last one stays, because no units means "not set up".
func (s *Service) DeleteUnit(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	_, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Unit, error) {
		unit, err := unitCatalog.deleteRow(tx, id)
		if err != nil {
			return unit, err
		}
		if remainingCount, err := database.Count(tx.Query().Model(&model.Unit{})); err != nil || remainingCount > 0 {
			return unit, err
		}
		return unit, apperror.Conflict("last_unit", "unit id=%s is the only unit", id)
	})
	return err
}
