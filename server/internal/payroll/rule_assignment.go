package payroll

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/overtime"
)

// AssignRule gives members a rule from a date on, in place of their assignments of that date and later.
func (s *Service) AssignRule(ctx context.Context, actor authorization.Actor, ruleID uuid.UUID, input api.PayRuleAssignmentInput) (api.PayRule, error) {
	return s.writeRule(ctx, actor, func(tx *database.Tx) (model.PayRule, error) {
		rule, err := database.GetByID[model.PayRule](tx, ruleID)
		if err != nil {
			return rule, err
		}
		if rule.Archived {
			return rule, organization.NewArchivedError(rule.ID, rule.Name)
		}
		memberIDs, err := organization.ResolveAudience(tx, input.Audience)
		if err != nil {
			return rule, err
		}
		histories, err := overtime.LoadRuleHistories(tx, memberIDs)
		if err != nil {
			return rule, err
		}
		memberIDs = lo.Reject(memberIDs, func(id uuid.UUID, _ int) bool {
			latest := lo.LastOrEmpty(histories[id])
			return latest.Rule.ID == rule.ID && latest.StartDate <= input.StartDate
		})
		if len(memberIDs) == 0 {
			return rule, nil
		}
		if err := audit.Record(tx, buildAssignmentEntries(rule, memberIDs, input.StartDate, histories)...); err != nil {
			return rule, err
		}
		return rule, replaceAssignments(tx, rule, memberIDs, input.StartDate)
	})
}

// buildAssignmentEntries returns one audit entry for each rule that memberIDs leave, and one for rule.
func buildAssignmentEntries(rule model.PayRule, memberIDs model.IDList, startDate orgtime.Date, histories map[uuid.UUID]overtime.RuleHistory) []audit.Entry {
	buildEntry := func(rule model.PayRule, verb string, memberIDs model.IDList) audit.Entry {
		values := audit.Values{"name": rule.Name, "startDate": startDate, "memberCount": len(memberIDs)}
		return audit.Entry{RecordType: api.RecordTypePayRule, RecordID: rule.ID, Verb: verb, MemberIDs: memberIDs, NewValues: values}
	}
	var entries []audit.Entry
	for previous, leavingIDs := range lo.GroupBy(memberIDs, func(id uuid.UUID) *model.PayRule { return histories[id].FindRule(startDate) }) {
		if previous.ID != rule.ID {
			entries = append(entries, buildEntry(*previous, "unassigned", leavingIDs))
		}
	}
	return append(entries, buildEntry(rule, "assigned", memberIDs))
}

func replaceAssignments(tx *database.Tx, rule model.PayRule, memberIDs model.IDList, startDate orgtime.Date) error {
	replaced := tx.Query().Where("member_id = ANY(?) AND start_date >= ?", memberIDs, startDate)
	if err := database.Delete[model.PayRuleAssignment](replaced); err != nil {
		return err
	}
	return database.Insert(tx, lo.Map(memberIDs, func(memberID uuid.UUID, _ int) model.PayRuleAssignment {
		return model.PayRuleAssignment{MemberID: memberID, StartDate: startDate, OrganizationID: tx.Organization.ID, PayRuleID: rule.ID}
	})...)
}
