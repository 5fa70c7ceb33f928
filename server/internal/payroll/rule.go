package payroll

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/overtime"
)

// ListRules returns every rule, the default first.
func (s *Service) ListRules(ctx context.Context, actor authorization.Actor) (api.PayRuleList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayRuleList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	rules, err := overtime.LoadRules(tx)
	if err != nil {
		return api.PayRuleList{}, err
	}
	memberCounts, err := countRuleMembers(tx)
	return api.PayRuleList{Items: lo.Map(rules, func(rule model.PayRule, _ int) api.PayRule {
		item := toAPIRule(rule)
		item.MemberCount = new(memberCounts[rule.ID])
		return item
	})}, err
}

// CreateRule adds a rule with no members.
func (s *Service) CreateRule(ctx context.Context, actor authorization.Actor, input api.PayRuleInput) (api.PayRule, error) {
	return s.writeRule(ctx, actor, func(tx *database.Tx) (model.PayRule, error) {
		if existing, err := database.FindByID[model.PayRule](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		rule := buildRule(tx, lo.FromPtrOr(input.ID, model.NewID()), input)
		if err := validateRule(tx, rule, model.PayRule{}); err != nil {
			return rule, err
		}
		if err := validateAddition(tx, rule); err != nil {
			return rule, err
		}
		if err := database.Insert(tx, rule); err != nil {
			return rule, err
		}
		return rule, recordRuleChange(tx, rule, "created", nil)
	})
}

// UpdateRule replaces a rule, for past dates too.
func (s *Service) UpdateRule(ctx context.Context, actor authorization.Actor, id uuid.UUID, input api.PayRuleInput) (api.PayRule, error) {
	return s.writeRule(ctx, actor, func(tx *database.Tx) (model.PayRule, error) {
		previous, err := database.GetByID[model.PayRule](tx, id)
		if err != nil {
			return previous, err
		}
		rule := buildRule(tx, id, input)
		if err := validateRule(tx, rule, previous); err != nil || reflect.DeepEqual(rule, previous) {
			return rule, err
		}
		if err := database.Update(tx, &rule); err != nil {
			return rule, err
		}
		return rule, recordRuleChange(tx, rule, "updated", toRuleAuditValues(previous))
	})
}

// writeRule runs an admin's change to a rule. It first stores the default rule, so that operation can refer to it.
func (s *Service) writeRule(ctx context.Context, actor authorization.Actor, operation func(*database.Tx) (model.PayRule, error)) (api.PayRule, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.PayRule{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.PayRule, error) {
		if err := tx.DB.Clauses(clause.OnConflict{DoNothing: true}).Create(new(model.NewDefaultPayRule(tx.Organization.ID))).Error; err != nil {
			return api.PayRule{}, fmt.Errorf("insert default pay rule: %w", err)
		}
		rule, err := operation(tx)
		tx.PublishToOrganization(api.LiveTopicTimecard)
		return toAPIRule(rule), err
	})
}

func recordRuleChange(tx *database.Tx, rule model.PayRule, verb string, oldValues audit.Values) error {
	return audit.Record(tx, audit.Entry{
		RecordType: api.RecordTypePayRule, RecordID: rule.ID, Verb: verb, OldValues: oldValues, NewValues: toRuleAuditValues(rule),
	})
}
