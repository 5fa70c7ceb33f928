package demo

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/orgtime"
)

var events = []struct {
	title, location, notes string
	unitNames              []string
	dayOffset              int
	startTime, endTime     orgtime.TimeOfDay
}{
	{title: "SCBA fit testing", location: "Station 2 classroom", dayOffset: -9, startTime: "09:00", endTime: "12:00"},
	{
		title: "Hazmat refresher", location: "County training center, 40 Mill Road", dayOffset: 3, startTime: "13:00", endTime: "16:00",
		unitNames: []string{"Station 1", "Station 2"},
		notes:     "Bring full PPE and your fit-test card. Station 3 covers both districts.",
	},
	{title: "CAD upgrade briefing", location: "Dispatch center", unitNames: []string{"Dispatch"}, dayOffset: 5, startTime: "18:00", endTime: "19:00"},
	{
		title: "Community open house", location: "Station 1", dayOffset: 15, startTime: "10:00", endTime: "14:00",
		notes: "Families are welcome. Class B uniform if you are helping.",
	},
}

func (l *loader) loadEvents() {
	const noticeDays = 18
	for _, event := range events {
		l.clock.RunFrom(l.getInstant(event.dayOffset-noticeDays, "11:00"))
		lo.Must(l.Event.CreateEvent(l.ctx, l.getActor(adminName), api.EventInput{
			Title:    event.title,
			Location: &event.location,
			Notes:    &event.notes,
			UnitIDs:  new(lo.Map(event.unitNames, func(name string, _ int) uuid.UUID { return l.unitIDs[name] })),
			Start:    l.getInstant(event.dayOffset, event.startTime),
			End:      l.getInstant(event.dayOffset, event.endTime),
		}))
	}
}
