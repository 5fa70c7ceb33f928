package timeoff

import (
	"context"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

// BalanceKey identifies a balance.
type BalanceKey struct {
	MemberID  uuid.UUID
	PtoTypeID uuid.UUID
}

func getBalanceKey(balance model.PtoBalance) BalanceKey {
	return BalanceKey{MemberID: balance.MemberID, PtoTypeID: balance.PtoTypeID}
}

// Balances holds the balances that have a ledger entry.
type Balances map[BalanceKey]model.PtoBalance

// LoadBalances loads every balance of memberIDs with one query.
func LoadBalances(tx *database.Tx, memberIDs []uuid.UUID) (Balances, error) {
	rows, err := database.FindAll[model.PtoBalance](tx.Query().Where("member_id = ANY(?)", model.IDList(memberIDs)))
	return lo.KeyBy(rows, getBalanceKey), err
}

// Get returns a balance, which is zero before its first ledger entry.
func (b Balances) Get(memberID, ptoTypeID uuid.UUID) model.PtoBalance {
	balance := b[BalanceKey{MemberID: memberID, PtoTypeID: ptoTypeID}]
	balance.MemberID, balance.PtoTypeID = memberID, ptoTypeID
	return balance
}

// listVisible returns the member's balance of every active type, and of each archived type that still holds an amount.
func (b Balances) listVisible(memberID uuid.UUID, ptoTypes []model.PtoType) []api.PtoBalance {
	return lo.FilterMap(ptoTypes, func(ptoType model.PtoType, _ int) (api.PtoBalance, bool) {
		balance := b.Get(memberID, ptoType.ID)
		return toAPIBalance(balance), !ptoType.Archived || !balance.Available.IsZero()
	})
}

func toAPIBalance(balance model.PtoBalance) api.PtoBalance {
	return api.PtoBalance{
		MemberID:  balance.MemberID,
		PtoTypeID: balance.PtoTypeID,
		Available: balance.Available.InexactFloat64(),
		Pending:   balance.Pending.InexactFloat64(),
		Used:      balance.Used.InexactFloat64(),
	}
}

func loadBalance(tx *database.Tx, memberID, ptoTypeID uuid.UUID) (model.PtoBalance, error) {
	balances, err := LoadBalances(tx, []uuid.UUID{memberID})
	return balances.Get(memberID, ptoTypeID), err
}

func loadPtoTypes(tx *database.Tx) ([]model.PtoType, error) {
	return database.FindAll[model.PtoType](tx.Query().Order("name"))
}

// GetUsablePtoType fails with 404 for a type that is not the organization's, and with 409 for an archived one.
func GetUsablePtoType(tx *database.Tx, id uuid.UUID) (model.PtoType, error) {
	ptoType, err := database.GetByID[model.PtoType](tx, id)
	if ptoType.Archived {
		return model.PtoType{}, organization.NewArchivedError(ptoType.ID, ptoType.Name)
	}
	return ptoType, err
}

// requireBalance fails with 422 when amount exceeds limit. The error omits limit, because a supervisor
// who records an absence may not be one of the member's approvers.
func requireBalance(amount, limit decimal.Decimal) error {
	if amount.GreaterThan(limit) {
		return apperror.New(http.StatusUnprocessableEntity, "insufficient_balance", "totalAmount=%s exceeds the balance", amount)
	}
	return nil
}

// ListMemberBalances returns one page of the active members by name, with their balances.
func (s *Service) ListMemberBalances(ctx context.Context, actor authorization.Actor, params api.ListMemberBalancesParams) (api.MemberBalancesList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.MemberBalancesList{}, err
	}
	tx := s.store.Read(ctx, actor.Scope())
	members, nextCursor, err := database.MemberNameOrder.FindPage(database.SearchMembers(tx, params.Search).Where("active"), params.Cursor, params.Limit)
	if err != nil {
		return api.MemberBalancesList{}, err
	}
	ptoTypes, err := loadPtoTypes(tx)
	if err != nil {
		return api.MemberBalancesList{}, err
	}
	balances, err := LoadBalances(tx, model.ListMemberIDs(members))
	items := lo.Map(members, func(member model.Member, _ int) api.MemberBalances {
		return api.MemberBalances{MemberID: member.ID, MemberName: member.DisplayName, Balances: balances.listVisible(member.ID, ptoTypes)}
	})
	return api.MemberBalancesList{Items: items, NextCursor: nextCursor}, err
}
