package vacancy

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/authorization"
	"turnout/server/internal/database"
	"turnout/server/internal/schedule"
	"turnout/server/internal/shift"
)

// AcknowledgeShift records that the actor has seen their mandatory assignment. A repeat changes nothing.
func (s *Service) AcknowledgeShift(ctx context.Context, actor authorization.Actor, shiftID uuid.UUID) (api.Shift, error) {
	return database.WriteLocked(ctx, s.store, actor.Scope(), func(tx *database.Tx) (api.Shift, error) {
		target, err := shift.GetVisibleShift(tx, actor, shiftID)
		if err != nil {
			return api.Shift{}, err
		}
		if !target.IsWorkedBy(actor.ID) {
			return api.Shift{}, apperror.Forbidden("forbidden", "member id=%s does not work shift id=%s", actor.ID, shiftID)
		}
		view, err := shift.LoadAPIShift(tx, actor, target)
		if err != nil || target.AcknowledgedAt != nil {
			return view, err
		}
		if !slices.Contains(view.AllowedActions, api.ShiftActionAcknowledge) {
			return api.Shift{}, apperror.Conflict("shift_not_mandatory", "assignmentKind is %s, expected mandatory", target.AssignmentKind)
		}
		acknowledged := target
		acknowledged.AcknowledgedAt = &tx.Now
		if err := schedule.ApplyShiftChanges(tx, []schedule.Change{schedule.NewChange(target, acknowledged)}, schedule.Options{}); err != nil {
			return api.Shift{}, err
		}
		return shift.LoadAPIShift(tx, actor, acknowledged)
	})
}
