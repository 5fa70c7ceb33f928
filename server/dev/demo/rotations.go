package demo

import (
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
	"turnout/server/internal/schedule"
)

func (l *loader) loadRotations() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-6, "09:00"))
	var changes []schedule.Change
	addShift := func(entry rosterEntry, date orgtime.Date, startTime, endTime orgtime.TimeOfDay) {
		shift := model.NewShift(l.unitIDs[entry.unit], l.positionIDs[entry.position], orgtime.NewLocalInterval(date, startTime, endTime, location))
		changes = append(changes, schedule.Change{After: shift.WithAssignee(l.memberIDs[entry.name], api.AssignmentKindScheduled)})
	}
	for _, date := range (orgtime.Period{StartDate: l.today.AddDays(firstDayOffset), EndDate: l.today.AddDays(lastDayOffset)}).Dates() {
		for _, entry := range stationRoster {
			if orgtime.GetCycleIndex(l.today, 3, date) == int(entry.crew[0]-'A') {
				addShift(entry, date, "07:00", "07:00")
			}
		}
		for _, entry := range dispatchRoster {
			crewIndex := int(entry.crew[0] - 'A')
			if "WWOOWWWOOWWOOO"[orgtime.GetCycleIndex(l.today.AddDays(7*crewIndex), 14, date)] == 'O' {
				continue
			}
			if crewIndex < 2 {
				addShift(entry, date, "07:00", "19:00")
			} else {
				addShift(entry, date, "19:00", "07:00")
			}
		}
	}
	lo.Must(database.WriteLocked(l.ctx, l.store, l.getActor(adminName).Scope(), func(tx *database.Tx) (int, error) {
		return len(changes), schedule.ApplyShiftChanges(tx, changes, schedule.Options{SkipCreationAudit: true})
	}))
}
