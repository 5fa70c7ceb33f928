package payroll

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/overtime"
)

func buildRule(tx *database.Tx, id uuid.UUID, input api.PayRuleInput) model.PayRule {
	rule := model.PayRule{
		ID:                       id,
		OrganizationID:           tx.Organization.ID,
		Name:                     organization.NormalizeName(input.Name),
		Kind:                     input.Kind,
		WorkPeriodDays:           input.WorkPeriodDays,
		WorkPeriodStart:          input.WorkPeriodStart,
		WorkPeriodStartTime:      input.WorkPeriodStartTime,
		ContractThresholdMinutes: input.ContractThresholdMinutes,
		HoursSource:              input.HoursSource,
		CountsTimeOff:            lo.FromPtr(input.CountsTimeOff),
		Archived:                 lo.FromPtr(input.Archived),
	}
	if bank := input.CompTimeBank; bank != nil {
		rule.CompTimePtoTypeID, rule.CompTimeCapHours, rule.IsPublicSafety = &bank.PtoTypeID, bank.CapHours, bank.IsPublicSafety
	}
	return rule
}

func toAPIRule(rule model.PayRule) api.PayRule {
	threshold := overtime.GetThreshold(rule)
	result := api.PayRule{
		ID:                       rule.ID,
		Name:                     rule.Name,
		IsDefault:                rule.IsDefault(),
		Kind:                     rule.Kind,
		WorkPeriodDays:           rule.WorkPeriodDays,
		WorkPeriodStart:          rule.WorkPeriodStart,
		WorkPeriodStartTime:      rule.WorkPeriodStartTime,
		ContractThresholdMinutes: rule.ContractThresholdMinutes,
		ThresholdMinutes:         lo.EmptyableToPtr(threshold.Minutes),
		DailyThresholdMinutes:    lo.EmptyableToPtr(threshold.DailyMinutes),
		HoursSource:              rule.HoursSource,
		CountsTimeOff:            rule.CountsTimeOff,
		Archived:                 rule.Archived,
	}
	if rule.CompTimePtoTypeID != nil {
		result.CompTimeBank = &api.CompTimeBank{PtoTypeID: *rule.CompTimePtoTypeID, CapHours: rule.CompTimeCapHours, IsPublicSafety: rule.IsPublicSafety}
	}
	return result
}

func toRuleAuditValues(rule model.PayRule) audit.Values {
	return audit.Values{
		"name":                     rule.Name,
		"kind":                     rule.Kind,
		"workPeriodDays":           rule.WorkPeriodDays,
		"workPeriodStart":          rule.WorkPeriodStart,
		"workPeriodStartTime":      rule.WorkPeriodStartTime,
		"contractThresholdMinutes": rule.ContractThresholdMinutes,
		"hoursSource":              rule.HoursSource,
		"countsTimeOff":            rule.CountsTimeOff,
		"ptoTypeId":                rule.CompTimePtoTypeID,
		"capHours":                 rule.CompTimeCapHours,
		"isPublicSafety":           rule.IsPublicSafety,
		"archived":                 rule.Archived,
	}
}
