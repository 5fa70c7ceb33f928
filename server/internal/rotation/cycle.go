package rotation

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/orgtime"
)

const daysPerWeek = 7

// crewShift is the shift that a crew works on one date.
type crewShift struct {
	date     orgtime.Date
	interval orgtime.Interval
}

func findCrew(cycle api.RotationCycle, crewID uuid.UUID) (api.Crew, bool) {
	return lo.Find(cycle.Crews, func(crew api.Crew) bool { return crew.ID == crewID })
}

func getCrew(cycle api.RotationCycle, crewID uuid.UUID) (api.Crew, error) {
	crew, found := findCrew(cycle, crewID)
	if !found {
		return crew, apperror.NotFound("crew id=%s is not in the rotation", crewID)
	}
	return crew, nil
}

func findShiftType(cycle api.RotationCycle, symbol string) (api.RotationShiftType, bool) {
	return lo.Find(cycle.ShiftTypes, func(shiftType api.RotationShiftType) bool { return shiftType.Symbol == symbol })
}

func getCycleDays(cycle api.RotationCycle) int { return len(cycle.Crews[0].Pattern) }

// getFirstCycles returns the dates of cycleCount cycles from the anchor date.
func getFirstCycles(cycle api.RotationCycle, cycleCount int) orgtime.Period {
	return orgtime.Period{StartDate: cycle.AnchorDate, EndDate: cycle.AnchorDate.AddDays(cycleCount*getCycleDays(cycle) - 1)}
}

func getSymbol(cycle api.RotationCycle, crew api.Crew, date orgtime.Date) string {
	return string(crew.Pattern[orgtime.GetCycleIndex(cycle.AnchorDate.AddDays(crew.OffsetDays), len(crew.Pattern), date)])
}

// expandPattern returns a shift for each working date of crew in period, in date order.
func expandPattern(cycle api.RotationCycle, crew api.Crew, period orgtime.Period, location *time.Location) []crewShift {
	var shifts []crewShift
	for _, date := range period.Dates() {
		if shiftType, found := findShiftType(cycle, getSymbol(cycle, crew, date)); found {
			shifts = append(shifts, crewShift{date: date, interval: orgtime.NewLocalInterval(date, shiftType.StartTime, shiftType.EndTime, location)})
		}
	}
	return shifts
}

// listCrewShifts is expandPattern made fit to store. A time in the hour that daylight saving time skips moves
// forward, which can make a shift empty or overlap the next one.
func listCrewShifts(cycle api.RotationCycle, crew api.Crew, period orgtime.Period, location *time.Location) []crewShift {
	shifts := expandPattern(cycle, crew, period, location)
	for index := 1; index < len(shifts); index++ {
		shifts[index].interval.Start = lo.Latest(shifts[index].interval.Start, shifts[index-1].interval.End)
	}
	return lo.Reject(shifts, func(shift crewShift, _ int) bool { return shift.interval.IsEmpty() })
}

// calculateHoursPerWeek returns the mean wall-clock hours of crews, to two decimals.
func calculateHoursPerWeek(cycle api.RotationCycle, crews ...api.Crew) float64 {
	var total time.Duration
	for _, crew := range crews {
		for _, shift := range expandPattern(cycle, crew, getFirstCycles(cycle, 1), time.UTC) {
			total += shift.interval.Duration()
		}
	}
	hoursPerWeek := total.Hours() * daysPerWeek / float64(getCycleDays(cycle)*len(crews))
	return math.Round(hoursPerWeek*100) / 100
}

// isContinuous reports whether a crew is on duty at every minute.
func isContinuous(cycle api.RotationCycle) bool {
	var intervals []orgtime.Interval
	period := getFirstCycles(cycle, 1)
	withPreviousDate := orgtime.Period{StartDate: period.StartDate.AddDays(-1), EndDate: period.EndDate}
	for _, crew := range cycle.Crews {
		for _, shift := range expandPattern(cycle, crew, withPreviousDate, time.UTC) {
			intervals = append(intervals, shift.interval)
		}
	}
	return len(period.Interval(time.UTC).Subtract(intervals...)) == 0
}
