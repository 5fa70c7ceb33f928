package staffing

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
	"turnout/server/internal/orgtime"
)

// UnitPosition is one position in one unit, the key under which heads are counted.
type UnitPosition struct {
	UnitID     uuid.UUID
	PositionID uuid.UUID
}

// GetUnitPosition returns the key under which shift counts.
func GetUnitPosition(shift model.Shift) UnitPosition {
	return UnitPosition{UnitID: shift.UnitID, PositionID: shift.PositionID}
}

// Demand is a requirement on one date.
type Demand struct {
	Date     orgtime.Date
	Interval orgtime.Interval
	MinCount int
}

// Gap is an interval of one Demand throughout which the same number of people is missing.
type Gap struct {
	Demand       Demand
	Interval     orgtime.Interval
	MissingCount int
	OpenShiftIDs model.IDList
}

// ExpandRequirements returns the demands that can intersect interval, in date order.
func ExpandRequirements(requirements []model.StaffingRequirement, interval orgtime.Interval, location *time.Location) map[UnitPosition][]Demand {
	period := orgtime.Period{StartDate: orgtime.DateOf(interval.Start, location).AddDays(-1), EndDate: orgtime.DateOf(interval.End, location)}
	demands := map[UnitPosition][]Demand{}
	for _, date := range period.Dates() {
		weekday := int32(date.Weekday())
		for _, requirement := range requirements {
			if slices.Contains(requirement.Weekdays, weekday) {
				key := UnitPosition{UnitID: requirement.UnitID, PositionID: requirement.PositionID}
				demands[key] = append(demands[key], Demand{
					Date:     date,
					Interval: orgtime.NewLocalInterval(date, requirement.StartTime, requirement.EndTime, location),
					MinCount: requirement.MinCount,
				})
			}
		}
	}
	return demands
}

// FindGaps returns, in time order, the gaps within interval that one UnitPosition's shifts leave in its demands.
func FindGaps(demands []Demand, shifts []model.Shift, interval orgtime.Interval) []Gap {
	var gaps []Gap
	for _, segment := range splitAtBoundaries(interval, demands, shifts) {
		gap := measureSegment(segment, demands, shifts)
		if gap.MissingCount <= 0 {
			continue
		}
		if lastIndex := len(gaps) - 1; lastIndex >= 0 && gaps[lastIndex].isContinuedBy(gap) {
			gaps[lastIndex].Interval.End = segment.End
		} else {
			gaps = append(gaps, gap)
		}
	}
	return gaps
}

// splitAtBoundaries cuts interval wherever a demand or shift starts or ends, so that counts are constant in each segment.
func splitAtBoundaries(interval orgtime.Interval, demands []Demand, shifts []model.Shift) []orgtime.Interval {
	var boundaries []time.Time
	for _, demand := range demands {
		boundaries = append(boundaries, demand.Interval.Start, demand.Interval.End)
	}
	for _, shift := range shifts {
		boundaries = append(boundaries, shift.StartAt, shift.EndAt)
	}
	slices.SortFunc(boundaries, time.Time.Compare)

	var segments []orgtime.Interval
	for index := 1; index < len(boundaries); index++ {
		if segment := interval.Intersect(orgtime.Interval{Start: boundaries[index-1], End: boundaries[index]}); !segment.IsEmpty() {
			segments = append(segments, segment)
		}
	}
	return segments
}

func measureSegment(segment orgtime.Interval, demands []Demand, shifts []model.Shift) Gap {
	gap := Gap{Interval: segment, OpenShiftIDs: model.IDList{}}
	for _, demand := range demands {
		if demand.MinCount > gap.Demand.MinCount && demand.Interval.Contains(segment.Start) {
			gap.Demand = demand
		}
	}
	gap.MissingCount = gap.Demand.MinCount
	for index := range shifts {
		shift := &shifts[index]
		if shift.StartAt.After(segment.Start) || shift.EndAt.Before(segment.End) {
			continue
		}
		switch shift.Status {
		case api.ShiftStatusPublished:
			gap.MissingCount--
		case api.ShiftStatusOpen:
			gap.OpenShiftIDs = append(gap.OpenShiftIDs, shift.ID)
		}
	}
	return gap
}

func (g Gap) isContinuedBy(next Gap) bool {
	return g.Interval.End.Equal(next.Interval.Start) && g.Demand.Interval.Equal(next.Demand.Interval) &&
		g.MissingCount == next.MissingCount && slices.Equal(g.OpenShiftIDs, next.OpenShiftIDs)
}
