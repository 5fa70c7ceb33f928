package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
)

const (
	maxAttemptCount       = 5
	redirectTokenLifetime = 60 * time.Second
)

var (
	errCodeExpired   = apperror.Invalid("code_expired", "challengeId is unknown, expired or already verified")
	errSignInExpired = apperror.Invalid("sign_in_expired", "token is unknown, expired or used, or codeVerifier does not match")
)

// VerifySignInCode consumes a correct code, creates the organization if the challenge asks for one,
// and returns the redirect with its single-use token.
func (s *Service) VerifySignInCode(ctx context.Context, input api.SignInVerification) (api.SignInRedirect, error) {
	// The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
	increment := map[string]any{"attempt_count": gorm.Expr("attempt_count + 1")}
	challenge, err := updateChallenge(s.queryPendingChallenge(ctx, input.ChallengeID), increment, errCodeExpired)
	if err != nil {
		return api.SignInRedirect{}, err
	}
	if err := validateAttempt(challenge, input.Code); err != nil {
		return api.SignInRedirect{}, err
	}

	token := rand.Text()
	verification := map[string]any{"verified_at": s.store.Now(), "token_hash": computeDigest(token)}
	if _, err := updateChallenge(s.queryPendingChallenge(ctx, challenge.ID), verification, errCodeExpired); err != nil {
		return api.SignInRedirect{}, err
	}
	if challenge.CreatesOrganization {
		if _, err := s.CreateOrganization(ctx, challenge.OrganizationCode, challenge.Email); err != nil {
			return api.SignInRedirect{}, err
		}
	}
	return buildRedirect(challenge, token)
}

func (s *Service) queryPendingChallenge(ctx context.Context, id uuid.UUID) *gorm.DB {
	return s.store.DB.WithContext(ctx).Where("id = ? AND verified_at IS NULL AND created_at > ?", id, s.store.Now().Add(-codeLifetime))
}

func validateAttempt(challenge model.SignInChallenge, code string) error {
	if challenge.AttemptCount > maxAttemptCount {
		return apperror.New(http.StatusTooManyRequests, "too_many_attempts", "limit of %d attempts is reached", maxAttemptCount)
	}
	if bcrypt.CompareHashAndPassword(challenge.CodeHash, []byte(code)) != nil {
		return apperror.Invalid("incorrect_code", "code does not match on attempt %d of %d", challenge.AttemptCount, maxAttemptCount)
	}
	return nil
}

func buildRedirect(challenge model.SignInChallenge, token string) (api.SignInRedirect, error) {
	redirectURL, err := url.Parse(challenge.RedirectURI)
	if err != nil {
		return api.SignInRedirect{}, fmt.Errorf("parse entry of REDIRECT_URIS: %w", err)
	}
	redirectURL.RawQuery = lo.Assign(redirectURL.Query(), url.Values{"token": {token}, "state": {challenge.State}}).Encode()
	return api.SignInRedirect{RedirectURL: redirectURL.String()}, nil
}

// ExchangeToken consumes the token of a redirect and starts its session. A wrong verifier consumes nothing,
// so another app that intercepts the redirect can neither use the token nor invalidate it.
func (s *Service) ExchangeToken(ctx context.Context, input api.TokenExchange) (api.SessionToken, error) {
	query := s.store.DB.WithContext(ctx).Where("token_hash = ? AND pkce_challenge = ? AND verified_at > ?",
		computeDigest(input.Token), computeDigest(input.CodeVerifier), s.store.Now().Add(-redirectTokenLifetime))
	challenge, err := updateChallenge(query, map[string]any{"token_hash": nil}, errSignInExpired)
	if err != nil {
		return api.SessionToken{}, err
	}
	return s.CreateSession(ctx, challenge.OrganizationCode, challenge.Email)
}

// updateChallenge atomically updates and returns the challenge that query matches, or fails with noMatchErr.
func updateChallenge(query *gorm.DB, values map[string]any, noMatchErr error) (model.SignInChallenge, error) {
	var challenge model.SignInChallenge
	result := query.Model(&challenge).Clauses(clause.Returning{}).Updates(values)
	if result.Error != nil {
		return challenge, fmt.Errorf("update sign-in challenge: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return challenge, noMatchErr
	}
	return challenge, nil
}

// computeDigest is the S256 transformation of RFC 7636.
func computeDigest(secret string) string {
	digest := sha256.Sum256([]byte(secret))
	return base64.RawURLEncoding.EncodeToString(digest[:])
}
