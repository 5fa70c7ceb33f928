package rotation

import (
	"cmp"
	"strings"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/orgtime"
)

// PreviewRotationCalendar returns what each crew of a cycle works on a range of dates.
func (s *Service) PreviewRotationCalendar(actor authorization.Actor, input api.RotationCalendarInput) (api.RotationCalendar, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.RotationCalendar{}, err
	}
	cycle, period := normalizeCycle(input.Cycle), orgtime.Period{StartDate: input.StartDate, EndDate: input.EndDate}
	if err := cmp.Or(validatePeriod(period), validateCycle(cycle)); err != nil {
		return api.RotationCalendar{}, err
	}
	crews := lo.Map(cycle.Crews, func(crew api.Crew, _ int) api.CrewCalendar {
		symbols := lo.Map(period.Dates(), func(date orgtime.Date, _ int) string { return getSymbol(cycle, crew, date) })
		return api.CrewCalendar{CrewID: crew.ID, HoursPerWeek: calculateHoursPerWeek(cycle, crew), Symbols: strings.Join(symbols, "")}
	})
	return api.RotationCalendar{StartDate: period.StartDate, Crews: crews, IsContinuous: isContinuous(cycle)}, nil
}
