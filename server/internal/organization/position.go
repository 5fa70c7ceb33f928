package organization

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

var positionCatalog = catalog[model.Position]{
	recordType: api.RecordTypePosition,
	toEntry: func(position model.Position) catalogEntry {
		limits := audit.Values{"minRestHours": position.MinRestHours, "maxContinuousHours": position.MaxContinuousHours}
		return catalogEntry{id: position.ID, name: position.Name, archived: position.Archived, details: limits}
	},
	arrayReferences: []arrayReference{{"members", "position_ids"}},
}

func buildPosition(tx *database.Tx, input api.PositionInput) model.Position {
	return model.Position{
		ID:                 lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID:     tx.Organization.ID,
		Name:               NormalizeName(input.Name),
		MinRestHours:       input.MinRestHours,
		MaxContinuousHours: input.MaxContinuousHours,
	}
}

// EnsurePositions is EnsureUnits for positions.
func EnsurePositions(tx *database.Tx, inputs []api.PositionInput) ([]uuid.UUID, error) {
	return positionCatalog.insertMissingRows(tx, lo.Map(inputs, func(input api.PositionInput, _ int) model.Position { return buildPosition(tx, input) }))
}

// CreatePosition adds a position.
func (s *Service) CreatePosition(ctx context.Context, actor authorization.Actor, input api.PositionInput) (api.Position, error) {
	position, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Position, error) {
		return positionCatalog.createRow(tx, buildPosition(tx, input))
	})
	return toAPIPosition(position), err
}

// UpdatePosition changes the fields that patch names.
func (s *Service) UpdatePosition(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.PositionPatch) (api.Position, error) {
	position, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Position, error) {
		return positionCatalog.updateRow(tx, id, func(position *model.Position) {
			position.Name = NormalizeName(lo.FromPtrOr(patch.Name, position.Name))
			api.PatchNullableField(&position.MinRestHours, patch.MinRestHours)
			api.PatchNullableField(&position.MaxContinuousHours, patch.MaxContinuousHours)
			api.PatchField(&position.Archived, patch.Archived)
		})
	})
	return toAPIPosition(position), err
}

// DeletePosition deletes a position that no record refers to.
func (s *Service) DeletePosition(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	_, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.Position, error) { return positionCatalog.deleteRow(tx, id) })
	return err
}
