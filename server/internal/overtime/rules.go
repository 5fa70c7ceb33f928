package overtime

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// DatedRule is a member's rule from StartDate on.
type DatedRule struct {
	StartDate orgtime.Date
	Rule      *model.PayRule
}

// RuleHistory is a member's rules in date order. The first is the default rule, with an empty StartDate.
type RuleHistory []DatedRule

// FindRule returns the rule of date.
func (h RuleHistory) FindRule(date orgtime.Date) *model.PayRule {
	entry, _, _ := lo.FindLastIndexOf(h, func(entry DatedRule) bool { return entry.StartDate <= date })
	return entry.Rule
}

// findCountingStart returns the earliest instant whose minutes can affect the overtime in interval. After a change
// of rule, that depends on which minutes were regular in the work period of the rule before.
func (h RuleHistory) findCountingStart(interval orgtime.Interval, location *time.Location) time.Time {
	start, lastDate := interval.Start, orgtime.DateOf(interval.End, location)
	for _, entry := range slices.Backward(h) {
		if entry.StartDate > lastDate {
			continue
		}
		start = entry.Rule.FindWorkPeriod(start, location).Start
		if entry.StartDate <= orgtime.DateOf(start.Add(-model.MaxShiftDuration), location) {
			break
		}
	}
	return start
}

// LoadRules returns the organization's rules: the default, then the others by name.
func LoadRules(tx *database.Tx) ([]model.PayRule, error) {
	rules, err := database.FindAll[model.PayRule](tx.Query().Order("id <> organization_id, archived, fold_name(name)"))
	if len(rules) == 0 {
		// The first write of any rule or assignment stores the default rule.
		return []model.PayRule{model.NewDefaultPayRule(tx.Organization.ID)}, err
	}
	return rules, err
}

// LoadRuleHistories returns the history of each of memberIDs, with two queries.
func LoadRuleHistories(tx *database.Tx, memberIDs model.IDList) (map[uuid.UUID]RuleHistory, error) {
	// Rules are never deleted, so loading them second finds the rule of every assignment.
	assignments, err := database.FindAll[model.PayRuleAssignment](
		tx.Query().Select("member_id", "start_date", "pay_rule_id").Where("member_id = ANY(?)", memberIDs).Order("start_date"))
	if err != nil {
		return nil, err
	}
	rules, err := LoadRules(tx)
	if err != nil {
		return nil, err
	}
	rulesByID := lo.KeyBy(lo.ToSlicePtr(rules), func(rule *model.PayRule) uuid.UUID { return rule.ID })
	histories := lo.SliceToMap(memberIDs, func(id uuid.UUID) (uuid.UUID, RuleHistory) { return id, RuleHistory{{Rule: &rules[0]}} })
	for _, assignment := range assignments {
		histories[assignment.MemberID] = append(histories[assignment.MemberID], DatedRule{assignment.StartDate, rulesByID[assignment.PayRuleID]})
	}
	return histories, nil
}
