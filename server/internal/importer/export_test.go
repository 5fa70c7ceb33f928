package importer_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const yearExportPath = "/exports/shifts?from=2027-01-01T06:00:00Z&to=2028-01-01T06:00:00Z"

var formats = []string{"csv", "xlsx"}

func (f fixture) downloadRecords(path string) [][]string {
	return parseRecords(strings.TrimPrefix(f.downloadFile(path), "\uFEFF"))
}

func TestExportMembers_HasSampleColumnsAndValues(t *testing.T) {
	assert.Subset(t, startFixtureWithMembers(t).downloadRecords("/exports/members"), parseRecords(membersSample))
}

func TestExportMembers_ImportsWithoutChange(t *testing.T) {
	f := startFixtureWithMembers(t)
	f.importFile("members", "Badge,Vacation\n00417,4.615")
	unitIDs := []uuid.UUID{f.CreateUnit("Ward 3, East").ID, f.CreateUnit("=Annex").ID}
	f.CreateMember("Lund, Priya", func(input *api.MemberInput) { input.UnitIDs, input.Phone = &unitIDs, new("+1 555 0100") })
	f.CreateMember(`=HYPERLINK("x")`, func(input *api.MemberInput) { input.EmployeeNumber = new("0417") })

	for _, format := range formats {
		report := f.importFile("members", f.downloadFile("/exports/members?format="+format))

		assert.Equal(t, "add=0 update=0 skip=7", formatCounts(report), format)
		assert.Empty(t, report.NewUnitNames, format)
	}
}

func TestExportShifts_ImportsWithoutChange(t *testing.T) {
	f := startFixture(t)
	for _, displayName := range []string{"Lund, Priya", "Sam Lee", "Sam Lee", "Open", "@Cy"} {
		f.CreateShift(f.CreateMember(displayName), "07-02 07:00", "07-04 07:00", func(input *api.ShiftInput) { input.Notes = new("=1+1\r\n\"Bay 2\" ") })
	}
	f.CreateShift(nil, "07-02 07:00", "07-03 08:00")
	f.CreateShift(nil, "07-02 07:00", "07-03 08:00")
	f.CreateShift(nil, "11-06 19:00", "11-07 00:30", func(input *api.ShiftInput) {
		input.End = input.End.Add(2*time.Hour + time.Second) // The second 01:30 of the night when daylight saving ends.
	})

	for _, format := range formats {
		report := f.previewFile("shifts", f.downloadFile(yearExportPath+"&format="+format))

		assert.Equal(t, "add=0 update=0 skip=8", formatCounts(report), format)
	}
}

func TestExportShifts_ListsVisibleShiftsOfUnit(t *testing.T) {
	f := startFixture(t)
	f.CreateShift(f.CreateMember("Dana Whitlock"), "07-02 07:00", "07-04 07:00")
	f.CreateShift(nil, "07-03 07:00", "07-03 19:00", testserver.WithStatus(api.ShiftStatusDraft))
	f.CreateShift(nil, "07-04 07:00", "07-04 19:00", testserver.WithUnit(f.CreateUnit("Station 2")))

	records := f.downloadRecords(yearExportPath + "&unitId=" + f.Unit.ID.String())

	assert.Equal(t, parseRecords(shiftHeader+"2027-07-02,07:00,07:00 +2,Station 1,Paramedic,Dana Whitlock,"), records)
}

func TestExportShifts_RefusesRangeOverOneYear(t *testing.T) {
	startFixture(t).Admin.Get("/exports/shifts?from=2027-01-01T06:00:00Z&to=2028-01-03T06:00:00Z").RequireError(http.StatusBadRequest, "range_too_long")
}

func TestExport_RequiresAdmin(t *testing.T) {
	f := startFixture(t)
	supervisor := f.CreateSupervisor("Omar Reyes", f.Unit)

	responses := []*testserver.Response{supervisor.Get("/exports/members"), supervisor.Get(yearExportPath)}

	assert.Equal(t, []int{http.StatusForbidden, http.StatusForbidden}, testserver.ListStatuses(responses))
}

func TestDownloadTemplate_ImportsWithoutProblems(t *testing.T) {
	f := startFixture(t)

	members := f.importFile("members", f.downloadFile("/imports/template?kind=members&format=xlsx"))
	shifts := f.importFile("shifts", f.downloadFile("/imports/template?kind=shifts"))

	assert.Equal(t, []int{2, 4}, []int{members.AddCount, shifts.AddCount})
}
