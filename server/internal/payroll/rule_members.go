package payroll

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// currentAssignmentsSQL selects, for each member and rule, the latest dates of that rule which have not ended.
// Every member starts with the default rule, whose id is the organization's. A null date is unbounded.
const currentAssignmentsSQL = `
	SELECT DISTINCT ON (member_id, pay_rule_id) * FROM (
		SELECT *, lead(start_date) OVER (PARTITION BY member_id ORDER BY start_date NULLS FIRST) - 1 AS end_date FROM (
			SELECT member_id, pay_rule_id, start_date FROM pay_rule_assignments WHERE organization_id = @organizationID
			UNION ALL SELECT id, organization_id, NULL FROM members WHERE organization_id = @organizationID
		) AS assignment
	) AS assignment
	WHERE end_date IS NULL OR end_date >= @today
	ORDER BY member_id, pay_rule_id, start_date DESC NULLS LAST`

type ruleMember struct {
	ID                    uuid.UUID
	DisplayName, SortName string
	StartDate, EndDate    *orgtime.Date
}

var ruleMemberOrder = database.PageOrder[ruleMember, string]{
	Column: "sort_name",
	GetKey: func(member ruleMember) (string, uuid.UUID) { return member.SortName, member.ID },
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
	query := queryRuleMembers(tx).Select("id, display_name, sort_name, start_date, end_date").Where("pay_rule_id = ?", ruleID)
	members, nextCursor, err := ruleMemberOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member ruleMember, _ int) api.PayRuleMember {
		return api.PayRuleMember{ID: member.ID, DisplayName: member.DisplayName, StartDate: member.StartDate, EndDate: member.EndDate}
	})
	return api.PayRuleMemberList{Items: items, NextCursor: nextCursor}, err
}

// queryRuleMembers starts a query with a row for each active member and each rule that they have today or later.
func queryRuleMembers(tx *database.Tx) *gorm.DB {
	assignments := tx.DB.Raw(currentAssignmentsSQL, map[string]any{"organizationID": tx.Organization.ID, "today": tx.Today()})
	return tx.Query().Table("members").Joins("JOIN (?) AS assignment ON member_id = id", assignments).Where("active")
}

// countRuleMembers returns the number of members by rule id.
func countRuleMembers(tx *database.Tx) (map[uuid.UUID]int, error) {
	type ruleCount struct {
		PayRuleID   uuid.UUID
		MemberCount int
	}
	rows, err := database.FindAll[ruleCount](queryRuleMembers(tx).Select("pay_rule_id, count(*) AS member_count").Group("pay_rule_id"))
	return lo.SliceToMap(rows, func(row ruleCount) (uuid.UUID, int) { return row.PayRuleID, row.MemberCount }), err
}
