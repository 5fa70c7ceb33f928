package payroll

import (
	"cmp"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/overtime"
	"turnout/server/internal/timeoff"
)

const maxRuleCount = 200

// The caps of 29 CFR 553.22.
const (
	maxCompTimeHours             = 240
	maxPublicSafetyCompTimeHours = 480
)

var ruleKinds = []api.PayRuleKind{
	api.PayRuleKindWeekly, api.PayRuleKindFire, api.PayRuleKindLawEnforcement, api.PayRuleKindHospital, api.PayRuleKindExempt,
}

// GetRuleLimits returns each work period that a rule can have, with its legal threshold, and the comp-time caps.
func (s *Service) GetRuleLimits(actor authorization.Actor) (api.PayRuleLimits, error) {
	limits := api.PayRuleLimits{MaxCompTimeHours: maxCompTimeHours, MaxPublicSafetyCompTimeHours: maxPublicSafetyCompTimeHours}
	for _, kind := range ruleKinds {
		for dayCount := 1; dayCount <= model.MaxWorkPeriodDays; dayCount++ {
			if threshold, isAllowed := overtime.FindLegalThreshold(kind, dayCount); isAllowed {
				limits.Thresholds = append(limits.Thresholds, api.LegalThreshold{
					Kind:                  kind,
					WorkPeriodDays:        dayCount,
					ThresholdMinutes:      lo.EmptyableToPtr(threshold.Minutes),
					DailyThresholdMinutes: lo.EmptyableToPtr(threshold.DailyMinutes),
				})
			}
		}
	}
	return limits, authorization.RequireAdmin(actor)
}

// validateRule checks rule as the replacement of previous, which is zero for a new rule.
func validateRule(tx *database.Tx, rule, previous model.PayRule) error {
	if err := cmp.Or(organization.ValidateName(rule.Name), validateLimits(rule)); err != nil {
		return err
	}
	if rule.CompTimePtoTypeID != nil && !model.IsSameID(rule.CompTimePtoTypeID, previous.CompTimePtoTypeID) {
		if err := validateBank(tx, rule); err != nil {
			return err
		}
	}
	if !rule.Archived || previous.Archived {
		return nil
	}
	memberCounts, err := countRuleMembers(tx)
	if rule.IsDefault() || memberCounts[rule.ID] > 0 {
		return apperror.Conflict("pay_rule_in_use", "pay rule id=%s is the default or has members", rule.ID)
	}
	return err
}

// validateAddition refuses a rule past maxRuleCount, and an id that is reserved for an organization's default rule.
func validateAddition(tx *database.Tx, rule model.PayRule) error {
	ruleCount, err := database.Count(tx.Query().Model(&model.PayRule{}))
	if err != nil {
		return err
	}
	if ruleCount >= maxRuleCount {
		return apperror.Conflict("too_many_pay_rules", "organization has %d pay rules, maximum is %d", ruleCount, maxRuleCount)
	}
	organizationCount, err := database.Count(tx.DB.Model(&model.Organization{}).Where("id = ?", rule.ID))
	if organizationCount > 0 {
		return apperror.Conflict("id_taken", "id=%s belongs to another pay rule", rule.ID)
	}
	return err
}

func validateLimits(rule model.PayRule) error {
	legal, isAllowed := overtime.FindLegalThreshold(rule.Kind, rule.WorkPeriodDays)
	maxHours := lo.Ternary(rule.IsPublicSafety, maxPublicSafetyCompTimeHours, maxCompTimeHours)
	switch contractMinutes := lo.FromPtr(rule.ContractThresholdMinutes); {
	case !isAllowed:
		return apperror.Invalid("invalid_request", "kind=%s does not allow workPeriodDays=%d", rule.Kind, rule.WorkPeriodDays)
	case contractMinutes > legal.Minutes:
		return apperror.Invalid("threshold_too_high", "contractThresholdMinutes is %d, maximum is %d", contractMinutes, legal.Minutes)
	case rule.CompTimeCapHours > maxHours:
		return apperror.Invalid("comp_time_cap_too_high", "capHours is %d, maximum is %d", rule.CompTimeCapHours, maxHours).
			WithParams(apperror.Params{"maxHours": maxHours})
	default:
		return nil
	}
}

func validateBank(tx *database.Tx, rule model.PayRule) error {
	ptoType, err := timeoff.GetUsablePtoType(tx, *rule.CompTimePtoTypeID)
	switch {
	case err != nil:
		return err
	case !tx.Organization.IsPublicAgency:
		return apperror.Conflict("comp_time_not_allowed", "compTimeBank requires isPublicAgency")
	case ptoType.Unit != api.PtoUnitHours:
		return apperror.Invalid("invalid_request", "unit of compTimeBank.ptoTypeId is %s, expected hours", ptoType.Unit)
	default:
		return nil
	}
}
