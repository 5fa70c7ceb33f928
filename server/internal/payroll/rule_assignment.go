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

// ListRuleMembers returns one page, by name, of the active members who have a rule today or later.
func (s *Service) ListRuleMembers(ctx context.Context, actor authorization.Actor, ruleID uuid.UUID, params api.ListPayRuleMembersParams) (api.PayRuleMemberList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayRuleMemberList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	if ruleID != model.NewDefaultPayRule(tx.Organization.ID).ID {
		if _, err := database.GetByID[model.PayRule](tx, ruleID); err != nil {
			return api.PayRuleMemberList{}, err
		}
	}
	membersByRule, err := loadRuleMembers(tx)
	if err != nil {
		return api.PayRuleMemberList{}, err
	}
	datesByMember := membersByRule[ruleID]
	query := tx.Query().Where("id = ANY(?)", model.IDList(lo.Keys(datesByMember)))
	members, nextCursor, err := database.MemberNameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.PayRuleMember {
		dates := datesByMember[member.ID]
		return api.PayRuleMember{
			ID: member.ID, DisplayName: member.DisplayName, StartDate: lo.EmptyableToPtr(dates.StartDate), EndDate: lo.EmptyableToPtr(dates.EndDate),
		}
	})
	return api.PayRuleMemberList{Items: items, NextCursor: nextCursor}, err
}

// ruleMembers maps member ids to the dates on which they have one rule. An empty date is unbounded.
type ruleMembers map[uuid.UUID]orgtime.Period

// loadRuleMembers returns, by rule id, the active members who have that rule today or later.
func loadRuleMembers(tx *database.Tx) (map[uuid.UUID]ruleMembers, error) {
	members, err := database.FindAll[model.Member](tx.Query().Select("id").Where("active"))
	if err != nil {
		return nil, err
	}
	histories, err := overtime.LoadRuleHistories(tx, model.ListMemberIDs(members))
	membersByRule, today := map[uuid.UUID]ruleMembers{}, tx.Today()
	for memberID, history := range histories {
		for index, entry := range history {
			dates := orgtime.Period{StartDate: entry.StartDate}
			if index < len(history)-1 {
				if dates.EndDate = history[index+1].StartDate.AddDays(-1); dates.EndDate < today {
					continue
				}
			}
			if membersByRule[entry.Rule.ID] == nil {
				membersByRule[entry.Rule.ID] = ruleMembers{}
			}
			membersByRule[entry.Rule.ID][memberID] = dates
		}
	}
	return membersByRule, err
}
