package organization

import (
	"context"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// CreateUnit adds a unit.
func (s *Service) CreateUnit(ctx context.Context, actor authorization.Actor, input api.UnitInput) (api.Unit, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Unit{}, err
	}
	unit, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Unit, error) {
		if existing, err := database.FindByID[model.Unit](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		unit := model.Unit{
			ID:             lo.FromPtrOr(input.ID, model.NewID()),
			OrganizationID: tx.Organization.ID,
			Name:           input.Name,
			Geofence:       input.Geofence,
		}
		if err := database.Insert(tx, unit); err != nil {
			return model.Unit{}, err
		}
		tx.PublishToOrganization(api.LiveTopicOrganization)
		return unit, audit.Record(tx, audit.Entry{RecordType: api.RecordTypeUnit, RecordID: unit.ID, Verb: "created", NewValues: audit.Values{"name": unit.Name}})
	})
	return toAPIUnit(unit), err
}
