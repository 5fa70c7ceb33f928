package rotation

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

// headCountKey names a crew, a unit within it, or a position within that unit.
type headCountKey struct{ crewID, unitID, positionID uuid.UUID }

// listHeadCountKeys returns the head counts that membership adds to on a crew, narrowest first.
func listHeadCountKeys(crewID uuid.UUID, membership model.CrewMembership) []headCountKey {
	return []headCountKey{
		{crewID: crewID, unitID: membership.UnitID, positionID: membership.PositionID},
		{crewID: crewID, unitID: membership.UnitID},
		{crewID: crewID},
	}
}

// distributeMemberships gives each of added the crew with the fewest members of its unit and position.
// Ties go to the crew with the fewest of its unit, then to the smallest crew.
func distributeMemberships(added, existing []model.CrewMembership, crews []api.Crew) []model.CrewMembership {
	headCounts := map[headCountKey]int{}
	countMembership := func(membership model.CrewMembership) {
		for _, key := range listHeadCountKeys(membership.CrewID, membership) {
			headCounts[key]++
		}
	}
	compareHeadCounts := func(a, b headCountKey) int { return cmp.Compare(headCounts[a], headCounts[b]) }
	for _, membership := range existing {
		countMembership(membership)
	}

	// In offset order, a unit with fewer members than crews gets crews that work different days.
	crews = slices.SortedStableFunc(slices.Values(crews), func(a, b api.Crew) int { return cmp.Compare(a.OffsetDays, b.OffsetDays) })
	added = slices.SortedFunc(slices.Values(added), func(a, b model.CrewMembership) int {
		return cmp.Or(model.CompareIDs(a.UnitID, b.UnitID), model.CompareIDs(a.PositionID, b.PositionID), model.CompareIDs(a.MemberID, b.MemberID))
	})
	for index, membership := range added {
		added[index].CrewID = slices.MinFunc(crews, func(a, b api.Crew) int {
			return slices.CompareFunc(listHeadCountKeys(a.ID, membership), listHeadCountKeys(b.ID, membership), compareHeadCounts)
		}).ID
		countMembership(added[index])
	}
	return added
}
