package upgrade_test

import (
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const (
	sampleRange  = "from=2027-01-01T06:00:00Z&to=2027-03-01T06:00:00Z"
	samplePeriod = "period=2027-01-08"
)

var (
	workerPaths = []string{
		"/me", "/prefs", "/clock", "/pto", "/timeoff", "/messages", "/notifications", "/calendar-subscription", "/requests?tab=mine",
		"/timecard?" + samplePeriod, "/corrections?" + samplePeriod, "/overtime?" + samplePeriod,
	}
	adminPaths = []string{
		"/organization", "/members", "/messages/sent", "/notifications", "/pto/balances", "/rotations", "/staffing-requirements",
		"/shifts?" + sampleRange, "/events?" + sampleRange, "/timeoff/days?" + sampleRange,
		"/coverage?startDate=2027-01-18&endDate=2027-01-24", "/audit-entries?limit=200",
		"/pay-rules", "/pay-codes", "/payroll-exports", "/timecards?" + samplePeriod,
	}
	// adminPathFormatsByTable lists the paths that take the id of each row of a table.
	adminPathFormatsByTable = map[string][]string{
		"accrual_policies":  {"/accrual-policies/%s", "/accrual-policies/%s/members"},
		"bids":              {"/requests/%s?kind=bid"},
		"corrections":       {"/corrections/%s", "/requests/%s?kind=correction"},
		"events":            {"/events/%s"},
		"members":           {"/members/%s"},
		"messages":          {"/messages/%s", "/messages/%s/recipients"},
		"pay_rules":         {"/pay-rules/%s/members"},
		"payroll_exports":   {"/payroll-exports/%s"},
		"rotations":         {"/rotations/%s", "/rotations/%s/memberships"},
		"shifts":            {"/shifts/%s", "/shifts/%s/bids", "/shifts/%s/awards", "/shifts/%s/history"},
		"swap_requests":     {"/swaps/%s", "/requests/%s?kind=swap"},
		"time_off_requests": {"/timeoff/%s", "/requests/%s?kind=time_off"},
	}
	// internalTables have rows whose ids are in no response.
	internalTables = []string{"sessions", "sign_in_challenges", "calendar_subscriptions", "generations"}
)

func TestUpgrade(t *testing.T) {
	if *releaseToWrite != "" {
		writeRelease(t, *releaseToWrite)
	}
	dumpPaths := lo.Must(filepath.Glob("testdata/*.sql"))
	require.NotEmpty(t, dumpPaths)

	for _, dumpPath := range dumpPaths {
		t.Run(filepath.Base(dumpPath), func(t *testing.T) {
			server := startUpgradedServer(t, dumpPath)

			server.assertEveryRecordIsReturned(t)
			server.assertFiguresAreUnchanged(t)
			server.assertPayrollIsStillClosed(t)
			server.assertOutboxesAreSent(t)
			server.assertImportIsNotRepeated(t)
		})
	}
}

func (s upgradedServer) assertEveryRecordIsReturned(t *testing.T) {
	responseText := s.readAllPaths()
	for table, ids := range lo.OmitByKeys(s.dumpedIDs, internalTables) {
		assert.NotEmpty(t, ids, "rows of %s", table)
		assert.Empty(t, lo.Reject(ids, func(id string, _ int) bool { return strings.Contains(responseText, id) }), "ids of %s in no response", table)
	}
}

// readAllPaths returns the concatenated bodies. The client validates each one against openapi.yaml.
func (s upgradedServer) readAllPaths() string {
	var responseText strings.Builder
	appendBody := func(response *testserver.Response) {
		response.RequireSuccess()
		responseText.Write(response.Body)
	}
	for _, path := range workerPaths {
		appendBody(s.worker.Get("%s", path))
		appendBody(s.colleague.Get("%s", path))
	}
	for _, ptoTypeID := range s.dumpedIDs["pto_types"] {
		appendBody(s.worker.Get("/pto/ledger?ptoTypeId=%s", ptoTypeID))
	}
	for _, path := range adminPaths {
		appendBody(s.admin.Get("%s", path))
	}
	for table, pathFormats := range adminPathFormatsByTable {
		for _, pathFormat := range pathFormats {
			for _, id := range s.dumpedIDs[table] {
				appendBody(s.admin.Get(pathFormat, id))
			}
		}
	}
	return responseText.String()
}

func (s upgradedServer) assertFiguresAreUnchanged(t *testing.T) {
	assert.Equal(t, 510, testserver.Decode[api.Timecard](s.worker.Get("/timecard?"+samplePeriod)).TotalMinutes)
	balances := testserver.Decode[api.PtoOverview](s.worker.Get("/pto")).Balances
	assert.ElementsMatch(t, []float64{36.615, 0.5}, lo.Map(balances, func(balance api.PtoBalance, _ int) float64 { return balance.Available }))
	assert.EqualValues(t, 120, testserver.Decode[api.Preferences](s.worker.Get("/prefs")).ReminderOffsetMin)
	const expectedEntryCount = 5 // Three shifts, a day off and an event.
	assert.Equal(t, expectedEntryCount, strings.Count(string(s.NewClientWithToken("").Get("%s", s.state.FeedPath).Body), "BEGIN:VEVENT"))
}

func (s upgradedServer) assertPayrollIsStillClosed(t *testing.T) {
	assert.Equal(t, s.state.PayrollFile, string(s.admin.Get("/payroll-exports/%s/file?format=csv", s.dumpedIDs["payroll_exports"][0]).Body))
	s.admin.Post("/payroll-exports", JSON{"period": "2027-01-08"}).RequireError(http.StatusConflict, "nothing_to_export")
}

func (s upgradedServer) assertOutboxesAreSent(t *testing.T) {
	require.NoError(t, s.App.Services.Notification.DrainOutbox(t.Context()))
	require.NoError(t, s.App.Services.Member.SendInvitations(t.Context()))

	assert.Len(t, s.PushSender.ListMessages(), len(s.dumpedIDs["notifications"]))
	assert.Len(t, s.Mailer.ListMessages(), 1)
}

// assertImportIsNotRepeated depends on the stored fingerprint of the row, because its shift was moved after the import.
func (s upgradedServer) assertImportIsNotRepeated(t *testing.T) {
	importShiftFile(s.admin)

	assert.Len(t, testserver.Decode[api.ShiftList](s.admin.Get("/shifts?"+sampleRange)).Items, len(s.dumpedIDs["shifts"]))
}
