package accrual

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

type policyMemberCount struct {
	PolicyID    uuid.UUID
	MemberCount int
}

func loadAPIPolicy(tx *database.Tx, policy model.AccrualPolicy) (api.AccrualPolicy, error) {
	items, err := loadAPIPolicies(tx, []model.AccrualPolicy{policy})
	return lo.FirstOrEmpty(items), err
}

func loadAPIPolicies(tx *database.Tx, policies []model.AccrualPolicy) ([]api.AccrualPolicy, error) {
	counts, err := database.FindAll[policyMemberCount](tx.Query().Table("accrual_assignments").
		Select("policy_id, count(*) AS member_count").
		Joins("JOIN members ON members.id = member_id AND active").
		Where("policy_id IS NOT NULL").Group("policy_id"))
	countsByPolicyID := lo.KeyBy(counts, func(count policyMemberCount) uuid.UUID { return count.PolicyID })
	return lo.Map(policies, func(policy model.AccrualPolicy, _ int) api.AccrualPolicy {
		return api.AccrualPolicy{
			ID:          policy.ID,
			Name:        policy.Name,
			PtoTypeID:   policy.PtoTypeID,
			Tiers:       toAPITiers(policy.Tiers),
			Cap:         policy.GetAPICap(),
			MemberCount: countsByPolicyID[policy.ID].MemberCount,
		}
	}), err
}

func toAPITiers(tiers []model.AccrualTier) []api.AccrualTier {
	return lo.Map(tiers, func(tier model.AccrualTier, _ int) api.AccrualTier {
		return api.AccrualTier{MinYears: tier.MinYears, Amount: tier.Amount.InexactFloat64()}
	})
}

func toAuditValues(policy model.AccrualPolicy) audit.Values {
	return audit.Values{"name": policy.Name, "ptoTypeId": policy.PtoTypeID, "tiers": toAPITiers(policy.Tiers), "cap": policy.GetAPICap()}
}

func buildMembersAuditEntry(policy model.AccrualPolicy, verb string, memberIDs []uuid.UUID) audit.Entry {
	return audit.Entry{
		RecordType: api.RecordTypeAccrualPolicy,
		RecordID:   policy.ID,
		Verb:       verb,
		MemberIDs:  memberIDs,
		NewValues:  audit.Values{"name": policy.Name, "ptoTypeId": policy.PtoTypeID, "memberCount": len(memberIDs)},
	}
}
