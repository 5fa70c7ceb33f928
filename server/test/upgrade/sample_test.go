package upgrade_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnout/server/internal/api"
	"turnout/server/test/testserver"
)

type JSON = testserver.JSON

// sample is the organization that a release's dump holds. The figures that upgrade_test.go expects must stay the same.
type sample struct {
	*testserver.Server
	t          *testing.T
	dana, theo *testserver.Client
}

// createSampleData adds rows to every table.
func createSampleData(t *testing.T, server *testserver.Server) clientState {
	s := sample{Server: server, t: t, dana: server.CreateMember("Dana Whitlock"), theo: server.CreateMember("Theo Muñoz")}
	s.createRotation()
	s.createImportedShift()
	s.createShiftRequests()
	s.createTimeOff()
	s.createAnnouncements()
	s.createPayRule()
	s.createPunches()
	payrollFile := s.closePayPeriod()
	s.createAccountRecords()
	feed := testserver.Decode[api.CalendarFeedAddress](s.dana.PostAction("/calendar-subscription"))
	return clientState{
		Now:            s.Clock.Now(),
		JWTSecret:      s.Config.JWTSecret,
		AdminToken:     s.Admin.GetToken(),
		WorkerToken:    s.dana.GetToken(),
		ColleagueToken: s.theo.GetToken(),
		PayrollFile:    payrollFile,
		FeedPath:       strings.TrimPrefix(feed.URL, s.URL),
	}
}

func decodeID(response *testserver.Response) uuid.UUID {
	return testserver.Decode[struct{ ID uuid.UUID }](response).ID
}

func (s sample) createAccountRecords() {
	s.Admin.PostAction("/members/%s/invite", s.theo.ID).RequireSuccess()
	s.dana.Put("/prefs", JSON{"reminderOffsetMin": 120}).RequireSuccess()
	s.dana.Post("/push-tokens", JSON{"token": "sample-push-token", "platform": "ios"}).RequireSuccess()
	s.theo.Post("/auth/code", JSON{
		"organizationCode": s.Code, "email": "visitor@example.org", "codeChallenge": strings.Repeat("A", 43), "state": "state", "redirectUri": "turnout://auth",
	}).RequireSuccess()
}

// createRotation publishes Theo's first week of February, and leaves the generation of his second unfinished.
func (s sample) createRotation() {
	cycle := testserver.Decode[api.RotationPresetList](s.Admin.Get("/rotation-presets")).Items[0].Cycle
	rotationPath := fmt.Sprint("/rotations/", decodeID(s.Admin.Post("/rotations", JSON{"name": "Stations", "cycle": cycle})))
	s.Admin.Post(rotationPath+"/memberships", JSON{
		"memberIds": []uuid.UUID{s.theo.ID}, "crewIds": []uuid.UUID{cycle.Crews[0].ID}, "startDate": "2027-02-01",
	}).RequireSuccess()
	generationID := decodeID(s.Admin.Post(rotationPath+"/generations", JSON{"startDate": "2027-02-01", "endDate": "2027-02-07"}))
	s.Admin.PostAction("/generations/%s/advance", generationID).RequireSuccess()
	s.Admin.Post(rotationPath+"/generations", JSON{"startDate": "2027-02-08", "endDate": "2027-02-14"}).RequireSuccess()
	// The API leaves such a row only between two batches of members, which would make the dump several times larger.
	require.NoError(s.t, s.App.Store.DB.Exec(`INSERT INTO unannounced_shifts (rotation_id, shift_id, organization_id)
		SELECT rotations.id, shifts.id, shifts.organization_id FROM rotations, shifts LIMIT 1`).Error)

	s.Admin.Put("/staffing-requirements/"+uuid.NewString(), JSON{
		"unitId": s.Unit.ID, "positionId": s.Position.ID, "weekdays": []int{1, 2}, "startTime": "07:00", "endTime": "19:00", "minCount": 1,
	}).RequireSuccess()
}

func (s sample) createShiftRequests() {
	openShift := s.CreateShift(nil, "01-20 07:00", "01-20 19:00", func(input *api.ShiftInput) { input.BidCloseAt = new(testserver.ParseTime("01-08 06:30")) })
	bid := s.dana.CreateBid(openShift)
	s.SetClock("01-08 06:45")
	require.NoError(s.t, s.App.Services.Bid.NotifyClosedBidding(s.t.Context()))
	s.Admin.PostAction("/bids/%s/award", bid.ID).RequireSuccess()

	danaShift, theoShift := s.CreateShift(s.dana, "01-22 07:00", "01-22 15:00"), s.CreateShift(s.theo, "01-23 07:00", "01-23 15:00")
	swapID := decodeID(s.dana.Post("/swaps", JSON{"type": "swap", "requesterShiftId": danaShift.ID, "counterpartId": s.theo.ID, "counterpartShiftId": theoShift.ID}))
	s.theo.PostAction("/swaps/%s/accept", swapID).RequireSuccess()
	s.Admin.PostAction("/swaps/%s/approve", swapID).RequireSuccess()
}

