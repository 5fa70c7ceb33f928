package accrual

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// ListMembers returns one page of a policy's active members by name.
func (s *Service) ListMembers(ctx context.Context, actor authorization.Actor, policyID uuid.UUID, params api.ListAccrualMembersParams) (api.AccrualMemberList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.AccrualMemberList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	policy, err := database.GetByID[model.AccrualPolicy](tx, policyID)
	if err != nil {
		return api.AccrualMemberList{}, err
	}
	query := tx.Query().Where("active AND id IN (SELECT member_id FROM accrual_assignments WHERE policy_id = ?)", policy.ID)
	members, nextCursor, err := database.MemberNameOrder.FindPage(query, params.Cursor, params.Limit)
	items := lo.Map(members, func(member model.Member, _ int) api.AccrualMember {
		serviceYears := model.CountServiceYears(member.HireDate, getCurrentPeriod(tx).EndDate)
		item := api.AccrualMember{ID: member.ID, DisplayName: member.DisplayName, Amount: policy.FindTierAmount(serviceYears).InexactFloat64()}
		if member.HireDate != nil {
			item.ServiceYears = new(max(serviceYears, 0))
		}
		return item
	})
	return api.AccrualMemberList{Items: items, NextCursor: nextCursor}, err
}

// AssignMembers puts members on a policy from the current pay period on, in place of their other policy of its PTO type.
func (s *Service) AssignMembers(ctx context.Context, actor authorization.Actor, policyID uuid.UUID, input api.AccrualAssignmentInput) (api.AccrualPolicy, error) {
	return s.writePolicy(ctx, actor, func(tx *database.Tx) (model.AccrualPolicy, error) {
		policy, err := database.GetByID[model.AccrualPolicy](tx, policyID)
		if err != nil {
			return policy, err
		}
		memberIDs, err := selectNewMemberIDs(tx, policy.ID, input)
		if err != nil || len(memberIDs) == 0 {
			return policy, err
		}
		if err := recordReplacedAssignments(tx, policy, memberIDs); err != nil {
			return policy, err
		}
		if err := upsertAssignments(tx, policy, memberIDs); err != nil {
			return policy, err
		}
		tx.PublishToMembers(api.LiveTopicPto, memberIDs...)
		return policy, audit.Record(tx, buildMembersAuditEntry(policy, "assigned", memberIDs))
	})
}

func selectNewMemberIDs(tx *database.Tx, policyID uuid.UUID, input api.AccrualAssignmentInput) ([]uuid.UUID, error) {
	memberIDs, err := organization.ResolveAudience(tx, api.Audience(input))
	if err != nil {
		return nil, err
	}
	members, err := database.FindAll[model.Member](
		tx.Query().Select("id").Where("id = ANY(?)", memberIDs).
			Where("id NOT IN (SELECT member_id FROM accrual_assignments WHERE policy_id = ?)", policyID))
	return model.ListMemberIDs(members), err
}

// recordReplacedAssignments writes an audit entry for each other policy that memberIDs leave by joining policy.
func recordReplacedAssignments(tx *database.Tx, policy model.AccrualPolicy, memberIDs model.IDList) error {
	replaced, err := database.FindAll[model.AccrualAssignment](
		tx.Query().Where("pto_type_id = ? AND policy_id <> ? AND member_id = ANY(?)", policy.PtoTypeID, policy.ID, memberIDs))
	if err != nil {
		return err
	}
	memberIDsByPolicyID := lo.GroupByMap(replaced, func(assignment model.AccrualAssignment) (uuid.UUID, uuid.UUID) {
		return *assignment.PolicyID, assignment.MemberID
	})
	previousPolicies, err := database.GetByIDs[model.AccrualPolicy](tx, lo.Keys(memberIDsByPolicyID))
	if err != nil {
		return err
	}
	return audit.Record(tx, lo.Map(previousPolicies, func(previous model.AccrualPolicy, _ int) audit.Entry {
		return buildMembersAuditEntry(previous, "unassigned", memberIDsByPolicyID[previous.ID])
	})...)
}

func upsertAssignments(tx *database.Tx, policy model.AccrualPolicy, memberIDs []uuid.UUID) error {
	accruesFrom := getCurrentPeriod(tx).StartDate
	assignments := lo.Map(memberIDs, func(memberID uuid.UUID, _ int) model.AccrualAssignment {
		return model.AccrualAssignment{
			MemberID:       memberID,
			PtoTypeID:      policy.PtoTypeID,
			OrganizationID: tx.Organization.ID,
			PolicyID:       &policy.ID,
			AccruesFrom:    accruesFrom,
		}
	})
	// After a change of the pay period setting, the current period can start before the last posted date.
	upsert := clause.OnConflict{
		Columns: []clause.Column{{Name: "member_id"}, {Name: "pto_type_id"}},
		DoUpdates: clause.Assignments(map[string]any{
			"policy_id":    policy.ID,
			"accrues_from": gorm.Expr("GREATEST(accrual_assignments.accrues_from, excluded.accrues_from)"),
		}),
	}
	if err := tx.DB.Clauses(upsert).Create(&assignments).Error; err != nil {
		return fmt.Errorf("assign %d members to accrual policy id=%s: %w", len(memberIDs), policy.ID, err)
	}
	return nil
}

// UnassignMember takes a member off a policy. It does nothing when they are not on it.
func (s *Service) UnassignMember(ctx context.Context, actor authorization.Actor, policyID, memberID uuid.UUID) error {
	_, err := s.writePolicy(ctx, actor, func(tx *database.Tx) (model.AccrualPolicy, error) {
		policy, err := database.GetByID[model.AccrualPolicy](tx, policyID)
		if err != nil {
			return policy, err
		}
		if _, err := database.GetByID[model.Member](tx, memberID); err != nil {
			return policy, err
		}
		result := tx.Query().Model(&model.AccrualAssignment{}).Where("policy_id = ? AND member_id = ?", policyID, memberID).Update("policy_id", nil)
		if result.Error != nil {
			return policy, fmt.Errorf("unassign member id=%s from accrual policy id=%s: %w", memberID, policyID, result.Error)
		}
		if result.RowsAffected == 0 {
			return policy, nil
		}
		tx.PublishToMembers(api.LiveTopicPto, memberID)
		return policy, audit.Record(tx, buildMembersAuditEntry(policy, "unassigned", []uuid.UUID{memberID}))
	})
	return err
}
