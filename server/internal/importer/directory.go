package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/model"
	"turnout/server/internal/spreadsheet"
)

var (
	// namedAddressPattern matches "Dana Whitlock <dana@example.org>".
	namedAddressPattern = regexp.MustCompile(`<([^<>]+@[^<>]+)>$`)
	// openShiftKeys are the keys of what rosters say in place of a name.
	openShiftKeys = []string{"open", "openshift", "vacant", "vacancy", "unassigned", "unfilled", "tbd", "tba", "vacante"}
)

// memberDirectory finds stored members, inactive ones too, by what a file says about them.
type memberDirectory struct {
	members         []*model.Member
	membersByID     map[uuid.UUID]*model.Member
	membersByEmail  map[string][]*model.Member
	membersByNumber map[string][]*model.Member
	membersByName   map[string][]*model.Member
}

func newMemberDirectory(storedMembers []model.Member) memberDirectory {
	members := lo.ToSlicePtr(storedMembers)
	groupMembers := func(getKey func(*model.Member) string) map[string][]*model.Member {
		return lo.OmitByKeys(lo.GroupBy(members, getKey), []string{""})
	}
	return memberDirectory{
		members:         members,
		membersByID:     lo.KeyBy(members, func(member *model.Member) uuid.UUID { return member.ID }),
		membersByEmail:  groupMembers(func(member *model.Member) string { return member.Email }),
		membersByNumber: groupMembers(func(member *model.Member) string { return toNumberKey(lo.FromPtr(member.EmployeeNumber)) }),
		membersByName:   groupMembers(func(member *model.Member) string { return toNameKey(member.DisplayName) }),
	}
}

// toNumberKey drops leading zeros, as a spreadsheet application does when it opens a CSV file.
func toNumberKey(employeeNumber string) string {
	return cmp.Or(strings.TrimLeft(foldText(employeeNumber), "0"), employeeNumber)
}

func toNameKey(name string) string { return toKey(reorderName(name)) }

func extractEmail(text string) string {
	if match := namedAddressPattern.FindStringSubmatch(text); match != nil {
		text = match[1]
	}
	return strings.TrimPrefix(strings.ToLower(text), "mailto:")
}

func (d memberDirectory) findByEmail(text string) []*model.Member {
	return d.membersByEmail[extractEmail(text)]
}

func (d memberDirectory) findByName(name string) []*model.Member {
	return d.membersByName[toNameKey(name)]
}

func (d memberDirectory) findByNumber(employeeNumber string) []*model.Member {
	matches := d.membersByNumber[toNumberKey(employeeNumber)]
	if exactMatch, found := lo.Find(matches, func(member *model.Member) bool { return *member.EmployeeNumber == employeeNumber }); found {
		return []*model.Member{exactMatch}
	}
	return matches
}

// findByReference returns the members whose email, employee number or name is text.
func (d memberDirectory) findByReference(text string) []*model.Member {
	if strings.Contains(text, "@") {
		return d.findByEmail(text)
	}
	return lo.Union(d.findByNumber(text), d.findByName(text))
}

// formatReference returns the shortest readable text that findByReference resolves to member alone.
func (d memberDirectory) formatReference(member *model.Member) string {
	if !isOpenShiftLabel(member.DisplayName) && slices.Equal(d.findByReference(member.DisplayName), []*model.Member{member}) {
		return member.DisplayName
	}
	return member.DisplayName + " <" + member.Email + ">"
}

func isOpenShiftLabel(text string) bool {
	return isPlaceholder(text) || slices.Contains(openShiftKeys, toKey(text))
}

// requireOneMember returns the only one of matches.
func requireOneMember(matches []*model.Member) (*model.Member, error) {
	switch len(matches) {
	case 0:
		return nil, apperror.Invalid("unknown_member", "value is no member's email, employee number or name")
	case 1:
		return matches[0], nil
	default:
		return nil, apperror.Invalid("ambiguous_member", "value matches %d members; use an email or employee number", len(matches)).
			WithParams(apperror.Params{"matchCount": len(matches)})
	}
}

// readName joins the name columns of a row. It also returns the field of the column to report a problem in.
func (t *table) readName(row spreadsheet.Row, fullNameField api.ImportField) (string, api.ImportField) {
	fullName, firstName, lastName := t.getCell(row, fullNameField), t.getCell(row, api.ImportFieldFirstName), t.getCell(row, api.ImportFieldLastName)
	switch {
	case fullName == "" && t.hasAnyColumn(api.ImportFieldLastName):
		return strings.TrimSpace(firstName + " " + lastName), api.ImportFieldLastName
	case firstName == "" && !lo.Every(splitWords(fullName), splitWords(lastName)):
		return fullName + " " + lastName, fullNameField // Beside "Surname", "Name" is the first name.
	case !t.hasAnyColumn(api.ImportFieldLastName) && !lo.Every(splitWords(fullName), splitWords(firstName)):
		return strings.TrimSpace(firstName + " " + fullName), fullNameField // Beside "First name", it is the last name.
	default:
		return fullName, fullNameField
	}
}
