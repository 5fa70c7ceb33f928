package schedule

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// ShiftConflict is the reason that the assignee of a changed shift cannot work it.
type ShiftConflict struct {
	Shift    model.Shift
	Conflict api.Conflict
}

// FindConflicts checks the schedule as it would be after all of changes, and returns at most one
// conflict for each change, in their order.
func FindConflicts(tx *database.Tx, changes []Change) ([]ShiftConflict, error) {
	shifts := lo.FilterMap(changes, func(change Change, _ int) (model.Shift, bool) { return change.After, change.AddsWork() })
	memberIDs := lo.FlatMap(shifts, func(shift model.Shift, _ int) []uuid.UUID {
		return model.CollectIDs(shift.AssigneeID, shift.CreditedMemberID)
	})
	membersByID, err := database.GetMembersByID(tx, memberIDs)
	if err != nil {
		return nil, err
	}
	availability, err := LoadAvailability(tx, memberIDs, shifts)
	if err != nil {
		return nil, err
	}

	availability = availability.WithChanges(changes)
	var conflicts []ShiftConflict
	for _, shift := range shifts {
		conflict := availability.FindConflict(membersByID[*shift.AssigneeID], shift)
		if conflict == nil && shift.CreditedMemberID != nil {
			// The credited member would be paid for the shift and for the time off.
			conflict = availability.findTimeOffConflict(membersByID[*shift.CreditedMemberID], shift)
		}
		if conflict != nil {
			conflicts = append(conflicts, ShiftConflict{Shift: shift, Conflict: *conflict})
		}
	}
	return conflicts, nil
}

// RequireNoConflicts fails with the 409 of the first conflict of changes.
func RequireNoConflicts(tx *database.Tx, changes []Change) error {
	conflicts, err := FindConflicts(tx, changes)
	if err != nil || len(conflicts) == 0 {
		return err
	}
	return NewConflictError(conflicts[0].Conflict)
}

// NewConflictError returns the 409 that names the member and the cause of conflict.
func NewConflictError(conflict api.Conflict) *apperror.Error {
	code := string(conflict.Code)
	var refusal *apperror.Error
	switch conflict.Code {
	case api.ConflictCodeMemberInactive:
		refusal = apperror.Conflict(code, "member %s is inactive", conflict.MemberID)
	case api.ConflictCodePositionNotHeld:
		refusal = apperror.Conflict(code, "member %s does not hold position %s", conflict.MemberID, conflict.PositionID).
			WithParams(apperror.Params{"positionId": conflict.PositionID})
	case api.ConflictCodeShiftOverlap:
		refusal = apperror.Conflict(code, "overlaps shift %s", conflict.ShiftID).
			WithParams(apperror.Params{"shiftId": conflict.ShiftID, "unitId": conflict.UnitID, "start": conflict.Start, "end": conflict.End})
	case api.ConflictCodeTimeOffOverlap:
		refusal = apperror.Conflict(code, "member %s has approved time off on %s", conflict.MemberID, *conflict.Date).
			WithParams(apperror.Params{"date": conflict.Date})
	}
	return refusal.WithParams(apperror.Params{"memberId": conflict.MemberID, "memberName": conflict.MemberName})
}

// ToBlockedReason returns the reason that conflict blocks an action, or nil when conflict is nil.
func ToBlockedReason(conflict *api.Conflict) *api.BlockedReason {
	if conflict == nil {
		return nil
	}
	return &api.BlockedReason{Code: string(conflict.Code), Conflict: conflict}
}
