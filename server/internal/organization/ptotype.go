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

// CreatePtoType adds a PTO type.
func (s *Service) CreatePtoType(ctx context.Context, actor authorization.Actor, input api.PtoTypeInput) (api.PtoType, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PtoType{}, err
	}
	ptoType, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.PtoType, error) {
		if existing, err := database.FindByID[model.PtoType](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		ptoType := model.PtoType{
			ID:             lo.FromPtrOr(input.ID, model.NewID()),
			OrganizationID: tx.Organization.ID,
			Name:           input.Name,
			Unit:           input.Unit,
		}
		if err := database.Insert(tx, ptoType); err != nil {
			return model.PtoType{}, err
		}
		tx.PublishToOrganization(api.LiveTopicOrganization)
		return ptoType, audit.Record(tx, audit.Entry{RecordType: api.RecordTypePtoType, RecordID: ptoType.ID, Verb: "created", NewValues: audit.Values{"name": ptoType.Name}})
	})
	return toAPIPtoType(ptoType), err
}
