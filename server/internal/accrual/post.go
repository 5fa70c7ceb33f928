package accrual

import (
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"turnout/server/internal/api"
	"turnout/server/internal/audit"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timeoff"
)

// PostAccruals posts every pay period that has ended and is not posted yet, in every organization.
// Servers can run it at the same time: each assignment's AccruesFrom advances under the organization lock.
func (s *Service) PostAccruals(ctx context.Context) error {
	return s.store.ForEachOrganization(ctx, s.store.DB.Model(&model.AccrualPolicy{}), s.postOrganizationAccruals)
}

// postOrganizationAccruals takes the organization lock only when a period is due.
func (s *Service) postOrganizationAccruals(ctx context.Context, scope database.Scope) error {
	dueAssignment, err := database.FindFirst[model.AccrualAssignment](queryDueAssignments(s.store.Read(ctx, scope)))
	if err != nil || dueAssignment == nil {
		return err
	}
	return database.ExecLocked(ctx, s.store, scope, postDuePeriods)
}

func getCurrentPeriod(tx *database.Tx) orgtime.Period {
	return tx.Organization.FindPayPeriod(tx.Today())
}

func queryDueAssignments(tx *database.Tx) *gorm.DB {
	return tx.Query().Model(&model.AccrualAssignment{}).Where("policy_id IS NOT NULL AND accrues_from < ?", getCurrentPeriod(tx).StartDate)
}

func postDuePeriods(tx *database.Tx) error {
	accounts, err := loadDueAccounts(tx)
	if err != nil {
		return err
	}
	currentStartDate := getCurrentPeriod(tx).StartDate
	var ledgerEntries []model.PtoLedgerEntry
	var auditEntries []audit.Entry
	for _, policyAccounts := range lo.PartitionBy(accounts, func(account dueAccount) uuid.UUID { return account.policy.ID }) {
		entries := lo.FlatMap(policyAccounts, func(account dueAccount, _ int) []model.PtoLedgerEntry {
			return account.buildEntries(tx.Organization, currentStartDate)
		})
		if len(entries) > 0 {
			ledgerEntries = append(ledgerEntries, entries...)
			auditEntries = append(auditEntries, buildPostingAuditEntry(policyAccounts[0].policy, entries, currentStartDate.AddDays(-1)))
		}
	}
	if err := timeoff.PostLedgerEntries(tx, ledgerEntries...); err != nil {
		return err
	}
	if err := queryDueAssignments(tx).Update("accrues_from", currentStartDate).Error; err != nil {
		return fmt.Errorf("advance accrual assignments to %s: %w", currentStartDate, err)
	}
	return audit.Record(tx, auditEntries...)
}

// dueAccount is a balance with at least one pay period to post.
type dueAccount struct {
	policy      model.AccrualPolicy
	member      model.Member
	accruesFrom orgtime.Date
	available   decimal.Decimal
}

// loadDueAccounts leaves out inactive members and archived PTO types, whose periods pass without an accrual.
func loadDueAccounts(tx *database.Tx) ([]dueAccount, error) {
	assignments, err := database.FindAll[model.AccrualAssignment](queryDueAssignments(tx).
		Where("pto_type_id IN (?)", tx.Query().Model(&model.PtoType{}).Select("id").Where("NOT archived")))
	if err != nil {
		return nil, err
	}
	memberIDs := lo.UniqMap(assignments, func(assignment model.AccrualAssignment, _ int) uuid.UUID { return assignment.MemberID })
	members, err := database.FindAll[model.Member](tx.Query().Select("id", "hire_date").Where("active AND id = ANY(?)", model.IDList(memberIDs)))
	if err != nil {
		return nil, err
	}
	policies, err := database.FindAll[model.AccrualPolicy](tx.Query())
	if err != nil {
		return nil, err
	}
	balances, err := timeoff.LoadBalances(tx, memberIDs)

	membersByID := model.IndexMembers(members)
	policiesByID := lo.KeyBy(policies, func(policy model.AccrualPolicy) uuid.UUID { return policy.ID })
	return lo.FilterMap(assignments, func(assignment model.AccrualAssignment, _ int) (dueAccount, bool) {
		member, isActive := membersByID[assignment.MemberID]
		available := balances.Get(assignment.MemberID, assignment.PtoTypeID).Available
		return dueAccount{policiesByID[*assignment.PolicyID], member, assignment.AccruesFrom, available}, isActive
	}), err
}

// buildEntries returns an entry for each unposted pay period before currentStartDate that adds to the balance.
func (a dueAccount) buildEntries(organization model.Organization, currentStartDate orgtime.Date) []model.PtoLedgerEntry {
	var entries []model.PtoLedgerEntry
	for startDate, available := a.accruesFrom, a.available; startDate < currentStartDate; {
		payPeriod := organization.FindPayPeriod(startDate)
		amount := a.policy.CalculateAccrual(a.member, payPeriod, startDate, available)
		if amount.IsPositive() {
			entries = append(entries, model.PtoLedgerEntry{
				MemberID:        a.member.ID,
				PtoTypeID:       a.policy.PtoTypeID,
				Cause:           api.PtoLedgerCauseAccrual,
				AvailableChange: amount,
				StartDate:       new(startDate),
				EndDate:         &payPeriod.EndDate,
			})
		}
		startDate, available = payPeriod.EndDate.AddDays(1), available.Add(amount)
	}
	return entries
}

func buildPostingAuditEntry(policy model.AccrualPolicy, entries []model.PtoLedgerEntry, endDate orgtime.Date) audit.Entry {
	startDate, totalAmount := endDate, decimal.Zero
	for _, entry := range entries {
		startDate, totalAmount = min(startDate, *entry.StartDate), totalAmount.Add(entry.AvailableChange)
	}
	memberIDs := lo.UniqMap(entries, func(entry model.PtoLedgerEntry, _ int) uuid.UUID { return entry.MemberID })
	auditEntry := buildMembersAuditEntry(policy, "posted", memberIDs)
	maps.Copy(auditEntry.NewValues, audit.Values{"startDate": startDate, "endDate": endDate, "totalAmount": totalAmount.InexactFloat64()})
	return auditEntry
}
