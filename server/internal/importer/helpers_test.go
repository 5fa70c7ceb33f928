package importer_test

import (
	_ "embed"
	"fmt"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/test/testserver"
)

const shiftHeader = "Date,Start,End,Unit,Position,Employee,Notes\n"

var (
	//go:embed testdata/members.csv
	membersSample string
	//go:embed testdata/shifts.csv
	shiftsSample string
)

type formFields = map[string]string

type fixture struct {
	*testserver.Server
	t testing.TB
}

func startFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{Server: testserver.Start(t), t: t}
}

func (f fixture) sendFile(path, content string, fields ...formFields) *testserver.Response {
	return f.Admin.UploadFile(path, "roster.csv", []byte(content), lo.Assign(fields...))
}

func (f fixture) importFile(kind, content string, fields ...formFields) api.ImportReport {
	return testserver.Decode[api.ImportReport](f.sendFile("/imports/"+kind, content, fields...))
}

func (f fixture) previewFile(kind, content string, fields ...formFields) api.ImportReport {
	return f.importFile(kind+"?dryRun=true", content, fields...)
}

func (f fixture) downloadFile(path string) string {
	response := f.Admin.Get("%s", path)
	response.RequireSuccess()
	return string(response.Body)
}

func (f fixture) countRows(tableName string) int {
	var rowCount int64
	require.NoError(f.t, f.App.Store.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

func (f fixture) getMember(displayName string) model.Member {
	var member model.Member
	require.NoError(f.t, f.App.Store.DB.Where("display_name = ?", displayName).Take(&member).Error)
	return member
}

// listBalances returns a member's balances in the order in which their PTO types were created.
func (f fixture) listBalances(displayName string) []model.PtoBalance {
	var balances []model.PtoBalance
	require.NoError(f.t, f.App.Store.DB.Where("member_id = ?", f.getMember(displayName).ID).Order("pto_type_id").Find(&balances).Error)
	return balances
}

func (f fixture) listAvailableAmounts(displayName string) []string {
	return lo.Map(f.listBalances(displayName), func(balance model.PtoBalance, _ int) string { return balance.Available.String() })
}

func (f fixture) listShifts() []model.Shift {
	var shifts []model.Shift
	require.NoError(f.t, f.App.Store.DB.Order("id").Find(&shifts).Error)
	return shifts
}

func formatCounts(report api.ImportReport) string {
	return fmt.Sprintf("add=%d update=%d skip=%d", report.AddCount, report.UpdateCount, report.SkipCount)
}

func formatProblems(report api.ImportReport) []string {
	return lo.Map(report.Problems, func(problem api.ImportProblem, _ int) string {
		return fmt.Sprintf("%d/%s/%s", lo.FromPtr(problem.RowNumber), lo.FromPtr(problem.ColumnTitle), problem.Code)
	})
}
