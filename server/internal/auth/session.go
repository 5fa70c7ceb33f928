package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

// CodeNotEnrolled is the error code for a valid session whose address is not an active member's.
const CodeNotEnrolled = "not_enrolled"

const actorSQL = `SELECT members.*, organizations.* FROM sessions JOIN members USING (organization_id, email)
	JOIN organizations ON organizations.id = organization_id WHERE sessions.id = ? AND active`

// actorRow is a row of actorSQL. GORM assigns columns of the same name to the embedded structs in their order.
type actorRow struct {
	Member       model.Member       `gorm:"embedded"`
	Organization model.Organization `gorm:"embedded"`
}

// CreateSession starts a session for an address that the caller has verified.
func (s *Service) CreateSession(ctx context.Context, organizationCode, email string) (api.SessionToken, error) {
	organization, err := s.getOrganizationByCode(ctx, organizationCode)
	if err != nil {
		return api.SessionToken{}, err
	}
	email, err = mail.NormalizeAddress(email)
	if err != nil {
		return api.SessionToken{}, err
	}
	return database.Write(ctx, s.store, database.Scope{Organization: organization}, func(tx *database.Tx) (api.SessionToken, error) {
		session := model.Session{ID: uuid.New(), OrganizationID: organization.ID, Email: email, ExpiresAt: tx.Now.Add(sessionLifetime)}
		claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
		token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.config.JWTSecret))
		if err != nil {
			return api.SessionToken{}, fmt.Errorf("sign session token: %w", err)
		}
		return api.SessionToken{Token: token, OrganizationCode: organization.Code, ExpiresAt: session.ExpiresAt}, database.Insert(tx, session)
	})
}

// Authenticate returns the actor of a session token. It fails with 401 for an invalid or revoked token,
// and with 403 CodeNotEnrolled when the session's address is not an active member's.
func (s *Service) Authenticate(ctx context.Context, token string) (authorization.Actor, error) {
	sessionID, err := s.parseSessionToken(token)
	if err != nil {
		return authorization.Actor{}, apperror.Unauthenticated("bearer token is missing, invalid or expired")
	}
	row, err := database.FindFirst[actorRow](s.store.DB.WithContext(ctx).Raw(actorSQL, sessionID))
	if err != nil {
		return authorization.Actor{}, err
	}
	if row == nil {
		return authorization.Actor{}, s.getMissingMemberError(ctx, sessionID)
	}
	return authorization.Actor{Member: row.Member, Organization: row.Organization, SessionID: sessionID}, nil
}

// getMissingMemberError distinguishes a revoked session from one whose address has no active member.
func (s *Service) getMissingMemberError(ctx context.Context, sessionID uuid.UUID) error {
	session, err := database.FindFirst[model.Session](s.store.DB.WithContext(ctx).Where("id = ?", sessionID))
	if err != nil {
		return err
	}
	if session == nil {
		return apperror.Unauthenticated("session is revoked")
	}
	return apperror.Forbidden(CodeNotEnrolled, "the session's address has no active member")
}

func (s *Service) parseSessionToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return []byte(s.config.JWTSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.store.Now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// SignOut revokes the session of the actor's request.
func (s *Service) SignOut(ctx context.Context, actor authorization.Actor) error {
	return database.Exec(ctx, s.store, actor.Scope(), func(tx *database.Tx) error {
		tx.PublishToMembers(api.LiveTopicSession, actor.ID)
		return database.Delete[model.Session](tx.Query().Where("id = ?", actor.SessionID))
	})
}

// RevokeSessions revokes every session of members.
func RevokeSessions(tx *database.Tx, members ...model.Member) error {
	if len(members) == 0 {
		return nil
	}
	tx.PublishToMembers(api.LiveTopicSession, model.ListMemberIDs(members)...)
	emails := lo.Map(members, func(member model.Member, _ int) string { return member.Email })
	return database.Delete[model.Session](tx.Query().Where("email = ANY(?)", pq.StringArray(emails)))
}

// DeleteExpiredRecords deletes expired sessions, and the challenges that no rate limit counts any longer.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	db, now := s.store.DB.WithContext(ctx), s.store.Now()
	if err := database.Delete[model.SignInChallenge](db.Where("created_at <= ?", now.Add(-rateLimitWindow))); err != nil {
		return err
	}
	return database.Delete[model.Session](db.Where("expires_at <= ?", now))
}
