package shift_test

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

const (
	yearShiftsPath = "/shifts?from=2027-01-01T00:00:00Z&to=2028-01-01T00:00:00Z"
	openShiftsPath = "/shifts/open"
	draftsPath     = "/shifts/drafts"
)

func listShifts(client *testserver.Client, path string) []api.Shift {
	return testserver.Decode[api.ShiftList](client.Get("%s", path)).Items
}

func getShift(client *testserver.Client, shift api.Shift) api.Shift {
	return testserver.Decode[api.Shift](client.Get("/shifts/%s", shift.ID))
}

func listIDs(shifts ...api.Shift) []uuid.UUID {
	return lo.Map(shifts, func(shift api.Shift, _ int) uuid.UUID { return shift.ID })
}

// listLocalStarts returns each shift's start in the form that testserver.ParseTime reads.
func listLocalStarts(shifts []api.Shift) []string {
	return lo.Map(shifts, func(shift api.Shift, _ int) string { return shift.Start.In(testserver.Location).Format("01-02 15:04") })
}
