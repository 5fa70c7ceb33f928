package schedule

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/apperror"
	"turnout/server/internal/database"
	"turnout/server/internal/model"
)

// Options adjusts what ApplyShiftChanges records besides the shifts.
type Options struct {
	// Reason goes into the audit entries.
	Reason string
	// SkipAssigneeNotifications is for a caller that tells the assignees itself, such as an approved swap.
	SkipAssigneeNotifications bool
	// SkipOpenShiftNotifications is for a caller that announces its open shifts once, after several transactions.
	SkipOpenShiftNotifications bool
	// SkipAudit is for a caller that records each BuildAuditEntry itself with more values, such as an award.
	SkipAudit bool
	// CreationEntryID is the ID of the one audit entry that a generation or import writes for all the shifts it
	// creates. Those shifts refer to it and get no entry of their own.
	CreationEntryID *uuid.UUID
}

// ApplyShiftChanges validates and writes changes, or fails with the 409 of their first conflict. It also closes
// the pending bids and swaps that they make stale, and stores the audit entries, notifications and live updates.
//
// The transaction must hold the organization lock. A caller that is deciding a bid or swap stores that decision
// first, or the request would be closed as stale.
func ApplyShiftChanges(tx *database.Tx, changes []Change, options Options) error {
	if len(changes) == 0 {
		return nil
	}
	for _, change := range changes {
		if err := ValidateShift(change.After); err != nil {
			return err
		}
	}
	if err := RequireNoConflicts(tx, changes); err != nil {
		return err
	}
	if err := writeShifts(tx, changes, options); err != nil {
		return err
	}
	if err := recordShiftChanges(tx, changes, options); err != nil {
		return err
	}
	if err := cancelStaleSwaps(tx, changes); err != nil {
		return err
	}
	if err := rejectStaleBids(tx, changes); err != nil {
		return err
	}
	publishLiveUpdates(tx, changes)
	return notifyShiftChanges(tx, changes, options)
}

// ValidateShift fails with 400 when the shift's duration, or its status and assignee, are not allowed.
func ValidateShift(shift model.Shift) error {
	switch {
	case shift.Interval().IsEmpty():
		return apperror.Invalid("invalid_range", "end=%s is not after start=%s", shift.EndAt, shift.StartAt)
	case shift.Interval().Duration() > model.MaxShiftDuration:
		return apperror.Invalid("shift_too_long", "duration is %s, maximum is %s", shift.Interval().Duration(), model.MaxShiftDuration).
			WithParams(apperror.Params{"maxHours": model.MaxShiftDuration.Hours()})
	case shift.Status == api.ShiftStatusPublished && shift.AssigneeID == nil:
		return apperror.Invalid("assignee_required", "status published requires assigneeId")
	case shift.Status == api.ShiftStatusOpen && shift.AssigneeID != nil:
		return apperror.Invalid("assignee_not_allowed", "status open requires a null assigneeId")
	default:
		return nil
	}
}

func writeShifts(tx *database.Tx, changes []Change, options Options) error {
	var inserts, updates []model.Shift
	for _, change := range changes {
		shift := change.After
		shift.OrganizationID, shift.IsModified = tx.Organization.ID, change.Before != nil
		if shift.Status != api.ShiftStatusPublished {
			shift.CreditedMemberID = nil
		}
		if change.Before == nil {
			shift.CreationEntryID = options.CreationEntryID
		}
		if change.isInsert() {
			inserts = append(inserts, shift)
		} else {
			updates = append(updates, shift)
		}
	}
	if err := database.Insert(tx, inserts...); err != nil {
		return err
	}
	// These rows exist, so the upsert updates any number of them in one statement.
	return database.Upsert(tx, updates...)
}

func publishLiveUpdates(tx *database.Tx, changes []Change) {
	tx.PublishToOrganization(api.LiveTopicOrganizationShifts)
	tx.PublishToMembers(api.LiveTopicMemberShifts,
		lo.FlatMap(changes, func(change Change, _ int) []uuid.UUID { return change.listMemberIDs() })...)
	if lo.SomeBy(changes, func(change Change) bool {
		return change.hadStatus(api.ShiftStatusOpen) || change.After.Status == api.ShiftStatusOpen
	}) {
		tx.PublishToOrganization(api.LiveTopicOpenShifts)
	}
}
