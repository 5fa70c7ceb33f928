package importer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/member"
	"turnout/server/internal/spreadsheet"
)

// fieldsByAPIName maps member.Problem.Field to the column that holds the value.
var fieldsByAPIName = map[string]api.ImportField{
	"displayName":    api.ImportFieldName,
	"email":          api.ImportFieldEmail,
	"employeeNumber": api.ImportFieldEmployeeNumber,
	"role":           api.ImportFieldRole,
	"unitIds":        api.ImportFieldUnits,
	"positionIds":    api.ImportFieldPositions,
	"phone":          api.ImportFieldPhone,
}

// memberPlan is what one row does.
type memberPlan struct {
	row      spreadsheet.Row
	change   member.Change
	balances []openingBalance
}

func (p memberPlan) getAction() api.ImportAction {
	switch {
	case p.change.Before == nil:
		return api.ImportActionAdd
	case p.change.IsNoOp() && len(p.balances) == 0:
		return api.ImportActionSkip
	default:
		return api.ImportActionUpdate
	}
}

type memberImport struct {
	importRun
	dates dateParser
	plans []memberPlan
}

func (m *memberImport) planRows() error {
	m.dates = m.buildDateParser(m.tx.Today(), m.upload.DateOrder, api.ImportFieldHireDate)
	m.planChanges()
	for _, runStep := range []func() error{m.insertNewCatalogEntries, m.validateChanges, m.planBalances} {
		if err := runStep(); err != nil {
			return err
		}
	}
	for _, plan := range m.plans {
		m.countRow(plan.row, plan.getAction(), func() api.ImportRow { return m.toSampleRow(plan) })
	}
	m.report.InvitationCount = lo.Ternary(m.upload.SendInvitations, m.report.AddCount, 0)
	return nil
}

func (m *memberImport) planChanges() {
	rowNumbersByEmail := map[string]int{}
	for _, row := range m.listAlignedRows() {
		stored := m.findStoredMember(row)
		if stored == nil && m.getValue(row, api.ImportFieldEmail) == "" {
			continue
		}
		change := m.buildChange(row, stored)
		email := lo.FromPtrOr(stored, change.After).Email
		if otherRowNumber, isDuplicate := rowNumbersByEmail[email]; isDuplicate {
			m.addProblem(row, api.ImportFieldEmail, apperror.Invalid("duplicate_member", "row %d describes the same member", otherRowNumber).
				WithParams(apperror.Params{"otherRowNumber": otherRowNumber}))
			continue
		}
		rowNumbersByEmail[email] = row.Number
		m.plans = append(m.plans, memberPlan{row: row, change: change})
	}
}

func (m *memberImport) listChanges() []member.Change {
	return lo.Map(m.plans, func(plan memberPlan, _ int) member.Change { return plan.change })
}

func (m *memberImport) validateChanges() error {
	problems, err := member.FindProblems(m.tx, m.listChanges())
	for _, problem := range problems {
		row := m.plans[problem.ChangeIndex].row
		if apperror.HasCode(problem.Err, "blank_name") {
			_, nameField := m.readName(row, api.ImportFieldName)
			m.addEmptyCellProblem(row, nameField, newMissingValueError(nameField))
		} else {
			m.addProblem(row, fieldsByAPIName[problem.Field], problem.Err)
		}
	}
	return err
}

func (m *memberImport) writeRows() ([]uuid.UUID, error) {
	if err := member.ApplyChanges(m.tx, m.listChanges()); err != nil {
		return nil, err
	}
	if m.upload.SendInvitations {
		if err := member.QueueInvitations(m.tx, m.listMemberIDs(api.ImportActionAdd)); err != nil {
			return nil, err
		}
	}
	return m.listMemberIDs(api.ImportActionAdd, api.ImportActionUpdate), m.writeBalances()
}

func (m *memberImport) listMemberIDs(actions ...api.ImportAction) []uuid.UUID {
	return lo.FilterMap(m.plans, func(plan memberPlan, _ int) (uuid.UUID, bool) {
		return plan.change.After.ID, lo.Contains(actions, plan.getAction())
	})
}
