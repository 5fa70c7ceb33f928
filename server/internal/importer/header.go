package importer

import (
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/api"
)

// fieldTitles lists the keys of the column titles of one field, the most specific first.
type fieldTitles struct {
	field api.ImportField
	keys  []string
}

func newFieldTitles(field api.ImportField, keyLists ...string) fieldTitles {
	return fieldTitles{field: field, keys: strings.Fields(strings.Join(keyLists, " "))}
}

const (
	nameKeys = `name fullname employeename membername staffname displayname employee member staffmember person staff
		lastfirst namelastfirst lastnamefirstname nombrecompleto nombre empleado miembro`
	unitKeys = `units unit stations station homestation stationnumber unitname ward precinct location site division
		department dept unidades unidad estacion`
	positionKeys = `positions position rank ranks jobtitle job classification qualifications title
		puestos puesto cargo rango`
	employeeNumberKeys = `employeenumber employeeid empnumber empid emplid staffnumber staffid personnelnumber payrollnumber
		payrollid badgenumber badgeid badge numerodeempleado placa`
)

var (
	firstNameTitles = newFieldTitles(api.ImportFieldFirstName, "firstname namefirst givenname forename fname first nombres")
	lastNameTitles  = newFieldTitles(api.ImportFieldLastName, "lastname namelast surname familyname lname last apellidos apellido")
	emailTitles     = newFieldTitles(api.ImportFieldEmail, "email emailaddress workemail employeeemail mail correoelectronico correo")

	parenthesesPattern = regexp.MustCompile(`\(.*\)|\[.*]`)
)

var titlesByKind = map[api.ImportKind][]fieldTitles{
	api.ImportKindMembers: {
		newFieldTitles(api.ImportFieldName, nameKeys),
		firstNameTitles,
		lastNameTitles,
		emailTitles,
		newFieldTitles(api.ImportFieldEmployeeNumber, employeeNumberKeys, "idnumber id"),
		newFieldTitles(api.ImportFieldRole, "role userrole accesslevel access permissions rol"),
		newFieldTitles(api.ImportFieldUnits, unitKeys),
		newFieldTitles(api.ImportFieldPositions, positionKeys),
		newFieldTitles(api.ImportFieldHireDate, "hiredate dateofhire datehired hired hiredon doh senioritydate startdate fechadecontratacion fechadeingreso"),
		newFieldTitles(api.ImportFieldPhone, "phone phonenumber mobile mobilephone mobilenumber cell cellphone cellnumber telephone tel workphone telefono celular movil"),
		newFieldTitles(api.ImportFieldBalance),
	},
	api.ImportKindShifts: {
		newFieldTitles(api.ImportFieldDate, "date shiftdate startdate workdate dutydate day fecha dia"),
		newFieldTitles(api.ImportFieldStart, "start starttime shiftstart starts begin begintime from timein in inicio horadeinicio entrada desde"),
		newFieldTitles(api.ImportFieldEnd, "end endtime shiftend ends finish finishtime stop to until timeout out fin horadefin salida hasta"),
		newFieldTitles(api.ImportFieldEndDate, "enddate finishdate fechadefin"),
		newFieldTitles(api.ImportFieldUnit, unitKeys),
		newFieldTitles(api.ImportFieldPosition, positionKeys, "role"),
		newFieldTitles(api.ImportFieldEmployee, "employee assignee assignedto", nameKeys, "worker personnel"),
		firstNameTitles,
		lastNameTitles,
		emailTitles,
		newFieldTitles(api.ImportFieldEmployeeNumber, employeeNumberKeys),
		newFieldTitles(api.ImportFieldNotes, "notes note shiftnotes comments comment remarks notas comentarios"),
	},
}

func listFields(kind api.ImportKind) []api.ImportField {
	fields := lo.Map(titlesByKind[kind], func(titles fieldTitles, _ int) api.ImportField { return titles.field })
	return slices.Insert(fields, 0, api.ImportFieldIgnored)
}

// parseTitle returns the field that a column title names. Of several columns for one field, the lowest rank is read.
func parseTitle(kind api.ImportKind, title string) (field api.ImportField, rank int) {
	for _, key := range []string{toTitleKey(title), toTitleKey(parenthesesPattern.ReplaceAllString(title, ""))} {
		for _, titles := range titlesByKind[kind] {
			if rank := slices.Index(titles.keys, key); rank >= 0 {
				return titles.field, rank
			}
		}
	}
	return api.ImportFieldIgnored, 0
}

// toTitleKey is toKey with the abbreviations of "number" spelled out.
func toTitleKey(title string) string {
	words := splitWords(strings.ReplaceAll(title, "#", " number "))
	return strings.Join(lo.Map(words, func(word string, _ int) string {
		return lo.Ternary(slices.Contains([]string{"no", "nr", "num", "nbr"}, word), "number", word)
	}), "")
}
