package rotation

import (
	"cmp"
	"context"
	_ "embed" // For presets.json.
	"encoding/json"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/authorization"
	"turnout/server/internal/orgtime"
)

//go:embed presets.json
var presetsJSON []byte

type preset struct {
	ID         string                     `json:"id"`
	Name       string                     `json:"name"`
	CycleDays  int                        `json:"cycleDays"`
	ShiftTypes map[string]presetShiftType `json:"shiftTypes"`
	Crews      []api.Crew                 `json:"crews"`
}

type presetShiftType struct {
	StartTime        orgtime.TimeOfDay `json:"startTime"`
	WallClockMinutes int               `json:"wallClockMinutes"`
}

var getPresets = sync.OnceValue(func() []preset {
	var presets []preset
	lo.Must0(json.Unmarshal(presetsJSON, &presets))
	return presets
})

// ListRotationPresets returns the built-in cycles, ready to be sent back as a rotation.
func (s *Service) ListRotationPresets(ctx context.Context, actor authorization.Actor) (api.RotationPresetList, error) {
	if err := authorization.RequireAdmin(actor); err != nil {
		return api.RotationPresetList{}, err
	}
	today := s.store.Read(ctx, actor.Scope()).Today()
	return api.RotationPresetList{Items: lo.Map(getPresets(), func(preset preset, _ int) api.RotationPreset {
		cycle := preset.toCycle(today)
		return api.RotationPreset{
			ID:           preset.ID,
			Name:         preset.Name,
			Cycle:        cycle,
			HoursPerWeek: calculateHoursPerWeek(cycle, cycle.Crews...),
			IsContinuous: isContinuous(cycle),
		}
	})}, nil
}

// toCycle anchors the preset on today. Patterns of whole weeks are written from Monday, so they take the latest Monday.
func (p preset) toCycle(today orgtime.Date) api.RotationCycle {
	cycle := api.RotationCycle{AnchorDate: today}
	for p.CycleDays%daysPerWeek == 0 && cycle.AnchorDate.Weekday() != time.Monday {
		cycle.AnchorDate = cycle.AnchorDate.AddDays(-1)
	}
	for symbol, shiftType := range p.ShiftTypes {
		end := today.AtMinute(shiftType.StartTime.Minutes()+shiftType.WallClockMinutes, time.UTC)
		cycle.ShiftTypes = append(cycle.ShiftTypes,
			api.RotationShiftType{Symbol: symbol, StartTime: shiftType.StartTime, EndTime: orgtime.TimeOfDayOf(end, time.UTC)})
	}
	slices.SortFunc(cycle.ShiftTypes, func(a, b api.RotationShiftType) int { return cmp.Compare(a.StartTime, b.StartTime) })
	for _, crew := range p.Crews {
		crew.ID = uuid.New()
		cycle.Crews = append(cycle.Crews, crew)
	}
	return cycle
}
