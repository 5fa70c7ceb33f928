package importer_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

const ambiguousDateFile = "Name,Email,Hire Date\nDana Whitlock,dana@example.org,03/04/2016\n"

func TestImport_DryRunWritesNothing(t *testing.T) {
	f := startFixture(t)
	auditEntryCount := f.countRows("audit_entries")

	report := f.importFile("members?dryRun", membersSample)

	assert.Equal(t, "add=4 update=0 skip=0", formatCounts(report))
	assert.Equal(t, []int{1, 1, 0, auditEntryCount}, []int{f.countRows("members"), f.countRows("units"), f.countRows("pto_types"), f.countRows("audit_entries")})
}

func TestImport_ListsNewCatalogNames(t *testing.T) {
	report := startFixture(t).previewFile("members", membersSample)

	assert.Equal(t, []string{"Station 2"}, report.NewUnitNames)
	assert.Equal(t, []string{"Captain", "Firefighter", "Engineer"}, report.NewPositionNames)
	assert.Equal(t, []string{"Vacation", "Sick"}, report.NewPtoTypeNames)
}

func TestImport_RefusesWholeFileForOneProblem(t *testing.T) {
	f := startFixture(t)

	refusal := f.sendFile("/imports/members", strings.Replace(membersSample, "2019-11-18", "soon", 1)).
		RequireError(http.StatusUnprocessableEntity, "import_has_problems")

	assert.Contains(t, refusal.Reason, `row=5 column="Hire Date" value="soon"`)
	assert.Equal(t, []int{1, 1}, []int{f.countRows("members"), f.countRows("units")})
}

func TestImport_RequiresAdmin(t *testing.T) {
	f := startFixture(t)

	f.CreateSupervisor("Omar Reyes", f.Unit).UploadFile("/imports/members?dryRun=true", "roster.csv", []byte(membersSample), nil).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestImport_RefusesFileOver10MB(t *testing.T) {
	startFixture(t).sendFile("/imports/members", strings.Repeat("a", 10<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestImport_RefusesInvalidOptions(t *testing.T) {
	f := startFixture(t)

	for _, fields := range []formFields{
		{"columns": "{"}, {"columns": `[{"index":10,"field":"name"}]`}, {"columns": `[{"index":0,"field":"start"}]`},
		{"dateOrder": "year_first"}, {"sendInvitations": "maybe"}, {"sheetName": "July"},
	} {
		f.sendFile("/imports/members", membersSample, fields).RequireError(http.StatusBadRequest, "invalid_request")
	}
}

func TestImport_RefusesPtoTypeOfOtherOrganization(t *testing.T) {
	f := startFixture(t)
	ptoType := f.CreateOrganization("OTHER").CreatePtoType("Vacation", api.PtoUnitHours)

	f.sendFile("/imports/members", membersSample, formFields{"columns": `[{"index":8,"field":"balance","ptoTypeId":"` + ptoType.ID.String() + `"}]`}).
		RequireError(http.StatusNotFound, "not_found")
}

func TestImport_AppliesColumnOverrides(t *testing.T) {
	f := startFixture(t)

	f.importFile("members", "Who,Contact\nDana Whitlock,dana@example.org\n", formFields{"columns": `[{"index":0,"field":"name"},{"index":1,"field":"email"}]`})

	assert.Equal(t, "dana@example.org", f.getMember("Dana Whitlock").Email)
}

func TestImport_AsksForUnsettledDateOrder(t *testing.T) {
	report := startFixture(t).previewFile("members", ambiguousDateFile)

	assert.Equal(t, &api.ImportDateQuestion{Value: "03/04/2016", MonthFirstDate: "2016-03-04", DayFirstDate: "2016-04-03"}, report.DateQuestion)
	assert.Equal(t, []string{"2/Hire Date/date_order_required"}, formatProblems(report))
}

func TestImport_UsesChosenDateOrder(t *testing.T) {
	f := startFixture(t)

	f.importFile("members", ambiguousDateFile, formFields{"dateOrder": "day_first"})

	assert.Equal(t, orgtime.Date("2016-04-03"), *f.getMember("Dana Whitlock").HireDate)
}

func TestImport_ConcurrentRepeatAddsRowsOnce(t *testing.T) {
	f := startFixture(t)
	sendImport := func() *testserver.Response {
		return f.sendFile("/imports/shifts", shiftHeader+"2027-07-02,07:00,19:00,Station 9,Paramedic,,\n")
	}

	responses := testserver.RunConcurrently(sendImport, sendImport)

	assert.Equal(t, []int{http.StatusOK, http.StatusOK}, testserver.ListStatuses(responses))
	assert.Len(t, f.listShifts(), 1)
}
