package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
	"turnout/server/test/testserver"
)

func TestImportMembers_StoresEveryColumn(t *testing.T) {
	f := startFixture(t)

	f.importFile("members", membersSample)

	omar := f.getMember("Omar Reyes")
	assert.Equal(t, []any{"omar.reyes@example.org", "00112", api.RoleSupervisor, 2, 2, orgtime.Date("2004-09-27"), "555-0102"},
		[]any{omar.Email, *omar.EmployeeNumber, omar.Role, len(omar.UnitIDs), len(omar.PositionIDs), *omar.HireDate, *omar.Phone})
	assert.Equal(t, []string{"288", "410.25"}, f.listAvailableAmounts("Omar Reyes"))
}

func TestImportMembers_RepeatChangesNothing(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)
	auditEntryCount := f.countRows("audit_entries")

	report := f.importFile("members", membersSample)

	assert.Equal(t, "add=0 update=0 skip=4", formatCounts(report))
	assert.Equal(t, auditEntryCount, f.countRows("audit_entries"))
}

func TestImportMembers_RepeatKeepsSpentBalance(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)
	vacation := f.listBalances("Dana Whitlock")[0]
	f.Admin.Post("/members/"+vacation.MemberID.String()+"/pto-adjustments", testserver.JSON{"ptoTypeId": vacation.PtoTypeID, "amount": -24, "reason": "Taken"}).RequireSuccess()

	report := f.importFile("members", membersSample)

	assert.Equal(t, 1, report.KeptBalanceCount)
	assert.Equal(t, []string{"96.5", "96"}, f.listAvailableAmounts("Dana Whitlock"))
}

func TestImportMembers_CorrectsUnusedOpeningBalance(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)

	f.importFile("members", "Badge,Vacation\n417,130\n")

	assert.Equal(t, []string{"130", "96"}, f.listAvailableAmounts("Dana Whitlock"))
}

func TestImportMembers_KeepsStoredData(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)
	header, _, _ := strings.Cut(membersSample, "\n")

	for name, content := range map[string]string{
		"missing columns":  "Name,Email\nOmar Reyes,omar.reyes@example.org",
		"empty cells":      header + "\n,omar.reyes@example.org,,,,,,,,",
		"placeholders":     header + "\nOmar Reyes,omar.reyes@example.org,-,,n/a,-,N/A,-,-,n/a",
		"other spelling":   header + "\n\"REYES, OMAR\",OMAR.REYES@example.org,112,Supervisor,station 2; STATION1,,9/27/04,,288.0,",
		"curly apostrophe": "Name,Email\nSiobhán O’Neill,siobhan.oneill@example.org",
		"last name only":   "Last Name,Email\nReyes,omar.reyes@example.org",
	} {
		assert.Equal(t, "add=0 update=0 skip=1", formatCounts(f.previewFile("members", content)), name)
	}
}

func TestImportMembers_ChangesEmailWhenNumberAndNameAgree(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)

	report := f.importFile("members", strings.Replace(membersSample, "dana.whitlock@", "dana@", 1))

	assert.Equal(t, []api.ImportField{api.ImportFieldEmail}, report.SampleRows[0].ChangedFields)
	assert.Equal(t, "dana@example.org", f.getMember("Dana Whitlock").Email)
}

func TestImportMembers_InvitesOnlyNewMembersOnRequest(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", "Name,Email\nDana Whitlock,dana.whitlock@example.org")

	report := f.importFile("members", membersSample, formFields{"sendInvitations": "true"})

	assert.Equal(t, []int{3, 3}, []int{report.InvitationCount, f.countRows("invitations")})
}

func TestImportMembers_ReportsMissingColumnOnce(t *testing.T) {
	report := startFixture(t).previewFile("members", "Email,Role\namy@example.org,worker\nben@example.org,worker")

	assert.Equal(t, []string{"0//missing_column"}, formatProblems(report))
}

func TestImportMembers_ReportsProblems(t *testing.T) {
	f := startFixture(t)
	f.importFile("members", membersSample)
	f.CreateMember("Omar Reyes")

	for expectedProblem, content := range map[string]string{
		"0//missing_column":                 "Phone,Rank\n555-0101,Captain",
		"0/Sick Days/balance_unit_mismatch": "Name,Sick Days\nDana Whitlock,4",
		"2/Email/invalid_email":             "Name,Email\nAmy Zhou,amy at example.org",
		"2/Email/email_required":            "Name,Email\nAmy Zhou,",
		"2/Name/missing_value":              "Name,Email\n,amy@example.org",
		"2/Name/ambiguous_member":           "Name,Vacation\nOmar Reyes,5",
		"2/Role/unknown_role":               "Name,Role\nDana Whitlock,Chief",
		"2/Role/last_admin":                 "Email,Role\nadmin@example.org,worker",
		"2/Badge/employee_number_taken":     "Name,Email,Badge\nAmy Zhou,amy@example.org,00417",
		"2/Units/text_too_long":             "Name,Units\nDana Whitlock," + strings.Repeat("x", 81),
		"2/Sick/negative_opening_balance":   "Name,Sick\nDana Whitlock,-4",
		"2//extra_cells":                    "Name,Vacation,Sick\nDana Whitlock,120,5,96",
		"3/Email/duplicate_member":          "Name,Email\nAmy Zhou,amy@example.org\nAmy Z,AMY@example.org",
		"3/Hire Date/unreadable_date":       "Badge,Hire Date\n417,3/14/2016\n112,27/9/2004",
	} {
		assert.Equal(t, []string{expectedProblem}, formatProblems(f.previewFile("members", content)))
	}
}
