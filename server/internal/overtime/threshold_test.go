package overtime_test

import (
	_ "embed"
	"encoding/csv"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/internal/overtime"
)

//go:embed testdata/flsa-7k.csv
var section7kTable string

func TestFindLegalThreshold_MatchesEveryCellOfSection7kTable(t *testing.T) {
	rows := lo.Must(csv.NewReader(strings.NewReader(section7kTable)).ReadAll())[1:]
	require.Len(t, rows, 22)

	for _, row := range rows {
		for kind, expectedHours := range map[api.PayRuleKind]string{api.PayRuleKindFire: row[1], api.PayRuleKindLawEnforcement: row[2]} {
			t.Run(string(kind)+"/"+row[0], func(t *testing.T) {
				threshold, isAllowed := overtime.FindLegalThreshold(kind, lo.Must(strconv.Atoi(row[0])))

				assert.True(t, isAllowed)
				assert.Equal(t, overtime.Threshold{Minutes: lo.Must(strconv.Atoi(expectedHours)) * 60}, threshold)
			})
		}
	}
}

func TestGetThreshold_Is141HoursForLawEnforcementIn23Days(t *testing.T) {
	rule := buildRule(api.PayRuleKindLawEnforcement, 23, "01-03 00:00", api.HoursSourcePunches)

	assert.Equal(t, 141*60, overtime.GetThreshold(*rule).Minutes)
}
