package demo

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

func (l *loader) loadRotations() {
	l.clock.RunFrom(l.getInstant(firstDayOffset-6, "09:00"))
	l.publishRotation("Stations 24/48", "24_48", stationRoster)
	l.publishRotation("Dispatch Pitman", "pitman_fixed", dispatchRoster)
}

func (l *loader) publishRotation(name, presetID string, roster []rosterEntry) {
	admin := l.getActor(adminName)
	presets := lo.Must(l.Rotation.ListRotationPresets(l.ctx, admin)).Items
	cycle := lo.Must(lo.Find(presets, func(preset api.RotationPreset) bool { return preset.ID == presetID })).Cycle
	cycle.AnchorDate = l.today
	rotation := lo.Must(l.Rotation.CreateRotation(l.ctx, admin, api.RotationInput{Name: name, Cycle: cycle}))

	startDate, endDate := l.today.AddDays(firstDayOffset), l.today.AddDays(lastDayOffset)
	for _, crew := range cycle.Crews {
		memberIDs := lo.FilterMap(roster, func(entry rosterEntry, _ int) (uuid.UUID, bool) {
			return l.memberIDs[entry.name], entry.crew == crew.Name
		})
		lo.Must(l.Rotation.AddCrewMembers(l.ctx, admin, rotation.ID, api.CrewMembersInput{MemberIDs: memberIDs, CrewIDs: []uuid.UUID{crew.ID}, StartDate: startDate}))
	}
	generation := lo.Must(l.Rotation.CreateGeneration(l.ctx, admin, rotation.ID, api.GenerationInput{StartDate: startDate, EndDate: endDate}))
	for !generation.IsComplete {
		generation = lo.Must(l.Rotation.AdvanceGeneration(l.ctx, admin, generation.ID))
	}
}
