package organization

import (
	"context"
	"reflect"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// GetOrganization returns the actor's organization.
func (s *Service) GetOrganization(ctx context.Context, actor authorization.Actor) (api.Organization, error) {
	return loadOrganization(s.store.Read(ctx, actor.Scope()), actor.Organization)
}

// UpdateOrganization changes the settings that patch names.
func (s *Service) UpdateOrganization(ctx context.Context, actor authorization.Actor, patch api.OrganizationPatch) (api.Organization, error) {
	return writeAsAdmin(ctx, s.store, actor, func(tx *database.Tx) (api.Organization, error) {
		updated, err := updateSettings(tx, patch)
		if err != nil {
			return api.Organization{}, err
		}
		return loadOrganization(tx, updated)
	})
}

func updateSettings(tx *database.Tx, patch api.OrganizationPatch) (model.Organization, error) {
	updated := applyPatch(tx.Organization, patch)
	updated.Name = NormalizeName(updated.Name)
	if err := validateSettings(updated); err != nil || reflect.DeepEqual(updated, tx.Organization) {
		return updated, err
	}
	if err := database.Update(tx, &updated); err != nil {
		return updated, err
	}
	tx.PublishToOrganization(api.LiveTopicOrganization)
	return updated, audit.Record(tx, audit.Entry{
		RecordType: api.RecordTypeOrganization,
		RecordID:   updated.ID,
		Verb:       "updated",
		OldValues:  toAuditValues(tx.Organization),
		NewValues:  toAuditValues(updated),
	})
}

func validateSettings(organization model.Organization) error {
	if _, err := orgtime.LoadLocation(organization.TimeZone); err != nil {
		return apperror.Invalid("invalid_time_zone", "timeZone %q is not an IANA name", organization.TimeZone)
	}
	creditsFirstScheduled := organization.SwapCreditRule == api.CreditRuleFirstScheduled || organization.CoverCreditRule == api.CreditRuleFirstScheduled
	if creditsFirstScheduled && !organization.IsPublicAgency {
		return apperror.Conflict("credit_rule_not_allowed", "credit rule first_scheduled requires isPublicAgency")
	}
	return ValidateName(organization.Name)
}

func applyPatch(organization model.Organization, patch api.OrganizationPatch) model.Organization {
	api.PatchField(&organization.Name, patch.Name)
	api.PatchField(&organization.TimeZone, patch.TimeZone)
	api.PatchField(&organization.RequireLocationForClock, patch.RequireLocationForClock)
	api.PatchNullableField(&organization.Geofence, patch.Geofence)
	api.PatchField(&organization.ClockGraceMin, patch.ClockGraceMin)
	api.PatchField(&organization.PayPeriodStart, patch.PayPeriodStart)
	api.PatchField(&organization.PayPeriodDays, patch.PayPeriodDays)
	api.PatchField(&organization.IsPublicAgency, patch.IsPublicAgency)
	api.PatchField(&organization.SwapCreditRule, patch.SwapCreditRule)
	api.PatchField(&organization.CoverCreditRule, patch.CoverCreditRule)
	api.PatchField(&organization.RankingPolicy, patch.RankingPolicy)
	if patch.AllowedNotifyCategories != nil {
		organization.AllowedNotifyCategories = lo.UniqMap(*patch.AllowedNotifyCategories,
			func(category api.NotificationCategory, _ int) string { return string(category) })
	}
	return organization
}

func toAuditValues(organization model.Organization) audit.Values {
	return audit.Values{
		"name":                    organization.Name,
		"timeZone":                organization.TimeZone,
		"allowedNotifyCategories": organization.AllowedNotifyCategories,
		"requireLocationForClock": organization.RequireLocationForClock,
		"geofence":                organization.Geofence,
		"clockGraceMin":           organization.ClockGraceMin,
		"payPeriodStart":          organization.PayPeriodStart,
		"payPeriodDays":           organization.PayPeriodDays,
		"isPublicAgency":          organization.IsPublicAgency,
		"swapCreditRule":          organization.SwapCreditRule,
		"coverCreditRule":         organization.CoverCreditRule,
		"rankingPolicy":           organization.RankingPolicy,
	}
}
