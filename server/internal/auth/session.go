package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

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
	db := s.store.DB.WithContext(ctx)
	session, err := database.FindFirst[model.Session](db.Where("id = ?", sessionID))
	if err != nil {
		return authorization.Actor{}, err
	}
	if session == nil {
		return authorization.Actor{}, apperror.Unauthenticated("session is revoked")
	}
	row, err := database.FindFirst[memberWithOrganization](db.Table("members").Joins("Organization").
		Where("members.organization_id = ? AND members.email = ? AND members.active", session.OrganizationID, session.Email))
	if err != nil {
		return authorization.Actor{}, err
	}
	if row == nil {
		return authorization.Actor{}, apperror.Forbidden(CodeNotEnrolled, "the session's address has no active member")
	}
	return authorization.Actor{Member: row.Member, Organization: row.Organization, SessionID: sessionID}, nil
}

type memberWithOrganization struct {
	model.Member
	Organization model.Organization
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
