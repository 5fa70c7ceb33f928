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

var ptoTypeCatalog = catalog[model.PtoType]{
	recordType: api.RecordTypePtoType,
	toEntry: func(ptoType model.PtoType) catalogEntry {
		return catalogEntry{id: ptoType.ID, name: ptoType.Name, archived: ptoType.Archived, details: audit.Values{"unit": ptoType.Unit}}
	},
}

func buildPtoType(tx *database.Tx, input api.PtoTypeInput) model.PtoType {
	return model.PtoType{
		ID:             lo.FromPtrOr(input.ID, model.NewID()),
		OrganizationID: tx.Organization.ID,
		Name:           NormalizeName(input.Name),
		Unit:           input.Unit,
	}
}

// EnsurePtoTypes is EnsureUnits for PTO types.
func EnsurePtoTypes(tx *database.Tx, inputs []api.PtoTypeInput) ([]uuid.UUID, error) {
	return ptoTypeCatalog.insertMissingRows(tx, lo.Map(inputs, func(input api.PtoTypeInput, _ int) model.PtoType { return buildPtoType(tx, input) }))
}

// CreatePtoType adds a PTO type.
func (s *Service) CreatePtoType(ctx context.Context, actor authorization.Actor, input api.PtoTypeInput) (api.PtoType, error) {
	ptoType, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.PtoType, error) {
		return ptoTypeCatalog.createRow(tx, buildPtoType(tx, input))
	})
	return toAPIPtoType(ptoType), err
}

// UpdatePtoType changes the fields that patch names.
func (s *Service) UpdatePtoType(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.PtoTypePatch) (api.PtoType, error) {
	ptoType, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.PtoType, error) {
		if err := validatePtoUnitChange(tx, id, patch.Unit); err != nil {
			return model.PtoType{}, err
		}
		return ptoTypeCatalog.updateRow(tx, id, func(ptoType *model.PtoType) {
			ptoType.Name = NormalizeName(lo.FromPtrOr(patch.Name, ptoType.Name))
			api.PatchField(&ptoType.Unit, patch.Unit)
			api.PatchField(&ptoType.Archived, patch.Archived)
		})
	})
	return toAPIPtoType(ptoType), err
}

// validatePtoUnitChange refuses another unit for a PTO type in use, because it would turn stored hours into days.
func validatePtoUnitChange(tx *database.Tx, id uuid.UUID, unit *api.PtoUnit) error {
	stored, err := database.GetByID[model.PtoType](tx, id)
	if err != nil || unit == nil || *unit == stored.Unit {
		return err
	}
	return ptoTypeCatalog.requireUnreferenced(tx, ptoTypeCatalog.toEntry(stored), codePtoUnitFixed)
}

// DeletePtoType deletes a PTO type that no record refers to.
func (s *Service) DeletePtoType(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	_, err := writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (model.PtoType, error) { return ptoTypeCatalog.deleteRow(tx, id) })
	return err
}
