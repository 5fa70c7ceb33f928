package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// RegisterPushToken makes input the one push token of the actor's session. Whoever had the token before loses it.
func (s *Service) RegisterPushToken(ctx context.Context, actor authorization.Actor, input api.PushTokenInput) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		return replacePushToken(tx, model.PushToken{
			Token:          input.Token,
			Platform:       input.Platform,
			OrganizationID: actor.OrganizationID,
			MemberID:       actor.ID,
			SessionID:      actor.SessionID,
		})
	})
}

func replacePushToken(tx *database.Tx, token model.PushToken) error {
	// The lock orders this write with a sign-out and with other registrations of the session.
	session, err := database.FindFirst[model.Session](
		tx.Query().Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Where("id = ?", token.SessionID))
	if err != nil {
		return err
	}
	if session == nil {
		return apperror.Unauthenticated("session is revoked")
	}
	if err := database.Delete[model.PushToken](tx.Query().Where("session_id = ? AND token <> ?", session.ID, token.Token)); err != nil {
		return err
	}
	return database.Upsert(tx, token)
}

// UnregisterPushToken removes token if it is one of the actor's.
func (s *Service) UnregisterPushToken(ctx context.Context, actor authorization.Actor, token string) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		return database.Delete[model.PushToken](tx.Query().Where("member_id = ? AND token = ?", actor.ID, token))
	})
}

func loadPushTokens(tx *database.Tx, memberIDs ...uuid.UUID) ([]model.PushToken, error) {
	return database.FindAll[model.PushToken](tx.Query().Where("member_id = ANY(?)", model.IDList(memberIDs)).Order("token"))
}
