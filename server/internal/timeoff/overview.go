package timeoff

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

const overviewRequestCount = 20

// GetOverview returns a member's balances and latest requests.
func (s *Service) GetOverview(ctx context.Context, actor authorization.Actor, memberID *uuid.UUID) (api.PtoOverview, error) {
	tx := s.store.Read(ctx, actor.Scope())
	member, err := authorization.GetReadableMember(tx, actor, memberID)
	if err != nil {
		return api.PtoOverview{}, err
	}
	balances, err := loadBalancesWithAccruals(tx, member)
	if err != nil {
		return api.PtoOverview{}, err
	}
	requests, err := loadRequestPage(tx, actor, member.ID, nil, new(overviewRequestCount))
	return api.PtoOverview{
		MemberName:      member.DisplayName,
		Balances:        balances,
		Requests:        requests.Items,
		HasMoreRequests: requests.NextCursor != nil,
	}, err
}

func loadBalancesWithAccruals(tx *database.Tx, member model.Member) ([]api.PtoBalance, error) {
	ptoTypes, err := loadPtoTypes(tx)
	if err != nil {
		return nil, err
	}
	balances, err := LoadBalances(tx, []uuid.UUID{member.ID})
	if err != nil {
		return nil, err
	}
	accrualsByTypeID, err := loadNextAccruals(tx, member, balances)
	return lo.Map(balances.listVisible(member.ID, ptoTypes), func(balance api.PtoBalance, _ int) api.PtoBalance {
		balance.NextAccrual = accrualsByTypeID[balance.PtoTypeID]
		return balance
	}), err
}

// assignedPolicy is a policy joined with one member's assignment to it.
type assignedPolicy struct {
	model.AccrualPolicy
	AccruesFrom orgtime.Date
}

// loadNextAccruals returns the member's next accrual by PTO type id.
func loadNextAccruals(tx *database.Tx, member model.Member, balances Balances) (map[uuid.UUID]*api.NextAccrual, error) {
	if !member.Active {
		return nil, nil
	}
	policies, err := database.FindAll[assignedPolicy](tx.Query().Table("accrual_policies").
		Select("accrual_policies.*, accrues_from").
		Joins("JOIN accrual_assignments ON policy_id = accrual_policies.id AND member_id = ?", member.ID).
		Joins("JOIN pto_types ON pto_types.id = accrual_policies.pto_type_id AND NOT archived"))
	return lo.SliceToMap(policies, func(policy assignedPolicy) (uuid.UUID, *api.NextAccrual) {
		payPeriod := tx.Organization.FindPayPeriod(policy.AccruesFrom)
		amount := policy.CalculateAccrual(member, payPeriod, policy.AccruesFrom, balances.Get(member.ID, policy.PtoTypeID).Available)
		return policy.PtoTypeID, &api.NextAccrual{Date: payPeriod.EndDate.AddDays(1), Amount: amount.InexactFloat64(), Cap: policy.GetAPICap()}
	}), err
}
