package member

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

// CreateMember enrolls a person.
func (s *Service) CreateMember(ctx context.Context, actor authorization.Actor, input api.MemberInput) (api.Member, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.Member{}, err
	}
	member, err := database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (model.Member, error) {
		if existing, err := database.FindByID[model.Member](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		change := BuildCreation(tx.Organization.ID, input)
		if err := ApplyChanges(tx, []Change{change}); err != nil || !lo.FromPtr(input.SendInvitation) {
			return change.After, err
		}
		return change.After, QueueInvitations(tx, []uuid.UUID{change.After.ID})
	})
	return toAPIMember(actor, member), err
}

// UpdateMember changes the fields that patch names. Setting active to false deactivates the member.
func (s *Service) UpdateMember(ctx context.Context, actor authorization.Actor, id uuid.UUID, patch api.MemberPatch) (api.Member, error) {
	var change Change
	err := s.writeMember(ctx, actor, id, func(tx *database.Tx, member model.Member) error {
		change = BuildUpdate(member, patch)
		change.Reason = lo.FromPtr(patch.Reason)
		return ApplyChanges(tx, []Change{change})
	})
	return toAPIMember(actor, change.After), err
}

// SignOutMember revokes every token of a member, who can then sign in again.
func (s *Service) SignOutMember(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	return s.writeMember(ctx, actor, id, func(tx *database.Tx, member model.Member) error {
		if err := revokeTokens(tx, member); err != nil {
			return err
		}
		return audit.Record(tx, buildAuditEntry(member, "signed_out"))
	})
}

// writeMember runs an admin's operation on one stored member, under the organization lock.
func (s *Service) writeMember(ctx context.Context, actor authorization.Actor, id uuid.UUID, operation func(*database.Tx, model.Member) error) error {
	if err := authorization.RequireAdmin(actor); err != nil {
		return err
	}
	return database.ExecLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		member, err := database.GetByID[model.Member](tx, id)
		if err != nil {
			return err
		}
		return operation(tx, member)
	})
}
