package demo

import (
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

func (l *loader) loadStaffingRequirements() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-5, "09:00"))
	admin := l.getActor(adminName)
	addRequirement := func(unit, position string, weekdays []int32, startTime orgtime.TimeOfDay, minCount int) {
		lo.Must(l.Coverage.SaveStaffingRequirement(l.ctx, admin, model.NewID(), api.StaffingRequirementInput{
			UnitID:     l.unitIDs[unit],
			PositionID: l.positionIDs[position],
			Weekdays:   weekdays,
			StartTime:  startTime,
			EndTime:    "07:00",
			MinCount:   minCount,
		}))
	}

	allWeekdays := []int32{0, 1, 2, 3, 4, 5, 6}
	for _, unit := range []string{"Station 1", "Station 2", "Station 3"} {
		for _, position := range []string{"Captain", "Engineer", "Paramedic", "Firefighter"} {
			addRequirement(unit, position, allWeekdays, "07:00", 1)
		}
	}
	addRequirement("Dispatch", "Dispatcher", allWeekdays, "07:00", 2)
	// No crew has a second paramedic, so these two nights have gaps.
	addRequirement("Station 3", "Paramedic", []int32{int32(l.today.AddDays(1).Weekday()), int32(l.today.AddDays(2).Weekday())}, "19:00", 2)
}
