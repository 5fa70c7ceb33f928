package demo

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timecard"
)

// The demo does not require location, so that Clock works without a permission prompt.
var geofencesByUnit = map[string]api.Geofence{
	"Station 1": {Lat: 44.6082, Lng: -87.4351, RadiusM: 150},
	"Station 2": {Lat: 44.6231, Lng: -87.4478, RadiusM: 150},
	"Station 3": {Lat: 44.5917, Lng: -87.4569, RadiusM: 200},
	"Dispatch":  {Lat: 44.6105, Lng: -87.4402, RadiusM: 100},
}

// punchIncident is what sets one shift's punches apart. The zero value is an ordinary shift.
type punchIncident struct {
	inDelay, outDelay                       time.Duration
	isOutsideArea, isMissingOut, isReported bool
	// correctionReason makes the member request that the "in" be moved to the start of the shift.
	correctionReason     string
	isCorrectionApproved bool
}

type memberDay struct {
	name      string
	dayOffset int
}

var punchIncidents = map[memberDay]punchIncident{
	{workerName, -3}:      {inDelay: 22 * time.Minute, correctionReason: "Sent straight out on Medic 1 at shift change. Clocked in once we were back."},
	{workerName, -6}:      {inDelay: 35 * time.Minute, correctionReason: "Phone was charging in the bunk room.", isCorrectionApproved: true},
	{workerName, -15}:     {outDelay: 95 * time.Minute},
	{supervisorName, -6}:  {outDelay: 40 * time.Minute},
	{"Beth Calloway", -2}: {isMissingOut: true},
	{"Luis Ferrer", -2}:   {isReported: true},
	{"Owen Tate", -17}:    {inDelay: 31 * time.Minute},
	{"Tess Moran", -1}:    {inDelay: 26 * time.Minute},
	{"Kim Sato", -1}:      {isOutsideArea: true},
	{"Tom Brandt", 0}:     {inDelay: 24 * time.Minute},
	{"Felix Aldana", 0}:   {isOutsideArea: true},
}

// absentNames have no punch for a shift that is in progress.
var absentNames = []string{"Cole Sutter", "Erin Doyle"}

func (l *loader) loadPunches() {
	admin := l.getActor(adminName)
	currentPeriod := admin.Organization.FindPayPeriod(l.today)
	history := orgtime.Interval{Start: currentPeriod.StartDate.AddDays(-currentPeriod.DayCount()).Start(location), End: l.now}

	l.clock.RunFrom(history.Start.AddDate(0, 0, -2))
	for unitName, geofence := range geofencesByUnit {
		lo.Must(l.Organization.UpdateUnit(l.ctx, admin, l.unitIDs[unitName], api.UnitPatch{Geofence: nullable.NewNullableWithValue(geofence)}))
	}
	shiftRanges := lo.MapEntries(l.memberIDs, func(_ string, id uuid.UUID) (uuid.UUID, orgtime.Interval) { return id, history })
	blocksByMember := lo.Must(timecard.LoadBlocks(l.store.Read(l.ctx, admin.Scope()), shiftRanges))

	for index, entry := range slices.Concat(stationRoster, dispatchRoster) {
		recorder := punchRecorder{l, l.getActor(entry.name), geofencesByUnit[entry.unit], rand.New(rand.NewPCG(1, uint64(index)))}
		for _, block := range blocksByMember[recorder.actor.ID] {
			if block.End().After(l.now) && slices.Contains(absentNames, entry.name) {
				continue
			}
			dayOffset := orgtime.DateOf(block.Start(), location).DaysSince(l.today)
			recorder.recordBlock(block, punchIncidents[memberDay{entry.name, dayOffset}])
		}
	}
}

// punchRecorder makes one member's punches.
type punchRecorder struct {
	*loader
	actor    authorization.Actor
	geofence api.Geofence
	random   *rand.Rand
}

func (r punchRecorder) recordBlock(block timecard.Block, incident punchIncident) {
	inTime := block.Start().Add(incident.inDelay - r.getJitter())
	outTime := block.End().Add(incident.outDelay + r.getJitter())
	if inTime.After(r.now) {
		return
	}
	inPunch := r.recordPunch(api.PunchKindIn, inTime, incident.isOutsideArea)
	switch {
	case incident.isMissingOut || outTime.After(r.now):
		return
	case incident.isReported:
		r.clock.RunFrom(outTime.Add(5 * time.Hour))
		lo.Must(r.Punch.CreatePunch(r.ctx, r.actor, api.PunchInput{ClientID: uuid.New(), Kind: api.PunchKindOut, DeviceTime: block.End(), IsReported: new(true)}))
	default:
		r.recordPunch(api.PunchKindOut, outTime, false)
	}

	if incident.correctionReason == "" {
		return
	}
	correction := lo.Must(r.Punch.CreateCorrection(r.ctx, r.actor, api.CorrectionInput{
		Type: api.CorrectionTypeChange, PunchID: &inPunch.ID, InTime: new(block.Start()), Reason: incident.correctionReason,
	}))
	if incident.isCorrectionApproved {
		r.clock.RunFrom(outTime.Add(time.Hour))
		lo.Must(r.Punch.ApproveCorrection(r.ctx, r.getActor(supervisorName), correction.ID, ""))
	}
}

// getJitter returns an offset that stays within the organization's grace.
func (r punchRecorder) getJitter() time.Duration {
	return time.Duration(r.random.IntN(8*60)) * time.Second
}

func (r punchRecorder) recordPunch(kind api.PunchKind, deviceTime time.Time, isOutsideArea bool) api.Punch {
	const degreesPerMeter = 1.0 / 111_000
	distanceM := lo.Ternary(isOutsideArea, 640, r.random.Float64()*40)
	r.clock.RunFrom(deviceTime)
	return lo.Must(r.Punch.CreatePunch(r.ctx, r.actor, api.PunchInput{
		ClientID:   uuid.New(),
		Kind:       kind,
		DeviceTime: deviceTime,
		Lat:        new(r.geofence.Lat + distanceM*degreesPerMeter),
		Lng:        &r.geofence.Lng,
		AccuracyM:  new(float64(5 + r.random.IntN(25))),
	}))
}
