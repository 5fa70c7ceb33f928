package member

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// CreateMember enrolls a person.
func (s *Service) CreateMember(ctx context.Context, actor authorization.Actor, input api.MemberInput) (api.Member, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Member{}, err
	}
	email, err := mail.NormalizeAddress(input.Email)
	if err != nil {
		return api.Member{}, err
	}
	member, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Member, error) {
		if existing, err := database.FindByID[model.Member](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		member := model.Member{
			ID:             lo.FromPtrOr(input.ID, model.NewID()),
			OrganizationID: tx.Organization.ID,
			Email:          email,
			DisplayName:    strings.TrimSpace(input.DisplayName),
			Role:           lo.FromPtrOr(input.Role, api.RoleWorker),
			UnitIDs:        lo.Uniq(lo.FromPtr(input.UnitIDs)),
			PositionIDs:    lo.Uniq(lo.FromPtr(input.PositionIDs)),
			Active:         lo.FromPtrOr(input.Active, true),
			Phone:          input.Phone,
			EmployeeNumber: input.EmployeeNumber,
			HireDate:       input.HireDate,
		}
		return member, insertMember(tx, member)
	})
	return toAPIMember(actor, member), err
}

func insertMember(tx *database.Tx, member model.Member) error {
	if err := organization.RequireUsableUnits(tx, member.UnitIDs...); err != nil {
		return err
	}
	if err := organization.RequireUsablePositions(tx, member.PositionIDs...); err != nil {
		return err
	}
	if err := database.Insert(tx, member); err != nil {
		return err
	}
	tx.PublishToOrganization(api.LiveTopicMembers)
	return audit.Record(tx, audit.Entry{
		RecordType: api.RecordTypeMember,
		RecordID:   member.ID,
		Verb:       "created",
		MemberIDs:  []uuid.UUID{member.ID},
		NewValues:  toAuditValues(member),
	})
}
