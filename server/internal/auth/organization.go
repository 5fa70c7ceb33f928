package auth

import (
	"context"
	"net/http"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
)

const (
	codeUnknownOrganization = "unknown_organization"
	maxInitialNameLength    = 64
)

var organizationCodePattern = regexp.MustCompile(`^[A-Z0-9-]{3,32}$`)

func normalizeOrganizationCode(code string) string { return strings.ToUpper(strings.TrimSpace(code)) }

// LookUpOrganization fails with 404 for an unknown code.
func (s *Service) LookUpOrganization(ctx context.Context, code string) (api.OrganizationLookup, error) {
	organization, err := s.getOrganizationByCode(ctx, code)
	return api.OrganizationLookup{OrganizationCode: organization.Code}, err
}

func (s *Service) getOrganizationByCode(ctx context.Context, code string) (model.Organization, error) {
	code = normalizeOrganizationCode(code)
	organization, err := database.FindFirst[model.Organization](s.store.DB.WithContext(ctx).Where("code = ?", code))
	if err != nil {
		return model.Organization{}, err
	}
	if organization == nil {
		return model.Organization{}, apperror.New(http.StatusNotFound, codeUnknownOrganization, "no organization has code %q", code)
	}
	return *organization, nil
}

// validateCreation checks that email may create an organization with a normalized code.
func (s *Service) validateCreation(ctx context.Context, code, email string) error {
	if !organizationCodePattern.MatchString(code) {
		return apperror.Invalid("invalid_organization_code", "organizationCode does not match %s", organizationCodePattern)
	}
	if !isAllowlisted(s.config.OrganizationCreatorAllowlist, email) {
		return apperror.Forbidden("creator_not_allowed", "email is not in ORGANIZATION_CREATOR_ALLOWLIST")
	}
	_, err := s.getOrganizationByCode(ctx, code)
	switch {
	case err == nil:
		return apperror.Conflict("organization_code_taken", "an organization has code %q", code)
	case apperror.HasCode(err, codeUnknownOrganization):
		return nil
	default:
		return err
	}
}

// isAllowlisted reports whether an entry of allowlist is "*", the normalized email, or its domain.
func isAllowlisted(allowlist []string, email string) bool {
	_, domain, _ := strings.Cut(email, "@")
	return slices.ContainsFunc(allowlist, func(entry string) bool {
		return slices.Contains([]string{"*", email, domain, "@" + domain}, strings.ToLower(strings.TrimSpace(entry)))
	})
}

// CreateOrganization creates an organization whose only member is an admin with an address that the caller has verified.
func (s *Service) CreateOrganization(ctx context.Context, code, adminEmail string) (model.Organization, error) {
	adminEmail, err := mail.NormalizeAddress(adminEmail)
	if err != nil {
		return model.Organization{}, err
	}
	organization := model.NewOrganization(normalizeOrganizationCode(code), s.store.Now())
	localPart, _, _ := strings.Cut(adminEmail, "@")
	admin := model.Member{
		ID:             model.NewID(),
		OrganizationID: organization.ID,
		Email:          adminEmail,
		DisplayName:    lo.Substring(localPart, 0, maxInitialNameLength),
		Role:           api.RoleAdmin,
		Active:         true,
	}
	scope := database.Scope{Organization: organization, ActorID: &admin.ID}
	return database.Write(ctx, s.store, scope, func(tx *database.Tx) (model.Organization, error) {
		if err := database.Insert(tx, organization); err != nil {
			return organization, err
		}
		if err := database.Insert(tx, admin); err != nil {
			return organization, err
		}
		return organization, audit.Record(tx, audit.Entry{
			RecordType: api.RecordTypeOrganization,
			RecordID:   organization.ID,
			Verb:       "created",
			MemberIDs:  model.IDList{admin.ID},
			NewValues:  audit.Values{"code": organization.Code},
		})
	})
}
