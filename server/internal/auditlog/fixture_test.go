package auditlog_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

// fixture has a supervisor and two workers of the default unit.
type fixture struct {
	*testserver.Server
	omar, dana, theo *testserver.Client
}

func startFixture(t *testing.T) fixture {
	s := testserver.Start(t)
	return fixture{
		Server: s,
		omar:   s.CreateSupervisor("Omar Reyes", s.Unit),
		dana:   s.CreateMember("Dana Whitlock", testserver.WithHireDate("2005-03-01")),
		theo:   s.CreateMember("Theo Marsh", testserver.WithHireDate("2020-03-01")),
	}
}

func (f fixture) createShift(assignee *testserver.Client, overrides ...func(*api.ShiftInput)) api.Shift {
	return f.CreateShift(assignee, "01-11 07:00", "01-11 19:00", overrides...)
}

// splitShift returns the id of the part that starts at localTime.
func (f fixture) splitShift(shiftID uuid.UUID, localTime string) uuid.UUID {
	f.AdvanceClock(time.Minute)
	partID := uuid.New()
	newParts := []testserver.JSON{{"id": partID, "start": testserver.ParseTime(localTime)}}
	f.omar.Post("/shifts/"+shiftID.String()+"/split", testserver.JSON{"newParts": newParts}).RequireSuccess()
	return partID
}

// approveTimeOff gives Dana the date of createShift off.
func (f fixture) approveTimeOff() {
	ptoType := f.CreatePtoType("Bereavement", api.PtoUnitHours)
	f.AdjustBalance(f.dana, ptoType, 24)
	request := testserver.Decode[api.TimeOffRequest](
		f.dana.Post("/timeoff", testserver.JSON{"ptoTypeId": ptoType.ID, "startDate": "2027-01-11", "endDate": "2027-01-11", "hoursPerDay": 12}))
	f.Admin.Post("/timeoff/"+request.ID.String()+"/approve", testserver.JSON{"reason": "Sorry for your loss"}).RequireSuccess()
}

// offerSwap has Dana offer a new shift of hers for theoShift.
func (f fixture) offerSwap(theoShift api.Shift) api.SwapRequest {
	danaShift := f.CreateShift(f.dana, "01-14 07:00", "01-14 19:00")
	return testserver.Decode[api.SwapRequest](f.dana.Post("/swaps",
		testserver.JSON{"type": "swap", "requesterShiftId": danaShift.ID, "counterpartId": f.theo.ID, "counterpartShiftId": theoShift.ID}))
}

// generateShift returns Dana's one shift of the rotation "Days".
func (f fixture) generateShift() api.Shift {
	crew := api.Crew{ID: uuid.New(), Name: "A", Pattern: "DO"}
	shiftType := api.RotationShiftType{Symbol: "D", StartTime: "07:00", EndTime: "19:00"}
	cycle := api.RotationCycle{AnchorDate: "2027-01-11", ShiftTypes: []api.RotationShiftType{shiftType}, Crews: []api.Crew{crew}}
	path := "/rotations/" + testserver.Decode[api.Rotation](f.Admin.Post("/rotations", testserver.JSON{"name": "Days", "cycle": cycle})).ID.String()
	f.Admin.Post(path+"/memberships", testserver.JSON{"memberIds": []any{f.dana.ID}, "crewIds": []any{crew.ID}, "startDate": "2027-01-11"}).RequireSuccess()
	generation := testserver.Decode[api.Generation](f.Admin.Post(path+"/generations", testserver.JSON{"startDate": "2027-01-11", "endDate": "2027-01-11"}))
	f.Admin.PostAction("/generations/%s/advance", generation.ID).RequireSuccess()
	return testserver.Decode[api.ShiftList](f.Admin.Get("/shifts?from=2027-01-11T00:00:00Z&to=2027-01-13T00:00:00Z")).Items[0]
}

func listHistory(client *testserver.Client, shiftID uuid.UUID) []api.AuditEntry {
	return testserver.Decode[api.AuditEntryList](client.Get("/shifts/%s/history", shiftID)).Items
}

func getEntry(t *testing.T, entries []api.AuditEntry, action api.AuditAction) api.AuditEntry {
	entry, ok := lo.Find(entries, func(entry api.AuditEntry) bool { return entry.Action == action })
	require.True(t, ok, "no entry has action %s", action)
	return entry
}
