package rotation

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/organization"
	"turnout/server/internal/orgtime"
)

const (
	// daysOffSymbols are the symbols of an ordinary day off and of a Kelly day.
	daysOffSymbols = "OK"
	maxPeriodDays  = 366
)

func normalizeCycle(cycle api.RotationCycle) api.RotationCycle {
	cycle.Crews = lo.Map(cycle.Crews, func(crew api.Crew, _ int) api.Crew {
		crew.Name = organization.NormalizeName(crew.Name)
		return crew
	})
	return cycle
}

// validateCycle checks what the API schema cannot express.
func validateCycle(cycle api.RotationCycle) error {
	if duplicates := lo.FindDuplicatesBy(cycle.ShiftTypes, func(shiftType api.RotationShiftType) string { return shiftType.Symbol }); len(duplicates) > 0 {
		return apperror.Invalid("invalid_request", "symbol %s names more than one shift type", duplicates[0].Symbol)
	}
	if duplicates := lo.FindDuplicatesBy(cycle.Crews, func(crew api.Crew) uuid.UUID { return crew.ID }); len(duplicates) > 0 {
		return apperror.Invalid("invalid_request", "id %s names more than one crew", duplicates[0].ID)
	}
	for _, crew := range cycle.Crews {
		if err := validateCrew(cycle, crew); err != nil {
			return err
		}
	}
	if duplicates := lo.FindDuplicatesBy(cycle.Crews, func(crew api.Crew) string { return strings.ToLower(crew.Name) }); len(duplicates) > 0 {
		return newCrewError("duplicate_crew_name", duplicates[0], "shares its name with another crew")
	}
	return nil
}

func validateCrew(cycle api.RotationCycle, crew api.Crew) error {
	if err := organization.ValidateName(crew.Name); err != nil {
		return err
	}
	if cycleDays := getCycleDays(cycle); len(crew.Pattern) != cycleDays || crew.OffsetDays >= cycleDays {
		return apperror.Invalid("invalid_request", "crew %q has %d symbols and offsetDays=%d, cycle has %d days",
			crew.Name, len(crew.Pattern), crew.OffsetDays, cycleDays)
	}
	for _, symbol := range crew.Pattern {
		if _, found := findShiftType(cycle, string(symbol)); !found && !strings.ContainsRune(daysOffSymbols, symbol) {
			return apperror.Invalid("invalid_request", "crew %q has symbol %c, which names no shift type", crew.Name, symbol)
		}
	}

	// The second cycle shows an overlap between the last day of the pattern and the first.
	shifts := expandPattern(cycle, crew, getFirstCycles(cycle, 2), time.UTC)
	if len(shifts) == 0 {
		return newCrewError("empty_pattern", crew, "has no working day")
	}
	for index := 1; index < len(shifts); index++ {
		if shifts[index].interval.Overlaps(shifts[index-1].interval) {
			return newCrewError("pattern_overlap", crew, "has a shift that overlaps the next day's")
		}
	}
	return nil
}

func newCrewError(code string, crew api.Crew, problem string) error {
	return apperror.Invalid(code, "crew %q %s", crew.Name, problem).WithParams(apperror.Params{"name": crew.Name})
}

func validatePeriod(period orgtime.Period) error {
	interval := period.Interval(time.UTC)
	_, err := orgtime.NewQueryRange(interval.Start, interval.End, maxPeriodDays)
	return err
}
