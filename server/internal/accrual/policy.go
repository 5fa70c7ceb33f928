package accrual

import (
	"cmp"
	"context"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/timeoff"
)

var nameOrder = database.PageOrder[model.AccrualPolicy, string]{
	Column: "name",
	GetKey: func(policy model.AccrualPolicy) (string, uuid.UUID) { return policy.Name, policy.ID },
}

// ListPolicies returns one page of policies by name.
func (s *Service) ListPolicies(ctx context.Context, actor authorization.Actor, params api.ListAccrualPoliciesParams) (api.AccrualPolicyList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AccrualPolicyList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	policies, nextCursor, err := nameOrder.FindPage(tx.Query(), params.Cursor, params.Limit)
	if err != nil {
		return api.AccrualPolicyList{}, err
	}
	items, err := loadAPIPolicies(tx, policies)
	return api.AccrualPolicyList{Items: items, NextCursor: nextCursor}, err
}

// GetPolicy returns one policy.
func (s *Service) GetPolicy(ctx context.Context, actor authorization.Actor, id uuid.UUID) (api.AccrualPolicy, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AccrualPolicy{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	policy, err := database.GetByID[model.AccrualPolicy](tx, id)
	if err != nil {
		return api.AccrualPolicy{}, err
	}
	return loadAPIPolicy(tx, policy)
}

// CreatePolicy adds a policy with no members.
func (s *Service) CreatePolicy(ctx context.Context, actor authorization.Actor, input api.AccrualPolicyInput) (api.AccrualPolicy, error) {
	return s.writePolicy(ctx, actor, func(tx *database.Tx) (model.AccrualPolicy, error) {
		if existing, err := database.FindByID[model.AccrualPolicy](tx, input.ID); err != nil || existing != nil {
			return lo.FromPtr(existing), err
		}
		policy, err := buildPolicy(tx, lo.FromPtrOr(input.ID, model.NewID()), input)
		if err != nil {
			return policy, err
		}
		if err := database.Insert(tx, policy); err != nil {
			return policy, err
		}
		return policy, recordPolicyChange(tx, policy.ID, "created", nil, toAuditValues(policy))
	})
}

// UpdatePolicy replaces the name, tiers and cap from the current pay period on.
func (s *Service) UpdatePolicy(ctx context.Context, actor authorization.Actor, id uuid.UUID, input api.AccrualPolicyInput) (api.AccrualPolicy, error) {
	return s.writePolicy(ctx, actor, func(tx *database.Tx) (model.AccrualPolicy, error) {
		previous, err := database.GetByID[model.AccrualPolicy](tx, id)
		if err != nil {
			return previous, err
		}
		policy, err := buildPolicy(tx, id, input)
		if err != nil {
			return policy, err
		}
		if policy.PtoTypeID != previous.PtoTypeID {
			return policy, apperror.Invalid("invalid_request", "ptoTypeId=%s differs from the policy's %s", policy.PtoTypeID, previous.PtoTypeID)
		}
		if reflect.DeepEqual(toAuditValues(previous), toAuditValues(policy)) {
			return previous, nil
		}
		if err := database.Update(tx, &policy); err != nil {
			return policy, err
		}
		tx.PublishToOrganization(api.LiveTopicPto)
		return policy, recordPolicyChange(tx, id, "updated", toAuditValues(previous), toAuditValues(policy))
	})
}

// DeletePolicy removes a policy and unassigns its members. What it posted stays in their ledgers.
func (s *Service) DeletePolicy(ctx context.Context, actor authorization.Actor, id uuid.UUID) error {
	_, err := s.writePolicy(ctx, actor, func(tx *database.Tx) (model.AccrualPolicy, error) {
		policy, err := database.GetByID[model.AccrualPolicy](tx, id)
		if err != nil {
			return policy, err
		}
		if err := database.Delete[model.AccrualPolicy](tx.Query().Where("id = ?", id)); err != nil {
			return policy, err
		}
		tx.PublishToOrganization(api.LiveTopicPto)
		return policy, recordPolicyChange(tx, id, "deleted", toAuditValues(policy), nil)
	})
	return err
}

// writePolicy runs an admin's change to a policy. It posts the due periods first, so that the change
// alters no period that has ended.
func (s *Service) writePolicy(ctx context.Context, actor authorization.Actor, operation func(*database.Tx) (model.AccrualPolicy, error)) (api.AccrualPolicy, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AccrualPolicy{}, err
	}
	if err := s.postOrganizationAccruals(ctx, database.Scope{Organization: actor.Organization}); err != nil {
		return api.AccrualPolicy{}, err
	}
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.AccrualPolicy, error) {
		policy, err := operation(tx)
		if err != nil {
			return api.AccrualPolicy{}, err
		}
		return loadAPIPolicy(tx, policy)
	})
}

// buildPolicy validates input.
func buildPolicy(tx *database.Tx, id uuid.UUID, input api.AccrualPolicyInput) (model.AccrualPolicy, error) {
	if tier, found := lo.First(lo.FindDuplicatesBy(input.Tiers, func(tier api.AccrualTier) int { return tier.MinYears })); found {
		return model.AccrualPolicy{}, apperror.Invalid("accrual_tier_duplicate", "tiers has minYears=%d more than once", tier.MinYears)
	}
	policy := model.AccrualPolicy{
		ID:             id,
		OrganizationID: tx.Organization.ID,
		PtoTypeID:      input.PtoTypeID,
		Name:           strings.TrimSpace(input.Name),
		Tiers: lo.Map(input.Tiers, func(tier api.AccrualTier, _ int) model.AccrualTier {
			return model.AccrualTier{MinYears: tier.MinYears, Amount: model.NewPtoAmount(tier.Amount)}
		}),
	}
	slices.SortFunc(policy.Tiers, func(a, b model.AccrualTier) int { return cmp.Compare(a.MinYears, b.MinYears) })
	if input.Cap != nil {
		policy.Cap = new(model.NewPtoAmount(*input.Cap))
	}
	_, err := timeoff.GetUsablePtoType(tx, input.PtoTypeID)
	return policy, err
}

func recordPolicyChange(tx *database.Tx, id uuid.UUID, verb string, oldValues, newValues audit.Values) error {
	return audit.Record(tx, audit.Entry{RecordType: api.RecordTypeAccrualPolicy, RecordID: id, Verb: verb, OldValues: oldValues, NewValues: newValues})
}
