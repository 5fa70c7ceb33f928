package punch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

var (
	defaultGeofence = api.Geofence{Lat: 41.88, Lng: -87.63, RadiusM: 150}
	// northGeofence is 334 m from defaultGeofence.
	northGeofence = api.Geofence{Lat: 41.883, Lng: -87.63, RadiusM: 150}
)

// startWithGeofence gives the organization defaultGeofence, and the worker a shift that starts at 09:00.
func startWithGeofence(t *testing.T) (*testserver.Server, *testserver.Client) {
	server, dana := startWithWorker(t, "02-01 09:00")
	server.UpdateSettings(testserver.JSON{"geofence": defaultGeofence, "requireLocationForClock": true})
	server.CreateShift(dana, "02-01 09:00", "02-01 17:00")
	return server, dana
}

func clockInAtCenter(member *testserver.Client, deviceTime string, geofence api.Geofence) api.Punch {
	input := testserver.BuildPunchInput(api.PunchKindIn, deviceTime)
	input.Lat, input.Lng, input.AccuracyM = &geofence.Lat, &geofence.Lng, new(12.0)
	return member.CreatePunch(input)
}

func TestCreatePunch_FlagsEarlyAndOutsideArea(t *testing.T) {
	t.Parallel()
	_, dana := startWithGeofence(t)

	punch := clockInAtCenter(dana, "02-01 08:40", northGeofence)

	assert.Equal(t, []api.PunchException{"early", "outside area"}, punch.Exceptions)
	assert.Equal(t, new(api.PunchExceptionEarly), punch.Exception)
}

func TestGetTimecard_ShowsDistanceAndAccuracyOnlyToApprovers(t *testing.T) {
	t.Parallel()
	server, dana := startWithGeofence(t)
	clockInAtCenter(dana, "02-01 08:40", northGeofence)

	approverView := testserver.Decode[api.Timecard](server.Admin.Get("/timecard?memberId=%s", dana.ID)).Days[1].Punches[0]

	assert.Equal(t, new(334.0), approverView.DistanceM)
	assert.Equal(t, new(12.0), approverView.AccuracyM)
	assert.Nil(t, getDay(dana, "02-01").Punches[0].DistanceM)
}

func TestCreatePunch_UsesUnitGeofenceInsteadOfDefault(t *testing.T) {
	t.Parallel()
	server, dana := startWithGeofence(t)
	server.Admin.Patch("/units/"+server.Unit.ID.String(), testserver.JSON{"geofence": northGeofence}).RequireSuccess()

	assert.Equal(t, []api.PunchException{"outside area"}, clockInAtCenter(dana, "02-01 09:00", defaultGeofence).Exceptions)
}

func TestGetTimecard_KeepsLocationResultWhenGeofenceMoves(t *testing.T) {
	t.Parallel()
	server, dana := startWithGeofence(t)
	clockInAtCenter(dana, "02-01 09:00", defaultGeofence)

	server.UpdateSettings(testserver.JSON{"geofence": northGeofence})

	assert.Empty(t, getDay(dana, "02-01").Exceptions)
}

func TestCreatePunch_FlagsNoLocationWhenRequired(t *testing.T) {
	t.Parallel()
	_, dana := startWithGeofence(t)

	dana.ClockIn("02-01 09:00")

	assert.Equal(t, []api.PunchException{"no location"}, getDay(dana, "02-01").Exceptions)
}

func TestCreatePunch_RefusesLatWithoutLng(t *testing.T) {
	t.Parallel()
	_, dana := startWithWorker(t, "02-01 09:00")
	input := testserver.BuildPunchInput(api.PunchKindIn, "02-01 09:00")
	input.Lat = &defaultGeofence.Lat

	dana.Post("/punches", input).RequireError(http.StatusBadRequest, "invalid_request")
}
