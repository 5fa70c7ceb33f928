package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

func (l *loader) loadBids() {
	l.clock.RunFrom(l.now.Add(-30 * time.Hour))
	l.loadAwardedShift()
	l.loadMandatoryShift()

	closingShiftID := l.createOpenShift("Station 3", "Paramedic", 1, "19:00", l.now.Truncate(time.Hour).Add(4*time.Hour))
	l.createBid("Nia Coleman", closingShiftID, "")
	l.createBid("Isaac Weller", closingShiftID, "I can come in early if that helps.")

	pendingShiftID := l.createOpenShift("Station 1", "Firefighter", 7, "19:00", l.getInstant(4, "17:00"))
	l.createBid("Felix Aldana", pendingShiftID, "")
	l.createBid(workerName, pendingShiftID, "Happy to ride the engine or the medic.")
	l.createBid("Rosa Medina", pendingShiftID, "I am on the next morning, so I can stay through.")
	l.createBid("Cole Sutter", pendingShiftID, "")

	l.createOpenShift("Station 2", "Paramedic", 12, "07:00", l.getInstant(10, "17:00"))

	closedShiftID := l.createOpenShift("Station 1", "Engineer", 13, "07:00", l.now.Truncate(time.Hour).Add(-time.Hour))
	l.createBid("Tom Brandt", closedShiftID, "")
	l.createBid("Tess Moran", closedShiftID, "")

	l.clock.RunFrom(l.now)
	lo.Must0(l.Bid.NotifyClosedBidding(l.ctx))
}

func (l *loader) loadAwardedShift() {
	shiftID := l.createOpenShift("Station 1", "Paramedic", 4, "19:00", l.getInstant(2, "17:00"))
	l.createBid("Theo Marsh", shiftID, "")
	workerBid := l.createBid(workerName, shiftID, "")
	reason := lo.Ternary(*workerBid.Rank > 1, "Theo starts a 24-hour tour the next morning.", "")
	lo.Must(l.Bid.AwardBid(l.ctx, l.getActor(supervisorName), workerBid.ID, reason))
}

func (l *loader) loadMandatoryShift() {
	supervisor, kind := l.getActor(supervisorName), api.VacancyAssignmentKindMandatory
	shiftID := l.createOpenShift("Station 1", "Engineer", 1, "19:00", l.getInstant(1, "12:00"))
	candidates := lo.Must(l.Vacancy.ListCandidates(l.ctx, supervisor, shiftID, api.ListVacancyCandidatesParams{Kind: &kind}))
	lo.Must(l.Vacancy.AssignShift(l.ctx, supervisor, shiftID, api.VacancyAssignmentInput{MemberID: candidates.Items[0].MemberID, Kind: kind}))
}

// createOpenShift posts a 12-hour shift.
func (l *loader) createOpenShift(unit, position string, dayOffset int, startTime orgtime.TimeOfDay, bidCloseAt time.Time) uuid.UUID {
	start := l.getInstant(dayOffset, startTime)
	return lo.Must(l.Shift.CreateShift(l.ctx, l.getActor(adminName), api.ShiftInput{
		UnitID:     l.unitIDs[unit],
		PositionID: l.positionIDs[position],
		Start:      start,
		End:        orgtime.AddWallClock(start, 12*time.Hour, location),
		BidCloseAt: &bidCloseAt,
	})).ID
}

// createBid advances the clock first, so that the bids have different ages.
func (l *loader) createBid(memberName string, shiftID uuid.UUID, note string) api.Bid {
	l.clock.RunFrom(l.clock.Now().Add(130 * time.Minute))
	return lo.Must(l.Bid.CreateBid(l.ctx, l.getActor(memberName), api.BidInput{ShiftID: shiftID, Note: &note}))
}
