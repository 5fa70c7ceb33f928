package auth

import (
	"context"
	"net/http"
	"strings"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
)

func normalizeOrganizationCode(code string) string { return strings.ToUpper(strings.TrimSpace(code)) }

// CreateOrganization creates an organization whose only member is an admin with an address that the caller has verified.
func (s *Service) CreateOrganization(ctx context.Context, code, adminEmail string) (model.Organization, error) {
	adminEmail, err := mail.NormalizeAddress(adminEmail)
	if err != nil {
		return model.Organization{}, err
	}
	organization := model.NewOrganization(normalizeOrganizationCode(code), s.store.Now())
	localPart, _, _ := strings.Cut(adminEmail, "@")
	admin := model.Member{ID: model.NewID(), OrganizationID: organization.ID, Email: adminEmail, DisplayName: localPart, Role: api.RoleAdmin, Active: true}
	return database.Write(ctx, s.store, database.Scope{Organization: organization}, func(tx *database.Tx) (model.Organization, error) {
		if err := database.Insert(tx, organization); err != nil {
			return model.Organization{}, err
		}
		return organization, database.Insert(tx, admin)
	})
}

func (s *Service) getOrganizationByCode(ctx context.Context, code string) (model.Organization, error) {
	code = normalizeOrganizationCode(code)
	organization, err := database.FindFirst[model.Organization](s.store.DB.WithContext(ctx).Where("code = ?", code))
	if err != nil {
		return model.Organization{}, err
	}
	if organization == nil {
		return model.Organization{}, apperror.New(http.StatusNotFound, "unknown_organization", "no organization has code %q", code)
	}
	return *organization, nil
}