// createTimeOff gives Dana 40 hours, of which she uses 8, and a policy that adds 4.615 for each pay period.
func (s sample) createTimeOff() {
	ptoTypeID := s.CreatePtoType("Vacation", api.PtoUnitHours).ID
	s.Admin.Post(fmt.Sprintf("/members/%s/pto-adjustments", s.dana.ID), JSON{"ptoTypeId": ptoTypeID, "amount": 40, "reason": "Opening balance"}).RequireSuccess()
	requestID := decodeID(s.dana.Post("/timeoff", JSON{"ptoTypeId": ptoTypeID, "startDate": "2027-01-12", "endDate": "2027-01-12", "note": "Dentist"}))
	s.Admin.PostAction("/timeoff/%s/approve", requestID).RequireSuccess()

	policyID := decodeID(s.Admin.Post("/accrual-policies", api.AccrualPolicyInput{Name: "Standard", PtoTypeID: ptoTypeID, Tiers: []api.AccrualTier{{Amount: 4.615}}}))
	s.Admin.Post(fmt.Sprintf("/accrual-policies/%s/members", policyID), JSON{"memberIds": []uuid.UUID{s.dana.ID}}).RequireSuccess()
}

func (s sample) createAnnouncements() {
	attachmentID := decodeID(s.Admin.UploadFile("/attachments", "Checklist.pdf", []byte("%PDF-1.4\n"), nil))
	s.Admin.Post("/messages", JSON{
		"audience": JSON{"all": true}, "subject": "Bridge closed", "body": "Use Mill Road.", "attachmentIds": []uuid.UUID{attachmentID},
	}).RequireSuccess()
	s.Admin.Post("/events", JSON{"title": "Hazmat refresher", "start": testserver.ParseTime("01-25 13:00"), "end": testserver.ParseTime("01-25 16:00")}).RequireSuccess()
}

func importShiftFile(admin *testserver.Client) {
	const content = "Date,Start,End,Unit,Position,Name\n2027-02-20,07:00,15:00,Station 1,Paramedic,Theo Muñoz\n"
	admin.UploadFile("/imports/shifts", "shifts.csv", []byte(content), nil).RequireSuccess()
}

func (s sample) createImportedShift() {
	importShiftFile(s.Admin)
	shiftID := queryStrings(s.t, s.App.Store, "SELECT shift_id FROM imported_shift_rows")[0]
	s.Admin.Patch("/shifts/"+shiftID, JSON{"start": testserver.ParseTime("02-21 07:00"), "end": testserver.ParseTime("02-21 15:00")}).RequireSuccess()
}

// createPunches records 8 hours for Dana, and corrects them to 8.5.
func (s sample) createPunches() {
	s.UpdateSettings(JSON{"requireLocationForClock": true, "geofence": JSON{"lat": 41.88, "lng": -87.63, "radiusM": 200}})
	s.CreateShift(s.dana, "01-08 07:00", "01-08 15:00")
	sendPunch := func(kind api.PunchKind, localTime string) uuid.UUID {
		s.SetClock(localTime)
		return decodeID(s.dana.Post("/punches", JSON{"clientId": uuid.New(), "kind": kind, "deviceTime": s.Clock.Now(), "lat": 41.88, "lng": -87.63}))
	}
	sendPunch(api.PunchKindIn, "01-08 07:00")
	punchID := sendPunch(api.PunchKindOut, "01-08 15:00")
	s.SetClock("01-08 16:00")
	s.Admin.Post("/corrections", JSON{
		"memberId": s.dana.ID, "type": "change", "punchId": punchID, "outTime": testserver.ParseTime("01-08 15:30"), "reason": "Late call",
	}).RequireSuccess()
}

// createPayRule makes Dana's last 30 minutes overtime.
func (s sample) createPayRule() {
	s.UpdateSettings(JSON{"isPublicAgency": true})
	ruleID := decodeID(s.Admin.Post("/pay-rules", api.PayRuleInput{
		Name:                     "Part-time",
		Kind:                     api.PayRuleKindWeekly,
		WorkPeriodDays:           7,
		WorkPeriodStart:          "2027-01-03",
		WorkPeriodStartTime:      "00:00",
		HoursSource:              api.HoursSourcePunches,
		ContractThresholdMinutes: new(480),
		CompTimeBank:             &api.CompTimeBank{PtoTypeID: s.CreatePtoType("Comp time", api.PtoUnitHours).ID, CapHours: 240},
	}))
	s.Admin.Post(fmt.Sprintf("/pay-rules/%s/members", ruleID), JSON{"startDate": "2027-01-03", "audience": JSON{"all": true}}).RequireSuccess()
	s.Admin.Put("/pay-codes", api.PayCodes{Regular: "R01", Overtime: "O15", CompTime: "C15", TimeOff: []api.TimeOffPayCode{}}).RequireSuccess()
}

// closePayPeriod banks 20 of Dana's overtime minutes, approves her timecard, and returns the exported file.
func (s sample) closePayPeriod() string {
	const period = "2027-01-08"
	s.SetClock("01-18 09:00")
	require.NoError(s.t, s.App.Services.Accrual.PostAccruals(s.t.Context()))
	s.dana.Put("/comp-time-election", JSON{"period": period, "minutes": 20}).RequireSuccess()
	s.Admin.Post("/timecards/approve", JSON{"period": period, "memberId": s.dana.ID}).RequireSuccess()
	file := s.Admin.Get("/payroll-exports/%s/file?format=csv", decodeID(s.Admin.Post("/payroll-exports", JSON{"period": period})))
	file.RequireSuccess()
	return string(file.Body)
}
