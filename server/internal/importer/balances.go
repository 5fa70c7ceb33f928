package importer

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
	"turnout/server/internal/timeoff"
)

// openingBalance sets the available amount of a balance that has no ledger entries other than imports.
type openingBalance struct {
	ptoType        model.PtoType
	amount         decimal.Decimal
	previousAmount decimal.Decimal
}

func (m *memberImport) planBalances() error {
	columns, err := m.prepareBalanceColumns()
	if err != nil || len(columns) == 0 {
		return err
	}
	storedMemberIDs := model.IDList(m.listMemberIDs(api.ImportActionUpdate, api.ImportActionSkip))
	balances, err := timeoff.LoadBalances(m.tx, storedMemberIDs)
	if err != nil {
		return err
	}
	keysInUse, err := database.FindAll[timeoff.BalanceKey](m.tx.Query().Model(&model.PtoLedgerEntry{}).Distinct("member_id", "pto_type_id").
		Where("member_id = ANY(?) AND cause <> ?", storedMemberIDs, api.PtoLedgerCauseImport))
	if err != nil {
		return err
	}

	planner := balancePlanner{
		table:     m.table,
		amounts:   newAmountParser(lo.FlatMap(columns, func(column column, _ int) []string { return m.listCells(column.index) })),
		balances:  balances,
		keysInUse: lo.Keyify(keysInUse),
	}
	for index := range m.plans {
		for _, column := range columns {
			planner.planBalance(&m.plans[index], column)
		}
	}
	return nil
}

// prepareBalanceColumns returns the valid balance columns, after storing their new PTO types.
func (m *memberImport) prepareBalanceColumns() ([]column, error) {
	var columns []column
	for _, column := range m.columns {
		if column.field != api.ImportFieldBalance {
			continue
		}
		if err := validateBalanceColumn(column); err != nil {
			m.addColumnProblem(column.index, err)
			continue
		}
		if column.ptoType.ID == uuid.Nil {
			m.report.NewPtoTypeNames = append(m.report.NewPtoTypeNames, column.ptoType.Name)
		}
		columns = append(columns, column)
	}
	ptoTypeIDs, err := organization.EnsurePtoTypes(m.tx, lo.Map(columns, func(column column, _ int) api.PtoTypeInput {
		return api.PtoTypeInput{Name: column.ptoType.Name, Unit: column.ptoType.Unit}
	}))
	for index, id := range ptoTypeIDs {
		columns[index].ptoType.ID = id
	}
	slices.SortFunc(columns, func(a, b column) int { return strings.Compare(a.ptoType.Name, b.ptoType.Name) })
	return columns, err
}

func validateBalanceColumn(column column) error {
	ptoType := column.ptoType
	if ptoType.Archived {
		return organization.NewArchivedError(ptoType.ID, ptoType.Name)
	}
	// A PTO type named "Kelly Days" can count hours, so its own name states no unit.
	titleUnit, isStated := findTitleUnit(strings.Replace(foldText(column.title), foldText(ptoType.Name), "", 1))
	if isStated && titleUnit != ptoType.Unit {
		return apperror.Invalid("balance_unit_mismatch", "column %q is in %s, its PTO type in %s", column.title, titleUnit, ptoType.Unit).
			WithParams(apperror.Params{"ptoTypeName": ptoType.Name})
	}
	return organization.ValidateName(ptoType.Name)
}

type balancePlanner struct {
	*table
	amounts  amountParser
	balances timeoff.Balances
	// keysInUse are the balances that have accrued, been spent or been adjusted. An older file must not reset them.
	keysInUse map[timeoff.BalanceKey]struct{}
}

func (p balancePlanner) planBalance(plan *memberPlan, column column) {
	text := plan.row.GetCell(column.index)
	if isPlaceholder(text) {
		return
	}
	key := timeoff.BalanceKey{MemberID: plan.change.After.ID, PtoTypeID: column.ptoType.ID}
	available := p.balances.Get(key.MemberID, key.PtoTypeID).Available
	amount, err := p.amounts.parseAmount(text)
	switch {
	case err != nil:
		p.addCellProblem(plan.row, column.index, err)
	case amount.Equal(available):
	case lo.HasKey(p.keysInUse, key):
		p.report.KeptBalanceCount++
	case amount.IsNegative():
		p.addCellProblem(plan.row, column.index, apperror.Invalid("negative_opening_balance", "amount is %s, minimum is 0", amount))
	default:
		plan.balances = append(plan.balances, openingBalance{ptoType: column.ptoType, amount: amount, previousAmount: available})
	}
}

func (m *memberImport) writeBalances() error {
	var entries []model.PtoLedgerEntry
	for _, plan := range m.plans {
		for _, balance := range plan.balances {
			entries = append(entries, model.PtoLedgerEntry{
				MemberID:        plan.change.After.ID,
				PtoTypeID:       balance.ptoType.ID,
				Cause:           api.PtoLedgerCauseImport,
				AvailableChange: balance.amount.Sub(balance.previousAmount),
				Reason:          m.getFileName(),
			})
		}
	}
	return timeoff.PostLedgerEntries(m.tx, entries...)
}
