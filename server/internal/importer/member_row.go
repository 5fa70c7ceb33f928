package importer

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/member"
	"turnout/server/internal/model"
	"turnout/server/internal/spreadsheet"
)

var keysByRole = map[api.Role][]string{
	api.RoleWorker:     {"worker", "member", "employee", "staff", "user", "personal", "trabajador", "trabajadora", "empleado", "empleada", "miembro"},
	api.RoleSupervisor: {"supervisor", "supervisora", "manager"},
	api.RoleAdmin:      {"admin", "administrator", "administrador", "administradora"},
}

func parseRole(text string) (api.Role, error) {
	role, found := lo.FindKeyBy(keysByRole, func(_ api.Role, keys []string) bool { return slices.Contains(keys, toKey(text)) })
	if !found {
		return "", apperror.Invalid("unknown_role", "role is not worker, supervisor or admin")
	}
	return role, nil
}

// findStoredMember returns the member whom row describes, or nil for a new one.
func (m *memberImport) findStoredMember(row spreadsheet.Row) *model.Member {
	name, nameField := m.readName(row, api.ImportFieldName)
	email, employeeNumber := m.getValue(row, api.ImportFieldEmail), m.getValue(row, api.ImportFieldEmployeeNumber)
	numberMatches, nameMatches := m.directory.findByNumber(employeeNumber), m.directory.findByName(name)
	if email != "" {
		// A new email signs in to the member's records, so the employee number and the name must both agree.
		return lo.FirstOrEmpty(slices.Concat(m.directory.findByEmail(email), lo.Intersect(numberMatches, nameMatches)))
	}

	matches := lo.Filter(nameMatches, func(match *model.Member, _ int) bool { return employeeNumber == "" || match.EmployeeNumber == nil })
	if len(numberMatches) > 0 {
		matches = lo.Ternary(name == "", numberMatches, lo.Intersect(numberMatches, nameMatches))
	}
	if len(matches) == 0 {
		m.addEmptyCellProblem(row, api.ImportFieldEmail, apperror.Invalid("email_required", "row matches no member, and a new member requires an email"))
		return nil
	}
	stored, err := requireOneMember(matches)
	m.addProblem(row, nameField, err)
	return stored
}

// buildChange returns the change that row makes to stored, or the creation when stored is nil.
func (m *memberImport) buildChange(row spreadsheet.Row, stored *model.Member) member.Change {
	if stored != nil {
		return member.BuildUpdate(*stored, m.readPatch(row, *stored))
	}
	blankMember := member.BuildCreation(m.tx.Organization.ID, api.MemberInput{}).After
	return member.Change{After: member.BuildUpdate(blankMember, m.readPatch(row, blankMember)).After}
}

// readPatch leaves out each field whose cell is empty, or only spells the current value differently.
func (m *memberImport) readPatch(row spreadsheet.Row, current model.Member) api.MemberPatch {
	patch := api.MemberPatch{
		Email:       lo.EmptyableToPtr(extractEmail(m.getValue(row, api.ImportFieldEmail))),
		DisplayName: m.readDisplayName(row, current.DisplayName),
		Role:        lo.EmptyableToPtr(lo.FromPtr(parseOptionalCell(m.table, row, api.ImportFieldRole, parseRole))),
		UnitIDs:     m.readIDs(row, api.ImportFieldUnits, m.units, current.UnitIDs),
		PositionIDs: m.readIDs(row, api.ImportFieldPositions, m.positions, current.PositionIDs),
	}
	if phone := m.getValue(row, api.ImportFieldPhone); isNewNumber(phone, current.Phone) {
		patch.Phone.Set(phone)
	}
	if employeeNumber := m.getValue(row, api.ImportFieldEmployeeNumber); isNewNumber(employeeNumber, current.EmployeeNumber) {
		patch.EmployeeNumber.Set(employeeNumber)
	}
	if hireDate := parseOptionalCell(m.table, row, api.ImportFieldHireDate, m.dates.parseDate); hireDate != nil {
		patch.HireDate.Set(*hireDate)
	}
	return patch
}

// isNewNumber is false for the current value without the leading zeros or plus sign that a spreadsheet drops.
func isNewNumber(text string, current *string) bool {
	currentText := normalizeText(lo.FromPtr(current))
	return !slices.Contains([]string{"", currentText, strings.TrimLeft(currentText, "+0")}, text)
}

func (m *memberImport) readDisplayName(row spreadsheet.Row, currentName string) *string {
	name, _ := m.readName(row, api.ImportFieldName)
	isPartial := m.getCell(row, api.ImportFieldName) == "" &&
		(m.getCell(row, api.ImportFieldFirstName) == "" || m.getCell(row, api.ImportFieldLastName) == "")
	isCurrentName := strings.EqualFold(reorderName(normalizeText(name)), reorderName(normalizeText(currentName)))
	if isCurrentName || (isPartial && currentName != "") {
		return nil
	}
	return new(reorderName(name))
}

func (m *memberImport) readIDs(row spreadsheet.Row, field api.ImportField, catalog *catalog, currentIDs []uuid.UUID) *[]uuid.UUID {
	if m.getCell(row, field) == catalog.formatList(currentIDs) {
		return nil
	}
	ids := parseOptionalCell(m.table, row, field, catalog.resolveList)
	if ids == nil || lo.ElementsMatch(lo.Uniq(*ids), currentIDs) {
		return nil
	}
	return ids
}

func listChangedFields(plan memberPlan) []api.ImportField {
	before, after := lo.FromPtr(plan.change.Before), plan.change.After
	isChanged := map[api.ImportField]bool{
		api.ImportFieldName:           before.DisplayName != after.DisplayName,
		api.ImportFieldEmail:          before.Email != after.Email,
		api.ImportFieldEmployeeNumber: lo.FromPtr(before.EmployeeNumber) != lo.FromPtr(after.EmployeeNumber),
		api.ImportFieldRole:           before.Role != after.Role,
		api.ImportFieldUnits:          !slices.Equal(before.UnitIDs, after.UnitIDs),
		api.ImportFieldPositions:      !slices.Equal(before.PositionIDs, after.PositionIDs),
		api.ImportFieldHireDate:       lo.FromPtr(before.HireDate) != lo.FromPtr(after.HireDate),
		api.ImportFieldPhone:          lo.FromPtr(before.Phone) != lo.FromPtr(after.Phone),
		api.ImportFieldBalance:        len(plan.balances) > 0,
	}
	return lo.Filter(listFields(api.ImportKindMembers), func(field api.ImportField, _ int) bool { return isChanged[field] })
}

func (m *memberImport) toSampleRow(plan memberPlan) api.ImportRow {
	after := plan.change.After
	return api.ImportRow{
		ChangedFields: listChangedFields(plan),
		Member: &api.ImportMember{
			DisplayName:    after.DisplayName,
			Email:          after.Email,
			Role:           after.Role,
			EmployeeNumber: after.EmployeeNumber,
			Phone:          after.Phone,
			HireDate:       after.HireDate,
			UnitNames:      m.units.listNames(after.UnitIDs),
			PositionNames:  m.positions.listNames(after.PositionIDs),
			Balances: lo.Map(plan.balances, func(balance openingBalance, _ int) api.ImportBalance {
				return api.ImportBalance{PtoTypeName: balance.ptoType.Name, Unit: balance.ptoType.Unit, Amount: balance.amount.InexactFloat64()}
			}),
		},
	}
}
