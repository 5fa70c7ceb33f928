package importer

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

var memberFieldsByHeader = map[string]string{
	"E-mail,Badge,Rank,Station":                         "email,employee_number,positions,units",
	"FIRST_NAME,Last name ,Emp. No.,Cell #":             "first_name,last_name,employee_number,phone",
	"Hire Date (MM/DD/YYYY),Unit(s),Shoe size":          "hire_date,units,ignored",
	"ID,Employee #,Department,Station":                  "ignored,employee_number,ignored,units",
	"Email,Email,Supervisor Email":                      "email,ignored,ignored",
	"Sick Leave (hrs),Vacation Balance,Sick Hours Used": "balance,balance,ignored",
	"Nombre,Correo electrónico,Teléfono,Vacaciones":     "name,email,phone,balance",
}

func mapHeader(t *testing.T, kind api.ImportKind, header string, overrides ...api.ImportColumnOverride) []string {
	columns, err := columnMapper{kind: kind}.mapColumns(strings.Split(header, ","), overrides)
	require.NoError(t, err)
	return lo.Map(columns, func(column column, _ int) string { return string(column.field) })
}

func TestMapColumns_RecognizesMemberTitles(t *testing.T) {
	for header, expectedFields := range memberFieldsByHeader {
		assert.Equal(t, strings.Split(expectedFields, ","), mapHeader(t, api.ImportKindMembers, header), header)
	}
}

func TestMapColumns_PrefersDateToWeekday(t *testing.T) {
	assert.Equal(t, []string{"ignored", "date", "start", "end", "employee"}, mapHeader(t, api.ImportKindShifts, "Day,Date,From,To,Assigned To"))
}

func TestMapColumns_MovesFieldToOverriddenColumn(t *testing.T) {
	fields := mapHeader(t, api.ImportKindMembers, "Email,Contact", api.ImportColumnOverride{Index: 1, Field: api.ImportFieldEmail})

	assert.Equal(t, []string{"ignored", "email"}, fields)
}

func TestBuildPtoType_FindsStoredTypeBySynonym(t *testing.T) {
	annualLeave := model.PtoType{ID: model.NewID(), Name: "Annual Leave"}

	assert.Equal(t, annualLeave, buildPtoType([]model.PtoType{annualLeave}, "Vacation Hours"))
}

func TestBuildPtoType_TakesNameAndUnitOfNewTypeFromTitle(t *testing.T) {
	assert.Equal(t, model.PtoType{Name: "Personal", Unit: api.PtoUnitDays}, buildPtoType(nil, "Personal Balance (days)"))
}

func FuzzMapColumns(f *testing.F) {
	for header := range memberFieldsByHeader {
		f.Add(header)
	}
	f.Add(strings.Join(shiftTitles, ","))
	f.Fuzz(func(t *testing.T, header string) {
		for kind := range titlesByKind {
			fields := lo.Without(mapHeader(t, kind, header), "ignored", "balance")
			require.Empty(t, lo.FindDuplicates(fields))
			for _, field := range fields {
				require.Contains(t, listFields(kind), api.ImportField(field))
			}
		}
	})
}
