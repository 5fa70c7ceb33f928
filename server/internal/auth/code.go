package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
)

const codeLifetime = 10 * time.Minute

// RequestSignInCode mails a code. It never reads the members, so its answer cannot reveal who is one.
func (s *Service) RequestSignInCode(ctx context.Context, clientIP string, input api.SignInCodeInput) (api.SignInChallenge, error) {
	if err := s.validateRedirectURI(input.RedirectURI); err != nil {
		return api.SignInChallenge{}, err
	}
	email, err := mail.NormalizeAddress(input.Email)
	if err != nil {
		return api.SignInChallenge{}, err
	}
	challenge := model.SignInChallenge{
		ID:                  uuid.New(),
		OrganizationCode:    normalizeOrganizationCode(input.OrganizationCode),
		CreatesOrganization: lo.FromPtr(input.CreateOrganization),
		Email:               email,
		ClientNetwork:       getClientNetwork(clientIP),
		PKCEChallenge:       input.CodeChallenge,
		State:               input.State,
		RedirectURI:         input.RedirectURI,
		CreatedAt:           s.store.Now(),
	}
	content, err := s.prepareMailContent(ctx, challenge, lo.FromPtrOr(input.Language, api.LanguageEn))
	if err != nil {
		return api.SignInChallenge{}, err
	}
	if err := s.insertChallengeWithinLimits(ctx, challenge); err != nil {
		return api.SignInChallenge{}, err
	}

	// A client that disconnects during the send must not get its mail left out of the limits.
	err = s.deliverCode(context.WithoutCancel(ctx), challenge, content)
	return api.SignInChallenge{ChallengeID: challenge.ID, ExpiresAt: challenge.CreatedAt.Add(codeLifetime)}, err
}

func (s *Service) validateRedirectURI(redirectURI string) error {
	if !slices.Contains(s.config.RedirectURIs, redirectURI) {
		return apperror.Invalid("invalid_redirect_uri", "redirectUri is not in REDIRECT_URIS")
	}
	return nil
}

// prepareMailContent validates the challenge's organization and returns its mail, with a new code.
func (s *Service) prepareMailContent(ctx context.Context, challenge model.SignInChallenge, language api.Language) (mail.Content, error) {
	content := mail.Content{To: challenge.Email, Language: language, Code: generateCode()}
	if challenge.CreatesOrganization {
		content.Kind, content.OrganizationName = "create_organization", challenge.OrganizationCode
		return content, s.validateCreation(ctx, challenge.OrganizationCode, challenge.Email)
	}
	organization, err := s.getOrganizationByCode(ctx, challenge.OrganizationCode)
	content.Kind, content.OrganizationName = "sign_in", organization.Name
	return content, err
}

func generateCode() string {
	return fmt.Sprintf("%08d", lo.Must(rand.Int(rand.Reader, big.NewInt(100_000_000))))
}

// deliverCode runs after the limit check and outside any transaction, because bcrypt and SMTP are both slow.
func (s *Service) deliverCode(ctx context.Context, challenge model.SignInChallenge, content mail.Content) error {
	message, err := mail.BuildMessage(content)
	if err != nil {
		return err
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(content.Code), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash sign-in code: %w", err)
	}
	db := s.store.DB.WithContext(ctx)
	if err := db.Model(&challenge).Update("code_hash", codeHash).Error; err != nil {
		return fmt.Errorf("store sign-in code hash: %w", err)
	}

	switch err := s.mailer.Send(ctx, message); {
	case err == nil:
		return nil
	case errors.Is(err, mail.ErrRecipientRejected):
		return apperror.Invalid("email_rejected", "the SMTP server rejected email")
	default:
		// The challenge is deleted so that an SMTP outage uses up none of the address's codes.
		refusal := apperror.New(http.StatusServiceUnavailable, "mail_unavailable", "the SMTP server is unavailable")
		return errors.Join(refusal, err, database.Delete[model.SignInChallenge](db.Where("id = ?", challenge.ID)))
	}
}
