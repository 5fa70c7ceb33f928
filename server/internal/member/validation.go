package member

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/mail"
	"turnout/server/internal/model"
	"turnout/server/internal/organization"
)

const maxOptionalTextLength = 40

// Problem is a reason that one of a list of changes cannot be applied.
type Problem struct {
	ChangeIndex int
	// Field is the API name of the field at fault.
	Field string
	// Err is an *apperror.Error.
	Err error
}

// FindProblems checks the members as they would be after all of changes, with a constant number of queries.
func FindProblems(tx *database.Tx, changes []Change) ([]Problem, error) {
	var problems []Problem
	for _, findProblems := range []func(*database.Tx, []Change) ([]Problem, error){findFieldProblems, findDuplicates, findLastAdminProblems} {
		found, err := findProblems(tx, changes)
		if err != nil {
			return nil, err
		}
		problems = append(problems, found...)
	}
	return problems, nil
}

func findFieldProblems(tx *database.Tx, changes []Change) ([]Problem, error) {
	archivedNames, err := loadArchivedNames(tx, changes)
	if err != nil {
		return nil, err
	}
	var problems []Problem
	for index, change := range changes {
		addProblem := func(field string, err error) {
			if err != nil {
				problems = append(problems, Problem{ChangeIndex: index, Field: field, Err: err})
			}
		}
		before, after := lo.FromPtr(change.Before), change.After
		_, emailErr := mail.NormalizeAddress(after.Email)
		addProblem("email", emailErr)
		addProblem("displayName", organization.ValidateName(after.DisplayName))
		addProblem("phone", organization.ValidateLength(lo.FromPtr(after.Phone), maxOptionalTextLength))
		addProblem("employeeNumber", organization.ValidateLength(lo.FromPtr(after.EmployeeNumber), maxOptionalTextLength))
		addProblem("unitIds", requireNoneArchived(lo.Without(after.UnitIDs, before.UnitIDs...), archivedNames))
		addProblem("positionIds", requireNoneArchived(lo.Without(after.PositionIDs, before.PositionIDs...), archivedNames))
	}
	return problems, nil
}

// loadArchivedNames returns the archived units and positions of changes. It fails with 404 for an unknown id.
func loadArchivedNames(tx *database.Tx, changes []Change) (database.Names, error) {
	units, err := database.GetByIDs[model.Unit](tx, lo.FlatMap(changes, func(change Change, _ int) []uuid.UUID { return change.After.UnitIDs }))
	if err != nil {
		return nil, err
	}
	positions, err := database.GetByIDs[model.Position](tx, lo.FlatMap(changes, func(change Change, _ int) []uuid.UUID { return change.After.PositionIDs }))
	return lo.Assign(
		lo.FilterSliceToMap(units, func(unit model.Unit) (uuid.UUID, string, bool) { return unit.ID, unit.Name, unit.Archived }),
		lo.FilterSliceToMap(positions, func(position model.Position) (uuid.UUID, string, bool) {
			return position.ID, position.Name, position.Archived
		}),
	), err
}

func requireNoneArchived(addedIDs []uuid.UUID, archivedNames database.Names) error {
	for _, id := range addedIDs {
		if name, isArchived := archivedNames[id]; isArchived {
			return organization.NewArchivedError(id, name)
		}
	}
	return nil
}

// findDuplicates reports each email and employeeNumber that a stored member or an earlier change has.
func findDuplicates(tx *database.Tx, changes []Change) ([]Problem, error) {
	emails := lo.Map(changes, func(change Change, _ int) string { return change.After.Email })
	employeeNumbers := lo.Map(changes, func(change Change, _ int) string { return lo.FromPtr(change.After.EmployeeNumber) })
	owners, err := database.FindAll[model.Member](tx.Query().Select("id", "display_name", "email", "employee_number").
		Where("email = ANY(?) OR employee_number = ANY(?)", pq.StringArray(emails), pq.StringArray(employeeNumbers)))
	if err != nil {
		return nil, err
	}

	var problems []Problem
	checkField := func(field, errorCode string, getValue func(model.Member) string) {
		ownersByValue := lo.KeyBy(owners, getValue)
		for index, change := range changes {
			value := getValue(change.After)
			if owner, isTaken := ownersByValue[value]; !isTaken {
				ownersByValue[value] = change.After
			} else if value != "" && owner.ID != change.After.ID {
				refusal := apperror.Conflict(errorCode, "%s belongs to member id=%s", field, owner.ID)
				problems = append(problems, Problem{ChangeIndex: index, Field: field, Err: refusal.WithParams(apperror.Params{"memberName": owner.DisplayName})})
			}
		}
	}
	checkField("email", "email_taken", func(member model.Member) string { return member.Email })
	checkField("employeeNumber", "employee_number_taken", func(member model.Member) string { return lo.FromPtr(member.EmployeeNumber) })
	return problems, nil
}

// findLastAdminProblems reports the last change that removes an admin, when no active admin would remain.
func findLastAdminProblems(tx *database.Tx, changes []Change) ([]Problem, error) {
	removal, index, found := lo.FindLastIndexOf(changes, Change.removesAdmin)
	if !found || lo.SomeBy(changes, func(change Change) bool { return isActiveAdmin(change.After) }) {
		return nil, nil
	}
	changedIDs := lo.Map(changes, func(change Change, _ int) uuid.UUID { return change.After.ID })
	otherAdmin, err := database.FindFirst[model.Member](tx.Query().Where("active AND role = ? AND id <> ALL(?)", api.RoleAdmin, model.IDList(changedIDs)))
	if err != nil || otherAdmin != nil {
		return nil, err
	}
	refusal := apperror.Conflict("last_admin", "member id=%s is the last active admin", removal.After.ID)
	return []Problem{{ChangeIndex: index, Field: lo.Ternary(removal.After.Active, "role", "active"), Err: refusal}}, nil
}
