// Package overtime finds the minutes that a member is credited with, and divides them into regular and overtime.
package overtime

import (
	"cmp"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

const minutesPerHour = 60

// section7kHours is the table in 29 CFR 553.230, by the days of the work period. No formula gives every cell.
var section7kHours = map[int]struct{ fire, lawEnforcement int }{
	7: {53, 43}, 8: {61, 49}, 9: {68, 55}, 10: {76, 61}, 11: {83, 67}, 12: {91, 73}, 13: {98, 79}, 14: {106, 86},
	15: {114, 92}, 16: {121, 98}, 17: {129, 104}, 18: {136, 110}, 19: {144, 116}, 20: {151, 122}, 21: {159, 128},
	22: {167, 134}, 23: {174, 141}, 24: {182, 147}, 25: {189, 153}, 26: {197, 159}, 27: {204, 165}, 28: {212, 171},
}

// Threshold is the most regular minutes of a work period and of a workday. 0 means no limit.
type Threshold struct {
	Minutes      int
	DailyMinutes int
}

// FindLegalThreshold returns the federal threshold, and whether kind allows a work period of dayCount days.
func FindLegalThreshold(kind api.PayRuleKind, dayCount int) (Threshold, bool) {
	hours, isInTable := section7kHours[dayCount]
	switch kind {
	case api.PayRuleKindWeekly:
		return Threshold{Minutes: 40 * minutesPerHour}, dayCount == 7
	case api.PayRuleKindFire:
		return Threshold{Minutes: hours.fire * minutesPerHour}, isInTable
	case api.PayRuleKindLawEnforcement:
		return Threshold{Minutes: hours.lawEnforcement * minutesPerHour}, isInTable
	case api.PayRuleKindHospital:
		return Threshold{Minutes: 80 * minutesPerHour, DailyMinutes: 8 * minutesPerHour}, dayCount == 14
	default:
		return Threshold{}, dayCount == 7
	}
}

// GetThreshold returns the threshold of rule: its contract's when it has one, else the legal one.
func GetThreshold(rule model.PayRule) Threshold {
	threshold, _ := FindLegalThreshold(rule.Kind, rule.WorkPeriodDays)
	threshold.Minutes = *cmp.Or(rule.ContractThresholdMinutes, &threshold.Minutes)
	return threshold
}
