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

// CreatePosition adds a position.
func (s *Service) CreatePosition(ctx context.Context, actor authorization.Actor, input api.PositionInput) (api.Position, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Position{}, err
	}
	position, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Position, error) {
		if existing, err := database.FindByID[model.Position](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		position := model.Position{
			ID:                 lo.FromPtrOr(input.ID, model.NewID()),
			OrganizationID:     tx.Organization.ID,
			Name:               input.Name,
			MinRestHours:       input.MinRestHours,
			MaxContinuousHours: input.MaxContinuousHours,
		}
		if err := database.Insert(tx, position); err != nil {
			return model.Position{}, err
		}
		tx.PublishToOrganization(api.LiveTopicOrganization)
		return position, audit.Record(tx, audit.Entry{RecordType: api.RecordTypePosition, RecordID: position.ID, Verb: "created", NewValues: audit.Values{"name": position.Name}})
	})
	return toAPIPosition(position), err
}
