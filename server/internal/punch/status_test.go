package punch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

func TestGetClockStatus_ListsBlocksFromUnmatchedIn(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-02 06:00")
	server.CreateShift(dana, "02-01 07:00", "02-01 15:00")
	server.CreateShift(dana, "02-01 15:00", "02-01 19:00")
	server.CreateShift(dana, "02-12 07:00", "02-12 15:00")
	inPunch := dana.ClockIn("02-01 06:58")

	status := testserver.Decode[api.ClockStatus](dana.Get("/clock"))

	assert.Equal(t, &inPunch, status.LatestPunch)
	expectedEnds := []time.Time{testserver.ParseTime("02-01 19:00"), testserver.ParseTime("02-12 15:00")}
	assert.Equal(t, expectedEnds, lo.Map(status.Blocks, func(block api.ShiftBlock, _ int) time.Time { return block.End }))
}

func TestGetClockStatus_CountsVoidedPunchInLastServerTime(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-01 07:00")
	inPunch := dana.ClockIn("02-01 06:58")
	createCorrection(server.Admin, buildVoid(inPunch))

	status := testserver.Decode[api.ClockStatus](dana.Get("/clock"))

	assert.Nil(t, status.LatestPunch)
	assert.Equal(t, &inPunch.ServerTime, status.LastServerTime)
}

func getStatusesByName(onDuty api.OnDuty) map[string]api.DutyStatus {
	return lo.SliceToMap(onDuty.Members, func(member api.OnDutyMember) (string, api.DutyStatus) { return member.DisplayName, member.Status })
}

func TestGetOnDuty_GivesEachMemberTheirStatus(t *testing.T) {
	t.Parallel()
	server, _ := startWithWorker(t, "02-02 09:00")
	createScheduledMember := func(name, start string) *testserver.Client {
		member := server.CreateMember(name)
		server.CreateShift(member, start, "02-02 19:00")
		return member
	}
	createScheduledMember("Working", "02-02 07:00").ClockIn("02-02 06:58")
	createScheduledMember("On break", "02-02 07:00").CreatePair("02-02 07:00", "02-02 08:45")
	createScheduledMember("Worked yesterday", "02-02 07:00").CreatePair("02-01 07:00", "02-01 19:00")
	createScheduledMember("Past grace", "02-02 08:49")
	createScheduledMember("Within grace", "02-02 08:50")
	server.CreateMember("Unscheduled").ClockIn("02-02 08:00")
	server.CreateMember("Forgot").ClockIn("02-01 07:00")

	onDuty := testserver.Decode[api.OnDuty](server.Admin.Get("/on-duty"))

	assert.Equal(t, map[string]api.DutyStatus{
		"Working":          "clocked_in",
		"Unscheduled":      "clocked_in",
		"On break":         "clocked_out",
		"Worked yesterday": "absent",
		"Past grace":       "late",
		"Within grace":     "due",
		"Forgot":           "missing_out",
	}, getStatusesByName(onDuty))
	assert.Equal(t, api.OnDutyCounts{ClockedIn: 2, Late: 1, Absent: 1, MissingOut: 1}, onDuty.Counts)
}

func TestGetOnDuty_ListsOnlySupervisorsUnits(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-02 09:00")
	jo := server.CreateSupervisor("Jo Kimura", server.CreateUnit("Station 3"))
	server.CreateShift(dana, "02-02 07:00", "02-02 19:00")
	dana.ClockIn("02-02 07:00")
	jo.ClockIn("02-02 07:00")

	onDuty := testserver.Decode[api.OnDuty](jo.Get("/on-duty"))

	assert.Equal(t, map[string]api.DutyStatus{"Jo Kimura": "clocked_in"}, getStatusesByName(onDuty))
}

func TestGetOnDuty_RefusesWorker(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-02 09:00")

	dana.Get("/on-duty").RequireError(http.StatusForbidden, "forbidden")
}

func TestGetOnDuty_UsesConstantQueryCount(t *testing.T) {
	t.Parallel()
	server, dana := startWithWorker(t, "02-02 09:00")
	getOnDuty := func() { server.Admin.Get("/on-duty").RequireSuccess() }
	dana.ClockIn("02-02 07:00")
	expectedQueryCount := server.CountQueries(getOnDuty)

	server.CreateMember("Theo Marsh").ClockIn("02-02 07:00")

	assert.Equal(t, expectedQueryCount, server.CountQueries(getOnDuty))
}
