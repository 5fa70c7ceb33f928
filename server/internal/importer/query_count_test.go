package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/orgtime"
)

const unitCount = 10

func buildMembersFile(memberCount int) string {
	return "Name,Email,Employee Number,Units,Positions,Hire Date,Vacation,Sick\n" + strings.Join(lo.Times(memberCount, func(index int) string {
		return fmt.Sprintf("Member %d,m%d@example.org,E%05d,Station %d,Paramedic,2016-03-14,120.5,96\n", index, index, index, index%unitCount)
	}), "")
}

func buildShiftsFile(memberCount, shiftsPerMember int) string {
	return shiftHeader + strings.Join(lo.Times(memberCount*shiftsPerMember, func(index int) string {
		memberIndex := index % memberCount
		date := orgtime.Date("2027-07-01").AddDays(index/memberCount*3 + memberIndex%3)
		return fmt.Sprintf("%s,07:00,07:00,Station %d,Paramedic,Member %d,\n", date, memberIndex%unitCount, memberIndex)
	}), "")
}

func TestImport_QueryCountDoesNotGrowWithRows(t *testing.T) {
	f := startFixture(t)
	countQueries := func(memberCount int) int {
		return f.CountQueries(func() {
			f.importFile("members", buildMembersFile(memberCount))
			f.importFile("shifts", buildShiftsFile(memberCount, 2))
		})
	}
	countQueries(unitCount)

	assert.Equal(t, countQueries(unitCount+2), countQueries(unitCount+40))
}

func TestExport_QueryCountDoesNotGrowWithRows(t *testing.T) {
	f := startFixture(t)
	countQueries := func(memberCount int) int {
		f.importFile("members", buildMembersFile(memberCount))
		f.importFile("shifts", buildShiftsFile(memberCount, 2))
		return f.CountQueries(func() {
			f.downloadFile("/exports/members")
			f.downloadFile(yearExportPath)
		})
	}

	assert.Equal(t, countQueries(unitCount), countQueries(unitCount+40))
}
