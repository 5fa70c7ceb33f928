package demo

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
)

// workerShiftNotes is keyed by the shift's offset in days from today.
var workerShiftNotes = map[int]string{
	0: "Rig check at 07:15. Medic 1 is in the shop, so use the reserve unit.",
	3: "Controlled substance count with the off-going medic before 07:30.",
	9: "Standby at the high school game from 18:30. Stage at the north gate.",
}

// loadDrafts drafts the dispatch center's first week after the published schedule, and adds the worker's shift notes.
func (l *loader) loadDrafts() {
	const dispatchCycleDays = 14
	l.clock.RunFrom(l.getInstant(-6, "14:20"))
	admin := l.getActor(adminName)
	targetStartDate := l.today.AddDays(lastDayOffset + 1)
	lo.Must(l.Shift.CopyWeek(l.ctx, admin, api.WeekCopyInput{
		SourceStartDate: targetStartDate.AddDays(-dispatchCycleDays),
		TargetStartDate: targetStartDate,
		UnitIDs:         &[]uuid.UUID{l.unitIDs["Dispatch"]},
	}))
	for dayOffset, notes := range workerShiftNotes {
		lo.Must(l.Shift.UpdateShift(l.ctx, admin, l.getShift(workerName, dayOffset).ID, api.ShiftPatch{Notes: &notes}))
	}
}
