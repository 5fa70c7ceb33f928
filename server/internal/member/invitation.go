package member

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
	"turnout/server/internal/notification"
	"turnout/server/internal/schedule"
)

const (
	// minInvitationInterval keeps a repeated request from mailing a member twice.
	minInvitationInterval = 10 * time.Minute
	invitationRetryDelay  = 5 * time.Minute
	// invitationLifetime is how long delivery is retried.
	invitationLifetime = 72 * time.Hour
)

// InviteMember queues an invitation mail for an active member.
func (s *Service) InviteMember(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	return s.writeMember(ctx, actor, id, func(tx *database.Tx, member model.Member) error {
		if !member.Active {
			return schedule.NewConflictError(api.Conflict{Code: api.ConflictCodeMemberInactive, MemberID: id, MemberName: member.DisplayName})
		}
		recent, err := database.FindFirst[model.Invitation](tx.Query().Where("member_id = ? AND queued_at > ?", id, tx.Now.Add(-minInvitationInterval)))
		if err != nil || recent != nil {
			return err
		}
		if err := QueueInvitations(tx, []uuid.UUID{id}); err != nil {
			return err
		}
		return audit.Record(tx, buildAuditEntry(member, "invited"))
	})
}

// QueueInvitations adds a mail with the organization code to the outbox for each of the organization's memberIDs.
func QueueInvitations(tx *database.Tx, memberIDs []uuid.UUID) error {
	if len(memberIDs) == 0 {
		return nil
	}
	// A new member has not chosen a language yet, so the mail is in the inviter's.
	languages, err := notification.LoadLanguages(tx, model.CollectIDs(tx.ActorID))
	if err != nil {
		return err
	}
	language := lo.ValueOr(languages, lo.FromPtr(tx.ActorID), api.LanguageEn)
	invitations := lo.Map(lo.Uniq(memberIDs), func(memberID uuid.UUID, _ int) model.Invitation {
		return model.Invitation{MemberID: memberID, OrganizationID: tx.Organization.ID, Language: language, QueuedAt: tx.Now, NextAttemptAt: &tx.Now}
	})
	replaceOlder := clause.OnConflict{
		Columns:   []clause.Column{{Name: "member_id"}},
		UpdateAll: true,
		Where:     clause.Where{Exprs: []clause.Expression{clause.Lte{Column: "invitations.queued_at", Value: tx.Now.Add(-minInvitationInterval)}}},
	}
	if err := tx.DB.Clauses(replaceOlder).Create(&invitations).Error; err != nil {
		return fmt.Errorf("queue %d invitations: %w", len(invitations), err)
	}
	return nil
}

// SendInvitations drains the outbox; several servers can do so at once. It stops at the first mail that fails,
// which is due again after invitationRetryDelay. A mail whose recipient is rejected is dropped.
func (s *Service) SendInvitations(ctx context.Context) error {
	for {
		invitation, err := s.claimInvitation(ctx)
		if err != nil || invitation == nil {
			return err
		}
		if err := s.sendInvitation(ctx, *invitation); err != nil && !errors.Is(err, mail.ErrRecipientRejected) {
			return fmt.Errorf("send invitation to member id=%s: %w", invitation.MemberID, err)
		}
		// The condition on queued_at excludes an invitation that was queued again during the send.
		sentRow := s.store.DB.WithContext(ctx).Model(invitation).Where("queued_at = ?", invitation.QueuedAt)
		if err := sentRow.Update("next_attempt_at", nil).Error; err != nil {
			return fmt.Errorf("mark invitation of member id=%s as sent: %w", invitation.MemberID, err)
		}
	}
}

// CountUnsentInvitations returns the size of the outbox, over all organizations.
func (s *Service) CountUnsentInvitations(ctx context.Context) (int, error) {
	return database.Count(queryUnsentInvitations(s.store.DB.WithContext(ctx), s.store.Now()))
}

func queryUnsentInvitations(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&model.Invitation{}).Where("next_attempt_at IS NOT NULL AND queued_at > ?", now.Add(-invitationLifetime))
}

// claimInvitation postpones and returns one invitation that is due, or returns nil.
func (s *Service) claimInvitation(ctx context.Context) (*model.Invitation, error) {
	db, now := s.store.DB.WithContext(ctx), s.store.Now()
	dueMemberID := queryUnsentInvitations(db, now).Select("member_id").Where("next_attempt_at <= ?", now).Order("next_attempt_at").Limit(1).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked})

	var invitation model.Invitation
	result := db.Model(&invitation).Clauses(clause.Returning{}).Where("member_id = (?)", dueMemberID).Update("next_attempt_at", now.Add(invitationRetryDelay))
	if result.Error != nil {
		return nil, fmt.Errorf("claim invitation: %w", result.Error)
	}
	return lo.Ternary(result.RowsAffected > 0, &invitation, nil), nil
}

func (s *Service) sendInvitation(ctx context.Context, invitation model.Invitation) error {
	member, err := database.FindFirst[model.MemberWithOrganization](
		s.store.DB.WithContext(ctx).InnerJoins("Organization").Where("members.id = ? AND members.active", invitation.MemberID))
	if err != nil || member == nil {
		return err
	}
	message, err := mail.BuildMessage(mail.Content{
		To:               member.Email,
		Language:         invitation.Language,
		Kind:             "invitation",
		OrganizationName: member.Organization.Name,
		Code:             member.Organization.Code,
	})
	if err != nil {
		return err
	}
	return s.mailer.Send(ctx, message)
}
