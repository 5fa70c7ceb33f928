package payroll_test

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnout/server/internal/api"
	"turnout/server/test/rapidflags"
	"turnout/server/test/testserver"
)

func TestMain(m *testing.M) {
	rapidflags.SetDefaults(10)
	m.Run()
}

func createSeparateFixture(server *testserver.Server) *fixture {
	return createFixture(server, server.CreateOrganization(strings.ToUpper(uuid.NewString()[:8])))
}

// drawOutTime returns a time 9 to 32 hours after 07:00 on a day of January.
func drawOutTime(t *rapid.T, day int) string {
	minutes := 16*60 + rapid.IntRange(0, 20).Draw(t, "steps")*67
	return fmt.Sprintf("01-%02d %02d:%02d", day+minutes/1440, minutes%1440/60, minutes%60)
}

func TestSwaps_ChangeNobodysCreditedMinutesInPublicAgency(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rapid.Check(t, func(t *rapid.T) {
		server.SetClock("01-02 09:00")
		f := createSeparateFixture(server)
		f.UpdateSettings(testserver.JSON{"swapCreditRule": "first_scheduled", "coverCreditRule": "first_scheduled"})
		f.assignRule(f.createRule(useSchedule), periodStart, api.Audience{MemberIDs: &[]uuid.UUID{f.omar.ID}}).RequireSuccess()
		members := []*testserver.Client{f.dana, f.omar, f.CreateMember("Theo Marsh")}

		var shifts []api.Shift
		assignees, expectedMinutes := map[uuid.UUID]*testserver.Client{}, map[uuid.UUID]int{}
		for day := 3; day <= 16; day += 2 {
			member := rapid.SampledFrom(members).Draw(t, "member")
			shift := f.CreateShift(member, fmt.Sprintf("01-%02d 07:00", day), drawOutTime(t, day))
			shifts, assignees[shift.ID] = append(shifts, shift), member
			expectedMinutes[member.ID] += int(shift.End.Sub(shift.Start).Minutes())
		}

		for range 6 {
			shiftID, otherID := rapid.SampledFrom(shifts).Draw(t, "shift").ID, rapid.SampledFrom(shifts).Draw(t, "otherShift").ID
			requester := assignees[shiftID]
			counterpart := rapid.SampledFrom(lo.Without(members, requester)).Draw(t, "counterpart")
			input := api.SwapInput{Type: api.SwapTypeCover, RequesterShiftID: shiftID}
			if assignees[otherID] == counterpart {
				input.Type, input.CounterpartShiftID, assignees[otherID] = api.SwapTypeSwap, &otherID, requester
			}
			f.createApprovedSwap(requester, counterpart, input)
			assignees[shiftID] = counterpart
		}

		server.SetClock("01-18 09:00")
		for _, shift := range shifts {
			const layout = "01-02 15:04"
			assignees[shift.ID].CreatePair(shift.Start.In(testserver.Location).Format(layout), shift.End.In(testserver.Location).Format(layout))
		}
		for _, member := range members {
			require.Equal(t, expectedMinutes[member.ID], getOvertime(member).CreditedMinutes, member.DisplayName)
		}
	})
}

// sumExportedMinutes adds up every revision, by name, date and pay code.
func (f *fixture) sumExportedMinutes() map[string]int {
	minutes := map[string]int{}
	for _, export := range testserver.Decode[api.PayrollExportList](f.Admin.Get("/payroll-exports")).Items {
		for _, row := range f.readRows(export) {
			minutes[row[1]+row[4]+row[5]] += lo.Must(strconv.Atoi(row[6]))
		}
	}
	return lo.OmitByValues(minutes, []int{0})
}

func TestExportRevisions_AddUpToCurrentTimecards(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SetClock("01-18 09:00")
	rapid.Check(t, func(t *rapid.T) {
		f := createSeparateFixture(server)
		f.assignNewRule(useBank(api.CompTimeBank{PtoTypeID: f.CreatePtoType("Comp time", api.PtoUnitHours).ID, CapHours: 10}),
			func(input *api.PayRuleInput) { input.ContractThresholdMinutes = new(20 * 60) })
		electCompTime(f.dana, 600).RequireSuccess()
		members := []*testserver.Client{f.dana, f.omar}
		exportDifferences := func() {
			if response := f.sendExport(periodStart); response.Status != http.StatusCreated {
				response.RequireError(http.StatusConflict, "nothing_to_export")
			}
		}

		for range 12 {
			member, day := rapid.SampledFrom(members).Draw(t, "member"), 3+2*rapid.IntRange(0, 4).Draw(t, "dayIndex")
			punches := testserver.Decode[api.Timecard](member.Get("/timecard?period=%s", periodStart)).Days[day-3].Punches
			if len(punches) == 0 {
				addPair(f.Admin, member, fmt.Sprintf("01-%02d 07:00", day), drawOutTime(t, day))
			} else {
				f.Admin.Post("/corrections", api.CorrectionInput{Type: api.CorrectionTypeVoid, MemberID: &member.ID, PunchID: &punches[0].ID, Reason: "Mistake"}).RequireSuccess()
			}
			f.approveTimecard(rapid.SampledFrom(members).Draw(t, "approvedMember"))
			exportDifferences()
		}

		payCodes := map[api.PayCategory]string{"regular": "REG", "overtime": "OT", "comp_time": "COMP-EARNED"}
		expectedMinutes := map[string]int{}
		for _, member := range members {
			for _, line := range f.approveTimecard(member).Lines {
				expectedMinutes[member.DisplayName+string(line.Date)+payCodes[line.Category]] += line.Minutes
			}
		}
		exportDifferences()
		require.Equal(t, expectedMinutes, f.sumExportedMinutes())
	})
}
