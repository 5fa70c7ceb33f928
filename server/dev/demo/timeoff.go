package demo

import (
	"slices"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/timeoff"
)

// timeOffEntry is one invented request. Its offsets are days from today.
type timeOffEntry struct {
	name, ptoType, note                   string
	requestOffset, startOffset, endOffset int
	// action is empty for a request that stays pending.
	action api.TimeOffAction
	reason string
}

// timeOffEntries are in the order of their requestOffset, so that each ledger reads in date order.
var timeOffEntries = []timeOffEntry{
	{name: workerName, ptoType: "Vacation", requestOffset: -29, startOffset: -24, endOffset: -24, action: api.TimeOffActionDeny, reason: "Two medics are already off that day."},
	{name: workerName, ptoType: "Sick", requestOffset: -22, startOffset: -21, endOffset: -21, action: api.TimeOffActionApprove},
	{name: "Gabe Ruiz", ptoType: "Vacation", requestOffset: -12, startOffset: 20, endOffset: 20, action: api.TimeOffActionApprove},
	{name: workerName, ptoType: "Vacation", requestOffset: -9, startOffset: 18, endOffset: 18, action: api.TimeOffActionApprove},
	{name: workerName, ptoType: "Vacation", requestOffset: -2, startOffset: 27, endOffset: 27, note: "My sister's wedding."},
	{name: "Maya Singh", ptoType: "Vacation", requestOffset: -2, startOffset: 31, endOffset: 37, note: "Family trip."},
	{name: "Priya Lund", ptoType: "Vacation", requestOffset: -1, startOffset: 18, endOffset: 18},
}

func (l *loader) loadTimeOff() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-5, "09:00"))
	l.loadOpeningBalances()
	l.loadAccrualPolicies()
	for dayOffset := firstDayOffset - 4; dayOffset <= 0; dayOffset++ {
		l.clock.RunFrom(l.getInstant(dayOffset, orgtime.Midnight))
		lo.Must0(l.Accrual.PostAccruals(l.ctx))
		for _, entry := range timeOffEntries {
			if entry.requestOffset == dayOffset {
				l.loadTimeOffEntry(entry)
			}
		}
	}
}

func (l *loader) loadOpeningBalances() {
	var entries []model.PtoLedgerEntry
	for index, member := range slices.Concat(stationRoster, dispatchRoster) {
		hoursByType := map[string]float64{
			"Vacation":  float64(96 + index%6*24),
			"Sick":      float64(72 + index%7*18),
			"Comp time": float64(index%4) * 9.25,
		}
		for ptoType, hours := range lo.OmitByValues(hoursByType, []float64{0}) {
			entries = append(entries, model.PtoLedgerEntry{
				MemberID:        l.memberIDs[member.name],
				PtoTypeID:       l.ptoTypeIDs[ptoType],
				Cause:           api.PtoLedgerCauseImport,
				AvailableChange: model.NewPtoAmount(hours),
				Reason:          "Opening balance",
			})
		}
	}
	lo.Must(database.WriteLocked(l.ctx, l.store, l.getActor(adminName).Scope(), func(tx *database.Tx) (int, error) {
		return len(entries), timeoff.PostLedgerEntries(tx, entries...)
	}))
}

func (l *loader) loadAccrualPolicies() {
	admin := l.getActor(adminName)
	loadPolicy := func(name, ptoType string, tiers []api.AccrualTier, maxHours *float64, unitNames ...string) {
		input := api.AccrualPolicyInput{Name: name, PtoTypeID: l.ptoTypeIDs[ptoType], Tiers: tiers, Cap: maxHours}
		policy := lo.Must(l.Accrual.CreatePolicy(l.ctx, admin, input))
		unitIDs := lo.Values(lo.PickByKeys(l.unitIDs, unitNames))
		lo.Must(l.Accrual.AssignMembers(l.ctx, admin, policy.ID, api.AccrualAssignmentInput{UnitIDs: &unitIDs}))
	}
	shiftTiers := []api.AccrualTier{{MinYears: 0, Amount: 5.5}, {MinYears: 5, Amount: 7.5}, {MinYears: 15, Amount: 9.25}}
	loadPolicy("Station vacation", "Vacation", shiftTiers, new(360.0), "Station 1", "Station 2", "Station 3")
	loadPolicy("Dispatch vacation", "Vacation", []api.AccrualTier{{MinYears: 0, Amount: 3.5}, {MinYears: 5, Amount: 5}}, new(240.0), "Dispatch")
	loadPolicy("Sick leave", "Sick", []api.AccrualTier{{MinYears: 0, Amount: 4}}, nil, lo.Keys(l.unitIDs)...)
}

func (l *loader) loadTimeOffEntry(entry timeOffEntry) {
	l.clock.RunFrom(l.getInstant(entry.requestOffset, "09:20"))
	member := l.getActor(entry.name)
	input := api.TimeOffInput{
		PtoTypeID: l.ptoTypeIDs[entry.ptoType],
		StartDate: l.today.AddDays(entry.startOffset),
		EndDate:   l.today.AddDays(entry.endOffset),
		Note:      &entry.note,
	}
	if cost := lo.Must(l.TimeOff.PreviewRequest(l.ctx, member, input)).ShiftDaysOnly; cost != nil {
		input.ExcludedDates = &cost.ExcludedDates
	}
	request := lo.Must(l.TimeOff.CreateRequest(l.ctx, member, input))
	if entry.action == "" {
		return
	}
	l.clock.RunFrom(l.getInstant(entry.requestOffset, "14:05"))
	approverName := lo.Ternary(entry.name == workerName, supervisorName, adminName)
	lo.Must(l.TimeOff.ApplyAction(l.ctx, l.getActor(approverName), request.ID, entry.action, entry.reason))
}
