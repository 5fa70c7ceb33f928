package notification

import (
	"context"
	"fmt"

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
	_, err := database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (struct{}, error) {
		return struct{}{}, replacePushToken(tx, model.PushToken{
			Token:          input.Token,
			Platform:       input.Platform,
			OrganizationID: actor.OrganizationID,
			MemberID:       actor.ID,
			SessionID:      actor.SessionID,
		})
	})
	return err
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
	if err := tx.Query().Where("session_id = ? AND token <> ?", session.ID, token.Token).Delete(&model.PushToken{}).Error; err != nil {
		return fmt.Errorf("delete previous push token of member id=%s: %w", token.MemberID, err)
	}
	if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(&token).Error; err != nil {
		return fmt.Errorf("save push token of member id=%s: %w", token.MemberID, err)
	}
	return nil
}

// UnregisterPushToken removes token if it is one of the actor's.
func (s *Service) UnregisterPushToken(ctx context.Context, actor authorization.Actor, token string) error {
	_, err := database.Write(ctx, s.store, actor.Scope(), func(tx *database.Tx) (struct{}, error) {
		return struct{}{}, tx.Query().Where("member_id = ? AND token = ?", actor.ID, token).Delete(&model.PushToken{}).Error
	})
	return err
}

func loadPushTokens(tx *database.Tx, memberIDs ...uuid.UUID) ([]model.PushToken, error) {
	return database.FindAll[model.PushToken](tx.Query().Where("member_id = ANY(?)", model.IDList(memberIDs)).Order("token"))
}
